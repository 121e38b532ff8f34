import { dbToGain } from '@mynah/core/audio/loudness';
import { echoed, panned } from '../dsp/space';
import { sine } from '../dsp/curve';
import { filtered } from '../dsp/filter';
import { measure } from '../dsp/measure';
import { Random } from '../dsp/random';
import { reverberation } from '../dsp/reverb';
import { addInto, panGains, silence, type Stereo } from '../dsp/stereo';
import { INSTRUMENTS } from '../sources/palette';
import { Player, type Played } from '../sources/player';
import type { Performance } from './conduct';
import { ROLES, type Part, type Score } from './piece';

const LEAD_LUFS = -23;
/** Sparse, sharp sounds measure quiet, and would stab if loudness alone set their level. */
const HIGHEST_CREST_DB = 21;
const BASS_ROOM_HZ = 105;
const OWN_THE_LOW_END: readonly Part['role'][] = ['bass', 'drums'];

/** Mixes a piece's cuts. A part's fader is set by its loudness in the first cut that it plays in, and then stays. */
export class Desk {
  private readonly player: Player;
  private readonly faders = new Map<string, number>();

  constructor(private readonly score: Score) {
    this.player = new Player(new Random(score.name));
  }

  mix({ parts }: Performance, leadDb: number): Stereo {
    const { space, reverbDb = -10 } = this.score;
    const stems = parts.map(({ name, part, notes }) => ({ name, part, audio: this.stem(part, notes) }));
    const length = Math.max(...stems.map(({ audio }) => audio[0].length));
    const send = silence(length);
    const placed = stems.map(({ name, part, audio }) => {
      const gain = dbToGain(this.fader(name, part, audio) + (part.role === 'lead' ? leadDb : 0));
      const [left, right] = panGains(part.pan ?? 0);
      const sent = gain * ROLES[part.role].send * (part.reverb ?? 1) * dbToGain(reverbDb);
      addInto(send, audio, 0, left * sent, right * sent);
      return { audio, left: left * gain, right: right * gain };
    });
    const mix = reverberation(send, space);
    for (const { audio, left, right } of placed) addInto(mix, audio, 0, left, right);
    return mix;
  }

  private stem({ instrument, role, lowpassHz, echoBeats, swayBeats }: Part, notes: readonly Played[]): Stereo {
    const beatSeconds = 60 / this.score.bpm;
    const hasBass = Object.values(this.score.parts).some((part) => part.role === 'bass');
    let audio = this.player.play(INSTRUMENTS[instrument], notes);
    if (hasBass && !OWN_THE_LOW_END.includes(role) && notes.some(({ key }) => key < 48)) {
      audio = filtered(audio, 'highpass', BASS_ROOM_HZ);
    }
    if (lowpassHz) audio = filtered(audio, 'lowpass', lowpassHz);
    if (swayBeats) audio = panned(audio, (seconds) => 0.4 * sine(1 / (swayBeats * beatSeconds), seconds));
    return echoBeats ? echoed(audio, echoBeats * beatSeconds, -9, 3) : audio;
  }

  private fader(name: string, { role, db = 0 }: Part, audio: Stereo): number {
    if (!this.faders.has(name)) {
      const { lufs, peakDb } = measure(audio);
      if (peakDb < -90) throw new Error(`The part "${name}" makes no sound.`);
      const level = Math.max(lufs ?? -Infinity, peakDb - HIGHEST_CREST_DB);
      this.faders.set(name, LEAD_LUFS + ROLES[role].db + db - level);
    }
    return this.faders.get(name)!;
  }
}
