import pick from "lodash/pick";
import { useTranslation } from "react-i18next";

import ChoiceField from "../../components/form/ChoiceField";
import DateTimeField from "../../components/form/DateTimeField";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import { EVENT_KIND_STYLES } from "../../constants/community";
import { createEvent, updateEvent, useLocalEvent } from "../../hooks/useEvents";
import { useRecordForm, useSnapshot } from "../../hooks/useRecordForm";
import { useCurrentUser } from "../../hooks/useSession";
import { addDaysToDate, buildJapanDateTime, getJapanToday } from "../../utils/dates";

function EventForm({ currentEvent, date, title }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const event = useSnapshot(currentEvent);
  const blankValues = {
    title: "",
    kind: "festival",
    date: buildJapanDateTime(date ?? addDaysToDate(getJapanToday(), 7), "10:00"),
    place: "",
    description: "",
  };
  const form = useRecordForm({
    schemaName: "EventCreate",
    defaultValues: event ? pick(event, Object.keys(blankValues)) : blankValues,
    onSave: (values, formContext) =>
      event ? updateEvent(event, values, formContext) : createEvent(user, values, formContext),
  });
  const kindOptions = Object.entries(EVENT_KIND_STYLES).map(([value, { icon }]) => ({
    value,
    icon,
    label: t(`events:kinds.${value}`),
  }));

  return (
    <FormScreen form={form} title={title} audience={t(`eventsOffice:audience.${user.role}`)}>
      <TextField name="title" label={t("eventsOffice:name")} />
      <ChoiceField name="kind" label={t("eventsOffice:kind")} options={kindOptions} />
      <DateTimeField name="date" label={t("tasks:fields.scheduledAt")} />
      <TextField name="place" icon="location-outline" label={t("tasks:fields.place")} />
      <TextField
        name="description"
        multiline
        isOptional
        label={t("buddy:details")}
        hint={t("eventsOffice:descriptionHint")}
      />
    </FormScreen>
  );
}

export default function EventFormScreen({ route }) {
  const { t } = useTranslation();
  const { eventId, date } = route.params ?? {};
  const createTitle = useCurrentUser().role === "staff" ? t("eventsOffice:new") : t("eventsOffice:propose");
  const title = eventId ? t("eventsOffice:edit") : createTitle;
  return (
    <QueryGate skeletonShape="form" query={useLocalEvent(eventId)} title={title}>
      {(event) => <EventForm currentEvent={event} date={date} title={title} />}
    </QueryGate>
  );
}
