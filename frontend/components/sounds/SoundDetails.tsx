import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { SwitchRow } from '@/components/ui/Switch';
import type { Clip } from '@/services/sounds/clips';
import type { Entry } from '@/services/sounds/entries';
import { space } from '@/theme';
import { clipLength } from './describe';
import { SeekableWave } from './SeekableWave';
import type { Auditioning } from './useAudition';
import type { Placing } from './usePlacing';

interface Props {
  entry: Entry;
  auditioning: Auditioning;
  placing: Placing;
  /** The button beside the one that adds. */
  other: ButtonProps | undefined;
}

/** What an open row shows: the waveform, the cuts, and the ways to try and to use the sound. */
export function SoundDetails({ entry, auditioning, placing, other }: Props) {
  const { t } = useTranslation();
  const { tried, preview, seek } = auditioning;
  if (!tried) return null;
  const { clip } = tried;
  const { where } = placing.placementOf(clip);

  const cutLabel = (each: Clip) => {
    const name = t(`sounds.cuts.${each.cut ?? 'bed'}`);
    return each.loop ? name : `${name} ${clipLength(each)}`;
  };
  const muting = clip.mutesVoice ? t('sounds.mutesVoice') : undefined;

  return (
    <>
      <SeekableWave {...tried} preview={preview} onSeek={seek} />
      {entry.clips.length > 1 && (
        <ChipRow
          label={t('sounds.cut')}
          options={entry.clips.map((each, index) => ({ value: index, label: cutLabel(each) }))}
          value={entry.clips.findIndex(({ id }) => id === clip.id)}
          bleed={space.md}
          onChange={(index) => placing.hear(entry.clips[index]!)}
        />
      )}
      <SwitchRow
        label={t('sounds.underVoice')}
        subtitle={placing.hasVoice ? muting : t('sounds.needsVoice')}
        value={placing.underVoice}
        disabled={!placing.hasVoice}
        onChange={(underVoice) => placing.hear(clip, underVoice)}
      />
      <View style={styles.buttons}>
        {other && <Button variant="secondary" style={styles.button} {...other} />}
        <Button
          icon={where === 'swap' ? ArrowLeftRight : Plus}
          label={t(`sounds.actions.${where}`)}
          style={styles.button}
          onPress={() => placing.add(clip)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1, minWidth: 148, paddingHorizontal: space.sm },
});
