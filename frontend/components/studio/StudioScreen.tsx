import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useDraft } from '@/hooks/useDraft';
import { radius, space } from '@/theme';
import { Workbench } from './Workbench';

const SKELETON_HEIGHTS = [84, 62, 78, 78];

function Loading() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.loading}>
      {SKELETON_HEIGHTS.map((height, index) => (
        <Skeleton key={index} height={height} borderRadius={radius.lg} />
      ))}
    </View>
  );
}

export function StudioScreen({ episodeId }: { episodeId: string }) {
  const { t } = useTranslation();
  const draft = useDraft(episodeId);
  const { status } = draft;
  return (
    <Screen title={draft.title || t('studio.title')} back="/create" headerless={status === 'ready'} scroll={false}>
      {status === 'loading' && <Loading />}
      {status === 'error' && <ErrorState error={draft.error} onRetry={draft.retry} />}
      {status === 'ready' && <Workbench episodeId={episodeId} draft={draft} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ loading: { gap: space.sm, padding: space.md } });
