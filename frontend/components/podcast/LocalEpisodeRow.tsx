import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Badge } from '@/components/ui/Badge';
import { restoreEpisode } from '@/hooks/useEpisodes';
import type { Draft } from '@/services/drafts/draft';
import { setDiscarded } from '@/services/drafts/editing';
import { queryClient } from '@/services/query-client';
import { confirm } from '@/stores/confirm';
import { toast, toastError } from '@/stores/toast';
import { EpisodeLinkRow } from './EpisodeLinkRow';

/** An episode that only this device has. */
export function LocalEpisodeRow({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { id, title, server, touchedAt } = draft;

  async function askToDelete() {
    const sure = await confirm({
      title: t('podcast.deleteEpisode', { title }),
      message: t('drafts.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!sure) return;
    setDiscarded(id, true);
    toast(t('podcast.episodeDeleted'), { label: t('common.undo'), onPress: () => setDiscarded(id, false) });
  }

  const restore = {
    label: t('drafts.bringBack'),
    icon: Undo2,
    onPress: () => void restoreEpisode(queryClient, draft).catch(toastError),
  };
  const remove = { label: t('common.delete'), icon: Trash, destructive: true, onPress: () => void askToDelete() };
  const menu = <ActionMenu title={title} actions={server ? [restore, remove] : [remove]} />;
  return (
    <EpisodeLinkRow href={`/studio/${id}`} title={title} editedAt={touchedAt} menu={menu}>
      <Badge label={t(server ? 'drafts.deletedElsewhere' : 'drafts.onlyHere')} icon={CloudOff} color="effects" />
    </EpisodeLinkRow>
  );
}
