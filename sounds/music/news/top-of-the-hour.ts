import { accompany, drums, melody, piece, sustain } from '../../render/score';

// An orchestral bulletin in C. Horns rap on one note and vault two fifths, over strings that run like a wire machine.
const eighths = { step: 1 / 2 };
const call = 'C4:3 [C4 C4] G4:3 F4';
const wire = accompany('1+3! 2? 2 1+3! 2? 2 1+3! 2?', { ...eighths, around: 'E4', voices: 3 });
const drive = accompany('B!:2 . B!:2 . B! B?', { ...eighths, bassFrom: 'G1' });
const ticking = drums({ hat: 'xoxoxoxo', kick: 'x..x..x.' });

const clock = {
  chords: 'Csus2 | Csus2 | Bb/C | F/C',
  strings: wire,
  plucks: wire,
  signal: melody('G5 G5? . G5 G5:2 .:10 | .:16 | F5 F5? . F5 F5:2 .:10 | .:16', { step: 1 / 4 }),
  basses: drive,
  timpani: melody('C3:4! | .:4 | .:4 | .:3 [G2 G2]'),
  kit: ticking,
};

const headlines = {
  chords: 'C | Dm/C | Bb/C | C | Abmaj7 | Bb | Gsus4 | G',
  horns: melody(
    `${call} | D4:2 A4:6 | Bb4:3 A4 F4:2 D4:2 | E4 F4 G4:6 |
     C4:3 [C4 C4] G4:3 Eb4 | D4:2 Bb4:6 | C5:3 G4 D5:2 C5:2 | B4:6 .:2`,
    eighths,
  ),
  strings: wire,
  plucks: wire,
  basses: drive,
  timpani: melody('C3:4 | .:4 | C3:4? | .:3 [G2 G2] | Ab2:4 | Bb2:4 | G2:4 | .:2 [G2? G2? G2 G2] G2!'),
  kit: drums({ hat: 'xoxoxoxo', kick: 'x..x..x.', snare: '............x.oo | ....o..o....x...' }),
};

const desk = {
  chords: 'Am7 | Am7 | Fmaj7 | Fmaj7 | Dm7 | Em7 | Fmaj7 | Gsus4',
  plucks: accompany('1 . 3 2 . 4 3 2 | 1 . 3 2 . 4 . [3 3]', { ...eighths, around: 'C4' }),
  horns: melody('@mp A3:3 [A3 A3] E4:4 | -:4 .:4 | .:8 | .:8 | D4:3 [D4 D4] A4:4 | G4:8 | E4:8 | D4:6 .:2', eighths),
  signal: melody('.:16 | .:16 | A5 A5? . A5 A5:2 .:10 | G5 G5? . G5 G5:2 .:10', { step: 1 / 4 }),
  basses: sustain('B', { bassFrom: 'A1' }),
  kit: drums({ rim: 'o.o.', pedalHat: '.x.x' }),
};

const countdown = {
  chords: 'Eb | F/Eb | Abmaj7 | Bb/Ab | Gsus4 | G',
  dynamic: 'mf f',
  trumpet: melody(
    'Eb4:3 [Eb4 Eb4] Bb4:3 G4 | F4:2 C5:6 | Ab4:3 [Ab4 Ab4] Eb5:3 C5 | Bb4:2 F5:6 | D5:3 D5:3 C5:2 | D5:6 .:2',
    eighths,
  ),
  horns: melody('@mp G3+Bb3:4 | A3+C4:4 | C4+Eb4:4 | D4+F4:4 | C4+G4:4 | B3+G4:3 .'),
  strings: wire,
  plucks: wire,
  basses: drive,
  timpani: melody(
    'Eb2:4 | Eb2:4 | Ab2:4 | Ab2:4 | G2:1.5 G2:1.5 G2 | [G2? G2? G2? G2? G2? G2? G2 G2]:2 [G2 G2 G2 G2] [G2! G2!]',
  ),
  kit: headlines.kit,
};

const onAir = {
  chords: 'C',
  dynamic: 'f',
  trumpet: melody('C5:4'),
  horns: melody('E4+G4:4'),
  strings: sustain('X', { around: 'G4' }),
  signal: melody('G5:4'),
  basses: melody('C2:4'),
  timpani: melody('C3:4'),
  kit: drums({ kick: 'x...', crash: 'o...' }),
};

export default piece({
  name: 'Top of the Hour',
  moods: ['serious', 'energetic'],
  tags: ['headlines', 'bulletin', 'broadcast', 'orchestral', 'fanfare', 'daily news'],
  bpm: 126,
  human: 0.6,
  space: 'hall',
  reverbDb: -11,
  parts: {
    horns: { instrument: 'french horns', role: 'lead', pan: -0.2 },
    trumpet: { instrument: 'trumpet', role: 'counter', pan: 0.25, db: 1 },
    strings: { instrument: 'strings', role: 'chords', pan: 0.15, db: -1 },
    plucks: { instrument: 'pizzicato strings', role: 'chords', pan: 0.4, db: -2 },
    signal: { instrument: 'glockenspiel', role: 'sparkle', pan: -0.45, db: -2 },
    basses: { instrument: 'strings', role: 'bass', lowpassHz: 1500 },
    timpani: { instrument: 'timpani', role: 'drums', pan: -0.1, db: -1 },
    kit: { instrument: 'room drums', role: 'drums', db: -4 },
  },
  bed: [clock, headlines, desk, countdown],
  intro: [
    {
      ...headlines,
      chords: 'C | Dm/C | Abmaj7 Bb | Gsus4 G',
      dynamic: 'mf f',
      horns: melody(`${call} | D4:2 A4:6 | C4:3 [C4 C4] F4:3 Bb4 | G4:3 G4:3 G4:2`, eighths),
      trumpet: melody('.:8 | .:8 | Eb4:3 [Eb4 Eb4] Bb4:3 D5 | C5:3 D5:3 B4:2', eighths),
      signal: clock.signal,
      timpani: melody('C3:4! | .:4 | Ab2:2 Bb2:2 | G2:1.5 G2:1.5 [G2 G2]'),
    },
    onAir,
  ],
  outro: [
    {
      ...headlines,
      chords: 'C | Dm/C | Fm/Ab | Bb',
      slowTo: 0.85,
      horns: melody(`${call} | D4:2 A4:6 | Ab4:3 G4 F4:2 C4:2 | D4:3 F4:3 Bb4:2`, eighths),
      timpani: melody('C3:4 | .:4 | Ab2:4 | Bb2:1.5 Bb2:1.5 [Bb2 Bb2]'),
    },
    onAir,
  ],
  sting: [
    {
      ...onAir,
      trumpet: melody('G4:2 G4 G4 C5:12', { step: 1 / 4 }),
      horns: melody('C4:2 C4 C4 E4+G4:12', { step: 1 / 4 }),
      timpani: melody('G2 C3:3!'),
    },
  ],
});
