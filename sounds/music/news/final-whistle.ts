import { accompany, drums, melody, piece } from '../../render/score';

// The sports desk: brass over a galloping rock shuffle in A Mixolydian. The motif takes a run-up and clears the flat seventh.
const triplets = { step: 1 / 3 };
const runUp = 'A4:2 E4 A4 B4 C#5 E5:3 G5:2 F#5';
const gallop = accompany('B+F!:2 B+F?* B+F:2* B+F?* B+F!:2 B+F?* B+F:2* B+F?*', { ...triplets, bassFrom: 'F2' });
const running = accompany('B:2 B? B:2 B? B:2 B? B:2 O?', { ...triplets, bassFrom: 'F1' });
const shuffle = drums({
  kick: 'x....ox.x...',
  snare: '...X.....X.. | ...X.....X.. | ...X.....X.. | ...X..xoxXxx',
  hat: 'x.ox.ox.ox.o',
  crash: 'x... | .... | .... | ....',
});

const kickOff = {
  chords: 'A | D/A | G | D | A | C | G | Esus4 E',
  brass: melody(
    `${runUp} | -:2 D5:7 .:3 | B4:2 G4 B4 C#5 D5 B4:3 G4:2 A4 | -:6 .:6 |
     ${runUp} | E5:2 C5:7 .:3 | D5:3* D5:2 B4 G4:3 A4:2 B4 | -:6 G#4:3 .:3`,
    triplets,
  ),
  trombone: melody(
    `.:12 | .:6 F#3:2 A3 D4:3 | .:12 | .:3 F#3 G3 A3 D4:3* D4:3* |
     .:12 | .:6 G3:2 C4 E4:3 | B3:3* B3:2 G3 D3:3 .:3 | A3:6 B3:3 .:3`,
    triplets,
  ),
  guitar: gallop,
  bass: running,
  kit: shuffle,
};

const replay = {
  chords: 'F#m | F#m | Dmaj7 | Dmaj7 | Bm7 | C#m7 | Dadd9 | Esus4',
  dynamic: 'mp',
  trombone: melody(
    'F#3:2 C#3 F#3 | [G#3 A3 B3]:2 C#4:2~ | E4:2 D4 A3 | -:3 . | B3:2 F#3 B3 | [C#4 D4 E4]:2 G#4:2~ | F#4:4~ | E4:3~ .',
  ),
  organ: accompany('X:4', { around: 'A4', voices: 3 }),
  bass: accompany('B:11 B?', { ...triplets, bassFrom: 'B1' }),
  kit: drums({ floorTom: 'x.ox..x.ox..', clap: '...x', pedalHat: 'oooo' }),
};

const lastMinute = {
  chords: 'F | G | F | G | Bb | C | Esus4 | E',
  dynamic: 'mf f',
  brass: melody(
    `F4:2 C4 F4 G4 A4 C5:6 | B4+D5:2* B4+D5:4 .:6 | F4:2 C4 F4 G4 A4 C5:3 F5:3 | B4+D5:2* B4+D5:4 .:6 |
     Bb4:2 F4 Bb4 C5 D5 F5:6 | C5:2 G4 C5 D5 E5 G5:6 | B4+E5:3* B4+E5:3* B4+E5:2 B4+E5:4 | G#4+E5:3! .:9`,
    triplets,
  ),
  organ: replay.organ,
  guitar: gallop,
  bass: running,
  kit: shuffle,
};

const terraces = {
  chords: 'A | G D | A | G D | F | G',
  guitar: accompany('B+F+O:2 B+F+O:4 .:6 | B+F+O:6 B+F+O:6', { ...triplets, bassFrom: 'F2' }),
  organ: melody('.:6 A4 B4 C#5 E5:3 | .:12 | .:6 A4 B4 C#5 G5:3 | .:12 | A4+C5:12 | B4+D5:12', {
    ...triplets,
    octave: 1,
  }),
  bass: accompany('B:2 B:4 .:6 | B:6 B:6', { ...triplets, bassFrom: 'F1' }),
  kit: drums({ kick: 'x.x......... | x.x.', clap: '......x..x.. | .x.x', lowTom: '.... | .........xxx' }),
};

const trophy = {
  chords: 'A',
  dynamic: 'f',
  brass: melody('E4+A4+C#5:4'),
  trombone: melody('A3:4'),
  guitar: melody('A2+E3+A3:4'),
  bass: melody('A1:4'),
  kit: drums({ kick: 'X...', crash: 'x...' }),
};

export default piece({
  name: 'Final Whistle',
  moods: ['energetic', 'bright'],
  tags: ['sport', 'scores', 'highlights', 'cricket', 'football', 'rock', 'fanfare'],
  bpm: 138,
  human: 0.7,
  space: 'chamber',
  parts: {
    brass: { instrument: 'brass', role: 'lead', pan: 0.15, lowpassHz: 5000, db: -1 },
    trombone: { instrument: 'trombone', role: 'counter', pan: 0.3 },
    guitar: { instrument: 'overdriven guitar', role: 'chords', pan: -0.45, lowpassHz: 3000, db: -1 },
    organ: { instrument: 'rock organ', role: 'pad', pan: 0.4 },
    bass: { instrument: 'picked bass', role: 'bass' },
    kit: { instrument: 'rock drums', role: 'drums', db: 1 },
  },
  bed: [kickOff, replay, lastMinute, terraces],
  intro: [
    {
      ...lastMinute,
      chords: 'A | D/A | F | G',
      brass: melody(`${runUp} | -:2 D5:7 .:3 | F4:2 C4 F4 G4 A4 C5:6 | G4:2 D4 G4 A4 B4 D5:3* B4+D5:3*`, triplets),
    },
    { ...trophy, brass: melody('A4+C#5+E5:4') },
  ],
  outro: [
    {
      ...lastMinute,
      chords: 'A | D | C G | F G',
      slowTo: 0.9,
      brass: melody(`${runUp} | -:2 D5:7 .:3 | E5:3 C5:3 D5:3 B4:3 | A4+C5:5 A4 G4+B4:2 G4+B4:2 G4+B4:2`, triplets),
    },
    trophy,
  ],
  sting: [
    {
      ...trophy,
      brass: melody('A4:2 E4 A4 B4 C#5 A4+E5:6', triplets),
      kit: drums({ kick: 'x.X.', snare: '...xxx......', crash: '..x.' }),
    },
  ],
});
