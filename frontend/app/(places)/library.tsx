import { useLocalSearchParams } from 'expo-router';
import { LibraryScreen } from '@/components/library/LibraryScreen';

export default function LibraryRoute() {
  const { tab } = useLocalSearchParams();
  return <LibraryScreen tab={tab?.toString()} />;
}
