import { accompany, melody, piece, sustain } from '../../render/score';

// E flat major, rippling in threes and a two. Each time the three-note motif comes, its last note lands a step higher.
const eighths = { step: 1 / 2 };
const ripple = accompany('1 2? 3 1 2? 3 1 3?', { ...eighths, around: 'C4', voices: 3, pedal: true });

const seed = {
  chords: 'Abmaj7 | Abmaj7 | Eb/G | Bbsus4 | Fm7 | Cm7 | Dbadd9 | Bbsus4 Bb',
  dynamic: 'mp',
  right: melody(
    `Eb4:3 G4:3 Eb5:2 | -:6 .:2 | G4:3 Bb4:3 F5:2 | -:4 Eb5:2 Bb4:2 |
     Ab4:3 C5:3 G5:2 | -:3 F5:3 Eb5:2 | F5:3 Eb5:3 Ab4:2 | Bb4:6 .:2`,
    eighths,
  ),
  middle: ripple,
  left: sustain('B', { bassFrom: 'C2' }),
};

const growth = {
  chords: 'Cm7 | Gm/Bb | Abmaj7 | Eb/G | Fm7 | Gm7 | Abadd9 | F7/A | Bbsus4 | Bb',
  dynamic: 'mp f',
  right: melody(
    `G4+Eb5:3 D5:3 Eb5:2 | G4+D5:3 Bb4:5 | Eb4+C5:3 Bb4:3 C5:2 | Eb4+Bb4:3 G4:5 | Ab4:3 C5:3 F4+F5:2 |
     Bb4:3 D5:3 G4+G5:2 | C5:3 Eb5:3 Ab4+Ab5:2 | C5:3 F5:3 A4+A5:2 | Bb4+Bb5:6 F5:2 | D5:3 C5:3 Bb4:2`,
    eighths,
  ),
  middle: accompany('1 2? 3? 4 3? 2? 1 2? 3? 4 3? 2? 1 2? 3 2?', { step: 1 / 4, around: 'Bb3', pedal: true }),
  left: accompany('B+O:3 O?:3 O:2', { ...eighths, bassFrom: 'F1', pedal: true }),
  strings: sustain('X', { around: 'Eb4' }),
};

const clearing = {
  chords: 'Ebadd9 | Ebadd9 | Ab/Eb | Abm6/Eb | Eb | Cm7 | Bbm7 | Eb9sus4 Eb7',
  dynamic: 'mp p',
  right: accompany('@mp 3 2? 1? 3 2? 1? 3 1?', { ...eighths, around: 'Eb5', voices: 3, pedal: true }),
  cello: melody(
    'F3:3 G3:3 Eb4:2~ | -:8 | Ab3:3 C4:3 F4:2~ | -:4 Eb4:2 B3:2 | Bb3:8~ | G3:3 Bb3:3 C4:2 | Db4:8~ | Bb3:8~',
    eighths,
  ),
  left: melody('Eb2+Bb2:4 | -:4 | Eb3:4 | Eb3:4 | Eb3:4 | C3:4 | Bb2:4 | Eb2:4'),
};

const bloom = {
  chords: 'Ebadd9',
  right: melody('G4+Eb5:4'),
  middle: sustain('D', { strumSeconds: 0.035 }),
  left: melody('Eb2+Bb2:4'),
  strings: sustain('X', { around: 'Eb4' }),
};

export default piece({
  name: 'Small Beginnings',
  moods: ['hopeful', 'bright', 'warm'],
  tags: ['inspiring', 'flowing', 'documentary', 'founders', 'personal growth', 'building'],
  bpm: 116,
  space: 'hall',
  reverbDb: -11,
  parts: {
    right: { instrument: 'piano', role: 'lead', pan: 0.15 },
    middle: { instrument: 'piano', role: 'chords', pan: -0.2 },
    left: { instrument: 'piano', role: 'bass', reverb: 4 },
    cello: { instrument: 'cello', role: 'counter', pan: -0.35, lowpassHz: 5000 },
    strings: { instrument: 'slow strings', role: 'pad', pan: 0.3, db: 1 },
  },
  bed: [seed, growth, clearing],
  intro: [
    {
      ...growth,
      chords: 'Abmaj7 | Eb/G | Fm7 | Bbsus4 Bb',
      right: melody('Eb4:3 G4:3 Eb5:2 | G4:3 Bb4:3 F5:2 | Ab4:3 C5:3 G5:2 | F5:3 Eb5 D5:2 F5:2', eighths),
      middle: ripple,
    },
    { ...bloom, right: melody('Bb4+G5:4') },
  ],
  outro: [
    {
      ...seed,
      chords: 'Fm7 | Eb/G | Abmaj7 | Abm6',
      dynamic: 'mf mp',
      slowTo: 0.75,
      right: melody('Ab4:3 C5:3 G5:2 | G4:3 Bb4:3 F5:2 | Eb4:3 G4:3 Eb5:2 | -:4 B4:2 F5:2', eighths),
      cello: melody('Ab3:4~ | Bb3:4~ | C4:4~ | B3:4~'),
    },
    { ...bloom, dynamic: 'mp', cello: melody('Bb3:4~') },
  ],
  sting: [{ ...bloom, right: melody('G4:3 Bb4:3 F5:2 Bb4+G5:8', { step: 1 / 4 }) }],
});
