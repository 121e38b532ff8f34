import { useLocalSearchParams } from 'expo-router';
import { TranscriptScreen } from '@/components/transcript/TranscriptScreen';

export default function TranscriptRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TranscriptScreen key={id} episodeId={id} />;
}
