import { useTranslation } from "react-i18next";

import AttachmentSection from "../../components/attachments/AttachmentSection";
import ConsultationMatter from "../../components/consultations/ConsultationMatter";
import ConsultationStatusTag from "../../components/consultations/ConsultationStatusTag";
import ReplyList from "../../components/consultations/ReplyList";
import MenuButton from "../../components/layout/MenuButton";
import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import FailedChanges from "../../components/outbox/FailedChanges";
import Button from "../../components/ui/Button";
import ButtonRow from "../../components/ui/ButtonRow";
import DetailRow from "../../components/ui/DetailRow";
import Notice from "../../components/ui/Notice";
import QueryStatus from "../../components/ui/QueryStatus";
import RowGroup from "../../components/ui/RowGroup";
import SummaryCard from "../../components/ui/SummaryCard";
import { CONSULTATION_TOPIC_STYLES } from "../../constants/community";
import { updateConsultation, useConsultation } from "../../hooks/useConsultations";
import { requestConfirmation, showSaveToast } from "../../hooks/useFeedback";
import { useCurrentUser } from "../../hooks/useSession";
import { getTopicName, hasNoReader } from "../../utils/consultations";
import { formatDateTime } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";

function ConsultationSummary({ consultation }) {
  const { t } = useTranslation();
  const { topic, statementKeys, message, channel = "app" } = consultation;
  const channelName = channel !== "app" && t(`help:channels.${channel}`);
  return (
    <SummaryCard
      {...CONSULTATION_TOPIC_STYLES[topic]}
      title={getTopicName(topic)}
      subtitle={joinDetails(formatDateTime(consultation.receivedAt), channelName)}
    >
      <ConsultationMatter topic={topic} statementKeys={statementKeys} message={message} />
      <ConsultationStatusTag consultation={consultation} />
    </SummaryCard>
  );
}

async function shareConsultation(consultation, t) {
  const isConfirmed = await requestConfirmation({
    title: t("help:share"),
    message: t("help:readers.unknown"),
    confirmLabel: t("help:share"),
  });
  if (isConfirmed) showSaveToast(await updateConsultation(consultation, { soleReaderId: null }));
}

function SoleReaderNotice({ consultation, canShare }) {
  const { t } = useTranslation();
  if (hasNoReader(consultation)) return <Notice tone="warning" message={t("help:readers.left")} />;
  return (
    <Notice
      tone="neutral"
      icon="lock-closed"
      message={t("help:readers.only", { name: consultation.soleReaderName })}
      actionLabel={t("help:share")}
      onAction={canShare ? () => shareConsultation(consultation, t) : undefined}
    />
  );
}

function ConsultationResult({ consultation }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <DetailRow
        icon="checkmark-circle-outline"
        label={joinDetails(t("help:result"), consultation.handledByName)}
        value={consultation.result}
      />
      {Boolean(consultation.referredTo) && (
        <DetailRow icon="business-outline" label={t("help:referredTo")} value={consultation.referredTo} />
      )}
    </RowGroup>
  );
}

export default function ConsultationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { consultationId } = route.params;
  const isStaff = useCurrentUser().role === "staff";
  const query = useConsultation(consultationId);

  function renderFooter(consultation) {
    if (hasNoReader(consultation)) {
      return (
        <Button icon="people" label={t("help:share")} onPress={() => shareConsultation(consultation, t)} />
      );
    }
    return (
      <ButtonRow>
        {isStaff && (
          <Button
            variant="outline"
            label={t("helpOffice:recordResult")}
            onPress={() => navigation.navigate("ConsultationResult", { consultationId })}
          />
        )}
        <Button
          icon="arrow-undo"
          label={t("help:reply")}
          onPress={() => navigation.navigate("ConsultationReply", { consultationId })}
        />
      </ButtonRow>
    );
  }

  function renderMenu({ workerId, workerName }) {
    const items = [
      {
        label: t("workersOffice:openCase"),
        icon: "person",
        onPress: () => navigation.navigate("WorkerCase", { workerId }),
      },
      {
        label: t("buddy:title"),
        icon: "heart",
        onPress: () => navigation.navigate("BuddyPairing", { workerId }),
      },
    ];
    return <MenuButton title={workerName} items={items} />;
  }

  return (
    <QueryGate query={query} title={t("help:request")}>
      {(consultation) => (
        <Screen
          title={t("help:request")}
          eyebrow={isStaff && consultation.workerName}
          headerAction={isStaff ? renderMenu(consultation) : undefined}
          footer={renderFooter(consultation)}
        >
          <ScrollBody isRefreshable>
            <QueryStatus query={query} />
            <FailedChanges recordId={consultationId} />
            <ConsultationSummary consultation={consultation} />
            {consultation.soleReaderId && consultation.soleReaderName && (
              <SoleReaderNotice consultation={consultation} canShare={!isStaff} />
            )}
            <ReplyList consultationId={consultationId} />
            {Boolean(consultation.result) && <ConsultationResult consultation={consultation} />}
            <AttachmentSection parentType="consultation" parentId={consultationId} canEdit />
          </ScrollBody>
        </Screen>
      )}
    </QueryGate>
  );
}
