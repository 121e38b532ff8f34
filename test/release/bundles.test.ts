/** Needs `npm run build` and `npm run build:phones -w frontend`. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LOCAL_ENVIRONMENT } from '@mynah/dev/environment';
import { SAMPLE_CREATOR } from '@mynah/dev/samples/accounts';
import { expect, test } from 'vitest';
import { ROOT } from '../support/built-server';

const BUNDLES = {
  server: 'backend/dist',
  web: 'frontend/dist',
  iOS: 'frontend/.cache/phones/_expo/static/js/ios',
  Android: 'frontend/.cache/phones/_expo/static/js/android',
};

const read = (...path: string[]) => readFileSync(join(ROOT, ...path), 'utf8');

const filesOf = (bundle: string, ending: RegExp) =>
  readdirSync(join(ROOT, BUNDLES[bundle]), { recursive: true, encoding: 'utf8' })
    .filter((name) => ending.test(name))
    .map((name) => read(BUNDLES[bundle], name));

const sourceOf = (...paths: string[]) =>
  execFileSync('git', ['ls-files', ...paths], { cwd: ROOT, encoding: 'utf8' })
    .split('\n')
    .filter((path) => /\.(tsx?|json)$/.test(path))
    .map((path) => read(path))
    .join('\n');

/** Phrases and keys in the strings of dev/ that the product's source does not have. Minifying keeps strings. */
function phrasesOfDev() {
  const product = sourceOf('core/src', 'backend/src', 'frontend', 'sounds/bundled', ':!frontend/test');
  const phrases = [...sourceOf('dev').matchAll(/(?<!from )['>]((?:[\w,.]+[ -]){3,}[\w,.]+)['<]/g)];
  return phrases.map(([, phrase]) => phrase).filter((phrase) => !product.includes(phrase));
}

test.each(Object.keys(BUNDLES))('the %s bundle holds no sample account and no text of a stand-in', (bundle) => {
  const text = filesOf(bundle, /\.(js|json|html)$/).join('\n');
  expect(text.includes('/auth/signin')).toBe(true);

  const marks = [...phrasesOfDev(), ...sourceOf('dev').match(/[\w.]+@\w+\.[a-z]+/g)!];
  expect(marks).toEqual(expect.arrayContaining([SAMPLE_CREATOR, LOCAL_ENVIRONMENT.SECRET_KEY]));
  expect(marks.filter((mark) => text.includes(mark))).toEqual([]);
});

// The web app is exported without source maps, as all of its folder is served.
test.each(['server', 'iOS', 'Android'])('no module of the %s bundle is from dev/ or from a test', (bundle) => {
  const modules = filesOf(bundle, /\.map$/).flatMap((map) => JSON.parse(map).sources);
  const own = modules.filter((path) => !path.includes('node_modules/'));
  expect(own).toContainEqual(expect.stringContaining('core/src/limits.ts'));
  expect(own.filter((path) => /(^|\/)(dev|test|bench)\//.test(path))).toEqual([]);
});
