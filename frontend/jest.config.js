const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const onPlatform = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test'],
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
