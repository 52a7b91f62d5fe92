const { getDefaultConfig } = require('expo/metro-config');

/** Returns the configuration that the phone's bundler and the preview's share. */
function getBaseConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Babel's import transform yields less bytecode than Expo's, which adds a getter for each export.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  });
  return config;
}

module.exports = { getBaseConfig };
