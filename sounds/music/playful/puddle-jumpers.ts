import { accompany, drums, melody, piece, sustain } from '../../render/score';

// A skipping song in F, in six-eight. The recorder takes a run-up, jumps a sixth and lands twice, with a clap for each
// splash. In the middle the rain eases to drips on a glockenspiel.
const lilt = { step: 1 / 3 };
const skipping = accompany('D - U? D! - U? | D - U? D! U? D?', { ...lilt, around: 'F4' });
const wellies = accompany('B:2 . F:2 . | B:2 B? F:2 .', lilt);
const runUp = 'C4:2 D4 F4:2 D5 | C5:3* C5:3*';

const outside = {
  chords: 'F | F | Bb | F | Dm | Gm | G7 | C7 | F | F7 | Bb | Bdim7 | F/C | Gm7 C7 | F | F',
  recorder: melody(
    `${runUp} | Bb4:2 A4 G4:2 Bb4 | A4:3* A4:3* | F4:2 G4 A4:2 F4 | Bb4:2 A4 G4:3 | B4:2 G4 D5:2 B4 | C5:4 .:2 |
     C4:2 D4 F4:2 F5 | Eb5:3* Eb5:3* | D5:2 C5 Bb4:2 C5 | D5:3* Ab4:3* | A4:2 C5 A4:2 F4 | G4 A4 Bb4 E4:2 G4 | F4:3* F4:3* | .:6`,
    lilt,
  ),
  ukulele: skipping,
  bass: wellies,
  feet: drums({ softKick: 'xo', clap: '.. | xx | .. | xx | .. | .. | .. | ...ooo' }),
};

const drips = {
  chords: 'Dm | Am | Bb | F | Dm | Am | Bbmaj7 | Bbm6 | F/C | G7/B | Csus4 | C7',
  bells: melody(
    `F5:3 D5:3 | E5:2 C5 A4:3 | D5:3 Bb4:3 | C5:2 A4 F4:3 | A4:2 D5 F5:2 A5 | E5:3 E5:3 |
     F5:2 D5 A4:3 | Db5:3 Db5:3 | C5:6 | .:3 D5:2 F5 | G5:3 G5:3 | . E5 D5 C5 Bb4 G4`,
    lilt,
  ),
  ukulele: accompany('1 2 3 4 3 2', { ...lilt, around: 'E4', pedal: true }),
  bass: sustain('B'),
};

const everyone = {
  chords: 'F | F | Bb | F | A7 | Dm | G7 | C7 | F | F7 | Bb | Bdim7 | F/C D7 | G7 C7 | F | C7',
  dynamic: 'f',
  recorder: melody(
    `${runUp} | Bb4 C5 D5 F5:2 D5 | C5:3* C5:3* | C#5:2 A4 E5:2 C#5 | D5:2 A4 F4:3 | G4 A4 B4 D5:2 B4 | C5:4 .:2 |
     C4:2 D4 F4:2 F5 | Eb5:3* Eb5:3* | D5:2 F5 D5:2 Bb4 | B4:3* D5:3* | C5:2 A4 F#4:2 A4 | G4:2 D5 C5:2 E4 | F4:3* F4:3* | .:6`,
    lilt,
  ),
  marimba: accompany('1:2 2 3:2 2 | .:2 4 .:2 3', { ...lilt, around: 'A3', voices: 3 }),
  ukulele: skipping,
  bass: accompany('B:2 . T:2 F | B:2 . F:2 A', lilt),
  feet: drums({ softKick: 'xx', clap: '.x | xx | .x | xx | .x | .x | .x | x..xxx', shaker: 'x.ox.o' }),
};

const splash = {
  chords: 'F6',
  recorder: melody('F5:2'),
  bells: melody('A5+C6:2'),
  ukulele: sustain('D', { around: 'F4', strumSeconds: 0.025 }),
  bass: sustain('B'),
  feet: drums({ softKick: 'x', clap: 'x', splash: 'o' }),
};

export default piece({
  name: 'Puddle Jumpers',
  moods: ['playful', 'bright', 'warm'],
  tags: ['children', 'kids', 'family', 'skipping', 'cheerful', 'hand claps'],
  bpm: 100,
  beatsPerBar: 2,
  space: 'room',
  parts: {
    recorder: { instrument: 'recorder', role: 'lead', pan: 0.15, db: -1 },
    bells: { instrument: 'glockenspiel', role: 'counter', pan: 0.35, lowpassHz: 6000 },
    marimba: { instrument: 'marimba', role: 'counter', pan: 0.45, db: -2 },
    ukulele: { instrument: 'ukulele', role: 'chords', pan: -0.4 },
    bass: { instrument: 'upright bass', role: 'bass' },
    feet: { instrument: 'hand percussion', role: 'drums', db: -2 },
  },
  bed: [outside, drips, everyone],
  intro: [
    {
      ...everyone,
      chords: 'F | F | Bb | F | Dm | Gm | C7',
      recorder: melody(
        `${runUp} | Bb4:2 A4 G4:2 Bb4 | A4:3* A4:3* | F4:2 G4 A4:2 D5 | Bb4:2 A4 G4:2 Bb4 | C5:2 C5 C5 D5 E5`,
        lilt,
      ),
    },
    splash,
  ],
  outro: [
    {
      ...outside,
      chords: 'F | F7 | Bb | Bbm6 | C7',
      slowTo: 0.8,
      recorder: melody(`${runUp} | D5:2 C5 Bb4:2 F4 | Db5:3* Db5:3* | C5:2 Bb4 G4:2 E4`, lilt),
    },
    { ...splash, recorder: melody('F4:2') },
  ],
  sting: [
    { ...outside, chords: 'C7sus4', recorder: melody('C4:2 D4 F4:2 D5', lilt) },
    { ...splash, recorder: melody('C5:2') },
  ],
});
