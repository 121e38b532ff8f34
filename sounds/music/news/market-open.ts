import { accompany, drums, melody, piece, sustain } from '../../render/score';

// A clean electronic pulse in B flat. The marimba zigzags upward like a chart; in the dip the keys turn it upside down.
const sixteenths = { step: 1 / 4 };
const chart = 'F4:2 Bb4 G4:2 C5 Bb4:2 D5:2 C5 F5:5';
const ticker = accompany('3* . 3?* 1* . 2* . 3?* 3* . 1?* . 2* 2?* . 1*', { ...sixteenths, around: 'Bb4', voices: 3 });

const opening = {
  chords: 'Bbadd9 | Bbadd9 | Gm9 | Gm9 | Ebmaj9 | Cm9 | Dm7 | F9sus4',
  marimba: melody(
    `${chart} | .:10 D5:2 C5:4 | D4:2 G4 F4:2 Bb4 A4:2 C5:2 Bb4 D5:5 | .:16 |
     G4:2 Bb4 G4:2 D5 Bb4:2 F5:2 D5 G5:5 | .:4 Eb5:3 D5:3 Bb4:6 | A4:3 C5:3 F5:4 D5:6 | C5:8 .:8`,
    sixteenths,
  ),
  keys: accompany('X:6 X?:6 .:4 | .:2 X:2* .:2 X?:10', sixteenths),
  ticker,
  bass: accompany('B:2 . B* .:2 B:2 .:2 B:2 O* . B:2', { ...sixteenths, bassFrom: 'G1' }),
  kit: drums({ kick: 'x.....x...x.....', rim: '....x.......x... | ....x.......x..o', hat: 'x.xox.xox.xox.xo' }),
};

const dip = {
  chords: 'Gbmaj7 | Fm7 | Ebm9 | Dbmaj9 | Gbmaj7 | Ab6 | Fm7 | G7sus4',
  keys: melody(
    `F5:2 Db5 Eb5:2 Bb4 Db5:2 Ab4:2 Bb4 F4:5 | Eb4+Ab4:12 .:4 | Db5:2 Bb4 Db5:2 Ab4 Bb4:2 F4:2 Ab4 Db4:5 | C4+F4:12 .:4 |
     F4:2 Bb4 Ab4:2 Db5:11 | F4:2 C5 Bb4:2 Eb5:11 | Ab4:2 Eb5 C5:2 F5:11 | C5+D5:12 .:4`,
    { ...sixteenths, pedal: true },
  ),
  glass: sustain('X'),
  bass: sustain('B', { bassFrom: 'C2' }),
  kit: drums({ hat: '..x...x...x...xo', kick: 'o... | ....' }),
};

const rally = {
  chords: 'Cm7 | Bb/D | Ebadd9 | Fsus4 | Gm7 | F/A | Abmaj9 | F9sus4',
  dynamic: 'mf f',
  marimba: melody(
    `C4:2 G4 Eb4:2 Bb4 G4:2 C5:8 | D4:2 Bb4 F4:2 C5 Bb4:2 D5:8 | Eb4:2 Bb4 G4:2 C5 Bb4:2 Eb5:8 | ${chart} |
     G5:3 F5:3 D5:4 Bb4:2 D5:4 | F5:3 C5:3 A4:10 | G4:2 C5 Bb4:2 Eb5 C5:2 G5:8 | F5:3 Eb5:3 C5:4 .:6`,
    sixteenths,
  ),
  keys: accompany('X:3 X:3 X?:4 X:3 X?:3', sixteenths),
  ticker,
  glass: sustain('X', { around: 'G4', voices: 3 }),
  bass: accompany('B B* O* B B* B O* B*', { step: 1 / 2, bassFrom: 'C2' }),
  kit: drums({
    kick: 'xxxx',
    clap: '.x.x | .x.x | .x.x | ....x.......x.ox',
    hat: 'xo.oxo.oxo.oxo.o',
    openHat: '.o.o.o.o',
  }),
};

const close = {
  chords: 'Bbadd9',
  marimba: melody('F4+Bb4:4'),
  keys: sustain('X'),
  glass: rally.glass,
  bass: melody('Bb1:4'),
  kit: drums({ kick: 'x...', openHat: 'x...' }),
};

export default piece({
  name: 'Market Open',
  moods: ['bright', 'serious', 'hopeful'],
  tags: ['business', 'finance', 'technology', 'briefing', 'corporate', 'electronic'],
  bpm: 110,
  human: 0.4,
  space: 'chamber',
  parts: {
    marimba: { instrument: 'marimba', role: 'lead', pan: 0.15, echoBeats: 0.75 },
    keys: { instrument: 'electric piano', role: 'chords', pan: -0.3 },
    ticker: { instrument: 'square wave', role: 'sparkle', swayBeats: 4, lowpassHz: 2400, db: -2 },
    glass: { instrument: 'synth strings', role: 'pad', pan: 0.25 },
    bass: { instrument: 'round synth bass', role: 'bass', lowpassHz: 900 },
    kit: { instrument: 'drum machine', role: 'drums', db: -1 },
  },
  bed: [opening, dip, rally],
  intro: [
    {
      ...rally,
      chords: 'Bbadd9 | Gm9 | Ebmaj9 | F9sus4',
      marimba: melody(
        `${chart} | .:6 D5:2 A4:3 Bb4:5 | G4:2 Bb4 G4:2 D5 Bb4:2 F5:2 D5 G5:5 | F5:3 Eb5:3 C5:4 F5:3 G5:3`,
        sixteenths,
      ),
      bass: opening.bass,
    },
    { ...close, marimba: melody('D5+Bb5:4') },
  ],
  outro: [
    {
      ...opening,
      chords: 'Gm9 | Gbmaj7 | F9sus4',
      marimba: melody(`${chart} | F5:2 Db5 Eb5:2 Bb4 Db5:2 Ab4:2 Bb4 F4:5 | Eb4:3 G4:3 C5:4 Eb5:3 C5:3`, sixteenths),
    },
    close,
  ],
  sting: [{ ...close, marimba: melody('F4 Bb4 G4 C5 Bb4 D5 Bb4+F5:10', sixteenths) }],
});
