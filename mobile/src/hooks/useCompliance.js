import {
  fetchComplianceRow,
  fetchComplianceRows,
  fetchComplianceTotals,
  postMeetingReminder,
} from "../api/compliance";
import { refetchAfterWrite } from "../store/onlineWrites";

import { useCachedQuery } from "./useCachedQuery";
import { useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";

const resource = "compliance";

export const useComplianceRows = (params) =>
  useRecordList({ resource, fetchPage: fetchComplianceRows, params });

export const useComplianceRow = (workerId) =>
  useRecord({ resource, recordId: workerId, fetchRecord: fetchComplianceRow });

export const useComplianceTotals = (orgId) =>
  useCachedQuery({
    queryKey: [resource, "totals", { orgId }],
    queryFn: () => fetchComplianceTotals({ orgId }),
  });

export const sendMeetingReminder = (workerId) => refetchAfterWrite(postMeetingReminder(workerId), resource);

export const useMissingLeadCount = () => useComplianceTotals().data?.organisationsWithoutLead;
