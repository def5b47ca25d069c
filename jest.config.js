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

/** Tests that load no React Native, and so need not wait for its stand-ins. */
const PURE = '**/src/{engine,domain,i18n}/**';

const shared = {
  roots: ['src', 'test'],
  // Looking a global up through the sandbox is slow, and the property tests do it millions of times.
  sandboxInjectedGlobals: ['Math', 'Object', 'Array', 'JSON'],
  transform: {
    '\\.(m?js|tsx?)$': './test/babelTransform.js',
    '\\.po$': './test/catalogueTransform.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED.join('|')})`,
    '/lib/commonjs/.*\\.js$',
  ],
  setupFilesAfterEnv: ['./test/setupLanguage.ts'],
};

const phone = (system, testMatch) => ({
  ...shared,
  displayName: system,
  testMatch,
  preset: '@react-native/jest-preset',
  haste: { ...preset.haste, defaultPlatform: system },
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: {
    ...aliases,
    // The source, as Metro takes it: the CommonJS build's worklets capture whole modules.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [...shared.setupFilesAfterEnv, './test/setup.ts'],
});

module.exports = {
  // On a new machine the first test to render the app also compiles it.
  testTimeout: 300_000,
  projects: [
    { ...shared, displayName: 'pure', testMatch: [`${PURE}/*.test.ts`] },
    phone('ios', ['**/*.test.{js,ts,tsx}', '!**/*.android.*', `!${PURE}`]),
    // Whatever draws a screen runs as both systems.
    phone('android', ['**/*.test.tsx']),
  ],
};
