const { tmpdir } = require("node:os");
const path = require("node:path");

const { defineConfig } = require("@playwright/test");
const which = require("which");

const { API_PORT } = require("./e2e/support/environment");
const baseConfig = require("./playwright.config");

const TURN_PORT = API_PORT + 3;
const TURN_SECRET = "test-only-turn-secret-000000000000";

const COTURN_ARGUMENTS = [
  "-n --no-cli --no-tls --no-dtls --log-file=stdout",
  `--pidfile="${path.join(tmpdir(), `otonari-coturn-${TURN_PORT}.pid`)}"`,
  `--listening-ip=127.0.0.1 --listening-port=${TURN_PORT} --relay-ip=127.0.0.1`,
  "--allow-loopback-peers --denied-peer-ip=0.0.0.0-255.255.255.255 --allowed-peer-ip=127.0.0.1",
  `--use-auth-secret --static-auth-secret=${TURN_SECRET} --realm=otonari.test`,
];

if (!which.sync("turnserver", { nothrow: true })) {
  console.error("turnserver was not found. Install coturn.");
  process.exit(1);
}

const [apiServer, previewServer] = baseConfig.webServer;

module.exports = defineConfig({
  ...baseConfig,
  projects: [{ name: "relay", testMatch: "relay.js" }],
  webServer: [
    { command: `turnserver ${COTURN_ARGUMENTS.join(" ")}`, port: TURN_PORT },
    { ...apiServer, env: { ...apiServer.env, TURN_URLS: `turn:127.0.0.1:${TURN_PORT}`, TURN_SECRET } },
    previewServer,
  ],
});
