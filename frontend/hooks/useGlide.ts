import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { motion } from '@/theme';

/** An animated value that eases to `target`, or jumps there for someone who has asked for less motion. */
export function useGlide(
  target: number,
  { from = target, duration = motion.quick }: { from?: number; duration?: number } = {},
) {
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (reduced) return value.setValue(target);
      const easing = Easing.out(Easing.cubic);
      Animated.timing(value, { toValue: target, duration, easing, useNativeDriver: Platform.OS !== 'web' }).start();
    });
  }, [duration, target, value]);
  return value;
}
