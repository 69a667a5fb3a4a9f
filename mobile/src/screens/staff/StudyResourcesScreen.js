import { useTranslation } from "react-i18next";

import MenuButton from "../../components/layout/MenuButton";
import Screen from "../../components/layout/Screen";
import StudyResourceList from "../../components/lessons/StudyResourceList";
import Button from "../../components/ui/Button";
import { deleteStudyResource } from "../../hooks/useStudyResources";

export default function StudyResourcesScreen({ navigation }) {
  const { t } = useTranslation();

  function renderMenu(studyResource) {
    const items = [
      {
        label: t("common:edit"),
        icon: "create",
        onPress: () => navigation.navigate("StudyResourceForm", { studyResourceId: studyResource.id }),
      },
      {
        label: t("lessonsOffice:study.remove"),
        icon: "trash",
        tone: "danger",
        onPress: () => deleteStudyResource(studyResource),
      },
    ];
    return <MenuButton title={studyResource.title} items={items} />;
  }

  return (
    <Screen
      title={t("lessonsOffice:study.title")}
      footer={
        <Button
          icon="add"
          label={t("lessonsOffice:study.add")}
          onPress={() => navigation.navigate("StudyResourceForm")}
        />
      }
    >
      <StudyResourceList emptyMessage={t("lessonsOffice:study.empty")} renderAction={renderMenu} />
    </Screen>
  );
}
