import { accompany, drums, melody, piece, sustain } from '../../render/score';

// C sharp minor in a limping five. Over a bass that will not move, the piano worries at a semitone and stops short of
// home. When the bass gives way at last, a cello turns the motif upside down and climbs.
const eighths = { step: 1 / 2 };
const pacing = accompany('1! 3? 2? 1 3? 2? 1 3? 2 3?', { ...eighths, around: 'G#3', voices: 3 });
const pulse = accompany('B:2 B? B:3 .:2 B:2?', eighths);

const file = {
  chords: 'C#m | C#sus2 | A/C# | F#m6/C# | C#m | C#sus2 | D/C# | G#7/C',
  dynamic: 'mp',
  piano: melody(
    `G#4:3 A4 G#4:4 C#4:2 | D#4:6 .:4 | A4:3 B4 A4:4 E4:2 | D#4:6 .:2 E4 F#4 |
     G#4:3 A4 G#4:4 C#5:2 | D#5:6 .:4 | D5:3 A4:3 F#4:2 D4:2 | D#4:6 C4:4`,
    eighths,
  ),
  plucks: pacing,
  bass: pulse,
  clock: drums({ rim: 'o..o..o.o.' }),
};

const lead = {
  chords: 'Amaj7 | F#m6 | C#m/E | D | D#m7b5 | G#7',
  dynamic: 'mp mf',
  cello: melody(
    `C#3:3 B2 C#3:4 G#3:2 | F#3:6~ G#3:2 A3:2 | G#3:3 G3 G#3:4 E4:2 | D4:6~ E4:2 F#4:2 |
     A4:3 G#4:3 F#4:2 D#4:2 | G#4:8~ .:2`,
    eighths,
  ),
  piano: accompany('B+O:6 .:4', { ...eighths, bassFrom: 'C#2' }),
  shiver: sustain('X<', { around: 'F#4', voices: 3 }),
  plucks: pacing,
  bass: accompany('B! B? B? B B? B? B B? B B?', eighths),
  toms: drums({
    softKick: 'x..x..x.x.',
    floorTom: 'x......... | x.....o.oo | x......... | x.....o.oo | x..o..x.oo | xooxooXxX.',
  }),
};

const deadEnd = {
  chords: 'C#m | Am/C | F#m6/A | G#sus4 - - G# -',
  dynamic: 'mp',
  piano: melody('G#5:3 A5 G#5:6 | E5:3 F5 E5:6 | .:3 A4:3 F#4:2 D#4:2 | C#4:6 C4:4', eighths),
  shiver: sustain('X', { around: 'C#4', voices: 3 }),
  bass: sustain('B'),
  toms: drums({ softKick: 'xo........' }),
};

const unsolved = {
  chords: 'C#madd9',
  piano: melody('C#2+G#3+E4+C#5:5'),
  shiver: sustain('X'),
  bass: sustain('B'),
  toms: drums({ softKick: 'X', floorTom: 'x' }),
};

export default piece({
  name: 'Cold Case',
  moods: ['tense', 'mysterious', 'serious'],
  tags: ['true crime', 'mystery', 'detective', 'suspense', 'dark', 'thriller'],
  bpm: 100,
  beatsPerBar: 5,
  space: 'hall',
  parts: {
    piano: { instrument: 'piano', role: 'lead', pan: 0.15, lowpassHz: 4500 },
    cello: { instrument: 'cello', role: 'lead', pan: -0.25, db: -1 },
    plucks: { instrument: 'pizzicato strings', role: 'chords', pan: -0.35, db: -2 },
    shiver: { instrument: 'tremolo strings', role: 'pad', pan: 0.35 },
    bass: { instrument: 'round synth bass', role: 'bass', lowpassHz: 500 },
    toms: { instrument: 'room drums', role: 'drums', db: -2, reverb: 2 },
    clock: { instrument: 'drums', role: 'percussion', pan: 0.4, db: -2 },
  },
  bed: [file, lead, deadEnd],
  intro: [
    {
      chords: 'C#m | D/C# | G#7',
      dynamic: 'mp f',
      piano: melody('G#4:3 A4 G#4:4 C#4:2 | D5:3 A4:3 F#4:2 D4:2 | D#4:3 G#4:3 C5:2 D#5:2', eighths),
      plucks: pacing,
      shiver: lead.shiver,
      bass: pulse,
      toms: drums({ softKick: 'x..x......', floorTom: 'x......... | .......... | x..o..xoxx' }),
    },
    unsolved,
  ],
  outro: [
    {
      chords: 'A/C# | F#m6 | G#sus4 - - G#7 -',
      dynamic: 'mf mp',
      slowTo: 0.82,
      piano: melody('G#4:3 A4 G#4:4 C#4:2 | D#4:6 F#4:2 A4:2 | G#4:3 D#5:3 C5:4', eighths),
      cello: melody('E3:5~ | A3:3~ F#3:2 | G#3:3~ F#3:2'),
      plucks: pacing,
      bass: sustain('B'),
    },
    { ...unsolved, dynamic: 'mp', cello: melody('E3:5~') },
  ],
  sting: [{ ...unsolved, piano: melody('G#4 A4 G#4 C#4+D#5:7!', eighths) }],
});
