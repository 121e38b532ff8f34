import type { Episode } from '@mynah/core/api/episodes';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { episodesApi } from '@/services/api/episodes';
import { DeviceError } from '@/services/device/device-error';
import { confirm } from '@/stores/confirm';
import { toast, toastError } from '@/stores/toast';
import { formatDateTime } from '@/utils/format';
import { storeEpisode } from './useEpisodes';

/** Moves an episode between its states. `publish` and `schedule` reject for a form to show; the others show their own faults. */
export function usePublishing({ id, status, merge }: Episode) {
  const { t } = useTranslation();
  const client = useQueryClient();

  async function move(call: Promise<Episode>, done: string) {
    storeEpisode(client, await call);
    toast(done);
  }

  async function askThenMove(question: 'unpublish' | 'updateAudio', call: (id: string) => Promise<Episode>) {
    const sure = await confirm({
      title: t(`publish.${question}.title`),
      message: t(`publish.${question}.message`),
      confirmLabel: t(`publish.${question}.action`),
      destructive: question === 'unpublish',
    });
    if (sure) await move(call(id), t(`publish.${question}.done`));
  }

  async function publish() {
    // The server may not have heard of the edits yet.
    if (merge.status === 'stale') throw new DeviceError('merge_stale');
    await move(episodesApi.publish(id), t('publish.isLive'));
  }

  const toDraft = () =>
    status === 'published'
      ? askThenMove('unpublish', episodesApi.toDraft)
      : move(episodesApi.toDraft(id), t('publish.isDraftAgain'));

  return {
    publish,
    schedule: (at: Date) => move(episodesApi.schedule(id, at), t('publish.scheduledFor', { when: formatDateTime(at) })),
    updateAudio: () => void askThenMove('updateAudio', episodesApi.updateAudio).catch(toastError),
    toDraft: {
      label: t(status === 'published' ? 'publish.unpublish.action' : 'publish.toDraft'),
      onPress: () => void toDraft().catch(toastError),
    },
  };
}
