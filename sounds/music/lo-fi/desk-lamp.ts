import { accompany, drums, melody, piece, sustain } from '../../render/score';

// A head-nodding beat in three, in E. The kalimba doodles in stacked fifths; a guitar replies in sliding sixths.
const eighths = { step: 1 / 2 };
const nod = drums({ kick: 'x..o.. | x....o', tightSnare: '....x. | ..o.x.', shaker: 'xoxoxo' });

const doodle = {
  chords: 'Emaj9 | Emaj9 | G#m7 | G#m7 | Amaj9 | C#m9 | F#9 | B9sus4',
  kalimba: melody(
    `E4 B4 F#5:2 D#5 B4 | G#4:3 . F#4 G#4 | B3 F#4 D#5:2 B4 F#4 | G#4:4 . . |
     A4 E5 B5:2 G#5 E5 | D#5:2 E5 B4:3 | A#4 C#5 G#5:2 F#5 C#5 | E5:4 . .`,
    eighths,
  ),
  organ: accompany('X:3 X?* . . | . X:3 . X?*', eighths),
  bass: accompany('B:3 B? . F? | B:2 . L:2 A?', eighths),
  kit: nod,
};

const daydream = {
  chords: 'Amaj7 | Am6 | G#m7 | G13 | F#m9 | D9 | Cmaj7 | B9sus4',
  dynamic: 'mp',
  guitar: melody(
    `E4+(B4)C#5:3 G#4+E5:3 | F#4+D5:2 E4+C5:4 | D#4+(A#4)B4:3 F#4+D#5:3 | F4+D5:2 D4+B4:4 |
     C#4+(G#4)A4:3 E4+C#5:3 | E4+C5:2 C4+A4:4 | B3+G4:2 E4+C5:2 G4+E5:2 | E4+C#5:4 . .`,
    eighths,
  ),
  organ: sustain('X', { around: 'A3' }),
  bass: sustain('B'),
};

const backToWork = {
  ...doodle,
  chords: 'Emaj9 | E9 | Amaj9 | D9 | G#m7 | C#m9 | F#m9 | B9sus4',
  kalimba: melody(
    `E4 B4 F#5:2 D#5 B4 | D5:3 . B4 G#4 | A4 E5 B5:2 G#5 E5 | F#5:3 E5 C5:2 |
     B4 D#5 F#5:2 D#5 B4 | G#4 B4 D#5:2 C#5:2 | A4:2 G#4 E4:3 | F#4:4 . .`,
    eighths,
  ),
  guitar: accompany('@p . D:2', { around: 'E4', voices: 3, strumSeconds: 0.03 }),
};

const click = {
  chords: 'Emaj9',
  kalimba: melody('B4+F#5:3'),
  guitar: sustain('D', { around: 'E4', strumSeconds: 0.035 }),
  organ: sustain(),
  bass: sustain('B'),
  kit: drums({ kick: 'x..' }),
};

export default piece({
  name: 'Desk Lamp',
  moods: ['hopeful', 'calm', 'playful'],
  tags: ['study', 'chill', 'focus', 'cosy', 'beat', 'waltz'],
  bpm: 84,
  beatsPerBar: 3,
  swing: { step: 1 / 2, ratio: 0.58 },
  space: 'chamber',
  colour: { wobbleCents: 6, vinyl: true, lowpassHz: 7000 },
  parts: {
    kalimba: { instrument: 'kalimba', role: 'lead', pan: 0.15, echoBeats: 1 },
    guitar: { instrument: 'chorused guitar', role: 'counter', pan: -0.3, lowpassHz: 3000, db: 1 },
    organ: { instrument: 'organ', role: 'chords', lowpassHz: 1400, swayBeats: 1.5, db: -2 },
    bass: { instrument: 'electric bass', role: 'bass', lowpassHz: 600 },
    kit: { instrument: 'drums', role: 'drums', lowpassHz: 5500 },
  },
  bed: [doodle, daydream, backToWork],
  intro: [
    {
      ...doodle,
      chords: 'Emaj9 | G#m7 | Amaj9 | B9sus4',
      kalimba: melody('E4 B4 F#5:2 D#5 B4 | G#4:3 . F#4 G#4 | A4 E5 B5:2 G#5 E5 | C#5:3 A4 C#5 E5', eighths),
    },
    click,
  ],
  outro: [
    {
      ...doodle,
      chords: 'Amaj9 | Am6 | Cmaj7 | D9',
      slowTo: 0.8,
      kalimba: melody('A4 E5 B5:2 G#5 E5 | F#5:3 E5 C5:2 | C4 G4 E5:2 B4 G4 | A4:3 F#4:3', eighths),
      bass: sustain('B'),
    },
    { ...click, kalimba: melody('E4+B4:3') },
  ],
  sting: [{ ...click, kalimba: melody('E4 B4 F#5:4', eighths) }],
});
