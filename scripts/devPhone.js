// Starts the dev server and Metro so that a phone on the same network can reach both.
const { networkInterfaces } = require("node:os");

const { concurrently } = require("concurrently");

function buildLanApiUrl() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!lanInterface) throw new Error("No network interface has an IPv4 address. Set EXPO_PUBLIC_API_URL.");
  return `http://${lanInterface.address}:${process.env.PORT ?? 8000}`;
}

const commands = [
  { command: "npm run dev:server", env: { DEV_SERVER_HOST: "0.0.0.0" } },
  {
    command: "npm start -w otonari-mobile",
    env: { EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? buildLanApiUrl() },
  },
];

concurrently(commands, { raw: true, killOthersOn: ["failure", "success"] }).result.catch(() => {
  process.exitCode = 1;
});
