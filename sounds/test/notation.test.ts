import { describe, expect, it } from 'vitest';
import { accompany, bols, drone, drums, melody, sargam, sustain } from '../render/score';
import { arrange } from '../render/score/arrange';
import { conduct, LEAD_IN_SECONDS } from '../render/score/conduct';
import { proofread } from '../render/score/proofread';

function scoreOf(section: object, { instrument = 'piano', ...settings }: any = {}): any {
  const parts = { part: { instrument, role: 'lead' } };
  return { name: 'Study', bpm: 60, human: 0, parts, bed: [], intro: [section], outro: [], sting: [], ...settings };
}

const notesOf = (section: object, settings?: object) =>
  arrange(scoreOf(section, settings), 'intro')[0].notes.get('part')!;
const playedOf = (section: object, settings?: object) => conduct(scoreOf(section, settings), 'intro').parts[0].notes;
const onsetsOf = (section: object, settings?: object) =>
  playedOf(section, settings).map(({ at }) => Number((at - LEAD_IN_SECONDS).toFixed(3)));

describe('a written line', () => {
  it('has lengths, rests, groups and ties over the bar line', () => {
    const notes = notesOf({ part: melody('C4:1.5 .:.5 [D4 E4] F4 | - [G4:3 A4]:2 C4+E4') });
    expect(notes.map(({ key, beat, beats }) => `${key}@${beat}x${beats}`).join(' ')).toBe(
      '60@0x1.5 62@2x0.5 64@2.5x0.5 65@3x2 67@5x1.5 69@6.5x0.5 60@7x1 64@7x1',
    );
  });

  it('takes dynamics and marks', () => {
    const [soft, loud, accented, short] = notesOf({ part: melody('@p C4 @f C4 C4! C4*') });
    expect(soft.velocity).toBeLessThan(loud.velocity);
    expect(loud.velocity).toBeLessThan(accented.velocity);
    expect(short.beats).toBeLessThan(0.5);
  });

  it('reads sargam above Sa, and slides with no new attack', () => {
    const notes = playedOf({ part: sargam("N, g:2 >S'") }, { sa: 'D4', instrument: 'sitar' });
    expect(notes.map(({ key }) => key)).toEqual([61, 65]);
    const [before, during, after] = [1, 1.9, 2.5].map(notes[1].bend!);
    expect([before, after]).toEqual([0, 9]);
    expect(during).toBeGreaterThan(1);
    expect(during).toBeLessThan(8);
  });

  it('strikes a grace note on a piano, and slurs it on a flute', () => {
    const section = { part: melody('. (D4)E4:3') };
    expect(playedOf(section).map(({ key }) => key)).toEqual([62, 64]);
    expect(playedOf(section, { instrument: 'flute' }).map(({ bend }) => bend!(0))).toEqual([-2]);
  });

  it.each([
    [{ part: melody('C4:4 | C4 D4 E4') }, 'intro section 1: part: Bar 2 "C4 D4 E4" has 3 steps, not 4.'],
    [{ part: melody('H4:4') }, '"H4" is not a note'],
    [{ part: melody('[C4 D4 E4 F4') }, 'is not closed'],
    [{ part: melody('C9:4') }, "C9 is outside the instrument's range"],
    [{ chords: 'C | F | G', part: melody('C4:4 | D4:4') }, 'does not fit a section of 3'],
    [{ chords: 'Cmjr', part: sustain() }, '"Cmjr" is not a chord'],
    [{ part: accompany('B 1 2 3') }, 'needs the section to have `chords`'],
    [{ part: drums({ kick: 'x...x..' }) }, 'does not divide into 4 beats'],
    [{ prat: melody('C4:4') }, 'no such part'],
  ])('names the place of a slip: %#', (section, message) => {
    expect(() => notesOf(section)).toThrow(message);
  });
});

describe('accompaniment', () => {
  it('keeps the third and seventh of each chord, and moves no voice far', () => {
    const keys = notesOf({ chords: 'Dm9 | G13 | Cmaj9', part: sustain() }).map(({ key }) => key);
    const classes = keys.map((key) => key % 12);
    expect(classes.slice(0, 4)).toEqual(expect.arrayContaining([5, 0]));
    expect(classes.slice(4, 8)).toEqual(expect.arrayContaining([11, 5]));
    expect(classes.slice(8)).toEqual(expect.arrayContaining([4, 11]));
    expect(Math.max(...keys.slice(4).map((key, index) => Math.abs(key - keys[index])))).toBeLessThanOrEqual(3);
  });

  it('walks from a slash bass towards the next chord', () => {
    const notes = notesOf({ chords: 'C/E | F', part: accompany('B F O A') }, { instrument: 'upright bass' });
    expect(notes.slice(0, 5).map(({ key }) => key)).toEqual([28, 31, 40, 28, 29]);
  });

  it('lifts the pedal when the chord changes', () => {
    const notes = notesOf({ chords: 'C G', part: accompany('1 2 3 4', { pedal: true }) });
    expect(notes.map(({ beat, beats }) => beat + beats)).toEqual([2, 2, 4, 4]);
  });

  it('plays dha with both hands, and lets the bass drum ring under the next stroke', () => {
    const notes = notesOf({ part: bols('dha na .:6', { step: 1 / 2 }) }, { instrument: 'tabla', sa: 'D4' });
    expect(notes.map(({ stroke, beats }) => `${stroke} ${beats}`)).toEqual(['na 0.5', 'ge 1.5', 'na 1.5']);
  });

  it('tunes the tanpura to Pa and Sa', () => {
    expect(notesOf({ part: drone() }, { instrument: 'tanpura', sa: 'D4' }).map(({ key }) => key)).toEqual([
      45, 50, 50, 38,
    ]);
  });
});

describe('timing', () => {
  it('swings only the notes between beats', () => {
    const section = { part: melody('[C4 D4] [E4 F4] G4:2') };
    expect(onsetsOf(section, { swing: { step: 0.5, ratio: 0.66 } })).toEqual([0, 0.66, 1, 1.66, 2]);
  });

  it('slows evenly', () => {
    expect(onsetsOf({ slowTo: 0.5, part: melody('C4 D4 E4 F4') })).toEqual([0, 1.125, 2.5, 4.125]);
  });

  it('is a little loose, in the same way every time', () => {
    const take = () => onsetsOf({ part: melody('C4 D4 E4 F4') }, { human: 1 });
    expect(take()).toEqual(take());
    expect(take()).not.toEqual([0, 1, 2, 3]);
    take().forEach((at, beat) => expect(Math.abs(at - beat)).toBeLessThan(0.015));
  });
});

describe('proofreading', () => {
  it('finds held notes that fight the chord, and lets passing notes and colour tones be', () => {
    const part = melody('E4 F4 D4:2 | F4:4 | Eb4:2 B4:2');
    expect(proofread(scoreOf({ chords: 'C | C | C', part }))).toEqual([
      'intro section 1, part, bar 2: F4 is held a semitone off C',
      'intro section 1, part, bar 3: Eb4 is held a semitone off C',
    ]);
  });

  it('finds a slide that leaves the raga', () => {
    const score = scoreOf({ part: sargam('S R G>m P') }, { sa: 'C4', raga: 'S R G P D' });
    expect(proofread(score)).toEqual(['intro section 1, part, bar 1: F4 is outside the raga']);
  });
});
