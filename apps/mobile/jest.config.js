module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/__tests__/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./__tests__/support/setup.js'],
  transformIgnorePatterns: ['node_modules/(?!(@?react-native|@react-navigation|standard-navigation|@reduxjs|react-redux|react-error-boundary|immer|nanoid))'],
  // With a cold cache, a file's first test also compiles React Native.
  testTimeout: 240_000,
};
