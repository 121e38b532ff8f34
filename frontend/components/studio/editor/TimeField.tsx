import { clamp } from '@mynah/core/numbers';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { fieldBox } from '@/components/ui/Input';
import { layout, makeStyles, space, useColors } from '@/theme';
import { fontFor } from '@/theme/fonts';
import { errorMessage } from '@/utils/errors';
import { parseClock } from '@/utils/parse-clock';
import { formatExact } from '../segment-look';

export const NUDGE_MS = 100;
/** Lengths are shown rounded, so a typed time this far past the end still means the end. */
const ROUNDING_MS = 500;
const DIGIT_WIDTH = 9;

/** On a phone a button takes no focus from a field, and so would act on the time from before the typing. */
export const finishTyping = () => Keyboard.dismiss();

interface Props {
  label: string;
  valueMs: number;
  maxMs: number;
  stepMs?: number;
  /** What this throws is shown under the field. */
  onChange: (ms: number) => void;
}

/** A time that is typed, or nudged with − and +. */
export function TimeField({ label, valueMs, maxMs, stepMs = NUDGE_MS, onChange }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  // What was typed is dropped when the field changes by another way, such as a drag or Undo. The end stays the
  // end when the server's measurement corrects a new take's length.
  const over = `${label} ${valueMs === maxMs ? 'end' : valueMs}`;
  const [entry, setEntry] = useState<{ over: string; typed?: string; error?: string }>();
  const { typed, error } = entry?.over === over ? entry : {};
  const refuse = (message: string) => setEntry({ over, typed, error: message });

  function set(ms: number) {
    try {
      if (ms !== valueMs) onChange(ms);
      setEntry(undefined);
    } catch (problem) {
      refuse(errorMessage(problem));
    }
  }

  function submit() {
    if (typed === undefined || error) return;
    const ms = parseClock(typed);
    if (ms === undefined) refuse(t('editor.badTime'));
    else if (ms > maxMs + ROUNDING_MS) refuse(t('editor.pastEnd', { end: formatExact(maxMs) }));
    else set(Math.min(ms, maxMs));
  }

  // On a phone, Done closes the editor without the field ever losing its focus.
  const submitOnLeaving = useEffectEvent(submit);
  useEffect(() => () => submitOnLeaving(), []);

  const nudge = (steps: number) => set(clamp(valueMs + steps * stepMs, 0, maxMs));
  return (
    <View style={[styles.field, { minWidth: 2 * layout.target + formatExact(maxMs).length * DIGIT_WIDTH }]}>
      <Field label={label} error={error}>
        <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
          <IconButton icon={Minus} label={t('editor.nudgeDown', { name: label })} onPress={() => nudge(-1)} />
          <TextInput
            aria-label={label}
            aria-invalid={!!error}
            value={typed ?? formatExact(valueMs)}
            onChangeText={(text) => setEntry({ over, typed: text })}
            onFocus={() => setFocused(true)}
            onBlur={() => {
              setFocused(false);
              submit();
            }}
            onSubmitEditing={submit}
            keyboardType="numbers-and-punctuation"
            enterKeyHint="done"
            autoCorrect={false}
            selectTextOnFocus
            maxFontSizeMultiplier={1.2}
            cursorColor={colors.accent}
            style={styles.input}
          />
          <IconButton icon={Plus} label={t('editor.nudgeUp', { name: label })} onPress={() => nudge(1)} />
        </View>
      </Field>
    </View>
  );
}

/** Time fields side by side, or one under the other where long times would not fit. */
export function TimeFields({ children }: { children: ReactNode }) {
  return <View style={useStyles().fields}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  field: { flex: 1 },
  box: fieldBox(colors),
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    ...fontFor(700),
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    marginHorizontal: -space.xs,
    padding: 0,
    fontSize: 16,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    color: colors.text,
  },
}));
