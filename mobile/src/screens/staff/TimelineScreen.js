import { useTranslation } from "react-i18next";

import ListBody from "../../components/layout/ListBody";
import Screen from "../../components/layout/Screen";
import TimelineEntry from "../../components/records/TimelineEntry";
import StateMessage from "../../components/ui/StateMessage";
import { useAuditEvents } from "../../hooks/useInspection";
import { useCurrentUser } from "../../hooks/useSession";
import { useWorker } from "../../hooks/useWorkers";
import { toJapanDate } from "../../utils/dates";

/** Route params: `workerId`, or none for the events of the organisation itself. */
export default function TimelineScreen({ route }) {
  const { t } = useTranslation();
  const workerId = route.params?.workerId;
  const user = useCurrentUser();
  const worker = useWorker(workerId).data;
  const query = useAuditEvents(workerId);

  function renderEvent(event, index) {
    const isOnSameDay = (otherEvent) =>
      otherEvent && toJapanDate(otherEvent.createdAt) === toJapanDate(event.createdAt);
    return (
      <TimelineEntry
        event={event}
        startsDay={!isOnSameDay(query.data[index - 1])}
        endsDay={!isOnSameDay(query.data[index + 1])}
      />
    );
  }

  return (
    <Screen title={t("recordsOffice:timeline.title")} eyebrow={workerId ? worker?.displayName : user.orgName}>
      <ListBody
        query={query}
        empty={<StateMessage icon="time" message={t("recordsOffice:timeline.empty")} />}
        renderRecord={renderEvent}
      />
    </Screen>
  );
}
