// Imports run one way: down this list.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'flows',
  'routes',
  'store',
  'pdf',
  'presenters',
  'storage',
  'platform',
  'design-system',
  'i18n',
  'engine',
  'domain',
];

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((layer, index) =>
      forbid(
        `${layer}-imports-downward`,
        { path: `^src/${layer}\\b` },
        { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})\\b` },
      ),
    ),
    forbid('no-cycles', {}, { circular: true }),
    forbid(
      'source-stands-alone',
      { path: '^(src|web|App)' },
      { path: '^(dev|test|e2e|bench)/' },
    ),
    forbid(
      'design-system-knows-no-engine',
      { path: '^src/design-system' },
      { path: '^src/engine' },
    ),
    forbid(
      'engine-is-pure',
      { path: '^src/(engine|domain)' },
      { path: 'node_modules/(@?react|zustand)' },
    ),
    forbid(
      'engine-returns-facts',
      { path: '^src/(engine|domain|storage|platform)' },
      { path: '@lingui' },
    ),
    forbid(
      'stores-show-nothing',
      { path: '^src/store' },
      { path: '^src/design-system' },
    ),
    forbid(
      'screens-share-through-components',
      { path: '^src/screens/([^/]+)/' },
      { path: '^src/screens/', pathNot: '^src/screens/$1/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '__tests__' },
    tsPreCompilationDeps: true,
  },
};
