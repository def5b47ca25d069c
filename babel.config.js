const forEveryFile = {
  plugins: ['react-native-worklets/plugin'],
  env: {
    // Bundles only the parts of Paper that are used.
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};

// In order: Lingui's macros, the React Compiler, then the rest.
module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['@lingui/babel-plugin-lingui-macro'],
  overrides: [require('./scripts/reactCompiler'), forEveryFile],
};
