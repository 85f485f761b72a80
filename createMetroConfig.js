const { getDefaultConfig } = require("expo/metro-config");

/** Returns the Metro config of the Expo project in `projectRoot`: the repository root or dev/. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // Inline requires evaluate a module at its first use, so launch runs only what Home needs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
