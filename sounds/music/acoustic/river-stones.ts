import { accompany, drums, melody, piece, sustain } from '../../render/score';

// A slow air in E Dorian and 6/8, over open strings. The tune drops to the flat seventh and climbs a fifth from home.
const lilt = { step: 1 / 3 };
const ripple = accompany('B F 2 4 3 2', { ...lilt, around: 'B3', pedal: true });

const air = {
  chords: 'Em | D | Em | A/C# | Cmaj7 | G/B | Am7 Bm7 | Em',
  dynamic: 'mp',
  flute: melody(
    `E5:2 D5 E5:2 B5 | (B5)A5:3~ F#5:2 D5 | E5:2 F#5 G5 F#5 E5 | (D5)C#5:2 A4:4~ |
     E5:2 D5 E5:2 G5 | (A5)G5:2 D5 B4:3~ | C5 E5 A5 F#5:2 D5 | (F#5)E5:5~ .`,
    { ...lilt, octave: -1 },
  ),
  guitar: ripple,
  bass: sustain('B'),
};

const rapids = {
  chords: 'G | D/F# | Am | Em | G | A | Cmaj7 | D | Bm7 | Bm7',
  dynamic: 'mf f',
  fiddle: melody(
    `B4 D5 B4 G4:2 B4 | A4 D5 A4 F#4:3~ | E4 A4 B4 C5 B4 A4 | B4:3~ G4:2 A4 | B4 D5 B4 G5:2 F#5 |
     E5:3~ C#5:2 A4 | G4 B4 C5 E5:2 G5 | (G5)F#5:2 E5 D5:2 A4 | B4:6~ | - - - .:3`,
    lilt,
  ),
  guitar: accompany('B+D - U D U D?', { ...lilt, around: 'B3', pedal: true }),
  bass: accompany('B:3 F:2 B?', lilt),
  drum: drums({ surdo: 'x.....', mutedSurdo: '..ox.o | ..oxoo' }),
};

const pool = {
  chords: 'Cmaj7 | Cmaj7 | Asus2 | Asus2 | Em | D | Cmaj7 | Dsus2',
  dynamic: 'mp p',
  harp: melody(
    `E5:2 D5 E5:2 B5 | G5:3 E5:3 | E5:2 D5 E5:2 A5 | B4:6 | E5:2 D5 E5:2 G5 | F#5:3 A4:3 | G4 B4 E5 G5:3 | E5:3 D5:3`,
    lilt,
  ),
  flute: melody('.:2 | .:2 | .:2 | .:2 | B4:2~ | A4:2~ | G4:2~ | A4~ .'),
  guitar: accompany('B - 2 3+4 - -', { ...lilt, around: 'B3', pedal: true }),
  bass: sustain('B'),
};

const stillWater = {
  chords: 'Esus2',
  flute: melody('(F#4)E4:2~'),
  harp: melody('B4+E5:2'),
  guitar: sustain('B+D', { around: 'B3', strumSeconds: 0.04 }),
  bass: sustain('B'),
};

export default piece({
  name: 'River Stones',
  moods: ['calm', 'sad'],
  tags: ['celtic', 'folk', 'slow air', 'history', 'nature', 'reflective'],
  bpm: 56,
  beatsPerBar: 2,
  space: 'hall',
  parts: {
    flute: { instrument: 'flute', role: 'lead', pan: 0.15 },
    fiddle: { instrument: 'violin', role: 'lead', pan: 0.3, db: -1, lowpassHz: 5500 },
    harp: { instrument: 'harp', role: 'counter', pan: 0.4, db: 1 },
    guitar: { instrument: 'twelve-string guitar', role: 'chords', pan: -0.35 },
    bass: { instrument: 'upright bass', role: 'bass', db: -1 },
    drum: { instrument: 'hand percussion', role: 'drums', db: -4 },
  },
  bed: [air, rapids, pool],
  intro: [
    {
      chords: 'Em | D | Cmaj7 | Am7 Bm7',
      flute: melody('E4:2 D4 E4:2 B4 | (B4)A4:3~ F#4:2 A4 | B4:2 C5 E5:3~ | C5 B4 A4 F#4:2 D4', lilt),
      guitar: ripple,
      bass: sustain('B'),
      drum: rapids.drum,
    },
    stillWater,
  ],
  outro: [
    {
      ...air,
      chords: 'Cmaj7 | Am7 | Bm7',
      slowTo: 0.78,
      flute: melody('E4:2 D4 E4:2 B4 | (B4)A4:3~ G4:2 E4 | F#4:3~ D4:3', lilt),
    },
    { ...stillWater, chords: 'E' },
  ],
  sting: [{ ...stillWater, flute: melody('[E4 D4] E4 (A4)B4:4~', lilt), harp: melody('. . E5+B5:4', lilt) }],
});
