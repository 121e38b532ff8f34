import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Slider } from './Slider';
import type { SliderProps } from './slider-props';
import { Text } from './Text';

type Props = Omit<SliderProps, 'valueText'> & { format: (value: number) => string };

/** A slider between its name and its value, which follows the drag. */
export function SliderRow({ format, onChange, onCommit, ...slider }: Props) {
  const [dragged, setDragged] = useState<number>();
  const valueText = format(dragged ?? slider.value);
  return (
    <View style={styles.row}>
      <Text variant="label" style={styles.label} aria-hidden>
        {slider.label}
      </Text>
      <View style={styles.slider}>
        <Slider
          {...slider}
          valueText={valueText}
          onChange={(value) => {
            setDragged(value);
            onChange?.(value);
          }}
          onCommit={(value) => {
            setDragged(undefined);
            onCommit(value);
          }}
        />
      </View>
      <Text variant="caption" align="right" tabular style={styles.value} aria-hidden>
        {valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { minWidth: 100, maxWidth: '40%' },
  slider: { flex: 1 },
  value: { minWidth: 44 },
});
