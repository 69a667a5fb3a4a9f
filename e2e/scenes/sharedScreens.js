// Screens that several roles share, as a worker (translated) and as a supporter (large scale) see them.
import { createStaff, createTask, createWorker } from "../support/api";
import { findFirstRecord, SUPPORTER, WORKER } from "../support/sceneParams";

const openDrawer = ({ phone, t }) => phone.tap(t("common:menu"));

async function openSignOutConfirmation({ phone, t }) {
  await phone.tap(t("auth:signOut.action"));
  await phone.getByRole("dialog").waitFor();
}

export default [
  {
    name: "auth-language-menu",
    prepare: ({ phone, t }) => phone.tap(new RegExp(`^${t("common:language")}`)),
  },
  { name: "worker-drawer", login: WORKER, prepare: openDrawer },
  { name: "worker-sign-out", login: WORKER, route: "Profile", prepare: openSignOutConfirmation },
  {
    name: "worker-notifications",
    // The server renders notifications in the account's language, so this scene creates its own worker.
    async prepare({ phone, language }) {
      const staff = await createStaff();
      const worker = await createWorker(staff, { language });
      await createTask(staff, worker);
      await phone.page.goto(`/?login=${encodeURIComponent(worker.email)}`);
      await phone.waitUntilLoaded();
      await phone.openRoute("Notifications");
    },
  },
  { name: "worker-announcements", login: WORKER, route: "Announcements" },
  {
    name: "worker-accompany-request",
    login: WORKER,
    route: "AccompanyRequest",
    getParams: findFirstRecord("requestId", "/accompany-requests"),
  },
  {
    name: "worker-consultation-reply",
    login: WORKER,
    route: "ConsultationReply",
    getParams: findFirstRecord("consultationId", "/consultations"),
  },
  {
    name: "worker-job-change-case",
    login: "minh@example.com",
    route: "JobChangeCase",
    getParams: findFirstRecord("caseId", "/job-change-cases"),
  },
  {
    name: "worker-outbox",
    login: WORKER,
    route: "HelpForm",
    getParams: () => ({ topic: "pay" }),
    async prepare({ phone, t }) {
      await phone.setOffline(true);
      await phone.getByRole("checkbox").first().click();
      await phone.tap(t("help:send"));
      await phone.tap(new RegExp(`${t("common:view")}$`));
    },
  },
  { name: "supporter-drawer", login: SUPPORTER, prepare: openDrawer },
  { name: "supporter-sign-out", login: SUPPORTER, route: "Profile", prepare: openSignOutConfirmation },
  { name: "supporter-profile", login: SUPPORTER, route: "Profile" },
  { name: "supporter-devices", login: "supporter.waiting@example.com", route: "Devices" },
  { name: "supporter-account-deletion", login: SUPPORTER, route: "AccountDeletion" },
  { name: "supporter-chat", login: SUPPORTER, route: "Chat" },
  { name: "supporter-new-thread", login: SUPPORTER, route: "NewThread" },
  { name: "supporter-notifications", login: SUPPORTER, route: "Notifications" },
  { name: "supporter-notification-settings", login: SUPPORTER, route: "NotificationSettings" },
  { name: "supporter-life-guide", login: SUPPORTER, route: "LifeGuide" },
  {
    name: "supporter-guide-article",
    login: SUPPORTER,
    route: "GuideArticle",
    getParams: () => ({ articleKey: "earthquake" }),
  },
  {
    name: "supporter-event-detail",
    login: SUPPORTER,
    route: "EventDetail",
    getParams: findFirstRecord("eventId", "/events?kind=festival"),
  },
  {
    name: "supporter-lesson-detail",
    login: SUPPORTER,
    route: "LessonDetail",
    getParams: findFirstRecord("lessonId", "/lessons?period=upcoming"),
  },
];
