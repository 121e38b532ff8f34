import { accompany, drums, melody, piece, sustain } from '../../render/score';

// An organ boogaloo on a B flat blues. The riff smears two notes and asks again; a stop-time break hands it to the guitar.
const eighths = { step: 1 / 2 };
// The organ's strongest drawbar sounds an octave below the key.
const manual = (text: string) => melody(text, { ...eighths, octave: 1 });
const riff = '(E4)F4+Bb4:2 . F4+Ab4 . Eb4+G4 Db4 D4';
const chank = accompany('.:2 X* .:2 X:2 . | .:2 X* X?* .:2 X* .', { ...eighths, around: 'C4', voices: 3 });
const boogaloo = accompany('B:3 B* F:2 S O | B:3 F* . S F T', { ...eighths, bassFrom: 'F1' });
const backbeat = drums({
  ride: 'xoxoxoxo',
  kick: 'x..ox...',
  snare: '....x..o.o..x... | ....x..o..x...o. | ....x..o.o..x... | ....x..o.ox.xoxx',
});

const firstPlate = {
  chords: 'Bb7 | Bb7 | Bb7 | Bb7 | Eb9 | Eb9 | Bb7 | G7#9 | Gb9 | F9 | Bb7 | F7#9',
  organ: manual(`${riff} | Bb3:2 .:6 | ${riff} | F4 Ab4 Bb4 (Db5)D5 -:2 Bb4:2 |
     (A4)Bb4+Eb5:2 . Bb4+Db5 . G4+C5 Gb4 G4 | Eb4:2 .:6 | ${riff} | F4:2 . Bb4 -:2 G4 F4 |
     E4+Db5:3 E4+Bb4 -:2 Ab4:2 | Eb4+C5:3 Eb4+A4 -:2 [G4 F4] Db4 | D4 F4 G4 D4+Bb4 -:2 .:2 | .:3 Eb4+Ab4! -:2 .:2`),
  guitar: chank,
  bass: boogaloo,
  kit: backbeat,
};

const passTheDish = {
  chords: 'Bb7 | Bb7 | Db9 | Bb7',
  solo: melody(
    '.:2 (E4)F4 Bb4 Ab4 F4 [E4 Eb4] Db4 | D4 F4 . Bb3 -:2 .:2 | .:2 (G4)Ab4 Db5 B4 Ab4 [G4 Gb4] E4 | F4 Ab4 Bb4 (Db5)D5~ -:2 Bb4 Ab4',
    eighths,
  ),
  organ: accompany('X* .:3 | .:3 [. X*]', { around: 'F5', voices: 3 }),
  bass: melody('Bb1* .:3 | .:3 [. C2] | Db2* .:3 | .:2 [Bb1 C2] [Db2 D2]'),
  kit: drums({ kick: 'X... | ....', pedalHat: '.x.x', snare: 'x... | .... | x... | ............ooxx' }),
};

const seconds = {
  chords: 'Eb9 | Edim7 | Bb7/F | G7#9 | Cm9 | F13 | Bb7 Db9 | C9 B9',
  dynamic: 'f',
  organ:
    manual(`[Bb4 Db5 Bb4] [Db5 Bb4 Db5] Bb4+Eb5:3 Bb4+Db5 Bb4 G4 | [Bb4 Db5 Bb4] [Db5 Bb4 Db5] Bb4+E5:3 Db5 Bb4 G4 |
     (E5)F5:2 . Eb5 Db5 D5 Bb4 Ab4 | B4 D5 F5 Bb4 -:2 G4:2 |
     . Eb4 G4 Bb4 D5:2 C5 Bb4 | A4 D5 . Ab4 [G4 F4] Eb4 Db4 D4 | F4+Bb4:2 .:2 F4+B4:2* .:2 | E4+Bb4:2* .:2 Eb4+A4:3 .`),
  guitar: chank,
  bass: melody(
    'Eb2 G2 Bb2 Eb2 | E2 G2 Bb2 E2 | F2 D2 Bb1 Ab1 | G1 B1 D2 Db2 | C2 Eb2 G2 Gb2 | F2 Eb2 C2 A1 | Bb1:1.5 Bb1:.5 Db2:2 | C2:1.5 C2:.5 B1:2',
  ),
  kit: backbeat,
  tambourine: drums({ tambourine: 'ooXoooXo' }),
};

const full = {
  chords: 'Bb9',
  organ: manual('D4+Ab4+Bb4:8'),
  guitar: sustain('D'),
  bass: melody('Bb1:4'),
  kit: drums({ kick: 'X...', snare: 'x...', crash: 'x...' }),
};

export default piece({
  name: 'Second Helping',
  moods: ['playful', 'warm', 'energetic'],
  tags: ['soul jazz', 'blues', 'boogaloo', 'food', 'banter', 'sixties'],
  bpm: 114,
  swing: { step: 1 / 2, ratio: 0.53 },
  space: 'room',
  parts: {
    organ: { instrument: 'jazz organ', role: 'lead', pan: 0.2, db: -1 },
    solo: { instrument: 'jazz guitar', role: 'lead', pan: -0.3, db: -1 },
    guitar: { instrument: 'jazz guitar', role: 'chords', pan: -0.4, db: -1 },
    bass: { instrument: 'upright bass', role: 'bass', db: -1 },
    kit: { instrument: 'jazz drums', role: 'drums' },
    tambourine: { instrument: 'hand percussion', role: 'percussion', pan: 0.45 },
  },
  bed: [firstPlate, passTheDish, seconds],
  intro: [
    {
      ...firstPlate,
      chords: 'Bb7 | Eb9 | Bb7 | Gb9 F9',
      organ: manual(`${riff} | Bb3:2 .:3 G4 Bb4 Db5 | ${riff} | E4+Db5:3 Bb4 Eb4+C5:3 F4`),
      tambourine: seconds.tambourine,
    },
    { ...full, organ: manual('Ab4+D5+F5:8') },
  ],
  outro: [
    {
      ...firstPlate,
      chords: 'Bb7 | Eb9 Edim7 | Bb7/F B9',
      slowTo: 0.84,
      organ: manual(`${riff} | G4+Db5:3 Bb4 G4+E5:3 Db5 | F5 Eb5 Db5 Bb4 Eb4+A4+C#5:4`),
      bass: melody('Bb1:1.5 Bb1:.5 D2:2 | Eb2:2 E2:2 | F2:2 B1:2'),
    },
    full,
  ],
  sting: [
    {
      ...full,
      organ: manual('F4+Bb4 F4+Ab4 Eb4+G4 Db4 D4+Bb4:4'),
      kit: drums({ kick: 'x.X.', snare: '...x....', crash: '..x.' }),
    },
  ],
});
