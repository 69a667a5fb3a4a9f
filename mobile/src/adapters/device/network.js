import NetInfo from "@react-native-community/netinfo";

/** Calls `listener(isConnected)` now and on each change. Returns the unsubscribe function. */
export function subscribeToNetwork(listener) {
  // NetInfo's reachability check polls a third-party host; useConnectionMonitor checks our server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
