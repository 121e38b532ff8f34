import { bols, drone, drums, piece, sargam } from '../../render/score';

// A walking kirtan in raga Bhairavi, in dadra (two beats of three). A viola leads each line, leaning from Pa onto komal
// Dha, and voices and a sitar repeat it. The lines get shorter and the cymbals quicker, until one voice is left.
const matras = { step: 1 / 3 };
const below = { ...matras, octave: -1 };
const tanpura = drone();
const dadra = bols('dha! dhin na dha tin na | dha! dhin na dha tin [na ke]', matras);
const firstLine = 'S P:2 P >d P | m>g:2 m P:3~ | g m P (m)g:2 >r | >S:5~ .';
const secondLine = "g m d n >S':2 | S' >r' S' n>d:2 >P | P n d P>m g m | (g)r:2 >S:3~ .";

const lead = (line: string) => ({ dynamic: 'mp mf', viola: sargam(line, matras), tabla: dadra, tanpura });

const follow = (line: string) => ({
  voices: sargam(line, below),
  sitar: sargam(line, matras),
  tabla: dadra,
  cymbals: drums({ triangle: 'x..x..', mutedTriangle: '..o..o' }),
  drum: drums({ surdo: 'x.' }),
  tanpura,
});

const dancing = {
  dynamic: 'mf f',
  viola: sargam(
    `P S':2 S' >r' S' | .:6 | n g':2 r' >S' n | .:6 | S' n d .:3 | d P m .:3 | g m P d n r' | S':6~`,
    matras,
  ),
  voices: sargam(`.:6 | P S':2 S' r' S' | .:6 | d n:2 d P:2 | .:3 n d P | .:3 P m g | g m P d n r' | S':6`, below),
  sitar: sargam(
    `S .:5 | P S' [S'? S'?] S' r' S' | .:6 | d n [n? n?] d P [P? P?] | .:3 n d P | .:3 P m g |
     [g g] [m m] [P P] [d d] [n n] [r' r'] | S':6!`,
    matras,
  ),
  tabla: bols(
    `${'dha! [dhin na] [dha ge] dha [tin na] [ti te] | '.repeat(6)} [dha ge] [ti te] [dha ge] [ti te] [dha ge] [ti te] | dha!:6`,
    matras,
  ),
  cymbals: drums({ triangle: `${'xx | '.repeat(7)} X`, jingleBells: `${'xooxoo | '.repeat(7)} x` }),
  drum: drums({ surdo: `${'X.ox.. | '.repeat(7)} X` }),
  tanpura,
};

const alone = {
  dynamic: 'mf mp',
  viola: sargam('.:2 n >d:2 >P | m>g:3 >m:2 g | >r:4~ n, r | >S:4~ .:2', matras),
  tanpura,
};

const arrival = {
  viola: sargam('S:2~'),
  voices: sargam('S,+P,:2'),
  sitar: sargam('S,+S:2'),
  tabla: bols('dha!:2'),
  cymbals: drums({ triangle: 'x' }),
  drum: drums({ surdo: 'x' }),
  tanpura,
};

export default piece({
  name: 'Pilgrim Steps',
  moods: ['warm', 'serious', 'sad'],
  tags: ['kirtan', 'chant', 'raga bhairavi', 'dadra', 'call and response', 'pilgrimage'],
  bpm: 60,
  beatsPerBar: 2,
  sa: 'B3',
  raga: 'S r g m P d n',
  space: 'hall',
  parts: {
    viola: { instrument: 'viola', role: 'lead', pan: -0.25, db: -1, lowpassHz: 3500 },
    voices: { instrument: 'soft voices', role: 'lead', pan: 0.15, db: -2 },
    sitar: { instrument: 'sitar', role: 'counter', pan: 0.4 },
    tabla: { instrument: 'tabla', role: 'drums', db: 1.5 },
    drum: { instrument: 'hand percussion', role: 'drums', db: -4 },
    cymbals: { instrument: 'hand percussion', role: 'percussion', pan: -0.4 },
    tanpura: { instrument: 'tanpura', role: 'drone', pan: 0.1 },
  },
  bed: [lead(firstLine), follow(firstLine), lead(secondLine), follow(secondLine), dancing, alone],
  intro: [lead('S P:2 P >d P | m>g:2 m P:3~'), follow('P n d P>m g m | P m g r:2 n,'), arrival],
  outro: [{ ...follow('S P:2 P >d P | m>g:2 m P m g | (g)r:3 n,:2 r'), slowTo: 0.75 }, arrival],
  sting: [
    {
      ...arrival,
      viola: sargam('S [P d] m P:3~', matras),
      sitar: sargam('S [P d] m S+P:3', matras),
      tabla: bols('dha [ti ra] [ki te] dha!:3', matras),
      cymbals: drums({ triangle: '.x' }),
    },
  ],
});
