const which = require("which");

const API_PORT = Number(process.env.E2E_PORT ?? 8100);
const PREVIEW_PORT = API_PORT + 1;
// The headless shell is the same engine without the browser interface, and starts pages faster.
const CHROMIUM_COMMANDS = ["chromium-headless-shell", "chromium", "chromium-browser"];

function getLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    console.error("Chromium was not found. Install it, or set CHROMIUM_PATH.");
    process.exit(1);
  }
  return {
    executablePath,
    args: ["--use-fake-device-for-media-stream", "--allow-loopback-in-peer-connection", "--disable-gpu"],
  };
}

module.exports = {
  API_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  PREVIEW_PORT,
  PREVIEW_URL: `http://127.0.0.1:${PREVIEW_PORT}`,
  getLaunchOptions,
};
