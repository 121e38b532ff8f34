import { dbToGain, integratedLufs } from '@mynah/core/audio/loudness';
import { levelsOf } from '@mynah/core/audio/source';
import { echoed, panned } from '../dsp/space';
import { sine } from '../dsp/curve';
import { filter } from '../dsp/filter';
import { measure } from '../dsp/measure';
import { Random } from '../dsp/random';
import { reverberation } from '../dsp/reverb';
import { addInto, panGains, silence, toSamples, type Stereo } from '../dsp/stereo';
import { INSTRUMENTS } from '../sources/palette';
import { Player, type Played } from '../sources/player';
import type { Performance } from './conduct';
import { ROLES, type Part, type Score } from './piece';

const LEAD_LUFS = -23;
/** Sparse, sharp sounds measure quiet, and would stab if loudness alone set their level. */
const HIGHEST_CREST_DB = 21;
const BASS_ROOM_HZ = 105;
const OWN_THE_LOW_END: readonly Part['role'][] = ['bass', 'drums'];

const LONG_REST_SECONDS = 4;

/** Splits a part at its long rests, so that no time is spent on silence. Each entry's notes are timed from its start. */
function entriesOf(notes: readonly Played[]) {
  const entries: { start: number; notes: Played[] }[] = [];
  let end = -Infinity;
  for (const note of notes.toSorted((a, b) => a.at - b.at)) {
    if (note.at > end + LONG_REST_SECONDS) entries.push({ start: note.at, notes: [] });
    const entry = entries.at(-1)!;
    entry.notes.push({ ...note, at: note.at - entry.start });
    end = Math.max(end, note.at + note.seconds);
  }
  return entries;
}

/** Mixes a piece's cuts. A part's fader is set by its loudness in the first cut that it plays in, and then stays. */
export class Desk {
  private readonly player: Player;
  private readonly faders = new Map<string, number>();

  constructor(private readonly score: Score) {
    this.player = new Player(new Random(score.name));
  }

  mix({ parts }: Performance, leadDb: number): Stereo {
    const { space, reverbDb = -10 } = this.score;
    const placed = parts.flatMap(({ name, part, notes }) => {
      const takes = entriesOf(notes).map(({ start, notes }) => ({
        at: toSamples(start),
        audio: this.stem(part, notes),
      }));
      const faderDb = this.fader(name, part, takes);
      const gain = dbToGain(faderDb + (part.role === 'lead' ? leadDb : 0));
      const [left, right] = panGains(part.pan ?? 0);
      const sent = ROLES[part.role].send * (part.reverb ?? 1) * dbToGain(reverbDb);
      return takes.map((take) => ({ ...take, left: left * gain, right: right * gain, sent }));
    });
    const send = silence(Math.max(...placed.map(({ at, audio }) => at + audio[0].length)));
    for (const { audio, at, left, right, sent } of placed) addInto(send, audio, at, left * sent, right * sent);
    const mix = reverberation(send, space);
    for (const { audio, at, left, right } of placed) addInto(mix, audio, at, left, right);
    return mix;
  }

  private stem({ instrument, role, lowpassHz, echoBeats, swayBeats }: Part, notes: readonly Played[]): Stereo {
    const beatSeconds = 60 / this.score.bpm;
    const hasBass = Object.values(this.score.parts).some((part) => part.role === 'bass');
    let audio = this.player.play(INSTRUMENTS[instrument], notes);
    if (hasBass && !OWN_THE_LOW_END.includes(role) && notes.some(({ key }) => key < 48)) {
      filter(audio, 'highpass', BASS_ROOM_HZ);
    }
    if (lowpassHz) filter(audio, 'lowpass', lowpassHz);
    if (swayBeats) audio = panned(audio, (seconds) => 0.4 * sine(1 / (swayBeats * beatSeconds), seconds));
    return echoBeats ? echoed(audio, echoBeats * beatSeconds, -9, 3) : audio;
  }

  private fader(name: string, { role, db = 0 }: Part, takes: readonly { audio: Stereo }[]): number {
    if (!this.faders.has(name)) {
      const measured = takes.map(({ audio }) => measure(audio));
      const lufs = integratedLufs(measured.flatMap(levelsOf));
      const peakDb = Math.max(...measured.map((take) => take.peakDb));
      if (peakDb < -90) throw new Error(`The part "${name}" makes no sound.`);
      const level = Math.max(lufs ?? -Infinity, peakDb - HIGHEST_CREST_DB);
      this.faders.set(name, LEAD_LUFS + ROLES[role].db + db - level);
    }
    return this.faders.get(name)!;
  }
}
