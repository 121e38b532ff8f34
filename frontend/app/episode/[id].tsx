import { useLocalSearchParams } from 'expo-router';
import { EpisodeScreen } from '@/components/episode/EpisodeScreen';

export default function EpisodeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EpisodeScreen key={id} id={id} />;
}
