import { episodeChangeSchema, type Episode } from '@mynah/core/api/episodes';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { NameSheet } from '@/components/ui/NameSheet';
import { useChangeEpisode, useDeleteEpisode } from '@/hooks/useEpisodes';
import { confirm } from '@/stores/confirm';

const LONGEST_TITLE = episodeChangeSchema.shape.title.unwrap().maxLength!;

export function OwnEpisodeMenu({ episode }: { episode: Episode }) {
  const { t } = useTranslation();
  const [renaming, setRenaming] = useState(false);
  const change = useChangeEpisode(episode.id);
  const deletion = useDeleteEpisode(episode);

  async function askToDelete() {
    const sure = await confirm({
      title: t('podcast.deleteEpisode', { title: episode.title }),
      message: t('podcast.deleteEpisodeMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure) deletion.mutate();
  }

  return (
    <>
      <ActionMenu
        title={episode.title}
        actions={[
          { label: t('common.rename'), icon: Pencil, onPress: () => setRenaming(true) },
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
