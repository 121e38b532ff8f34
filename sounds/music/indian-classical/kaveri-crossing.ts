import { bols, drone, piece, sargam } from '../../render/score';

// Carnatic raga Abhogi in khanda chapu, a quick cycle of 2 + 3. The raga has no Pa, so the tanpura is tuned to Ma, and its
// Ga is always leaned on from Ma. A slide guitar plays in the manner of a chitravina, with a drumless tanam in the middle.
const tanpura = drone('m');
const chapu = bols('dha! . dhi nam . | thom nam dhi nam [ki te] | dha . dhi nam . | tha ka din [tha ka] [di mi]');

const pallavi = {
  slide: sargam(`D,:2 S R:2 | (m)g:2 >m g >R | S:2 R [g R] S | R>S >D,:4~ |
                 D,:2 S R (m)g | m:2 (S')D:3~ | m>D >m (m)g >R g | R>S:4~ .`),
  tabla: chapu,
  tanpura,
};

const anupallavi = {
  dynamic: 'mf f',
  viola: sargam(`(m)g:2 m (S')D:2 | S':5~ | D S' R' (m')g' >R' | S':2 >D:3~ |
                 m D S' [R' S'] D | m:2 D>m (m)g:2 | R g m [g R] S | R:4~~ .`),
  slide: sargam(`@mp S:5 | . . [m D] S' D | .:5 | . . [S R] g m | .:5 | .:5 | .:5 | . . [g R] S D,`),
  tabla: bols('dha! [ki te] dhi nam nam | dha nam dhi [tha ka] [di mi]'),
  tanpura,
};

const tanam = {
  dynamic: 'mp',
  slide: sargam(`m,! m,? D,! D,? S? | D,! S? R! R? S? | R>g R? S! D,? S? | m,>D, D,? S:3~ |
                 R! R? (m)g! g? m? | D>m m? (m)g! R? S? | R>g >R S D, m, | D,>S:4~ .`),
  tanpura,
};

const korvai = {
  dynamic: 'f mf',
  slide: sargam(`D,:2 S R:2 | (m)g:2 >m g >R | [S R] [g m] D [m D] S' | [R' S'] [D m] D [m g] R |
                 [S' D] [m g] R S:2 | [D m] [g R] S D,:2 | [m g] R [m g] R [m g] | R>S:3~ . .`),
  viola: sargam(
    `@mp .:5 | .:5 | m:5~ | D:5~ | [S' D] [m g] R S:2 | [D m] [g R] S D,:2 | [m g] R [m g] R [m g] | R>S:3~ . .`,
  ),
  tabla: bols(`dha! . dhi nam . | thom nam dhi nam [ki te] | dha [ki te] dhi nam nam | dha nam dhi [tha ka] [di mi] |
               [tha ka] [di mi] nam dha! . | [tha ka] [di mi] nam dha! . | [ki te] dha! [ki te] dha! [ki te] | dha! . . [tha ka] [di mi]`),
  tanpura,
};

const samam = { slide: sargam('S:5~'), viola: sargam('@mp S:5~'), tabla: bols('dha!:5'), tanpura };

export default piece({
  name: 'Kaveri Crossing',
  moods: ['serious', 'mysterious', 'warm'],
  tags: ['carnatic', 'raga abhogi', 'khanda chapu', 'south indian', 'river', 'journey'],
  bpm: 168,
  beatsPerBar: 5,
  sa: 'B3',
  raga: 'S R g m D',
  space: 'chamber',
  reverbDb: -9,
  parts: {
    slide: { instrument: 'slide guitar', role: 'lead', pan: -0.2 },
    viola: { instrument: 'viola', role: 'lead', pan: 0.35, db: -2 },
    tabla: { instrument: 'tabla', role: 'drums', db: 1 },
    tanpura: { instrument: 'tanpura', role: 'drone', pan: 0.1 },
  },
  bed: [pallavi, anupallavi, tanam, korvai],
  intro: [
    { ...pallavi, slide: sargam(`D,:2 S R:2 | (m)g:2 >m g >R | [S R] [g m] D S':2 | [D m] [g R] (m)g R:2`) },
    samam,
  ],
  outro: [
    {
      ...pallavi,
      slowTo: 0.8,
      slide: sargam(`S':2 >D m:2 | (m)g:2 >m g >R | [m g] R [m g] R [m g] | R S D,:3~`),
    },
    samam,
  ],
  sting: [{ slide: sargam('D, S R (m)g >R'), tabla: bols('dha . dhi [tha ka] [di mi]'), tanpura }, samam],
});
