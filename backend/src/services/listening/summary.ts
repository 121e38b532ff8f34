const LONGEST = 240;

const words = new Intl.Segmenter(undefined, { granularity: 'word' });

/** The start of a description on one line, cut between words. */
export function summaryOf(description: string): string {
  const line = description.replace(/\s+/g, ' ');
  if (line.length <= LONGEST) return line;
  const wordStart = words.segment(line).containing(LONGEST)!.index;
  return `${line.slice(0, wordStart || LONGEST).trimEnd()}…`;
}
