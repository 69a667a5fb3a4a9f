const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const i18nextPlugin = require("eslint-plugin-i18next");
const globals = require("globals");

const DEV_IMPORTS = { group: ["**/dev/**"], message: "Production code must not import dev/." };
const DEVICE_IMPORTS = { group: ["**/adapters/device/**"], message: "Call getAdapters() instead." };
const DATA_IMPORTS = { group: ["**/api/*", "**/store/*"], message: "Screens reach data through hooks." };
const VIEW_IMPORTS = {
  group: ["**/screens/**", "**/components/**"],
  message: "Imports go from views to data.",
};
const HOOK_IMPORTS = { group: ["**/hooks/*"], message: "Imports go from hooks to api and store." };

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: { "no-restricted-imports": ["error", { patterns: [DEV_IMPORTS, DEVICE_IMPORTS, ...patterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "**/.venv/", "**/*.d.ts", "screenshots/", "test-results/"]),
  expoConfig,
  {
    languageOptions: { globals: globals.node },
    rules: {
      "no-empty": "error",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "parent", ["sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  restrictImports(["mobile/src/**"]),
  restrictImports(["mobile/src/hooks/**"], VIEW_IMPORTS),
  restrictImports(["mobile/src/{api,store,utils}/**"], VIEW_IMPORTS, HOOK_IMPORTS),
  // A host component renders the state of one store.
  { ...restrictImports(["mobile/src/{screens,components}/**"], DATA_IMPORTS), ignores: ["**/*Host.js"] },
  {
    files: ["mobile/src/**/*.js"],
    plugins: { i18next: i18nextPlugin },
    rules: {
      "i18next/no-literal-string": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "JSXAttribute[name.name=/^(label|aria-label|title|subtitle|eyebrow|message|hint|placeholder|description|audience|.+Label)$/] > Literal[value!='']",
          message: "User text must come from the locale files.",
        },
      ],
    },
  },
  { files: ["mobile/{tests,__mocks__}/**"], languageOptions: { globals: globals.jest } },
  // A Playwright fixture destructures its first argument and calls a "use" that is not React's hook.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" } },
]);
