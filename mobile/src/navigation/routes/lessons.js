const LESSONS_ROUTE = { name: "Lessons", drawerOrder: 200, icon: "school", labelKey: "lessons:title" };

export default [
  {
    ...LESSONS_ROUTE,
    roles: ["worker"],
    getComponent: () => require("../../screens/worker/LessonsScreen").default,
  },
  {
    ...LESSONS_ROUTE,
    roles: ["supporter"],
    getComponent: () => require("../../screens/supporter/TeacherLessonsScreen").default,
  },
  {
    name: "LessonDetail",
    roles: ["staff", "worker", "supporter"],
    getComponent: () => require("../../screens/common/LessonDetailScreen").default,
  },
  {
    name: "LessonForm",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/LessonFormScreen").default,
  },
  {
    name: "Room",
    roles: ["staff", "worker", "supporter"],
    getComponent: () => require("../../screens/common/RoomScreen").default,
  },
  {
    name: "Phrase",
    roles: ["worker"],
    getComponent: () => require("../../screens/worker/PhraseScreen").default,
  },
  {
    name: "StudyResources",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/StudyResourcesScreen").default,
  },
  {
    name: "StudyResourceForm",
    roles: ["staff"],
    getComponent: () => require("../../screens/staff/StudyResourceFormScreen").default,
  },
];
