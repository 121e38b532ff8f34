import { accompany, drums, melody, piece, sustain } from '../../render/score';

// Piano house in F sharp minor. The synth hook waits off the beat, taps one note three times and springs up a fifth.
const sixteenths = { step: 1 / 4 };
const hook = '.:2 A4:2* A4* . A4:2* . E5:3 C#5:2 B4:2';
const stabs = accompany('X:2 . X:2 . X:2 .:2 X:2 . X:3 | .:2 X:2 . X:2 . X:3 X:2 . X?:2', {
  ...sixteenths,
  around: 'D4',
});
const pump = accompany('.:2 B:2 .:2 B:2 .:2 B:2 . O?* B:2', { ...sixteenths, bassFrom: 'A1' });
const sequence = accompany('1* 3?* 2* 4?* 3* 5?* 2* 4?* 1* 3?* 2* 4?* 3* 5?* 6* 4?*', {
  ...sixteenths,
  around: 'F#4',
  voices: 3,
});

const doorsOpen = {
  chords: 'Bm9 | Bm9 | F#m7 | F#m7 | Dmaj9 | Dmaj9 | C#m7 | E6',
  synth: melody(
    `${hook} | -:4 F#4:4 .:8 | ${hook} | C#5:8 .:8 |
     .:2 B4:2* B4* . B4:2* . F#5:3 E5:2 C#5:2 | -:4 A4:4 .:8 | G#4:3 B4:3 E5:4 C#5:2 B4:4 | G#4:8 .:8`,
    sixteenths,
  ),
  piano: stabs,
  bass: pump,
  kit: drums({ kick: 'xxxx', clap: '.x.x | .x.x | .x.x | ....x.......x..x', hat: '..x...x...x..ox.' }),
};

const holdingBreath = {
  chords: 'Dmaj7 | E | F#m7 | A/C# | Bm7 | C#m7 | Dmaj7 | Dmaj7',
  piano: melody(
    '. F#4+A4 A4 E5 | G#4+B4:4 | . F#4+A4 A4 E5 | A4+C#5:4 | . F#4+B4 B4 F#5 | G#4+E5:2 B4:2 | F#4+C#5:4 | . A4 C#5 E5',
    { pedal: true },
  ),
  pad: sustain('X'),
  sequence,
  bass: accompany('B:1.5 B?:2.5', { bassFrom: 'D2' }),
  kit: drums({ shaker: 'o.xoo.xoo.xoo.xo', rim: '...o' }),
};

const ignition = {
  chords: 'E9sus4 | C#7sus4 C#7',
  dynamic: 'mf f',
  piano: accompany('X* X* X* X* X* X* X* X* | X* X* X* X* X:2 .:2', { step: 1 / 2, around: 'E4' }),
  pad: sustain('X<'),
  sequence,
  kit: drums({ snare: 'oooooooo | ooooxxxxxxxx....', kick: 'oooo | xxx.' }),
};

const liftOff = {
  chords: 'Dmaj9 | E6 | F#m7 | A/C# | Dmaj9 | E6 | Gmaj7 | Gmaj7 | F#7sus4 | F#m7',
  synth: melody(
    `${hook} | .:2 B4:2* B4* . B4:2* . F#5:3 E5:2 B4:2 | .:2 C#5:2* C#5* . C#5:2* . G#5:3 F#5:2 E5:2 | -:8 C#5:4 .:4 |
     ${hook} | .:2 B4:2* B4* . B4:2* . F#5:3 E5:2 G#5:2 | F#5:6 D5:6 B4:4 | A4:6 B4:10 | C#5:12 .:4 | .:16`,
    sixteenths,
  ),
  piano: stabs,
  pad: sustain('X', { around: 'A4', voices: 3 }),
  sequence,
  bass: pump,
  kit: drums({
    kick: 'xxxx',
    clap: '.x.x',
    openHat: '.x.x.x.x',
    shaker: 'oo.ooo.ooo.ooo.o',
    crash: 'x | . | . | . | . | .',
  }),
};

const live = {
  chords: 'Aadd9',
  synth: melody('A4:4'),
  piano: sustain('X', { around: 'D4' }),
  pad: liftOff.pad,
  bass: melody('A1:4'),
  kit: drums({ kick: 'X...', crash: 'x...' }),
};

export default piece({
  name: 'Launch Day',
  moods: ['energetic', 'hopeful'],
  tags: ['house', 'electronic', 'dance', 'technology', 'startup', 'fitness', 'gaming'],
  bpm: 128,
  human: 0.3,
  space: 'hall',
  reverbDb: -13,
  parts: {
    synth: { instrument: 'saw lead', role: 'lead', pan: 0.1, lowpassHz: 2600, echoBeats: 0.75, db: -2 },
    piano: { instrument: 'bright piano', role: 'chords', pan: -0.2, db: 1 },
    pad: { instrument: 'synth strings', role: 'pad', pan: 0.25 },
    sequence: { instrument: 'saw wave', role: 'sparkle', swayBeats: 8, lowpassHz: 1800 },
    bass: { instrument: 'synth bass', role: 'bass', lowpassHz: 1200 },
    kit: { instrument: 'dance drums', role: 'drums', db: 2 },
  },
  bed: [doorsOpen, holdingBreath, ignition, liftOff],
  intro: [
    {
      ...liftOff,
      chords: 'Bm9 | F#m7 | Dmaj9 | E6',
      synth: melody(`${hook} | C#5:8 .:8 | ${hook} | .:2 B4:2* B4* . B4:2* . F#5:3 E5:2 G#5:2`, sixteenths),
    },
    { ...live, synth: melody('E5+A5:4') },
  ],
  outro: [
    {
      ...doorsOpen,
      chords: 'F#m7 | Dmaj9 | Bm9 | E9sus4',
      dynamic: 'f mp',
      synth: melody(`${hook} | -:4 F#4:4 .:8 | ${hook} | D5:6 C#5:4 B4:6`, sixteenths),
      sequence,
    },
    live,
  ],
  sting: [{ ...live, synth: melody('A4:2* A4* . A4:2* . E5:9', sixteenths) }],
});
