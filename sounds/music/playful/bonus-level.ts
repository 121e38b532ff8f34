import { accompany, drums, melody, piece, sustain } from '../../render/score';

// An eight-bit romp in A Lydian. The hero bounces off an octave and skids on the raised fourth; a cave in F sharp minor
// halves the pace, and a shower of coins lifts the key back up by whole tones.
const sixteenths = { step: 1 / 4 };
const eighths = { step: 1 / 2 };
const springs = accompany('B* O* B* O* B* O* F* O*', eighths);
const blips = accompany('. X* . X* . X* [X* X*] .', { ...eighths, around: 'C#4', voices: 3 });
const glitter = accompany('1 2 3 4 2 3 4 5 3 4 5 6 5 4 3 2', { ...sixteenths, around: 'A3', voices: 3 });
const beat = drums({
  kick: 'x..x.x..',
  snare: '..x...x. | ..x...x. | ..x...x. | ....x.....x.xoxx',
  hat: 'oxoxoxox',
});
const bounce = 'E4:2* E5:2* . C#5 A4:2 B4:3 C#5:3 A4:2 | D#5:6 B4:2* F#4:2* .:6';

const meadow = {
  chords: 'A | B/A | A | B/A | F#m | C#m | D | E | A | B/A | Dm6 | E7',
  hero: melody(
    `${bounce} | E4:2* E5:2* . C#5 A4:2 B4:3 C#5:3 E5:2 | F#5:6 D#5:2* B4:2* .:6 |
     F#4:2* F#5:2* . E5 C#5:2 A4:3 B4:3 C#5:2 | G#4:6 E4:2* C#4:2* .:4 E4:2 | F#4:3 A4:3 D5:2 C#5:3 A4:3 F#4:2 | G#4:4 B4:6~ .:6 |
     ${bounce} | F4:2* F5:2* . D5 A4:2 B4:3 A4:3 F4:2 | E4:2* .:2 E5 D5 B4 G#4 E4 D4 B3 G#3 .:4`,
    sixteenths,
  ),
  chip: blips,
  bass: springs,
  kit: beat,
};

const cave = {
  chords: 'F#m | F#m | G | G | F#m | Bm | G7 | C#7',
  dynamic: 'mp',
  glow: melody(
    'C#4 C#5 A4 F#4 | G#4 A4:2~ . | D4 D5 B4 G4 | C#5 B4:2~ . | C#4 C#5 A4 F#4 | D4 F#4 B4:2~ | B4 G4 F4:2~ | F4 G#4 C#4:2~',
  ),
  chip: accompany('1* . 3* 2* . 3* 1* .', { ...eighths, around: 'A3', voices: 3 }),
  bass: accompany('B:3 B* .:2 F* O*', eighths),
  kit: drums({ kick: 'x.....o.', rim: '..x.' }),
};

const coins = {
  chords: 'Dmaj7 | E | C#m7 | F#m | Bm7 | C#m7 | F | G | A | B/A | F G | Esus4 E',
  dynamic: 'mf f',
  hero: melody(
    `F#4:6 A4:6 C#5:4 | B4:12~ G#4:4 | E4:6 G#4:6 B4:4 | A4:12~ .:4 | D5:6 C#5:6 B4:4 | E5:6 C#5:6 G#4:4 |
     F4:2* F5:2* . C5 A4:2 C5:8~ | G4:2* G5:2* . D5 B4:2 D5:8~ | ${bounce} | A4:3 C5:3 F5:2 B4:3 D5:3 G5:2 | E5:8~ .:8`,
    sixteenths,
  ),
  chip: glitter,
  bass: accompany('B:3 B:3 O:2* B:3 B:3 F:2*', sixteenths),
  kit: beat,
};

const flag = {
  chords: 'A',
  hero: melody('[A4 C#5 E5]:.5 A5:1.5~ .:2'),
  glow: melody('E4+C#5:4'),
  bass: sustain('B'),
  kit: drums({ kick: 'x', crash: 'o' }),
};

export default piece({
  name: 'Bonus Level',
  moods: ['playful', 'energetic', 'bright'],
  tags: ['chiptune', '8-bit', 'video game', 'arcade', 'retro', 'quiz'],
  bpm: 144,
  human: 0.1,
  space: 'room',
  parts: {
    hero: { instrument: 'square wave', role: 'lead', pan: 0.1, db: -1, lowpassHz: 3200, echoBeats: 0.75 },
    glow: { instrument: 'sine lead', role: 'counter', pan: -0.15, echoBeats: 1.5 },
    chip: { instrument: 'saw wave', role: 'chords', pan: -0.4, db: -3, lowpassHz: 2500 },
    bass: { instrument: 'pulse bass', role: 'bass', lowpassHz: 1200 },
    kit: { instrument: 'drum machine', role: 'drums' },
  },
  bed: [meadow, cave, coins],
  intro: [
    {
      ...meadow,
      chords: 'A | B/A | F | G',
      hero: melody(`${bounce} | F4:2* F5:2* . C5 A4:2 C5:8~ | G4:2* G5:2* . D5 B4:2 D5:3 B4:3 G4:2`, sixteenths),
      chip: glitter,
    },
    flag,
  ],
  outro: [
    {
      ...meadow,
      chords: 'A | B/A | Dm6 | E7',
      slowTo: 0.8,
      hero: melody(`${bounce} | D5:3 B4:3 A4:2 F4:3 A4:3 D4:2 | E4:4* G#4:4* B4:4* .:4`, sixteenths),
    },
    { ...flag, hero: melody('[A5 E5 C#5]:.5 A4:1.5~ .:2') },
  ],
  sting: [{ ...meadow, chords: 'A B', hero: melody('E4:2* E5:2* . C#5 A4:2 B4:3 D#5:3 F#5:2', sixteenths) }, flag],
});
