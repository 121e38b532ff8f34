import { accompany, melody, piece, sustain } from '../../render/score';

// F minor in five. The motif knocks twice, tries the semitone above and drops a tritone; a cello takes it through far keys.
const eighths = { step: 1 / 2 };
const motif = 'C5:3 C5:3 Db5:2 G4:2';

const question = {
  chords: 'Fm | Fm | Dbmaj7/F | Db/F | Bbm6 | Bbm6 | Csus4 | C7b9',
  dynamic: 'mp',
  right: melody(
    `${motif} | Ab4:6 .:4 | C5:3 C5:3 Eb5:2 G4:2 | F4:6 .:4 |
     Db5:3 Db5:3 F5:2 Bb4:2 | G4:6 Ab4:2 Bb4:2 | C5:3 G4:3 F4:4 | E4:6 .:4`,
    eighths,
  ),
  middle: accompany('1 3? 2? 1 3? 2? 1 3? 2 3?', { ...eighths, around: 'A3', voices: 3 }),
  left: accompany('B:3 B?:3 .:2 B?:2', { ...eighths, bassFrom: 'A1', pedal: true }),
};

const archive = {
  chords: 'Am | Fm/Ab | Em/G | Cm/G | Gbmaj7#11 | Bbm6/C - - C7 -',
  dynamic: 'mp f',
  right: accompany('.:3 X?:2 | @p X:3 X:2', { around: 'C5', voices: 3 }),
  cello: melody(
    'E3:3 E3:3 F3:2 B2:2 | C3:10~ | B3:3 B3:3 C4:2 F#3:2 | G3:10~ | F3:3 F3:3 Bb3:2 C4:2 | Db4:6~ C4:4~',
    eighths,
  ),
  left: accompany('B+O:3 O:2', { bassFrom: 'F1', pedal: true }),
  shiver: sustain('X', { around: 'G4', voices: 3 }),
};

const coldTrail = {
  chords: 'Fmadd9 | Dbmaj7#11 | Gm7b5 | C7b9',
  dynamic: 'mp',
  right: melody('C6:3 C6:3 Db6:2 G5:2 | -:10 | Bb4:3 Bb4:3 Db5:2 F4:2 | E4:6 .:4', eighths),
  middle: melody(
    'C4:3* C4:3* C4:2* C4:2* | C4:3* C4:3* C4:2* C4:2* | Db4:3* Db4:3* Db4:2* Db4:2* | Db4:3 C4:3 Bb3:2 G3:2',
    eighths,
  ),
  left: melody('F2:5 | Db2:5 | G2:5? | C2:5'),
};

const unanswered = {
  chords: 'Fmadd9',
  right: melody('G4:5'),
  middle: melody('Ab3+C4:5'),
  left: melody('F1+F2:5'),
  shiver: melody('@p F4+C5:5'),
};

export default piece({
  name: 'The Missing Page',
  moods: ['mysterious', 'serious', 'tense'],
  tags: ['true crime', 'investigation', 'uneasy', 'minimal', 'five-four'],
  bpm: 106,
  beatsPerBar: 5,
  space: 'hall',
  parts: {
    right: { instrument: 'piano', role: 'lead', pan: 0.2 },
    middle: { instrument: 'piano', role: 'chords', pan: -0.2, lowpassHz: 2200 },
    left: { instrument: 'piano', role: 'bass', reverb: 4 },
    cello: { instrument: 'cello', role: 'counter', pan: -0.3, lowpassHz: 5000, db: 2 },
    shiver: { instrument: 'tremolo strings', role: 'pad', pan: 0.35, db: -2 },
  },
  bed: [question, archive, coldTrail],
  intro: [
    {
      ...question,
      chords: 'Fm | Dbmaj7 | C7b9',
      dynamic: 'mp f',
      right: melody(`${motif} | Ab4:6 C5:2 F5:2 | E5:3 E5:3 Db5:2 Bb4:2`, eighths),
      cello: melody('.:5 | F3:5~ | E3:5~'),
    },
    { ...unanswered, right: melody('G4+C5:5'), cello: melody('F3:5~') },
  ],
  outro: [
    {
      ...question,
      chords: 'Dbmaj7 | Gm7b5 - - C7b9 -',
      slowTo: 0.78,
      right: melody(`${motif} | Bb4:3 Bb4:3 Ab4:2 E4:2`, eighths),
      left: sustain('B+O', { bassFrom: 'G1' }),
    },
    { ...unanswered, dynamic: 'mp', right: melody('F4:5'), cello: melody('C3:5~') },
  ],
  sting: [{ ...unanswered, right: melody('C5:3 C5:3 Db5:2 G4:12', { step: 1 / 4 }) }],
});
