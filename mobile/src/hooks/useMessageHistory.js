import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import { emitReadMark, joinThread } from "../api/chat";
import {
  buildHistoryKey,
  fetchHistory,
  loadOlderMessages,
  receiveMessage,
  trimHistory,
  visibleThreadId$,
} from "../store/messageHistory";
import { invalidateResources } from "../store/queryClient";
import { storeQueryData } from "../store/recordCache";
import { reportError } from "../utils/errors";

import { useCachedQuery } from "./useCachedQuery";
import { useAsyncAction } from "./useFeedback";
import { useIsSocketConnected, useSocketEvent } from "./useSocket";

const CATCH_UP_INTERVAL_MS = 30_000;

const isAppActive = () => focusManager.isFocused();

/** Joins the thread, and marks it read up to `sequenceNumber`, while the user can see it. */
function useReadMarks(threadId, sequenceNumber) {
  const isFocused = useIsFocused();
  const isConnected = useIsSocketConnected();
  const isReading = useSyncExternalStore(focusManager.subscribe, isAppActive) && isFocused && isConnected;

  useEffect(() => {
    if (!isReading) return undefined;
    joinThread(threadId).then(
      (thread) => storeQueryData(["threads", "detail", threadId], thread),
      // The refetch puts the reason on screen.
      () => invalidateResources("threads"),
    );
    visibleThreadId$.set(threadId);
    return () => {
      visibleThreadId$.set(null);
    };
  }, [isReading, threadId]);

  useEffect(() => {
    if (isReading && sequenceNumber) emitReadMark(threadId, sequenceNumber).catch(reportError);
  }, [isReading, threadId, sequenceNumber]);
}

/** The live messages of an open thread. It catches up on connect, on foreground, on a gap and on a timer. */
export function useMessageHistory(threadId) {
  const query = useCachedQuery({
    queryKey: buildHistoryKey(threadId),
    queryFn: () => fetchHistory(threadId),
    staleTime: 0,
    refetchInterval: CATCH_UP_INTERVAL_MS,
  });
  useSocketEvent("message:new", (message) => message.threadId === threadId && receiveMessage(message));
  useReadMarks(threadId, query.data?.messages[0]?.sequenceNumber);
  useEffect(() => () => trimHistory(threadId), [threadId]);

  const [loadOlder, isLoadingOlder] = useAsyncAction(() => loadOlderMessages(threadId));
  return { ...query, loadOlder, isLoadingOlder };
}
