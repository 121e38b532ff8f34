import type { MusicCut } from '@mynah/core/library/vocabulary';
import { HIGHEST_TRUE_PEAK_DB, LIBRARY_LUFS } from '../render/dsp/level';
import type { Analysis } from './analysis';
import { bedLikeness, effectDistanceDb, type Signature } from './likeness';

export type Sort = MusicCut | 'effect' | 'ambience';

type Limits = Partial<Record<keyof Analysis | 'crestDb', [lowest: number, highest: number]>>;

const LOUDNESS: Limits = { lufs: [LIBRARY_LUFS - 1, LIBRARY_LUFS + 1], peakDb: [-Infinity, HIGHEST_TRUE_PEAK_DB] };
const STEREO: Limits = { sideDb: [-22, 0] };
const SEAMLESS: Limits = { seam: [0, 1.5] };
const MUSIC: Limits = { ...LOUDNESS, ...STEREO, crestDb: [10, Infinity], bands: [13, Infinity] };
const CLEAN_EDGES: Limits = { onsetMs: [0, 30], endDb: [-Infinity, -35] };
const CUT: Limits = { ...MUSIC, ...CLEAN_EDGES, onsetMs: [0, 300] };

const LIMITS: Record<Sort, Limits> = {
  bed: { ...MUSIC, ...SEAMLESS, seconds: [45, 90], bassDb: [-11, -1], voiceDb: [-40, -10], contrastDb: [4, Infinity] },
  intro: { ...CUT, seconds: [9, 16] },
  outro: { ...CUT, seconds: [7, 20] },
  sting: { ...CUT, seconds: [2, 6] },
  effect: { ...LOUDNESS, ...CLEAN_EDGES, seconds: [0.1, 15] },
  ambience: { ...LOUDNESS, ...STEREO, ...SEAMLESS, seconds: [30, 90] },
};

/** A sharp sound meets the peak limit before it reaches the library's loudness. */
const PEAK_LIMITED = { peakDb: -4, lowestLufs: -27 };

/** What is wrong with a clip, on its own. */
export function faultsOf(sort: Sort, analysis: Analysis): string[] {
  const values: Record<string, number> = { ...analysis, crestDb: analysis.peakDb - analysis.lufs };
  const limits = { ...LIMITS[sort] };
  if ((sort === 'effect' || sort === 'ambience') && analysis.peakDb >= PEAK_LIMITED.peakDb) {
    limits.lufs = [PEAK_LIMITED.lowestLufs, LIBRARY_LUFS + 1];
  }
  return Object.entries(limits).flatMap(([name, [lowest, highest]]) => {
    const value = values[name]!;
    if (value >= lowest && value <= highest) return [];
    return `${name} is ${value.toFixed(1)}, ${value < lowest ? `under ${lowest}` : `over ${highest}`}`;
  });
}

const MOST_BED_LIKENESS = 0.6;
const LEAST_EFFECT_DISTANCE_DB = 2.5;

interface Signed {
  id: string;
  signature: Signature;
}

/** The bed or effect that is most like this one, and whether it is too much so. */
export function nearestTo(sort: Sort, { id, signature }: Signed, all: readonly Signed[]) {
  const others = all.filter((other) => other.id !== id);
  const scored = others.map((other) => {
    const score = (sort === 'bed' ? bedLikeness : effectDistanceDb)(signature, other.signature);
    const excess = sort === 'bed' ? score - MOST_BED_LIKENESS : LEAST_EFFECT_DISTANCE_DB - score;
    return { id: other.id, score, excess, isCopy: excess > 0 };
  });
  return scored.sort((a, b) => b.excess - a.excess)[0];
}
