import { bols, drone, drums, piece, sargam } from '../../render/score';

// A Baul road song in raga Jhinjhoti, in the rolling khemta (four beats of three). A banjo stands for the dotara, climbing
// from low Pa, and a bent guitar string for the ektara. At the river the drum stops for a boatman's long call on the flute.
const matras = { step: 1 / 3 };
const tanpura = drone();
const khemta = bols(
  'dha! te dhin na te na ta te dhin na te na | dha! te dhin na te na ta [ti te] ghe na ghe na',
  matras,
);
const ektara = sargam('S:2 S? S:3 S:2 S? D,>S:3', { ...matras, octave: -1 });
const anklets = drums({ jingleBells: 'x..o.ox..o.o' });
const setOut = 'P, D, S R:2 m (m)G:2 G? G R S | R n, D, P,:2 D, S:2 S? S S? S?';

const road = {
  dotara: sargam(
    `${setOut} | P, D, S R:2 m P:2 P? D P m | G R S R:2 m G:2 G? G G? G? |
     R m P D:2 n D P m G:2 R | S R G S n, D, P, D, R S:3`,
    matras,
  ),
  ektara,
  tabla: khemta,
  anklets,
  tanpura,
};

const river = {
  dynamic: 'f mf',
  flute: sargam(`P>D >S':3~ | - [R' G' R'] S'>n >D | >P:2~ [D P m] >G | [R m G] >R >S:2~`),
  dotara: sargam('@mp S:4 | .:4 | .:4 | .:3 [P, D, S]'),
  ektara: sargam('S,:2 D,,>S,:2'),
  tanpura,
};

const fair = {
  dynamic: 'f',
  flute: sargam(
    `P D S' R':2 m' >G':4~ R' S' | R' n D P:2 D >S':4~ .:2 | .:12 | D:2 n:2 D:2 P m G >m:3~ |
     .:12 | R m P D:2 n D P m >G:3~ | S R G S:2 R (m)G:2 R >S:3~ | .:12`,
    matras,
  ),
  dotara: sargam(
    `@p S P, S R P, R G P, G G R S | R P, R P,:2 D, S P, S @mf S R m | P:2 D:2 P:2 m G R G:3 | @p m D, m m D, m S P, S m:3 |
     @mf G:2 m:2 G:2 R S n, D,:3 | @p R D, R m D, m S P, S G:3 | S P, S S P, S G:2 R S:3 | @mf S R G S n, D, P, [P, P,] D, S n, D,`,
    matras,
  ),
  ektara,
  tabla: bols(
    'dha! [ti te] dhin na ghe na dha [ti te] dhin na ghe na | dha! . dhin . dha . ta [ti te] ghe na [ti ra] [ki te]',
    matras,
  ),
  anklets: drums({ jingleBells: 'xooxooxooxoo', triangle: 'o.o.' }),
  tanpura,
};

const shade = {
  dotara: sargam('P,+S:4!'),
  flute: sargam('S:4~'),
  ektara: sargam('(D,,)S,:4'),
  tabla: bols('dha!:4'),
  anklets: drums({ jingleBells: 'x' }),
  tanpura,
};

export default piece({
  name: 'One-String Wanderer',
  moods: ['warm', 'hopeful', 'playful'],
  tags: ['baul', 'bengali', 'raga jhinjhoti', 'khemta', 'village', 'travel'],
  bpm: 84,
  sa: 'C4',
  raga: 'S R G m P D n',
  space: 'room',
  reverbDb: -8,
  parts: {
    dotara: { instrument: 'banjo', role: 'lead', pan: 0.3, lowpassHz: 2500 },
    flute: { instrument: 'flute', role: 'lead', pan: -0.3, db: -1, reverb: 1.5 },
    ektara: { instrument: 'steel guitar', role: 'chords', pan: -0.35, db: -2 },
    tabla: { instrument: 'tabla', role: 'drums', db: 2 },
    anklets: { instrument: 'hand percussion', role: 'percussion', pan: 0.4, db: -1 },
    tanpura: { instrument: 'tanpura', role: 'drone', db: -4 },
  },
  bed: [road, river, fair],
  intro: [
    {
      ...road,
      dotara: sargam(`${setOut} | R m P D P m G R S n, D, P,`, matras),
      flute: sargam(".:4 | .:2 P>D >S' | n>D:2 P>m G>R"),
    },
    shade,
  ],
  outro: [
    {
      ...road,
      slowTo: 0.82,
      dotara: sargam('P, D, S R:2 m (m)G:2 G? G R S | . G R D, S! G R D, S! G R D,', matras),
      tabla: bols('dha! te dhin na te na ta te dhin na te na | . na ti te dha! na ti te dha! na ti te', matras),
    },
    shade,
  ],
  sting: [
    {
      ...shade,
      dotara: sargam('P, D, S R:2 m S+G:6!', matras),
      flute: sargam(".:2 (D)S':2~"),
      tabla: bols('dha te dhin na ti te dha!:6', matras),
    },
  ],
});
