// Runs the server's Python in the server directory: node scripts/python.js -m pytest
const { spawnSync } = require("node:child_process");
const { existsSync } = require("node:fs");
const path = require("node:path");

const SERVER_DIRECTORY = path.resolve(__dirname, "../server");

function getPythonPath() {
  const executable = process.platform === "win32" ? "Scripts/python.exe" : "bin/python";
  const pythonPath = path.join(SERVER_DIRECTORY, ".venv", executable);
  if (!existsSync(pythonPath)) {
    console.error("The server's packages are not installed. Run: poetry -C server install");
    process.exit(1);
  }
  return pythonPath;
}

if (require.main === module) {
  const { status } = spawnSync(getPythonPath(), process.argv.slice(2), {
    cwd: SERVER_DIRECTORY,
    stdio: "inherit",
  });
  process.exit(status ?? 1);
}

module.exports = { getPythonPath, SERVER_DIRECTORY };
