import { bols, drone, drums, piece, sargam } from '../../render/score';

// A qawwali in raga Kafi over keherwa and hand claps. The harmonium insists on Pa and tumbles to Re, and the party sings
// it back; a violin soars while the drums hold their breath, and the claps double for a closing tihai.
const halves = { step: 1 / 2 };
const tanpura = drone();
const keherwa = bols(
  `dha! ge na ti na ka dhi na | dha! [. ge] na ti na ka dhin [na na] |
   dha! ge na ti na ka dhi na | dha! ge na ti [ti ra] [ki te] [dha ge] [na dha]`,
  halves,
);
const claps = drums({ clap: 'X.x.' });
const bellows = sargam('S,+P,:4');
const plea = '. P P [m P] (n)D:2 P m | (m)g:2 R g (P)m:2 [g R] S';

const call = {
  harmonium: sargam(`${plea} | . R R [S R] (m)g:2 m P | [m g] R n, R S:3 .`, halves),
  bellows,
  tabla: keherwa,
  tanpura,
};

const response = {
  ...call,
  dynamic: 'f',
  harmonium: sargam(
    `${plea} | . m m [P D] (S')n:2 D P | [D P] m g m P:3 . |
     . S' S' [n S'] (g')R':2 S' n | (n)D:2 P D (S')n:2 [D P] m | . P P [m P] (n)D P m g | R g [m g] R S:3 .`,
    halves,
  ),
  party: sargam(
    `. P P P D:2 P m | g:2 R g m:2 R S | . m m P n:2 D P | P m g m P:3 . |
     . S' S' S' R':2 S' n | D:2 P D n:2 P m | . P P P D P m g | R g m R S:3 .`,
    { ...halves, octave: -1 },
  ),
  claps,
};

const soaring = {
  dynamic: 'mf f',
  violin: sargam(`m>P [D n] >S':2~ | -:2 [R' g'] >R' | S'>n D>P (D)n:2~ | >D >P:3~ | [m P] [D P] m>g:2 | >R:3~ .`),
  harmonium: sargam(`@p .:4 | .:4 | .:4 | .:2 [n D P m] P | .:4 | @mf .:2 [S R g m] [P D n S']`),
  bellows,
  tabla: bols('dha!:4 | .:4 | ge?:4 | .:4 | ge?:4 | .:2 [ti ra ki te] [ta ka ti ra]'),
  tanpura,
};

const rapture = {
  dynamic: 'f ff',
  harmonium: sargam(
    `S'! S' [n S'] D n! n [D n] P | D! D [P D] m P:3 . | S'! S' [n S'] R' n! n [D n] P | D! D [P D] m (m)g:2 R:2 |
     ${plea} | [R g] [m P] [g m] [P D] [m P] [D n] [S' n] [D P] | [P m] [g R] S! [P m] [g R] S! [P m] [g R]`,
    halves,
  ),
  party: sargam("S':2 n:2 | D:2 P:2 | S':2 n:2 | D:2 g R | P:2 D:2 | g:2 m:2 | .:4 | .:4", { octave: -1 }),
  bellows,
  tabla: bols(
    `${'dha! [dha ge] na [ti te] na [ke te] dhin [dha ge] | dha! [ge ge] na [ti te] dha [ti te] dhin na | '.repeat(3)}
     [dha ge] [ti te] [dha ge] [ti te] [ta ke] [ti te] [dha ge] [ti te] | [ti ra] [ki te] dha! [ti ra] [ki te] dha! [ti ra] [ki te]`,
    halves,
  ),
  claps: drums({ clap: 'XxXx', tambourine: '.o.o.o.o' }),
  tanpura,
};

const sam = {
  harmonium: sargam('P,+S:4!'),
  party: sargam('S,:4'),
  bellows,
  tabla: bols('dha!:4'),
  claps: drums({ clap: 'X' }),
  tanpura,
};

const settling = { ...call, dynamic: 'f mp', harmonium: sargam('S:4! | -:2 . [R m]'), claps };

export default piece({
  name: 'Courtyard of Roses',
  moods: ['energetic', 'warm'],
  tags: ['qawwali', 'sufi', 'raga kafi', 'keherwa', 'hand claps', 'poetry'],
  bpm: 116,
  sa: 'C4',
  raga: 'S R g m P D n',
  swing: { step: 1 / 4, ratio: 0.56 },
  human: 1.2,
  space: 'chamber',
  parts: {
    harmonium: { instrument: 'harmonium', role: 'lead', pan: 0.2, lowpassHz: 4000 },
    bellows: { instrument: 'harmonium', role: 'pad', pan: -0.3, lowpassHz: 1000 },
    violin: { instrument: 'violin', role: 'lead', pan: -0.3, db: -2, lowpassHz: 3500 },
    party: { instrument: 'soft voices', role: 'counter', pan: -0.2, db: -1 },
    tabla: { instrument: 'tabla', role: 'drums', db: 3 },
    claps: { instrument: 'hand percussion', role: 'percussion', pan: -0.3, db: 5, reverb: 1.6 },
    tanpura: { instrument: 'tanpura', role: 'drone', pan: 0.3, db: -2 },
  },
  bed: [call, response, soaring, rapture, settling],
  intro: [
    {
      ...call,
      dynamic: 'mf f',
      harmonium: sargam(`${plea} | . m m [P D] (S')n:2 D P | [S' n] [D P] [n D] [P m] g R n, R`, halves),
      claps,
    },
    sam,
  ],
  outro: [
    {
      ...call,
      dynamic: 'f',
      slowTo: 0.85,
      harmonium: sargam(`${plea} | [P m] [g R] S! [P m] [g R] S! [P m] [g R]`, halves),
      tabla: bols(
        'dha! ge na ti na ka dhi na | dha! ge na ti na ka dhi na | [ti ra] [ki te] dha! [ti ra] [ki te] dha! [ti ra] [ki te]',
        halves,
      ),
      claps: drums({ clap: 'Xxxx | Xxxx | ..X..X..' }),
    },
    sam,
  ],
  sting: [
    {
      ...sam,
      harmonium: sargam("P [m P] (n)D n P+S':4!", halves),
      tabla: bols('dha ge [ti ra] [ki te] dha!:4', halves),
      claps: drums({ clap: 'xxX.' }),
    },
  ],
});
