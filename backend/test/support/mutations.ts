/** Valid requests with one thing wrong, as a buggy client, a paste or a broken connection would send them. */
import fc from 'fast-check';
import '../../../core/test/seed';
import type { Inputs } from './route-walk';

const ODD_VALUES = [
  ...[undefined, null, true, [], {}, [null], [[1, 'a']], { length: 5 }],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e300, '-0', 'NaN', '1e999'],
  ...['', ' ', '\0', 'a\0b', '\ud83c', '\r\n', '%', '%E0%A4', '\\', `'"<&>`, 'a:* & !(', '..', 'constructor'],
  ...['🌊', '\u200d', '\u0301', 'ß'.repeat(60), 'ﷺ'.repeat(50), 'x'.repeat(3000), 'வணக்கம் '.repeat(3000)],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', 'a@', 'https://', 'http://['],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2027-02-30', '0000-01-01', '9999-12-31', 'Mars/Olympus'],
];

const ODD_HEADERS = [
  ...['bytes=-0', 'bytes=5-1', 'bytes=1e99-', 'bytes=0-0,5-', 'bytes='].map((range) => ({ range })),
  ...['', 'text/plain', 'multipart/form-data', 'application/x-www-form-urlencoded'].map((type) => ({
    'content-type': type,
  })),
  ...['-1', '0', '1.5', '9'.repeat(30)].flatMap((count) => [{ 'upload-length': count }, { 'upload-offset': count }]),
  ...['accept-language', 'accept-encoding', 'if-none-match', 'user-agent', 'upload-metadata', 'origin'].flatMap(
    (name) => ['', ';q=,*ÿ"'].map((value) => ({ [name]: value })),
  ),
];

/** Near misses, which get past more of the checks than a value of another type does. */
function variantsOf(value: any): unknown[] {
  if (typeof value === 'number') return [value - 1, value + 0.5, value * 1000, 2 ** 31, 2 ** 53 - 1];
  if (typeof value === 'string') return [value.toUpperCase(), `${value}\0`, `${value}\ud83c`, value.slice(0, -1)];
  return Array.isArray(value) ? [[...value, ...value], value.slice(1), value.toReversed()] : [];
}

const isNested = (value: unknown): value is Record<string, any> => typeof value === 'object' && value !== null;

function placesIn(value: unknown, path: string[]): { path: string[]; value: unknown }[] {
  const inside = isNested(value) ? Object.entries(value) : [];
  return [{ path, value }, ...inside.flatMap(([key, each]) => placesIn(each, [...path, key]))];
}

function withValue(whole: any, fuller: any, [key, ...rest]: string[], value: unknown): any {
  if (key === undefined) return value;
  const copy = structuredClone(whole ?? fuller);
  return Object.assign(copy, { [key]: withValue(copy[key], fuller[key], rest, value) });
}

const some = <Item>(items: Item[], count: number, seed: number) => {
  const size = Math.min(count, items.length);
  const subsets = fc.shuffledSubarray(items, { minLength: size, maxLength: size });
  return fc.sample(subsets, { numRuns: 1, seed: fc.readConfigureGlobal().seed! + seed, unbiased: true })[0];
};

/** `fuller` also has the optional fields. `effort` is how many odd values each field gets. */
export function mutationsOf(valid: Inputs, fuller: Inputs, effort: number, seed: number) {
  const places = Object.entries(fuller)
    .flatMap(([part, value]) => (value ? placesIn(value, [part]) : []))
    .filter(({ path }) => path.length > 1 || path[0] === 'payload');
  const changed = places.flatMap(({ path, value }, index) =>
    [...variantsOf(value), ...some(ODD_VALUES, effort, seed * 1000 + index)].map((odd) => ({
      what: `${path.join('.')} = ${JSON.stringify(odd)?.slice(0, 60)}`,
      inputs: withValue(valid, fuller, path, odd) as Inputs,
    })),
  );
  const headed = some(ODD_HEADERS, effort, seed).map((headers) => ({ what: JSON.stringify(headers), headers }));
  const cutShort = valid.payload ? [{ what: 'half a body', body: JSON.stringify(valid.payload).slice(0, -2) }] : [];
  return [...changed, ...headed, ...cutShort].map((each) => ({ inputs: valid, headers: {}, body: undefined, ...each }));
}
