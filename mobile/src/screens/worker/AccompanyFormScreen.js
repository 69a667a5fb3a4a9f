import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import NoBuddyMessage from "../../components/buddies/NoBuddyMessage";
import ChoiceField from "../../components/form/ChoiceField";
import DateTimeField from "../../components/form/DateTimeField";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import StateScreen from "../../components/layout/StateScreen";
import { PURPOSE_ICONS } from "../../constants/community";
import { createAccompanyRequest } from "../../hooks/useAccompanyRequests";
import { useBuddyPairs } from "../../hooks/useBuddyPairs";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useCurrentUser } from "../../hooks/useSession";
import { listActivePairs } from "../../utils/buddies";
import { getNow } from "../../utils/clock";
import { addDaysToDate, buildJapanDateTime, getJapanToday, toTimestamp } from "../../utils/dates";

function AccompanyForm({ pair }) {
  const { t } = useTranslation();
  const form = useRecordForm({
    schemaName: "AccompanyRequestCreate",
    defaultValues: {
      // An empty purposeKey selects no option, whereas null selects "other".
      purposeKey: "",
      purpose: "",
      date: buildJapanDateTime(addDaysToDate(getJapanToday(), 2), "10:00"),
      meetingPoint: "",
    },
    getRequiredFields: ({ purposeKey }) => ["date", "meetingPoint", ...(purposeKey ? [] : ["purpose"])],
    validate: ({ date }) => ({
      date: toTimestamp(date) < getNow().getTime() && t("domain:errors.date_already_passed"),
    }),
    onSave: (values, formContext) => createAccompanyRequest(pair, values, formContext),
  });
  const hasPurposeKey = Boolean(useWatch({ control: form.control, name: "purposeKey" }));
  const purposeOptions = [
    ...Object.entries(PURPOSE_ICONS).map(([value, icon]) => ({
      value,
      icon,
      label: t(`buddy:purposes.${value}`),
    })),
    { value: null, label: t("domain:consultationTopics.other") },
  ];

  return (
    <FormScreen
      form={form}
      title={t("buddy:askAccompaniment")}
      eyebrow={pair.supporterName}
      audience={t("buddy:audience")}
      submitLabel={t("help:send")}
    >
      <ChoiceField name="purposeKey" label={t("buddy:purpose")} options={purposeOptions} />
      <TextField name="purpose" label={t("buddy:details")} isOptional={hasPurposeKey} />
      <DateTimeField name="date" label={t("tasks:fields.scheduledAt")} />
      <TextField name="meetingPoint" icon="location-outline" label={t("buddy:meetingPoint")} />
    </FormScreen>
  );
}

export default function AccompanyFormScreen() {
  const { t } = useTranslation();
  const title = t("buddy:askAccompaniment");

  function renderForm(pairs) {
    const [pair] = listActivePairs(pairs);
    if (pair) return <AccompanyForm pair={pair} />;
    return (
      <StateScreen title={title}>
        <NoBuddyMessage pairs={pairs} />
      </StateScreen>
    );
  }

  return (
    <QueryGate skeletonShape="form" query={useBuddyPairs(useCurrentUser().id)} title={title}>
      {renderForm}
    </QueryGate>
  );
}
