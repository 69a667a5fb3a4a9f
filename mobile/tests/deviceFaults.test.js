import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, userEvent } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";

import { checkHealth } from "../src/api/health";
import { cacheStorage } from "../src/store/cacheStorage";
import { queryClient, queryPersister } from "../src/store/queryClient";
import { listCacheKeys } from "../src/store/storage";
import { updateServerOffset } from "../src/utils/clock";
import { getJapanToday } from "../src/utils/dates";

import { mockServer } from "./support/mockServer";
import { mountApp } from "./support/renderApp";
import { signInAs } from "./support/session";

beforeEach(() => signInAs("staff"));
afterEach(() => updateServerOffset(0));

test("a corrupt cache entry is fetched again", async () => {
  const queryKey = ["workers", "counts"];
  queryClient.setQueryData(queryKey, { all: 1 });
  await queryPersister.persistQueryByKey(queryKey, queryClient);
  const [storageKey] = await listCacheKeys();
  await AsyncStorage.setItem(storageKey, '{"state":');
  queryClient.clear();

  expect(await queryClient.fetchQuery({ queryKey, queryFn: async () => ({ all: 2 }) })).toEqual({ all: 2 });
});

test("the cache evicts its oldest entries past its size limit", async () => {
  for (const dataUpdatedAt of [1, 2, 3, 4, 5, 6, 7, 8]) {
    await cacheStorage.setItem(
      `entry-${dataUpdatedAt}`,
      JSON.stringify({ dataUpdatedAt, data: "x".repeat(490_000) }),
    );
  }

  expect(await cacheStorage.getItem("entry-1")).toBeNull();
  expect(await cacheStorage.getItem("entry-8")).not.toBeNull();
});

test("a phone clock that is a day wrong is corrected by any response", async () => {
  jest.useFakeTimers({ now: Date.parse("2027-01-11T03:00:00Z") });
  mockServer.onGet("/health").reply(200, {}, { date: "Sun, 10 Jan 2027 03:00:00 GMT" });

  await checkHealth();

  expect(getJapanToday()).toBe("2027-01-10");
});

test("an unreadable keychain offers Retry and keeps the session", async () => {
  const keychainError = new Error("User interaction is not allowed");
  const logError = jest.spyOn(console, "error").mockImplementationOnce(() => {});
  getItemAsync.mockRejectedValueOnce(keychainError);
  mountApp();

  await userEvent.press(await screen.findByRole("button", { name: "Retry" }));

  expect(await screen.findByRole("heading", { name: "Workers" })).toBeOnTheScreen();
  expect(logError).toHaveBeenCalledWith(keychainError);
});
