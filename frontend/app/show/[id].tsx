import { useLocalSearchParams } from 'expo-router';
import { ShowScreen } from '@/components/show/ShowScreen';

export default function ShowRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ShowScreen key={id} id={id} />;
}
