import { Tabs } from 'expo-router/js-tabs';

/** Tabs keep each place as it was left. The shell draws the bar, since it also stays under the screens above them. */
export default function PlacesLayout() {
  return <Tabs tabBar={() => null} backBehavior="history" screenOptions={{ headerShown: false }} />;
}
