import { accompany, drums, melody, piece, sustain } from '../../render/score';

// A closing-time ballad in C minor. The tenor holds the ninth, then spills down a triplet; the piano remembers better days.
const motif = '(C4)D4:2~ [Eb4 D4 C4] G3';
const stirring = drums({ brushSwirl: 'xoxo', brushTap: '...o.....o.o', pedalHat: '.o.o' });

const nightcap = {
  chords: 'Cm9 | Abmaj7 Db9 | Fm9 | Dm7b5 G7b9 | Cm9 F13 | Fm9 Bb7b9',
  sax: melody(
    `${motif} | C4:1.5 Eb4:.5 B3:1.5~ .:.5 | (F4)G4:2~ [Ab4 G4 F4] C4 | F4:1.5 Ab3:.5 B3:1.5~ .:.5 |
     [. G3 Bb3] [D4 Eb4 G4] A4:1.5~ G4:.5 | Eb4 [C4 Ab3] B3:1.5~ .:.5`,
  ),
  piano: accompany('D:2 D?:2', { around: 'A3', voices: 3, strumSeconds: 0.03 }),
  bass: melody(
    'C2:2 G2:1.5 G1:.5 | Ab1:2 Db2:2 | F2:2 C2:1.5 Eb2:.5 | D2:2 G1:2 | C2:2 F2:1.5 C2:.5 | F2:2 Bb1:1.5 D2:.5',
  ),
  brushes: stirring,
};

const betterDays = {
  chords: 'Ebmaj9 Gm7 | Abmaj7 Abm6 | Gm7 C7b9',
  dynamic: 'mp mf',
  keys: melody('Bb4+F5:2 [G5 F5 D5] Bb4 | C5+G5:1.5 Eb5:.5 B4+F5 [Eb5 B4 Ab4] | Bb4+D5 [F5 D5 Bb4] G4+Db5 [E5 G5 Bb5]'),
  piano: sustain('X?', { around: 'Bb3', voices: 3 }),
  bass: melody('Eb2:2 G2:2 | Ab2:2 Ab2:2? | G2:2 C2:2'),
};

const chairsUp = {
  chords: 'Fm9 Bb13 | Ebmaj7 Abmaj7 | Am7b5 Ab9 | G7sus4 G7b9',
  dynamic: 'f mf',
  sax: melody('(Bb4)C5:2~ [D5 C5 Bb4] G4 | Bb4:1.5~ G4:.5 [Eb4 G4 Eb4] C4 | Eb4:2~ [Gb4 F4 Eb4] C4 | D4:2~ B3 .'),
  keys: melody('.:4 | .:4 | .:4 | .:3 [Ab5? F5? D5?]'),
  piano: accompany('X X? X X?', { around: 'C4' }),
  bass: melody('F2 C2 Bb1 D2 | Eb2 G2 Ab2 Eb2 | A1 Eb2 Ab1 Gb2 | G2:2 G1 B1'),
  brushes: drums({ brushSwirl: 'xoxo', ride: 'o..o.oo..o.o', pedalHat: '.o.o', softKick: 'o...' }),
};

const lightsOut = {
  chords: 'Cm69',
  dynamic: 'mp',
  sax: melody('C4:4~'),
  keys: melody('A4+D5+G5:4'),
  piano: sustain('D', { strumSeconds: 0.05 }),
  bass: melody('C2:4'),
  brushes: drums({ ride: 'x...', brushSwirl: 'x...' }),
};

export default piece({
  name: 'Last Orders',
  moods: ['sad', 'calm', 'mysterious'],
  tags: ['ballad', 'late night', 'smoky', 'noir', 'saxophone', 'slow'],
  bpm: 58,
  swing: { step: 1 / 2, ratio: 0.55 },
  human: 1.4,
  space: 'chamber',
  reverbDb: -8,
  parts: {
    sax: { instrument: 'tenor sax', role: 'lead', pan: 0.2, lowpassHz: 4000 },
    keys: { instrument: 'piano', role: 'counter', pan: -0.15, db: 1 },
    piano: { instrument: 'piano', role: 'chords', pan: -0.3 },
    bass: { instrument: 'upright bass', role: 'bass' },
    brushes: { instrument: 'brushed drums', role: 'drums', db: -7 },
  },
  bed: [nightcap, betterDays, chairsUp],
  intro: [
    {
      ...nightcap,
      chords: 'Cm9 | Abmaj7 G7b9',
      sax: melody(`${motif} | [C4 Eb4] G4~ [Ab4 G4 F4] B3`),
      bass: melody('C2:2 G2:1.5 G1:.5 | Ab1:2 G1:2'),
    },
    { ...lightsOut, sax: melody('D4:4~') },
  ],
  outro: [
    {
      ...nightcap,
      chords: 'Fm69 | Ab9 Db9',
      slowTo: 0.82,
      sax: melody(`${motif} | [Gb3 Bb3] Eb4~ [F4 Eb4 Db4] B3`),
      bass: melody('F2:2 C2:1.5 A1:.5 | Ab1:2 Db2:2'),
    },
    lightsOut,
  ],
  sting: [{ ...lightsOut, sax: melody('(C4)D4:.75 [Eb4 D4 C4]:.75 G3:2.5~') }],
});
