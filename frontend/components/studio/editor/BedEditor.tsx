import { changeBed } from '@mynah/core/arrangement/placing';
import type { Bed } from '@mynah/core/arrangement/segment';
import { sourceOf } from '@mynah/core/arrangement/source-url';
import { keptStretches, timelineOf } from '@mynah/core/arrangement/timeline';
import { lengthOf } from '@mynah/core/audio/stretch';
import { LIMITS } from '@mynah/core/limits';
import { bedRuns } from '@mynah/core/mix/bed-cues';
import { sum } from '@mynah/core/numbers';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SwitchRow } from '@/components/ui/Switch';
import { Waveform } from '@/components/ui/Waveform';
import { usePreviewState } from '@/hooks/usePreview';
import { space } from '@/theme';
import { PlayButton } from '../PlayButton';
import { colorOf } from '../segment-look';
import { useStudio } from '../studio-context';
import { ToolButton } from '../ToolButton';
import { BedMembers } from './BedMembers';
import type { EditorProps } from './editor-props';
import { EditorFrame, Group } from './EditorFrame';
import { LevelSliders } from './LevelSliders';
import { TimeField, TimeFields } from './TimeField';
import { CONTEXT_MS, SwapTool, Tools } from './Tools';

/** Where "End early" starts out: long enough for a welcome. */
const EARLY_END_MS = 30_000;

export function BedEditor({ segment: bed, segments, sources, onClose }: EditorProps<Bed>) {
  const { t } = useTranslation();
  const { edit, preview } = useStudio();
  const playing = usePreviewState(preview, ({ status }) => status !== 'paused');
  const source = sourceOf(bed, sources);
  const { sequence } = timelineOf(segments);
  const runs = bedRuns(bed, sequence, source?.barMs);
  const last = runs.at(-1);
  const { maxMs } = bed.bed;
  const change = (fields: Partial<Bed['bed']>) => edit((all) => changeBed(all, bed.id, fields));
  const endAfter = (ms: number) => change({ maxMs: Math.max(Math.round(ms), LIMITS.shortestCropMs) });

  return (
    <EditorFrame
      segment={bed}
      subtitle={t(bed.kind === 'music' ? 'editor.bed.ducks' : 'editor.bed.steady')}
      onClose={onClose}
    >
      {source && (
        <Card>
          <Waveform source={source} stretches={keptStretches(bed)} height={56} color={colorOf(bed)} />
        </Card>
      )}
      <Tools>
        <SwapTool segmentId={bed.id} />
        <PlayButton
          label={t('studio.play')}
          playing={playing}
          size={64}
          disabled={!last}
          onPress={() => (playing ? preview.pause() : preview.play(runs[0]?.startMs, last?.endMs))}
        />
        <ToolButton
          icon={SkipForward}
          label={t('editor.bed.hearEnd')}
          disabled={!last}
          onPress={() =>
            preview.play(Math.max(last!.startMs, last!.endMs - bed.fadeOutMs - CONTEXT_MS), last!.endMs + CONTEXT_MS)
          }
        />
      </Tools>
      <Group>
        <LevelSliders segment={bed} />
        <SwitchRow
          divided
          label={t('editor.bed.endEarly')}
          subtitle={t('editor.bed.endEarlyHint')}
          value={maxMs !== undefined}
          onChange={(on) =>
            on
              ? endAfter(last ? Math.min(sum(runs.map(lengthOf)) / 2, EARLY_END_MS) : EARLY_END_MS)
              : change({ maxMs: undefined })
          }
        />
        {maxMs !== undefined && (
          <View style={styles.end}>
            <TimeFields>
              <TimeField
                label={t('editor.bed.stopAfter')}
                valueMs={maxMs}
                maxMs={LIMITS.episodeMs}
                stepMs={1000}
                onChange={endAfter}
              />
            </TimeFields>
          </View>
        )}
      </Group>
      <SectionLabel title={t('editor.bed.under')} />
      <Group>
        <BedMembers
          sequence={sequence.map(({ segment }) => segment)}
          segmentIds={bed.bed.segmentIds}
          onChange={(segmentIds) => change({ segmentIds })}
        />
      </Group>
    </EditorFrame>
  );
}

const styles = StyleSheet.create({ end: { paddingTop: space.xs, paddingBottom: 10 } });
