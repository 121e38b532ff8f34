import type { Episode } from '@mynah/core/api/episodes';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/ui/Header';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { IconButton } from '@/components/ui/IconButton';
import { NameSheet } from '@/components/ui/NameSheet';
import type { useDraft } from '@/hooks/useDraft';
import { redo, renameDraft, undo } from '@/services/drafts/editing';
import { goBack } from '@/utils/navigation';
import { useStudio } from './studio-context';

interface Props {
  draft: ReturnType<typeof useDraft>;
  status?: Episode['status'];
  /** Left out while there is nothing to merge. */
  onMerge?: () => void;
}

export function StudioHeader({ draft, status = 'draft', onMerge }: Props) {
  const { t } = useTranslation();
  const { episodeId } = useStudio();
  const [renaming, setRenaming] = useState(false);
  return (
    <>
      <Header
        title={draft.title}
        subtitle={t(`studio.saveStates.${draft.saveState}`, { status: t(`podcast.status.${status}`) })}
        titleAction={{ label: t('podcast.renameEpisode'), onPress: () => setRenaming(true) }}
        onExit={() => goBack(`/podcasts/${draft.podcastId}`)}
        actions={
          <>
            <IconButton
              icon={Undo2}
              label={t('common.undo')}
              disabled={!draft.canUndo}
              onPress={() => undo(episodeId)}
            />
            <IconButton
              icon={Redo2}
              label={t('studio.redo')}
              disabled={!draft.canRedo}
              onPress={() => redo(episodeId)}
            />
            <HeaderButton label={t('merge.action')} disabled={!onMerge} onPress={onMerge} />
          </>
        }
      />
      <NameSheet
        title={t('podcast.renameEpisode')}
        label={t('podcast.title')}
        name={draft.title}
        longest={200}
        open={renaming}
        onSave={(title) => renameDraft(episodeId, title)}
        onClose={() => setRenaming(false)}
      />
    </>
  );
}
