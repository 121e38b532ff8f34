/**
 * Text as PostgreSQL's `tsvector` and `tsquery` literals. Its own parser is not used, because it cuts Indian words
 * differently in each locale. A word holds only letters, marks and digits, so nothing that is typed is an operator.
 */
import { beginningsOf, plainSpelling } from './spelling';

const LONGEST_WORD = 60;
const LONGEST_TITLE_KEY = 300;
const MOST_WORDS = 1000;
const MOST_SOUGHT_WORDS = 12;

/** From this length a finished word may go on too, so that திண்ணை finds திண்ணைக் and "wonder" finds "wonders". */
const SHORTEST_STEM = 5;

const RUN = /[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}]|'(?=\p{L}))*/gu;
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;

const segmenter = new Intl.Segmenter('en', { granularity: 'word' });

const split = (run: string) => (UNSPACED.test(run) ? Array.from(segmenter.segment(run), (part) => part.segment) : run);

function wordsOf(text: string): string[] {
  const runs = plainSpelling(text.replace(/[‘’ʼ]/g, "'").replace(/\p{So}/gu, ' ')).match(RUN) ?? [];
  return runs.flatMap(split).map((word) => word.slice(0, LONGEST_WORD));
}

const joined = (word: string) => word.replaceAll("'", '');

/** The same for any two titles that read the same. */
export const titleKeyOf = (title: string) => joined(wordsOf(title).join(' ')).slice(0, LONGEST_TITLE_KEY);

const WEIGHTS = { title: 'A', labels: 'B', showTitle: 'C', text: 'D' };

/** "Ajji's" is found by "ajjis" and by "ajji". */
export function vectorOf(fields: Partial<Record<keyof typeof WEIGHTS, string>>): string {
  const words = Object.entries(fields).flatMap(([field, text]) =>
    wordsOf(text).map((word) => ({ word, weight: WEIGHTS[field as keyof typeof WEIGHTS] })),
  );
  return words
    .slice(0, MOST_WORDS)
    .flatMap(({ word, weight }, index) =>
      [...new Set([joined(word), ...word.split("'")])].filter(Boolean).map((form) => `'${form}':${index + 1}${weight}`),
    )
    .join(' ');
}

const whole = (word: string) => `'${word}'`;

function begun(word: string, weights = ''): string {
  const terms = beginningsOf(word).map((beginning) => `'${beginning}':*${weights}`);
  return `(${terms.join(' | ')})`;
}

/** Undefined if the text has no words. */
export function soughtBy(text: string) {
  const words = wordsOf(text).slice(0, MOST_SOUGHT_WORDS).map(joined);
  if (words.length === 0) return undefined;
  const terms = words.map((word, index) => {
    const mayGoOn = index === words.length - 1 || word.length >= SHORTEST_STEM;
    return { whole: whole(word), asTyped: mayGoOn ? begun(word) : whole(word) };
  });
  return {
    terms,
    titleKey: titleKeyOf(text),
    wholeWords: words.map(whole).join(' & '),
    phrase: words.map(whole).join(' <-> '),
    asTyped: terms.map(({ asTyped }) => asTyped).join(' & '),
    /** An episode's show can narrow a search, but is not enough to find it by. */
    anyOwnWord: words.map((word) => begun(word, WEIGHTS.title + WEIGHTS.labels + WEIGHTS.text)).join(' | '),
  };
}
export type Sought = NonNullable<ReturnType<typeof soughtBy>>;
