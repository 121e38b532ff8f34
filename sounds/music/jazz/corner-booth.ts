import { accompany, drums, melody, piece, sustain } from '../../render/score';

// Medium swing in E flat for vibes and trio. The motif slips into the third from below and shrugs down from the seventh.
const eighths = { step: 1 / 2 };
const motif = 'F#4 G4 Bb4 D5 -:2 C5 G4';
const comping = accompany('X:2* . X?:2 .:3 | . X:2* .:2 X?:3 | .:2 X:2* . X?:2 . | X:3 .:2 X?* .:2', {
  ...eighths,
  around: 'C4',
});
const time = drums({
  ride: 'x.xox.xo',
  pedalHat: '.x.x',
  snare: '........ | ...o.... | .......o | .o.o.oxo',
  softKick: 'o... | .... | o... | .......o',
});

const head = {
  chords: 'Ebmaj7 | C7b9 | Fm9 | Bb13 | Gm7 C7 | Fm7 Db9 | Eb6 C7 | Fm7 Bb7 | Ebmaj7 | Ab9 | Fm7 Bb7 | Eb6',
  vibes: melody(
    `${motif} | Bb4:3 E4 -:2 .:2 | G4 Ab4 C5 G5 -:2 Eb5 C5 | D5:3 G4 -:2 .:2 |
     . F5 D5 Bb4 E5:2 Db5 Bb4 | C5 Ab4 F4 Eb5 -:2 B4 Ab4 | G4:2 Bb4 G4 -:2 .:2 | .:4 D4 F4 Ab4 F4 |
     ${motif} | Gb4 Bb4 Eb5 F5 -:2 Eb5 C5 | Eb5 C5 Ab4 F4 G4:2 D4 Eb4 | -:4 .:4`,
    eighths,
  ),
  piano: comping,
  bass: melody(
    `Eb2 G2 Bb2 B2 | C3 G2 C2 E2 | F2 Ab2 C2 B1 | Bb1 D2 F2 Ab2 | G2 D2 C2 E2 | F2 C2 Db2 F2 |
     Eb2 Bb1 C2 E2 | F2 Ab2 Bb2 D2 | Eb2 Bb1 G1 A1 | Ab1 C2 Eb2 Gb2 | F2 C2 Bb1 D2 | Eb2 G2 C2 B1`,
  ),
  kit: time,
};

const bridge = {
  chords: 'Bbm9 | Eb13 | Abmaj9 | Abmaj9 | Abm9 Db9 | Gbmaj7 | Fm7b5 | Bb7b9',
  guitar: melody(
    `C4 Db4 F4 C5 -:4 | Bb4:2 G4 F4 -:2 Db4:2 | C4:3 Eb4 G4:2 Bb4:2 | -:4 .:4 |
     Bb3 B3 Eb4 Bb4 -:2 Ab4 F4 | Db4:3 F4 -:2 .:2 | . Ab4 [B4 Ab4 F4]:2 Eb4:2 B3:2 | D4:3 Bb3 -:2 .:2`,
    eighths,
  ),
  vibes: sustain('X?', { around: 'C4', voices: 2 }),
  bass: accompany('B:4 L:3 B?', { ...eighths, bassFrom: 'Ab1' }),
  kit: drums({ openHat: 'o...o...', pedalHat: '.x.x', hat: '...o...o' }),
};

const lastRound = {
  chords: 'Gm7 | Gbdim7 | Fm9 | Db9 | Am7b5 Abm6 | Gm7 C7b9 | F9 | Bb9sus4 Bb7',
  dynamic: 'f mf',
  vibes: melody(
    `A4 Bb4 D5 F5 -:2 D5 Bb4 | Eb5 C5 A4 Gb4 -:2 .:2 | . C5 [Eb5 G5 Eb5]:2 C5 Ab4 G4 F4 | B4:2* . Eb5 -:2 .:2 |
     Eb5:2* . Eb5 -:2 B4 Ab4 | D5:2* . Db5 -:2 Bb4 G4 | A4 C5 G5 F5 -:2 .:2 | Eb5 C5 Ab4 F4 D4:2 .:2`,
    eighths,
  ),
  guitar: accompany('X?* X* X?* X*', { around: 'A3', voices: 3 }),
  piano: accompany('.:8 | .:5 X:2 .', { ...eighths, around: 'F4' }),
  bass: melody(
    'G2 D2 Bb1 G2 | Gb2 Eb2 C2 E2 | F2 G2 Ab2 C3 | Db3 B2 Ab2 F2 | A2 Eb2 Ab2 Eb2 | G2 Db2 C2 E2 | F2 Eb2 C2 A1 | Bb1 F2 Bb1 D2',
  ),
  kit: time,
};

const tip = {
  chords: 'Eb69',
  vibes: melody('G4+C5+F5:4'),
  piano: sustain('D', { strumSeconds: 0.025 }),
  bass: melody('Eb2:4'),
  kit: drums({ softKick: 'x...', ride: 'X...' }),
};

export default piece({
  name: 'Corner Booth',
  moods: ['warm', 'bright'],
  tags: ['swing', 'lounge', 'interview', 'cocktail', 'classy', 'walking bass'],
  bpm: 132,
  swing: { step: 1 / 2, ratio: 0.65 },
  space: 'room',
  reverbDb: -8,
  parts: {
    vibes: { instrument: 'vibraphone', role: 'lead', pan: 0.25 },
    guitar: { instrument: 'jazz guitar', role: 'counter', pan: -0.15, db: 1 },
    piano: { instrument: 'piano', role: 'chords', pan: -0.35, db: -1 },
    bass: { instrument: 'upright bass', role: 'bass', db: 1 },
    kit: { instrument: 'jazz drums', role: 'drums', db: -4 },
  },
  bed: [head, bridge, lastRound],
  intro: [
    {
      ...head,
      chords: 'Ebmaj7 | C7b9 | Fm9 | Bb13',
      vibes: melody(`${motif} | Bb4:3 E4 -:2 .:2 | G4 Ab4 C5 G5 -:2 Eb5 C5 | D5:2* . G4 Ab4 C5 D5:2`, eighths),
      bass: melody('Eb2 G2 Bb2 B2 | C3 G2 C2 E2 | F2 Ab2 C2 B1 | Bb1 F2 Bb1 D2'),
    },
    tip,
  ],
  outro: [
    {
      ...head,
      chords: 'Ebmaj7 | Am7b5 Abm6 | Gm7 C7b9 | Fm7 E9',
      slowTo: 0.8,
      vibes: melody(`${motif} | Eb5:2* . Eb5 -:2 B4 Ab4 | D5:2* . Db5 -:2 Bb4 G4 | C5:2 Ab4:2 F#4:2 D4:2`, eighths),
      bass: melody('Eb2 G2 Bb2 G2 | A2 Eb2 Ab2 Eb2 | G2 Db2 C2 E2 | F2:2 E2:2'),
    },
    { ...tip, vibes: melody('Eb4+Bb4+Eb5:4') },
  ],
  sting: [{ ...tip, vibes: melody('F#4 G4 Bb4 D5 - G4+C5:3', eighths) }],
});
