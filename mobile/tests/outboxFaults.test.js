import { array, assert, asyncProperty, constantFrom } from "fast-check";

import { buildCreateMutation } from "../src/api/mutations";
import { enqueueMutation, getOutboxEntries, loadOutbox, unloadOutbox } from "../src/store/outbox";
import { flushOutbox, resetOutboxRetries } from "../src/store/outboxSender";

import { mockServer } from "./support/mockServer";
import { signInAs } from "./support/session";

function throwNetworkError() {
  throw Object.assign(new Error("Network Error"), { isAxiosError: true });
}

/** An idempotent server that injects one of `faults` per request. Returns the values that it commits. */
function startFaultyServer(faults) {
  const remainingFaults = [...faults];
  const valuesByKey = new Map();
  mockServer.onPost().reply(({ headers, data }) => {
    const fault = remainingFaults.shift();
    if (fault === "disconnect") throwNetworkError();
    if (fault === "unavailable") return [503];
    valuesByKey.set(headers["Idempotency-Key"], JSON.parse(data).value);
    if (fault === "lost response") throwNetworkError();
    return [201];
  });
  return valuesByKey;
}

test("every stored write is committed once and in order, under any sequence of faults and restarts", async () => {
  const user = await signInAs("staff");
  const steps = array(constantFrom("write", "flush", "restart"), { minLength: 10, maxLength: 40 });
  const faults = array(constantFrom("none", "disconnect", "lost response", "unavailable"), {
    minLength: 5,
    maxLength: 30,
  });

  const property = asyncProperty(steps, faults, async (stepNames, requestFaults) => {
    const valuesByKey = startFaultyServer(requestFaults);
    const writtenValues = [];
    const actions = {
      async write() {
        writtenValues.push(writtenValues.length);
        await enqueueMutation(buildCreateMutation("tasks", { value: writtenValues.at(-1) }));
      },
      flush: flushOutbox,
      async restart() {
        resetOutboxRetries();
        unloadOutbox();
        await loadOutbox(user.id);
      },
    };

    const finalFlushes = Array(requestFaults.length + 1).fill("flush");
    for (const stepName of [...stepNames, ...finalFlushes]) await actions[stepName]();

    expect([...valuesByKey.values()]).toEqual(writtenValues);
    expect(getOutboxEntries()).toEqual([]);
  });

  await assert(property, { seed: 20270110, numRuns: 60 });
});
