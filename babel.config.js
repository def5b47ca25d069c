const forEveryFile = {
  plugins: ['react-native-worklets/plugin'],
  env: {
    production: {
      // Bundles only the parts of Paper that are used.
      plugins: ['react-native-paper/babel'],
      // Shortens what Babel puts at the head of every module.
      assumptions: {
        enumerableModuleMeta: true,
        noIncompleteNsImportDetection: true,
      },
    },
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};

// In order: Lingui's macros, the React Compiler, then the rest.
module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['@lingui/babel-plugin-lingui-macro'],
  overrides: [require('./scripts/reactCompiler'), forEveryFile],
};
