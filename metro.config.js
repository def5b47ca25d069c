const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const aliases = require('./scripts/aliases');

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  transformer: {
    babelTransformerPath:
      require.resolve('@lingui/metro-transformer/react-native'),
  },
  resolver: {
    sourceExts: [...defaults.resolver.sourceExts, 'po'],
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(context, aliases[name] ?? name, platform),
  },
});
