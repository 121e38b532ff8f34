import { bols, drone, drums, piece, sargam } from '../../render/score';

// A bhangra on the notes of raga Tilang, over the swung eight-beat chaal. A shamisen stands for the one-string tumbi and
// a surdo with tabla for the dhol. A flute sings the couplets between drum strokes, and then everyone dances.
const matras = { step: 1 / 4 };
const tanpura = drone();
const cycle = 'dha! na? na na? na dha? dha na?';
const chaal = bols(`${`${cycle} ${cycle} | `.repeat(3)} ${cycle} [ti ra ki]:2 [te ta ka]:2 dha! na dha! na`, matras);
const dhol = drums({ surdo: 'X....ox.X....ox.', mutedSurdo: '...o.......o....' });
const chimta = drums({ tambourine: 'o.xoo.xoo.xoo.xo' });
const bounce = sargam('S:3 . . S P, . S:3 . . n, P, n,', { ...matras, octave: -2 });
const hook = "P S' . S' n P n . P S' . S' N S' G' S' | P S' . S' n P n . P m G m P:2 G S";

const tumbi = { bars: 4, tumbi: sargam(hook, matras), tabla: chaal, dhol, bass: bounce, tanpura };

const song = {
  flute: sargam(
    `G m P:2 P:2 (S')n P (P)m:2 G m P:4~ | G m P:2 N:2 S':2 n>P:4 .:4 | S':2 S' N S':2 (m')G':2 S':2 n P n:4~ |
     P n P m G:2 m G >S:4~ .:4 | G m P:2 N:2 S':2 G':2 m' G' S':4~ | n P m G m:2 P m >G:2 >S:4~ .:2`,
    matras,
  ),
  tumbi: sargam("@mp S . . S P . S . S . . S P . S . | S . . S P . S . S . . . @f P S' n P", matras),
  tabla: chaal,
  dhol,
  chimta,
  bass: sargam('S:3 .:2 S P, . S:3 .:2 n, P, n, | S:3 .:2 S P, . m,:3 .:2 m, P, n,', { ...matras, octave: -2 }),
  tanpura,
};

const couplets = {
  dynamic: 'f',
  flute: sargam(
    `S' S' S' S' S':2 N S' n>P:4 .:4 | n n n n n:2 P n P>m:4 .:4 | P P P P P:2 m P m>G:4 .:4 | G m P N >S':8~ .:4`,
    matras,
  ),
  tabla: bols('dha! .:2 [dha dha] | . .:2 [dha dha] | . .:2 [dha dha] | .:2 [na na na] [na na na na na na]'),
  dhol: drums({ surdo: 'X.....xx | ......xx | ......xx | ......xxxXXX' }),
  tanpura,
};

const dance = {
  ...tumbi,
  bars: 8,
  dynamic: 'mf f',
  flute: sargam(
    `(N)S':12~ n>P:4 | .:16 | (m')G':8~ m' G' S':2 N>S':4 | .:16 |
     G m P:2 P:2 (S')n P G m P:2 S':4~ | .:16 | G' m' G':2 S':2 n P n S' n P m:2 G m | P:4~ m>G:4 >S:4~ .:4`,
    matras,
  ),
  dhol: drums({ surdo: 'X..oX.x.X..oX.x.', kick: 'xxxx', clap: '.x.x' }),
  chimta,
};

const landing = {
  tumbi: sargam("S+S':4!"),
  flute: sargam("(N)S':4~"),
  tabla: bols('dha!:4'),
  dhol: drums({ surdo: 'X', clap: 'x' }),
  bass: sargam('S,,:4'),
  tanpura,
};

export default piece({
  name: 'Mustard Fields',
  moods: ['energetic', 'bright', 'playful'],
  tags: ['bhangra', 'punjabi', 'raga tilang', 'dance', 'wedding', 'harvest'],
  bpm: 98,
  sa: 'D#4',
  raga: 'S G m P n N',
  swing: { step: 1 / 4, ratio: 0.63 },
  space: 'room',
  parts: {
    tumbi: { instrument: 'shamisen', role: 'lead', pan: 0.35, db: -1, lowpassHz: 4500 },
    flute: { instrument: 'flute', role: 'lead', pan: -0.3, db: -1 },
    tabla: { instrument: 'tabla', role: 'drums', pan: 0.15, db: 1 },
    dhol: { instrument: 'hand percussion', role: 'drums', db: 1 },
    chimta: { instrument: 'hand percussion', role: 'percussion', pan: -0.45 },
    bass: { instrument: 'electric bass', role: 'bass', db: -2 },
    tanpura: { instrument: 'tanpura', role: 'drone', pan: -0.2, db: -3 },
  },
  bed: [tumbi, song, couplets, dance],
  intro: [
    { ...tumbi, dynamic: 'mf f', flute: sargam(".:4 | .:4 | [G m] P [n P] S'~ | n>P:2 [G m] [P N]"), chimta },
    landing,
  ],
  outro: [
    { ...tumbi, bars: 2, chimta },
    {
      dynamic: 'f',
      tumbi: sargam("P n P N S'!:2 P n P N S'!:2 P n P N", matras),
      tabla: bols('na na dha na dha!:2 na na dha na dha!:2 na na dha na', matras),
      dhol: drums({ surdo: 'x...X.....X...x.' }),
      tanpura,
    },
    landing,
  ],
  sting: [
    {
      ...landing,
      tumbi: sargam("P S' . S' n P n . S+S':8!", matras),
      flute: sargam(".:2 (N)S':2~"),
      tabla: bols(`${cycle} dha!:8`, matras),
      dhol: drums({ surdo: 'X....ox.X.......' }),
    },
  ],
});
