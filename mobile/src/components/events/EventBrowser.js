import { useNavigation } from "@react-navigation/native";
import { endOfMonth } from "date-fns/endOfMonth";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EVENT_KIND_STYLES } from "../../constants/community";
import { tones } from "../../constants/theme";
import { useAccompanyRequests } from "../../hooks/useAccompanyRequests";
import { useEventsBetween, useUpcomingEvents } from "../../hooks/useEvents";
import { useCurrentUser } from "../../hooks/useSession";
import { findEventRequest, sortByDate } from "../../utils/buddies";
import { getJapanToday, toJapanDate } from "../../utils/dates";
import { formatDay } from "../../utils/formatDates";
import ListBody from "../layout/ListBody";
import Button from "../ui/Button";
import FilterBar from "../ui/FilterBar";
import MonthCalendar from "../ui/MonthCalendar";
import SectionHeading from "../ui/SectionHeading";
import StateMessage from "../ui/StateMessage";

import EventCard from "./EventCard";

function EventList({ query, header, emptyMessage }) {
  const user = useCurrentUser();
  const ownRequests = useAccompanyRequests(user.id, { enabled: user.role === "worker" }).data ?? [];
  return (
    <ListBody
      query={{ ...query, data: query.data && sortByDate(query.data) }}
      header={header}
      empty={<StateMessage icon="balloon" tone="exchange" message={emptyMessage} />}
      renderRecord={(event) => <EventCard event={event} request={findEventRequest(ownRequests, event)} />}
    />
  );
}

function UpcomingEvents({ kind, header }) {
  const { t } = useTranslation();
  return (
    <EventList
      query={useUpcomingEvents(kind)}
      header={header}
      emptyMessage={kind ? t("events:noResults") : t("events:empty")}
    />
  );
}

function EventCalendar({ kind, header, date, onSelectDate }) {
  const { t } = useTranslation();
  const lastDate = lightFormat(endOfMonth(parseISO(date)), "yyyy-MM-dd");
  const query = useEventsBetween(`${date.slice(0, 7)}-01`, lastDate, kind);
  const markers = Object.entries(EVENT_KIND_STYLES).map(([markerKind, { tone }]) => ({
    label: t(`events:kinds.${markerKind}`),
    color: tones[tone].color,
    dates: (query.data ?? [])
      .filter((event) => event.kind === markerKind)
      .map((event) => toJapanDate(event.date)),
  }));
  const listHeader = (
    <>
      {header}
      <MonthCalendar selectedDate={date} onSelectDate={onSelectDate} markers={markers} />
      <SectionHeading title={formatDay(date)} />
    </>
  );
  const dayEvents = query.data?.filter((event) => toJapanDate(event.date) === date);
  return (
    <EventList
      query={{ ...query, data: dayEvents }}
      header={listHeader}
      emptyMessage={t("events:noResults")}
    />
  );
}

/** The content of a Screen: upcoming events as a list or a calendar, filtered by kind. */
export default function EventBrowser({ header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const [kind, setKind] = useState("");
  // Null shows the list instead of the calendar.
  const [date, setDate] = useState(null);
  const kindOptions = [
    { value: "", label: t("events:allKinds") },
    ...Object.keys(EVENT_KIND_STYLES).map((value) => ({ value, label: t(`events:kinds.${value}`) })),
  ];

  const listHeader = (
    <>
      {header}
      {role !== "worker" && (
        <Button
          icon="add-circle"
          label={role === "staff" ? t("eventsOffice:new") : t("eventsOffice:propose")}
          onPress={() => navigation.navigate("EventForm", date ? { date } : undefined)}
        />
      )}
      <FilterBar options={kindOptions} value={kind} onChange={setKind} />
      <SectionHeading
        title={date ? t("events:calendar") : t("home:comingUp")}
        actionLabel={date ? t("events:list") : t("events:calendar")}
        onAction={() => setDate(date ? null : getJapanToday())}
      />
    </>
  );
  if (date) return <EventCalendar kind={kind} header={listHeader} date={date} onSelectDate={setDate} />;
  return <UpcomingEvents kind={kind} header={listHeader} />;
}
