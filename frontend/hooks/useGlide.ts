import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { motion } from '@/theme';

const GLIDE = { easing: Easing.out(Easing.cubic), useNativeDriver: Platform.OS !== 'web' };

let lessMotion = false;
const setLessMotion = (wanted: boolean) => void (lessMotion = wanted);
void AccessibilityInfo.isReduceMotionEnabled().then(setLessMotion);
AccessibilityInfo.addEventListener('reduceMotionChanged', setLessMotion);

interface Options {
  from?: number;
  duration?: number;
}

/** An animated value that eases to `target`, or jumps there for someone who has asked for less motion. */
export function useGlide(target: number, { from = target, duration = motion.quick }: Options = {}) {
  const [value] = useState(() => new Animated.Value(from));

  useEffect(() => {
    if (lessMotion) return value.setValue(target);
    const glide = Animated.timing(value, { ...GLIDE, toValue: target, duration });
    glide.start();
    return () => glide.stop();
  }, [duration, target, value]);

  return value;
}
