const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// The same on every machine, off UTC, and with no daylight saving.
process.env.TZ = 'Asia/Kolkata';

const REACT_NATIVE = '/node_modules/@?react-native/.*\\.js$';
const LARGE_LIBRARIES =
  '/node_modules/(@formatjs|expo|expo-(file-system|image|modules-core|router)|react-native-[^/]+)/.*\\.[jt]sx?$';
const OWN_SOURCES = '^(?!.*/(node_modules/|frontend/test/(?!screens/|services/))).*\\.tsx?$';

const onPlatform = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/native-modules.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/support/each-test.ts'],
  transform: {
    [REACT_NATIVE]: '<rootDir>/test/support/compile-once.js',
    [`${OWN_SOURCES}|${LARGE_LIBRARIES}`]: ['<rootDir>/test/support/compile-quickly.js', { platform }],
  },
  // A global is slow to look up in Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Reflect'],
  transformIgnorePatterns: [
    // FormatJS ships only ES modules, so it joins the packages that the preset compiles.
    ...transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(@formatjs|')),
    '/react-native/Libraries/Renderer/implementations/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The build that Metro chooses.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    '^lucide-react-native/icons/': '<rootDir>/test/support/icon.tsx',
  },
});

module.exports = {
  projects: ['ios', 'android'].map(onPlatform),
  testTimeout: 120_000,
  // Each worker would compile the same files, and Jest kills one that takes half a second to end on a busy machine.
  maxWorkers: 1,
};
