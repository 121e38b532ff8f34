import { accompany, drums, melody, piece, sustain } from '../../render/score';

// A bossa nova guitar over a dusty beat, in A. The flute flaps between two notes, then lifts off a fourth.
const sixteenths = { step: 1 / 4 };
const bossa = accompany('X:2 . X:2 . X:2 .:2 X:2 . X?:3 | .:2 X:2 . X:3 X:2 . X:2 . X?:2', {
  ...sixteenths,
  around: 'C#4',
});
const sway = accompany('B:3 B? L:3 L? B:3 B? L:3 A?', sixteenths);
const beat = drums({
  kick: 'x..ox...x..ox...',
  rim: 'x..x..x...x..x.. | ..x..x..x..x..o.',
  cabasa: 'xoooxoooxoooxooo',
});

const breeze = {
  chords: 'Amaj9 | Amaj9 | B9 | B9 | Bm9 | Bb7b5 | C#m7 F#7b9 | Bm9 E13',
  tune: melody(
    `C#5:2 B4 C#5:2 B4 C#5:2 F#5:3 E5:5~ | -:6 .:6 E4:2 G#4:2 | C#5:2 B4 C#5:2 B4 C#5:2 F#5:3 D#5:5~ | -:6 .:10 |
     D5:2 C#5 D5:2 C#5 A4:2 F#4:3 A4:5~ | G#4:6~ E4:2 D4:3 E4:5 | G#4:3 B4:3 E5:2 C#5:3 A#4:3 G4:2 | F#4:6~ A4:2 G#4:4 .:4`,
    sixteenths,
  ),
  guitar: bossa,
  bass: sway,
  kit: beat,
};

const clouds = {
  chords: 'Fmaj9 | Em9 | Dm9 G13 | Cmaj9 | F#m7b5 B7b9 | E9sus4',
  dynamic: 'mp',
  keys: melody(
    '. [E5 G5] A5 [G5 E5] | F#5:1.5 D5:.5 B4:2 | . [F5 A5] E5 [D5 B4] | D5:1.5 B4:.5 G4:2 | [A4 C5] E5 D#5 C5 | B4:3 .',
  ),
  guitar: accompany('1 2+4 3 1 - 2+4 3 2', { step: 1 / 2, pedal: true }),
  bass: sustain('B'),
  kit: drums({ lowConga: '......oo', mutedConga: '..o.....' }),
};

const folding = {
  ...breeze,
  chords: 'Dmaj9 | Dm6 | C#m7 | Cdim7 | Bm9 | E9sus4 E7b9',
  tune: melody(
    `F#5:2 E5 F#5:2 E5 C#5:2 A4:8~ | F5:2 E5 F5:2 E5 B4:2 A4:8~ | E5:2 C#5 E5:2 C#5 B4:2 G#4:8~ |
     A4:6 C5:4 D#5:6~ | D5:3 C#5:9~ .:4 | .:16`,
    sixteenths,
  ),
  keys: melody('.:3 [C#5? E5?] | .:3 [B4? D5?] | .:3 [B4? E5?] | .:4 | .:3 [F#4 A4] | B4 [A4 F#4] G#4 F4'),
};

const pegged = {
  chords: 'A69',
  tune: melody('E5:3~ .'),
  keys: melody('B4+F#5:4'),
  guitar: sustain('D', { strumSeconds: 0.03 }),
  bass: sustain('B'),
  kit: drums({ kick: 'x...', triangle: 'o...' }),
};

export default piece({
  name: 'Rooftop Laundry',
  moods: ['bright', 'warm', 'calm'],
  tags: ['bossa nova', 'chill', 'sunday', 'cafe', 'breezy', 'beat'],
  bpm: 86,
  swing: { step: 1 / 4, ratio: 0.53 },
  space: 'room',
  reverbDb: -8,
  colour: { wobbleCents: 5, vinyl: true, lowpassHz: 8000 },
  parts: {
    tune: { instrument: 'flute', role: 'lead', pan: 0.2, lowpassHz: 3500, db: -1 },
    keys: { instrument: 'chorused electric piano', role: 'counter', pan: 0.3, echoBeats: 0.5, db: 1 },
    guitar: { instrument: 'nylon guitar', role: 'chords', pan: -0.3, db: 1 },
    bass: { instrument: 'fretless bass', role: 'bass', lowpassHz: 900 },
    kit: { instrument: 'jazz drums', role: 'drums', db: -1 },
  },
  bed: [breeze, clouds, folding],
  intro: [
    {
      ...breeze,
      chords: 'Amaj9 | B9',
      tune: melody('C#5:2 B4 C#5:2 B4 C#5:2 F#5:3 E5:5~ | C#5:2 B4 C#5:2 B4 C#5:2 F#5:3 D#5:5~', sixteenths),
    },
    {
      chords: 'Bm9 Bb7b5',
      tune: melody('D5:2 C#5 A4:5 G#4:3 Bb4:3 D5:2', sixteenths),
      guitar: sustain('D'),
      bass: sustain('B'),
    },
    pegged,
  ],
  outro: [
    {
      ...breeze,
      chords: 'Dmaj9 Dm6 | Bm9 Bb7b5',
      slowTo: 0.82,
      tune: melody('F#5:2 E5 F#5:2 E5 C#5:2 F5:3 B4:5 | C#5:2 B4 C#5:2 B4 F#4:2 E4:3 G#4:5', sixteenths),
      bass: sustain('B'),
    },
    { ...pegged, tune: melody('A4:3~ .') },
  ],
  sting: [{ ...pegged, tune: melody('C#5 B4 C#5 F#5:2 E5:8~ .:3', sixteenths), keys: undefined }],
});
