export default [
  {
    name: "Schedule",
    roles: ["staff"],
    tabOrder: 2,
    icon: "calendar",
    labelKey: "scheduleOffice:title",
    getComponent: () => require("../../screens/staff/ScheduleScreen").default,
  },
  {
    name: "Checklist",
    roles: ["worker"],
    tabOrder: 2,
    icon: "checkbox",
    labelKey: "duties:checklist.tab",
    getComponent: () => require("../../screens/worker/ChecklistScreen").default,
  },
  { name: "Duty", roles: ["worker"], getComponent: () => require("../../screens/worker/DutyScreen").default },
  {
    name: "TaskDetail",
    roles: ["staff", "worker", "supporter"],
    getComponent: () => require("../../screens/common/TaskDetailScreen").default,
  },
  {
    name: "TaskTemplates",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/TaskTemplatesScreen").default,
  },
  {
    name: "TaskCreate",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/TaskCreateScreen").default,
  },
  {
    name: "TaskEdit",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/TaskEditScreen").default,
  },
  {
    name: "TaskOutcome",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/TaskOutcomeScreen").default,
  },
  {
    name: "DutyOverrideForm",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/DutyOverrideFormScreen").default,
  },
];
