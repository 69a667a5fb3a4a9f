import { useTranslation } from "react-i18next";

import StaffPairList from "../../components/buddies/StaffPairList";
import EventBrowser from "../../components/events/EventBrowser";
import Screen from "../../components/layout/Screen";
import StaffLessonsList from "../../components/lessons/StaffLessonsList";
import SegmentedControl from "../../components/ui/SegmentedControl";
import { useCurrentUser } from "../../hooks/useSession";

const LISTS_BY_SECTION = { lessons: StaffLessonsList, events: EventBrowser, buddies: StaffPairList };

export default function CommunityScreen({ navigation, route }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const section = route.params?.section ?? "lessons";
  const SectionContent = LISTS_BY_SECTION[section];
  const options = [
    { value: "lessons", label: t("lessons:title") },
    { value: "events", label: t("events:title") },
    { value: "buddies", label: t("buddyOffice:buddies") },
  ];
  const header = (
    <SegmentedControl
      options={options}
      value={section}
      onChange={(value) => navigation.setParams({ section: value })}
    />
  );
  return (
    <Screen title={t("buddyOffice:community")} eyebrow={user.orgName}>
      <SectionContent header={header} />
    </Screen>
  );
}
