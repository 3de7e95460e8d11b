const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const [modules, ...others] = transformIgnorePatterns;
const SCRIPTS = '\\.[jt]sx?$';
const [babelJest, babel] = transform[SCRIPTS];
// Reanimated is mocked, and compiling its worklets is the slowest part of a cold run.
const presets = [[babel.presets[0], { worklets: false, reanimated: false }]];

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
  // Few, since each worker of a cold run transpiles the same two thousand files.
  maxWorkers: 2,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['@rnmapbox/maps/setup-jest', './tests/phone/setup.ts'],
  transform: { [SCRIPTS]: [babelJest, { ...babel, presets }] },
  transformIgnorePatterns: [modules.replace('(?!(', `(?!(${UNTRANSPILED.join('|')}|`), ...others],
};
