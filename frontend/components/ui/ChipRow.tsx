import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps } from './OptionSheet';
import { Rail } from './Rail';

interface Props<Value> extends ChoiceProps<Value> {
  /** Lets a second press on the chosen chip take the choice away. */
  onClear?: () => void;
  /** Breaks into lines instead of scrolling sideways, which suits a mouse. */
  wrap?: boolean;
  /** The parent's side padding, so that the row can scroll to its very edges. */
  bleed?: number;
  /** Scrolls along, ahead of the options. */
  leading?: ReactNode;
}

/** A row of filters, of which one can be chosen. */
export function ChipRow<Value extends string | number>(props: Props<Value>) {
  const { label, options, value, onChange, onClear, wrap, bleed, leading } = props;
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, wrap && styles.wrap]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Chip
            key={option.value}
            role="radio"
            aria-checked={selected}
            label={option.label}
            icon={option.icon}
            selected={selected}
            onPress={selected && onClear ? onClear : () => onChange(option.value)}
          />
        );
      })}
    </View>
  );
  if (wrap) return chips;
  return (
    <Rail bleed={bleed}>
      <View style={styles.row}>
        {leading}
        {chips}
      </View>
    </Rail>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: 6 },
  wrap: { flexWrap: 'wrap' },
});
