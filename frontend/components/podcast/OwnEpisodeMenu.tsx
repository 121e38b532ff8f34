import { episodeChangeSchema, type Episode } from '@mynah/core/api/episodes';
import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { NameSheet } from '@/components/ui/NameSheet';
import { useChangeEpisode, useDeleteEpisode } from '@/hooks/useEpisodes';
import { usePublishing } from '@/hooks/usePublishing';
import { confirm } from '@/stores/confirm';

const LONGEST_TITLE = episodeChangeSchema.shape.title.unwrap().maxLength!;

export function OwnEpisodeMenu({ episode }: { episode: Episode }) {
  const { t } = useTranslation();
  const [renaming, setRenaming] = useState(false);
  const change = useChangeEpisode(episode.id);
  const deletion = useDeleteEpisode(episode);
  const { toDraft } = usePublishing(episode);

  async function askToDelete() {
    const sure = await confirm({
      title: t('podcast.deleteEpisode', { title: episode.title }),
      message: t(episode.status === 'published' ? 'podcast.deletePublishedMessage' : 'podcast.deleteEpisodeMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure) deletion.mutate();
  }

  const listen = {
    label: t('podcast.listenAndComments'),
    icon: MessageCircle,
    onPress: () => router.push(`/episode/${episode.id}`),
  };
  return (
    <>
      <ActionMenu
        title={episode.title}
        actions={[
          { label: t('publish.details'), icon: Send, onPress: () => router.push(`/publish/${episode.id}`) },
          { label: t('publish.openStudio'), icon: AudioLines, onPress: () => router.push(`/studio/${episode.id}`) },
          ...(episode.status === 'published' ? [listen] : []),
          { label: t('common.rename'), icon: Pencil, onPress: () => setRenaming(true) },
          ...(episode.status === 'draft' ? [] : [{ ...toDraft, icon: Undo2 }]),
          { label: t('common.delete'), icon: Trash, destructive: true, onPress: () => void askToDelete() },
        ]}
      />
      <NameSheet
        title={t('podcast.renameEpisode')}
        label={t('podcast.title')}
        name={episode.title}
        longest={LONGEST_TITLE}
        open={renaming}
        onSave={(title) => change.mutateAsync({ title })}
        onClose={() => setRenaming(false)}
      />
    </>
  );
}
