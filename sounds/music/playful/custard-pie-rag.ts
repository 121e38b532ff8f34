import { accompany, drums, melody, piece } from '../../render/score';

// A silent-film rag in E flat over a stride left hand. The tune slips on a semitone and catches itself off the beat; the
// trio in A flat is stop-time for tapping feet and a sliding trombone.
const sixteenths = { step: 1 / 4 };
const eighths = { step: 1 / 2 };
const stride = {
  left: accompany('B+O* . F* . | B+O* . L* .', { ...eighths, bassFrom: 'Bb1' }),
  chunks: accompany('. X* . X*', { ...eighths, around: 'Bb3', voices: 3 }),
};
const slip = 'F#4 G4 C5 G4 - Eb4 F4 G4 | B4:2 G4 D5 - B4 G4:2 | B4 C5 E5 C5 - G4 A4 Bb4';

const strain = {
  ...stride,
  chords:
    'Eb | G7 | C7 | C7 | F7 | Bb7 | Eb Edim7 | Bb7/F Bb7 | Eb | G7 | C7 | Fm | Ab Adim7 | Eb/Bb C7 | F7 Bb7 | Eb Eb7',
  right: melody(
    `${slip} | G4:4 . C4 E4 G4 | A4 C5:2 A4 F4:2 G4 A4 | Ab4 D5:2 Bb4 F4:2 G4 Ab4 | G4 Bb4:2 G4 Db5:2 Bb4:2 | D5:2* .:2 Bb3:2* .:2 |
     ${slip} | Ab4:2 C5 F5 - C5 Ab4:2 | C5 Eb5:2 C5 Eb5 C5 A4 Gb4 | G4 Bb4:2 G4 E4 G4 C5:2 | A4 F4 C5 Bb4 - Ab4 F4 D4 | Eb4:2* .:2 G4+Db5:2! .:2`,
    sixteenths,
  ),
};

const stopTime = {
  chords: 'Ab | Ab | E7 | Eb7 | Ab | F7 | Bbm | Ddim7 | Ab/Eb | Cm | F7 | Bb7',
  trombone: melody(
    `B2>C3:2 F3 Eb3* | .:4 | D#3>E3:2 B3 G#3* | G3* .:3 | B2>C3:2 F3 Eb3* | G#3>A3:3 . |
     Bb3* F3* Db3* . | Bb3>B3:3 . | C4* Ab3* Eb3* . | G3* Eb3* C3* . | F3* A3* C4* A3* | Bb3* . Ab3>F3:2`,
    eighths,
  ),
  right: melody(
    `.:8 | B4 C5 F5 C5 - Ab4 Eb4:2 | .:8 | . Eb4 G4 Bb4 Db5 C5 Bb4:2 | .:8 | .:6 (E5)F5:2 |
     .:8 | .:6 (G5)Ab5:2 | .:8 | .:8 | .:8 | .:4 Bb3 D4 Eb4 F4`,
    sixteenths,
  ),
  left: accompany('B+O!* .:3', { ...eighths, bassFrom: 'Ab1' }),
  chunks: accompany('X!* .:3', { ...eighths, voices: 3 }),
  traps: drums({
    highBlock: '..x..xx. | ..xo.x.o | ..x..xx. | ..xoxo..',
    lowBlock: '....x... | ......x. | ....x... | ......xx',
  }),
};

const bunFight = {
  ...stride,
  chords: 'Eb | G7 | C7 | Fm | Abm6 | Eb/Bb | Ab Adim7 | Eb/Bb C7 | F7 | Bb7 | Eb | Bb7',
  dynamic: 'f',
  right: melody(
    `${slip} | Ab4 C5 F5 Ab5 - G5 F5:2 | F5 Eb5 B4 F5 - Eb5 B4:2 | Eb5 Bb4 G4 Eb5 - Bb4 G4:2 |
     C5 Eb5:2 C5 Eb5 C5 A4 Gb4 | G4 Bb4:2 G4 E4 G4 C5:2 | G#4 A4 D5 A4 - F4 A4 C5 | D5 C5 Bb4 Ab4 - F4 D4:2 | Eb4+G4:2* .:6 | .:2 Ab4+D5:2! .:4`,
    sixteenths,
  ),
  trombone: melody(
    '@p G3:2 | F3:2 | E3:2 | F3:2 | F3 Ab3 | G3:2 | Ab3 A3 | Bb3 E3 | Eb3:2 | D3:2 | Eb3* [Eb3* C3*] | Bb2* .',
  ),
  banjo: accompany('D* . D* U? D* . D* .', { ...sixteenths, around: 'D4' }),
  traps: drums({ softKick: 'x.x.', snare: '..o...o. | ..o...o. | ..o...o. | ..o.oooo' }),
};

const splat = {
  right: melody('G4+Bb4+Eb5:2!'),
  left: melody('Eb2+Eb3:2!'),
  trombone: melody('(D3)Eb3 .'),
  traps: drums({ softKick: 'x', splash: 'x' }),
};

export default piece({
  name: 'Custard Pie Rag',
  moods: ['playful', 'energetic', 'bright'],
  tags: ['ragtime', 'slapstick', 'comedy', 'silent film', 'vintage', 'stride'],
  bpm: 92,
  beatsPerBar: 2,
  swing: { step: 1 / 4, ratio: 0.55 },
  space: 'room',
  parts: {
    right: { instrument: 'honky-tonk piano', role: 'lead', pan: 0.15, lowpassHz: 5000 },
    chunks: { instrument: 'honky-tonk piano', role: 'chords', pan: -0.15, db: -1 },
    left: { instrument: 'piano', role: 'bass', pan: -0.1 },
    trombone: { instrument: 'trombone', role: 'counter', pan: -0.35, db: 1 },
    banjo: { instrument: 'banjo', role: 'chords', pan: 0.5, db: -5 },
    traps: { instrument: 'jazz drums', role: 'drums', db: -3 },
  },
  bed: [strain, stopTime, bunFight],
  intro: [
    {
      ...bunFight,
      chords: 'Eb | G7 | C7 | Fm | F7 | Bb7',
      right: melody(`${slip} | Ab4:2 C5 F5 - C5 Ab4:2 | A4 C5:2 A4 F4:2 G4 A4 | Bb4:2* . F4 Ab4 Bb4 C5 D5`, sixteenths),
      trombone: melody('.:2 | .:2 | .:2 | .:2 | G#3>A3:2 | Bb3* Bb2*'),
    },
    splat,
  ],
  outro: [
    {
      ...bunFight,
      chords: 'Eb Eb7 | Ab Abm6 | Eb/Bb C7 | F7 Bb7',
      slowTo: 0.8,
      right: melody(
        'F#4 G4 C5 G4 - Eb4 G4 Db5 | C5 Eb5:2 C5 B4 Eb5:2 B4 | Bb4 G4 Eb4 G4 - E4 G4 C5 | A4:2 C5:2 Ab4+D5:2* .:2',
        sixteenths,
      ),
      trombone: melody('@mp Eb3 Db3 | C3 B2 | Bb2 E3 | Eb3 D3*'),
    },
    splat,
  ],
  sting: [{ ...stride, chords: 'Eb Bb7', right: melody('F#4 G4 C5 G4 - Bb4 C5 D5', sixteenths) }, splat],
});
