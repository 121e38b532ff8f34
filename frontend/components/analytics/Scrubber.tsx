import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { ScrubberProps } from './scrubber-props';

const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

/** Lies over a chart. It follows a finger without taking the gesture, so the page still scrolls. */
export function Scrubber({ label, index, text, count, width, onChoose }: ScrubberProps) {
  const follow = ({ nativeEvent }: GestureResponderEvent) =>
    onChoose(Math.floor((nativeEvent.locationX / width) * count));
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={text}
      accessibilityActions={STEPS}
      onAccessibilityAction={({ nativeEvent }) => onChoose(index + (nativeEvent.actionName === 'increment' ? 1 : -1))}
      onTouchStart={follow}
      onTouchMove={follow}
      style={StyleSheet.absoluteFill}
    />
  );
}
