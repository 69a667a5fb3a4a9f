import { useSelector } from "@legendapp/state/react";
import { focusManager, notifyManager, onlineManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { getAdapters } from "../adapters/registry";
import { checkHealth } from "../api/health";
import { connection$, isOnline$ } from "../store/connection";
import { queryClient } from "../store/queryClient";
import { reportError } from "../utils/errors";

const HEALTH_CHECK_INTERVAL_MS = 5000;

export const useIsOnline = () => useSelector(isOnline$);

// A new network is assumed to reach the server until a request fails.
const handleNetworkChange = (hasNetwork) => connection$.assign({ hasNetwork, isServerReachable: true });

/** Synchronises the connection state and TanStack Query's managers with the device. Mounted once. */
export function useConnectionMonitor() {
  const isOnline = useIsOnline();
  const hasNetwork = useSelector(connection$.hasNetwork);

  useEffect(() => getAdapters().network.subscribeToNetwork(handleNetworkChange), []);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    onlineManager.setOnline(isOnline);
    if (isOnline || !hasNetwork) return undefined;
    // Any response marks the server reachable.
    const intervalId = setInterval(() => checkHealth().catch(reportError), HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isOnline, hasNetwork]);
}

const subscribeToQueries = (listener) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));

function getOldestUpdateTime() {
  // The account and badge queries are always active, whatever the screen shows.
  const queries = queryClient.getQueryCache().findAll({
    type: "active",
    predicate: ({ queryKey }) => queryKey[0] !== "me" && queryKey[1] !== "badge",
  });
  const updateTimes = queries.map((query) => query.state.dataUpdatedAt).filter(Boolean);
  return updateTimes.length > 0 ? Math.min(...updateTimes) : null;
}

/** When the oldest data on screen was fetched, as a timestamp, or null. */
export const useOldestUpdateTime = () => useSyncExternalStore(subscribeToQueries, getOldestUpdateTime);
