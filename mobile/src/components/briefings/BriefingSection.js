import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { TOPICS_BY_KIND } from "../../constants/briefings";
import { useTaskBriefing } from "../../hooks/useBriefings";
import { useCurrentUser } from "../../hooks/useSession";
import AttachmentSection from "../attachments/AttachmentSection";
import FailedChanges from "../outbox/FailedChanges";
import SyncTag from "../outbox/SyncTag";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import Notice from "../ui/Notice";
import QueryContent from "../ui/QueryContent";
import SectionHeading from "../ui/SectionHeading";
import StateMessage from "../ui/StateMessage";

import BriefingContent from "./BriefingContent";
import DurationNotice from "./DurationNotice";
import SignatureCard from "./SignatureCard";

function BriefingRecord({ briefing, isStaff }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, kind, workerId, taskId, sittings, signedOn } = briefing;
  const uncoveredCount = TOPICS_BY_KIND[kind].length - briefing.topics.length;
  const printParams = { path: `/briefings/${id}/document`, title: t(`briefings:titles.${kind}`) };
  const openScreen = (routeName) => navigation.navigate(routeName, { workerId, taskId });
  return (
    <>
      {briefing.syncStatus === "pending" && <SyncTag record={briefing} />}
      <FailedChanges recordId={id} />
      {isStaff && <DurationNotice kind={kind} sittings={sittings} />}
      {isStaff && uncoveredCount > 0 && (
        <Notice tone="warning" message={t("briefingsOffice:uncoveredTopics", { uncoveredCount })} />
      )}
      {isStaff && !signedOn && (
        <ButtonRow>
          <Button
            icon="pencil"
            label={t("briefingsOffice:signOnScreen")}
            onPress={() => openScreen("BriefingSignature")}
          />
          <Button
            variant="tonal"
            icon="camera"
            label={t("briefingsOffice:paper.title")}
            onPress={() => openScreen("BriefingPaperSignature")}
          />
        </ButtonRow>
      )}
      <BriefingContent briefing={briefing} />
      {signedOn && <SignatureCard briefing={briefing} isStaff={isStaff} />}
      {briefing.signatureMethod === "paper" && <AttachmentSection parentType="briefing" parentId={id} />}
      {isStaff && !briefing.syncStatus && (
        <Button
          variant="outline"
          icon="print"
          label={t("interviewsOffice:print")}
          onPress={() => navigation.navigate("PrintPreview", printParams)}
        />
      )}
    </>
  );
}

function TaskBriefing({ task, isStaff }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { workerId: task.workerId, taskId: task.id };
  const query = useTaskBriefing(params);
  const openForm = () => navigation.navigate("BriefingForm", params);
  const canCreate = isStaff && task.status !== "cancelled";
  const canEdit = isStaff && query.data && !query.data.signedOn;
  if (query.data === null && !canCreate) return null;
  return (
    <>
      <SectionHeading
        title={t(`briefings:titles.${task.category}`)}
        actionLabel={t("common:edit")}
        onAction={canEdit ? openForm : undefined}
      />
      <QueryContent query={query} isInline skeletonRowCount={1}>
        {(briefing) =>
          briefing ? (
            <BriefingRecord briefing={briefing} isStaff={isStaff} />
          ) : (
            <StateMessage
              icon="document-text"
              message={t("briefingsOffice:empty")}
              actionLabel={t("briefingsOffice:create")}
              onAction={openForm}
            />
          )
        }
      </QueryContent>
    </>
  );
}

/** The record of a guidance or orientation task. It renders nothing for other tasks or for a supporter. */
export default function BriefingSection({ task }) {
  const { role } = useCurrentUser();
  if (!(task.category in TOPICS_BY_KIND) || role === "supporter") return null;
  return <TaskBriefing task={task} isStaff={role === "staff"} />;
}
