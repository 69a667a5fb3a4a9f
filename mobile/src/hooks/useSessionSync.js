import { useQuery } from "@tanstack/react-query";
import { useEffect, useLayoutEffect } from "react";

import { fetchAccount } from "../api/account";
import { refreshToken } from "../api/auth";
import { openSocket } from "../api/socket";
import { resetAccountState, updateSessionToken, updateSessionUser } from "../store/account";
import { flushOutbox } from "../store/outboxSender";
import { invalidateResources, queryClient } from "../store/queryClient";
import { recordStartupQueries } from "../store/startupQueries";
import { reportError } from "../utils/errors";

import { useIsSessionExpired } from "./useAuth";
import { useIsOnline } from "./useConnection";
import { useEndedPairCleanup } from "./useEndedPairCleanup";
import { useFileCleanup } from "./useFileCleanup";
import { useNotificationSync } from "./useNotificationSync";
import { useOfflinePrefetch } from "./useOfflinePrefetch";
import { useSocketEvent } from "./useSocket";
import { useThreadListSync } from "./useThreads";

function useAccountRefresh(userId) {
  const { data: account } = useQuery({ queryKey: ["me", "detail", userId], queryFn: fetchAccount });
  useEffect(() => {
    if (account) updateSessionUser(account).catch(reportError);
  }, [account]);
}

async function renewToken() {
  const { token } = await refreshToken();
  await updateSessionToken(token);
}

/** Synchronises the phone with the server while `user` is signed in. Mounted once per sign-in. */
export function useSessionSync(user) {
  const isOnline = useIsOnline();
  const isSessionExpired = useIsSessionExpired();

  useEffect(() => {
    if (isSessionExpired) resetAccountState().catch(reportError);
  }, [isSessionExpired]);

  useEffect(() => {
    if (isOnline) flushOutbox();
  }, [isOnline]);

  // A layout effect precedes the first screen's refetches, which wait for the handshake.
  useLayoutEffect(() => openSocket(), []);
  useSocketEvent("connect", () => {
    // Events were missed while the socket was closed.
    queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    renewToken().catch(reportError);
  });
  useSocketEvent("task:updated", () => invalidateResources("tasks", "workers"));
  useSocketEvent("resource:changed", ({ resources }) => invalidateResources(...resources));

  useAccountRefresh(user.id);
  useOfflinePrefetch(user);
  useEndedPairCleanup(user.role);
  useFileCleanup();
  useNotificationSync();
  useThreadListSync(user.id);

  // This effect runs after those that subscribe the first screen's queries and the ones above.
  useEffect(() => {
    recordStartupQueries().catch(reportError);
  }, []);
}
