import { bols, drone, piece, sargam } from '../../render/score';

// Raga Desh, a raga of the rains, in teentaal (a bar is one of its four divisions). It rises by R m P N and falls
// through komal Ni, always sliding from Ma through Ga to rest on Re.
const theka = bols('dha! dhin dhin dha | dha dhin dhin dha | dha tin tin ta | ta dhin dhin [dha ge]');
const tanpura = drone();
const low = { octave: -1 };

const sthayi = {
  dynamic: 'mp mf',
  flute: sargam(`(G)R:2~ [m P] N | S':2~ [R' n] [>D P] | (P)D m>G >R:2~ | [R G] N, S:2~ |
                 (G)R:2~ [m P] [n D] | P:3~ [m P] | [D >m] [G >R] G N, | >S:3~ .`),
  sitar: sargam(`.:4 | .:4 | .:4 | .:2 [. S'?] [S'? S'?] | .:4 | . [R m] P . | .:4 | . [N, S] [R m] [P N]`, low),
  tabla: theka,
  tanpura,
};

const antara = {
  dynamic: 'mf f',
  sitar: sargam(
    `m [m m] P [N N] | S' [S'? S'?] N>S' S' | [N S'] R' m'>G' >R' | [G' N] S':2 [S'? S'?] |
     [P N] [S' R'] n>D P | [m P] [n D] [P D] m>G | [R m] [P N] [S' R'] [n D] | [P D] [m G] [R G] [N, S]`,
    low,
  ),
  tabla: bols(`dha! [dhin na] dhin [dha ge] | dha [ti ra ki te] dhin dha |
               dha [tin na] tin [ta ke] | [ti ra ki te] dhin [dha ge] [na dha]`),
  tanpura,
};

const reply = {
  flute: sargam(`S':3~ [N S'] | R'>n >D P:2~ | [m P] D>m >G >R | (R)G N, >S:2~`),
  sitar: sargam('S .:3 | .:3 [P? P?] | .:4 | .:2 [. S] [N, S]', low),
  tabla: theka,
  tanpura,
};

const sam = { flute: sargam('S:4~'), sitar: sargam("S+S':4", low), tabla: bols('dha!:4'), tanpura };

export default piece({
  name: 'Monsoon Letters',
  moods: ['calm', 'warm', 'hopeful'],
  tags: ['hindustani', 'raga desh', 'teentaal', 'rain', 'longing'],
  bundled: true,
  bpm: 100,
  sa: 'D4',
  raga: 'S R G m P D n N',
  space: 'hall',
  parts: {
    flute: { instrument: 'flute', role: 'lead', pan: -0.2 },
    sitar: { instrument: 'sitar', role: 'lead', pan: 0.3, db: -1.5 },
    tabla: { instrument: 'tabla', role: 'drums', db: 1.5 },
    tanpura: { instrument: 'tanpura', role: 'drone', pan: -0.1 },
  },
  bed: [sthayi, antara, reply],
  intro: [
    {
      flute: sargam(`(G)R:2~ [m P] N | S':2~ [R' n] [>D P] | (P)D m>G >R:2~ | .:2 [R G] N,`),
      sitar: sargam(`S .:3 | .:4 | .:3 [R m] | [P N] [S' n] [D P] [m G]`, low),
      tabla: theka,
      tanpura,
    },
    sam,
  ],
  outro: [
    {
      slowTo: 0.88,
      flute: sargam('[m G] [R N,] S [m G] | [R N,] S [m G] [R N,]'),
      sitar: sargam('[m G] [R N,] S [m G] | [R N,] S [m G] [R N,]', low),
      tabla: bols('[dha ge] [ti ra ki te] dha! [dha ge] | [ti ra ki te] dha! [dha ge] [ti ra ki te]'),
      tanpura,
    },
    sam,
  ],
  sting: [
    {
      flute: sargam(`[R m] [P N] S':2~`),
      sitar: sargam(`R . S+S':2`, low),
      tabla: bols('dha [ti ra ki te] dha!:2'),
      tanpura,
    },
  ],
});
