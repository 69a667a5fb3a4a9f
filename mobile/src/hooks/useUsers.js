import { fetchUser, fetchUsers, postDeactivation, postReactivation } from "../api/users";
import { refetchAfterWrite } from "../store/onlineWrites";

import { useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";

const resource = "users";

export function defineStaffList() {
  return { resource, fetchPage: fetchUsers, params: { role: "staff" }, loadsAllPages: true };
}

export const useStaffMembers = () => useRecordList(defineStaffList());

export const useOrganisationStaff = (orgId) =>
  useRecordList({ ...defineStaffList(), params: { role: "staff", orgId } });

export const useUsers = (params) => useRecordList({ resource, fetchPage: fetchUsers, params });

export const useUser = (userId) => useRecord({ resource, recordId: userId, fetchRecord: fetchUser });

export const deactivateUser = (userId) =>
  refetchAfterWrite(postDeactivation(userId), resource, "organisations");

export const reactivateUser = (userId) => refetchAfterWrite(postReactivation(userId), resource);
