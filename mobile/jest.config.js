const { availableParallelism } = require("node:os");

const UNCOMPILED_PACKAGES =
  "(jest-)?react-native|@react-native|@react-navigation|standard-navigation|expo|@expo";

function defineProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ["<rootDir>/tests/**/*.test.js"],
    resolver: "react-native-worklets/jest/resolver",
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES})`],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setup.js"],
  };
}

module.exports = {
  projects: ["ios", "android"].map(defineProject),
  testTimeout: 120_000,
  maxWorkers: Math.min(availableParallelism(), 4),
};
