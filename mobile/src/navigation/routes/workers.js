export default [
  {
    name: "Workers",
    roles: ["staff"],
    tabOrder: 1,
    icon: "people",
    labelKey: "workersOffice:title",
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
  {
    name: "ArrivalConfirmation",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/ArrivalConfirmationScreen").default,
  },
  {
    name: "EndSupport",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/EndSupportScreen").default,
  },
  {
    name: "StaffAssignment",
    roles: ["staff"],
    drawerOrder: 300,
    icon: "swap-horizontal",
    labelKey: "lifecycleOffice:assignment.title",
    getComponent: () => require("../../screens/staff/StaffAssignmentScreen").default,
  },
];
