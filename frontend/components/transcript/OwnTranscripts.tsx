import type { Episode } from '@mynah/core/api/episodes';
import type { TranscriptSummary } from '@mynah/core/api/transcripts';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AiButton } from '@/components/ai/AiButton';
import { ResultCard } from '@/components/ai/ResultCard';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useEpisodeAi } from '@/hooks/useAi';
import { useDeleteTranscript } from '@/hooks/useTranscripts';
import { confirm } from '@/stores/confirm';
import { space } from '@/theme';

const COLORS = { draft: 'effects', waiting: 'accent', live: 'accent', outdated: 'secondary' } as const;

function TranscriptCard({ episodeId, id, standing, opening }: TranscriptSummary & { episodeId: string }) {
  const { t } = useTranslation();
  const deletion = useDeleteTranscript(episodeId, id);

  async function remove() {
    const question = { title: t('transcript.deleteTitle'), message: t('transcript.deleteMessage') };
    if (await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true })) deletion.mutate();
  }

  const open = {
    label: t(standing === 'draft' ? 'transcript.review' : 'transcript.edit'),
    variant: 'secondary',
    onPress: () => router.push(`/publish/${episodeId}/${id}`),
  } as const;
  return (
    <ResultCard
      badge={{ label: t(`transcript.standings.${standing}.label`), color: COLORS[standing] }}
      removal={{
        icon: Trash,
        label: t('transcript.delete'),
        disabled: deletion.isPending,
        onPress: () => void remove(),
      }}
      actions={[open]}
    >
      <Text numberOfLines={2}>{opening}</Text>
      <Text variant="caption">{t(`transcript.standings.${standing}.detail`)}</Text>
    </ResultCard>
  );
}

/** An episode's transcripts as its creator has them, and the button that makes one. */
export function OwnTranscripts({ episode }: { episode: Episode }) {
  const { t } = useTranslation();
  const { transcribe: run, transcripts = [] } = useEpisodeAi(episode).data ?? {};
  const hasNone = transcripts.length === 0;
  const label = t(hasNone ? 'ai.transcribe' : 'ai.transcribeAgain');
  return (
    <Field label={t('transcript.title')} optional>
      <View style={styles.parts}>
        {hasNone && run?.available !== false && <Text variant="summary">{t('transcript.invitation')}</Text>}
        {transcripts.map((transcript) => (
          <TranscriptCard key={transcript.id} episodeId={episode.id} {...transcript} />
        ))}
        <AiButton episodeId={episode.id} task="transcribe" run={run} label={label} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ parts: { gap: space.sm } });
