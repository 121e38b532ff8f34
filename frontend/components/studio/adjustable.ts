import type { KeyboardEvent } from 'react';
import { Platform, type ViewProps } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS: Record<string, number | undefined> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

export interface Adjustable {
  label: string;
  valueMs: number;
  maxMs: number;
  valueText: string;
  onStep: (steps: number) => void;
}

/** The props that let keys and screen readers move what a finger drags. */
export function adjustable({ label, valueMs, maxMs, valueText, onStep }: Adjustable): ViewProps {
  function onKeyDown(event: KeyboardEvent) {
    const step = STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    onStep(event.shiftKey ? step * 10 : step);
  }
  return {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': Math.round(maxMs),
    'aria-valuenow': Math.round(valueMs),
    'aria-valuetext': valueText,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
    ...(Platform.OS === 'web' && { tabIndex: 0, onKeyDown }),
  };
}
