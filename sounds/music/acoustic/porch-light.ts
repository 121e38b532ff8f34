import { accompany, drums, melody, piece, sustain } from '../../render/score';

// G major. The motif climbs the chord to the sixth and leans back on the fifth; the bridge hands the tune to a cello.
const eighths = { step: 1 / 2 };
const picking = accompany('B+4 - F 3 B 2 F 3 | B 3 F 4 B 2 F+3 -', { ...eighths, around: 'B3', pedal: true });
const lastStrum = accompany('B+D - - -', { around: 'B3', strumSeconds: 0.03 });

const verse = {
  chords: 'G | D/F# | Em7 | Cadd9 | G/B | Am7 | Cadd9 | Dsus4 D',
  dynamic: 'mp',
  tune: melody(
    `. G4 B4 D5 (D5)E5:3 D5 | A4:5 . F#4 A4 | B4:3 G4 E4:2 G4 A4 | G4:6 . . |
     . G4 B4 D5 (D5)E5:3 G5 | E5:3 D5 C5:2 B4 A4 | G4:3 E4 G4:2 (A4)B4:2 | A4:6 . .`,
    eighths,
  ),
  guitar: picking,
  bass: accompany('B - - - | B - - [. B?]'),
};

const bridge = {
  chords: 'Em | Bm7 | Cmaj7 | G/B | Am7 | Cm6 D7sus4',
  dynamic: 'mf f',
  cello: melody('G3 B3 E4:2~ | D4:3~ B3 | C4 E4 G4:2~ | D4:3~ B3 | C4:1.5 B3:.5 A3 C4 | Eb4:2~ D4:2~'),
  guitar: accompany('B+D - D U . U D U', { ...eighths, around: 'B3', pedal: true }),
  bass: accompany('B - - B? L - B -', eighths),
  brushes: drums({ softKick: 'x..ox...', brushTap: '..x...xo', shaker: 'oooooooo' }),
};

const homecoming = {
  chords: 'G | Em7 | Cadd9 D | G Gsus4',
  dynamic: 'mf mp',
  tune: melody('. G4 B4 D5 (D5)E5:3 D5 | B4:3 A4 G4:2 E4 G4 | E5:2 D5 C5 A4:2 B4 A4 | G4:4 .:4', eighths),
  cello: melody('@mp B3:4~ | G3:4~ | E3:2 F#3:2 | G3:3~ .'),
  bells: melody('.:4 | .:2 B5 G5 | .:4 | . [G5 B5] D6 .'),
  guitar: picking,
  bass: accompany('B - L - | B - L - | B - B - | B - - -'),
  brushes: drums({ softKick: 'x...o... | x...o... | x...o... | o.......', brushTap: '..o...o.' }),
};

const home = { chords: 'Gadd9', tune: melody('G4:4'), guitar: lastStrum, bass: sustain('B'), bells: melody('D6:4') };

export default piece({
  name: 'Porch Light',
  moods: ['warm', 'calm', 'hopeful'],
  tags: ['fingerpicking', 'folk', 'evening', 'storytelling', 'gentle'],
  bundled: true,
  bpm: 92,
  swing: { step: 1 / 2, ratio: 0.53 },
  space: 'chamber',
  reverbDb: -12,
  parts: {
    tune: { instrument: 'nylon guitar', role: 'lead', pan: 0.2 },
    guitar: { instrument: 'steel guitar', role: 'chords', pan: -0.35 },
    cello: { instrument: 'cello', role: 'counter', pan: 0.35, db: 1 },
    bells: { instrument: 'glockenspiel', role: 'sparkle', pan: 0.5, db: -3 },
    bass: { instrument: 'upright bass', role: 'bass' },
    brushes: { instrument: 'brushed drums', role: 'drums', db: -4 },
  },
  bed: [verse, bridge, homecoming],
  intro: [
    {
      chords: 'G | Em7 | Cadd9 D',
      tune: melody('. G4 B4 D5 (D5)E5:3 D5 | B4:3 G4 B4 D5 G5:2 | E5:3 D5 A4:2 B4 A4', eighths),
      guitar: accompany('B+4 - F 3 B 2 F 3', { ...eighths, around: 'B3', pedal: true }),
      bass: accompany('B - B -'),
      brushes: bridge.brushes,
    },
    { ...home, tune: melody('B4+D5:4') },
  ],
  outro: [
    {
      chords: 'G/B Cadd9 | Cm6 D7sus4',
      slowTo: 0.78,
      tune: melody('. G4 B4 D5 (D5)E5:3 D5 | Eb5:2 C5:2 A4:3 G4', eighths),
      cello: melody('D4:2 E4:2~ | Eb4:2 D4:2~'),
      guitar: picking,
      bass: sustain('B'),
    },
    { ...home, cello: melody('B3:4~') },
  ],
  sting: [{ ...home, tune: melody('G4 B4 D5 (D5)E5:2 D5:11', { step: 1 / 4 }), bells: melody('.:1.25 G6:2.75') }],
});
