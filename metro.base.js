const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The Metro configuration for an Expo project whose source is in ./src. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);

  // .svg files become components, and .sql files are Drizzle's migrations.
  config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
  config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== 'svg');
  config.resolver.sourceExts.push('svg', 'sql');

  return withNativeWind(config, {
    input: path.join(__dirname, 'src/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
