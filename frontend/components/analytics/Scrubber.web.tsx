import type { KeyboardEvent, PointerEvent } from 'react';
import { radius } from '@/theme';
import type { ScrubberProps } from './scrubber-props';

const STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};

export function Scrubber({ label, index, text, count, width, onChoose }: ScrubberProps) {
  const follow = ({ nativeEvent }: PointerEvent) => onChoose(Math.floor((nativeEvent.offsetX / width) * count));

  function step(event: KeyboardEvent) {
    const by = STEPS[event.key];
    if (!by) return;
    event.preventDefault();
    onChoose(index + by);
  }

  return (
    <div
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count - 1}
      aria-valuenow={index}
      aria-valuetext={text}
      onPointerDown={follow}
      onPointerMove={follow}
      onKeyDown={step}
      style={{ position: 'absolute', inset: 0, borderRadius: radius.sm, touchAction: 'pan-y', cursor: 'crosshair' }}
    />
  );
}
