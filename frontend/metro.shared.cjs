const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The bundler's set-up for an Expo project that runs this app. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('woff2');
  // A module runs when it is first used, not at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: path.join(projectRoot, 'global.css'),
    configPath: path.join(projectRoot, 'tailwind.config.cjs'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
