import { joinedBars } from '@mynah/core/audio/drawing';
import type { Measurement } from '@mynah/core/audio/source';
import { lengthOf, within, type Stretch } from '@mynah/core/audio/stretch';
import { formatClock } from '@mynah/core/clock';
import { clamp } from '@mynah/core/numbers';
import Flag from 'lucide-react-native/icons/flag';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { Bars } from '@/components/ui/Waveform';
import { usePreviewState } from '@/hooks/usePreview';
import { useWidth } from '@/hooks/useWidth';
import { layout, makeStyles, space, tint, useColors, type ColorName } from '@/theme';
import { adjustable } from '../adjustable';
import { formatExact } from '../segment-look';
import { useStudio } from '../studio-context';
import type { Cursor } from './useCursor';
import { scaleOf, useKeptInView, ZOOM_STEP, type Scale, type Zoom } from './useZoom';

const WAVE_HEIGHT = 156;
/** Taken from the waveform, so that the Zoom button stays under the finger. */
const PAN_BAR_HEIGHT = 36;
const PITCH = 4;
const KEY_STEPS_ACROSS = 40;

interface Props {
  source: Measurement;
  /** What is heard. The rest is dimmed. */
  kept: readonly Stretch[];
  color: ColorName;
  marks?: readonly number[];
  zoom: Zoom;
  cursor: Cursor;
  /** The time that the ruler shows for a position in the source, if not that position itself. */
  clockOf?: (sourceMs: number) => number;
  over?: (scale: Scale) => ReactNode;
  under?: (scale: Scale) => ReactNode;
}

function Picture({ source, kept, color, marks = [], scale }: Props & { scale: Scale }) {
  const styles = useStyles();
  const ink = useColors()[color];
  const { startMs, endMs } = scale.view;
  const count = Math.round(scale.width / PITCH);
  const bars = useMemo(() => joinedBars(source, count, [{ startMs, endMs }]), [source, count, startMs, endMs]);
  const shape = { pitch: scale.width / (count || 1), height: scale.height - 12 };
  const heard = bars.map((bar, index) => {
    const ms = scale.msAt((index + 0.5) * shape.pitch);
    return within(kept, { startMs: ms, endMs: ms + 1 }).length > 0 ? bar : undefined;
  });
  return (
    <>
      <View style={styles.bars}>
        <Bars {...shape} bars={bars} stroke={tint(ink, 0.22)} />
      </View>
      <View style={styles.bars}>
        <Bars {...shape} bars={heard} stroke={ink} />
      </View>
      {marks.filter(scale.shows).map((ms, index) => (
        <View key={index} style={[styles.mark, { left: scale.xOf(ms) }]}>
          <Icon icon={Flag} size={12} filled />
        </View>
      ))}
    </>
  );
}

/** Takes taps, drags, pinches and keys, and draws the playhead, which it keeps in view. */
function Surface({ zoom, cursor, scale, clockOf = (ms) => ms }: Props & { scale: Scale }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const atMs = usePreviewState(useStudio().preview, ({ positionMs }) => cursor.sourceMsAt(positionMs));
  const moveTo = (ms: number) => cursor.moveTo(Math.round(clamp(ms, zoom.whole.startMs, zoom.whole.endMs)));

  useKeptInView(zoom, atMs, cursor.playing ? 0 : 0.5);

  const gesture = Gesture.Race(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX }) => zoom.zoomBy(scaleChange, scale.msAt(focalX), focalX / scale.width)),
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .activeOffsetX([-6, 6])
      .onChange(({ x, changeX }) => (zoom.isZoomed ? zoom.panBy(-changeX * scale.msPerPx) : moveTo(scale.msAt(x)))),
    Gesture.Tap()
      .runOnJS(true)
      .onEnd(({ x }, tapped) => tapped && moveTo(scale.msAt(x))),
  );
  const slider = adjustable({
    label: t('editor.playhead'),
    valueMs: atMs,
    maxMs: zoom.whole.endMs,
    valueText: formatExact(clockOf(atMs)),
    onStep: (steps) => moveTo(atMs + (steps * lengthOf(zoom.view)) / KEY_STEPS_ACROSS),
  });
  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View {...slider} style={styles.surface} />
      </GestureDetector>
      {scale.shows(atMs) && <View style={[styles.playhead, { transform: [{ translateX: scale.xOf(atMs) }] }]} />}
    </>
  );
}

function Ruler({ scale, clockOf = (ms) => ms }: Props & { scale: Scale }) {
  const styles = useStyles();
  const tenths = lengthOf(scale.view) < 20_000;
  const label = (share: number) => formatClock(clockOf(scale.msAt(share * scale.width)), { tenths });
  const shares = label(1).length * 44 > scale.width ? [0, 0.5, 1] : [0, 0.25, 0.5, 0.75, 1];
  return (
    <View aria-hidden style={styles.ruler}>
      {shares.map((share) => (
        <Text
          key={share}
          variant="caption"
          tabular
          style={[styles.tick, share === 0 && styles.firstTick, share === 1 && styles.lastTick]}
        >
          {label(share)}
        </Text>
      ))}
    </View>
  );
}

function PanBar({ zoom, clockOf = (ms) => ms }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { whole, view } = zoom;
  return (
    <View style={styles.panBar}>
      <IconButton
        icon={ZoomOut}
        label={t('editor.zoomOut')}
        onPress={() => zoom.zoomBy(1 / ZOOM_STEP, (view.startMs + view.endMs) / 2)}
      />
      <View style={styles.panSlider}>
        <Slider
          label={t('editor.shownPart')}
          value={view.startMs}
          valueText={formatClock(clockOf(view.startMs))}
          min={whole.startMs}
          max={whole.endMs - lengthOf(view)}
          step={(lengthOf(whole) - lengthOf(view)) / Math.ceil((10 * lengthOf(whole)) / lengthOf(view))}
          onChange={zoom.panTo}
          onCommit={zoom.panTo}
        />
      </View>
    </View>
  );
}

/** A source's waveform that zooms and pans, with a playhead and a ruler. */
export function WaveView(props: Props) {
  const styles = useStyles();
  const { width, onLayout } = useWidth();
  const height = WAVE_HEIGHT - (props.zoom.isZoomed ? PAN_BAR_HEIGHT : 0);
  const scale = scaleOf(props.zoom.view, width, height);
  return (
    <Card style={styles.card}>
      <View style={{ height }} onLayout={onLayout}>
        <Picture {...props} scale={scale} />
        <Surface {...props} scale={scale} />
        {props.over?.(scale)}
      </View>
      {props.under?.(scale)}
      <Ruler {...props} scale={scale} />
      {props.zoom.isZoomed && <PanBar {...props} />}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { paddingTop: 15, paddingHorizontal: space.xl },
  bars: { position: 'absolute', top: 6, pointerEvents: 'none' },
  mark: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    borderLeftWidth: 1,
    borderColor: colors.faint,
    pointerEvents: 'none',
  },
  surface: { ...StyleSheet.absoluteFill, cursor: 'pointer' },
  playhead: {
    position: 'absolute',
    top: -6,
    bottom: -6,
    left: -1,
    width: 2,
    zIndex: 1,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  ruler: { flexDirection: 'row', marginTop: space.md, pointerEvents: 'none' },
  tick: { flex: 2, textAlign: 'center' },
  firstTick: { flex: 1, textAlign: 'left' },
  lastTick: { flex: 1, textAlign: 'right' },
  panBar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -space.md,
    marginBottom: PAN_BAR_HEIGHT - layout.target,
  },
  panSlider: { flex: 1 },
}));
