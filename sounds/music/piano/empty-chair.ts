import { accompany, melody, piece, sustain } from '../../render/score';

// A lament for piano alone, in C sharp minor over a falling bass. The motif reaches up a sixth and sighs back a step.
const eighths = { step: 1 / 2 };

const lament = {
  chords: 'C#m | G#m/B | Amaj7 | E/G# | F#m7 | C#m/E | D#m7b5 | G#sus4 - G#7',
  dynamic: 'p mp',
  right: melody(
    `.:2 G#4:2 E5:2 | E5:2 D#5:4? | .:2 E4:2 C#5:2 | C#5:2 B4:4? |
     . A4 G#4 A4 E5 C#5 | G#4:4 E4:2 | F#4:2 A4:2 C#5:2 | C#5:4 B#4:2?`,
    eighths,
  ),
  middle: accompany('. X? - | . X? X?', { around: 'A3', voices: 3 }),
  left: sustain('B', { bassFrom: 'D2' }),
};

const memory = {
  chords: 'Amaj7 | B/A | G#m7 | C#m7 | F#m9 | Am6 | E/B | Cdim7',
  dynamic: 'mf',
  right: melody(
    `@mp . E4 C#5:2 G#5:2 | @mf B4+G#5:2 F#5:3 D#5 | . D#4 B4:2 F#5:2 | G#4+F#5:2 E5:3 C#5 |
     @f C#5+A5:3 G#5 F#5 E5 | @mf C5+F#5:3 E5 C5 A4 | @mp G#4+B4:4 E5:2 | @p A4+D#5:6`,
    eighths,
  ),
  middle: accompany('@mp . . 1 2 3 2', { ...eighths, around: 'B3', voices: 3, pedal: true }),
  left: accompany('B O? .:4', { ...eighths, bassFrom: 'F#1', pedal: true }),
};

const absence = {
  chords: 'C#m | Amaj7 | D/F# | G#sus4 - G#7',
  dynamic: 'p',
  right: melody('.:2 G#4:2 E5:2 | D#5:2 C#5:4? | .:2 F#4:2 D5:2 | C#5:4 B#4:2?', eighths),
  middle: sustain('D?', { voices: 3, strumSeconds: 0.06 }),
  left: melody('C#3:3? | A2:3? | F#2:3 | G#2:3'),
};

const stillness = {
  chords: 'C#madd9',
  right: melody('C#5:3?'),
  middle: melody('@p G#3+E4:3'),
  left: melody('@mp C#2+G#2:3'),
};

export default piece({
  name: 'Empty Chair',
  moods: ['sad', 'calm', 'serious'],
  tags: ['solo piano', 'slow', 'grief', 'tribute', 'memoir', 'reflective'],
  bpm: 66,
  beatsPerBar: 3,
  human: 1.5,
  space: 'hall',
  parts: {
    right: { instrument: 'piano', role: 'lead', pan: 0.15 },
    middle: { instrument: 'piano', role: 'chords', pan: -0.1, db: -1 },
    left: { instrument: 'piano', role: 'bass', pan: -0.15, reverb: 5 },
  },
  bed: [lament, memory, absence],
  intro: [
    {
      ...memory,
      chords: 'C#m | G#m/B | Amaj7 - G#7',
      dynamic: 'mp',
      right: melody('.:2 G#4:2 E5:2 | E5:2 D#5:3 B4 | C#5 E5 G#5:2 F#5:2', eighths),
    },
    { ...stillness, right: melody('@mp G#4+E5:3') },
  ],
  outro: [{ ...absence, dynamic: 'mp p', slowTo: 0.8 }, stillness],
  sting: [{ ...stillness, right: melody('@mp G#4 E5 D#5:4', eighths) }],
});
