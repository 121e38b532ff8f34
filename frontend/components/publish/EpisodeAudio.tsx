import type { Episode } from '@mynah/core/api/episodes';
import { audioProblem } from '@mynah/core/publishing';
import { router } from 'expo-router';
import { useIsFocused } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MergePlayer } from '@/components/studio/merge/MergePlayer';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { usePublishing } from '@/hooks/usePublishing';
import { space } from '@/theme';

function AudioAdvice({ episode }: { episode: Episode }) {
  const { t } = useTranslation();
  const { updateAudio } = usePublishing(episode);
  const { status, merge, hasNewerMerge } = episode;
  const problem = audioProblem(merge);
  if (problem) {
    const standing = status === 'failed' ? 'draft' : status;
    const advice = problem === 'merge_stale' ? (`publish.stale.${standing}` as const) : (`errors.${problem}` as const);
    return <Notice color="effects" message={t(advice)} />;
  }
  if (!hasNewerMerge) return null;
  const action = { label: t('publish.updateAudio.action'), onPress: updateAudio };
  return <Notice color="effects" message={t('publish.newerMerge')} action={action} />;
}

/** The last merge, to hear once more, and whatever stands between it and listeners. */
export function EpisodeAudio({ episode }: { episode: Episode }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const toStudio = { label: t('publish.openStudio'), onPress: () => router.push(`/studio/${episode.id}`) };
  return (
    <View style={styles.section}>
      <SectionLabel title={t('publish.audio')} action={toStudio} />
      <View style={styles.parts}>
        {isFocused && <MergePlayer merge={episode.merge} />}
        <AudioAdvice episode={episode} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The label's button is taller than its words.
  section: { marginTop: -space.md },
  parts: { gap: space.sm },
});
