const [modules, ...others] = require('jest-expo/jest-preset').transformIgnorePatterns;

// Published as ES modules only, so Babel has to see them.
const UNTRANSPILED = [
  '@rnmapbox',
  'point-in-polygon-hao',
  'robust-predicates',
  'p-limit',
  'yocto-queue',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/tests/phone/**/*.test.tsx'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  // The limit only catches hangs: a cold run transpiles the whole app inside its first test.
  testTimeout: 180_000,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['@rnmapbox/maps/setup-jest', './tests/phone/setup.ts'],
  transformIgnorePatterns: [modules.replace('(?!(', `(?!(${UNTRANSPILED.join('|')}|`), ...others],
};
