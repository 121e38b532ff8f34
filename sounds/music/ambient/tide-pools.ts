import { accompany, drums, melody, piece, sustain } from '../../render/score';

// A Mixolydian, lapping in nine-eight. A kalimba drips down two fourths and bobs up; at low water a fretless bass sings it.
const ripples = { step: 1 / 3 };
const drip = 'E5:2 B4 F#4:2 A4 C#5:3';

const shallows = {
  chords: 'Aadd9 | Aadd9 | G/A | G/A | D/F# | Gadd9 | Em7 | Asus4',
  dynamic: 'mp mf',
  kalimba: melody(
    `${drip} | .:5 B4? C#5:2 E5? | D5:2 A4 E4:2 G4 B4:3 | .:9 |
     F#5:2 D5 A4:2 D5 E5:3 | D5:2 B4 A4:6 | G4:2 B4 D5:3 B4:2 G4 | A4:6 .:3`,
    ripples,
  ),
  marimba: accompany('1 . 3? . 2 . 3? 1? . | 1 . 2? 3 . 2? . . 3?', { ...ripples, around: 'B3', voices: 3 }),
  water: sustain('X', { around: 'D4', voices: 3 }),
  bass: accompany('B:2 F? | B:3', { bassFrom: 'F#1' }),
};

const lowWater = {
  chords: 'Fmaj7 | Fmaj7 | Cadd9/E | Cadd9/E | Dm9 | Em7',
  dynamic: 'mp',
  kalimba: melody('.:3 | . E5? A5? | .:3 | . D5? G5? | .:3 | .:2 [G4 B4 D5]'),
  water: sustain('X<', { around: 'G4' }),
  bass: melody('G3:2 D3 A2:2 C3 E3:3 | F2:9~ | D3:2 A2 E2:2 G2 C3:3 | E2:9~ | D2:6 A2:3 | E2:6~ G2:3', ripples),
};

const flood = {
  chords: 'Aadd9 | C#m7 | Dmaj9 | Bm7 | F#m7 | Gmaj7 | Dadd9 | Gadd9',
  dynamic: 'f mp',
  kalimba: melody(
    `${drip} | E5:2 G#5 E5:6 | A5:2 E5 B4:2 D5 F#5:3 | E5:2 D5 B4:6 |
     C#5:2 A4 E4:2 F#4 A4:3 | B4:3 D5:3 F#5:3 | E5:6 A4:3 | B4:6 .:3`,
    ripples,
  ),
  marimba: accompany('1 2? 3? 4 3? 2? 3 2? 1?', { ...ripples, around: 'B3' }),
  water: shallows.water,
  glints: melody('.:3 | . B5 G#5 | .:3 | . A5 F#5 | .:3 | .:3 | . F#5 A5 | . D6 .'),
  bass: accompany('B:5 B? F:3', { ...ripples, bassFrom: 'F#1' }),
  pebbles: drums({ shaker: 'x.oo.ox.o', lowConga: 'o........ | o....o...' }),
};

const stillPool = {
  chords: 'Aadd9',
  kalimba: melody('A4+E5:3'),
  marimba: sustain('D', { around: 'B3', strumSeconds: 0.05 }),
  water: shallows.water,
  glints: melody('B5:3'),
  bass: melody('A1:3'),
};

export default piece({
  name: 'Tide Pools',
  moods: ['calm', 'bright', 'warm'],
  tags: ['nature', 'rippling', 'curious', 'travel', 'gentle pulse', 'organic'],
  bpm: 78,
  beatsPerBar: 3,
  space: 'hall',
  reverbDb: -7,
  parts: {
    kalimba: { instrument: 'kalimba', role: 'lead', pan: 0.2, echoBeats: 2 / 3 },
    marimba: { instrument: 'marimba', role: 'chords', pan: -0.35, db: -2 },
    water: { instrument: 'warm pad', role: 'pad', swayBeats: 6, db: 3 },
    glints: { instrument: 'crystal', role: 'sparkle', pan: 0.5 },
    bass: { instrument: 'fretless bass', role: 'bass', reverb: 3 },
    pebbles: { instrument: 'hand percussion', role: 'percussion', pan: -0.2 },
  },
  bed: [shallows, lowWater, flood],
  intro: [
    {
      ...flood,
      chords: 'Aadd9 | Gadd9 | Dadd9',
      dynamic: 'mf',
      kalimba: melody(`${drip} | D5:2 A4 E4:2 G4 B4:3 | A5:2 E5 B4:2 D5 F#5:3`, ripples),
      glints: undefined,
    },
    stillPool,
  ],
  outro: [
    {
      ...shallows,
      chords: 'F#m7 | Fmaj7 | Gadd9',
      dynamic: 'mf mp',
      slowTo: 0.8,
      kalimba: melody(`${drip} | E5:2 C5 A4:6 | D5:2 A4 E4:2 G4 B4:3`, ripples),
      bass: melody('F#2:3 | F2:3 | G2:3'),
    },
    { ...stillPool, kalimba: melody('E4+A4:3') },
  ],
  sting: [{ ...stillPool, kalimba: melody('E5 B4 F#4 A4 C#5:5', ripples) }],
});
