// Connects the app under test to a real, seeded dev server.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { runInThisContext } from "node:vm";

import { waitFor } from "@testing-library/react-native";

import { getPythonPath, SERVER_DIRECTORY } from "../../../scripts/python";
import { apiClient } from "../../src/api/client";

import { mockServer } from "./mockServer";

/** Node's own fetch, which the React Native preset replaces in the test's context. */
export const nodeFetch = runInThisContext("fetch");

/** Resolves, once the server responds, to the function that stops it. */
export async function startDevServer(apiUrl) {
  const server = spawn(getPythonPath(), ["-m", "dev", "serve-temporary"], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: new URL(apiUrl).port },
    stdio: "inherit",
  });
  await waitFor(() => nodeFetch(`${apiUrl}/health`), { timeout: 110_000, interval: 250 });
  return async function stopDevServer() {
    server.kill();
    await once(server, "exit");
  };
}

export function forwardRequests(apiUrl) {
  mockServer.onAny().reply(async (config) => {
    const response = await nodeFetch(apiClient.getUri({ ...config, baseURL: apiUrl }), {
      method: config.method.toUpperCase(),
      headers: config.headers.toJSON(),
      body: config.data,
    });
    return [response.status, await response.text()];
  });
}
