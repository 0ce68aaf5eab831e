const { resolve } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // core and the installed packages live beside the app.
  watchFolders: [resolve(__dirname, '..')],
  transformer: {
    babelTransformerPath: require.resolve('./metro.transformer.js'),
  },
});
