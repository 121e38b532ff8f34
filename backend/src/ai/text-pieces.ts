import { sum } from '@mynah/core/numbers';

/** A word and the space after it, or part of a run with no spaces, as in Thai or Chinese. */
const WORD = /\S{1,30}\s*/gu;

/**
 * More tokens than a small model is likely to need, since a server may drop what does not fit without saying so. Three
 * ASCII characters count as one, a Cyrillic or Arabic letter as one, and an Indic or Chinese character as two.
 */
const tokensIn = (text: string) => sum(Array.from(text, (character) => Buffer.byteLength(character) - 1 || 1 / 3));

/** Packs lines, in order, into texts of at most `tokens`. Only a line that is too long by itself is cut, between words. */
export function packLines(lines: readonly string[], tokens: number): string[] {
  const parts = lines
    .map((line) => `${line}\n`)
    .flatMap((line) => (tokensIn(line) > tokens ? (line.match(WORD) ?? []) : line));
  const pieces: string[][] = [];
  let room = 0;
  for (const part of parts) {
    const cost = tokensIn(part);
    if (cost > room) {
      pieces.push([]);
      room = tokens;
    }
    pieces.at(-1)!.push(part);
    room -= cost;
  }
  return pieces.map((piece) => piece.join('').trim());
}
