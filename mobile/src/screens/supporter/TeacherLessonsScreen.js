import { useTranslation } from "react-i18next";

import Screen from "../../components/layout/Screen";
import LessonList from "../../components/lessons/LessonList";
import StateMessage from "../../components/ui/StateMessage";

export default function TeacherLessonsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("lessonsOffice:teacherTitle")}>
      <LessonList
        upcomingEmpty={
          <StateMessage icon="school" tone="japanese" message={t("lessonsOffice:teacherEmpty")} />
        }
      />
    </Screen>
  );
}
