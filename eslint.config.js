const reactNative = require('@react-native/eslint-config/flat');
const globals = require('globals');

module.exports = [
  { ignores: ['android', 'ios', 'build', 'dist', 'vendor'] },
  // The project has no Flow, and the preset's Flow plugin predates ESLint 9.
  ...reactNative.filter(({ plugins }) => !plugins?.['ft-flow']),
  {
    rules: {
      'no-duplicate-imports': 'error',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'no-restricted-imports': [
        'error',
        ...['lodash', 'date-fns', 'lucide-react-native'].map(name => ({
          name,
          message:
            'Import the one module that is needed: the root doubles the bundle.',
        })),
      ],
    },
  },
  {
    files: ['src/engine/**', 'src/domain/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Time is passed in.' },
      ],
    },
  },
  {
    files: [
      '*.{js,mjs}',
      '{scripts,test,e2e,bench,dev,web}/**',
      '**/__tests__/**',
      '**/*.web.*',
    ],
    languageOptions: {
      globals: { ...globals.node, ...globals.browser, ...globals.jest },
    },
  },
];
