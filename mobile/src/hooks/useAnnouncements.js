import { useEffect } from "react";

import {
  fetchAnnouncement,
  fetchAnnouncementRecipients,
  fetchAnnouncements,
  markAnnouncementRead,
} from "../api/announcements";
import { buildCreateMutation } from "../api/mutations";
import i18n from "../i18n";
import { submitMutation } from "../store/outboxActions";
import { invalidateResources } from "../store/queryClient";
import { session$ } from "../store/session";
import { getCurrentDateTime } from "../utils/dates";
import { reportError } from "../utils/errors";

import { useIsOnline } from "./useConnection";
import { useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";

const resource = "announcements";

export const defineAnnouncementList = () => ({ resource, fetchPage: fetchAnnouncements });

export const useAnnouncements = () => useRecordList(defineAnnouncementList());

export const useAnnouncement = (announcementId) =>
  useRecord({ resource, recordId: announcementId, fetchRecord: fetchAnnouncement });

export function useAnnouncementRecipients(announcementId, hasRead) {
  return useRecordList({
    resource,
    fetchPage: fetchAnnouncementRecipients,
    params: { announcementId, hasRead },
  });
}

/** Tells the staff that the worker has opened `announcement`, as soon as there is a connection. */
export function useAnnouncementReadMark(announcement) {
  const unreadId = useIsOnline() && announcement && !announcement.readAt ? announcement.id : null;
  useEffect(() => {
    if (unreadId)
      markAnnouncementRead(unreadId).then(() => invalidateResources(resource, "threads"), reportError);
  }, [unreadId]);
}

export function createAnnouncement({ workers, ...values }, formContext) {
  const mutation = {
    ...buildCreateMutation(resource, { ...values, workerIds: workers.map((worker) => worker.id) }),
    title: i18n.t("chatOffice:newAnnouncement"),
    preview: { senderName: session$.user.peek().displayName, createdAt: getCurrentDateTime() },
  };
  return submitMutation(mutation, formContext);
}
