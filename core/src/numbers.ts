export const clamp = (value: number, lowest: number, highest: number) => Math.min(Math.max(value, lowest), highest);

export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

/** Index of the first item that passes, in a list where all that pass follow all that do not. */
export function firstPassing<T>(items: readonly T[], passes: (item: T) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(items[middle]!)) high = middle;
    else low = middle + 1;
  }
  return low;
}
