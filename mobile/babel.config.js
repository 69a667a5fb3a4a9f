const path = require("node:path");

const SOURCE_DIRECTORY = path.join(__dirname, "src");
const DEVICE_ADAPTER_DIRECTORY = path.join(SOURCE_DIRECTORY, "adapters/device");

const isSourceModule = (specifier) => specifier.startsWith(".") && !path.extname(specifier);

const transformImports = (directory, options) => ({
  test: (filePath) => Boolean(filePath?.startsWith(directory)),
  plugins: [["@babel/plugin-transform-modules-commonjs", options]],
});

// Every import in src/ is evaluated on first use. Metro's inline requires defer an import that has no interop
// helper, and the app's own modules need none. Babel's `lazy` defers the rest, at two functions per import.
module.exports = (api) => {
  const hasInlineRequires = !api.env("test");
  return {
    presets: ["babel-preset-expo"],
    overrides: [
      transformImports(SOURCE_DIRECTORY, {
        importInterop: (specifier) => (isSourceModule(specifier) ? "none" : "babel"),
        lazy: (specifier) => !(hasInlineRequires && isSourceModule(specifier)),
      }),
      // Inline requires do not defer `export * as`, which lists the adapters.
      transformImports(DEVICE_ADAPTER_DIRECTORY, { lazy: () => true }),
    ],
  };
};
