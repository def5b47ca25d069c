const preset = require('@react-native/jest-preset');
const aliases = require('./scripts/aliases');

const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@sayem314',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
  'color',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'test'],
  testMatch: ['**/*.test.{js,ts,tsx}'],
  // On a new machine the first test to render the app also compiles it.
  testTimeout: 300_000,
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    ...preset.transform,
    '\\.mjs$': 'babel-jest',
    '\\.po$': './test/catalogueTransform.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  moduleNameMapper: {
    ...aliases,
    // The source, as Metro takes it: the CommonJS build's worklets capture whole modules.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/setup.ts'],
};
