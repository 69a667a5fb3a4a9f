// Builds the iOS and Android release bundles and fails if either contains a module from dev/.
const { execSync } = require("node:child_process");
const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");

const MOBILE_DIRECTORY = path.resolve(__dirname, "../mobile");
const DEV_SOURCE_PATTERN = /(^|\/)(mobile|server)\/dev\/|^\/?dev\/|\/react-native-web\//;
// Hermes ships no Linux compiler for Arm.
const bytecodeFlag = process.platform === "linux" && process.arch === "arm64" ? "--no-bytecode" : "";

execSync(`npx expo export --platform ios --platform android --source-maps ${bytecodeFlag}`, {
  cwd: MOBILE_DIRECTORY,
  stdio: "inherit",
  env: { ...process.env, EXPO_PUBLIC_API_URL: "https://otonari.example.com" },
});

for (const platform of ["ios", "android"]) {
  const bundleDirectory = path.join(MOBILE_DIRECTORY, "dist/_expo/static/js", platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith(".map"));
  const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), "utf8"));
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) throw new Error(`The ${platform} bundle contains ${devSources.join(", ")}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
