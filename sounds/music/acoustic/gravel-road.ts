import { accompany, drums, melody, piece, sustain } from '../../render/score';

// A back-porch shuffle in A. The slide guitar smears up to the third and the harmonica talks back; then a banjo rolls.
const eighths = { step: 1 / 2 };
const thumb = accompany('B - D* U? F - D* U?', { ...eighths, around: 'A3' });
const boots = drums({ softKick: 'x...x...', brushSlap: '..x...x.', brushTap: '.o.o.o.o' });

const call = {
  chords: 'A7 | A7 | G D | A7 | D7 | D7 | A7 | F#7 | B7 E7 | A7',
  slide: melody(
    `C4>C#4:2 E4 A4 - G4 E4:2 | G4>A4:4~ .:4 | B4:2 G4 E4 F4>F#4:2 D4 B3 | A3:4~ .:4 | F4>F#4:2 A4 D5 - C5 A4:2 |
     C5>D5:4~ .:4 | C5>C#5:2 A4 E4 - G4 A4:2 | A#4:3~ F#4:3 . . | D4>D#4:2 F#4 A4 G#4:2 E4 B3 | G3>A3:4~ .:4`,
    eighths,
  ),
  harmonica: melody(
    `.:8 | .:4 E5 G5 E5 C#5 | .:8 | .:3 A4 (C5)C#5 E5 G4:2 | .:8 |
     .:4 F#5 D5 C5 A4 | .:8 | .:5 C#5 E5 C#5 | B4:4~ D5:4~ | C#5:3~ . E4 G4 A4 C#5`,
    eighths,
  ),
  guitar: thumb,
  bass: accompany('B . L .'),
  kit: boots,
};

const openCountry = {
  chords: 'D | D | A | A | F#m | D | B7 | E7',
  harmonica: melody(
    '@f D5:3~ A4 | B4 A4 F#4:2~ | E4 A4 (C5)C#5:2~ | - - . [B4 C#5] | A4:3~ F#4 | A4 B4 D5:2~ | D#5:2~ B4 A4 | G#4 B4 E5:2~',
  ),
  banjo: accompany('1 2 4 1 3 4 2 4 | 1 3 4 2 3 4 3 2', { ...eighths, around: 'D4', pedal: true }),
  guitar: accompany('B+D - - -', { around: 'A3', strumSeconds: 0.02 }),
  bass: accompany('B T F T | B F B A'),
  kit: drums({ softKick: 'x...x...', tambourine: '..o...o.' }),
};

const dust = {
  chords: 'A7 | C | G | D7 | A7 | E7',
  dynamic: 'mp',
  slide: melody('C4>C#4 E4:3~ | D4>E4 G4:3~ | A4>B4 G4:3~ | F4>F#4 D4:2~ C4 | C4>C#4 A3:3~ | . B3 D4>E4:2~'),
  guitar: accompany('B - 3 2 F 4 - 2', { ...eighths, around: 'A3', pedal: true }),
  bass: sustain('B'),
};

const gate = {
  chords: 'A7',
  slide: melody('(G4)A4:4~'),
  harmonica: melody('C#5+E5:3~ .'),
  guitar: sustain('B+D', { around: 'A3', strumSeconds: 0.03 }),
  bass: sustain('B'),
  kit: drums({ softKick: 'x...', ride: 'o...' }),
};

export default piece({
  name: 'Gravel Road',
  moods: ['warm', 'playful'],
  tags: ['blues', 'country', 'americana', 'shuffle', 'road trip', 'laid back'],
  bpm: 100,
  swing: { step: 1 / 2, ratio: 0.65 },
  space: 'room',
  parts: {
    slide: { instrument: 'slide guitar', role: 'lead', pan: 0.15 },
    harmonica: { instrument: 'harmonica', role: 'counter', pan: -0.2, db: 1, lowpassHz: 4000 },
    banjo: { instrument: 'banjo', role: 'chords', pan: 0.5, db: -3 },
    guitar: { instrument: 'steel guitar', role: 'chords', pan: -0.45 },
    bass: { instrument: 'upright bass', role: 'bass' },
    kit: { instrument: 'brushed drums', role: 'drums', db: -2 },
  },
  bed: [call, openCountry, dust],
  intro: [
    {
      ...call,
      chords: 'A7 | A7 | G D | E7',
      slide: melody(
        'C4>C#4:2 E4 A4 - G4 E4:2 | G4>A4:4~ .:4 | B4:2 G4 E4 F4>F#4:2 D4 B3 | D4>E4:4~ . E4 F#4 G#4',
        eighths,
      ),
      harmonica: melody('.:8 | .:4 E5 G5 E5 C#5 | .:8 | .:2 B4 D5 E5:4~', eighths),
    },
    gate,
  ],
  outro: [
    {
      chords: 'A A7/G | D/F# Dm/F | A/E E7',
      slowTo: 0.75,
      slide: melody('C4>C#4:2 E4 A4 - G4 E4:2 | F#4:3~ A4 F4:3~ D4 | C4>C#4:2 E4:2 D4 B3 E4:2', eighths),
      guitar: accompany('B - D U?  B - D U?', { ...eighths, around: 'A3' }),
      bass: sustain('B'),
      kit: boots,
    },
    gate,
  ],
  sting: [{ ...gate, slide: melody('C4>C#4:2 E4 G4 A4:4~', eighths), harmonica: melody('.:2 C#5+E5:2~') }],
});
