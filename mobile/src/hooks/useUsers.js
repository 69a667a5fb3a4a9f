import { fetchUsers } from "../api/users";
import { useRecordList } from "./useRecordList";

export function defineStaffList() {
  return { resource: "users", fetchPage: fetchUsers, params: { role: "staff" }, loadsAllPages: true };
}

export const useStaffMembers = () => useRecordList(defineStaffList());
