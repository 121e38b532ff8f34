import { bols, drone, piece, sargam } from '../../render/score';

// A meditation in raga Malkauns, which has no Pa and rests on Ma. A bamboo flute breathes one phrase to a bar over the
// drone and a bell; a slow jhaptaal (2 + 3 + 2 + 3, written as two bars) then carries it up, with a santoor in ripples.
const tanpura = drone('m');
const earth = sargam('S,,:5');
const jhaptaal = bols('dhi! na dhi dhi na | ti na dhi dhi [na ke]');

const breathing = {
  dynamic: 'mp',
  flute: sargam('@f . n,>S >m:3~ | (m)g:1.5~~ >m:.5 g>S:2 . | . n,>d, >n, >S:2~ | g>m >d >m:2~ .'),
  bell: sargam('S:5 | .:5 | m,:5 | .:5'),
  earth,
  tanpura,
};

const rising = {
  dynamic: 'mp mf',
  flute: sargam(
    `(m)g >m (n)d:3~~ | n>d >m:3~ . | [g m] [d n] >S':3~ | n>S' >g' >S':2~ . | S'>n >d (n)d>m:2 g | >m:4~ .`,
  ),
  santoor: sargam(`.:5 | .:3 [S g] [m g] | S .:4 | .:3 [S' n] [d n] | .:5 | . [d m] [g m] [g S] [n, d,]`),
  tabla: jhaptaal,
  earth,
  tanpura,
};

const ripples = {
  dynamic: 'f mf',
  santoor: sargam(`[n, S] m [m? m? m? m?] [g m] [d m] | g [g? g? g? g?] [m g] S [n, d,] | [n, S] g S:3`),
  bell: sargam('.:5 | .:5 | .:2 m,:3'),
  tabla: bols('dhi na dhi dhi na | ti na dhi dhi na | dhin:5'),
  tanpura,
};

const stillness = { flute: sargam('S:5~'), santoor: sargam('S,+S:5'), bell: sargam('S:5'), earth, tanpura };

export default piece({
  name: 'Still Water',
  moods: ['calm', 'mysterious'],
  tags: ['meditation', 'yoga', 'raga malkauns', 'jhaptaal', 'night', 'slow'],
  bpm: 62,
  beatsPerBar: 5,
  sa: 'E4',
  raga: 'S g m d n',
  space: 'temple',
  reverbDb: -8,
  parts: {
    flute: { instrument: 'bamboo flute', role: 'lead', pan: -0.15, lowpassHz: 4000 },
    santoor: { instrument: 'santoor', role: 'counter', pan: 0.35 },
    bell: { instrument: 'tubular bells', role: 'sparkle', pan: 0.3, db: 2, lowpassHz: 2000 },
    tabla: { instrument: 'tabla', role: 'drums', db: -1 },
    earth: { instrument: 'warm pad', role: 'bass', db: -5, lowpassHz: 400 },
    tanpura: { instrument: 'tanpura', role: 'drone', pan: -0.25, db: 1 },
  },
  bed: [breathing, rising, ripples],
  intro: [
    {
      flute: sargam('n,>S >m:3~ d>m | (m)g:1.5~~ >m:.5 >g >n, .'),
      santoor: sargam('.:5 | .:3 [m g] [d, n,]'),
      bell: sargam('S:5 | .:5'),
      earth,
      tanpura,
    },
    stillness,
  ],
  outro: [
    {
      dynamic: 'mf mp',
      slowTo: 0.8,
      flute: sargam('n>d >m (m)g [>m g] n,'),
      tabla: bols('ti na dhi dhi na'),
      earth,
      tanpura,
    },
    { ...stillness, dynamic: 'mp', tabla: bols('dhin:5') },
  ],
  sting: [{ ...stillness, flute: sargam('n,>S (g)m:4~') }],
});
