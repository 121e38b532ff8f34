export const DOUBLE_TAP_MS = 300;
const SAME_SPOT = 24;

/** What phones and browsers tell of a press. One by a key has no place. */
export interface Press {
  timeStamp?: number;
  nativeEvent?: { pageX?: number; pageY?: number; timestamp?: number; pointerType?: string; detail?: number };
}

let last: { control: string; x: number; y: number; at: number } | undefined;

/**
 * Whether a press is the second half of a double tap, and has landed on something that the first half put there:
 * Record under a closed editor, or "Publish now" after "Next".
 */
export function isStrayTap(control: string, press?: Press) {
  const { pageX: x, pageY: y, timestamp: at = press?.timeStamp, pointerType, detail } = press?.nativeEvent ?? {};
  if (!x || !y || !at) return false;
  const before = last;
  last = { control, x, y, at };
  if (!before || before.control === control) return false;
  if (pointerType === 'mouse') return detail === 2;
  return Math.abs(at - before.at) < DOUBLE_TAP_MS && Math.hypot(x - before.x, y - before.y) < SAME_SPOT;
}
