import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { makeStyles, space } from '@/theme';
import { Icon } from './Icon';
import { fieldBox } from './Input';
import { OptionSheet, type ChoiceProps } from './OptionSheet';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props<Value> extends ChoiceProps<Value> {
  placeholder?: string;
  invalid?: boolean;
}

interface ButtonProps extends Pick<TouchableProps, 'onPress' | 'aria-expanded'> {
  label: string;
  text: string;
  isPlaceholder?: boolean;
  invalid?: boolean;
}

/** A field that shows a value, and opens something to choose it in. */
export function SelectButton({ label, text, isPlaceholder, invalid, ...press }: ButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${label}: ${text}`} style={[styles.box, invalid && styles.invalid]} {...press}>
      <Text size={16} color={isPlaceholder ? 'faint' : 'text'} align="left" numberOfLines={2} style={styles.value}>
        {text}
      </Text>
      <Icon icon={ChevronDown} size={18} />
    </Touchable>
  );
}

export function Select<Value extends string | number>({ placeholder = '', invalid, ...choice }: Props<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  return (
    <>
      <SelectButton
        label={choice.label}
        text={chosen?.label ?? placeholder}
        isPlaceholder={!chosen}
        invalid={invalid}
        aria-expanded={open}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <OptionSheet open={open} onClose={() => setOpen(false)} {...choice} />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  box: { ...fieldBox(colors), gap: space.sm, paddingHorizontal: 14, paddingVertical: space.xs },
  invalid: { borderColor: colors.danger },
  value: { flex: 1 },
}));
