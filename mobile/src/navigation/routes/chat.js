import { useChatBadgeCount } from "../../hooks/useThreads";

const roles = ["staff", "worker", "supporter"];

export default [
  {
    name: "Chat",
    roles,
    tabOrder: 5,
    icon: "chatbubbles",
    labelKey: "chat:title",
    useBadgeCount: useChatBadgeCount,
    getComponent: () => require("../../screens/common/ChatScreen").default,
  },
  { name: "Thread", roles, getComponent: () => require("../../screens/common/ThreadScreen").default },
  { name: "NewThread", roles, getComponent: () => require("../../screens/common/NewThreadScreen").default },
  {
    name: "Announcements",
    roles: ["staff", "worker"],
    drawerOrder: 450,
    icon: "megaphone",
    labelKey: "chat:announcements.title",
    getComponent: () => require("../../screens/common/AnnouncementsScreen").default,
  },
  {
    name: "Announcement",
    roles: ["worker"],
    getComponent: () => require("../../screens/worker/AnnouncementScreen").default,
  },
  {
    name: "AnnouncementReaders",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/AnnouncementReadersScreen").default,
  },
  {
    name: "AnnouncementForm",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/AnnouncementFormScreen").default,
  },
];
