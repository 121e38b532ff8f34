import { duplicate } from '@mynah/core/arrangement/placing';
import { layersOf, type Arrangement } from '@mynah/core/arrangement/segment';
import { crop, leastKeptMs, split } from '@mynah/core/arrangement/shaping';
import { cropOf, type Slot } from '@mynah/core/arrangement/timeline';
import type { Source } from '@mynah/core/audio/source';
import { gapsIn, lengthOf, unite, type Stretch } from '@mynah/core/audio/stretch';
import { clamp } from '@mynah/core/numbers';
import Copy from 'lucide-react-native/icons/copy';
import Scissors from 'lucide-react-native/icons/scissors';
import Split from 'lucide-react-native/icons/split';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId } from '@/services/drafts/editing';
import { PlayButton } from '../PlayButton';
import { colorOf } from '../segment-look';
import { useStudio, type Edit } from '../studio-context';
import { ToolButton } from '../ToolButton';
import { LayerLane } from './LayerLane';
import { MarksAndCuts } from './MarksAndCuts';
import { EDGES, RangeHandles, type Edge } from './RangeHandles';
import { NUDGE_MS, TimeField, TimeFields } from './TimeField';
import { Tools, ZoomTool } from './Tools';
import { useCursor } from './useCursor';
import { useZoom } from './useZoom';
import { WaveView } from './WaveView';

/** A new cut starts out as this share of what is on screen. */
const FIRST_CUT_SHARE = 1 / 6;

function fitInside(bounds: Stretch, startMs: number, wantedMs: number): Stretch {
  const lengthMs = Math.min(wantedMs, lengthOf(bounds));
  const fromMs = clamp(startMs, bounds.startMs, bounds.endMs - lengthMs);
  return { startMs: Math.round(fromMs), endMs: Math.round(fromMs + lengthMs) };
}

/** Moves one end of a selection. Typed past the other end, it takes that end along. */
function withEdge(selection: Stretch, edge: Edge, ms: number, bounds: Stretch): Stretch {
  const moved = { ...selection, [edge]: clamp(ms, bounds.startMs, bounds.endMs) };
  return lengthOf(moved) > 0 ? moved : fitInside(bounds, edge === 'startMs' ? ms : ms - NUDGE_MS, NUDGE_MS);
}

interface Props {
  segments: Arrangement;
  slot: Slot;
  source: Source;
  /** The part that is being chosen to cut out. */
  cut: Stretch | undefined;
  setCut: (cut: Stretch | undefined) => void;
}

/** The waveform and its tools. Its handles crop, or while "Cut out" is on, choose the part to cut. */
export function Shaping({ segments, slot, source, cut, setCut }: Props) {
  const { t } = useTranslation();
  const { edit, editField } = useStudio();
  const { segment } = slot;
  const { id } = segment;
  const zoom = useZoom({ startMs: 0, endMs: source.durationMs });
  const cursor = useCursor(slot);
  const [dragged, setDragged] = useState<Stretch>();

  const cropped = cropOf(segment);
  const range = cut ?? cropped;
  const shown = dragged ?? range;
  const bounds = cut ? cropped : zoom.whole;
  const names = cut
    ? { startMs: t('editor.cutFrom'), endMs: t('editor.cutTo') }
    : { startMs: t('editor.start'), endMs: t('editor.end') };

  function moveEdge(edge: Edge, ms: number, apply: (change: Edit) => void = edit) {
    if (cut) setCut(withEdge(cut, edge, ms, cropped));
    else if (ms !== cropped[edge]) apply((all) => crop(all, id, { ...cropped, [edge]: ms }, source));
    cursor.moveTo(ms);
  }

  const startCut = () =>
    setCut(fitInside(cropped, cursor.read(), Math.min(lengthOf(zoom.view), lengthOf(cropped)) * FIRST_CUT_SHARE));

  return (
    <>
      <WaveView
        source={source}
        kept={gapsIn(unite(segment.cuts ?? []), cut ? cropped : shown)}
        color={colorOf(segment)}
        marks={segment.marks}
        zoom={zoom}
        cursor={cursor}
        over={(scale) => (
          <RangeHandles
            {...{ range, names, bounds, source, scale, dragged }}
            shortestMs={cut ? NUDGE_MS : leastKeptMs(segment)}
            color={cut ? 'danger' : colorOf(segment)}
            shaded={!!cut}
            onDrag={setDragged}
            onChange={moveEdge}
            onTap={cursor.moveTo}
          />
        )}
        under={(scale) => <LayerLane layers={layersOf(segments, id)} host={segment} scale={scale} />}
      />
      <TimeFields>
        {EDGES.map((edge) => (
          <TimeField
            key={edge}
            label={names[edge]}
            valueMs={shown[edge]}
            maxMs={bounds.endMs}
            onChange={(ms) => moveEdge(edge, ms, (change) => editField(change, `${id}.${edge}`))}
          />
        ))}
      </TimeFields>
      <Tools>
        <ToolButton
          icon={Split}
          label={t('editor.split')}
          disabled={!!cut}
          onPress={() => edit((all) => split(all, id, cursor.read(), newId), t('editor.splitDone'))}
        />
        <ToolButton icon={Scissors} label={t('editor.cutOut')} open={!!cut} onPress={cut ? undefined : startCut} />
        <PlayButton
          label={t('studio.play')}
          playing={cursor.playing}
          size={64}
          onPress={() => cursor.toggle(range, Math.max(range.startMs, zoom.view.startMs))}
        />
        <ZoomTool zoom={zoom} aboutMs={cursor.read} />
        <ToolButton
          icon={Copy}
          label={t('editor.duplicate')}
          disabled={!!cut}
          onPress={() => edit((all) => duplicate(all, id, newId), t('editor.duplicated'))}
        />
      </Tools>
      <MarksAndCuts segment={segment} onGoTo={cursor.moveTo} />
    </>
  );
}
