import { accompany, drums, melody, piece, sustain } from '../../render/score';

// E minor in seven-eight, always a step short. A low clarinet creeps up to the flat fifth and backs off, over plucked strings.
const eighths = { step: 1 / 2 };
const clue = 'E4:2 G4:2 Bb4 A4 G4';
const tiptoe = accompany('1! 3 2 3? 1! 2 3?', { ...eighths, around: 'B3', voices: 3 });
const footsteps = accompany('B:2 .:2 B . O?*', { ...eighths, bassFrom: 'A1' });

const lead = {
  chords: 'Em | Em | Em6 | Em6 | Cmaj7 | Am6 | F#m7b5 | B7',
  clarinet: melody(
    `${clue} | F#4:4 .:3 | E4:2 G4:2 C#5 B4 G4 | A4:4 .:3 | B4:2 G4:2 E4 F#4 G4 | F#4:4 C4:3 | E4:2 A4:2 C5 B4 A4 | D#4:4 .:3`,
    eighths,
  ),
  plucks: tiptoe,
  bass: footsteps,
  kit: drums({ hat: 'x.o.xoo.x.o.o.', rim: '....x.. | ....x.o', softKick: 'x......' }),
};

const stakeout = {
  chords: 'Gm | Gsus2 | Ebmaj7/G | Ebmaj7/G | Cm6 | Cm6 | Bsus4 | B7',
  piano: melody(
    'G3:2 Bb3:2 Db4 C4 Bb3 | A3:7 | G4:2 Bb4:2 D5 C5 Bb4 | A4:7 | G4:4 Eb4:3 | A4:4 Eb4:3 | E4+B4:7 | D#4+A4:7',
    eighths,
  ),
  strings: sustain('X', { around: 'D4', voices: 3 }),
  bass: melody('G2:7 | G2:4? D2:3 | G2:7 | G2:4? Eb2:3 | C2:7 | C2:4? G2:3 | B1:7 | B1:4 B1 C#2 D#2', eighths),
  kit: drums({ highBlock: 'o...o..', lowBlock: '..o....' }),
};

const closingIn = {
  chords: 'Em | Em/G | Am | Am/C | Bm | C | F#m7b5 | F | B7sus4 | B7',
  clarinet: melody(
    `${clue} | B4:7 | A4:2 C5:2 Eb5 D5 C5 | E5:7 | B4:2 D5:2 F5 E5 D5 |
     E5:4 G5:3 | E5:2 C5:2 A4:3 | E5:2 C5:2 A4:3 | F#4:7 | B3:4 .:3`,
    eighths,
  ),
  piano: accompany('X:4 X?:3', { ...eighths, around: 'G3', voices: 3 }),
  plucks: tiptoe,
  strings: sustain('X<', { around: 'G4', voices: 3 }),
  bass: accompany('B! B* B B* B! B* O*', { ...eighths, bassFrom: 'A1' }),
  kit: drums({ hat: 'xoooxoooxoxoxo', kick: 'x...x..', rim: '..x...x', floorTom: '....... | ....xox' }),
};

const filed = {
  chords: 'Em',
  clarinet: melody('E4:7', eighths),
  piano: melody('E3+G3+B3:7', eighths),
  plucks: melody('E3+B3:7', eighths),
  strings: sustain('X', { around: 'E4' }),
  bass: melody('E2:7', eighths),
  kit: drums({ kick: 'x......', floorTom: 'x......', hat: 'x......' }),
};

export default piece({
  name: 'Paper Trail',
  moods: ['tense', 'serious', 'mysterious'],
  tags: ['investigation', 'politics', 'scandal', 'ticking', 'journalism', 'seven-eight'],
  bpm: 104,
  beatsPerBar: 3.5,
  human: 0.7,
  space: 'chamber',
  parts: {
    clarinet: { instrument: 'clarinet', role: 'lead', pan: 0.2, lowpassHz: 3500, db: -1 },
    piano: { instrument: 'piano', role: 'counter', pan: 0.1 },
    plucks: { instrument: 'pizzicato strings', role: 'chords', pan: -0.35 },
    strings: { instrument: 'tremolo strings', role: 'pad', pan: 0.35 },
    bass: { instrument: 'picked bass', role: 'bass', lowpassHz: 1000 },
    kit: { instrument: 'drums', role: 'drums', db: -2 },
  },
  bed: [lead, stakeout, closingIn],
  intro: [
    {
      ...closingIn,
      chords: 'Em | Em6 | Am/C | B7',
      clarinet: melody(`${clue} | F#4:4 .:3 | A4:2 C5:2 Eb5 D5 C5 | B4:4 A4:3`, eighths),
    },
    { ...filed, clarinet: melody('B4:7', eighths) },
  ],
  outro: [
    {
      ...lead,
      chords: 'Em | Cmaj7 | Fmaj7 | B7',
      dynamic: 'mf mp',
      slowTo: 0.88,
      clarinet: melody(`${clue} | B4:7 | C5:2 A4:2 F4 E4 C4 | B3:4 D#4:3`, eighths),
      strings: stakeout.strings,
    },
    filed,
  ],
  sting: [
    { ...filed, strings: melody('B4+E5:7', eighths), clarinet: melody('E4 G4 Bb4 A4 G4 F#4:9', { step: 1 / 4 }) },
  ],
});
