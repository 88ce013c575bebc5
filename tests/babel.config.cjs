const app = require('../mobile/babel.config.js');

module.exports = {
  ...app,
  overrides: [
    {
      // The app uses a few of these libraries' thousand modules. The rest need not be compiled.
      test: /node_modules[\\/](react-native-reanimated|@react-navigation)[\\/]/,
      presets: [['babel-preset-expo', { jsxImportSource: 'nativewind', lazyImports: () => true }]],
    },
  ],
};
