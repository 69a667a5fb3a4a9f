const roles = ["staff", "worker", "supporter", "admin"];

export default [
  {
    name: "Notifications",
    roles,
    drawerOrder: 790,
    icon: "notifications",
    labelKey: "notifications:title",
    getComponent: () => require("../../screens/common/NotificationsScreen").default,
  },
  {
    name: "NotificationSettings",
    roles,
    getComponent: () => require("../../screens/common/NotificationSettingsScreen").default,
  },
];
