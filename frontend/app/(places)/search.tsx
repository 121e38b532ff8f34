import { useLocalSearchParams } from 'expo-router';
import { SearchScreen } from '@/components/search/SearchScreen';

export default function SearchRoute() {
  const { q = '' } = useLocalSearchParams();
  return <SearchScreen linked={String(q)} />;
}
