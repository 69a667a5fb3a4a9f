export default [
  {
    name: "Workers",
    roles: ["staff"],
    tabOrder: 1,
    icon: "people",
    labelKey: "workers:title",
    getComponent: () => require("../../screens/staff/WorkersScreen").default,
  },
  {
    name: "WorkerCase",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/WorkerCaseScreen").default,
  },
  {
    name: "WorkerDetails",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/WorkerDetailsScreen").default,
  },
  {
    name: "WorkerForm",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/WorkerFormScreen").default,
  },
  {
    name: "WorkerInvite",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/WorkerInviteScreen").default,
  },
];
