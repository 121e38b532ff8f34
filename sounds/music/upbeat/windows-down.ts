import { accompany, drums, melody, piece, sustain } from '../../render/score';

// Fast indie pop in D. A guitar hook bounces off one high note while its lower notes walk down; the middle drops to half time.
const eighths = { step: 1 / 2 };
const hook = 'F#4 D5 . E4 D5 . D4 A4 | -:3 B4 A4:2 F#4:2';
const strums = accompany('D:2 D U . U D U', { ...eighths, around: 'B3', voices: 5, pedal: true });
const engine = accompany('B B? B B? B B? B B? | B B? B B? B B? F B?', { ...eighths, bassFrom: 'G1' });

const backRoads = {
  chords: 'D | D | F#m7 | Gadd9 | D | D | Em7 | Gadd9 | Bm7 | A | Em7 | Asus4 A',
  guitar: melody(
    `${hook} | A4 E5 . F#4 C#5 . E4 B4 | -:5 .:3 | ${hook} | G4 E5 . F#4 D5 . E4 B4 | -:5 .:3 |
     D5:3 C#5:3 B4:2 | C#5:3 A4:5 | G4 B4 . A4 D5 . B4 E5 | -:4 . A4 C#5 E5`,
    eighths,
  ),
  chug: accompany('B+F! B+F B+F B+F! B+F B+F B+F! B+F', { ...eighths, bassFrom: 'A2' }),
  bass: engine,
  kit: drums({ kick: 'x...xx..', snare: '.x.x | .x.x | .x.x | ..x...xx', hat: 'xoxoxoxo' }),
};

const coast = {
  chords: 'G | A | D/F# | Bm7 | G | F#7 | Bm7 E7 | Gm6 | D/A | A7sus4 | D | D7',
  dynamic: 'f mf',
  guitar: melody(
    `B4 G5 . A4 F#5 . G4 E5 | -:4 C#5:2 E5:2 | F#5:3 E5:3 D5:2 | B4:6~ .:2 | B4 G5 . A4 F#5 . G4 E5 | -:4 C#5:2 A#4:2 |
     B4:2 D5:2 E5:2 F#5:2 | E5:3 D5:3 Bb4:2 | A4:3 D5:3 F#5:2 | E5:6~ D5:2 | D5:8~ | .:8`,
    eighths,
  ),
  bells: melody(
    'G5:1.5 F#5:2.5 | E5:4 | A5:4 | F#5:4 | G5:1.5 F#5:2.5 | E5:4 | .:4 | .:4 | A5:4 | G5:4 | F#5:4 | A5 F#5 D5 C5',
  ),
  strums,
  bass: engine,
  kit: drums({
    kick: 'x..xx...',
    snare: '..X...X. | ..Xx..X. | ..X...X. | ....X...xxxxX.xx',
    ride: 'xoxoxoxo',
    tambourine: '.x.x',
    crash: 'x... | .... | .... | ....',
  }),
};

const layBy = {
  chords: 'Gmaj7 | Gmaj7 | Bm7 | Bm7 | Cadd9 | Cadd9 | Asus4 | A',
  bells: melody('F#5 D6 . E5 | D6:4 | D5 A5 . B5 | F#5:4 | E5 D6 . G5 | D6:4 | E5:4 | .:4'),
  strums: accompany('1 3 4 2 4 5 3 4', { ...eighths, around: 'B3', voices: 5, pedal: true }),
  bass: melody('G2:4 | G2:3 A2 | B2:4 | B2:3 F#2 | C2:4 | C2:3 G2 | A2 A2 A2 A2 | [A1 A1] [A1 A1] [B1 B1] [C#2 C#2]'),
  kit: drums({
    kick: 'x......o',
    rim: '..x.',
    pedalHat: 'oooo',
    floorTom: '. | . | . | . | . | . | oooooooo | xxxxxxXX',
  }),
};

const parked = {
  chords: 'Dadd9',
  guitar: melody('A4+D5:4'),
  bells: melody('D6:4'),
  strums: sustain('D', { around: 'B3', voices: 5, strumSeconds: 0.02 }),
  bass: melody('D2:4'),
  kit: drums({ kick: 'X...', crash: 'x...' }),
};

export default piece({
  name: 'Windows Down',
  moods: ['energetic', 'hopeful', 'bright'],
  tags: ['indie', 'pop rock', 'road trip', 'friends', 'summer', 'fast'],
  bpm: 152,
  space: 'room',
  reverbDb: -8,
  parts: {
    guitar: { instrument: 'electric guitar', role: 'lead', pan: 0.25 },
    chug: { instrument: 'muted guitar', role: 'chords', pan: -0.45 },
    strums: { instrument: 'steel guitar', role: 'chords', pan: -0.35 },
    bells: { instrument: 'glockenspiel', role: 'sparkle', pan: 0.45 },
    bass: { instrument: 'picked bass', role: 'bass' },
    kit: { instrument: 'room drums', role: 'drums', db: 2 },
  },
  bed: [backRoads, coast, layBy],
  intro: [
    {
      ...coast,
      chords: 'D | Bm7 | G | Asus4 A',
      guitar: melody(`${hook} | B4 G5 . A4 F#5 . G4 E5 | -:4 . A4 C#5 E5`, eighths),
      bells: undefined,
    },
    { ...parked, guitar: melody('D5+F#5:4') },
  ],
  outro: [
    {
      ...coast,
      chords: 'D | D7/C | G/B | Gm6/Bb',
      dynamic: 'f mf',
      slowTo: 0.84,
      guitar: melody(`${hook} | G4 D5 . F#4 D5 . D4 B4 | Bb4:3 G4:3 E4:2`, eighths),
      bells: melody('A5:4 | F#5:4 | G5:4 | E5:4'),
    },
    { ...parked, guitar: melody('D4+D5:4') },
  ],
  sting: [
    {
      ...parked,
      guitar: melody('F#4 D5 . E4 A4+D5:4', eighths),
      kit: drums({ kick: 'x.X.', snare: '..xx....', crash: '..x.' }),
    },
  ],
});
