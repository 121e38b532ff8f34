const { transformIgnorePatterns } = require('jest-expo/jest-preset');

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
  // FormatJS ships only ES modules, so it joins the packages that the preset compiles.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(@formatjs|')),
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^lucide-react-native/icons/(.*)$': require.resolve('lucide-react-native/icons/x').replace(/x\.js$/, '$$1.js'),
  },
});

module.exports = { projects: ['ios', 'android'].map(onPlatform), testTimeout: 120_000 };
