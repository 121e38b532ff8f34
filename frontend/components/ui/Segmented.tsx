import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps } from './OptionSheet';

interface Props<Value> extends ChoiceProps<Value> {
  /** They switch what is shown below them. */
  tabs?: boolean;
  /** Two to a row, for four whose labels seldom fit in one. */
  pairs?: boolean;
}

/** Pills that share a row, of which one is always chosen. */
export function Segmented<Value extends string | number>(props: Props<Value>) {
  const { label, options, value, onChange, tabs, pairs } = props;
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.row}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Chip
            key={option.value}
            {...(tabs ? { role: 'tab', 'aria-selected': selected } : { role: 'radio', 'aria-checked': selected })}
            label={option.label}
            icon={option.icon}
            selected={selected}
            solid
            style={[styles.pill, pairs && styles.half]}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  pill: { flexGrow: 1 },
  half: { flexBasis: '40%' },
});
