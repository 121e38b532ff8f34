import { bols, drone, piece, sargam } from '../../render/score';

// Carnatic raga Bilahari in adi tala (eight beats, written as two bars). It climbs by five notes, S R G P D, and comes
// down by all seven. As in a kriti, the opening line returns more ornamented, and then the players trade swaras.
const tanpura = drone();
const halves = { step: 1 / 2 };
const sarvalaghu = bols('thom! . nam dheem . nam dheem nam | tha . nam dheem . nam [ki te] [tha ka]', halves);

const pallavi = {
  violin: sargam(
    `P:2 (P)G P (S')D:2~~ S':2 | S'>N >D P:2 m>G R:2~~ S | [S R] G [P G] P D [S' R'] S':2 | [S' N] D [P D] P [m G] R~~ G:2 |
     R [S N,] D,:2~~ S:2 R G | P [m G] R [G R] S:3~ .`,
    halves,
  ),
  tabla: sarvalaghu,
  tanpura,
};

const anupallavi = {
  dynamic: 'mp',
  flute: sargam(
    `G P (S')D:2~~ S':4~ | S' R' G':2 m'>G' >R' S':2 | R' [S' N] D:2~~ P D>S' N >D | P:2 m>G >R G:3~ .`,
    halves,
  ),
  violin: sargam('@p S:4~ | G:2 >P:2~ | P:4~ | .:2 S:2~'),
  tabla: bols('thom . din din | tha . din [nam nam]'),
  tanpura,
};

const quarters = { step: 1 / 4 };
const swaras = {
  dynamic: 'mf f',
  violin: sargam(
    `S R G P D:2 P:2 m G R G P:4 | .:16 | G P D S' N D P:2 .:8 | P D S' R' .:4 S' N D P .:4 |
     G' R' S' N D:2 R' S' N D P:2 S' N D P | m G R S:3 m G R S:3 S R G:2`,
    quarters,
  ),
  flute: sargam(
    `.:16 | G P D S' R':2 S':2 N D P D S':4 | .:8 D S' R' G' R' S' D:2 | .:4 G' R' S':2 .:4 m G R:2 |
     @mp G' R' S' N D:2 R' S' N D P:2 S' N D P | m' G' R' S':3 m' G' R' S':3 .:4`,
    quarters,
  ),
  tabla: bols(
    `dha! . ki te dhi . nam . tha ka di mi dha . nam . | dha . ki te dhi . nam . tha ka di mi dha . nam . |
     dha . ki te dhi . nam . dha . ki te dhi . nam . | dha ka di mi nam ka di mi dha ka di mi nam ka di mi |
     dha di ki te thom . dha di ki te thom . tha ka di mi | tha ki te dha! . . tha ki te dha! . . tha ka di mi`,
    quarters,
  ),
  tanpura,
};

const samam = { violin: sargam('S:4~'), flute: sargam("S':4~"), tabla: bols('dha!:4'), tanpura };

export default piece({
  name: 'Mylapore Morning',
  moods: ['bright', 'energetic', 'hopeful'],
  tags: ['carnatic', 'raga bilahari', 'adi tala', 'south indian', 'chennai', 'festive'],
  bpm: 78,
  sa: 'Eb4',
  raga: 'S R G m P D N',
  space: 'chamber',
  parts: {
    violin: { instrument: 'violin', role: 'lead', pan: 0.3, lowpassHz: 5000 },
    flute: { instrument: 'flute', role: 'lead', pan: -0.3, db: -1 },
    tabla: { instrument: 'tabla', role: 'drums', db: 2 },
    tanpura: { instrument: 'tanpura', role: 'drone' },
  },
  bed: [pallavi, anupallavi, swaras],
  intro: [
    {
      violin: sargam(
        `P:2 (P)G P (S')D:2~~ S':2 | S'>N >D P:2 m>G R:2~~ S | [S R] [G P] [D S'] [N D] [P m] [G R] G R`,
        halves,
      ),
      flute: sargam(`.:8 | .:8 | .:4 G P (S')D:2~~`, halves),
      tabla: bols(
        'thom! . nam dheem . nam dheem nam | tha . nam dheem . nam dheem nam | dha [ki te] dha [ki te] [tha ka] [di mi] [tha ka] [di mi]',
        halves,
      ),
      tanpura,
    },
    samam,
  ],
  outro: [
    {
      slowTo: 0.85,
      violin: sargam(`P:2 (P)G P (S')D:2~~ S':2 | [N D] [P m] [G R] S [G R] S [G R] [N, D,]`, halves),
      flute: sargam(`.:8 | .:2 [G' R'] S' [G' R'] S' [G' R'] [N D]`, halves),
      tabla: bols(
        'thom! . nam dheem . nam dheem nam | [tha ka] [di mi] [ki te] dha! [ki te] dha! [ki te] [tha ka]',
        halves,
      ),
      tanpura,
    },
    samam,
  ],
  sting: [
    {
      violin: sargam(`[P G] P (S')D~~ S':4~ .`, halves),
      tabla: bols('thom [ki te] [tha ka] dha!:5', halves),
      tanpura,
    },
  ],
});
