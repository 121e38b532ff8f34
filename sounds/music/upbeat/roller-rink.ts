import { accompany, drums, melody, piece, sustain } from '../../render/score';

// Disco in D minor. The strings swoop up a run and skate down in syncopated thirds; the break leaves bass, congas and keys.
const sixteenths = { step: 1 / 4 };
const swoop = 'A4 Bb4 C5 D5 F5:3 D5:3 E5:2 C5:2 A4:2';
const octaves = accompany('B:2 O:2* B:2 O:2* B:2 O:2* B:2 O* O?*', { ...sixteenths, bassFrom: 'F1' });
const chops = accompany('. . X* X?* . . X* . X?* X* . X?* . . X* .', { ...sixteenths, around: 'F4', voices: 3 });
const floor = drums({
  kick: 'xxxx',
  snare: '.x.x | .x.x | .x.x | ....x.....o.xoxx',
  hat: 'xo..xo..xo..xo..',
  openHat: '.x.x.x.x',
});

const laps = {
  chords: 'Dm9 | G9 | Dm9 | G9 | Bbmaj7 | Am7 | Gm9 | A7sus4 A7',
  strings: melody(
    `${swoop} | B4:8 .:8 | A4 Bb4 C5 D5 F5:3 D5:3 G5:2 E5:2 C5:2 | D5:8 .:4 F5!* . F5!* . |
     F5:3 D5:3 A4:6 Bb4:2 D5:2 | E5:3 C5:3 G4:6 A4:2 C5:2 | D5:3 Bb4:3 F4:4 G4:2 A4:2 Bb4:2 | D5:6 E5:2 C#5:4 .:4`,
    sixteenths,
  ),
  guitar: chops,
  keys: accompany('X:1.5 X?:2.5'),
  bass: octaves,
  kit: floor,
};

const spin = {
  chords: 'Bbmaj9 | C/Bb | Am7 | D7b9 | Gm9 | C9 | Fmaj9 | Em7b5 A7',
  dynamic: 'f',
  strings: melody(
    'D5:3 [C5 D5] | E5:2 G5:2 | E5:3 [D5 C5] | F#5:2 Eb5:2 | D5:3 [Bb4 D5] | G5:2 E5:2 | C5:4 | Bb4:2 A4:2',
  ),
  horns: accompany('.:16 | .:10 X* .:2 X:3', { ...sixteenths, around: 'F4', voices: 3 }),
  guitar: chops,
  keys: sustain('X?'),
  bass: octaves,
  kit: floor,
  congas: drums({ tambourine: 'xoxoXoxoxoxoXoxo' }),
};

const breather = {
  chords: 'Dm7 | Dm7 | Dm7 | G9 | Dm7 | Dm7 | Bbmaj7 | A7sus4 | Bbmaj7 | A7sus4 A7',
  dynamic: 'mp mf',
  keys: melody(
    `.:16 | .:6 F4+C5:2* .:2 F4+C5:6 | .:16 | F4+B4:3 D4+A4:3 B3+G4:10 | .:16 | A3 Bb3 C4 D4 F4:3 D4:3 E4:2 C4:2 A3:2 |
     D4+F4+A4:16 | D4+E4+G4:16 | F4+A4+D5:16 | E4+G4+D5:8 E4+G4+C#5:8`,
    sixteenths,
  ),
  bass: accompany('B:3 B* .:2 F:2 S O:2 S F:2 T:2 | B:3 B* .:4 B:2 .:2 B* O* B:2', { ...sixteenths, bassFrom: 'F1' }),
  kit: drums({ kick: 'xxxx', clap: '...x | ......xx' }),
  congas: drums({ mutedConga: 'x..o..x...o.....', highConga: '....x.......x...', lowConga: '..............xx' }),
};

const lightsUp = {
  chords: 'Dm7',
  strings: melody('D5:4'),
  horns: sustain('X', { around: 'F4', voices: 3 }),
  keys: sustain('X'),
  bass: melody('D2:4'),
  kit: drums({ kick: 'X...', crash: 'x...' }),
};

export default piece({
  name: 'Roller Rink',
  moods: ['energetic', 'bright', 'playful'],
  tags: ['disco', 'dance', 'seventies', 'pop culture', 'fashion', 'party'],
  bpm: 118,
  human: 0.7,
  space: 'chamber',
  reverbDb: -12,
  parts: {
    strings: { instrument: 'strings', role: 'lead', pan: 0.15, db: -1 },
    horns: { instrument: 'brass', role: 'counter', pan: -0.25, db: -3 },
    guitar: { instrument: 'electric guitar', role: 'chords', pan: -0.5, db: -4 },
    keys: { instrument: 'electric piano', role: 'chords', pan: 0.3, db: -1 },
    bass: { instrument: 'electric bass', role: 'bass', db: 1 },
    kit: { instrument: 'drums', role: 'drums', db: 1 },
    congas: { instrument: 'hand percussion', role: 'percussion', pan: 0.45, db: 2 },
  },
  bed: [laps, spin, breather],
  intro: [
    {
      ...spin,
      chords: 'Dm9 | G9 | Bbmaj7 | A7sus4 A7',
      dynamic: 'mf f',
      strings: melody(`${swoop} | B4:8 .:8 | F5:3 D5:3 A4:6 Bb4:2 D5:2 | E5:6 G5:2 E5:4 A4 C#5 E5 G5`, sixteenths),
    },
    { ...lightsUp, strings: melody('A5:4') },
  ],
  outro: [
    {
      ...laps,
      chords: 'Dm9 | G9 | Bbmaj7 Am7 | Gm9 A7',
      strings: melody(
        `${swoop} | B4:8 .:8 | F5:3 D5:3 Bb4:2 E5:3 C5:3 A4:2 | D5:3 Bb4:3 G4:2 A4:2* A4:2* C#5:2* E5:2*`,
        sixteenths,
      ),
      horns: spin.horns,
    },
    lightsUp,
  ],
  sting: [
    {
      ...lightsUp,
      strings: melody('A4 Bb4 C5 D5 F5:3 D5:9', sixteenths),
      horns: accompany('.:4 X:2 . X:9', { ...sixteenths, around: 'F4', voices: 3 }),
    },
  ],
});
