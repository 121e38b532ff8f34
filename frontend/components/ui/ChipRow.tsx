import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps } from './OptionSheet';

interface Props<Value> extends ChoiceProps<Value> {
  /** Lets a second press on the chosen chip take the choice away. */
  onClear?: () => void;
  /** Breaks into lines instead of scrolling sideways, which suits a mouse. */
  wrap?: boolean;
  /** The parent's side padding, so that the row can scroll to its very edges. */
  bleed?: number;
}

/** A row of filters, of which one can be chosen. */
export function ChipRow<Value extends string | number>(props: Props<Value>) {
  const { label, options, value, onChange, onClear, wrap, bleed = 0 } = props;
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
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -bleed }]}
      contentContainerStyle={{ paddingHorizontal: bleed }}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', columnGap: 6 },
  wrap: { flexWrap: 'wrap' },
});
