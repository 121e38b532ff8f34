import { MUSIC_CUTS } from '@mynah/core/library/vocabulary';
import { dying, faded, shaped } from '../dsp/curve';
import { asLoop, folded } from '../dsp/loop';
import { excerpt, secondsOf, toSamples, type Stereo } from '../dsp/stereo';
import type { Master, Work } from '../work';
import { beatsPerBarOf } from './arrange';
import { conduct, LEAD_IN_SECONDS, type Performance } from './conduct';
import { master, toneOf, withCrackle, type Tone } from './master';
import { Desk } from './mix';
import type { Score } from './piece';
import { proofread } from './proofread';

/** How long a cut rings on after its last note begins. A voice comes in over the last 2.5 s of an intro. */
const TAIL_SECONDS = { intro: 3, outro: 3.5, sting: 1.8 };
/** Under a voice the tune steps back. */
const BED_LEAD_DB = -1.5;

export function piece<Name extends string>(written: Score<Name>): Work {
  const score: Score = written;
  const { name, tags, bundled } = score;
  return { name, tags, bundled, render: () => renderCuts(score), proofread: () => proofread(score) };
}

function renderCuts(score: Score): Master[] {
  const { moods, bpm, colour = {} } = score;
  const barMs = (beatsPerBarOf(score) * 60_000) / bpm;
  const instruments = [...new Set(Object.values(score.parts).map((part) => part.instrument))];
  const performances = MUSIC_CUTS.map((cut) => ({ cut, performance: conduct(score, cut) }));
  const desk = new Desk(score);
  let tone: Tone | undefined;
  return performances.map(({ cut, performance }) => {
    const loop = cut === 'bed';
    const mix = loop
      ? folded(desk.mix(performance, BED_LEAD_DB), toSamples(LEAD_IN_SECONDS), toSamples(performance.seconds))
      : withTail(desk.mix(performance, 0), performance, TAIL_SECONDS[cut]);
    tone ??= toneOf(mix);
    const own = { ...tone, voiceDb: loop ? tone.voiceDb : tone.voiceDb / 3 };
    const finish = (audio: Stereo) => master(audio, own, colour, secondsOf(mix));
    const pressed = colour.vinyl ? withCrackle(mix, score.name) : mix;
    const audio = loop ? asLoop(pressed, finish) : faded(finish(pressed), 0.003, 0.8);
    return { audio, details: { cut, loop, moods, instruments, bpm, barMs } };
  });
}

/** From the first note to a set time after the last one begins, which dies away over that time. */
function withTail(mix: Stereo, { parts }: Performance, tailSeconds: number): Stereo {
  const onsetsOf = (some: typeof parts) => some.flatMap(({ notes }) => notes.map(({ at }) => at));
  const start = Math.max(0, Math.min(...onsetsOf(parts)) - 0.004);
  const landing = Math.max(start, ...onsetsOf(parts.filter(({ part }) => part.role !== 'drone'))) - start;
  const audio = excerpt(mix, toSamples(start), toSamples(landing + tailSeconds));
  return shaped(audio, (seconds) => dying(Math.max(0, seconds - landing - 0.5), 3.5 * tailSeconds));
}
