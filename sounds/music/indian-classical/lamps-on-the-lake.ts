import { bols, drone, piece, sargam } from '../../render/score';

// Raga Yaman, for early evening, on the santoor in ektaal (twelve beats, written as two bars). Its phrases rise from low
// Ni and step around Sa and Pa. A santoor cannot slide, so long notes are kept alive by the bounce of the mallets.
const tanpura = drone();
const ektaal = bols('dhin! dhin [dha ge] [ti ra ki te] tu na | kat ta [dha ge] [ti ra ki te] dhi na');

const gat = {
  dynamic: 'mp mf',
  santoor: sargam(`G! [G? G? G? G?] R [N, R] S [S? S?] | N, D, [N, R] G [M G] R |
                   G! [M D] N [N? N? N? N?] D P | [M D] P [M R] G [N, R] S |
                   [N, R] [G M] P! [P? P? P? P?] R G | R [R? R?] S [N, D,] N, R`),
  tabla: ektaal,
  tanpura,
};

const antara = {
  cello: sargam(`G M>D N >S':3~ | N>R' G' >R' S':2~ N>D | N:2~ D>P M>G:2 >R | G>M >P R:2~ >S:2~`, { octave: -1 }),
  santoor: sargam(`@p G .:3 [S' N] [D N] | .:4 [S' S'] . | . [N N] .:2 [M G] . | .:4 [N, R] [G M]`),
  tabla: bols('@mp dhin dhin dha . tu na | kat ta dha [ti te] dhi na'),
  tanpura,
};

const jhala = {
  dynamic: 'mf f',
  santoor: sargam(
    `N! S? S? D! S? S? N! S? S? R'! S? S? G'! S? S? R'! S? S? | S'! S? S? N! S? S? D! S? S? P! S? S? M D N D P M |
     G! S? S? M! S? S? D! S? S? N R' G' R' S' N D P M | P M R G!:3 P M R G!:3 P M R N, - R`,
    { step: 1 / 3 },
  ),
  tabla:
    bols(`[dha! ti te] [dhin . na] [dha ti te] [dhin . na] [tu . na] [ke ti te] | [ta ti te] [tin . na] [dha ti te] [dhin . na] [dha ge na] [dha ti te] |
               [dha! ti te] [dhin . na] [dha ti te] [dha ge na] [dha ge na] [dha ti te] | [dha ti te] dha! [dha ti te] dha! [dha ti te] [dha . ge]`),
  tanpura,
};

const sam = { santoor: sargam('S,+G!:6'), tabla: bols('dha!:6'), tanpura };

export default piece({
  name: 'Lamps on the Lake',
  moods: ['hopeful', 'calm', 'bright'],
  tags: ['hindustani', 'raga yaman', 'ektaal', 'evening', 'shimmering', 'kashmir'],
  bpm: 96,
  beatsPerBar: 6,
  sa: 'C#4',
  raga: 'S R G M P D N',
  space: 'hall',
  parts: {
    santoor: { instrument: 'santoor', role: 'lead', pan: 0.15 },
    cello: { instrument: 'cello', role: 'lead', pan: -0.3, db: -1 },
    tabla: { instrument: 'tabla', role: 'drums', pan: -0.1, db: 1 },
    tanpura: { instrument: 'tanpura', role: 'drone', pan: 0.2 },
  },
  bed: [gat, antara, jhala],
  intro: [
    {
      santoor: sargam(`[N, R] G! [G? G? G? G?] [M D] N [D P] | [M D N] [R' S' N] [D P M] G R [N, R]`),
      tabla: ektaal,
      tanpura,
    },
    sam,
  ],
  outro: [
    {
      slowTo: 0.8,
      santoor: sargam(`[G' R'] [S' N] [D P] [M G] R [R? R? R? R?] | [G R] [N, R] S! [N, R] S! [N, R]`),
      cello: sargam('N:2~ >D P >M >G | R:2~ >S:4~', { octave: -1 }),
      tabla: bols('dhin dhin [dha ge] [ti ra ki te] tu na | kat [ti ra ki te] dha! [ti ra ki te] dha! [ti ra ki te]'),
      tanpura,
    },
    { ...sam, santoor: sargam('S,+S!:6') },
  ],
  sting: [{ santoor: sargam("[N, R G] [M D N] S+S'!:4"), tabla: bols('[dha ti te] [dha ti te] dha!:4'), tanpura }],
});
