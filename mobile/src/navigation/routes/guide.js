const roles = ["anonymous", "worker", "staff", "supporter"];

export default [
  {
    name: "LifeGuide",
    roles,
    drawerOrder: 700,
    icon: "book",
    labelKey: "guide:title",
    getComponent: () => require("../../screens/common/LifeGuideScreen").default,
  },
  {
    name: "GuideArticle",
    roles,
    getComponent: () => require("../../screens/common/GuideArticleScreen").default,
  },
  {
    name: "EmergencyCard",
    roles: ["anonymous", "worker"],
    drawerOrder: 710,
    icon: "warning",
    labelKey: "emergency:title",
    getComponent: () => require("../../screens/common/EmergencyCardScreen").default,
  },
  {
    name: "Hotlines",
    roles: ["admin"],
    drawerOrder: 700,
    icon: "call",
    labelKey: "hotlinesOffice:title",
    getComponent: () => require("../../screens/admin/HotlinesScreen").default,
  },
  {
    name: "HotlineForm",
    roles: ["admin"],
    getComponent: () => require("../../screens/admin/HotlineFormScreen").default,
  },
];
