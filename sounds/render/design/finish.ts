import { dbToGain } from '@mynah/core/audio/loudness';
import { faded } from '../dsp/curve';
import { level } from '../dsp/level';
import { asLoop, crossfaded } from '../dsp/loop';
import { audibleRange } from '../dsp/measure';
import { excerpt, secondsOf, toSamples, type Stereo } from '../dsp/stereo';
import type { Description, Work } from '../work';
import { createKit, type Kit } from './kit';
import type { Sound } from './sound';

const RUMBLE_HZ = 22;
const ONSET_DB = -36;
const FADING_DB = 42;
const GONE_DB = 54;
const CLOSING_SILENCE_SECONDS = 0.04;
const LIMITING_DB = 5;
const CROSSFADE_SECONDS = 3;

interface Effect extends Description {
  mutesVoice?: boolean;
  design: (kit: Kit) => Sound;
}

/** A design is trimmed to start at once, faded as it dies away, and brought to the library's loudness. */
export function effect({ design, mutesVoice, ...description }: Effect): Work {
  return {
    ...description,
    render: () => [{ audio: finished(design(createKit(description.name))), details: { mutesVoice } }],
  };
}

function finished(design: Sound): Stereo {
  const sound = design.highpass(RUMBLE_HZ).normalised().trimmed(GONE_DB);
  const start = Math.max(0, audibleRange(sound.audio, dbToGain(ONSET_DB))[0] - toSamples(0.001));
  const body = excerpt(sound.audio, start, sound.audio[0].length - start);
  const audio = faded(body, start > 0 ? 0.001 : 0, Math.max(0.008, sound.seconds - sound.trimmed(FADING_DB).seconds));
  return level(excerpt(audio, 0, toSamples(secondsOf(audio) + CLOSING_SILENCE_SECONDS)), LIMITING_DB);
}

interface Ambience extends Description {
  /** The length of the loop. A rhythm must fit it a whole number of times. */
  loopSeconds: number;
  /** Must sound steadily for `seconds`: the loop, and a stretch more that is faded into its start. */
  design: (kit: Kit, seconds: number) => Sound;
}

export function ambience({ design, loopSeconds, ...description }: Ambience): Work {
  const render = () => {
    const seconds = loopSeconds + CROSSFADE_SECONDS;
    const sound = design(createKit(description.name), seconds).highpass(RUMBLE_HZ).normalised();
    if (sound.seconds < seconds - 0.01) throw new Error(`The design must last ${seconds} s.`);
    const loop = crossfaded(sound.audio, toSamples(loopSeconds), toSamples(CROSSFADE_SECONDS));
    return [{ audio: asLoop(loop, (audio) => level(audio, LIMITING_DB)), details: { loop: true } }];
  };
  return { ...description, render };
}
