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

const RUN = /[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}]|'(?=\p{L}))*/u;
/** Not between digits, since 3.5 is not 35. */
const TIE = /(?<!\p{N})[-‐.॰]|[-‐.॰](?!\p{N})/u;
const TIED_RUNS = new RegExp(`${RUN.source}(?:(?:${TIE.source})${RUN.source})*`, 'gu');
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;

const segmenter = new Intl.Segmenter('en', { granularity: 'word' });

const split = (run: string) => (UNSPACED.test(run) ? Array.from(segmenter.segment(run), (part) => part.segment) : run);

/** Words that a hyphen or a dot ties together, as in "lo-fi" and "U.P.S.C.", or one word alone. */
type Compound = string[];

function compoundsOf(text: string): Compound[] {
  const tied = plainSpelling(text.replace(/[‘’ʼ]/g, "'").replace(/\p{So}/gu, ' ')).match(TIED_RUNS) ?? [];
  return tied.flatMap((runs) => {
    const words = runs.split(TIE);
    return UNSPACED.test(runs) ? words.flatMap(split).map((word) => [word]) : [words];
  });
}

const joined = (...words: string[]) => words.join('').replaceAll("'", '').slice(0, LONGEST_WORD);

/** The same for any two titles that read the same, however they are spaced. */
export const titleKeyOf = (title: string) =>
  compoundsOf(title)
    .map((words) => joined(...words))
    .join('')
    .slice(0, LONGEST_TITLE_KEY);

const WEIGHTS = { title: 'A', labels: 'B', showTitle: 'C', text: 'D' };

/** "Ajji's" is found by "ajjis" and by "ajji". A compound is also found as one word, in the place of its first. */
const formsOf = (words: Compound) =>
  words.map((word, index) => [word, ...word.split("'"), index === 0 ? words.join('') : ''].map((form) => joined(form)));

export function vectorOf(fields: Partial<Record<keyof typeof WEIGHTS, string>>): string {
  const places = Object.entries(fields).flatMap(([field, text]) =>
    compoundsOf(text)
      .flatMap(formsOf)
      .map((forms) => ({ forms, weight: WEIGHTS[field as keyof typeof WEIGHTS] })),
  );
  return places
    .slice(0, MOST_WORDS)
    .flatMap(({ forms, weight }, index) =>
      [...new Set(forms)].filter(Boolean).map((form) => `'${form}':${index + 1}${weight}`),
    )
    .join(' ');
}

const whole = (word: string) => `'${word}'`;

function begun(word: string, weights = ''): string {
  const terms = beginningsOf(word).map((beginning) => `'${beginning}':*${weights}`);
  return `(${terms.join(' | ')})`;
}

/** Matches a compound as one word, or word by word. */
function eitherWay(words: Compound, term: (word: string, isLast: boolean) => string, operator = '&'): string {
  const apart = words.map((word, index) => term(joined(word), index === words.length - 1)).join(` ${operator} `);
  return words.length > 1 ? `(${term(joined(...words), true)} | ${apart})` : apart;
}

const ownWord = (word: string) => begun(joined(word), WEIGHTS.title + WEIGHTS.labels + WEIGHTS.text);

/** Undefined if the text has no words. */
export function soughtBy(text: string) {
  const compounds = compoundsOf(text).slice(0, MOST_SOUGHT_WORDS);
  if (compounds.length === 0) return undefined;
  const terms = compounds.map((words) => ({
    whole: eitherWay(words, whole),
    asTyped: eitherWay(words, (word, isLast) => {
      const mayGoOn = (isLast && words === compounds.at(-1)) || word.length >= SHORTEST_STEM;
      return mayGoOn ? begun(word) : whole(word);
    }),
  }));
  return {
    terms,
    titleKey: titleKeyOf(text),
    wholeWords: terms.map((term) => term.whole).join(' & '),
    phrase: compounds.map((words) => eitherWay(words, whole, '<->')).join(' <-> '),
    asTyped: terms.map(({ asTyped }) => asTyped).join(' & '),
    /** An episode's show can narrow a search, but is not enough to find it by. */
    anyOwnWord: [...new Set(compounds.flat())].map(ownWord).join(' | '),
  };
}
export type Sought = NonNullable<ReturnType<typeof soughtBy>>;
