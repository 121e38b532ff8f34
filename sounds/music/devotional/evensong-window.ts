import { accompany, melody, piece, sustain, together } from '../../render/score';

// A hymn in E flat, in three and in four written parts. The organ plays the tune over as far as the dominant, a wordless
// choir takes it through C minor with a harp, and both close it with an amen.
const voices = (...lines: string[]) => together(...lines.map((line) => melody(line)));

const playOver = {
  chords: 'Eb - Bb/D | Cm Ab - | Eb/G Fm/Ab Eb/Bb | Bb | Eb - Bb/D | Cm - F7/A | Bb Cm/Eb F | Bb',
  dynamic: 'mp',
  organ: voices(
    'G4:2 Bb4 | Eb4 C5:2 | Bb4 Ab4 G4 | F4:3 | G4:2 Bb4 | Eb5:2 C5 | D5 C5 A4 | Bb4:2.5 .:.5',
    'Eb4:2 F4 | C4 Eb4:2 | Eb4 F4 Eb4 | D4:3 | Eb4:2 F4 | G4:2 F4 | F4 G4 F4 | F4:2.5 .:.5',
    'Bb3:2 Bb3 | G3 Ab3:2 | Bb3 C4 Bb3 | Bb3:3 | Bb3:2 Bb3 | C4:2 Eb4 | D4 C4 C4 | D4:2.5 .:.5',
  ),
  pedals: melody('Eb2:2 D2 | C2 Ab2:2 | G2 Ab2 Bb2 | Bb1:3 | Eb2:2 D2 | C2:2 A1 | Bb1 Eb2 F2 | Bb1:2.5 .:.5'),
};

const vigil = {
  chords: 'Gm - G7/B | Cm | Fm/Ab - Fm | G | Ab - Eb/G | Fm - C7/E | Fm - F7/A | Bbsus4 - Bb7',
  dynamic: 'p mf',
  choir: voices(
    'Bb4:2 D5 | G4 Eb5:2 | C5 Bb4 Ab4 | G4:3 | C5:2 Bb4 | Ab4:2 Bb4 | Ab4:2 C5 | Bb4:2 Ab4',
    'G4:2 F4 | Eb4 G4:2 | F4:3 | D4:3 | Eb4:3 | F4:2 G4 | F4:2 Eb4 | Eb4:2 D4',
    'D4:2 G3 | C4:3 | C4:3 | B3:3 | Ab3:2 Bb3 | C4:3 | C4:2 F3 | F3:3',
  ),
  harp: accompany('B F 1 2 3 2', { step: 1 / 2, voices: 3, around: 'C4', pedal: true }),
};

const lastTune = 'G4:2 Bb4 | Eb4 C5:2 | Bb4 C5 D5 | Eb5:3 | C5 Bb4 Ab4 | G4:2 F4 | Eb4:3 | Eb4:2.5 .:.5';
const lastAlto = 'Eb4:2 F4 | C4 Eb4:2 | Eb4 F4 F4 | G4:3 | Eb4 Eb4 F4 | Eb4:2 D4 | C4:3 | Bb3:2.5 .:.5';
const lastVerse = {
  chords: 'Eb - Bb/D | Cm Ab - | Eb/G Fm Bb7 | Cm | Ab Eb/G Fm | Eb/Bb - Bb7 | Ab | Eb',
  dynamic: 'f mf',
  organ: voices(
    lastTune,
    lastAlto,
    'Bb3:3 | G3 Ab3:2 | Bb3 Ab3 Ab3 | G3:3 | Ab3 Bb3 C4 | Bb3:2 Ab3 | Ab3:3 | G3:2.5 .:.5',
  ),
  choir: voices(lastTune, lastAlto),
  pedals: melody('Eb2:2 D2 | C2 Ab2:2 | G2 F2 Bb1 | C2:3 | Ab2 G2 F2 | Bb2:2 Bb1 | Ab1:3 | Eb2:2.5 .:.5'),
};

const amen = {
  chords: 'Eb',
  organ: melody('G3+Bb3+Eb4:3'),
  choir: melody('Bb3+Eb4+G4:3'),
  harp: sustain('B+D', { strumSeconds: 0.06 }),
  pedals: melody('Eb2:3'),
};

export default piece({
  name: 'Evensong Window',
  moods: ['serious', 'calm', 'hopeful'],
  tags: ['hymn', 'church', 'christian', 'sermon', 'choral', 'sacred'],
  bpm: 80,
  beatsPerBar: 3,
  human: 0.7,
  space: 'temple',
  reverbDb: -8,
  parts: {
    organ: { instrument: 'pipe organ', role: 'lead', pan: -0.1, db: -1, lowpassHz: 1800 },
    choir: { instrument: 'choir', role: 'lead', pan: 0.15, db: -1, lowpassHz: 3500 },
    harp: { instrument: 'harp', role: 'chords', pan: -0.35 },
    pedals: { instrument: 'pipe organ', role: 'bass', db: -2, lowpassHz: 220, reverb: 4 },
  },
  bed: [playOver, vigil, lastVerse],
  intro: [
    {
      chords: 'Eb - Bb/D | Cm Ab - | Eb/G Fm/Ab Eb/Bb | Bbsus4 - Bb7',
      organ: voices(
        'G4:2 Bb4 | Eb4 C5:2 | Bb4 Ab4 G4 | F4:3',
        'Eb4:2 F4 | C4 Eb4:2 | Eb4 F4 Eb4 | Eb4:2 D4',
        'Bb3:3 | G3 Ab3:2 | Bb3 C4 Bb3 | Bb3:2 Ab3',
      ),
      pedals: melody('Eb2:2 D2 | C2 Ab2:2 | G2 Ab2 Bb2 | Bb1:3'),
    },
    amen,
  ],
  outro: [
    {
      chords: 'Cm Ab - | Eb/Bb - Bb7 | Ab/Eb',
      slowTo: 0.75,
      organ: voices('Eb4 C5:2 | G4:2 F4 | Eb4:3', 'C4 Eb4:2 | Eb4:2 D4 | C4:3', 'G3 Ab3:2 | Bb3:2 Ab3 | Ab3:3'),
      choir: melody('Eb4 C5:2 | G4:2 F4 | Eb4+Ab4:3'),
      pedals: melody('C2 Ab1:2 | Bb1:3 | Eb2:3'),
    },
    amen,
  ],
  sting: [
    {
      chords: 'Eb Ab Eb',
      organ: voices('[G4 Bb4] C5 Bb4', 'Eb4 Ab4 G4', 'Bb3 Eb4 Eb4'),
      harp: accompany('.:2 B+D', { strumSeconds: 0.05 }),
      pedals: melody('Eb2 Ab1 Eb2'),
    },
  ],
});
