const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

/** The Metro configuration that the phone app and the browser preview share. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders.push(path.resolve(__dirname, "../server/otonari/locales"));
  // Inline requires evaluate a module on first use, which shortens start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
