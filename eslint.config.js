const reactNative = require('@react-native/eslint-config/flat');
const lingui = require('eslint-plugin-lingui');
const globals = require('globals');
const strayWords = require('./scripts/strayWords');

const MILLISECONDS = /^now$|Ms$/;

module.exports = [
  {
    ignores: ['android', 'ios', 'build', 'dist', 'vendor'],
  },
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
    files: [
      'src/{screens,components,flows,navigation,presenters,pdf}/**',
      'src/design-system/{components,overlays,pickers,primitives,sports}/**',
    ],
    ignores: [
      '**/__tests__/**',
      '**/*.json',
      'src/pdf/styleSheet.ts',
      'src/navigation/{RootNavigator,Tabs}.tsx',
    ],
    plugins: { lingui },
    rules: {
      // At a module's top level a sentence would keep the language that the app started in.
      'lingui/t-call-in-function': 'error',
      'lingui/no-unlocalized-strings': [
        'error',
        {
          // Codes, which are one word with no leading capital; slots and positions; colours; SVG paths.
          ignore: [
            '^(?![A-Z])\\S*$',
            '^(GK|DEF|LW|RW|WING|PIV)$',
            '^[\\d\\s.,MLHVZahv-]+$',
          ],
          ignoreNames: ['testID', 'screen', 'key'],
          ignoreFunctions: [
            'html',
            'path',
            'Error',
            'navigation.*',
            'StackActions.*',
          ],
        },
      ],
      'react/jsx-no-literals': ['error', { allowedStrings: ['·', '′', '%'] }],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: [
      '**/__tests__/**',
      'src/{engine,domain}/**',
      'src/design-system/{tokens/**,components/tones.ts}',
    ],
    plugins: { rombo: { rules: { 'stray-words': strayWords } } },
    rules: { 'rombo/stray-words': 'error' },
  },
  {
    // Date reads text differently on each JavaScript engine, and not as the schemas check it.
    files: ['App.tsx', '{src,web,dev}/**/*.{js,ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[object.name=Date][property.name=parse]',
          message: 'Read a time with instantMs or parseISO.',
        },
        {
          selector: `NewExpression[callee.name=Date][arguments.length=1] > .arguments:not([name=${MILLISECONDS}], [property.name=${MILLISECONDS}], [value=type(number)])`,
          message:
            'Read text with parseISO. Date takes only milliseconds, named now or …Ms.',
        },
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
