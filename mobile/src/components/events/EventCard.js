import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EVENT_KIND_STYLES } from "../../constants/community";
import { formatDateTime } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";
import RequestStatusTag from "../buddies/RequestStatusTag";
import SyncTag from "../outbox/SyncTag";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";
import Tag from "../ui/Tag";

/** `request` is the signed-in worker's request to attend, if they have made one. */
export default function EventCard({ event, request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderTag() {
    if (event.syncStatus) return <SyncTag record={event} />;
    if (event.isCancelled) return <Tag tone="danger" icon="close-circle" label={t("events:cancelled")} />;
    return request && <RequestStatusTag request={request} />;
  }

  return (
    <RowGroup>
      <ListRow
        {...EVENT_KIND_STYLES[event.kind]}
        title={event.title}
        subtitle={joinDetails(formatDateTime(event.date), event.place)}
        trailing={renderTag()}
        onPress={() => navigation.navigate("EventDetail", { eventId: event.id })}
      />
    </RowGroup>
  );
}
