import { findWorkerId } from "../support/api";
import { findCase, STAFF, WORKER } from "../support/sceneParams";

const findLatestMeeting = (displayName) => async (staff) => {
  const workerId = await findWorkerId(staff, displayName);
  const [meeting] = await staff.getItems(`/meetings?workerId=${workerId}`);
  return { workerId, meetingId: meeting.id };
};

async function findBankTask(user) {
  const tasks = await user.getItems("/tasks?limit=200");
  return { taskId: tasks.find((task) => task.templateKey === "bank_account").id };
}

export default [
  { name: "staff-dashboard", login: STAFF },
  { name: "staff-dashboard-new", login: "staff.new@example.com" },
  { name: "staff-drawer", login: STAFF, prepare: ({ phone, t }) => phone.tap(t("common:menu")) },
  { name: "staff-schedule", login: STAFF, route: "Schedule" },
  { name: "staff-worker-form", login: STAFF, route: "WorkerForm" },
  {
    name: "staff-worker-form-errors",
    login: STAFF,
    route: "WorkerForm",
    prepare: ({ phone, t }) => phone.tap(t("common:save")),
  },
  { name: "staff-case-tasks", login: STAFF, route: "WorkerCase", getParams: findCase("Sukardi") },
  {
    name: "staff-case-meetings",
    login: STAFF,
    route: "WorkerCase",
    getParams: findCase("Siti", { tab: "meetings" }),
  },
  { name: "staff-worker-details", login: STAFF, route: "WorkerDetails", getParams: findCase("Sukardi") },
  {
    name: "staff-worker-invite",
    login: STAFF,
    route: "WorkerInvite",
    getParams: findCase("Sok Dara"),
    async prepare({ phone, t }) {
      await phone.tap(t("workersOffice:invite.create"));
      await phone.getByRole("button", t("workersOffice:invite.share")).waitFor();
    },
  },
  { name: "staff-task-templates", login: STAFF, route: "TaskTemplates" },
  {
    name: "staff-task-create",
    login: STAFF,
    route: "TaskCreate",
    getParams: findCase("Bishal", { category: "guidance", templateKey: "pre_arrival" }),
  },
  { name: "staff-task-detail", login: STAFF, route: "TaskDetail", getParams: findBankTask },
  { name: "staff-task-edit", login: STAFF, route: "TaskEdit", getParams: findBankTask },
  { name: "staff-task-outcome", login: STAFF, route: "TaskOutcome", getParams: findBankTask },
  {
    name: "staff-duty-override",
    login: STAFF,
    route: "DutyOverrideForm",
    getParams: findCase("Sukardi", { category: "japanese", kind: "completed_earlier" }),
  },
  { name: "staff-meeting-form", login: STAFF, route: "MeetingForm", getParams: findCase("Sukardi") },
  {
    name: "staff-meeting-detail",
    login: STAFF,
    route: "MeetingDetail",
    getParams: findLatestMeeting("Siti"),
  },
  { name: "staff-meeting-void", login: STAFF, route: "MeetingVoid", getParams: findLatestMeeting("Sukardi") },
  {
    name: "staff-violation-report",
    login: STAFF,
    route: "ViolationReport",
    getParams: findLatestMeeting("Agus"),
  },
  {
    name: "staff-outbox",
    login: STAFF,
    route: "TaskDetail",
    getParams: findBankTask,
    async prepare({ phone, t }) {
      await phone.setOffline(true);
      await phone.tap(t("tasks:markDone"));
      await phone.openRoute("Outbox");
    },
  },
  { name: "worker-home", login: WORKER },
  { name: "worker-checklist", login: WORKER, route: "Checklist" },
  { name: "worker-duty", login: WORKER, route: "Duty", getParams: () => ({ category: "exchange" }) },
  { name: "worker-task-detail", login: WORKER, route: "TaskDetail", getParams: findBankTask },
  { name: "worker-meetings", login: "aung@example.com", route: "Meetings" },
];
