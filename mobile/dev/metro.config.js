const path = require("node:path");

const createMetroConfig = require("../createMetroConfig");

const APP_SOURCE_DIRECTORY = path.resolve(__dirname, "../src");
// Expo's Babel preset rewrites each import from react-native to a path of this form.
const TEXT_MODULE_PATTERN = /^react-native-web\/.*\/(Text|TextInput)$/;

const config = createMetroConfig(__dirname);
const resolveSharedRequest = config.resolver.resolveRequest;

// The app's text components resolve to wrappers that emulate the phone's font scale.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const componentName = TEXT_MODULE_PATTERN.exec(moduleName)?.[1];
  if (componentName && context.originModulePath.startsWith(APP_SOURCE_DIRECTORY)) {
    return { type: "sourceFile", filePath: require.resolve(`./fontScale/${componentName}`) };
  }
  return (resolveSharedRequest ?? context.resolveRequest)(context, moduleName, platform);
};

module.exports = config;
