// A zone far from Japan, with daylight saving, exposes dates that depend on the phone's clock.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  moduleNameMapper: {'\\.svg$': '<rootDir>/src/testing/SvgMock.ts'},
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!.*react-native|@react-navigation|uuid)',
  ],
  // The first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 300_000,
};
