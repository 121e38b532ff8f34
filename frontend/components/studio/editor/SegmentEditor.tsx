import { isVoice } from '@mynah/core/arrangement/segment';
import { adjust } from '@mynah/core/arrangement/settings';
import { sourceOf } from '@mynah/core/arrangement/source-url';
import { keptMs, longestOverlapMs, timelineOf } from '@mynah/core/arrangement/timeline';
import type { Stretch } from '@mynah/core/audio/stretch';
import { LIMITS } from '@mynah/core/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { NameSheet } from '@/components/ui/NameSheet';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';
import { formatLength, titleOf } from '../segment-look';
import { useStudio } from '../studio-context';
import { CutConfirmation } from './CutConfirmation';
import type { EditorProps } from './editor-props';
import { EditorFrame, Group } from './EditorFrame';
import { FadeRow } from './LevelRows';
import { LevelSliders } from './LevelSliders';
import { FileKind, SegmentActions } from './SegmentActions';
import { Shaping } from './Shaping';
import { VoiceSwitches } from './VoiceSwitches';

export function SegmentEditor({ segment, segments, sources, onClose }: EditorProps) {
  const { t } = useTranslation();
  const { edit } = useStudio();
  const [renaming, setRenaming] = useState(false);
  const [cut, setCut] = useState<Stretch>();
  const { sequence } = timelineOf(segments);
  const index = sequence.findIndex((each) => each.segment === segment);
  const slot = sequence[index]!;
  const before = sequence[index - 1]?.segment;
  const source = sourceOf(segment, sources);
  const rename = () => setRenaming(true);
  return (
    <EditorFrame
      segment={segment}
      subtitle={
        source && t('editor.keeps', { kept: formatLength(keptMs(segment)), whole: formatLength(source.durationMs) })
      }
      titleAction={{ label: t('editor.rename', { name: titleOf(segment) }), onPress: rename }}
      pending={cut && <CutConfirmation slot={slot} cut={cut} onClose={() => setCut(undefined)} />}
      onClose={onClose}
    >
      {source ? (
        <Shaping {...{ segments, slot, source, cut, setCut }} />
      ) : (
        <Notice color="effects" message={t('editor.noWaveform')} />
      )}
      {!cut && (
        <>
          <Group>
            <LevelSliders segment={segment} roomMs={keptMs(segment)} />
            {source && isVoice(segment) && <VoiceSwitches segments={segments} segment={segment} source={source} />}
            {before && (
              <>
                <Divider />
                <FadeRow
                  label={t('editor.crossfade')}
                  valueMs={segment.overlapMs ?? 0}
                  roomMs={longestOverlapMs(before, segment)}
                  onChange={(overlapMs) => edit((all) => adjust(all, segment.id, { overlapMs }))}
                />
                <Text variant="caption" style={styles.hint}>
                  {t('editor.crossfadeHint', { name: titleOf(before) })}
                </Text>
              </>
            )}
          </Group>
          <FileKind segment={segment} />
          <SegmentActions segment={segment} index={index} count={sequence.length} onRename={rename} />
        </>
      )}
      <NameSheet
        title={segment.name ? t('common.rename') : t('editor.nameIt')}
        label={t('editor.name')}
        hint={t('editor.nameHint')}
        name={segment.name}
        longest={LIMITS.segmentName}
        open={renaming}
        onSave={(name) => edit((all) => adjust(all, segment.id, { name }))}
        onClose={() => setRenaming(false)}
      />
    </EditorFrame>
  );
}

const styles = StyleSheet.create({ hint: { marginTop: -6, marginBottom: space.md, pointerEvents: 'none' } });
