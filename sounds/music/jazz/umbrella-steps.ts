import { accompany, drums, melody, piece, sustain } from '../../render/score';

// A jazz waltz in G for flute and trio. The motif hops up two fourths and floats down, two steps against the bar's three.
const eighths = { step: 1 / 2 };
const hop = 'B4* E5* . A5:3 | F#5:3 D5:3';
const lilt = accompany('. X:2 . X?:2* | X:3 X?:3', { ...eighths, around: 'D4' });
const patter = drums({
  brushSwirl: 'x..',
  brushTap: '..xo.o | ..x.xo | ..xo.o | .oxoxx',
  pedalHat: '.x.',
  softKick: 'o..',
});

const drizzle = {
  chords:
    'Gmaj9 | Bm7 | Fmaj9 | Am7 | Ebmaj9 | Cm9 | Am9 | D13 | Gmaj9 | Bm7 | Cmaj9 | F9 | Bm7 | E7b9 | Am9 | F#m7b5 - B7',
  dynamic: 'mp mf',
  flute: melody(
    `${hop} | A4* D5* . G5:3 | E5:3 C5:3 | G4* C5* . F5:3 | D5:3 Bb4 G4 A4 | B4:6~ | -:3 .:3 |
     ${hop} | E5 G5 E5 D5 B4 G4 | A4:3 Eb5:3 | D5:3 A4:3 | G#4 B4 D5 F5:3 | E5:3 B4:3~ | A4:3 .:3`,
    eighths,
  ),
  piano: lilt,
  bass: accompany('B:5 F? | B:3 F:3', { ...eighths, bassFrom: 'A1' }),
  brushes: patter,
};

const doorway = {
  chords: 'Em9 | A13 | Em9 | A13 | Dm9 | G13 | Cmaj9 | Cmaj9 | C#m7b5 | F#7b9 | Bm9 | E9',
  dynamic: 'mp mf',
  keys: melody(
    `F#4* B4* . E5:3 | C#5:3 .:3 | .:6 | .:3 F#4 G4 B4 | E4* A4* . D5:3 | B4:3 .:3 |
     .:6 | . E4 G4 B4 D5 E5 | G5:3 E5 B4 G4 | A#4 C#5 E5 G5:3 | F#5:3 C#5:3 | D5 B4 G#4 F#4:3`,
    eighths,
  ),
  piano: sustain('X?', { around: 'B3', voices: 3 }),
  bass: melody(
    `E2:6 | A2:6 | F#2* B2* . E3:3! | C#3:3 A2:3 | D2:6 | G2:6 |
     E2* A2* . D3:3! | B2:3 C3:3 | C#3:6 | F#2:6 | B1:6 | E2:4 G#2:2`,
    eighths,
  ),
  brushes: drums({ pedalHat: '.oo' }),
};

const puddles = {
  chords: 'Am9 | Bm7 | Cmaj9 | C#dim7 | G/D | Ebmaj7 | Am9 | Abmaj7 | D9sus4 | D9sus4 | D7b9 | D7b9',
  dynamic: 'f mp',
  flute: melody(
    `B4* E5* . G5:3 | B4* E5* . A5:3 | D5* G5* . B5:3 | Bb5:3 G5:3 | D5:3 B4:3 | G5:3 D5:3 |
     E5:3 B4:3 | Eb5:3 C5:3 | A4:6~ | -:3 .:3 | .:6 | .:6`,
    eighths,
  ),
  keys: melody('.:6 | .:6 | .:6 | .:6 | .:6 | .:6 | .:6 | .:6 | .:6 | .:3 G4 C5 E5 | Eb5:3 C5:3 | A4:3 F#4:3', eighths),
  piano: lilt,
  bass: melody(
    'A1 E2 A1 | B1 F#2 B1 | C2 G2 C2 | C#2 E2 G2 | D2 G2 D2 | Eb2 G2 Bb2 | A2 E2 A1 | Ab1 C2 Eb2 | D2 A2 G2 | E2 C2 A1 | D2:1.5 A1:1.5 | D2 E2 F#2',
  ),
  brushes: drums({ ride: 'x.xox.', brushTap: '...o.. | .o..xo', pedalHat: '.x.', softKick: 'o..' }),
};

const shakenDry = {
  chords: 'G69',
  flute: melody('G4:3~'),
  keys: melody('E5+A5:3?'),
  piano: sustain('D', { around: 'D4', strumSeconds: 0.03 }),
  bass: melody('G2:3'),
  brushes: drums({ ride: 'x..', softKick: 'o..' }),
};

export default piece({
  name: 'Umbrella Steps',
  moods: ['hopeful', 'playful', 'warm'],
  tags: ['jazz waltz', 'light', 'arts', 'city', 'lifestyle', 'brushes'],
  bpm: 144,
  beatsPerBar: 3,
  swing: { step: 1 / 2, ratio: 0.62 },
  space: 'chamber',
  parts: {
    flute: { instrument: 'flute', role: 'lead', pan: 0.25, db: -1 },
    keys: { instrument: 'piano', role: 'counter', pan: -0.15, db: 1 },
    piano: { instrument: 'piano', role: 'chords', pan: -0.3 },
    bass: { instrument: 'upright bass', role: 'bass', db: 1 },
    brushes: { instrument: 'brushed drums', role: 'drums', db: -4 },
  },
  bed: [drizzle, doorway, puddles],
  intro: [
    {
      ...drizzle,
      chords: 'Gmaj9 | Bm7 | Fmaj9 | Am7 | Ebmaj9 | D9sus4',
      flute: melody(`${hop} | A4* D5* . G5:3 | E5:3 C5:3 | G4* C5* . F5:3 | E5:3 C5:3`, eighths),
    },
    { ...shakenDry, flute: melody('D5:3~') },
  ],
  outro: [
    {
      ...drizzle,
      chords: 'Em9 | Bm7 | Cmaj9 | Cm6 | Am9 | Abmaj7',
      dynamic: 'mf mp',
      slowTo: 0.76,
      flute: melody(`${hop} | E5:3 B4:3 | Eb5:3 A4:3 | C5:3 B4:3 | Bb4:3 Eb4:3`, eighths),
    },
    shakenDry,
  ],
  sting: [{ ...shakenDry, flute: melody('B4* E5* . A5:3~', eighths), keys: melody('.:3 B4+E5:3', eighths) }],
});
