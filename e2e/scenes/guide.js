export default [
  { name: "auth-emergency-card", route: "EmergencyCard" },
  { name: "worker-emergency-card", login: "worker@example.com", route: "EmergencyCard" },
  { name: "worker-life-guide", login: "worker@example.com", route: "LifeGuide" },
  {
    name: "worker-guide-article",
    login: "worker@example.com",
    route: "GuideArticle",
    getParams: () => ({ articleKey: "earthquake" }),
  },
  { name: "admin-hotlines", login: "admin@example.com", route: "Hotlines" },
  { name: "admin-hotline-form", login: "admin@example.com", route: "HotlineForm" },
];
