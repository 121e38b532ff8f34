import { accompany, drums, melody, piece, sustain } from '../../render/score';

// F major, with a skip in it. The whistled hook rings twice like a bicycle bell, then freewheels down the pentatonic.
const eighths = { step: 1 / 2 };
const ukulele = { around: 'F4', strumSeconds: 0.009 };
const strum = accompany('D - D! U - U D! U', { ...eighths, ...ukulele });
const stroll = accompany('B:2 . B? F:2 . L?', eighths);
const stomp = drums({ softKick: 'x...x...', clap: '..x...x. | ..x...xo', shaker: 'oxoxoxox' });

const settingOff = {
  chords: 'F | A7 | Bb | Bbm6 C7',
  dynamic: 'mp',
  bells: melody('C6 C6 . A5 .:4 | C#6 C#6 . A5 .:4 | D6 D6 . Bb5 .:4 | Db6:2 Bb5:2 G5:2 E5:2', eighths),
  ukulele: accompany('1+4 . 2 3 . 4 2 3', { ...eighths, ...ukulele, pedal: true }),
  bass: accompany('B:3 .'),
};

const downhill = {
  chords: 'F | A7 | Dm | F7 | Bb | F/A D7 | G7 | C7',
  tune: melody(
    `C6* C6* . A5 - G5 F5 G5 | A5:3~ E5:3 . . | D6* D6* . A5 - G5 F5 D5 | F5 G5 A5 >C6:3~ . . |
     D6:2 C6 Bb5 - F5 G5 Bb5 | A5:2 F5 A5 - F#5 D5:2 | G5* G5* . B5 - A5 G5 F5 | E5:2 >G5:4~ . .`,
    eighths,
  ),
  ukulele: strum,
  bass: stroll,
  kit: stomp,
};

const uphill = {
  chords: 'Dm | Am | Bb | F | Gm7 | Am7 | Bb Bdim7 | C7sus4 C7',
  dynamic: 'mp f',
  guitar: melody(
    `D3:2 F3 A3 - - G3 F3 | E3:3 C3:3 . . | D3:2 F3 Bb3 - - A3 G3 | A3:6 . . |
     G3:2 Bb3 D4 - - C4 Bb3 | A3:2 C4 E4 - - D4 C4 | D4:3 F4 F4:2 D4:2 | C4:4 . G3 A3 Bb3`,
    eighths,
  ),
  ukulele: accompany('. D* . [D* U*]', ukulele),
  bass: accompany('B - B -'),
  kit: drums({ softKick: 'x...o...', rim: '......x.' }),
};

const homeAgain = {
  ...downhill,
  chords: 'F | A7 | Bb C7 | F',
  tune: melody('C6* C6* . A5 - G5 F5 G5 | A5:3~ C#6:3 . . | D6:2 Bb5 G5 - E5 G5 E5 | F5:4~ .:4', eighths),
  bells: melody('C6 C6 .:6 | .:6 E6 C#6 | D6:4 C6:4 | .:4 F6 F6 . .', eighths),
};

const brake = {
  chords: 'F6',
  tune: melody('F5:2~ .:2'),
  bells: melody('F6:4'),
  ukulele: sustain('D', { ...ukulele, strumSeconds: 0.025 }),
  bass: sustain('B'),
  kit: drums({ softKick: 'x...', tambourine: 'x...' }),
};

export default piece({
  name: 'Bicycle Basket',
  moods: ['bright', 'playful', 'hopeful'],
  tags: ['happy', 'sunny', 'strumming', 'claps', 'lifestyle', 'travel'],
  bpm: 114,
  swing: { step: 1 / 2, ratio: 0.6 },
  space: 'room',
  parts: {
    tune: { instrument: 'whistling', role: 'lead', pan: 0.1, db: -2 },
    guitar: { instrument: 'steel guitar', role: 'lead', pan: 0.3, db: -1 },
    bells: { instrument: 'glockenspiel', role: 'sparkle', pan: 0.45, db: 2 },
    ukulele: { instrument: 'ukulele', role: 'chords', pan: -0.35, db: 1 },
    bass: { instrument: 'upright bass', role: 'bass' },
    kit: { instrument: 'hand percussion', role: 'drums', db: -2 },
  },
  bed: [settingOff, downhill, uphill, homeAgain],
  intro: [
    {
      ...downhill,
      chords: 'F | A7 | Bb | G7 C7',
      tune: melody(
        'C6* C6* . A5 - G5 F5 G5 | A5:3~ E5:3 . . | D6* D6* . Bb5 - A5 G5 F5 | G5:2 B5:2 C6 Bb5 G5 E5',
        eighths,
      ),
    },
    brake,
  ],
  outro: [
    {
      ...downhill,
      chords: 'F F7 | Bb Bbm6 | F/C C7',
      slowTo: 0.85,
      tune: melody('C6* C6* . A5 - G5 F5 A5 | D6:4~ Db6:4~ | C6* C6* . A5 - G5 E5 G5', eighths),
      bass: uphill.bass,
    },
    brake,
  ],
  sting: [
    {
      ...brake,
      tune: melody('C6* C6* . F6:3~ . .', eighths),
      bells: melody('C6 C6 . F6:5', eighths),
      ukulele: accompany('D* U* . D!:5', { ...eighths, ...ukulele }),
      bass: accompany('F:2 . B:5', eighths),
      kit: drums({ clap: 'xx......', softKick: '...x....' }),
    },
  ],
});
