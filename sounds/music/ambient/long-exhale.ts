import { accompany, melody, piece, sustain } from '../../render/score';

// F major at six breaths a minute: a bar swells in and the next lets go. A low flute rises three steps and sinks a third.
const breathing = accompany('X<:5 | X?:5', { around: 'A3' });

const settling = {
  chords: 'Bbadd9/F | Fadd9 | Gm7/F | Fadd9',
  dynamic: 'mp',
  flute: melody('. A4 Bb4 C5:2~ | A4:4~ . | . Bb4 C5 D5:2~ | C5 A4:3~ .'),
  strings: breathing,
  bowl: melody('F4+D5:5 | .:5'),
  ground: melody('F2:5 | -:5'),
};

const deepening = {
  chords: 'Dm7 | Am7 | Ebadd9 | Bbadd9',
  dynamic: 'mf',
  voices: melody('. D4+F4 E4+G4 F4+A4:2 | C4+E4:4 . | . Eb4+G4 F4+A4 G4+Bb4:2 | D4+F4:4 .'),
  strings: accompany('X<:5 | X?:5', { around: 'G3', voices: 3 }),
  harp: accompany('1 2 3 4 5 6 7:4 | 7:2 5:2 4:2 2:4', { step: 1 / 2, around: 'D4', pedal: true }),
  ground: melody('D2:5 | A1:5 | Eb2:5 | Bb1:5'),
};

const release = {
  chords: 'Gm9 | F/A | Bbmaj9 | C9sus4',
  dynamic: 'mf p',
  flute: melody('. D5 E5 F5:2~ | C5:4~ . | . F4 G4 A4:2~ | G4:4~ .'),
  strings: breathing,
  bowl: melody('G4+D5:5 | .:5 | F4+D5:5 | .:5'),
  ground: melody('G2:5 | A2:5 | Bb2:5 | C3:5'),
};

const rest = {
  chords: 'Fadd9',
  dynamic: 'mp',
  flute: melody('A4:5~'),
  strings: sustain('X', { around: 'A3' }),
  harp: accompany('B+D:5', { around: 'F4', strumSeconds: 0.07 }),
  bowl: melody('F4+C5:5'),
  ground: melody('F2:5'),
};

export default piece({
  name: 'Long Exhale',
  moods: ['calm', 'warm'],
  tags: ['meditation', 'breathing', 'sleep', 'wellness', 'yoga', 'no drums'],
  bpm: 60,
  beatsPerBar: 5,
  space: 'temple',
  reverbDb: -5,
  parts: {
    flute: { instrument: 'flute', role: 'lead', pan: 0.2, lowpassHz: 3200, db: -2 },
    voices: { instrument: 'soft voices', role: 'counter', pan: 0.25 },
    strings: { instrument: 'slow strings', role: 'chords', pan: -0.15, lowpassHz: 3000 },
    harp: { instrument: 'harp', role: 'counter', pan: -0.4, db: -1 },
    bowl: { instrument: 'vibraphone', role: 'sparkle', swayBeats: 2.5, db: 2 },
    ground: { instrument: 'slow strings', role: 'bass', lowpassHz: 450, db: -1 },
  },
  bed: [settling, deepening, release],
  intro: [
    {
      ...settling,
      chords: 'Bbadd9/F | Gm7/F',
      flute: melody('. A4 Bb4 C5:2~ | A4 Bb4 C5 D5:2~'),
      harp: deepening.harp,
    },
    { ...rest, flute: melody('C5:5~') },
  ],
  outro: [
    {
      ...settling,
      chords: 'Bbadd9 | C9sus4',
      flute: melody('. A4 Bb4 C5:2~ | A4:2~ G4:3~'),
      ground: melody('Bb1:5 | C2:5'),
    },
    { ...rest, flute: melody('F4:5~'), voices: melody('A3+C4:5') },
  ],
  sting: [{ ...rest, flute: melody('[A4 Bb4] C5 A4:3~') }],
});
