import { melody, piece, sustain } from '../../render/score';

// D Phrygian over a drone. A far-off call bends up a semitone and sinks a fourth, and a slow heartbeat rises beneath it.
const call = 'D4 >Eb4 >Bb3:2~';
const heartbeat = melody('D3 D3:3? D3 D3:3? D3 D3:3? D3 D3:3?', { step: 1 / 4 });

const surface = {
  chords: 'Gm/D | Dsus2 | Cm/D | Dm',
  dynamic: 'mp',
  call: melody('D4:1.5 >Eb4 >Bb3:1.5 | >A3:2~ .:2 | G4:1.5 >Ab4:.5 >Eb4:2 | >D4:2~ .:2'),
  ice: sustain('X', { around: 'A4', voices: 3 }),
  cracks: melody('D6:4 | .:2.5 A5:1.5? | .:4 | .:2 [. Eb6?] D6'),
  depth: melody('D2:4 | -:4'),
};

const descent = {
  chords: 'Bbm/Db | Cm | Abm/B | Gm/Bb',
  dynamic: 'mp f',
  cello: melody('F3:1.5 Gb3 Db3:1.5~ | Eb3:2~ G3:2~ | Eb3:1.5 E3 B2:1.5~ | D3:2~ G3:2~'),
  ice: sustain('X', { around: 'C4', voices: 3 }),
  pressure: sustain('X<', { around: 'G4', voices: 3 }),
  depth: melody('Db2:4 | C2:4 | B1:4 | Bb1:4'),
  heartbeat,
};

const dark = {
  chords: 'Dm/A | Ebmaj7 | Cm6/Eb',
  dynamic: 'mp p',
  call: melody('A4:1.5 >Bb4 >F4:1.5 | >G4:3~ . | . Eb4 >C4:2~'),
  ice: sustain('X', { around: 'D4', voices: 3 }),
  cracks: melody('A5:4! | .:3 Bb5? | .:4'),
  depth: melody('A1:4 | Eb2:4 | -:4'),
  heartbeat: melody('D3:4! | .:4 | .:4'),
};

const frozen = {
  chords: 'Dsus2',
  call: melody('A3:4~'),
  ice: surface.ice,
  cracks: melody('D5:4?'),
  pressure: melody('@p D4+A4:4'),
  depth: melody('D2:4'),
  heartbeat: melody('D3:4'),
};

export default piece({
  name: 'Under the Ice',
  moods: ['tense', 'mysterious', 'serious'],
  tags: ['dark', 'drone', 'cold', 'horror', 'true crime', 'heartbeat'],
  bpm: 50,
  space: 'vast',
  reverbDb: -4,
  parts: {
    call: { instrument: 'sine lead', role: 'lead', pan: 0.25, echoBeats: 0.25, reverb: 1.6, db: -3 },
    cello: { instrument: 'cello', role: 'counter', pan: -0.3 },
    ice: { instrument: 'metal pad', role: 'chords', swayBeats: 11, db: -2 },
    pressure: { instrument: 'tremolo strings', role: 'pad', pan: 0.35 },
    cracks: { instrument: 'crystal', role: 'sparkle', pan: -0.4, echoBeats: 0.75 },
    depth: { instrument: 'slow strings', role: 'bass', lowpassHz: 400 },
    heartbeat: { instrument: 'concert bass drum', role: 'drums', lowpassHz: 300, db: -1 },
  },
  bed: [surface, descent, dark],
  intro: [
    {
      ...surface,
      chords: 'Gm/D | Cm/D',
      dynamic: 'mp f',
      call: melody(`${call} | G4 >Ab4 >Eb4:2~`),
      cracks: melody('D6:4 | .:4'),
      pressure: descent.pressure,
      heartbeat,
    },
    { ...frozen, call: melody('D4:4~') },
  ],
  outro: [
    {
      ...descent,
      chords: 'Eb | Cm6/Eb',
      dynamic: 'mf p',
      call: melody(`${call} | >A3:2~ .:2`),
      cello: melody('.:4 | G3:2~ Eb3:2~'),
      depth: melody('Eb2:4 | -:4'),
    },
    { ...frozen, chords: 'Dm', dynamic: 'mp', call: undefined, cello: melody('D3:4~') },
  ],
  sting: [{ ...frozen, call: melody('D4:.4 >Eb4:.4 Bb3:.5 A3:2.7~') }],
});
