import { accompany, drums, melody, piece, sustain } from '../../render/score';

// F sharp minor in three-bar phrases, over a sliding sub bass. A muted trumpet holds the ninth and lets it drip down.
const sixteenths = { step: 1 / 4 };
const halfTime = drums({
  kick: 'x.....x....x.... | x.....x......... | x..x......x...o.',
  clap: '........x.......',
  hat: 'x.o.x.o.x.o.x.oo | x.o.x.ooo.o.x.o. | x..o..x..o..x..o..ooooo.',
});

const street = {
  chords: 'F#m9 | Dmaj7#11 | Bm9 C#7b13',
  keys: accompany('X:6 X?:2 X:3 X?:5', sixteenths),
  bass: melody('F#1:6 F#1:4 . F#2:3 >E2:2 | D2:6 D2:6 . . A1:2 | B1:3 B1:5 . . C#2:4 >G#1:2', sixteenths),
  kit: halfTime,
};

const sign = {
  ...street,
  trumpet: melody('(F#4)G#4:8~ A4 G#4 E4:2 C#4:4 | .:4 F#4:2 A4:2 C#5:6~ A4:2 | B4:3 F#4:5~ F4:4~ .:4', sixteenths),
};

const reflection = {
  ...street,
  trumpet: melody(
    '(C#5)E5:6~ C#5:2 B4 C#5 A4:2 G#4:4 | A4:3 F#4:9~ .:4 | .:2 D4:2 F#4:2 A4:2 A4:3 G#4:3 .:2',
    sixteenths,
  ),
  drops: melody('.:3 [G#5 C#6] | .:2 [. G#5] [F#5 C#5] | .:4'),
};

const underpass = {
  chords: 'Gmaj7#11 | F#m11 | Em9 | Gmaj7 | G#m7b5 | C#7sus4 C#7b9',
  dynamic: 'mp',
  drops: melody('C#6:2 [D6 C#6] F#5 | B5:2 [C#6 B5] E5 | F#5:2 [G5 F#5] B4 | D5 F#5 B5:2 | D6:2 B5 F#5 | G#5:2 F5 D5'),
  keys: sustain('D', { strumSeconds: 0.06 }),
  glow: sustain('X<', { around: 'F#4', voices: 3 }),
  bass: sustain('B'),
  kit: drums({ rim: '.... | .... | .... | ..o. | ..o. | ....o.oo' }),
};

const lightsOut = {
  chords: 'F#m9',
  trumpet: melody('(F#4)G#4:3~ .'),
  keys: sustain('D', { strumSeconds: 0.03 }),
  glow: sustain('X', { around: 'F#4', voices: 3 }),
  bass: sustain('B'),
  kit: drums({ kick: 'x...' }),
};

export default piece({
  name: 'Neon Puddles',
  moods: ['mysterious', 'calm', 'serious'],
  tags: ['night', 'city', 'beat', 'moody', 'noir', 'half time'],
  bpm: 76,
  space: 'hall',
  reverbDb: -8,
  colour: { wobbleCents: 8, lowpassHz: 9000 },
  parts: {
    trumpet: { instrument: 'muted trumpet', role: 'lead', pan: -0.15, lowpassHz: 2600, echoBeats: 1.5, db: -2 },
    drops: { instrument: 'celesta', role: 'counter', pan: 0.35, echoBeats: 0.75, db: -1 },
    keys: { instrument: 'digital piano', role: 'chords', lowpassHz: 2200, swayBeats: 4 },
    glow: { instrument: 'halo pad', role: 'pad' },
    bass: { instrument: 'sub bass', role: 'bass', db: -2 },
    kit: { instrument: 'drum machine', role: 'drums' },
  },
  bed: [sign, reflection, underpass, { ...sign, glow: underpass.glow }, { ...street, drops: reflection.drops }],
  intro: [sign, lightsOut],
  outro: [
    { ...reflection, slowTo: 0.85 },
    { ...lightsOut, trumpet: melody('F#4:3~ .') },
  ],
  sting: [{ ...lightsOut, trumpet: melody('G#4:2 A4 G#4 E4 C#4:7~ .:4', sixteenths) }],
});
