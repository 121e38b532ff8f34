import { bols, drone, drums, piece, sargam } from '../../render/score';

// A morning bhajan in raga Bhupali, in the eight-beat bhajani theka. The harmonium bows to low Dha before it rises to Ga;
// a flute carries the verse to the upper Sa, and the drums stop while the bells answer.
const halves = { step: 1 / 2 };
const tanpura = drone();
const bhajani = bols(
  `dhin! [. na] dhin [dhin na] tin [. na] tin [tin na] | dhin! [. na] dhin [dhin na] tin [. na] [dha ge] [ti te]`,
  halves,
);
const manjira = drums({ triangle: 'x..x', mutedTriangle: '...o.o..' });
const bowing = 'S:2 D, S R (P)G:3 | G P (D)P G R:3 .';

const refrain = {
  dynamic: 'mp mf',
  harmonium: sargam(
    `${bowing} | R:2 S R G (D)P:2 G | (G)R S D, R S:3 . | G:2 P D (S')D P G P | (G)R S D, R S:4`,
    halves,
  ),
  bellows: sargam('S,+P,:4'),
  bells: sargam("S':4 | .:4 | .:4 | .:3 P | .:4 | .:2 P S'"),
  tabla: bhajani,
  tanpura,
};

const verse = {
  dynamic: 'mf f',
  flute: sargam(
    `P:2 G P D >S':3~ | S' R' (G')R' S' >D:3~ . | D:2 S' R' >G':3~ R' | S' >D P D S':4~ | S' >D P G (D)P:2 G >R | G P G >R >S:3~ .`,
    halves,
  ),
  harmonium: sargam('@p G:4 | G:2 . [P G] | P:4 | G:2 . [D P] | G:2 S:2 | D,:2 S:2'),
  bellows: sargam('S,+P,:4 | S,+D,:4 | S,+P,:4 | S,+P,:4 | S,+P,:4 | S,+P,:4'),
  tabla: bhajani,
  manjira,
  tanpura,
};

const offering = {
  dynamic: 'mp mf',
  bells: sargam('S:4 | .:4'),
  handBells: sargam("S' [D S'] R' G' | .:4 | P [G P] D S' | .:4"),
  harmonium: sargam('.:4 | G [R S] (S)D,:2 | -:2 .:2 | P, D, [S R] [G R]'),
  tanpura,
};

const gathered = {
  ...refrain,
  dynamic: 'f mp',
  harmonium: sargam('S:2 D, S R (P)G:2 P | (G)R S D, R S:2 D, P,', halves),
  flute: sargam("@mp S':2~ >D >P | G >R >S:2~"),
  bells: undefined,
  manjira,
};

const lit = {
  harmonium: sargam('S:4'),
  bellows: refrain.bellows,
  bells: sargam("S+S':4"),
  tabla: bols('dha:4'),
  manjira: drums({ triangle: 'x' }),
  tanpura,
};

export default piece({
  name: 'First Lamp',
  moods: ['calm', 'warm', 'hopeful'],
  tags: ['bhajan', 'raga bhupali', 'reed organ', 'bells', 'morning', 'prayer', 'temple'],
  bpm: 76,
  sa: 'D4',
  raga: 'S R G P D',
  space: 'temple',
  reverbDb: -12,
  parts: {
    harmonium: { instrument: 'harmonium', role: 'lead', pan: -0.15, lowpassHz: 3500 },
    bellows: { instrument: 'harmonium', role: 'pad', pan: -0.25, lowpassHz: 1200 },
    flute: { instrument: 'flute', role: 'lead', pan: 0.3, db: -1 },
    bells: { instrument: 'tubular bells', role: 'sparkle', pan: 0.4, db: 1 },
    handBells: { instrument: 'glockenspiel', role: 'counter', pan: 0.3, reverb: 1.5 },
    tabla: { instrument: 'tabla', role: 'drums', pan: 0.1, db: 1 },
    manjira: { instrument: 'hand percussion', role: 'percussion', pan: -0.45, db: -3 },
    tanpura: { instrument: 'tanpura', role: 'drone', pan: 0.2 },
  },
  bed: [refrain, verse, offering, gathered],
  intro: [
    {
      ...refrain,
      harmonium: sargam(`${bowing} | G P D P (G)R S D, R`, halves),
      bells: sargam("S':4 | .:3 P | .:4"),
      manjira,
    },
    lit,
  ],
  outro: [
    {
      ...gathered,
      slowTo: 0.75,
      harmonium: sargam('S:2 D, S R (P)G:2 P | (P)G:2 R S D,:2 (G)R:2', halves),
      flute: sargam("@mp S':2~ >D >P | G:2~ >R:2"),
    },
    lit,
  ],
  sting: [
    { ...lit, harmonium: sargam('[S D,] [S R] (P)G:2'), bells: sargam(".:2 S':2"), tabla: bols('dhin [ti te] dha:2') },
  ],
});
