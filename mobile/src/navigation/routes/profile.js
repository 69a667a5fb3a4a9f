const roles = ["staff", "worker", "supporter", "admin"];

export default [
  {
    name: "Profile",
    roles,
    drawerOrder: 800,
    icon: "person-circle",
    labelKey: "profile:title",
    getComponent: () => require("../../screens/common/ProfileScreen").default,
  },
  {
    name: "ProfileForm",
    roles,
    getComponent: () => require("../../screens/common/ProfileFormScreen").default,
  },
  {
    name: "EmailChange",
    roles,
    getComponent: () => require("../../screens/common/EmailChangeScreen").default,
  },
  { name: "Devices", roles, getComponent: () => require("../../screens/common/DevicesScreen").default },
  {
    name: "AccountDeletion",
    roles,
    getComponent: () => require("../../screens/common/AccountDeletionScreen").default,
  },
  {
    name: "SupporterProfileForm",
    roles: ["supporter"],
    getComponent: () => require("../../screens/supporter/SupporterProfileFormScreen").default,
  },
];
