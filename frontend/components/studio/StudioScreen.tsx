import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonBlocks } from '@/components/ui/Skeleton';
import { useDraft } from '@/hooks/useDraft';
import { space } from '@/theme';
import { Workbench } from './Workbench';

export function StudioScreen({ episodeId }: { episodeId: string }) {
  const { t } = useTranslation();
  const draft = useDraft(episodeId);
  const { status } = draft;
  return (
    <Screen title={draft.title || t('studio.title')} back="/create" headerless={status === 'ready'} scroll={false}>
      {status === 'loading' && <SkeletonBlocks heights={[84, 62, 78, 78]} style={styles.loading} />}
      {status === 'error' && <ErrorState error={draft.error} onRetry={draft.retry} />}
      {status === 'ready' && <Workbench episodeId={episodeId} draft={draft} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ loading: { gap: space.sm, padding: space.md } });
