import { accompany, drums, melody, piece, sustain } from '../../render/score';

// A circus waltz in B flat. The tuba pushes off, wobbles and glides; a flute twirls past in G minor; then the beat slips
// into twos, the tuba slithers down a chromatic scale, sits down hard and gets up again.
const pahPah = accompany('. X* X*?', { around: 'D4', voices: 3 });
const oom = accompany('B .:2 | L .:2', { bassFrom: 'A1' });
const pushOff = 'F2:2 D3 | [C#3 D3] [C#3 D3] Bb2* | G3:3 | F3* .:2';
const rink = drums({ softKick: 'x..', snare: '.oo | .oo | .oo | ..oooo' });

const gliding = {
  chords: 'Bb | Bb | Bb6 | Bb | F7 | F7 | F7 | F7 | Bb | Bb7 | Eb | Edim7 | Bb/F | C7 F7 - | Bb | D7',
  tuba: melody(`${pushOff} | F2:2 Eb3 | [D3 Eb3] [D3 Eb3] C3* | A3:3 | F3* .:2 |
                F2:2 D3 | [E3 F3] [E3 F3] Ab3* | G3:2 Eb3 | Db3:2 Bb2 | D3 F3 D3 | C3 Eb3* A2* | Bb2* F2* Bb1* | .:3`),
  bells: melody(
    `.:3 | .:3 | .:3 | . F5 Bb5 | .:3 | .:3 | .:3 | . A5 C6 | .:3 | .:3 | .:3 | .:3 | .:3 | .:3 | .:3 | D5 F#5 A5`,
  ),
  accordion: pahPah,
  bass: oom,
  kit: rink,
};

const twirling = {
  chords: 'Gm | Gm | Cm | Cm | D7 | D7 | Gm | G7 | Cm | F7 | Bb | Ebmaj7 | C7 | C7 | F | F7',
  dynamic: 'mp mf',
  flute:
    melody(`D4:2 Bb4 | [A4 Bb4] [A4 Bb4] [D5 G5] | Eb5:3~ | C5* G4* Eb4* | D4:2 C5 | [B4 C5] [B4 C5] [D5 F#5] | G5:2~ D5 | B4* G4* F4* |
                 Eb4:2 C5 | [A4 C5] [Eb5 C5] A4 | D4:2 Bb4 | [G4 Bb4] [D5 Bb4] G4 | E4 G4 Bb4 | [E5 D5] [C5 Bb4] [A4 G4] | F4:3~ | .:3`),
  harp: accompany('1 2 3 4 3 2', { step: 1 / 2, around: 'Bb3', voices: 3, pedal: true }),
  bass: accompany('B:2 .', { bassFrom: 'A1' }),
};

const tumbling = {
  chords: 'Bb | Bdim7 | Cm | C#dim7 | Gb7 | Gb7 | F7 | F7',
  dynamic: 'mf ff',
  tuba: melody(
    'Bb2:2 D3 | - F3:2 | C3:2 Eb3 | E3 G3:2 | [Bb3 A3] [Ab3 G3] [Gb3 F3] | [E3 Eb3] [Db3 B2] [Bb2 Gb2] | F2!* .:2 | . C2?* E2?*',
  ),
  accordion: accompany('. X* . | X* . X* | . X* . | X* . X* | X:3< | X:3 | X!* .:2 | .:3', { around: 'D4', voices: 3 }),
  bass: accompany('B . B | . B . | B . B | . B . | B:3 | .:3 | B! .:2 | .:3', { bassFrom: 'F1' }),
  kit: drums({
    softKick: 'x.x | .x. | x.x | .x. | . | . | X | .',
    snare: '.o. | o.o | .o. | o.o | oooooooooooo | ooooooxoxoxx | . | .',
    splash: '. | . | . | . | . | . | x | .',
  }),
};

const pairSkating = {
  ...gliding,
  chords: 'Bb | Bb | Eb | Ebm6 | Bb/F | C7 F7 - | Bb | F7',
  dynamic: 'f mf',
  tuba: melody('F2:2 D3 | [C#3 D3] [C#3 D3] Bb2* | G3:3 | Gb3:2 Eb3 | D3 F3 D3 | C3 Eb3* A2* | Bb2:2 . | .:3'),
  flute: melody(
    'D5:2 F5 | [E5 F5] [E5 F5] D5* | Bb4:3~ | C5:3~ | Bb4 D5 F5 | E5 F5* C5* | D5:2 . | [C5 Bb4] [A4 G4] F4*',
  ),
  bells: undefined,
};

const bow = {
  chords: 'Bb',
  tuba: melody('Bb2:2! .'),
  bells: melody('F5+Bb5:3'),
  accordion: sustain('X', { around: 'F4' }),
  bass: sustain('B'),
  kit: drums({ softKick: 'x', splash: 'o' }),
};

export default piece({
  name: 'Hippo on Skates',
  moods: ['playful', 'warm'],
  tags: ['circus', 'waltz', 'oompah', 'clumsy', 'comedy', 'children'],
  bpm: 162,
  beatsPerBar: 3,
  space: 'chamber',
  parts: {
    tuba: { instrument: 'tuba', role: 'lead', pan: 0.1 },
    flute: { instrument: 'flute', role: 'lead', pan: 0.3, db: -2 },
    bells: { instrument: 'glockenspiel', role: 'sparkle', pan: 0.5 },
    accordion: { instrument: 'accordion', role: 'chords', pan: -0.4, db: -2, lowpassHz: 4000 },
    harp: { instrument: 'harp', role: 'chords', pan: -0.35, db: -2 },
    bass: { instrument: 'upright bass', role: 'bass', db: -2 },
    kit: { instrument: 'jazz drums', role: 'drums', db: -4 },
  },
  bed: [gliding, twirling, tumbling, pairSkating],
  intro: [
    {
      ...gliding,
      chords: 'Bb | Bb | Bb6 | Bb | Cm | C7 | F7 | F7',
      tuba: melody(`${pushOff} | G2:2 Eb3 | [D#3 E3] [D#3 E3] C3* | A3:3 | F3* Eb3* C3*`),
      bells: melody('.:3 | .:3 | .:3 | . F5 Bb5 | .:3 | .:3 | .:3 | [C5 D5] [Eb5 F5] [G5 A5]'),
    },
    bow,
  ],
  outro: [
    {
      ...pairSkating,
      chords: 'Bb | Bb7 | Eb | Ebm6 | Bb/F | F7',
      slowTo: 0.65,
      tuba: melody('F2:2 D3 | [C#3 D3] [C#3 D3] Bb2* | G3:3 | Gb3:3 | F3* D3* Bb2* | A2* F2* C2*'),
      flute: melody('.:3 | .:3 | . Bb4 Eb5 | . C5 Eb5 | D5:3~ | C5:2~ .'),
    },
    { ...bow, tuba: melody('Bb1:3!'), flute: melody('Bb4:3~') },
  ],
  sting: [{ ...gliding, chords: 'Bb/F | F7', tuba: melody('F2:2 D3 | [D3 Eb3] [D3 Eb3] A2*'), bells: undefined }, bow],
});
