import { bols, drone, piece, sargam } from '../../render/score';

// Raga Ahir Bhairav, for daybreak. An unmetred alap on the sitar opens into a slow tune in rupak, a cycle of 3 + 2 + 2
// that begins without the bass drum. The raga's signature is the climb from low Dha through komal Ni to a swaying komal Re.
const tanpura = drone();
const low = { octave: -1 };
const rupak = bols('tin tin na dhin! na dhin na | tin tin [na ke] dhin! [na na] dhin [ti ra ki te]');

const alap = {
  dynamic: 'mp',
  sitar: sargam(
    `S:1.5 D,:.75 n,:.75 >r:2.5~ S:1.5 | [S'? S'?] r:.5 G:1 >m:2 G>m>G:1 >r:1.5~ | n,>D,:1.5 n, r>S:3 [S'? S'?]:1.5`,
    low,
  ),
  tanpura,
};

const sthayi = {
  flute: sargam(`D, n, >r:2~ S:2~ [r G] | m:3~ [G m] >P [m G] >r | G m (n)D:2~ [n D] P >m | (m)G:2 >r:2~ >S:2~ .`),
  sitar: sargam(`S .:6 | .:7 | .:7 | .:5 [D, n,] [r S]`, low),
  tabla: rupak,
  tanpura,
};

const antara = {
  dynamic: 'mf f',
  sitar: sargam(
    `m [P P] D n>D n S' [S'? S'?] | [D n] r':2 S' [n S'] n>D P | [G m] [P D] [n S'] [r' S'] [n D] [P m] [G m]`,
    low,
  ),
  tabla: bols('tin [tin na] [ti ra ki te] dhin! [na ge] dhin [na ge]'),
  tanpura,
};

const meeting = {
  dynamic: 'mf mp',
  flute: sargam(`S':3~ n>D:2 P >m | [G m] G >r:2~ >S:2~ .`),
  sitar: sargam(`S' .:2 D . P m | .:4 S . [S'? S'?]`, low),
  tabla: bols('tin tin na dhin! na dhin na | tin tin na dhin dha! . .'),
  tanpura,
};

const sam = { flute: sargam('S:4~ .:3'), sitar: sargam('S:7', low), tabla: bols('dha:7'), tanpura };

export default piece({
  name: 'First Light on the Ghats',
  moods: ['calm', 'serious'],
  tags: ['hindustani', 'raga ahir bhairav', 'rupak', 'alap', 'morning', 'meditation'],
  bpm: 84,
  beatsPerBar: 7,
  sa: 'E4',
  raga: 'S r G m P D n',
  space: 'temple',
  reverbDb: -11,
  parts: {
    sitar: { instrument: 'sitar', role: 'lead', pan: -0.25 },
    flute: { instrument: 'bamboo flute', role: 'lead', pan: 0.25 },
    tabla: { instrument: 'tabla', role: 'drums' },
    tanpura: { instrument: 'tanpura', role: 'drone', db: 1.5 },
  },
  bed: [alap, sthayi, antara, meeting],
  intro: [
    {
      sitar: sargam(`D, n, >r:2~ S [r G] m | .:5 [D, n,] r`, low),
      flute: sargam('.:6 [G m] | (n)D:2~ [P m] G >r:3~'),
      tabla: rupak,
      tanpura,
    },
    sam,
  ],
  outro: [
    {
      slowTo: 0.8,
      flute: sargam('[n D] [P m] (m)G >r~ D, n, >r~'),
      sitar: sargam('D m G r D, n, r', low),
      tabla: bols('tin tin na dha [ti te] dha [ti te]'),
      tanpura,
    },
    sam,
  ],
  sting: [{ sitar: sargam("[D n] r' >S':3 .:2", low), tabla: bols('[ti ra ki te] dha:6'), tanpura }],
});
