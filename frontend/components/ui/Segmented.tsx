import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps } from './OptionSheet';

/** Pills that share a row, of which one is always chosen. With `tabs` they switch what is shown below them. */
export function Segmented<Value extends string | number>(props: ChoiceProps<Value> & { tabs?: boolean }) {
  const { label, options, value, onChange, tabs } = props;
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
            style={styles.pill}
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
});
