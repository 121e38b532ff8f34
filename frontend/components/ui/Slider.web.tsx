import { clamp } from '@mynah/core/numbers';
import { useEffect, useEffectEvent, useRef, useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import { layout, makeStyles, radius } from '@/theme';
import type { SliderProps } from './slider-props';

const THUMB = 20;
const UNSEEN: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  margin: 0,
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's own range input takes the pointer, the keys and the screen reader, under a drawing of ours. */
export function Slider({ label, value, valueText, min = 0, max, step, onChange, onCommit, disabled }: SliderProps) {
  const styles = useStyles();
  const input = useRef<HTMLInputElement>(null);
  const [dragged, setDragged] = useState<number>();
  const shown = dragged ?? value;
  const share = clamp((shown - min) / (max - min || 1), 0, 1);

  const commit = useEffectEvent((ended: number) => {
    setDragged(undefined);
    onCommit(ended);
  });
  // React's onChange fires at every move; only the element's own change event marks the end.
  useEffect(() => {
    const element = input.current!;
    const listener = () => commit(element.valueAsNumber);
    element.addEventListener('change', listener);
    return () => element.removeEventListener('change', listener);
  }, []);

  return (
    <View style={[styles.slider, disabled && styles.disabled]}>
      <input
        ref={input}
        type="range"
        aria-label={label}
        aria-valuetext={valueText}
        {...{ min, max, step, disabled }}
        value={shown}
        onChange={({ target }) => {
          setDragged(target.valueAsNumber);
          onChange?.(target.valueAsNumber);
        }}
        style={UNSEEN}
      />
      <View style={styles.drawing}>
        <View style={[styles.track, styles.passed, { flexGrow: share }]} />
        <View style={styles.thumb} />
        <View style={[styles.track, { flexGrow: 1 - share }]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  slider: { height: layout.target, justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  drawing: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.full, pointerEvents: 'none' },
  track: { height: 4, borderRadius: 2, backgroundColor: colors.border },
  passed: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB,
    height: THUMB,
    marginHorizontal: -2,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
    zIndex: 1,
  },
}));
