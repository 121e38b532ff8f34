import { accompany, melody, piece, sustain } from '../../render/score';

// A celesta circles five Lydian notes over pads, while the key itself goes round by thirds: D flat, A, F and home.
const eighths = { step: 1 / 2, pedal: true };
const circle = 'Ab4 Eb5 G5:2 F5 C5:3';

const nearSide = {
  chords: 'Dbmaj9 | Eb/Db | Dbmaj9 | Eb/Db | Bbm9 | Absus2',
  dynamic: 'mp',
  celesta: melody(
    `${circle} | .:3 Bb4? G4:4 | ${circle} | .:2 Eb5 G5 Bb5:4 | Ab5:3 F5 C5:2 Bb4:2 | Eb5:4 .:2 Ab4:2?`,
    eighths,
  ),
  pad: sustain('X', { around: 'C4' }),
  low: melody('Db2:4 | -:4 | Db2:4 | -:4 | Bb1:4 | Ab1:4'),
};

const farSide = {
  chords: 'Amaj9 | B/A | Fmaj9 | G/F',
  dynamic: 'mf f',
  celesta: melody('E4 B4 D#5:2 C#5 G#4:3 | .:2 F#4 B4 F#5:4 | C5 G5 B5:2 A5 E5:3 | .:2 D5 B4 G4:4', eighths),
  pad: sustain('X', { around: 'A3' }),
  halo: sustain('X<', { around: 'B4', voices: 3 }),
  dust: accompany('. 1 3 2 4 3 5 4 3 2 3 1', { step: 1 / 3, around: 'E5', voices: 3 }),
  low: melody('A1:4 | -:4 | F2:4 | -:4'),
};

const earthrise = {
  chords: 'Fm9 | Gbmaj7#11 | Ab9sus4',
  dynamic: 'mp p',
  celesta: melody('C5:2 F5:2 G5:4 | .:2 F5:2 C5:4 | Eb5:3 Bb4:5?', eighths),
  pad: sustain('X', { around: 'Eb4' }),
  low: melody('F2:4? | Gb2:4 | Ab2:4'),
};

const weightless = {
  chords: 'Dbmaj9',
  celesta: melody('Ab4+F5:4'),
  pad: sustain('X'),
  halo: sustain('X', { around: 'B4', voices: 3 }),
  dust: melody('Eb6:4'),
  low: melody('Db2:4'),
};

export default piece({
  name: 'Slow Orbit',
  moods: ['calm', 'mysterious', 'hopeful'],
  tags: ['space', 'floating', 'science', 'wonder', 'dreamy', 'no drums'],
  bpm: 56,
  space: 'vast',
  reverbDb: -5,
  parts: {
    celesta: { instrument: 'celesta', role: 'lead', pan: 0.15, echoBeats: 0.75, db: -1 },
    pad: { instrument: 'warm pad', role: 'chords', pan: -0.15 },
    halo: { instrument: 'halo pad', role: 'pad', swayBeats: 8, db: 1 },
    dust: { instrument: 'harp', role: 'sparkle', pan: -0.45 },
    low: { instrument: 'warm pad', role: 'bass', lowpassHz: 500, db: -1 },
  },
  bed: [nearSide, farSide, earthrise],
  intro: [
    {
      ...farSide,
      chords: 'Dbmaj9 | Eb/Db',
      dynamic: 'mf',
      celesta: melody(`${circle} | . Bb4 Eb5 G5 Bb5:2 G5:2`, eighths),
      low: melody('Db2:4 | -:4'),
    },
    { ...weightless, celesta: melody('C5+Ab5:4') },
  ],
  outro: [
    {
      ...earthrise,
      chords: 'Bbm9 | Gbmaj7#11',
      dynamic: 'mf mp',
      celesta: melody(`${circle} | F5:2 C5:2 Bb4:2 Eb5:2`, eighths),
      low: melody('Bb1:4 | Gb2:4'),
    },
    { ...weightless, dynamic: 'mp', celesta: melody('F4+Ab4:4') },
  ],
  sting: [{ ...weightless, celesta: melody('Ab4 Eb5 G5:2 F5 C5:11', { step: 1 / 4, pedal: true }) }],
});
