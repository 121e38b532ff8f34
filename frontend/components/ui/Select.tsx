import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { makeStyles, space } from '@/theme';
import { Icon } from './Icon';
import { fieldBox } from './Input';
import { OptionSheet, type ChoiceProps } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> extends ChoiceProps<Value> {
  placeholder?: string;
  invalid?: boolean;
}

export function Select<Value extends string | number>({ placeholder = '', invalid, ...choice }: Props<Value>) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  const shown = chosen?.label ?? placeholder;
  return (
    <>
      <Touchable
        aria-label={`${choice.label}: ${shown}`}
        aria-expanded={open}
        style={[styles.box, invalid && styles.invalid]}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      >
        <Text size={16} color={chosen ? 'text' : 'faint'} align="left" numberOfLines={1} style={styles.value}>
          {shown}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      <OptionSheet open={open} onClose={() => setOpen(false)} {...choice} />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  box: { ...fieldBox(colors), gap: space.sm, paddingHorizontal: 14 },
  invalid: { borderColor: colors.danger },
  value: { flex: 1 },
}));
