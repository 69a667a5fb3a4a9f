import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import RequestSection from "../../components/buddies/RequestSection";
import AttendEventButton from "../../components/events/AttendEventButton";
import MenuButton from "../../components/layout/MenuButton";
import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import FailedChanges from "../../components/outbox/FailedChanges";
import SyncTag from "../../components/outbox/SyncTag";
import DetailRow from "../../components/ui/DetailRow";
import Notice from "../../components/ui/Notice";
import QueryContent from "../../components/ui/QueryContent";
import QueryStatus from "../../components/ui/QueryStatus";
import RowGroup from "../../components/ui/RowGroup";
import SummaryCard from "../../components/ui/SummaryCard";
import Typography from "../../components/ui/Typography";
import { EVENT_KIND_STYLES } from "../../constants/community";
import { useEventRequests } from "../../hooks/useAccompanyRequests";
import { cancelEvent, useLocalEvent } from "../../hooks/useEvents";
import { useCurrentUser } from "../../hooks/useSession";
import { isRequestOpen } from "../../utils/buddies";
import { countDaysUntil } from "../../utils/dates";
import { formatAppointment } from "../../utils/formatDates";

function EventMenuButton({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = [
    {
      label: t("eventsOffice:edit"),
      icon: "create",
      onPress: () => navigation.navigate("EventForm", { eventId: event.id }),
    },
    {
      label: t("eventsOffice:cancel.action"),
      icon: "close-circle",
      tone: "danger",
      onPress: () => cancelEvent(event),
    },
  ];
  return <MenuButton title={event.title} items={items} />;
}

export default function EventDetailScreen({ route }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useLocalEvent(route.params.eventId);
  const requestsQuery = useEventRequests(route.params.eventId);

  const canEdit = (event) =>
    !event.isCancelled &&
    (event.createdBy === user.id || (user.role === "staff" && event.orgId === user.orgId));
  const canAttend = (event) =>
    user.role === "worker" &&
    !event.isCancelled &&
    countDaysUntil(event.date) >= 0 &&
    !requestsQuery.data?.some(isRequestOpen);

  return (
    <QueryGate query={query} title={t("events:detail")}>
      {(event) => (
        <Screen
          title={t("events:detail")}
          headerAction={canEdit(event) ? <EventMenuButton event={event} /> : undefined}
          footer={canAttend(event) && <AttendEventButton event={event} />}
        >
          <ScrollBody isRefreshable>
            <QueryStatus query={query} />
            <FailedChanges recordId={event.id} />
            {event.isCancelled && <Notice tone="danger" message={t("events:cancelled")} />}
            <SummaryCard
              {...EVENT_KIND_STYLES[event.kind]}
              title={event.title}
              subtitle={t(`events:kinds.${event.kind}`)}
            >
              <SyncTag record={event} />
              {event.description ? <Typography selectable>{event.description}</Typography> : null}
            </SummaryCard>
            <RowGroup>
              <DetailRow
                icon="time-outline"
                label={t("tasks:fields.scheduledAt")}
                value={formatAppointment(event.date)}
              />
              <DetailRow icon="location-outline" label={t("tasks:fields.place")} value={event.place} />
              <DetailRow icon="person-outline" label={t("events:postedBy")} value={event.createdByName} />
            </RowGroup>
            <QueryContent query={requestsQuery} isInline skeletonRowCount={1}>
              {(requests) => (
                <RequestSection
                  title={t("buddy:requests")}
                  requests={requests}
                  showsWorker={user.role !== "worker"}
                />
              )}
            </QueryContent>
          </ScrollBody>
        </Screen>
      )}
    </QueryGate>
  );
}
