import type { Measurement } from '@mynah/core/audio/source';
import { snapToPause } from '@mynah/core/audio/speech';
import { overlap, type Stretch } from '@mynah/core/audio/stretch';
import { clamp } from '@mynah/core/numbers';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout, makeStyles, radius, tint, useColors, type ColorName } from '@/theme';
import { formatExact } from '../segment-look';
import { Grip } from './Grip';
import { NUDGE_MS } from './TimeField';
import type { Scale } from './useZoom';

const THICKNESS = 14;
/** How much of a handle's target lies inside the range, so that the two stay apart on a short one. */
const INSIDE = 12;
const SNAP_PX = 8;

export const EDGES = ['startMs', 'endMs'] as const;
export type Edge = (typeof EDGES)[number];

interface Props {
  range: Stretch;
  names: Record<Edge, string>;
  /** How far the handles can go, and how close together. */
  bounds: Stretch;
  shortestMs: number;
  source: Measurement;
  scale: Scale;
  color: ColorName;
  /** Shades what lies between the handles. */
  shaded: boolean;
  /** The range under the finger, while there is one. */
  dragged: Stretch | undefined;
  onDrag: (range: Stretch | undefined) => void;
  onChange: (edge: Edge, ms: number) => void;
  onTap: (ms: number) => void;
}

/** A frame around a stretch of the waveform, with a handle at each end that settles in pauses. */
export function RangeHandles({ range, bounds, shortestMs, scale, dragged, onDrag, onChange, ...props }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const ink = useColors()[props.color];
  const shown = dragged ?? range;
  const xOf = (edge: Edge) => clamp(scale.xOf(shown[edge]), 0, scale.width);

  const allowed = (edge: Edge, ms: number) =>
    edge === 'startMs'
      ? Math.max(bounds.startMs, Math.min(ms, range.endMs - shortestMs))
      : Math.min(bounds.endMs, Math.max(ms, range.startMs + shortestMs));
  const draggedTo = (edge: Edge, distance: number) =>
    allowed(edge, snapToPause(props.source, range[edge] + distance * scale.msPerPx, SNAP_PX * scale.msPerPx));

  const frame = { left: xOf('startMs'), width: xOf('endMs') - xOf('startMs'), borderColor: ink };
  return (
    <>
      {overlap(shown, scale.view) && (
        <View style={[styles.frame, frame, props.shaded && { backgroundColor: tint(ink, 0.25) }]} />
      )}
      {EDGES.filter((edge) => scale.shows(range[edge])).map((edge) => (
        <Grip
          key={edge}
          label={t('editor.handle', { name: props.names[edge] })}
          valueMs={range[edge]}
          maxMs={bounds.endMs}
          valueText={formatExact(range[edge])}
          onStep={(steps) => onChange(edge, allowed(edge, range[edge] + steps * NUDGE_MS))}
          onDrag={(distance) =>
            onDrag(distance === undefined ? undefined : { ...range, [edge]: draggedTo(edge, distance) })
          }
          onDrop={(distance) => onChange(edge, draggedTo(edge, distance))}
          onTap={() => props.onTap(range[edge])}
          style={[styles.target, styles[edge], { left: xOf(edge) }]}
        >
          <View style={[styles.handle, edge === 'startMs' ? styles.opening : styles.closing, { backgroundColor: ink }]}>
            <View style={styles.notch} />
          </View>
        </Grip>
      ))}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { position: 'absolute', top: 0, bottom: 0, borderTopWidth: 2, borderBottomWidth: 2, pointerEvents: 'none' },
  target: { top: 0, bottom: 0, width: layout.target, borderRadius: radius.md },
  startMs: { alignItems: 'flex-end', marginLeft: INSIDE - layout.target, paddingRight: INSIDE },
  endMs: { alignItems: 'flex-start', marginLeft: -INSIDE, paddingLeft: INSIDE },
  handle: { flex: 1, width: THICKNESS, alignItems: 'center', justifyContent: 'center' },
  opening: { borderTopLeftRadius: radius.md, borderBottomLeftRadius: radius.md },
  closing: { borderTopRightRadius: radius.md, borderBottomRightRadius: radius.md },
  notch: { width: 2, height: 22, borderRadius: 1, backgroundColor: colors.page },
}));
