import { accompany, melody, piece, sustain } from '../../render/score';

// A country waltz in D. The mandolin leaps a sixth and steps back down; the fiddle answers from the relative minor.
const oomPah = accompany('B D* [D?* U?]', { around: 'A3' });
const bass = accompany('B:2 . | L:2 .');

const turn = {
  chords: 'D | D/F# | G | D | Em | A7 | D | A7',
  tune: melody(
    'A4 F#5:1.5 E5:.5 | D5:2 A4 | B4 G5:1.5 F#5:.5 | (E5)F#5:2 D5 | E5 [G5 F#5] E5 | C#5 A4 [B4 C#5] | D5 F#5 D5 | E5:2 .',
  ),
  guitar: oomPah,
  bass,
};

const turnAgain = {
  ...turn,
  chords: 'D | F#7 | G | G#dim7 | D/A | A7 | D | F#7',
  tune: melody(
    'A4 F#5:1.5 E5:.5 | C#5:2 A#4 | B4 G5:1.5 A5:.5 | B5:2 F5 | F#5 [A5 F#5] D5 | E5 [G5 E5] C#5 | D5:3 | .:3',
  ),
  accordion: melody('@mp F#4:3 | E4:3 | D4:3 | F4:3 | F#4:3 | G4:3 | F#4 A4 F#4 | E4 C#4 A#3'),
};

const shade = {
  chords: 'Bm | F#m | G | D | Em | Bm | E7 | E7/G# | A7sus4 | A7',
  dynamic: 'mp mf',
  fiddle: melody(
    'F#4:2~ B4 | A4:2~ C#4 | D4 G4 B4 | (G4)A4:3~ | G4:2~ E4 | F#4 B4 D5 | D5:1.5~ C#5:.5 B4 | G#4:2~ B4 | A4:3~ | G4:2~ .',
  ),
  guitar: accompany('B 2 3 4 3 2', { step: 1 / 2, around: 'A3', pedal: true }),
  bass: sustain('B'),
};

const lastTurn = {
  ...turn,
  chords: 'D | D7 | G | Gm6 | D/A | Em7 - A7 | D | A7',
  dynamic: 'f mf',
  tune: melody('A4 F#5:1.5 E5:.5 | D5:2 C5 | B4 G5:1.5 F#5:.5 | E5:2 Bb4 | A4 [D5 E5] F#5 | G5 B4 C#5 | D5:3 | .:3'),
  fiddle: melody('@p F#4:3~ | A4:2 F#4 | G4:3~ | G4:2 E4 | F#4:3~ | E4:2 G4 | F#4:3~ | E4 F#4 G4'),
  accordion: accompany('. X* X?*', { voices: 3 }),
};

const bow = {
  chords: 'D',
  tune: melody('F#4+D5:3'),
  accordion: sustain('X', { voices: 3 }),
  guitar: sustain('B+D', { around: 'A3', strumSeconds: 0.025 }),
  bass: sustain('B'),
};

export default piece({
  name: 'Orchard Waltz',
  moods: ['warm', 'bright'],
  tags: ['waltz', 'folk', 'countryside', 'nostalgic', 'family', 'food'],
  bpm: 120,
  beatsPerBar: 3,
  swing: { step: 1 / 2, ratio: 0.56 },
  space: 'chamber',
  parts: {
    tune: { instrument: 'mandolin', role: 'lead', pan: 0.25, lowpassHz: 6000 },
    fiddle: { instrument: 'fiddle', role: 'lead', pan: -0.15, db: -2, lowpassHz: 5000 },
    accordion: { instrument: 'accordion', role: 'pad', pan: 0.45, db: 1 },
    guitar: { instrument: 'nylon guitar', role: 'chords', pan: -0.4 },
    bass: { instrument: 'upright bass', role: 'bass' },
  },
  bed: [turn, turnAgain, shade, lastTurn],
  intro: [
    {
      ...turn,
      chords: 'D | D/F# | G | D/A | Em7 | A7',
      tune: melody('A4 F#5:1.5 E5:.5 | D5:2 A4 | B4 G5:1.5 F#5:.5 | (E5)F#5:2 D5 | E5 [G5 F#5] E5 | C#5 A4 [B4 C#5]'),
      bass: accompany('B:2 .'),
      accordion: lastTurn.accordion,
    },
    bow,
  ],
  outro: [
    {
      chords: 'G | Gm6 | D/A | A7',
      slowTo: 0.7,
      tune: melody('B4 G5:1.5 F#5:.5 | E5:2 Bb4 | A4 F#5:1.5 D5:.5 | E5:2 C#5'),
      fiddle: melody('@p G4:3~ | G4:2 E4 | F#4:3~ | G4:3~'),
      guitar: oomPah,
      bass: sustain('B'),
    },
    { ...bow, fiddle: melody('@p F#4:3~') },
  ],
  sting: [{ chords: 'A7', tune: melody('A4 F#5:1.5 E5:.5'), guitar: oomPah, bass: sustain('B') }, bow],
});
