/**
 * Runs every file in services/ and screens/ as a suite of this one. Jest would load React Native and the app anew for
 * each test file, which takes longer than most files' tests.
 */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import './support/session';

// Jest gives every asset the same number, so the bundled files go by their clips' ids here.
jest.mock('@mynah/bundled-sounds', () => ({
  BUNDLED_SOUNDS: require('@mynah/bundled-sounds/clips.json').map((clip) => ({ clip, asset: clip.id })),
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (asset) => ({ downloadAsync: async () => ({ localUri: `file:///${asset}` }) }) },
}));

// A copy, since a spy cannot replace a module's own exports.
jest.mock('@/services/api/tus', () => ({ ...jest.requireActual('@/services/api/tus') }));

const runFilesIn = (folder) =>
  describe.each(readdirSync(path.join(__dirname, folder)))('%s', (file) => void require(`./${folder}/${file}`));

// After the session's own clean-up, which must cancel timers on the clock that set them.
afterEach(() => jest.useRealTimers());

describe('services', () => runFilesIn('services'));

describe('screens', () => {
  // React takes a stack trace for each of the first 10,000 elements of every second. It keeps the clock that it found
  // before Jest's took over, so with that one stopped it does so only once.
  beforeAll(() => void (performance.now = () => 0));

  // Time passes only inside `findBy`, `waitFor` and `act`, so no timer changes a screen behind a test's back.
  beforeEach(() => jest.useFakeTimers());

  runFilesIn('screens');
});
