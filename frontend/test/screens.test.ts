/**
 * Runs every file in screens/ as a suite of this one. Jest would load React Native and the app anew for each test file,
 * which takes longer than most files' tests.
 */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import './support/render';

// React takes a stack trace for each of the first 10,000 elements of every second. It keeps the clock that it found
// before Jest's took over, so with that one stopped it does so only once.
performance.now = () => 0;

describe.each(readdirSync(path.join(__dirname, 'screens')))('%s', (file) => {
  require(`./screens/${file}`);
});

// Jest gives every asset the same number, so the bundled files go by their clips' ids here.
jest.mock('@mynah/bundled-sounds', () => ({
  BUNDLED_SOUNDS: require('@mynah/bundled-sounds/clips.json').map((clip) => ({ clip, asset: clip.id })),
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (asset) => ({ downloadAsync: async () => ({ localUri: `file:///${asset}` }) }) },
}));

// A copy, since a spy cannot replace a module's own exports.
jest.mock('@/services/api/tus', () => ({ ...jest.requireActual('@/services/api/tus') }));
