import { accompany, bols, drone, drums, piece, sargam, sustain } from '../../render/score';

// A seventies film caper in raga Kirwani on A. A twanging guitar slides from Pa to komal Dha over bongos and brass stabs;
// then, as such songs do, the band drops into keherwa on the tabla and the massed violins sweep in.
const eighths = { step: 1 / 2 };
const chop = accompany('D* . U* D!* . U* D* U* D* . U* D!* . U* D!* .', { step: 1 / 4, around: 'C4' });
const prowl = accompany('B:3 B* F:2 O:2* B:3 B* F:2 A:2', { step: 1 / 4 });
const cabaret = drums({ kick: 'x..xx...', rim: '.x.x', hat: 'xoxoxoxo' });
const bongos = drums({
  highBongo: 'x.ox..xo.ox.x... | x.ox..xoxxxx....',
  lowBongo: '....x.........xo | ....x.......xxxx',
});
const hook = '. S [g R] S P:2 P>d P* | . [m P] m g (g)R N, S:2~';

const mukhda = {
  chords: 'Am | E7 - - Am | Dm | E7 | Am | E7 - - Am | F Dm | E7',
  guitar: sargam(
    `${hook} | . m [d P] m S':2 S'>R' S'* | N:3~ .:5 | ${hook} | . g [d P] d m:2 [g R] S | R>g R N,:2~ .:4`,
    eighths,
  ),
  brass: accompany('.:8 | .:8 | .:8 | .:3 X!* . X* X!:2 | .:8 | .:8 | .:8 | .:8', {
    ...eighths,
    around: 'E4',
    voices: 3,
  }),
  violins: sargam('.:4 | .:4 | .:4 | .:4 | .:4 | .:4 | .:4 | .:2 [P, d, N, S] [R g m P]', { octave: 1 }),
  rhythm: chop,
  bass: prowl,
  kit: cabaret,
  bongos,
};

const antara = {
  chords: 'Dm | Am | F | E | Dm | Am/C | Bm7b5 | E7',
  dynamic: 'mf f',
  violins: sargam(
    `d:3 P m:2 g m | P:3 >g S:4 | S R g:2 (P)m g R S | R:3 >N, P,:4 |
     m, d, S m (P)m:2 g R | g:3 R S:2 N, S | R m g R S:2 d, S | N,:4 [P m] [g R] [S N,] [d, P,]`,
    { ...eighths, octave: 1 },
  ),
  rhythm: accompany('1 3 2 4 1 3 2 4', { ...eighths, pedal: true }),
  bass: accompany('B:3 F B:2 .:2', eighths),
  tabla: bols('dha! ge na ti na ka dhi na | dha! ge na [ti te] na [ke te] dhin [na na]', eighths),
  tanpura: drone(),
};

const tailing = {
  chords: 'Am | Am | F | E7',
  dynamic: 'mp f',
  guitar: sargam(
    'S,* S,* [g, R,] S,* .:4 | S,* S,* [g, R,] S,* .:2 P,>d, P,* | d,* d,* [S N,] d,* .:4 | P,* .:7',
    eighths,
  ),
  brass: accompany('.:5 X!* .:2 | .:8 | .:5 X!* . X* | X!* .:3 X:4<', { ...eighths, around: 'E4', voices: 3 }),
  bass: accompany('B* B* . B* .:4', eighths),
  bongos,
};

const finale = {
  ...mukhda,
  dynamic: 'f',
  guitar: sargam(
    `${hook} | . m [d P] m S':2 R'>g' R'* | N:3~ .:5 | . S' [g' R'] S' P:2 P>d P* | . [m P] m g (g)R N, S:2~ |
     [d d] [d d] [P P] [P P] [m m] [m m] [g g] [g g] | R* N,* P,:2~ .:4`,
    eighths,
  ),
  violins: sargam("@mp S':4 | N:3 S' | d:4 | P:2 .:2 | g':4 | R':3 S' | S':2 d:2 | N:2 .:2"),
  kit: drums({ kick: 'x..xx...', snare: '.x.x | .x.x | .x.x | ....x.....xoxoxx', tambourine: 'oxoxoxox' }),
};

const freeze = {
  chords: 'Am',
  guitar: sargam('S:4~'),
  violins: sargam("S':4"),
  brass: accompany('X! .:3', { around: 'E4', voices: 3 }),
  rhythm: sustain('D'),
  bass: sustain('B'),
  kit: drums({ kick: 'X', crash: 'o' }),
};

export default piece({
  name: 'Marine Drive Nights',
  moods: ['energetic', 'mysterious', 'playful'],
  tags: ['filmi', 'bollywood', 'retro', 'seventies', 'raga kirwani', 'caper', 'mumbai'],
  bpm: 124,
  sa: 'A3',
  raga: 'S R g m P d N',
  space: 'chamber',
  colour: { lowpassHz: 9000 },
  parts: {
    guitar: { instrument: 'electric guitar', role: 'lead', pan: 0.2, echoBeats: 0.5 },
    violins: { instrument: 'strings', role: 'lead', pan: -0.2, db: -2, lowpassHz: 4000 },
    brass: { instrument: 'brass', role: 'counter', pan: 0.35, db: -1, lowpassHz: 4500 },
    rhythm: { instrument: 'steel guitar', role: 'chords', pan: -0.45, db: -3 },
    bass: { instrument: 'electric bass', role: 'bass' },
    kit: { instrument: 'jazz drums', role: 'drums', db: -2 },
    bongos: { instrument: 'hand percussion', role: 'percussion', pan: 0.3, db: 6 },
    tabla: { instrument: 'tabla', role: 'drums', db: 1 },
    tanpura: { instrument: 'tanpura', role: 'drone', db: -6 },
  },
  bed: [mukhda, antara, tailing, finale],
  intro: [
    {
      ...mukhda,
      chords: 'Am | E7 - - Am | Dm | E7',
      guitar: sargam(`${hook} | . m [d P] m S':2 S'>R' S'* | N:3~ .:5`, eighths),
      violins: sargam('.:4 | .:4 | .:4 | .:2 [N, S R g] [m P d N]'),
    },
    freeze,
  ],
  outro: [
    {
      ...finale,
      chords: 'Am | E7 - - Am | F Dm | E7',
      guitar: sargam(`${hook} | . g [d P] d m:2 [g R] S | R* N,* . P,* . P,* N,:2`, eighths),
      violins: sargam("@mp S':4 | N:3 S' | S':2 R':2 | @mf [P' m' g' R'] [S' N d P] . N"),
    },
    freeze,
  ],
  sting: [{ chords: 'Am E7', guitar: sargam('S [g R] S P - P>d P* N,', eighths), bass: prowl, bongos }, freeze],
});
