const { availableParallelism } = require("node:os");

const { defineConfig } = require("@playwright/test");

const {
  API_PORT,
  API_URL,
  getLaunchOptions,
  PREVIEW_PORT,
  PREVIEW_URL,
} = require("./e2e/support/environment");
const { getPythonPath, SERVER_DIRECTORY } = require("./scripts/python");

module.exports = defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), 4),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Asia/Tokyo",
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.js" },
    { name: "screenshots", testMatch: "screenshots.js" },
    { name: "benchmarks", testDir: "benchmarks", testMatch: "*.bench.js" },
  ],
  webServer: [
    {
      command: `"${getPythonPath()}" -m dev serve-temporary`,
      cwd: SERVER_DIRECTORY,
      env: { PORT: String(API_PORT) },
      url: `${API_URL}/health`,
      timeout: 180_000,
      gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
    },
    {
      command: "npx sirv mobile/dev/dist --quiet",
      env: { HOST: "127.0.0.1", PORT: String(PREVIEW_PORT) },
      url: PREVIEW_URL,
    },
  ],
});
