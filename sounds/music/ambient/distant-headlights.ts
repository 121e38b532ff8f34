import { accompany, melody, piece, sustain } from '../../render/score';

// Night-road guitars in B minor, in a slow three. The slide leans up a tone, hangs there and falls away by a fifth.
const eighths = { step: 1 / 2 };
const picking = accompany('1 3 4:2 2 3? | 1 2 4:4', { ...eighths, around: 'B3', pedal: true });

const plain = {
  chords: 'Bm7 | Bm7 | Gmaj7 | Gmaj7 | Dadd9 | F#m7 | Eadd9 | Em6',
  dynamic: 'mp',
  slide: melody(
    'E5:.5 >F#5:2.5~ | B4:2~ . | A4:.5 >B4:2.5~ | E4 >F#4:2~ | . A4 D5 | B4:.5 >C#5:1.5~ A4 | G#4:3~ | (G#4)G4:2~ .',
  ),
  guitar: picking,
  bass: melody('B1:3 | -:3 | G1:3 | -:3 | D2:3 | F#2:3 | E2:3 | E2:3'),
};

const passing = {
  chords: 'Gmaj9 | Aadd9 | Bm7 | D/F# | Gmaj7 | Em9 | Cadd9 | F#7sus4',
  slide: melody(
    `E5:.5 >F#5:1.5~ D5 | E5:3~ | G5:.5 >A5:2.5~ | D5:2~ E5 |
     >F#5:2~ B4 | D5 B4:2~ | D5:.5 >E5:1.5~ G4 | B4:3~`,
  ),
  guitar: accompany('D:2 3 4 2 3', { ...eighths, around: 'B3', pedal: true, strumSeconds: 0.04 }),
  glow: sustain('X<', { around: 'E4' }),
  bass: accompany('B:2.5 B?:.5', { bassFrom: 'G1' }),
};

const tailLights = {
  chords: 'Gmaj7 | Gmaj7 | Em9 | F#m7',
  dynamic: 'mp',
  echo: melody('E5 F#5:2 | B4:3 | E5 F#5:2 | A4 C#5:2', { pedal: true }),
  glow: accompany('X:3', { around: 'B3' }),
  bass: melody('G2:3 | -:3 | E2:3 | F#2:3'),
};

const horizon = {
  chords: 'Bm',
  slide: melody('B4:3~'),
  guitar: sustain('D', { around: 'B3', strumSeconds: 0.06 }),
  echo: melody('F#5:3'),
  glow: sustain('X', { around: 'E4' }),
  bass: melody('B1:3'),
};

export default piece({
  name: 'Distant Headlights',
  moods: ['sad', 'calm'],
  tags: ['lonely', 'night drive', 'desert', 'americana', 'storytelling', 'no drums'],
  bpm: 69,
  beatsPerBar: 3,
  space: 'temple',
  reverbDb: -5,
  colour: { wobbleCents: 4 },
  parts: {
    slide: { instrument: 'slide guitar', role: 'lead', pan: 0.25, lowpassHz: 3500, reverb: 1.3, db: -1 },
    guitar: { instrument: 'chorused guitar', role: 'chords', pan: -0.35 },
    echo: { instrument: 'electric piano', role: 'counter', pan: 0.4, echoBeats: 1.5, db: -2 },
    glow: { instrument: 'synth strings', role: 'pad', lowpassHz: 2500, db: 2 },
    bass: { instrument: 'electric bass', role: 'bass', lowpassHz: 600 },
  },
  bed: [plain, passing, tailLights],
  intro: [
    {
      ...passing,
      chords: 'Bm7 | Gmaj7 | Em7 - F#m7',
      slide: melody('E5:.5 >F#5:2.5~ | B4:2~ D5 | G5 F#5 E5'),
    },
    { ...horizon, slide: melody('(E5)F#5:3~') },
  ],
  outro: [
    {
      ...plain,
      chords: 'Gmaj7 | Eadd9 | Em6',
      slowTo: 0.85,
      slide: melody('E5:.5 >F#5:2.5~ | B4 G#4:2~ | G4:2~ C#5'),
      bass: melody('G1:3 | E2:3 | -:3'),
    },
    { ...horizon, dynamic: 'mp' },
  ],
  sting: [{ ...horizon, slide: melody('E5:.4 >F#5:1.1 B4:1.5~') }],
});
