module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'react-native-worklets/plugin',
      // Worklets ship as bytecode alone, with no copy of their source. Only Metro can build that.
      { bundleMode: api.caller(caller => caller?.name === 'metro') },
    ],
  ],
  env: {
    // Bundles only the parts of Paper that are used.
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
});
