import { AMBIENCE_FAMILIES, EFFECT_FAMILIES } from '@mynah/core/library/vocabulary';
import { expect, it } from 'vitest';
import { select } from '../pack/catalogue';
import { passing } from '../parts/air';
import { createKit } from '../render/design/kit';
import { meanOf, shareDb, spectra } from '../render/dsp/spectrum';
import { dot } from '../render/dsp/stereo';

it.each([
  ['effects', 150, EFFECT_FAMILIES],
  ['ambience', 20, AMBIENCE_FAMILIES],
])('the %s folder holds at least %i designs, with no family empty', (shelf, least, families) => {
  const entries = select([shelf]);
  expect(entries.length).toBeGreaterThanOrEqual(least);
  expect(new Set(entries.map(({ category }) => category))).toEqual(new Set(families));
});

it('gives no two sources the same id', () => {
  const ids = select([]).map(({ id }) => id);
  expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
});

it('a passing sound arrives sharp on the left and leaves flat on the right', () => {
  const pass = passing(createKit('pass').tone(4, 1000), 2, 5, 34.3);
  const [coming, going] = [pass.slice(0.5, 1.2).audio, pass.slice(2.8, 3.5).audio];
  expect(shareDb(meanOf(spectra(coming, 4, 4096)), [1080, 1140])).toBeGreaterThan(-1);
  expect(shareDb(meanOf(spectra(going, 4, 4096)), [880, 940])).toBeGreaterThan(-1);
  expect(dot(coming[0], coming[0])).toBeGreaterThan(4 * dot(coming[1], coming[1]));
  expect(dot(going[1], going[1])).toBeGreaterThan(4 * dot(going[0], going[0]));
});
