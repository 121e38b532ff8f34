import { dbToGain } from '@mynah/core/audio/loudness';
import { measure } from './measure';
import { perChannel, type Stereo } from './stereo';

export const LIBRARY_LUFS = -18;
export const HIGHEST_TRUE_PEAK_DB = -1;

/** Leaves room for peaks between samples, and for those that MP3 adds. */
const CEILING_DB = -2;
/** LAME plays back this much quieter than it was fed. */
const ENCODER_LOSS_DB = 0.4;
const BLOCK = 64;
const ATTACK_PER_BLOCK = dbToGain(1.5);
const RELEASE_PER_BLOCK = dbToGain(0.08);

/** Brings audio to the library's loudness, or as near as shaving `limitingDb` off its peaks allows. */
export function level(audio: Stereo, limitingDb: number): Stereo {
  const { lufs, peakDb } = measure(audio);
  if (lufs === null) throw new Error('The sound is silent, or holds a value that is not a number.');
  const gainDb = Math.min(LIBRARY_LUFS + ENCODER_LOSS_DB - lufs, CEILING_DB + limitingDb - peakDb);
  const gains = limiterGains(audio, dbToGain(gainDb));
  return perChannel(audio, (channel) => {
    for (let block = 0; block < gains.length - 1; block++) {
      let gain = gains[block]!;
      const slope = (gains[block + 1]! - gain) / BLOCK;
      const end = Math.min((block + 1) * BLOCK, channel.length);
      for (let i = block * BLOCK; i < end; i++, gain += slope) channel[i]! *= gain;
    }
    return channel;
  });
}

/** The gain at each block's edge: `gain`, but dipping ahead of each peak that would pass the ceiling. */
function limiterGains(audio: Stereo, gain: number): Float64Array {
  const ceiling = dbToGain(CEILING_DB);
  const gains = new Float64Array(Math.ceil(audio[0].length / BLOCK) + 1).fill(gain);
  for (const channel of audio) {
    for (let i = 0; i < channel.length; i++) {
      const size = Math.abs(channel[i]!);
      if (size * gain <= ceiling) continue;
      const block = Math.floor(i / BLOCK);
      for (const edge of [block, block + 1]) gains[edge] = Math.min(gains[edge]!, ceiling / size);
    }
  }
  for (let i = gains.length - 2; i >= 0; i--) gains[i] = Math.min(gains[i]!, gains[i + 1]! * ATTACK_PER_BLOCK);
  for (let i = 1; i < gains.length; i++) gains[i] = Math.min(gains[i]!, gains[i - 1]! * RELEASE_PER_BLOCK);
  return gains;
}
