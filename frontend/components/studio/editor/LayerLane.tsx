import { changeLayer } from '@mynah/core/arrangement/placing';
import type { Layer, Segment } from '@mynah/core/arrangement/segment';
import { keptMs } from '@mynah/core/arrangement/timeline';
import { overlap } from '@mynah/core/audio/stretch';
import { clamp } from '@mynah/core/numbers';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { layout, radius, tint, useColors } from '@/theme';
import { colorOf, formatExact, iconOf, titleOf } from '../segment-look';
import { useStudio } from '../studio-context';
import { Grip } from './Grip';
import { NUDGE_MS } from './TimeField';
import type { Scale } from './useZoom';

const FLAG = 24;
const REACH = (layout.target - FLAG) / 2;

interface Props {
  host: Segment;
  scale: Scale;
}

function Pin({ layer, host, scale }: Props & { layer: Layer }) {
  const { edit, openEditor } = useStudio();
  const ink = useColors()[colorOf(layer)];
  const [distance = 0, setDistance] = useState<number>();
  const { atMs } = layer.under;
  const draggedBy = (points: number) => clamp(atMs + points * scale.msPerPx, host.trimStartMs, host.trimEndMs);
  const moveTo = (ms: number) => edit((all) => changeLayer(all, layer.id, { atMs: ms }));
  const startMs = draggedBy(distance);
  const xOf = (ms: number) => clamp(scale.xOf(ms), 0, scale.width);
  const left = xOf(startMs);
  const length = xOf(startMs + keptMs(layer)) - left;
  const borderColor = scale.shows(startMs) ? ink : 'transparent';
  return (
    <>
      <View
        style={[styles.span, { left, top: -scale.height, width: length, borderColor, backgroundColor: tint(ink, 0.1) }]}
      />
      <Grip
        label={titleOf(layer)}
        valueMs={atMs}
        maxMs={host.trimEndMs}
        valueText={formatExact(atMs)}
        onStep={(steps) => moveTo(atMs + steps * NUDGE_MS)}
        onDrag={setDistance}
        onDrop={(points) => moveTo(draggedBy(points))}
        onTap={() => openEditor(layer.id)}
        style={[styles.target, { left: left - REACH }]}
      >
        <View style={[styles.flag, { width: Math.max(length, FLAG), backgroundColor: ink }]}>
          <Icon icon={iconOf(layer)} size={14} color="page" />
        </View>
      </Grip>
    </>
  );
}

/** Layers as flags that hang from their host's waveform, and are dragged along it. */
export function LayerLane({ layers, ...props }: Props & { layers: Layer[] }) {
  if (layers.length === 0) return null;
  const { view, shows } = props.scale;
  const shown = layers.filter((layer) => {
    const { atMs } = layer.under;
    return shows(atMs) || overlap(view, { startMs: atMs, endMs: atMs + keptMs(layer) });
  });
  return (
    <View style={styles.lane}>
      {shown.map((layer) => (
        <Pin key={layer.id} layer={layer} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { height: FLAG + 6 },
  span: {
    position: 'absolute',
    bottom: FLAG,
    minWidth: 1,
    borderLeftWidth: 1,
    pointerEvents: 'none',
  },
  target: { top: 6 - REACH, padding: REACH, borderRadius: radius.lg, outlineOffset: -6 },
  flag: { justifyContent: 'center', height: FLAG, paddingLeft: 5, borderRadius: radius.sm, borderTopLeftRadius: 0 },
});
