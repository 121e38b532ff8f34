import { accompany, drums, melody, piece, sustain } from '../../render/score';

// A grave procession in G minor, in three. A lone trumpet drops a fourth and climbs past where it began; a cello replies.
const eighths = { step: 1 / 2 };
const motif = 'G4:3 D4 G4:2 | A4 Bb4 C5:4~';
const tread = accompany('X X? X? X? X X?', { ...eighths, around: 'Bb3', voices: 3 });
const sideDrum = drums({ snare: 'x.....ooo.o. | o...o.......' });

const dispatch = {
  chords: 'Gm | F/A | Bb | C | Ebmaj7 | Cm7 | Dsus4 | Dm',
  dynamic: 'mp',
  trumpet: melody(`${motif} | D5:3 C5 Bb4:2 | G4:5~ . | G4:3 D4 G4:2 | Bb4:3 A4 G4:2 | A4:6~ | -:3 .:3`, eighths),
  piano: tread,
  basses: sustain('B', { bassFrom: 'G1' }),
  drum: sideDrum,
};

const witness = {
  chords: 'Bb | F/A | Abmaj7 | Eb/G | Fm7 | Cm | Am7b5 | Dsus4 - D',
  dynamic: 'p mp',
  cello: melody(
    'Bb3:3 F3 Bb3:2 | C4 D4 F4:4~ | Eb4:3 C4 G4:2~ | -:2 F4:2 Eb4:2 | Ab3:3 F3 Ab3:2 | G3 C4 Eb4:4~ | Eb4:3 D4 C4:2 | G3:4~ F#3:2',
    eighths,
  ),
  piano: accompany('. D:2', { around: 'Bb4', voices: 3, strumSeconds: 0.05 }),
  basses: sustain('B?', { bassFrom: 'C2' }),
};

const history = {
  chords: 'Eb | F | Gm | Bb/D | Cm7 | Gm/D | Eb | Dsus4 - D',
  dynamic: 'mf mp',
  trumpet: melody(
    'Bb4:3 G4 Bb4:2 | C5 D5 F5:4~ | D5:3 Bb4 D5:2 | F5:2 D5:4~ | Eb5:3 D5 C5:2 | Bb4:3 A4 G4:2 | G4:2 Bb4:4~ | A4:5~ .',
    eighths,
  ),
  horns: melody('G3+Eb4:3 | A3+F4:3 | Bb3+G4:3 | Bb3+F4:3 | Bb3+G4:2 Eb4 | Bb3+D4:3 | G3+Eb4:3 | G3+D4:2 F#3+D4'),
  strings: sustain('X', { around: 'G4', voices: 3 }),
  piano: tread,
  basses: sustain('B', { bassFrom: 'C2' }),
  timpani: melody('Eb2:3 | F2:3? | G2:3 | .:3 | C3:3? | .:3 | .:3 | D2:2 [D2 D2]'),
  drum: sideDrum,
};

const record = {
  chords: 'Gm',
  trumpet: melody('G4:3~'),
  horns: melody('Bb3+D4:3'),
  strings: history.strings,
  piano: sustain('X', { around: 'Bb3', voices: 3 }),
  basses: melody('G1:3'),
  timpani: melody('G2:3'),
};

export default piece({
  name: 'The Long View',
  moods: ['serious', 'sad'],
  tags: ['world affairs', 'analysis', 'solemn', 'history', 'obituary', 'orchestral'],
  bpm: 80,
  beatsPerBar: 3,
  space: 'hall',
  reverbDb: -8,
  parts: {
    trumpet: { instrument: 'trumpet', role: 'lead', pan: 0.15, lowpassHz: 3000, db: -1 },
    cello: { instrument: 'cello', role: 'counter', pan: 0.3, lowpassHz: 5000, db: 1 },
    horns: { instrument: 'french horns', role: 'counter', pan: -0.35, db: -1 },
    piano: { instrument: 'piano', role: 'chords', pan: -0.2, db: -1 },
    strings: { instrument: 'slow strings', role: 'pad', pan: 0.3 },
    basses: { instrument: 'double bass', role: 'bass', lowpassHz: 900, reverb: 4 },
    timpani: { instrument: 'timpani', role: 'drums', db: -2 },
    drum: { instrument: 'orchestral percussion', role: 'percussion', pan: -0.15, reverb: 2 },
  },
  bed: [dispatch, witness, history],
  intro: [
    {
      ...dispatch,
      chords: 'Gm | F/A | Ebmaj7 | Dsus4 - D',
      dynamic: 'mp f',
      trumpet: melody(`${motif} | D5:3 C5 Bb4:2 | A4:4~ C5:2`, eighths),
      strings: history.strings,
      timpani: melody('G2:3 | .:3 | Eb2:3 | D2:2 [D2 D2]'),
    },
    { ...record, trumpet: melody('D5:3~') },
  ],
  outro: [
    {
      ...dispatch,
      chords: 'Ebmaj7 | Cm6 | Dsus4 - D',
      dynamic: 'mf mp',
      slowTo: 0.78,
      trumpet: melody(`${motif} | Bb4 A4:3~ F#4:2`, eighths),
      horns: melody('G3+Bb3:3 | G3+Eb4:3 | A3+D4:3'),
    },
    { ...record, dynamic: 'mp' },
  ],
  sting: [{ ...record, trumpet: melody('G4:3 D4 G4:8~', { step: 1 / 4 }), drum: drums({ snare: 'x.oox.......' }) }],
});
