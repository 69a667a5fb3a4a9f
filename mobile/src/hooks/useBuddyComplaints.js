import { fetchBuddyComplaint, fetchBuddyComplaints } from "../api/buddies";
import { buildActionMutation } from "../api/mutations";
import i18n from "../i18n";
import { submitMutation } from "../store/outboxActions";

import { useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";

const resource = "buddy-complaints";

export const useBuddyComplaints = (isReviewed) =>
  useRecordList({ resource, fetchPage: fetchBuddyComplaints, params: { isReviewed } });

export const useBuddyComplaint = (complaintId) =>
  useRecord({ resource, recordId: complaintId, fetchRecord: fetchBuddyComplaint });

export function reviewBuddyComplaint(complaint, values, formContext) {
  const mutation = buildActionMutation(resource, complaint, "review", values);
  return submitMutation(
    { ...mutation, title: i18n.t("helpOffice:complaints.review"), subtitle: complaint.supporterName },
    formContext,
  );
}
