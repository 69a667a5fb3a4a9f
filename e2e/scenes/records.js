import { findWorkerId, getRelativeDate } from "../support/api";
import { findCase, findFirstRecord, STAFF } from "../support/sceneParams";

const findDeadline = (isClosed) => findFirstRecord("deadlineId", `/deadlines?isClosed=${isClosed}`);

async function findLedger(staff) {
  const workerId = await findWorkerId(staff, "Sukardi");
  const period = `dateFrom=${getRelativeDate(-365)}&dateTo=${getRelativeDate(0)}`;
  return { path: `/workers/${workerId}/ledger?${period}`, title: "支援実施記録簿" };
}

export default [
  {
    name: "staff-case-records",
    login: STAFF,
    route: "WorkerCase",
    getParams: findCase("Aung Kyaw", { tab: "records" }),
  },
  { name: "staff-residence-form", login: STAFF, route: "ResidenceForm", getParams: findCase("Aung Kyaw") },
  { name: "staff-timeline", login: STAFF, route: "Timeline", getParams: findCase("Aung Kyaw") },
  { name: "staff-deadlines", login: STAFF, route: "Deadlines" },
  { name: "staff-deadline-open", login: STAFF, route: "Deadline", getParams: findDeadline(false) },
  { name: "staff-deadline-closed", login: STAFF, route: "Deadline", getParams: findDeadline(true) },
  { name: "staff-plan-change", login: STAFF, route: "PlanChangeForm" },
  { name: "staff-caseloads", login: STAFF, route: "Caseloads" },
  { name: "staff-readiness", login: STAFF, route: "Readiness" },
  { name: "staff-print-period", login: STAFF, route: "PrintPeriod", getParams: findCase("Sukardi") },
  { name: "staff-print-preview", login: STAFF, route: "PrintPreview", getParams: findLedger },
];
