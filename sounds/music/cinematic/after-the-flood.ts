import { accompany, melody, piece, sustain } from '../../render/score';

// An elegy in B flat minor over a falling bass. The cor anglais reaches up a sixth and sighs back by step; the strings
// take the same reach into D flat major, and a cello is left alone with it.
const eighths = { step: 1 / 2 };
const ground = sustain('B', { bassFrom: 'Eb1' });
const veil = sustain('X', { around: 'Bb3', voices: 3 });
const ripples = accompany('B F 1 2 3 4 3 2', { ...eighths, around: 'Db4', pedal: true });

const lament = {
  chords: 'Bbm | Fm/Ab | Gbmaj7 | Db/F | Ebm7 Ebm6 | Fsus4 F',
  dynamic: 'mp',
  reed: melody(
    `@f . F4 Db5:3~ C5 Bb4:2 | Bb4:2 Ab4:4~ . F4 | Db4:2 Bb4:3~ Ab4 Gb4:2 | Gb4:2 F4:4~ . Db4 |
     Eb4 F4 Gb4 Bb4 C5:3~ Bb4 | Bb4:4~ A4:3 .`,
    eighths,
  ),
  veil,
  ground,
};

const remembered = {
  chords: 'Gb Ab | Db Ab/C | Bbm7 Gbmaj7 | Ebm7 Ab7 | Adim7',
  dynamic: 'mf',
  violins: melody(
    'Bb4:2 Db5:2 C5:3 Ab4 | Ab4 F5:3 Eb5:3 C5 | Db5 Ab5:3 F5:3 Db5 | Gb5:2 F5 Eb5 Eb5:2 Db5 C5 | C5:4 A4:3 .',
    eighths,
  ),
  cello: melody('Db4 Bb3 Eb4:2~ | F4 Db4 Ab3:2~ | F3 Db4 Bb3:2~ | Bb3 Gb3 Ab3:2~ | Gb3:2~ Eb3:2'),
  harp: ripples,
  veil,
  ground,
};

const alone = {
  chords: 'Bbm/F | Gbmaj7 | Cm7b5 F7',
  dynamic: 'mp',
  cello: melody('@ff . F3 Db4:3~ C4 Bb3:2 | Bb3:2 F3:4~ Gb3:2 | Eb3:2 Gb3:2 F3:3~ .', eighths),
  harp: accompany('D:2 3 2', { around: 'F4', voices: 3, pedal: true, strumSeconds: 0.07 }),
  ground,
};

const rest = {
  chords: 'Bbm',
  dynamic: 'mp',
  reed: melody('Bb4:4~'),
  harp: sustain('B+D', { strumSeconds: 0.07 }),
  veil,
  ground,
};

export default piece({
  name: 'After the Flood',
  moods: ['sad', 'serious', 'calm'],
  tags: ['elegy', 'documentary', 'orchestral', 'loss', 'emotional', 'slow'],
  bpm: 60,
  space: 'hall',
  reverbDb: -8,
  parts: {
    reed: { instrument: 'english horn', role: 'lead', pan: 0.15, db: -2, lowpassHz: 3000 },
    violins: { instrument: 'strings', role: 'lead', pan: -0.3, lowpassHz: 4000 },
    cello: { instrument: 'cello', role: 'counter', pan: 0.3 },
    harp: { instrument: 'harp', role: 'chords', pan: -0.4, db: -2 },
    veil: { instrument: 'slow strings', role: 'pad', db: 4 },
    ground: { instrument: 'double bass', role: 'bass', db: -1 },
  },
  bed: [lament, remembered, alone],
  intro: [
    {
      chords: 'Bbm Gbmaj7 | Ebm6 F',
      dynamic: 'mp mf',
      reed: melody('F4:2 Db5:3~ C5 Bb4:2 | Bb4:2 Gb4 Eb4 F4:2 A4:2', eighths),
      harp: ripples,
      veil,
      ground,
    },
    rest,
  ],
  outro: [
    {
      chords: 'Gbmaj7 Db/F | Ebm6 F7',
      dynamic: 'mf mp',
      slowTo: 0.8,
      reed: melody('F4 Db5:2~ Bb4 Ab4:2 F4:2 | Gb4:2 Eb4:2 Db4 C4:3~', eighths),
      cello: melody('Bb3:2~ Ab3:2 | Bb3:2~ A3:2'),
      veil,
      ground,
    },
    { ...rest, reed: melody('Bb3:4~'), cello: melody('F3:4~') },
  ],
  sting: [{ ...rest, reed: melody('F4 Db5:2 C5 Bb4:12~', { step: 1 / 4 }) }],
});
