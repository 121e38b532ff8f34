import { View } from 'react-native';
import { useColors } from '@/theme';

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}
