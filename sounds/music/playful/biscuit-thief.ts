import { accompany, drums, melody, piece } from '../../render/score';

// A tiptoe in C minor. The bassoon takes three steps, treads on a creaking F sharp and freezes; the clarinet gloats in
// E flat major; then a noise in the hall stops everyone, and the xylophone runs for it.
const eighths = { step: 1 / 2 };
const toes = accompany('. X* . X*?', { around: 'D4', voices: 3 });
const heels = accompany('B* . L* .', { bassFrom: 'G1' });

const creeping = {
  chords: 'Cm | Cm | Ab7 | G7 | Cm | Fm | Ab7 G7 | Cm Bb7',
  bassoon: melody(
    `C3* . Eb3* . G3* . F#3:2! | G3* .:4 G2* A2* B2* | C3* . Eb3* . Ab3* . Gb3:2! | G3* .:7 |
     C3* . Eb3* . G3* . C4 B3 | C4* . Ab3* . F3* . E3 F3 | Gb3* . Eb3* . D3* F3* B2* . | C3* . C2* .:5`,
    eighths,
  ),
  xylophone: melody('.:4 | .:4 | .:4 | . (C#5)D5 (F#5)G5 . | .:4 | .:4 | .:4 | .:2 [F5 Ab5] Bb5'),
  plucks: toes,
  bass: heels,
  blocks: drums({ highBlock: '. | .x.. | . | . | . | . | . | .', lowBlock: '. | . | . | ...x | . | . | . | .' }),
};

const gloating = {
  chords: 'Eb | Edim7 | Fm7 | Bb7 | Gm7b5 C7 | Fm | D7 | G7',
  clarinet: melody(
    `Eb4* . G4* . Bb4 C5 Bb4 G4 | Db5:3 Bb4 G4* . E4* . | F4* . Ab4* . C5 D5 Eb5 C5 | D5:3 Bb4 F4:2 .:2 |
     Db5 C5 Bb4 G4 E4* . G4 Bb4 | Ab4* . F4* . C4:3 . | D4 F#4 A4 C5 Eb5 D5 C5 A4 | B4* . G4* . G3* .:3`,
    eighths,
  ),
  bassoon: melody(
    '@p G3:4 | G3:2 Bb3:2 | Ab3:4 | Ab3:2 [. Bb2] [C3 D3] | F3:2 E3:2 | F3:2 [. F3] [G3 Ab3] | F#3:4 | F3* .:3',
  ),
  plucks: toes,
  bass: accompany('B T F A', { bassFrom: 'G1' }),
  brushes: drums({ softKick: 'x...x...', brushTap: 'o.xoo.xo', pedalHat: '.x.x' }),
};

const caught = {
  chords: 'Cm | Db | Cm | F#dim7 | Cm/G | Ab7 | D7 | G7',
  dynamic: 'mf f',
  plucks: melody(
    'C4* Eb4* .:2 | Db4* F4* Ab4* . | .:2 G4* Eb4* | F#4+A4+C5!* .:3 | . Eb4+G4* . Eb4+G4* | . Eb4+Gb4* . Eb4+Gb4* | . D4+F#4* . C4+F#4* | B3+F4!* .:3',
  ),
  xylophone: melody(
    `.:8 | .:8 | .:8 | .:8 | C5 B4 C5 Eb5 G5 F#5 G5 Eb5 | C5 B4 C5 Eb5 Ab5 G5 Gb5 Eb5 | D5 F#5 A5 F#5 D5 C5 A4 F#4 | G4! .:7`,
    eighths,
  ),
  clarinet: melody('@p G3:4 | Ab3:4 | G3:4 | A3:4< | .:4 | .:4 | .:4 | .:4'),
  bassoon: melody('.:3 G2* | .:3 Ab2* | .:4 | .:4 | .:4 | .:4 | .:4 | . G2* A2* B2*'),
  bass: accompany('B* .:3 | B* .:3 | B* .:3 | B!* .:3 | B . B . | B . F . | B . L . | B!* .:3', { bassFrom: 'F#1' }),
  blocks: drums({ triangle: '. | . | . | ..x. | . | . | . | .', lowBlock: '. | . | . | . | xoxo | xoxo | xoxo | x' }),
};

const crumb = {
  chords: 'Cm6',
  bassoon: melody('C2!* .:3'),
  xylophone: melody('(B5)C6:4'),
  plucks: accompany('X:4!'),
  bass: melody('C2:4'),
  blocks: drums({ triangle: 'x' }),
};

export default piece({
  name: 'Biscuit Thief',
  moods: ['playful', 'mysterious'],
  tags: ['sneaky', 'tiptoe', 'cartoon', 'comedy', 'mischief', 'quirky'],
  bpm: 108,
  swing: { step: 1 / 2, ratio: 0.62 },
  space: 'chamber',
  parts: {
    bassoon: { instrument: 'bassoon', role: 'lead', pan: 0.15 },
    clarinet: { instrument: 'clarinet', role: 'lead', pan: -0.2, db: -1 },
    xylophone: { instrument: 'xylophone', role: 'counter', pan: 0.4 },
    plucks: { instrument: 'pizzicato strings', role: 'chords', pan: -0.35 },
    bass: { instrument: 'upright bass', role: 'bass' },
    brushes: { instrument: 'brushed drums', role: 'drums', db: -3 },
    blocks: { instrument: 'hand percussion', role: 'percussion', pan: 0.45, db: 2 },
  },
  bed: [creeping, gloating, caught],
  intro: [
    {
      chords: 'Cm | Cm | Ab7 | G7',
      bassoon: melody('C3* Eb3* G3* F#3! | G3* . [. G2*] [A2* B2*] | C3* Eb3* Ab3* Gb3! | G3* F3* D3* G2*'),
      xylophone: melody('.:4 | . (F#5)G5 .:2 | .:4 | . [G4 B4] [D5 F5] [Ab5 G5]'),
      plucks: toes,
      bass: heels,
      brushes: gloating.brushes,
    },
    crumb,
  ],
  outro: [
    {
      chords: 'Cm | Fm | Ab7 G7',
      dynamic: 'mf mp',
      slowTo: 0.85,
      bassoon: melody('C3* Eb3* G3* [C4 B3] | C4* Ab3* F3* C3* | Eb3* Ab2* G2* .'),
      clarinet: melody('.:4 | .:4 | Gb4:2 F4* .'),
      plucks: toes,
      bass: heels,
    },
    crumb,
  ],
  sting: [
    {
      bassoon: melody('[C3* Eb3*] [G3* F#3] G3* C2!*'),
      plucks: melody('.:2 B3+F4* C4+Eb4+G4!'),
      xylophone: melody('.:3 (B5)C6'),
      bass: melody('C2* . G1* C2'),
      blocks: drums({ triangle: '...x' }),
    },
  ],
});
