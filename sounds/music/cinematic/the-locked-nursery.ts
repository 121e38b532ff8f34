import { accompany, melody, piece, sustain } from '../../render/score';

// A haunted waltz in G minor. A music box falls a sixth and creeps back by a semitone, over minor chords that do not
// belong together. A low clarinet answers from the stairs, and the box returns with teeth missing.
const rocking = accompany('B 1+2+3? 2+3?', { voices: 3, around: 'Bb3', pedal: true });
const floor = sustain('B', { bassFrom: 'G1' });

const lullaby = {
  chords: 'Gm | Ebm/Gb | Gm | Bm/F# | Cm | Gm/Bb | A7 | D7',
  box: melody(`G5 Bb4:1.5 A4:.5 | Bb4 Eb5:2 | G5 Bb4:1.5 A4:.5 | B4 F#5:2 |
               G5 Eb5:1.5 C5:.5 | D5 Bb4:1.5 G4:.5 | C#5 E5 G5 | F#5:2 .`),
  harp: rocking,
  bass: accompany('B:2 .', { bassFrom: 'F#1' }),
};

const stairs = {
  chords: 'Eb | Abm/Eb | Eb | Em | Cm | Abm/B | Gm/Bb | Ab | Am7b5 | D7',
  dynamic: 'mp mf',
  clarinet: melody(`Eb4 G3:1.5 F#3:.5 | Ab3 B3:2 | Bb3:2 G3 | B3 E4:2 | G4 Eb4:1.5 D4:.5 |
                    Eb4 Ab4:2 | G4 D4 Bb3 | C4 Eb4 Ab4 | A4:2 Eb4 | D4:2 .`),
  harp: accompany('B F 1 2 3 2', { step: 1 / 2, voices: 3, around: 'D4', pedal: true }),
  ghosts: sustain('X<', { around: 'G4', voices: 3 }),
  floor,
};

const windingDown = {
  chords: 'Gm | Ebm/G | Gm | C#dim7/G | Cm/G | Ab | Dsus4 | D',
  dynamic: 'mp',
  box: melody('G5 Bb4:2 | . Eb5:2 | G5 .:1.5 A4:.5 | Bb4 E5:2 | . Eb5 C5 | . C5 Ab4 | G4:3 | F#4 A4 D5'),
  draught: sustain('X', { around: 'Bb3', voices: 3 }),
  clock: melody('G3:3 | .:3 | G3:3 | .:3 | G3:3 | .:3 | D4:3 | .:3'),
  floor,
};

const shut = {
  chords: 'Gmadd9',
  dynamic: 'mp',
  box: melody('G4+D5:3'),
  harp: sustain('B+D', { strumSeconds: 0.06 }),
  draught: sustain('X', { voices: 3 }),
  clock: melody('G3:3'),
  floor,
};

export default piece({
  name: 'The Locked Nursery',
  moods: ['mysterious', 'tense'],
  tags: ['ghost story', 'horror', 'eerie', 'haunted', 'waltz', 'mystery'],
  bpm: 88,
  beatsPerBar: 3,
  space: 'hall',
  reverbDb: -8,
  colour: { wobbleCents: 9 },
  parts: {
    box: { instrument: 'music box', role: 'lead', pan: 0.2, lowpassHz: 5000, echoBeats: 1 },
    clarinet: { instrument: 'clarinet', role: 'lead', pan: -0.2 },
    harp: { instrument: 'harp', role: 'chords', pan: -0.35 },
    ghosts: { instrument: 'soft voices', role: 'pad', pan: 0.3, db: 1 },
    draught: { instrument: 'tremolo strings', role: 'pad', pan: -0.2 },
    clock: { instrument: 'tubular bells', role: 'sparkle', pan: 0.45 },
    bass: { instrument: 'pizzicato strings', role: 'bass', db: -2 },
    floor: { instrument: 'double bass', role: 'bass', db: -2 },
  },
  bed: [lullaby, stairs, windingDown],
  intro: [
    {
      ...lullaby,
      chords: 'Gm | Ebm/Gb | Gm | Bm/F# - D7',
      box: melody('G5 Bb4:1.5 A4:.5 | Bb4 Eb5:2 | G5 Bb4:1.5 A4:.5 | B4 F#5 A4'),
      ghosts: stairs.ghosts,
    },
    shut,
  ],
  outro: [
    {
      ...lullaby,
      chords: 'Gm | Ebm/Gb | Ab | D7',
      slowTo: 0.62,
      box: melody('G5 Bb4:1.5 A4:.5 | Bb4 Eb5:2 | Eb5 C5 Ab4 | F#4:2 A4'),
    },
    { ...shut, box: melody('G4:3') },
  ],
  sting: [{ ...shut, chords: 'GmMaj7', box: melody('[G5 Bb4] [A4 Bb4] F#5') }],
});
