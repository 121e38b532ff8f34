import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { useStudio } from '../studio-context';
import { ToolButton } from '../ToolButton';
import { finishTyping } from './TimeField';
import { ZOOM_STEP, type Zoom } from './useZoom';

/** A sound is played with this much of the words on each side of it. */
export const CONTEXT_MS = 2000;

/** The row of tools around an editor's play button. */
export function Tools({ children }: { children: ReactNode }) {
  return (
    <View onTouchStart={finishTyping} style={styles.tools}>
      {children}
    </View>
  );
}

export function ZoomTool({ zoom, aboutMs }: { zoom: Zoom; aboutMs: () => number }) {
  const { t } = useTranslation();
  return (
    <ToolButton
      icon={ZoomIn}
      label={t('editor.zoom')}
      disabled={zoom.isClosest}
      onPress={() => zoom.zoomBy(ZOOM_STEP, aboutMs())}
    />
  );
}

export function SwapTool({ segmentId }: { segmentId: string }) {
  const { t } = useTranslation();
  const { openSwap } = useStudio();
  return <ToolButton icon={ArrowLeftRight} label={t('editor.swap')} onPress={() => openSwap(segmentId)} />;
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -space.xs,
    marginVertical: 6,
  },
});
