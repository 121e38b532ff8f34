import { accompany, drums, melody, piece, sustain } from '../../render/score';

// Funk on E. The horns stutter on the seventh and tumble down the blues scale, then leave a bar for the bass to answer.
const sixteenths = { step: 1 / 4 };
const lick = 'D5* D5* . E5:2 . B4* . Bb4 A4 G4:2 E4:2 G4 G#4';
const horns = (text: string) => ({
  trumpet: melody(text, sixteenths),
  sax: melody(text, { ...sixteenths, octave: -1 }),
});
const clav = accompany('1* . 2+3* 1?* . 2+3* . 1?* 2+3:2 . 1?* . 2+3* 1?* .', {
  ...sixteenths,
  around: 'D4',
  voices: 3,
});
const riff = 'E2:3 E2* .:2 D2 E2* .:4 B1:2 D2:2 | E2:2 . E3* . D3 B2* . A2 Bb2 B2* . G2:2 D2 D#2';
const pocket = drums({
  kick: 'x..x..o...x..... | x.x....o..x..o..',
  snare: '....X..o.o..X... | ....X..o.o..X..o | ....X..o.o..X... | ....X..o.oxoX.xx',
  hat: 'x.xox.x.x.xox.x. | x.xox.x.x.xox...',
  openHat: '.... | .......x',
});

const strut = {
  chords: 'E9 | E9 | E9 | E9 | A9 | A9 | E9 | G13 A13',
  ...horns(
    `${lick} | .:16 | D5* D5* . E5:2 . G5* . E5 D5 B4:2 D5:4 | .:14 G4 G#4 |
     A4* A4* . C#5:2 . E5* . G5:2 F#5:2 E5:4 | .:16 | ${lick} | B4:2! .:4 B4* . C#5:4! .:4`,
  ),
  clav,
  bass: melody(
    `${riff} | ${riff} | A1:3 A1* .:2 G2 A2* .:4 E2:2 G2:2 | A1:2 . A2* . G2 E2* . C2 C#2 E2* . D2:2 D#2:2 |
     E2:3 E2* .:2 D2 E2* .:4 E2:2 F#2:2 | G2:2 .:4 G2* G#2 A2:4 . A1 B1 C2`,
    sixteenths,
  ),
  kit: pocket,
};

const windowShopping = {
  chords: 'C#m7 | F#13 | Cmaj9 | Bm7 | Am9 | B7#9',
  dynamic: 'mp',
  sax: melody(
    `B3* B3* . C#4:3 E4:2 G#4:8~ | -:4 D#4:2 A#3:2 G#3:4 .:4 | B3* B3* . D4:3 G4:2 E4:8~ | -:2 D4:2 F#4:2 D4:2 A3:4 .:4 |
     G4* G4* . A4:3 E4:2 B4:6~ G4:2 | A4:3 F#4:3 D4:2 B3:4 .:4`,
    sixteenths,
  ),
  organ: sustain('X', { around: 'D5' }),
  bass: accompany('B:6 B?:2 .:2 F:2 O:2 F?:2', { ...sixteenths, bassFrom: 'F#1' }),
  kit: drums({ kick: 'x......o..x.....', rim: '.x.x', ride: 'xoxoxoxo' }),
};

const smallChange = {
  chords: 'Em7 | Em7 | Em7 | Em7 | C9 | B7#9',
  dynamic: 'mf f',
  ...horns(
    'E5:2! .:14 | .:16 | D5* D5* . E5:2! .:11 | .:16 | D5* D5* . E5:3 .:2 Bb4:6 .:2 | A4* A4* . B4:3 .:2 D5:4! .:4',
  ),
  clav: melody(
    '.:16 | .:8 D4* D4* . E4:2 . B3* . | .:16 | .:6 B3* . Bb3 A3 G3:2 E3:2 G3 A3 | Bb3+E4:2 .:14 | A3+D#4:2 .:14',
    sixteenths,
  ),
  bass: melody(
    `${riff} | ${riff} | C2* C2* . C2:3 .:2 C3:2 Bb2:2 G2:2 C2:2 | B1* B1* . B1:3 .:2 B2:4 . B1 D2 D#2`,
    sixteenths,
  ),
  kit: pocket,
  bell: drums({ cowbell: 'x...x...x..ox.o.' }),
};

const paid = {
  chords: 'E9',
  trumpet: melody('E5:4'),
  sax: melody('G#4:4~'),
  organ: windowShopping.organ,
  bass: melody('E2:4'),
  kit: drums({ kick: 'X...', crash: 'x...' }),
};

export default piece({
  name: 'Pocket Money',
  moods: ['energetic', 'playful'],
  tags: ['funk', 'groove', 'comedy', 'chat show', 'cheeky', 'horns'],
  bpm: 98,
  swing: { step: 1 / 4, ratio: 0.55 },
  human: 0.8,
  space: 'room',
  parts: {
    trumpet: { instrument: 'trumpet', role: 'counter', pan: 0.3, lowpassHz: 5000 },
    sax: { instrument: 'tenor sax', role: 'lead', pan: 0.05, db: -2 },
    clav: { instrument: 'clavinet', role: 'chords', pan: -0.45, lowpassHz: 3500, db: -1 },
    organ: { instrument: 'jazz organ', role: 'pad', pan: -0.3, db: 2 },
    bass: { instrument: 'slap bass', role: 'bass', db: 1 },
    kit: { instrument: 'drums', role: 'drums', db: 2 },
    bell: { instrument: 'hand percussion', role: 'percussion', pan: 0.45 },
  },
  bed: [strut, windowShopping, smallChange],
  intro: [
    {
      ...strut,
      chords: 'E9 | E9 | G13 A13',
      ...horns(`${lick} | .:16 | B4* B4* . D5:3 .:2 C#5* C#5* . E5:3 D5:2`),
      bass: melody(`${riff} | G2* G2* . G2:3 .:2 A2* A2* . A2:3 D2:2`, sixteenths),
    },
    paid,
  ],
  outro: [
    {
      ...strut,
      chords: 'E9 | E9 | C9 B7#9',
      ...horns(`${lick} | .:12 B4 D5 E5 G5 | E5* E5* . D5:3 Bb4:2 A4* A4* . G4:3 D4:2`),
      bass: melody(`${riff} | C2* C2* . C2:3 .:2 B1* B1* . B1:3 D2:2`, sixteenths),
      bell: smallChange.bell,
    },
    { ...paid, trumpet: melody('E4:4'), sax: melody('G#3:4~') },
  ],
  sting: [
    {
      ...paid,
      ...horns('D5* D5* . E5:13'),
      bass: melody('D2* D2* . E2:13', sixteenths),
      kit: drums({ snare: 'xx..............', kick: '...X............', crash: '...x............' }),
    },
  ],
});
