import { bols, drone, drums, piece, sargam } from '../../render/score';

// A garba in raga Brindavani Sarang, in the six-beat hinch. The shehnai circles Re, Ma and Pa, and three claps close each
// line. A mandolin takes a turn with the dandiya sticks before the circle spins at the top of the octave.
const matras = { step: 1 / 3 };
const tanpura = drone();
const hinch = bols(
  'dha! . ge dhin na na | ta . ke dhin na na | dha! . ge dhin na na | dha! [ti te] dha [ti te] dha [ti te]',
  matras,
);
const dhol = drums({ surdo: 'X..x.. | ...x.o | X..x.. | x.x.x.' });
const claps = drums({ clap: '. | . | . | x.x.x.' });
const steps = sargam('S:2 . P,:2 . | S:2 . P,:2 S | R:2 . P,:2 . | S:2 P,:2 S:2', { ...matras, octave: -2 });
const circle = "(m)R:2 m P:2 P | (S')n P m (P)m>R:3 | R m R N,:2 R";

const firstRound = {
  shehnai: sargam(
    `${circle} | S:4~ .:2 | (m)R:2 m P:2 N | S':2 N S' n>P:2 | m P n P m R | >P:4~ .:2 |
     (S')n:2 n P:2 m | (n)P:2 P m>R:3 | R m R N,:2 R | S:4~ .:2`,
    matras,
  ),
  tabla: hinch,
  dhol,
  claps,
  bass: steps,
  tanpura,
};

const dandiya = {
  dynamic: 'mf f',
  mandolin: sargam(
    `P, N, S R [R R] S | N, S R m [m m] R | P m R m R S | N, [N, N,] R S:3 |
     P, N, S R [R R] m | R m P n [n n] P | m n P m R m | P [P P] [P P] P:3 |
     n P m P m R | m R S R S N, | S R m R m P | m P N P N [N N]`,
    matras,
  ),
  tabla: bols('dhi . na tin . na | ta . na tin [ti te] na', matras),
  claps: drums({ sticks: 'x..x.. | x.xx..' }),
  tanpura,
};

const spinning = {
  dynamic: 'mf f',
  shehnai: sargam(
    `S':5~ N | S' R' S' n>P:3 | m P N S':2 R' | >S':4~ .:2 | (m')R':2 m' R':2 S' | N S' R' S' n>P:2 | m P n P m R | >P:4~ .:2 |
     .:6 | S' n P n P m | .:6 | P m R m R S | ${circle} | S:4~ .:2`,
    matras,
  ),
  mandolin: sargam(
    `${'@mp S+P . S S+P . S | '.repeat(8)} @f R' S' N S' n P | .:6 | n P m P m R | .:6 | ${circle} | S:6`,
    matras,
  ),
  tabla: bols('dha! [ti te] na dhin na [dha ge] | dha [ti te] na dhin [na na] [ti te]', matras),
  dhol: drums({ surdo: 'X.ox.o | X.ox.o | X.ox.o | X.X.X.' }),
  claps: drums({ clap: '.x | .x | .x | x.x.x.', jingleBells: 'x.ox.o' }),
  bass: steps,
  tanpura,
};

const drummers = { dynamic: 'f mf', tabla: hinch, dhol, claps, tanpura };

const lamp = {
  shehnai: sargam('(R)S:2~'),
  mandolin: sargam("S+P+S':2"),
  tabla: bols('dha!:2'),
  dhol: drums({ surdo: 'X' }),
  claps: drums({ clap: 'x', jingleBells: 'x' }),
  bass: sargam('S,,:2'),
  tanpura,
};

export default piece({
  name: 'Nine Nights',
  moods: ['bright', 'energetic'],
  tags: ['garba', 'dandiya', 'gujarati', 'navratri', 'festival', 'raga brindavani sarang'],
  bpm: 104,
  beatsPerBar: 2,
  sa: 'E4',
  raga: 'S R m P n N',
  space: 'outdoors',
  parts: {
    shehnai: { instrument: 'shehnai', role: 'lead', pan: -0.2, db: -2, lowpassHz: 2400 },
    mandolin: { instrument: 'mandolin', role: 'counter', pan: 0.4, db: 1 },
    tabla: { instrument: 'tabla', role: 'drums', pan: 0.1, db: 2 },
    dhol: { instrument: 'hand percussion', role: 'drums' },
    claps: { instrument: 'hand percussion', role: 'percussion', pan: -0.35, db: 3 },
    bass: { instrument: 'upright bass', role: 'bass', db: -2 },
    tanpura: { instrument: 'tanpura', role: 'drone', pan: 0.25 },
  },
  bed: [firstRound, dandiya, spinning, drummers],
  intro: [
    {
      ...firstRound,
      shehnai: sargam(`${circle} | S:4~ .:2 | (m)R:2 m P:2 N | S':2 N S' n>P:2 | m P n P m R | m:2 P:2 N:2`, matras),
    },
    { ...lamp, shehnai: sargam("S':2~") },
  ],
  outro: [
    {
      ...firstRound,
      slowTo: 0.8,
      shehnai: sargam(`${circle} | (P)m:2 (m)R:2 N,:2`, matras),
      mandolin: sargam(`${circle} | m:2 R:2 N,:2`, matras),
    },
    lamp,
  ],
  sting: [
    { bars: 1, shehnai: sargam('(m)R:2 m P:2 N', matras), tabla: hinch, dhol, tanpura },
    { ...lamp, shehnai: sargam("S':2~") },
  ],
});
