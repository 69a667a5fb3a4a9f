export default [
  {
    name: "PrintPreview",
    roles: ["staff", "worker"],
    getComponent: () => require("../../screens/common/PrintPreviewScreen").default,
  },
  {
    name: "Deadlines",
    roles: ["staff"],
    drawerOrder: 110,
    icon: "hourglass",
    labelKey: "deadlinesOffice:title",
    getComponent: () => require("../../screens/staff/DeadlinesScreen").default,
  },
  {
    name: "Readiness",
    roles: ["staff"],
    drawerOrder: 120,
    icon: "shield-checkmark",
    labelKey: "recordsOffice:readiness.title",
    getComponent: () => require("../../screens/staff/ReadinessScreen").default,
  },
  {
    name: "Deadline",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/DeadlineScreen").default,
  },
  {
    name: "PlanChangeForm",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/PlanChangeFormScreen").default,
  },
  {
    name: "ResidenceForm",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/ResidenceFormScreen").default,
  },
  {
    name: "PrintPeriod",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/PrintPeriodScreen").default,
  },
  {
    name: "Timeline",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/TimelineScreen").default,
  },
  {
    name: "Caseloads",
    roles: ["staff", "admin"],
    getComponent: () => require("../../screens/common/CaseloadsScreen").default,
  },
];
