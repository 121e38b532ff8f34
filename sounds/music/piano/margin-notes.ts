import { melody, piece } from '../../render/score';

// A two-part invention in G. The hands pass round a subject that hops up a fifth and curls back; the middle is in E minor.
const hand = (text: string) => melody(text, { step: 1 / 2 });
const subject = 'G4* D5* [C5 B4] [A4 B4] G4* E5* D5:2';
const underSubject = 'G2:2 G3:2 E3* C3* B2* G2*';
const answer = 'G2* D3* [C3 B2] [A2 B2] G2* E3* D3:2';
const overAnswer = 'B4:2 D5:2 B4* G4* [F#4 G4] A4*';

const argument = {
  right: hand(
    `${subject} | ${overAnswer} | A4* E5* [D5 C5] [B4 C5] A4* F#5* G5:2 | E5* C5* [B4 A4] [G4 B4] A4:3 . |
     ${subject} | E5* B4* [A4 G4] [F#4 G4] E4* C#5* D5:2 |
     [B4 C#5] [D5 E5] F#5* D5* E5* D5* [C#5 B4] C#5* | D5:4 .:2 [B4 A4] [G4 F#4]`,
  ),
  left: hand(
    `${underSubject} | ${answer} | C3:2 A2:2 D3* C3* B2* G2* | C3* A2* B2* C#3* D3* A2* D2:2 |
     ${underSubject} | G2:2 E3:2 A3* G3* F#3* D3* |
     G3* E3* D3* B2* G2* G#2* A2:2 | D3* A3* [G3 F#3] [E3 F#3] D3* C3* B2* D#3*`,
  ),
};

const doubt = {
  chords: 'Em Am7 | D7 Gmaj7 | Cmaj7 F#m7b5 | B7 Em | Am F#m7b5 | Bsus4 B',
  dynamic: 'p',
  right: melody(
    `G4+B4:2 G4+C5:2 | F#4+C5:2 F#4+B4:2 | E4+B4:2 E4+A4:2 |
     D#4+A4:2 E4+G4:2 | E4+C5:2 E4+A4:2 | B3+E4:2 (E4)D#4+F#4:2`,
  ),
  left: hand(
    `E3 B3 [A3 G3] [F#3 G3] A2 C3 E3 A3 | D3 A3 [G3 F#3] [E3 F#3] G2 B2 D3 G3 | C3 G3 [F#3 E3] [D3 E3] F#2 A2 C3 F#3 |
     B2 F#3 [E3 D#3] [C#3 D#3] E2 G2 B2 E3 | A2 C3 E3 C3 F#2 A2 C3 A2 | B2:4 B1:4`,
  ),
};

const conclusion = {
  dynamic: 'mp f',
  right: hand(
    `E4* B4* [A4 G#4] [F#4 G#4] A4* E5* C5:2 | D4* A4* [G4 F#4] [E4 F#4] G4* D5* B4:2 |
     C5* G5* [F#5 E5] [D5 E5] C#5* A5* [G5 F#5] [E5 G5] | F#5* D5* [G5 F#5] [E5 D5] [E5 D5] [C5 B4] [C5 B4] [A4 G4] |
     G4+B4:2 A4* F#4* B3+G4:4 | @p .:2 E4+C5* . D4+A4* . F#4+C5* .`,
  ),
  left: hand(
    `E2:2 E3* D3* C3* G#2* A2:2 | D2:2 D3* C3* B2* F#2* G2:2 | C2+C3:4 A1+A2:4 | D2+D3 C2+C3 B1+B2:2 C2+C3:2 E2+E3:2 |
     D3:2 D2:2 G1+G2:2 D3* G3* | @mp C3* B2* A2* G2* F#2* E2* D2* F#2*`,
  ),
};

const fullStop = { right: melody('B3+D4+G4:4'), left: melody('G1+G2:4') };

export default piece({
  name: 'Margin Notes',
  moods: ['bright', 'playful'],
  tags: ['solo piano', 'classical', 'baroque', 'books', 'history', 'education', 'witty'],
  bpm: 92,
  space: 'chamber',
  reverbDb: -9,
  parts: {
    right: { instrument: 'piano', role: 'lead', pan: 0.25 },
    left: { instrument: 'piano', role: 'bass', pan: -0.25, db: 2, reverb: 8 },
  },
  bed: [argument, doubt, conclusion],
  intro: [
    {
      right: hand(`${subject} | ${overAnswer} | A4* E5* [D5 C5] [B4 C5] B4* G5* [F#5 E5] F#5*`),
      left: hand(`${underSubject} | ${answer} | C3:2 A2:2 D3:2 D2:2`),
    },
    { ...fullStop, right: melody('B4+D5+G5:4') },
  ],
  outro: [
    {
      slowTo: 0.74,
      right: hand(
        `${subject} | C5* G5* [F#5 E5] [D5 E5] C#5* E5* [D5 C#5] [B4 A4] | G4+B4:4 [A4 B4 A4] [B4 A4 G4] F#4+A4:2`,
      ),
      left: hand(`${underSubject} | C3:2 E3:2 A2:2 C#3:2 | D3:4 D2:4`),
    },
    fullStop,
  ],
  sting: [{ right: hand('G4* D5* [C5 B4] [A4 F#4] D4+G4+B4:4'), left: hand('G2* B2* C3* D3* G1+G2:4') }],
});
