import { can } from '@mynah/core/roles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Select } from '@/components/ui/Select';
import { useAiredEpisodes } from '@/hooks/useAnalytics';
import { useMyPodcasts } from '@/hooks/usePodcasts';
import { space } from '@/theme';

export interface Subject {
  podcastId: string;
  episodeId?: string;
}

const optionOf = ({ id, title }: { id: string; title: string }) => ({ value: id, label: title });

export function SubjectChooser({ podcastId, episodeId, onChoose }: Subject & { onChoose: (subject: Subject) => void }) {
  const { t } = useTranslation();
  const podcasts = useMyPodcasts().data?.filter(({ role }) => can(role, 'analyse')) ?? [];
  const episodes = useAiredEpisodes(podcastId).data ?? [];
  return (
    <View style={styles.row}>
      {podcasts.length > 1 && (
        <View style={styles.choice}>
          <Select
            label={t('podcast.podcast')}
            options={podcasts.map(optionOf)}
            value={podcastId}
            onChange={(id) => onChoose({ podcastId: id })}
          />
        </View>
      )}
      <View style={styles.choice}>
        <Select
          label={t('analytics.episode')}
          options={[{ id: '', title: t('analytics.allEpisodes') }, ...episodes].map(optionOf)}
          value={episodeId ?? ''}
          onChange={(id) => onChoose({ podcastId, episodeId: id || undefined })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexBasis: 420, flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  // Side by side only where the words of both fit.
  choice: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
