import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';

/** In a browser the other places lie underneath, where the keyboard would still reach them. */
const OUT_OF_VIEW = Platform.select<object>({ web: { visibility: 'hidden' } });

/** Tabs keep each place as it was left. The shell draws the bar, since it also stays under the screens above them. */
export default function PlacesLayout() {
  return (
    <Tabs
      tabBar={() => null}
      backBehavior="history"
      screenOptions={({ navigation }) => ({ headerShown: false, sceneStyle: !navigation.isFocused() && OUT_OF_VIEW })}
    />
  );
}
