const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './preview/preview.css',
  configPath: './tailwind.config.cjs',
  disableTypeScriptGeneration: true,
});
