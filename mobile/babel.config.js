const path = require("node:path");

const SOURCE_DIRECTORY = path.join(__dirname, "src");

module.exports = {
  presets: ["babel-preset-expo"],
  // Metro's inline requires defer only named imports. This also defers the app's default and namespace
  // imports, so a component or a device adapter is evaluated on first use.
  overrides: [
    {
      test: (filePath) => Boolean(filePath?.startsWith(SOURCE_DIRECTORY)),
      plugins: [["@babel/plugin-transform-modules-commonjs", { lazy: () => true }]],
    },
  ],
};
