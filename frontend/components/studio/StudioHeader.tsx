import type { Episode } from '@mynah/core/api/episodes';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Header } from '@/components/ui/Header';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { IconButton } from '@/components/ui/IconButton';
import { NameSheet } from '@/components/ui/NameSheet';
import { Text } from '@/components/ui/Text';
import type { useDraft } from '@/hooks/useDraft';
import { useWidth } from '@/hooks/useWidth';
import { redo, renameDraft, undo } from '@/services/drafts/editing';
import { space } from '@/theme';
import { goBack } from '@/utils/navigation';
import { useStudio } from './studio-context';

/** With less room than this, four buttons leave too little for the title. */
const ONE_ROW_WIDTH = 370;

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
  const window = useWindowDimensions();
  const { width, onLayout } = useWidth();
  const isOneRow = (width || window.width) / window.fontScale >= ONE_ROW_WIDTH;
  const saveState = t(`studio.saveStates.${draft.saveState}`, { status: t(`podcast.status.${status}`) });
  const history = (
    <>
      <IconButton icon={Undo2} label={t('common.undo')} disabled={!draft.canUndo} onPress={() => undo(episodeId)} />
      <IconButton icon={Redo2} label={t('studio.redo')} disabled={!draft.canRedo} onPress={() => redo(episodeId)} />
    </>
  );
  return (
    <View onLayout={onLayout} style={styles.header}>
      <Header
        title={draft.title}
        subtitle={isOneRow ? saveState : undefined}
        titleAction={{ label: t('podcast.renameEpisode'), onPress: () => setRenaming(true) }}
        onExit={() => goBack(`/podcasts/${draft.podcastId}`)}
        actions={
          <>
            {isOneRow && history}
            <HeaderButton label={t('merge.action')} disabled={!onMerge} onPress={onMerge} />
          </>
        }
      />
      {!isOneRow && (
        <View style={styles.secondRow}>
          <Text variant="caption" align="left" style={styles.saveState}>
            {saveState}
          </Text>
          {history}
        </View>
      )}
      <NameSheet
        title={t('podcast.renameEpisode')}
        label={t('podcast.title')}
        name={draft.title}
        longest={200}
        open={renaming}
        onSave={(title) => renameDraft(episodeId, title)}
        onClose={() => setRenaming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The second row lies over the padding of what follows.
  header: { zIndex: 1 },
  secondRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  saveState: { flex: 1 },
});
