const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const aliases = require('./scripts/aliases');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(context, aliases[name] ?? name, platform),
  },
});
