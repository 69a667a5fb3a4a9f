import { useState } from "react";
import { useTranslation } from "react-i18next";

import Screen from "../../components/layout/Screen";
import LessonList from "../../components/lessons/LessonList";
import StudyResourceList from "../../components/lessons/StudyResourceList";
import PhraseList from "../../components/phrases/PhraseList";
import SegmentedControl from "../../components/ui/SegmentedControl";
import StateMessage from "../../components/ui/StateMessage";

const TABS = ["lessons", "phrases", "study"];

/** Route params: an optional initial `tab`. */
export default function LessonsScreen({ route }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState(route.params?.tab ?? "lessons");
  const options = TABS.map((value) => ({ value, label: t(`lessons:tabs.${value}`) }));
  const header = <SegmentedControl options={options} value={tab} onChange={setTab} />;
  return (
    <Screen title={t("lessons:title")} eyebrow={t("duties:workerNames.japanese")}>
      {tab === "lessons" && (
        <LessonList
          header={header}
          upcomingEmpty={
            <StateMessage
              icon="school"
              tone="japanese"
              message={t("lessons:empty.upcoming")}
              actionLabel={t("lessons:tabs.phrases")}
              onAction={() => setTab("phrases")}
            />
          }
        />
      )}
      {tab === "phrases" && <PhraseList header={header} />}
      {tab === "study" && <StudyResourceList header={header} emptyMessage={t("lessons:study.empty")} />}
    </Screen>
  );
}
