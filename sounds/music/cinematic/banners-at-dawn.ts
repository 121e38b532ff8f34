import { accompany, drums, melody, piece, sustain } from '../../render/score';

// A slow march in D Dorian. The horns call up a fifth and a tone beyond it; the strings remember home in F major, and the
// call returns over galloping triplets to win a major chord.
const triplets = { step: 1 / 3 };
const gallop = accompany('X*! 1* 1* X* 1* 1* X*! 1* 1* X* 2* 3*', { ...triplets, around: 'A3', voices: 3 });
const tread = accompany('B:2 B B', { bassFrom: 'G1' });
const held = sustain('B', { bassFrom: 'G1' });
const fieldDrum = drums({ snare: 'x..ooox..o.. | x..ooox.oooo', kick: 'x.o.' });

const muster = {
  chords: 'Dm | G/D | Dm | C | Bb Gm | Asus4 A',
  horns: melody('D3:1.5 A3:.5 A3 [G3 A3 C4] | B3:3 G3 | D3:1.5 A3:.5 A3 [C4 D4 F4] | E4:3 C4 | D4 F4 D4 Bb3 | A3:3 .'),
  violins: sustain('X', { around: 'F4', voices: 3 }),
  basses: held,
  timpani: melody('D2 .:2 [A2? A2? A2?] | D2 .:3 | D2 .:2 [A2? A2? A2?] | C3 .:3 | Bb2 . G2 . | A2 .:3'),
};

const home = {
  chords: 'F | C/E | Dm7 | Bbmaj7 | Gm7 F/A | Bb C',
  dynamic: 'mp f',
  song: melody('F4:1.5 C5:.5 C5 [Bb4 A4] | G4:3 [E4 G4] | A4:1.5 D5:.5 C5 A4 | F4:3 [G4 A4] | Bb4:2 C5:2 | D5:2 E5:2'),
  harp: accompany('B F 1 2 3 4 5 4 3 2 1 F', { ...triplets, pedal: true }),
  basses: held,
};

const charge = {
  chords: 'Dm | G/B | Bb | F | Gm | Bb C | D | Asus4 A',
  dynamic: 'mf f',
  horns: melody(`D4:1.5 A4:.5 A4 [G4 A4 C5] | B4:3 G4 | F4:1.5 Bb4:.5 Bb4 [A4 Bb4 D5] | C5:3 A4 |
                 Bb4:1.5 A4:.5 G4 D4 | F4 [F4 G4 A4] G4 E4 | F#4+A4:4 | @mp D4:2 C#4 .`),
  trombone: melody('F3:4 | G3:2 D3:2 | D3:2 F3:2 | A3:2 [F3 G3 A3] C4 | Bb3:4 | D4:2 C4:2 | D4:4 | @mp A3:3 .'),
  riders: gallop,
  hooves: gallop,
  basses: tread,
  timpani: melody('D2! .:3 | .:4 | Bb2 .:3 | F2 .:3 | G2 .:3 | Bb2 . C3 [C3 C3 C3] | D3! . D2 . | A2? .:3'),
  field: fieldDrum,
  cymbal: drums({ darkCrash: 'x | . | . | . | . | . | x | .' }),
};

const victory = {
  chords: 'D',
  dynamic: 'f',
  horns: melody('F#4+A4:4'),
  trombone: melody('D3+A3:4'),
  violins: sustain('X', { around: 'A4' }),
  basses: held,
  timpani: melody('D2:4!'),
  cymbal: drums({ darkCrash: 'x' }),
};

export default piece({
  name: 'Banners at Dawn',
  moods: ['serious', 'hopeful'],
  tags: ['epic', 'history', 'orchestral', 'heroic', 'march', 'adventure'],
  bpm: 84,
  space: 'hall',
  parts: {
    horns: { instrument: 'french horns', role: 'lead', pan: -0.2 },
    song: { instrument: 'strings', role: 'lead', pan: -0.1, db: -3 },
    trombone: { instrument: 'trombone', role: 'counter', pan: 0.3, db: -2 },
    riders: { instrument: 'strings', role: 'chords', pan: 0.3, db: -2 },
    hooves: { instrument: 'pizzicato strings', role: 'chords', pan: 0.4, db: -3 },
    harp: { instrument: 'harp', role: 'chords', pan: 0.4, db: -3 },
    violins: { instrument: 'tremolo strings', role: 'pad', pan: 0.2, db: -2 },
    basses: { instrument: 'double bass', role: 'bass', db: -1 },
    timpani: { instrument: 'timpani', role: 'drums', reverb: 2 },
    field: { instrument: 'orchestral percussion', role: 'drums', pan: -0.2, db: -3 },
    cymbal: { instrument: 'orchestral percussion', role: 'percussion', pan: 0.3 },
  },
  bed: [muster, home, charge],
  intro: [
    {
      chords: 'Dm | G/B | Bb C',
      dynamic: 'mf f',
      horns: melody('D4:1.5 A4:.5 A4 [G4 A4 C5] | B4:3 G4 | Bb4 [F4 G4 A4] G4 E4'),
      riders: gallop,
      hooves: gallop,
      basses: tread,
      timpani: melody('D2! .:3 | .:4 | Bb2 . C3 [C3 C3 C3]'),
      field: fieldDrum,
    },
    victory,
  ],
  outro: [
    {
      chords: 'Bb | F/A Gm | Bb C',
      dynamic: 'mf f',
      slowTo: 0.78,
      horns: melody('Bb3:1.5 F4:.5 F4 [F4 G4 Bb4] | A4:2 G4 D4 | F4:2 G4:2'),
      trombone: melody('D3:4 | F3:2 Bb3:2 | D4:2 C4:2'),
      violins: muster.violins,
      harp: home.harp,
      basses: held,
      timpani: melody('Bb2 .:3 | .:4 | .:2 [C3? C3? C3? C3?] [C3 C3 C3 C3]'),
    },
    victory,
  ],
  sting: [
    {
      dynamic: 'f',
      horns: melody('[D4 . A4] [G4 A4 C5] A4+D5:2'),
      trombone: melody('D3 E3+C4 F#3+D4:2'),
      basses: melody('D2 C2 D2:2'),
      timpani: melody('D2 [A2 A2 A2] D2:2!'),
      cymbal: drums({ darkCrash: '..x.' }),
    },
  ],
});
