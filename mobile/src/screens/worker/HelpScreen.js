import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ConsultationStatusTag from "../../components/consultations/ConsultationStatusTag";
import HotlineList from "../../components/guide/HotlineList";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import ListRow from "../../components/ui/ListRow";
import QueryStatus from "../../components/ui/QueryStatus";
import RowGroup from "../../components/ui/RowGroup";
import SectionHeading from "../../components/ui/SectionHeading";
import ShortcutGrid from "../../components/ui/ShortcutGrid";
import { CONSULTATION_TOPIC_STYLES } from "../../constants/community";
import { useWorkerConsultations } from "../../hooks/useConsultations";
import { useCurrentUser } from "../../hooks/useSession";
import { getConsultationTitle, getTopicName } from "../../utils/consultations";
import { formatDay } from "../../utils/formatDates";

function ConsultationSection({ title, consultations }) {
  const navigation = useNavigation();
  if (consultations.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {consultations.map((consultation) => (
          <ListRow
            key={consultation.id}
            {...CONSULTATION_TOPIC_STYLES[consultation.topic]}
            title={getConsultationTitle(consultation)}
            subtitle={formatDay(consultation.receivedAt)}
            trailing={<ConsultationStatusTag consultation={consultation} />}
            onPress={() => navigation.navigate("Consultation", { consultationId: consultation.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}

export default function HelpScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useWorkerConsultations(user.id);
  const consultations = query.data ?? [];
  const topicShortcuts = Object.entries(CONSULTATION_TOPIC_STYLES).map(([topic, style]) => ({
    ...style,
    label: getTopicName(topic),
    onPress: () => navigation.navigate("HelpForm", { topic }),
  }));

  return (
    <Screen title={t("help:title")} eyebrow={user.orgName}>
      <ScrollBody isRefreshable>
        <RowGroup>
          <ListRow
            isCompact
            icon="call"
            tone="danger"
            title={t("emergency:title")}
            subtitle={t("help:emergencyNumbers")}
            onPress={() => navigation.navigate("EmergencyCard")}
          />
        </RowGroup>
        <ConsultationSection
          title={t("help:ownRequests")}
          consultations={consultations.filter(({ status }) => status !== "resolved")}
        />
        <SectionHeading title={t("help:chooseTopic")} />
        <ShortcutGrid shortcuts={topicShortcuts} />
        {!query.data && <SectionHeading title={t("help:ownRequests")} />}
        <QueryStatus query={query} isInline skeletonRowCount={1} />
        <ConsultationSection
          title={t("help:earlierRequests")}
          consultations={consultations.filter(({ status }) => status === "resolved")}
        />
        <HotlineList />
      </ScrollBody>
    </Screen>
  );
}
