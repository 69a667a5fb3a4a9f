import { deleteInvite, fetchInvites, postInvite, postUserInvite } from "../api/invites";
import { refetchAfterWrite } from "../store/onlineWrites";

import { useRecordList } from "./useRecordList";

const AFFECTED_RESOURCES = ["invites", "users", "organisations", "supporters"];

export const useInvites = () => useRecordList({ resource: "invites", fetchPage: fetchInvites });

export const createInvite = (values) => refetchAfterWrite(postInvite(values), ...AFFECTED_RESOURCES);

export const resendInvite = (userId) => refetchAfterWrite(postUserInvite(userId), "invites");

export const revokeInvite = (inviteId) => refetchAfterWrite(deleteInvite(inviteId), ...AFFECTED_RESOURCES);
