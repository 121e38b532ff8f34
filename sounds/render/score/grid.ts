/** One written symbol, placed in beats. */
export interface Cell {
  text: string;
  beat: number;
  beats: number;
  velocity: number;
}

export const DYNAMICS = { pp: 44, p: 56, mp: 68, mf: 80, f: 94, ff: 108 };

export const TINY = 1e-6;

const REST = '.';
const HOLD = '-';
const LENGTH = /:([\d./]*)/;

export const barsIn = (text: string) =>
  text
    .split('|')
    .map((bar) => bar.trim())
    .filter(Boolean);

interface Item {
  content: string | Item[];
  steps: number;
}

function stepsIn(length = '1'): number {
  const [count, divisor = 1] = length.split('/').map(Number);
  if (!(count! / divisor > 0)) throw new Error(`":${length}" is not a length.`);
  return count! / divisor;
}

/** Takes tokens up to the end of the bar, or of the group that is open. */
function takeItems(tokens: string[]): Item[] {
  const items: Item[] = [];
  while (tokens.length > 0 && !tokens[0]!.startsWith(']')) {
    const token = tokens.shift()!;
    const content = token === '[' ? takeItems(tokens) : token.replace(LENGTH, '');
    const closing = token === '[' ? tokens.shift() : token;
    if (!closing) throw new Error('A "[" is not closed within its bar.');
    items.push({ content, steps: token.startsWith('@') ? 0 : stepsIn(LENGTH.exec(closing)?.[1]) });
  }
  return items;
}

function itemsIn(bar: string): Item[] {
  const tokens = [...(bar.match(/\[|\](?::[\d./]+)?|[^\s[\]]+/g) ?? [])];
  const items = takeItems(tokens);
  if (tokens.length > 0) throw new Error(`"${bar}" has a "]" that closes nothing.`);
  return items;
}

const stepsOf = (items: readonly Item[]) => items.reduce((total, item) => total + item.steps, 0);

function spread(items: readonly Item[], beats: number): { text: string; beats: number }[] {
  return items.flatMap(({ content, steps }) => {
    const share = (beats * steps) / stepsOf(items);
    return typeof content === 'string' ? { text: content, beats: share } : spread(content, share);
  });
}

export function velocityOf(mark: string): number {
  if (!Object.hasOwn(DYNAMICS, mark)) throw new Error(`"${mark}" is not a dynamic.`);
  return DYNAMICS[mark as keyof typeof DYNAMICS];
}

/**
 * Reads the rhythm that all notations share. A symbol lasts one step, or n with `:n`; `-` holds the one before, `.` is
 * a rest, `[a b]` shares a step, and `@mp` sets the dynamic. With no `step`, each bar is shared among its symbols.
 */
export function readGrid(text: string, beatsPerBar: number, step?: number): Cell[] {
  const symbols = barsIn(text).flatMap((bar, index) => {
    const items = itemsIn(bar);
    if (step && Math.abs(stepsOf(items) * step - beatsPerBar) > TINY) {
      throw new Error(`Bar ${index + 1} "${bar}" has ${stepsOf(items)} steps, not ${beatsPerBar / step}.`);
    }
    return spread(items, beatsPerBar);
  });
  const cells: Cell[] = [];
  let [beat, velocity] = [0, DYNAMICS.mf];
  for (const { text, beats } of symbols) {
    if (text.startsWith('@')) velocity = velocityOf(text.slice(1));
    else if (text !== HOLD) cells.push({ text, beat, beats, velocity });
    else if (cells.length > 0) cells.at(-1)!.beats += beats;
    beat += beats;
  }
  return cells.filter((cell) => cell.text !== REST);
}

/** The length of text that has no bar lines. */
export const countSteps = (text: string) => stepsOf(itemsIn(text));
