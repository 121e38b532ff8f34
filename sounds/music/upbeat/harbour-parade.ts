import { accompany, drums, melody, piece, sustain } from '../../render/score';

// Soca in F. Steel pans skip down the chord and kick back up; brass calls from the quay, and the percussion takes a turn.
const sixteenths = { step: 1 / 4 };
const skip = 'F5:3 C5:3 A4:2 . Bb4:2 B4 C5:2 D5:2';
const offbeats = accompany('.:2 X* X?* .:2 X:2* .:2 X* X?* .:2 X:2*', { ...sixteenths, around: 'E4', voices: 3 });
const bounce = accompany('B:3 T:3 F:2 B:3 B?* F:2 B:2', { ...sixteenths, bassFrom: 'F1' });
const road = drums({
  kick: 'xxxx',
  tightSnare: '...x..x....x..x. | ...x..x....x..x. | ...x..x....x..x. | ...x..x.x.xx.xxx',
  openHat: '.o.o.o.o',
});
const iron = drums({ highAgogo: 'o.oo', shaker: 'xoxxxoxxxoxxxoxx' });

const procession = {
  chords: 'F | Gm7 | C7 | F | F7/A | Bb | F/C C7 | F',
  pans: melody(
    `${skip} | Bb4:3 G4:3 D5:4 .:6 | E5:3 C5:3 G4:2 . A4:2 Bb4 C5:2 E5:2 | D5:3 C5:3 A4:4 .:6 |
     F5:3 C5:3 A4:2 . C5:2 D5 Eb5:2 F5:2 | G5:3 F5:3 D5:4 .:2 Bb4:2 D5:2 | C5:3 A4:3 C5:2 Bb4:3 G4:3 E4:2 | F4:2 . F4+A4 .:2 F4+A4:4 .:6`,
    sixteenths,
  ),
  guitar: offbeats,
  bass: bounce,
  kit: road,
  iron,
};

const quayside = {
  chords: 'A7 | Dm | G7 | C7 | Bb | Bdim7 | F/C D7 | Gm7 C7',
  dynamic: 'f',
  brass: melody(
    `C#4+A4:3 C#4+A4:3 E4+G4:6 .:4 | .:16 | B3+G4:3 B3+G4:3 D4+F4:6 .:4 | .:16 |
     D4+Bb4:6 D4+Bb4:2* .:8 | D4+B4:6 D4+B4:2* .:8 | F4+C5:8 F#4+C5:8 | F4+Bb4:8 E4+Bb4:2! .:6`,
    sixteenths,
  ),
  pans: melody(
    `.:14 C#5:2 | D5:2 F5 D5:2 A4 D5:2 F5:2 E5:2 D5:4 | .:14 B4:2 | C5:2 E5 C5:2 G4 C5:2 E5:2 D5:2 C5:4 |
     .:8 F5 F5? F5 F5? D5:2 F5:2 | .:8 F5 F5? F5 F5? D5:2 Ab5:2 | A5:3 F5:3 C5:2 D5:3 F#5:3 A5:2 | G5:3 D5:3 Bb4:2 C5:2! .:6`,
    sixteenths,
  ),
  guitar: offbeats,
  bass: bounce,
  kit: road,
  iron,
};

const engineRoom = {
  chords: 'F | Eb | F | Eb | Dm7 | Bb | Gm7 | Gm7 | C7sus4 | C7',
  dynamic: 'mp mf',
  pans: melody(
    `F4:3 C4:3 A3:10 | .:16 | F4:3 C4:3 A3:10 | .:9 G3:2 Bb3 Eb4:2 G4:2 | F4:3 D4:3 A3:10 |
     F4:3 D4:3 Bb3:10 | G4:3 D4:3 Bb3:10 | .:16 | F4+Bb4:3 F4+Bb4:3 F4+Bb4:10 | E4+C5:8 . G4:2 Bb4 C5:2 E5:2`,
    sixteenths,
  ),
  bass: accompany('B:3 B:3* .:8 F?:2', { ...sixteenths, bassFrom: 'G1' }),
  kit: drums({
    softKick: 'x.x.',
    highConga: '..xo..x...xo..x. | ..xo..x.xx.x.x..',
    lowConga: '.......x.......x',
    highTimbale: '. | ............x.xo',
  }),
  iron: drums({ cowbell: 'x.oox.oox.oox.oo' }),
};

const ashore = {
  chords: 'F6',
  pans: melody('A4+F5:4'),
  brass: melody('C4+A4:4'),
  guitar: sustain('D', { around: 'E4' }),
  bass: melody('F2:4'),
  kit: drums({ kick: 'X...', splash: 'x...' }),
};

export default piece({
  name: 'Harbour Parade',
  moods: ['bright', 'playful', 'energetic'],
  tags: ['soca', 'calypso', 'tropical', 'carnival', 'travel', 'food', 'holiday'],
  bpm: 122,
  space: 'room',
  reverbDb: -9,
  parts: {
    pans: { instrument: 'steel drums', role: 'lead', pan: 0.15 },
    brass: { instrument: 'brass', role: 'counter', pan: -0.25 },
    guitar: { instrument: 'nylon guitar', role: 'chords', pan: -0.45, db: -1 },
    bass: { instrument: 'electric bass', role: 'bass' },
    kit: { instrument: 'drums', role: 'drums' },
    iron: { instrument: 'hand percussion', role: 'percussion', pan: 0.5 },
  },
  bed: [procession, quayside, engineRoom],
  intro: [
    {
      ...procession,
      chords: 'F | Gm7 | F/C D7 | Gm7 C7',
      pans: melody(
        `${skip} | Bb4:3 G4:3 D5:4 .:2 F5:2 G5:2 | A5:3 F5:3 C5:2 D5:3 F#5:3 A5:2 | G5:3 D5:3 Bb4:2 . C5:2 D5 E5:2 G5:2`,
        sixteenths,
      ),
      brass: melody('.:4 | .:4 | F4+C5:2 F#4+C5:2 | F4+Bb4:2 E4+Bb4* .'),
    },
    ashore,
  ],
  outro: [
    {
      ...procession,
      chords: 'F | Bb Bdim7 | F/C C7',
      pans: melody(`${skip} | F5:3 D5:3 Bb4:2 F5:3 D5:3 B4:2 | C5:3 A4:3 C5:2 Bb4:3 G4:3 E4:2`, sixteenths),
      brass: melody('.:4 | D4+F4:2 D4+Ab4:2 | C4+A4:2 C4+G4* .'),
    },
    { ...ashore, pans: melody('F4+F5:4') },
  ],
  sting: [
    {
      ...ashore,
      pans: melody('F5:3 C5:3 A4:2 A4+F5:8', sixteenths),
      brass: melody('.:2 C4+A4:2'),
      kit: drums({ kick: 'x.X.', highTimbale: '...x..xx........', splash: '..x.' }),
    },
  ],
});
