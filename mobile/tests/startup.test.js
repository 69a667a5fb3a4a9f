import { screen } from "@testing-library/react-native";
import { io } from "socket.io-client";

import { openSocket } from "../src/api/socket";
import { restoreSession } from "../src/store/account";
import { cacheStorage } from "../src/store/cacheStorage";
import { prefetchIfOutdated, prefetchQuery } from "../src/store/prefetch";
import { queryClient, queryPersister } from "../src/store/queryClient";
import { eraseCaches } from "../src/store/storage";

import { buildPage, mockServer } from "./support/mockServer";
import { renderApp } from "./support/renderApp";
import { signInAs } from "./support/session";

const MAX_AGE_MS = 60_000;
const queryKey = ["workers", "counts"];

/** Leaves the query's result in storage only, as after a restart. */
async function moveResultToStorage() {
  await queryPersister.persistQueryByKey(queryKey, queryClient);
  queryClient.clear();
}

beforeEach(() => signInAs("staff"));

describe("restoreSession", () => {
  test("restores the first screen's results before it renders", async () => {
    mockServer.onGet("/workers/counts").reply(200, { all: 37 }).onGet("/workers").reply(200, buildPage([]));
    await renderApp();
    await screen.findByText("37");
    screen.unmount();
    await moveResultToStorage();

    await restoreSession();

    expect(queryClient.getQueryState(queryKey)).toMatchObject({ data: { all: 37 }, isInvalidated: true });
  });

  test("succeeds with a corrupt index of start-up queries", async () => {
    const logError = jest.spyOn(console, "error").mockImplementationOnce(() => {});
    await cacheStorage.setItem("startup-queries", '{"keys":');

    await expect(restoreSession()).resolves.toBeUndefined();
    expect(logError).toHaveBeenCalledWith(expect.objectContaining({ name: "SyntaxError" }));
  });
});

describe("a refetch during the socket's first handshake", () => {
  let closeSocket;
  let queryFn;

  beforeEach(async () => {
    jest.useFakeTimers();
    closeSocket = openSocket();
    queryFn = jest.fn(async () => ({ all: 2 }));
    queryClient.setQueryData(queryKey, { all: 1 });
    queryClient.prefetchQuery({ queryKey, queryFn, staleTime: 0 });
    await jest.advanceTimersByTimeAsync(100);
  });
  afterEach(() => closeSocket());

  test("is not sent yet", () => {
    expect(queryFn).not.toHaveBeenCalled();
  });

  test("is sent when the socket connects", async () => {
    const listeners = Object.fromEntries(io.mock.results.at(-1).value.on.mock.calls);

    listeners.connect();
    await jest.advanceTimersByTimeAsync(0);

    expect(queryFn).toHaveBeenCalledTimes(1);
  });

  test("is sent after a timeout if the socket never connects", async () => {
    await jest.advanceTimersByTimeAsync(1500);

    expect(queryFn).toHaveBeenCalledTimes(1);
  });
});

describe("prefetchQuery over a stored result", () => {
  beforeEach(() => {
    queryClient.setQueryData(queryKey, { all: 1 }, { updatedAt: Date.now() - MAX_AGE_MS });
    return moveResultToStorage();
  });

  test("resolves to the server's result, with one request", async () => {
    const queryFn = jest.fn(async () => ({ all: 2 }));

    expect(await prefetchQuery({ queryKey, queryFn })).toEqual({ all: 2 });
    expect(queryFn).toHaveBeenCalledTimes(1);
  });

  test("rejects if the request fails", async () => {
    const queryFn = () => Promise.reject(new Error("timeout"));

    await expect(prefetchQuery({ queryKey, queryFn })).rejects.toThrow("timeout");
  });
});

describe("prefetchIfOutdated", () => {
  test.each([
    { elapsedMs: MAX_AGE_MS - 1, expectedCallCount: 1 },
    { elapsedMs: MAX_AGE_MS, expectedCallCount: 2 },
    { elapsedMs: -1, expectedCallCount: 2 },
  ])(
    "has prefetched $expectedCallCount times after $elapsedMs ms",
    async ({ elapsedMs, expectedCallCount }) => {
      jest.useFakeTimers();
      const prefetch = jest.fn();
      await prefetchIfOutdated("case", MAX_AGE_MS, prefetch);

      jest.setSystemTime(Date.now() + elapsedMs);
      await prefetchIfOutdated("case", MAX_AGE_MS, prefetch);

      expect(prefetch).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  test("repeats a prefetch that failed", async () => {
    const prefetch = jest.fn().mockRejectedValueOnce(new Error("timeout"));
    await expect(prefetchIfOutdated("case", MAX_AGE_MS, prefetch)).rejects.toThrow("timeout");

    await prefetchIfOutdated("case", MAX_AGE_MS, prefetch);

    expect(prefetch).toHaveBeenCalledTimes(2);
  });

  test("repeats a prefetch whose results were erased", async () => {
    const prefetch = jest.fn();
    await prefetchIfOutdated("case", MAX_AGE_MS, prefetch);

    await eraseCaches();
    await prefetchIfOutdated("case", MAX_AGE_MS, prefetch);

    expect(prefetch).toHaveBeenCalledTimes(2);
  });
});
