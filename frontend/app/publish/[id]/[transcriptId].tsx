import { useLocalSearchParams } from 'expo-router';
import { RequireAccount } from '@/components/account/RequireAccount';
import { EditTranscriptScreen } from '@/components/transcript/EditTranscriptScreen';

export default function EditTranscriptRoute() {
  const { id, transcriptId } = useLocalSearchParams<{ id: string; transcriptId: string }>();
  return (
    <RequireAccount>
      <EditTranscriptScreen key={transcriptId} episodeId={id} id={transcriptId} />
    </RequireAccount>
  );
}
