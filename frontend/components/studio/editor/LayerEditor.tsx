import { changeLayer } from '@mynah/core/arrangement/placing';
import type { Layer } from '@mynah/core/arrangement/segment';
import { resizeLayer } from '@mynah/core/arrangement/shaping';
import { sourceOf } from '@mynah/core/arrangement/source-url';
import { cropOf, keptMs, keptStretches, timelineOf, toEpisodeMs, toSourceMs } from '@mynah/core/arrangement/timeline';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/Switch';
import { PlayButton } from '../PlayButton';
import { colorOf, titleOf } from '../segment-look';
import { useStudio } from '../studio-context';
import type { EditorProps } from './editor-props';
import { EditorFrame, Group } from './EditorFrame';
import { LayerLane } from './LayerLane';
import { LevelSliders } from './LevelSliders';
import { TimeField, TimeFields } from './TimeField';
import { CONTEXT_MS, SwapTool, Tools, ZoomTool } from './Tools';
import { useCursor } from './useCursor';
import { useKeptInView, useZoom } from './useZoom';
import { WaveView } from './WaveView';

/** Times here count from the start of the host's card, as the layer's chip does. */
export function LayerEditor({ segment: layer, segments, sources, onClose }: EditorProps<Layer>) {
  const { t } = useTranslation();
  const { edit, editField, preview } = useStudio();
  const { id, under, trimStartMs } = layer;
  const { byId } = timelineOf(segments);
  const hostSlot = byId.get(under.segmentId)!;
  const host = hostSlot.segment;
  const [source, hostSource] = [sourceOf(layer, sources), sourceOf(host, sources)];
  const zoom = useZoom(cropOf(host));
  const cursor = useCursor(hostSlot);
  useKeptInView(zoom, under.atMs);

  const clockOf = (sourceMs: number) => toEpisodeMs(hostSlot, sourceMs) - hostSlot.startMs;
  const startMs = toEpisodeMs(hostSlot, under.atMs);
  const play = () => preview.play(Math.max(startMs - CONTEXT_MS, 0), startMs + keptMs(layer) + CONTEXT_MS);

  return (
    <EditorFrame segment={layer} subtitle={t('editor.layer.under', { name: titleOf(host) })} onClose={onClose}>
      {!byId.has(id) && <Notice color="effects" message={t('editor.layer.silent')} />}
      {hostSource && (
        <WaveView
          source={hostSource}
          kept={keptStretches(host)}
          color={colorOf(host)}
          zoom={zoom}
          cursor={cursor}
          clockOf={clockOf}
          under={(scale) => <LayerLane layers={[layer]} host={host} scale={scale} />}
        />
      )}
      <TimeFields>
        <TimeField
          label={t('editor.layer.at')}
          valueMs={clockOf(under.atMs)}
          maxMs={keptMs(host)}
          onChange={(ms) =>
            editField((all) => changeLayer(all, id, { atMs: toSourceMs(hostSlot, hostSlot.startMs + ms) }), `${id}.at`)
          }
        />
        {source && (
          <TimeField
            label={t('editor.layer.length')}
            valueMs={Math.min(layer.trimEndMs - trimStartMs, under.maxMs ?? Infinity)}
            maxMs={source.durationMs - trimStartMs}
            onChange={(ms) => editField((all) => resizeLayer(all, id, ms, source), `${id}.length`)}
          />
        )}
      </TimeFields>
      <Tools>
        <SwapTool segmentId={id} />
        <PlayButton
          label={t('studio.play')}
          playing={cursor.playing}
          size={64}
          onPress={cursor.playing ? () => preview.pause() : play}
        />
        <ZoomTool zoom={zoom} aboutMs={() => under.atMs} />
      </Tools>
      <Group>
        <LevelSliders segment={layer} roomMs={keptMs(layer)} />
        <SwitchRow
          divided
          label={t('editor.layer.mute')}
          subtitle={t('editor.layer.muteHint')}
          value={!!under.mute}
          onChange={(mute) => edit((all) => changeLayer(all, id, { mute }))}
        />
      </Group>
    </EditorFrame>
  );
}
