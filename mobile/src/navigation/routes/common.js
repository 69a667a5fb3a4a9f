export default [
  {
    name: "Outbox",
    roles: ["staff", "worker", "supporter", "admin"],
    drawerOrder: 900,
    icon: "cloud-upload",
    labelKey: "outbox:title",
    getComponent: () => require("../../screens/common/OutboxScreen").default,
  },
  {
    name: "WorkerHome",
    roles: ["worker"],
    tabOrder: 1,
    icon: "home",
    labelKey: "home:tab",
    getComponent: () => require("../../screens/worker/WorkerHomeScreen").default,
  },
];
