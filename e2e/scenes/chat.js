import { STAFF, SUPPORTER, WORKER } from "../support/sceneParams";

const findThread = (isMatch) => async (user) => ({
  threadId: (await user.getItems("/threads")).find(isMatch).id,
});

async function findAnnouncement(user) {
  const [announcement] = await user.getItems("/announcements");
  return { announcementId: announcement.id };
}

const findOwnCaseThread = findThread((thread) => thread.kind === "case");

// Opening a thread or an announcement marks it read, so these scenes open only those already read.
export default [
  { name: "worker-chat", login: WORKER, route: "Chat" },
  { name: "worker-thread", login: WORKER, route: "Thread", getParams: findOwnCaseThread },
  {
    name: "worker-quick-phrases",
    login: WORKER,
    route: "Thread",
    getParams: findOwnCaseThread,
    prepare: ({ phone, t }) => phone.tap(t("chat:phrases.title")),
  },
  { name: "worker-new-thread", login: WORKER, route: "NewThread" },
  {
    name: "worker-announcement",
    login: "sukardi@example.com",
    route: "Announcement",
    getParams: findAnnouncement,
  },
  { name: "worker-notification-settings", login: WORKER, route: "NotificationSettings" },
  {
    name: "supporter-thread",
    login: SUPPORTER,
    route: "Thread",
    getParams: findThread((thread) => thread.peer.role === "worker"),
  },
  { name: "staff-chat", login: STAFF, route: "Chat" },
  { name: "staff-notifications", login: STAFF, route: "Notifications" },
  { name: "staff-announcements", login: STAFF, route: "Announcements" },
  { name: "staff-announcement-form", login: STAFF, route: "AnnouncementForm" },
  {
    name: "staff-announcement-readers",
    login: STAFF,
    route: "AnnouncementReaders",
    getParams: findAnnouncement,
  },
];
