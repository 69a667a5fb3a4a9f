export default [
  {
    name: "Meetings",
    roles: ["worker"],
    drawerOrder: 100,
    icon: "calendar",
    labelKey: "meetings:title",
    getComponent: () => require("../../screens/worker/MeetingsScreen").default,
  },
  {
    name: "MeetingDetail",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/MeetingDetailScreen").default,
  },
  {
    name: "MeetingForm",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/MeetingFormScreen").default,
  },
  {
    name: "MeetingVoid",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/MeetingVoidScreen").default,
  },
  {
    name: "ViolationReport",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/ViolationReportScreen").default,
  },
];
