import { createStaff, createWorker } from "../support/api";
import { createVideoTask } from "../support/calls";
import { STAFF, WORKER } from "../support/sceneParams";

const findLesson = (period, title) => async (user) => {
  const lessons = await user.getItems(`/lessons?period=${period}`);
  return { lessonId: lessons.find((lesson) => lesson.title === title).id };
};

const openTaskRoom = (phone, task, t) =>
  phone.openRoute("Room", {
    roomId: task.videoRoomId,
    title: t("domain:taskTemplates.orientation.life.title"),
  });

export default [
  { name: "worker-lessons", login: WORKER, route: "Lessons" },
  { name: "worker-phrases", login: WORKER, route: "Lessons", getParams: () => ({ tab: "phrases" }) },
  {
    name: "worker-phrase",
    login: WORKER,
    route: "Phrase",
    getParams: () => ({ phraseId: "tax_certificates" }),
  },
  { name: "worker-study", login: WORKER, route: "Lessons", getParams: () => ({ tab: "study" }) },
  {
    name: "worker-lesson-detail",
    login: WORKER,
    route: "LessonDetail",
    getParams: findLesson("upcoming", "Shopping and prices"),
  },
  {
    name: "worker-room-microphone-denied",
    login: WORKER,
    async prepare({ phone, user, t }) {
      await phone.page.evaluate(() => {
        navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException("", "NotAllowedError"));
      });
      const task = (await user.getItems("/tasks")).findLast(({ videoRoomId }) => videoRoomId);
      await openTaskRoom(phone, task, t);
      await phone.getText(t("rooms:microphoneDenied.title")).waitFor();
    },
  },
  {
    name: "worker-room",
    // A user can be in a call on one device only, so each run of this scene creates its own worker.
    async prepare({ phone, t }) {
      const staff = await createStaff();
      const worker = await createWorker(staff);
      const task = await createVideoTask(staff, worker);
      await phone.page.goto(`/?login=${encodeURIComponent(worker.email)}`);
      await phone.waitUntilLoaded();
      await openTaskRoom(phone, task, t);
      await phone.getText(t("rooms:waiting")).waitFor();
    },
  },
  { name: "supporter-lessons", login: "supporter@example.com", route: "Lessons" },
  {
    name: "staff-lesson-detail",
    login: STAFF,
    route: "LessonDetail",
    getParams: findLesson("past", "Introducing yourself"),
  },
  { name: "staff-lesson-form", login: STAFF, route: "LessonForm" },
  {
    name: "staff-lesson-teachers",
    login: STAFF,
    route: "LessonForm",
    async prepare({ phone, t }) {
      await phone.tap(`${t("lessons:teacher")} · Emi Sato`);
      await phone.getByRole("dialog").getByText("Kazuko Tanaka").waitFor();
    },
  },
  { name: "staff-study-resources", login: STAFF, route: "StudyResources" },
  { name: "staff-study-resource-form", login: STAFF, route: "StudyResourceForm" },
];
