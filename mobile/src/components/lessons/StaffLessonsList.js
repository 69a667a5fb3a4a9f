import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ShortcutGrid from "../ui/ShortcutGrid";
import StateMessage from "../ui/StateMessage";

import LessonList from "./LessonList";

export default function StaffLessonsList({ header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shortcuts = [
    {
      label: t("lessonsOffice:new"),
      icon: "add-circle",
      tone: "info",
      onPress: () => navigation.navigate("LessonForm"),
    },
    {
      label: t("lessonsOffice:study.title"),
      icon: "library",
      tone: "japanese",
      onPress: () => navigation.navigate("StudyResources"),
    },
  ];
  return (
    <LessonList
      header={
        <>
          {header}
          <ShortcutGrid shortcuts={shortcuts} />
        </>
      }
      upcomingEmpty={<StateMessage icon="school" tone="japanese" message={t("lessonsOffice:staffEmpty")} />}
    />
  );
}
