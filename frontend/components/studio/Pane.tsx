import type { Arrangement } from '@mynah/core/arrangement/segment';
import type { Sources } from '@mynah/core/audio/source';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SoundsPanel } from '@/components/sounds/SoundsPanel';
import { FullSheet } from '@/components/ui/FullSheet';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { makeStyles } from '@/theme';
import { Editor } from './editor/Editor';
import { titleOf } from './segment-look';
import { useStudio } from './studio-context';
import type { usePane } from './usePane';
import { usePaneFocus } from './usePaneFocus';

interface Props {
  pane: ReturnType<typeof usePane>;
  segments: Arrangement;
  sources: Sources;
}

/** Sounds or an editor: a second pane on a desktop, and the whole screen on a phone. */
export function Pane({ pane: { shows, segment, close }, ...draft }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { episodeId, preview } = useStudio();
  const desktop = useIsDesktop();
  const region = usePaneFocus(segment?.id);
  const playheadMs = useCallback(() => preview.positionMs, [preview]);
  const edited = shows === 'editor' ? segment : undefined;
  const title = edited ? titleOf(edited) : t('studio.sounds');

  const content = edited ? (
    <Editor key={edited.id} segment={edited} {...draft} onClose={close} />
  ) : (
    shows && (
      <SoundsPanel
        key={segment?.id}
        episodeId={episodeId}
        swapId={segment?.id}
        playheadMs={playheadMs}
        onPlaced={desktop && !segment ? undefined : close}
        onClose={close}
      />
    )
  );

  if (!desktop) {
    return (
      <FullSheet title={title} open={!!shows} inHistory onClose={close}>
        {content}
      </FullSheet>
    );
  }
  return (
    shows && (
      <View ref={region} role="region" aria-label={title} tabIndex={-1} style={styles.pane}>
        {content}
      </View>
    )
  );
}

const useStyles = makeStyles((colors) => ({
  pane: { width: 390, borderLeftWidth: 1, borderLeftColor: colors.border },
}));
