const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration of the phone app and of the preview. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // With `inlineRequires`, a module is evaluated at the first use of an export and not at start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
