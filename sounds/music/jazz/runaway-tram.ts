import { accompany, melody, piece, sustain } from '../../render/score';

// Hot-club swing in A minor, with no drums. A guitar circles the fifth and runs up to the sixth; a violin sings the bridge.
const eighths = { step: 1 / 2 };
const dash = 'F4 D#4 E4 A4 C5 E5 . F#5~ | -:4 E5:2 C5:2';
const pompe = accompany('D?* D!* D?* D!*', { around: 'A3', strumSeconds: 0.007 });
const twoBeat = accompany('B . L . | B . L A?', { bassFrom: 'A1' });

const downhill = {
  chords: 'Am6 | Am6 | Bm7b5 | E7 | Am6 | Am6 | Gm6 | A7 | Dm6 | Dm6 | Am6 | F7 | B7 | E7 | Am6 | Am6 G7',
  guitar: melody(
    `${dash} | D5 F5 D5 B4 A4:2 F4 G#4 | -:4 .:4 | ${dash} | E5 G5 E5 D5 Bb4:2 G4 C#5 | -:4 .:4 |
     Bb4 G#4 A4 D5 F5 A5 . F5 | -:2 E5 D5 B4:4~ | C5 E5 C5 A4 F#4:2 E4:2 | Eb4 F4 A4 C5 Eb5:4~ |
     D#5 B4 A4 F#4 C5:2 B4 A4 | G#4 B4 D5 F5 E5 D5 [C5 D5 C5] B4 | A4:2* . A4 -:2 .:2 | .:8`,
    eighths,
  ),
  rhythm: pompe,
  bass: twoBeat,
};

const boulevard = {
  chords: 'C6 | C6 | Ebdim7 | Ebdim7 | Dm7 | G7 | Cmaj7 | C7 | F6 | Fm6 | Bm7b5 | E7',
  dynamic: 'mp',
  violin: melody(
    `[Ab4 F#4] G4:3~ | C5:2 E5:2~ | (F5)F#5:4~ | Eb5:2 C5:2 | [Bb4 G#4] A4:3~ | D5:2 F5:2~ |
     (D#5)E5:4~ | G5:2 Bb4:2 | A4:1.5 D5:2.5~ | Ab4:1.5 D5:2.5~ | F5:2 D5 A4 | G#4:3~ .`,
  ),
  rhythm: accompany('D:3 D?* | D?:2 D?:2', { around: 'C4', strumSeconds: 0.02 }),
  bass: accompany('B:4 | B:2 F:2', { bassFrom: 'B1' }),
};

const noBrakes = {
  chords: 'Am6 | E7/B | Am/C | A7/C# | Dm6 | D#dim7 | Am/E | F7 | Bb7 | Bb7 | E7 | E7',
  dynamic: 'f',
  guitar: melody(
    `F4 D#4 E4 A4 C5 E5 .:2 | .:8 | B4 G#4 A4 C5 E5 A5 .:2 | .:8 | F5 E5 D5 F5 E5 D5 F5 E5 | F#5 D#5 C5 F#5 D#5 C5 A4 C5 |
     E5:2* . E5 -:2 C5:2 | Eb5:2* . Eb5 -:2 C5:2 | D5 F5 D5 Bb4 Ab4 F4 D4 F4 | Ab4:4~ .:4 | E4:2! .:6 | . E3 G#3 B3 D4 F4 E4 D4`,
    eighths,
  ),
  violin: melody(
    `.:8 | F5 D#5 E5 D5 B4 G#4 .:2 | .:8 | Bb5 G#5 A5 G5 E5 C#5 .:2 | @mp A4:8~ | A4:8~ |
     C5:2* . C5 -:2 A4:2 | C5:2* . C5 -:2 A4:2 | .:8 | .:4 D5:2 F5:2 | E5:2! .:6 | .:8`,
    eighths,
  ),
  rhythm: pompe,
  bass: melody(
    'A1 C2 E2 A1 | B1 E2 G#2 B1 | C2 E2 A2 C2 | C#2 E2 G2 C#2 | D2 F2 A2 D2 | D#2 F#2 A2 D#2 | E2 A2 C3 E2 | F2 Eb2 C2 A1 | Bb1 D2 F2 Ab2 | Bb2 Ab2 F2 D2 | E2! .:3 | E2 D2 C2 B1',
  ),
};

const terminus = {
  chords: 'Am6',
  guitar: melody('A4:4~'),
  violin: melody('E5:4?~'),
  rhythm: sustain('D', { around: 'A3', strumSeconds: 0.02 }),
  bass: melody('A1:4'),
};

export default piece({
  name: 'Runaway Tram',
  moods: ['energetic', 'playful'],
  tags: ['hot club', 'manouche', 'swing', 'paris', 'vintage', 'caper', 'fast'],
  bpm: 192,
  swing: { step: 1 / 2, ratio: 0.6 },
  human: 0.8,
  space: 'room',
  reverbDb: -9,
  parts: {
    guitar: { instrument: 'steel guitar', role: 'lead', pan: 0.15 },
    violin: { instrument: 'violin', role: 'counter', pan: 0.35, lowpassHz: 4500, db: 1 },
    rhythm: { instrument: 'steel guitar', role: 'chords', pan: -0.4 },
    bass: { instrument: 'upright bass', role: 'bass' },
  },
  bed: [downhill, boulevard, noBrakes],
  intro: [
    {
      ...downhill,
      chords: 'Am6 | Am6 | Dm6 | F7 | Bm7b5 | E7',
      guitar: melody(
        `${dash} | Bb4 G#4 A4 D5 F5 A5 . F5 | -:2 Eb5:2 C5:4~ | D5 F5 D5 B4 A4:2 F4:2 | E4 G#4 B4 D5 F5 D#5 E5:2`,
        eighths,
      ),
    },
    { ...terminus, guitar: melody('C5+F#5:4'), violin: melody('A5:4?~') },
  ],
  outro: [
    {
      ...downhill,
      chords: 'Am6 | Am6 | F7 | Bb7 | B7 | E7',
      slowTo: 0.88,
      guitar: melody(
        `${dash} | Eb5:2* . Eb5 -:2 C5:2 | D5:2* . D5 -:2 Bb4:2 | D#5 B4 A4 F#4 C5:2 B4 A4 | G#4:2 F4 D#4 E4:2 G#4:2`,
        eighths,
      ),
      violin: melody('.:4 | .:4 | A4:4~ | Ab4:4~ | F#4:4~ | B4:2 D5:2'),
    },
    terminus,
  ],
  sting: [
    { ...downhill, chords: 'Am6', guitar: melody('F4 D#4 E4 A4 C5 E5 .:2', eighths) },
    { ...terminus, guitar: melody('C5+F#5:4'), violin: melody('A4:4~') },
  ],
});
