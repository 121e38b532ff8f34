const onPlatform = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/native-modules.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/support/each-test.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^lucide-react-native/icons/(.*)$': require.resolve('lucide-react-native/icons/x').replace(/x\.js$/, '$$1.js'),
  },
});

module.exports = { projects: ['ios', 'android'].map(onPlatform), testTimeout: 120_000 };
