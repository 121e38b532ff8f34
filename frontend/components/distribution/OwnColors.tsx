import { playerColorsSchema, type PlayerColors } from '@mynah/core/api/distribution';
import { hasFeature } from '@mynah/core/plans';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SwitchRow } from '@/components/ui/Switch';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { useChangeReach } from '@/hooks/useDistribution';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { distributionApi } from '@/services/api/distribution';
import { makeStyles, radius, space } from '@/theme';
import type { TabProps } from './tab-props';

const SETS = [
  { name: 'dusk', colors: { background: '#1e1b4b', accent: '#fbbf24' } },
  { name: 'ocean', colors: { background: '#083344', accent: '#22d3ee' } },
  { name: 'forest', colors: { background: '#14532d', accent: '#bef264' } },
  { name: 'berry', colors: { background: '#500724', accent: '#fb7185' } },
  { name: 'paper', colors: { background: '#fff7ed', accent: '#c2410c' } },
] as const;

interface ChoiceProps {
  value: PlayerColors;
  onChange: (colors: PlayerColors) => void;
}

function Swatches({ value, onChange }: ChoiceProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('distribution.colors.sets')} style={styles.row}>
      {SETS.map(({ name, colors }) => {
        const chosen = colors.background === value.background && colors.accent === value.accent;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`distribution.colors.names.${name}`)}
            aria-checked={chosen}
            style={[styles.ring, chosen && styles.chosen]}
            onPress={() => onChange(colors)}
          >
            <View style={[styles.swatch, { backgroundColor: colors.background }]}>
              <View style={[styles.dot, { backgroundColor: colors.accent }]} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

function Codes({ value, onChange }: ChoiceProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const form = useSchemaForm(playerColorsSchema, { defaultValues: value, onSubmit: onChange });
  return (
    <>
      <View style={styles.row}>
        {playerColorsSchema.keyof().options.map((name) => (
          <View key={name} style={styles.code}>
            <TextField
              control={form.control}
              name={name}
              label={t(`distribution.colors.${name}`)}
              ruleError={t('distribution.colors.invalid')}
              autoCapitalize="none"
              autoCorrect={false}
              trailing={<View style={[styles.sample, { backgroundColor: value[name] }]} />}
              onSubmitEditing={form.submit}
            />
          </View>
        ))}
      </View>
      {form.unsaved && <Button variant="secondary" label={t('distribution.colors.apply')} onPress={form.submit} />}
    </>
  );
}

/** On Free the server refuses, which opens the Paywall. */
export function OwnColors({ podcast: { id, plan }, reach: { playerColors } }: TabProps) {
  const { t } = useTranslation();
  const { mutate } = useChangeReach(id);
  const save = (colors: PlayerColors) => mutate(() => distributionApi.setColors(id, colors));
  return (
    <>
      <SwitchRow
        label={t('distribution.colors.switch')}
        subtitle={t(hasFeature(plan, 'custom_player') ? 'distribution.colors.hint' : 'distribution.colors.pro')}
        value={playerColors !== null}
        onChange={(isOn) => (isOn ? save(SETS[0].colors) : mutate(() => distributionApi.resetColors(id)))}
      />
      {playerColors && <Swatches value={playerColors} onChange={save} />}
      {playerColors && <Codes key={JSON.stringify(playerColors)} value={playerColors} onChange={save} />}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.sm },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.full },
  chosen: { borderColor: colors.accent },
  swatch: { padding: 11, borderWidth: 1, borderColor: colors.border, borderRadius: radius.full },
  dot: { width: 16, height: 16, borderRadius: radius.full },
  code: { flex: 1 },
  sample: {
    width: 22,
    height: 22,
    marginRight: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sm,
  },
}));
