import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import type { useDraft } from '@/hooks/useDraft';
import { restoreEpisode } from '@/hooks/useEpisodes';
import { hasStatus } from '@/services/api/api-error';
import { errorMessage } from '@/utils/errors';
import { useStudio } from './studio-context';

/** Why the draft is not being saved, if the server or the device refuses it. */
export function SaveNotice({ draft }: { draft: ReturnType<typeof useDraft> }) {
  const { saveState, saveError, podcastId, retry } = draft;
  const { t } = useTranslation();
  const client = useQueryClient();
  const { episodeId } = useStudio();
  const restoring = useMutation({
    mutationFn: () => restoreEpisode(client, { id: episodeId, podcastId: podcastId! }),
    onSuccess: retry,
  });
  if (!saveError) return null;
  if (hasStatus(saveError, 404)) {
    const bringBack = { label: t('drafts.bringBack'), onPress: () => restoring.mutate() };
    return <Notice message={t('drafts.deletedElsewhere')} action={bringBack} />;
  }
  const tryAgain = { label: t('common.retry'), onPress: retry };
  return <Notice message={errorMessage(saveError)} action={saveState === 'failed' ? tryAgain : undefined} />;
}
