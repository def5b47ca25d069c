const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const {
  getBundleModeMetroConfig,
} = require('react-native-worklets/bundleMode');
const aliases = require('./scripts/aliases');

module.exports = getBundleModeMetroConfig(
  mergeConfig(getDefaultConfig(__dirname), {
    resolver: {
      resolveRequest: (context, name, platform) =>
        context.resolveRequest(context, aliases[name] ?? name, platform),
    },
  }),
);
