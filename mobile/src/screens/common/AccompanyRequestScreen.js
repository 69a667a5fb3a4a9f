import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import OpenChatButton from "../../components/buddies/OpenChatButton";
import RequestActions from "../../components/buddies/RequestActions";
import RequestStatusTag from "../../components/buddies/RequestStatusTag";
import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import FailedChanges from "../../components/outbox/FailedChanges";
import DetailRow from "../../components/ui/DetailRow";
import ListRow from "../../components/ui/ListRow";
import Notice from "../../components/ui/Notice";
import QueryStatus from "../../components/ui/QueryStatus";
import RowGroup from "../../components/ui/RowGroup";
import SummaryCard from "../../components/ui/SummaryCard";
import Typography from "../../components/ui/Typography";
import { useAccompanyRequest } from "../../hooks/useAccompanyRequests";
import { useCurrentUser } from "../../hooks/useSession";
import { getRequestIcon, getRequestNote, getRequestTitle, isRequestOpen } from "../../utils/buddies";
import { formatAppointment } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";

function RequestDetails({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const isOpen = isRequestOpen(request);
  const note = getRequestNote(request);
  return (
    <>
      <SummaryCard
        icon={getRequestIcon(request)}
        title={getRequestTitle(request)}
        subtitle={joinDetails(
          role !== "worker" && request.workerName,
          role !== "supporter" && request.supporterName,
        )}
      >
        <RequestStatusTag request={request} />
        {note ? <Typography selectable>{note}</Typography> : null}
      </SummaryCard>
      {request.status === "pending" && request.escalatedAt && (
        <Notice tone="warning" message={t("buddy:escalated")} />
      )}
      <RowGroup>
        <DetailRow
          icon="time-outline"
          label={t("tasks:fields.scheduledAt")}
          value={formatAppointment(request.date)}
        />
        <DetailRow icon="location-outline" label={t("buddy:meetingPoint")} value={request.meetingPoint} />
        {isOpen && request.eventId && (
          <ListRow
            isCompact
            icon="balloon"
            title={t("events:detail")}
            onPress={() => navigation.navigate("EventDetail", { eventId: request.eventId })}
          />
        )}
        {role === "staff" && (
          <ListRow
            isCompact
            icon="heart"
            title={t("buddyOffice:contactBuddy")}
            onPress={() => navigation.navigate("BuddyPairing", { workerId: request.workerId })}
          />
        )}
      </RowGroup>
      {isOpen && <OpenChatButton userId={role === "worker" ? request.supporterId : request.workerId} />}
    </>
  );
}

export default function AccompanyRequestScreen({ route }) {
  const { t } = useTranslation();
  const query = useAccompanyRequest(route.params.requestId);
  return (
    <QueryGate query={query} title={t("buddy:request")}>
      {(request) => (
        <Screen
          title={t("buddy:request")}
          footer={isRequestOpen(request) && <RequestActions request={request} />}
        >
          <ScrollBody isRefreshable>
            <QueryStatus query={query} />
            <FailedChanges recordId={request.id} />
            <RequestDetails request={request} />
          </ScrollBody>
        </Screen>
      )}
    </QueryGate>
  );
}
