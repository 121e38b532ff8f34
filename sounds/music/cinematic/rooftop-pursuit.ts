import { accompany, drums, melody, piece, sustain } from '../../render/score';

// A chase in E Phrygian, two runs of 2 + 2 + 3 to the bar. The low strings trip over the flat second, the brass stretch
// their figure into a warning, and after a held breath in hiding the whole thing climbs by semitones.
const eighths = { step: 1 / 2 };
const stride = accompany('B:2! B:2 B:3 B:2! B:2 B:2 B', eighths);
const onE = 'E3! E3* G3! E3* F3! E3* D3* E3! E3* B3! E3* Bb3! G3* F3*';
const onC = 'C3! C3* G3! C3* F#3! E3* D3* C3! C3* C4! C3* B3! G3* E3*';
const onF = 'F3! F3* A3! F3* B3! A3* G3* F3! F3* C4! F3* B3! A3* F3*';
const boots = drums({
  kick: 'X.x.x..X.x.x..',
  floorTom: 'xo.oxo.xo.ox.. | xo.oxo.xo.....',
  midTom: '......o.....oo | ......o..xoxxx',
  sticks: 'o.o.o.oo.o.o.o',
});

/** Bows speak too slowly for notes this short, so plucked strings double them. */
const doubled = (strings: ReturnType<typeof melody>) => ({ strings, bite: strings });

const run = {
  chords: 'Em | Em | C | F',
  ...doubled(melody(`${onE} | ${onE} | ${onC} | ${onF}`, eighths)),
  bass: stride,
  kit: boots,
};

const spotted = {
  ...run,
  chords: 'Em | Gm | C | B',
  dynamic: 'f',
  ...doubled(
    melody(
      `${onE} | G3! G3* Bb3! G3* Ab3! G3* F3* G3! G3* D4! G3* C#4! Bb3* G3* | ${onC} |
     B2! B2* F#3! B2* G3! F#3* E3* D#3! F#3* B3! F#3* C4! B3* A3*`,
      eighths,
    ),
  ),
  horns: melody(
    'E4:2 G4:2 F4 E4:2 B4:7 | G4:2 Bb4:2 Ab4 G4:2 D5:7 | C5:4 B4:3 G4:4 E4:3 | F#4:7 B4:2! B4:2! .:3',
    eighths,
  ),
  taiko: accompany('B:3.5! B:2 F:1.5', { bassFrom: 'B2' }),
};

const hiding = {
  chords: 'Am | Bb/A | Am | Fm/Ab',
  plucks: melody(
    'A3:2 C4:2 Bb3 A3:2 .:7 | .:7 F4:2 D4:2 Bb3:3 | A3:2 C4:2 Bb3 A3:2 E4:2 .:5 | .:4 F4:3 C4:2 Ab3:2 F3:3',
    eighths,
  ),
  wire: sustain('X<', { around: 'A4', voices: 3 }),
  bass: accompany('B! B:6 B B:6', eighths),
  kit: drums({ hat: 'x.o.x.ox.o.xoo' }),
};

const ladder = {
  chords: 'Cm | C#m | Dm | B7/D#',
  dynamic: 'mp f',
  ...doubled(accompany('1! 1* 2! 1* 3! 2* 1*  1! 1* 3! 1* 4! 3* 2*', { ...eighths, around: 'A3', voices: 3 })),
  horns: melody(
    'C4:2 Eb4:5 G4:7< | C#4:2 E4:5 G#4:7< | D4:2 F4:5 A4:7< | F#4+B4:2 F#4+B4:2 F#4+A4:3 F#4+B4:6 .',
    eighths,
  ),
  wire: hiding.wire,
  bass: stride,
  kit: boots,
  taiko: accompany('B! F F:1.5 B! F [F F F]:1.5', { bassFrom: 'B2' }),
};

const leap = {
  chords: 'Em',
  dynamic: 'f',
  ...doubled(melody('E3+B3+G4:7!')),
  horns: melody('E4+B4:7!'),
  bass: sustain('B'),
  kit: drums({ kick: 'X', darkCrash: 'x' }),
  taiko: melody('E3:7!'),
};

export default piece({
  name: 'Rooftop Pursuit',
  moods: ['tense', 'energetic'],
  tags: ['action', 'chase', 'thriller', 'heist', 'trailer', 'urgent'],
  bpm: 132,
  beatsPerBar: 7,
  human: 0.6,
  space: 'hall',
  reverbDb: -13,
  parts: {
    strings: { instrument: 'strings', role: 'lead', pan: 0.2, db: -3 },
    bite: { instrument: 'pizzicato strings', role: 'counter', pan: 0.3 },
    horns: { instrument: 'french horns', role: 'lead', pan: -0.3 },
    plucks: { instrument: 'pizzicato strings', role: 'counter', pan: -0.2, db: 1, echoBeats: 1.5 },
    wire: { instrument: 'tremolo strings', role: 'pad', pan: 0.4 },
    bass: { instrument: 'analogue bass', role: 'bass', lowpassHz: 900 },
    kit: { instrument: 'room drums', role: 'drums' },
    taiko: { instrument: 'taiko', role: 'drums', pan: -0.15, db: -2, reverb: 2 },
  },
  bed: [run, spotted, hiding, ladder],
  intro: [
    {
      ...spotted,
      chords: 'Em | C | F',
      dynamic: 'mf f',
      ...doubled(melody(`${onE} | ${onC} | ${onF}`, eighths)),
      horns: melody('.:14 | E4:2 G4:2 F#4 E4:2 B4:7 | C5:4 B4:3 A4:2 G4:2 F4:3', eighths),
    },
    leap,
  ],
  outro: [
    {
      ...spotted,
      chords: 'Em | F',
      ...doubled(melody(`${onE} | ${onF}`, eighths)),
      horns: melody('E4:2 G4:2 F4 E4:2 B4:7 | A4:2 C5:2 B4 A4:2 F4:2! F4:2! F4:3!', eighths),
    },
    { ...leap, horns: melody('B3+E4:7!') },
  ],
  sting: [
    {
      dynamic: 'f',
      ...doubled(melody('E3! E3* G3! E3* F3! E3* D3* E3+B3:7!', eighths)),
      horns: melody('.:3.5 E4+B4:3.5!'),
      bass: melody('E1 E1 F1:1.5 E1:3.5'),
      kit: drums({ kick: 'x.x.x..X......', darkCrash: '.......x......' }),
      taiko: melody('E3:3.5 E3:3.5!'),
    },
  ],
});
