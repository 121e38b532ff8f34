import { accompany, drums, melody, piece, sustain } from '../../render/score';

// D flat major on a muffled piano. Three quick notes run up to a sigh, and the minor fourth chord keeps clouding over.
const eighths = { step: 1 / 2 };
const rolled = { around: 'Bb3', strumSeconds: 0.03 };
const shuffle = drums({
  softKick: 'x.........x..o.. | x......o..x.....',
  brushSlap: '....x.......x...',
  pedalHat: '..o...o...o...oo',
});

const waiting = {
  chords: 'Gbmaj7 | Gbm6 | Fm7 | Bbm9',
  dynamic: 'mp',
  tune: melody('. [Bb4 Db5] F5:3 Eb5 Db5:2 | Eb5:3 A4:3 . . | . [Ab4 C5] Eb5:3 Db5 C5:2 | (C5)Db5:2 C5 F4:5', eighths),
  piano: sustain('D', rolled),
  bass: sustain('B'),
};

const stirring = {
  chords: 'Gbmaj7 | Gbm6 | Db/F Edim7 | Ebm9 Ab13',
  tune: melody('. [Bb4 Db5] F5:3 Ab5 Bb5:2 | A5:3 Eb5:3 Gb5:2 | F5:2 Db5 Ab4 G4 Bb4 Db5 E5 | F5:3 Db5 C5:4', eighths),
  piano: accompany('D:3 X? D:3 4?', { ...eighths, ...rolled }),
  bass: accompany('B:3 B? B:3 A?', eighths),
  kit: shuffle,
};

const windowpane = {
  chords: 'Amaj7 | Abm7 | Gbm7 | B9 | Ebm7 | Ab7sus4 Db9',
  clarinet: melody(
    'C#4 E4 G#4:2~ | Gb4:1.5 Eb4:2.5~ | A3 C#4 E4:2~ | D#4:1.5 C#4:.5 F#4:2~ | Gb4 Bb4:2~ Gb4 | Eb4:2~ F4:1.5~ .:.5',
  ),
  piano: accompany('1 3 2 4 6 4 3 2', { ...eighths, around: 'Db4', pedal: true }),
  bass: accompany('B:3 B? B:2 F:2', eighths),
  kit: drums({ softKick: 'x....o..', brushSwirl: '..x...x.', ride: 'o.o.o.oo' }),
};

const lastSip = {
  ...waiting,
  chords: 'Ebm9 | Abm7 Db9',
  dynamic: 'p',
  tune: melody('. [Gb5 Bb5] Db6:3 Bb5 F5:2 | Gb5:4 F5:2 . .', eighths),
};

const cupDown = { chords: 'Dbmaj9', tune: melody('Ab4+F5:4'), piano: sustain('D', rolled), bass: sustain('B') };

export default piece({
  name: 'Tea Gone Cold',
  moods: ['sad', 'calm'],
  tags: ['chill', 'rainy day', 'tape', 'diary', 'wistful', 'slow'],
  bpm: 68,
  swing: { step: 1 / 4, ratio: 0.62 },
  human: 1.5,
  space: 'room',
  reverbDb: -7,
  colour: { wobbleCents: 11, vinyl: true, lowpassHz: 6000 },
  parts: {
    tune: { instrument: 'piano', role: 'lead', lowpassHz: 2600, pan: 0.1 },
    clarinet: { instrument: 'clarinet', role: 'lead', pan: 0.25, db: -2, lowpassHz: 2800 },
    piano: { instrument: 'piano', role: 'chords', lowpassHz: 1800, pan: -0.15 },
    bass: { instrument: 'upright bass', role: 'bass' },
    kit: { instrument: 'brushed drums', role: 'drums' },
  },
  bed: [waiting, stirring, windowpane, lastSip],
  intro: [
    {
      ...stirring,
      chords: 'Gbmaj7 | Gbm6',
      tune: melody('. [Bb4 Db5] F5:3 Eb5 Db5:2 | Eb5:3 A4:2 Db5 Eb5 Gb5', eighths),
      bass: accompany('B:3 B? B:3 F?', eighths),
    },
    cupDown,
  ],
  outro: [
    {
      ...waiting,
      chords: 'Ebm9 Fm7 | Gbmaj7 Gbm6',
      slowTo: 0.8,
      tune: melody('. [Bb4 Db5] F5:3 Eb5 C5:2 | Db5:2 Bb4:2 A4:2 Eb5:2', eighths),
      kit: shuffle,
    },
    { ...cupDown, dynamic: 'mp', tune: melody('F4+Db5:4') },
  ],
  sting: [{ ...cupDown, tune: melody('[Bb4 Db5] F5 Eb5:6', eighths) }],
});
