import NativeSlider from '@react-native-community/slider';
import { clamp } from '@mynah/core/numbers';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, useColors } from '@/theme';
import type { SliderProps } from './slider-props';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const MOST_SPOKEN_STEPS = 20;

export function Slider({ label, value, valueText, min = 0, max, step, onChange, onCommit, disabled }: SliderProps) {
  const colors = useColors();
  // The native thumb jumps when its value is set during a drag, so the value holds still until the drag ends.
  const [held, setHeld] = useState<number>();
  const stride = step * Math.ceil((max - min) / step / MOST_SPOKEN_STEPS);
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={valueText}
      aria-disabled={disabled}
      accessibilityActions={disabled ? undefined : ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onCommit(clamp(value + (nativeEvent.actionName === 'increment' ? stride : -stride), min, max))
      }
    >
      <NativeSlider
        importantForAccessibility="no-hide-descendants"
        value={held ?? value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        disabled={disabled}
        tapToSeek
        onSlidingStart={() => setHeld(value)}
        onValueChange={onChange}
        onSlidingComplete={(ended) => {
          setHeld(undefined);
          onCommit(ended);
        }}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: layout.target } });
