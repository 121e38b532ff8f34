import { accompany, drums, melody, piece, sustain } from '../../render/score';

// C minor leaning on E flat. The motif is two taps and a falling fourth, like wheels over a joint in the rails.
const sixteenths = { step: 1 / 4 };
const comping = accompany('D:6 X?:4 .:2 X?:4 | D:10 X?:6', { ...sixteenths, strumSeconds: 0.018 });
const beat = drums({
  kick: 'x......o..x..... | x.o.......x....o',
  rim: '....X.......X... | ....X.......X.o.',
  hat: 'x.ooo.o.x.ooo.o. | x.ooo.o.x.ooo...',
});

const rolling = {
  chords: 'Abmaj9 | Gm7 C7b9 | Fm9 | Bb13 | Abmaj9 | G7b13 | Cm9 | Bbm7 Eb9',
  tune: melody(
    `.:2 Eb5* Eb5:3 Bb4:4 C5:2 G4:4 | Bb4:6 G4:2 E4:2 G4:2 Db5:2 C5:2 | .:2 C5* C5:3 G4:4 Ab4:2 Eb4:4 | (F4)G4:10~ .:6 |
     .:2 Eb5* Eb5:3 Bb4:4 C5:2 G5:4 | F5:4 Eb5:3 B4:5 G4:2 B4:2 | D5:3 Eb5 D5:2 Bb4:2 G4:8~ | .:6 F4:2 G4:2 Bb4:2 Db5:4`,
    sixteenths,
  ),
  keys: comping,
  bass: accompany('B:6 . B? .:2 B:4 L:2 | B:7 . B:4 .:2 A?:2', sixteenths),
  kit: beat,
};

const tunnel = {
  chords: 'Dbmaj9 | Cm7 | Bmaj7 | Bb7sus4 A7b5',
  dynamic: 'mp',
  vibes: melody('. [F5 F5] C5:2 | . [Eb5 Eb5] Bb4:2 | . [Eb5 Eb5] Bb4 Gb4 | Ab4:2 G4:2'),
  keys: accompany('1 2 3 4 - 3 2 -', { step: 1 / 2, pedal: true }),
  haze: sustain('X', { around: 'Eb4' }),
  bass: sustain('B'),
};

const nearlyThere = {
  ...rolling,
  chords: 'Abmaj9 | Gm7 Cm7 | Fm9 | Bb7sus4 Eb9',
  tune: melody(
    '.:2 G5* G5:3 Eb5:4 C5:2 Bb4:4 | D5:6 Bb4:2 G4:8~ | .:2 Ab4 C5:3 Eb5:4 G5:2 F5:4 | Eb5:8~ .:8',
    sixteenths,
  ),
  vibes: melody('.:4 | .:2 [. Eb5] [G5 Bb5] | .:4 | .:2 F5 Db5'),
  haze: tunnel.haze,
};

const platform = {
  chords: 'Ebmaj9',
  tune: melody('G4:4~'),
  keys: sustain('D', { strumSeconds: 0.035 }),
  bass: sustain('B'),
  kit: drums({ kick: 'x...', ride: 'o...' }),
};

export default piece({
  name: 'Late Train Home',
  moods: ['calm', 'warm', 'sad'],
  tags: ['chill', 'beat', 'night', 'vinyl', 'mellow', 'study'],
  bundled: true,
  bpm: 80,
  swing: { step: 1 / 4, ratio: 0.59 },
  space: 'chamber',
  colour: { wobbleCents: 7, vinyl: true, lowpassHz: 7500 },
  parts: {
    tune: { instrument: 'jazz guitar', role: 'lead', pan: 0.2, echoBeats: 0.75 },
    vibes: { instrument: 'vibraphone', role: 'counter', pan: -0.3 },
    keys: { instrument: 'electric piano', role: 'chords', swayBeats: 2, db: 1 },
    haze: { instrument: 'warm pad', role: 'pad' },
    bass: { instrument: 'electric bass', role: 'bass', lowpassHz: 700, db: 1 },
    kit: { instrument: 'room drums', role: 'drums', db: 1 },
  },
  bed: [rolling, tunnel, nearlyThere],
  intro: [
    {
      chords: 'Abmaj9 | Gm7 C7b9 | Fm9 Bb13',
      tune: melody(
        '.:2 Eb5* Eb5:3 Bb4:4 C5:2 G4:4 | Bb4:6 G4:2 E4:2 G4:2 Db5:2 C5:2 | .:2 C5* C5:3 G4:4 Ab4:2 F4:4',
        sixteenths,
      ),
      keys: accompany('D:6 X?:2 D:8', sixteenths),
      bass: accompany('B:6 . B? B:6 L:2', sixteenths),
      kit: drums({ kick: 'x......o..x.....', rim: '....X.......X...', hat: 'x.ooo.o.x.ooo.o.' }),
    },
    platform,
  ],
  outro: [
    {
      ...rolling,
      chords: 'Abmaj9 | Abm6 Bb7sus4',
      slowTo: 0.8,
      tune: melody('.:2 Eb5* Eb5:3 Bb4:4 C5:2 G4:4 | B4:4 Ab4:4 F4:6 Eb4:2', sixteenths),
      keys: sustain('D'),
    },
    { ...platform, tune: melody('Eb4:4~'), vibes: melody('Bb4+F5:4') },
  ],
  sting: [{ ...platform, tune: melody('Eb5* Eb5:3 Bb4:12~', sixteenths) }],
});
