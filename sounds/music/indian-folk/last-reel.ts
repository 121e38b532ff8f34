import { accompany, bols, drone, piece, sargam, sustain } from '../../render/score';

// A parting song from a black-and-white film, in raga Shivaranjani and deepchandi (3 + 4 + 3 + 4, written as two bars).
// The violin drops from Dha to komal Ga and cannot leave it; a sitar remembers better days, and the strings break in.
const tanpura = drone();
const deepchandi = bols('dha! dhin - dha dha tin - | ta tin - dha dha dhin [. ge]');
const rolling = accompany('B F 1 2 3 2 B F 1 2 3 4 3 2', { step: 1 / 2, voices: 3, around: 'C#4', pedal: true });
const slowStep = accompany('B:3 B:2 L:2', { bassFrom: 'F#1' });
const parting = 'P D>P:2 (R)g:3~ R | S >D, S (g)R:3~ .';

const farewell = {
  chords: 'C#m | G#sus4 | A#m7b5 | G#sus4 - - C#m - - - | C#m6 | G#sus4 - - C#m - - -',
  dynamic: 'mp mf',
  violin: sargam(`${parting} | R g>P:2 D:2~ P >g | R [g R] D, >S:3~ . | P D>S':2 (P)D:2~ P >g | (g)R:2~ D, >S:3~ .`),
  guitar: rolling,
  bass: slowStep,
  tabla: deepchandi,
  tanpura,
};

const flashback = {
  sitar: sargam(
    `[S R] g [R g] P [P? P?] [D P] g | [R g] R>g S D, [S R] S:2 | [g P] D [P D] S' [S'? S'?] D>S' P | [D P] [g R] [S R] [g P] [R g] [P D] [P D]`,
  ),
  vibes: sargam('S+P:3 g:4 | R+P:3 S:4 | g+D:3 P:4 | R+P:7'),
  tanpura,
};

const platform = {
  chords: 'C#m | A#m7b5 | F#7no5 | G#sus4 | C#m | G#sus4 - - C#m - - -',
  dynamic: 'mf mp',
  strings: sargam(
    `S' R'>S':2 (R')g':3 R' | S' D P (S')D:4 | D S':2 g':2 R' S' | R':3 S' D P:2 | P D>P:2 g:3 R | R:2 D, S:3 .`,
  ),
  violin: sargam('@mp g:3~ P:4~ | g:3~ S:4~ | g:3~ D:4~ | P:3~ R:4~ | .:7 | .:4 [S R] g [R g]'),
  guitar: rolling,
  bass: slowStep,
  tabla: bols('dha! dhin [ti te] dha [dha ge] tin [na ke] | ta tin [ti te] dha [dha ge] dhin [ti ra ki te]'),
  tanpura,
};

const theEnd = {
  chords: 'C#madd9',
  violin: sargam('S:7~'),
  vibes: sargam('g+P:7'),
  guitar: sustain('B+D', { strumSeconds: 0.05 }),
  bass: sustain('B'),
  tabla: bols('dhin:7'),
  tanpura,
};

export default piece({
  name: 'Last Reel',
  moods: ['sad', 'warm', 'calm'],
  tags: ['filmi', 'bollywood', 'raga shivaranjani', 'deepchandi', 'nostalgia', 'farewell'],
  bpm: 112,
  beatsPerBar: 7,
  sa: 'C#4',
  raga: 'S R g P D',
  space: 'hall',
  colour: { wobbleCents: 4, lowpassHz: 7500 },
  parts: {
    violin: { instrument: 'violin', role: 'lead', pan: 0.2, db: -1, lowpassHz: 3500 },
    strings: { instrument: 'strings', role: 'lead', pan: -0.2, lowpassHz: 3500 },
    sitar: { instrument: 'sitar', role: 'lead', pan: 0.3, db: -1 },
    vibes: { instrument: 'vibraphone', role: 'pad', pan: -0.35, db: 1 },
    guitar: { instrument: 'nylon guitar', role: 'chords', pan: -0.4, db: -1 },
    bass: { instrument: 'upright bass', role: 'bass', db: -1 },
    tabla: { instrument: 'tabla', role: 'drums' },
    tanpura: { instrument: 'tanpura', role: 'drone', db: -3 },
  },
  bed: [farewell, flashback, platform],
  intro: [
    {
      ...farewell,
      chords: 'C#m | G#sus4',
      dynamic: 'mf',
      violin: sargam(parting),
      sitar: sargam('.:7 | .:4 [D P] [g R] [S D,]'),
    },
    theEnd,
  ],
  outro: [
    {
      ...farewell,
      chords: 'A#m7b5 | G#sus4',
      dynamic: 'mf mp',
      slowTo: 0.75,
      violin: sargam("S' D>P:2 (R)g:3~ R | P >g >R (g)R:2~ >D,:2"),
      strings: sargam("@p S':7 | P:7"),
    },
    theEnd,
  ],
  sting: [{ ...theEnd, violin: sargam('P D>P (R)g:5~'), tabla: bols('dha [ti te] dhin:5') }],
});
