import { accompany, drums, melody, piece, sustain } from '../../render/score';

// A slow gospel sway in A flat, in twelve-eight. The motif rocks off a crushed third; organ and brushes join for the climb.
const triplets = { step: 1 / 3 };
const motif = '(B4)C5:2 Eb5 C5:2 Ab4 E4+Bb4:5 G4';

const grace = {
  chords: 'Ab C7/G | Fm7 Ab7/Eb | Db Ddim7 | Ab/Eb F7 | Bb9 | Db/Eb Eb7',
  dynamic: 'mp',
  right: melody(
    `${motif} | F4+Ab4:6 .:3 Eb4 F4 Ab4 | (E5)F5:2 Ab5 F5:2 Db5 Ab4+B4:5 Bb4 |
     Eb4+C5:6 A4+Eb5:3 Db5:2 C5 | D4+Bb4:5 C5 F5:2 C5 Bb4:2 Ab4 | F4+Ab4:6 G4+Bb4:3 Bb4 C5 Eb5`,
    triplets,
  ),
  middle: accompany('X?:3 X:2 X? X?:3 X:3', { ...triplets, around: 'Bb3', voices: 3 }),
  left: melody(
    `Ab2:6 G2:5 C2 | F2:6 Eb2:3 Ab1:2 C2 | Db2:6 D2:5 D2? |
     Eb2:5 E2 F2:3 A1:3 | Bb1:5 Bb1? F2:3 D2:3 | Eb2:6 Eb2:2 Bb1 C2:3`,
    triplets,
  ),
};

const fullTable = {
  chords: 'Dbmaj7 Gb9 | Cm7 F7 | Bbm7 Ab/C | Db Ddim7',
  dynamic: 'mf f',
  right: melody(
    `Ab4+F5:5 Eb5 Bb4+E5:3 Db5:2 Bb4 | G4+Eb5:5 C5 A4+Eb5:2 F5 Eb5 Db5 C5 |
     F4+Db5:2 F4+Db5 F4+Db5:3 Ab4+Eb5:2 Ab4+Eb5 Ab4+Eb5:3 | Ab4+F5:2 Ab4+F5 Ab4+F5:3 B4+Ab5:3 F5 D5 B4`,
    triplets,
  ),
  middle: accompany('X X? X? X X? X? X X? X? X X? X?', { ...triplets, around: 'Bb3', voices: 3 }),
  left: accompany('B+O:5 O? B+O:5 O?', { ...triplets, bassFrom: 'F1' }),
  organ: sustain('X', { around: 'F4' }),
  brushes: drums({
    softKick: 'x....ox.....',
    brushSlap: '...x.....x.. | ...x.....x.. | ...x.....x.. | ...x..oooxxx',
    ride: 'o.oo.oo.oo.o',
  }),
};

const amen = {
  chords: 'Ab/Eb C7/E | Fm7 Bb9 | Ab/Eb Db/Eb | Ab Db/Ab Ab Eb7',
  dynamic: 'mf p',
  right: melody(
    `${motif} | F4+Ab4:5 C5 D4+Bb4:3 Ab4:2 F4 | Eb4:2 Ab4 (B4)C5:3 F4+Bb4:5 Ab4 | C4+Ab4:3 Db4+Bb4:3 C4+Ab4:3 Eb4 F4 Ab4`,
    triplets,
  ),
  middle: sustain('D?', { around: 'Ab3', voices: 3, strumSeconds: 0.03 }),
  left: sustain('B', { bassFrom: 'Ab1' }),
  organ: melody('C5:4 | C5:4 | C5:2 Db5:2 | C5 .:3'),
};

const blessing = {
  chords: 'Db/Ab Ab - -',
  right: melody('F4+Db5:2 Bb4 Eb4+C5:9', triplets),
  middle: sustain('D', { around: 'Bb3', voices: 3, strumSeconds: 0.03 }),
  left: melody('Ab1+Ab2:4'),
  organ: sustain('X', { around: 'F4', voices: 3 }),
};

export default piece({
  name: 'Sunday Kitchen',
  moods: ['warm', 'hopeful'],
  tags: ['gospel', 'soulful', 'family', 'faith', 'heartfelt', 'slow'],
  bpm: 62,
  human: 1.2,
  space: 'chamber',
  parts: {
    right: { instrument: 'piano', role: 'lead', pan: 0.15 },
    middle: { instrument: 'piano', role: 'chords', pan: -0.15, db: -1 },
    left: { instrument: 'piano', role: 'bass', reverb: 3 },
    organ: { instrument: 'organ', role: 'pad', swayBeats: 1, lowpassHz: 3000 },
    brushes: { instrument: 'brushed drums', role: 'drums', db: -4 },
  },
  bed: [grace, fullTable, amen],
  intro: [
    {
      ...fullTable,
      chords: 'Ab C7/G | Fm7 - Bb9 Db/Eb',
      dynamic: 'mf',
      right: melody(`${motif} | F4+Ab4:3 Ab4 C5 Eb5 Ab4+F5:3 Ab4+Eb5:3`, triplets),
    },
    blessing,
  ],
  outro: [
    {
      ...amen,
      chords: 'Ab/Eb C7/E | Fm7 Bb9 Db/Eb -',
      dynamic: 'mf mp',
      slowTo: 0.82,
      right: melody(`${motif} | F4+Ab4:3 (B4)C5:2 Bb4 F4+Ab4:3 F4 Eb4 F4`, triplets),
      organ: melody('C5:4 | C5:2 Db5:2'),
    },
    { ...blessing, dynamic: 'mp', right: melody('Db4+Bb4 C4+Ab4:3') },
  ],
  sting: [{ ...blessing, chords: 'Ab', right: melody('(B4)C5:2 Eb5 C5 Bb4 F4 Eb4+Ab4:18', { step: 1 / 6 }) }],
});
