import { useState } from "react";
import { useTranslation } from "react-i18next";

import RequestSection from "../../components/buddies/RequestSection";
import ConsultationCard from "../../components/consultations/ConsultationCard";
import ListBody from "../../components/layout/ListBody";
import Screen from "../../components/layout/Screen";
import SectionHeading from "../../components/ui/SectionHeading";
import SegmentedControl from "../../components/ui/SegmentedControl";
import StateMessage from "../../components/ui/StateMessage";
import { useEscalatedRequests } from "../../hooks/useAccompanyRequests";
import { useConsultationsByStatus } from "../../hooks/useConsultations";
import { useCurrentUser } from "../../hooks/useSession";

const STATUSES = ["open", "answered", "resolved"];

export default function RequestsScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [status, setStatus] = useState("open");
  const query = useConsultationsByStatus(status);
  const escalatedQuery = useEscalatedRequests();

  const header = (
    <>
      <RequestSection title={t("helpOffice:escalated")} requests={escalatedQuery.data ?? []} showsWorker />
      <SectionHeading
        title={t("helpOffice:consultations")}
        actionLabel={t("helpOffice:log")}
        onAction={() => navigation.navigate("ConsultationIntake")}
      />
      <SegmentedControl
        options={STATUSES.map((value) => ({ value, label: t(`help:statuses.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  return (
    <Screen title={t("helpOffice:title")} eyebrow={user.orgName}>
      <ListBody
        query={{ ...query, error: query.error ?? escalatedQuery.error }}
        header={header}
        empty={<StateMessage icon="file-tray" message={t(`helpOffice:empty.${status}`)} />}
        renderRecord={(consultation) => <ConsultationCard consultation={consultation} />}
      />
    </Screen>
  );
}
