import uniqBy from "lodash/uniqBy";

import { fetchReusableInterviews } from "../api/meetings";
import { isCreation } from "../utils/pendingMutations";

import { useResourceEntries } from "./useOutbox";
import { useRecordList } from "./useRecordList";

export function defineReusableInterviewList(workerId) {
  return {
    resource: "supervisor-interviews",
    fetchPage: fetchReusableInterviews,
    params: { workerId, limit: 3 },
  };
}

/** Recent interviews of the worker's supervisor in other workers' meetings, those in the outbox included. */
export function useReusableInterviews(worker) {
  const { data = [] } = useRecordList(defineReusableInterviewList(worker.id));
  const unsentInterviews = useResourceEntries("meetings")
    .filter((entry) => isCreation(entry) && entry.status === "pending" && entry.body.workerId !== worker.id)
    .map((entry) => entry.body.supervisorInterview)
    .filter((interview) => interview && interview.supervisorName === worker.supervisorName);
  return uniqBy([...unsentInterviews, ...data], "id");
}
