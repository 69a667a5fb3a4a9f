import { fetchChatUnreadCounts, fetchContacts, fetchThread, fetchThreads, openThread } from "../api/chat";
import { invalidateResources, queryClient } from "../store/queryClient";

import { useCachedQuery } from "./useCachedQuery";
import { useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";
import { useSocketEvent } from "./useSocket";

const resource = "threads";

export const defineThreadList = () => ({ resource, fetchPage: fetchThreads });

export const useThreads = () => useRecordList(defineThreadList());

/** Finds a thread by its id, by the other user's id, or by the worker's id for a case thread. */
export function useThread({ threadId, userId, caseWorkerId }) {
  const idQuery = useCachedQuery({
    queryKey: ["threadIds", "lookup", { userId, caseWorkerId }],
    queryFn: async () => (await openThread({ userId, caseWorkerId })).id,
    enabled: !threadId,
  });
  const recordId = threadId ?? idQuery.data;
  const threadQuery = useRecord({ resource, recordId, fetchRecord: fetchThread });
  return recordId ? threadQuery : idQuery;
}

export function useContacts(role, search) {
  // Refetched on every visit, because no event announces a change of contacts.
  return useRecordList(
    { resource: "contacts", fetchPage: fetchContacts, params: { role, search } },
    { staleTime: 0 },
  );
}

export function useChatUnreadCounts() {
  return useCachedQuery({ queryKey: [resource, "badge"], queryFn: fetchChatUnreadCounts }).data;
}

export function useChatBadgeCount() {
  const counts = useChatUnreadCounts();
  return counts ? counts.messageCount + counts.announcementCount : 0;
}

/** Keeps the thread list and the unread counts current. Mounted once per sign-in. */
export function useThreadListSync(userId) {
  // Staff get message:new for every case of their organisation, but `notify` only for their listed threads.
  useSocketEvent("notify", ({ category }) => category === "messages" && invalidateResources(resource));
  useSocketEvent("message:new", ({ senderId }) => senderId === userId && invalidateResources(resource));
  useSocketEvent("message:read", (readMark) => {
    const queryKey = readMark.userId === userId ? [resource] : [resource, "detail", readMark.threadId];
    queryClient.invalidateQueries({ queryKey });
  });
}
