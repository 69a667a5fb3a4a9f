const which = require("which");

const API_PORT = Number(process.env.E2E_PORT ?? 8100);
const PREVIEW_PORT = API_PORT + 1;
const BROWSER_COMMANDS = ["chromium", "chromium-browser"];

/**
 * By default every page may use the fake camera and microphone, and the headless shell is preferred: it is the
 * same engine and starts pages faster. It has no permission model, so `enforcesPermissions` needs the full browser.
 */
function getLaunchOptions({ enforcesPermissions } = {}) {
  const commands = enforcesPermissions ? BROWSER_COMMANDS : ["chromium-headless-shell", ...BROWSER_COMMANDS];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    console.error("Chromium was not found. Install it, or set CHROMIUM_PATH.");
    process.exit(1);
  }
  return {
    executablePath,
    args: [
      "--use-fake-device-for-media-stream",
      "--allow-loopback-in-peer-connection",
      "--disable-gpu",
      ...(enforcesPermissions ? [] : ["--use-fake-ui-for-media-stream"]),
    ],
  };
}

module.exports = {
  API_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  PREVIEW_PORT,
  PREVIEW_URL: `http://127.0.0.1:${PREVIEW_PORT}`,
  getLaunchOptions,
};
