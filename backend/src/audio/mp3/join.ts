import { borrowedBytes, MAIN_DATA_OFFSET } from './frames';

/** A fresh encoder needs this many frames before it codes as one that has run all along. */
const WARM_UP_FRAMES = 24;
/** An encoder's last frames were coded in sight of the silence that it pads its input with. */
const WIND_DOWN_FRAMES = 5;
/** The reservoir holds at most 511 bytes, which is less than the main data of this many frames. */
const RESERVOIR_FRAMES = 2;

/** The frames that one encoder made of a part of the episode. */
export interface FrameRun {
  /** The position of its first frame in the episode. */
  first: number;
  frames: Buffer[];
}

export const framesBetween = ({ first, frames }: FrameRun, from: number, to: number) =>
  frames.slice(from - first, to - first);

const borrowedAt = ({ first, frames }: FrameRun, at: number) => borrowedBytes(frames[at - first]!);

const mainDataBefore = (run: FrameRun, at: number) =>
  framesBetween(run, at - RESERVOIR_FRAMES, at).map((frame) => frame.subarray(MAIN_DATA_OFFSET));

function carryReservoir(earlier: FrameRun, later: FrameRun, at: number) {
  const source = Buffer.concat(mainDataBefore(later, at));
  let borrowed = source.subarray(source.length - borrowedAt(later, at));
  for (const target of mainDataBefore(earlier, at).reverse()) {
    const count = Math.min(target.length, borrowed.length);
    borrowed.copy(target, target.length - count, borrowed.length - count);
    borrowed = borrowed.subarray(0, borrowed.length - count);
  }
}

/**
 * Finds a frame, past `after`, from which `later` can take over from `earlier`, and readies `earlier` for it.
 * A frame keeps part of its data in the frames before it, so `earlier` must have left at least as much room there as
 * `later` needs, and those bytes are copied across. Undefined if no frame of the overlap fits.
 */
export function joinRuns(earlier: FrameRun, later: FrameRun, after: number): number | undefined {
  const end = Math.min(...[earlier, later].map(({ first, frames }) => first + frames.length)) - WIND_DOWN_FRAMES;
  // The longer two encoders have heard the same audio, the more alike they code it, so the last fit is the best.
  for (let at = end; at >= Math.max(later.first + WARM_UP_FRAMES, after + RESERVOIR_FRAMES); at--) {
    if (borrowedAt(earlier, at) < borrowedAt(later, at)) continue;
    carryReservoir(earlier, later, at);
    return at;
  }
  return undefined;
}
