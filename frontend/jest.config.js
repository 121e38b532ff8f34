const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const LARGE_LIBRARIES =
  '/node_modules/(@formatjs|expo-router|react-native-(draggable-flatlist|gesture-handler|reanimated|screens|svg|worklets))/.*\\.[jt]sx?$';

// These draw no screen, and reach no code that differs by platform.
const SAME_ON_BOTH = '/(foundation|outbox|preview|sound-rules)\\.test\\.ts$';

const onPlatform = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test'],
  testPathIgnorePatterns: platform === 'android' ? [SAME_ON_BOTH] : [],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/native-modules.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/support/each-test.ts'],
  transform: { [LARGE_LIBRARIES]: ['<rootDir>/test/support/compile-library.js', { platform }] },
  transformIgnorePatterns: [
    // FormatJS ships only ES modules, so it joins the packages that the preset compiles.
    ...transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(@formatjs|')),
    '/react-native/Libraries/Renderer/implementations/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The build that Metro chooses.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    '^lucide-react-native/icons/(.*)$': require.resolve('lucide-react-native/icons/x').replace(/x\.js$/, '$$1.js'),
  },
});

module.exports = {
  projects: ['ios', 'android'].map(onPlatform),
  testTimeout: 120_000,
  // Workers that start together compile the same files, so more of them mostly repeat work.
  maxWorkers: '50%',
  workerIdleMemoryLimit: '1500MB',
};
