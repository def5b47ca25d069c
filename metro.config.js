const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const aliases = require('./scripts/aliases');

const defaults = getDefaultConfig(__dirname);

/** Libraries bring second copies of what the app already has. */
const ONE_COPY = {
  color: require.resolve('color'),
  'lodash.isequal': require.resolve('lodash/isEqual'),
};

module.exports = mergeConfig(defaults, {
  transformer: {
    babelTransformerPath: require.resolve('./scripts/metroTransformer'),
  },
  resolver: {
    sourceExts: [...defaults.resolver.sourceExts, 'po'],
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        aliases[name] ?? ONE_COPY[name] ?? name,
        platform,
      ),
  },
});
