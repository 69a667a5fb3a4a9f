import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { VIDEO_CATEGORIES } from "../../constants/duties";
import { useActivePair } from "../../hooks/useBuddyPairs";
import { useCurrentUser } from "../../hooks/useSession";
import { useStaffMembers } from "../../hooks/useUsers";
import { joinDetails } from "../../utils/text";
import ChoiceField from "../form/ChoiceField";
import DateTimeField from "../form/DateTimeField";
import SelectField from "../form/SelectField";
import TextField from "../form/TextField";

/** `workerId` is that of an existing task. A new task's workers are in the form's `workers` field. */
export default function TaskFields({ category, workerId }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const staffMembers = useStaffMembers().data ?? [user];
  const workers = useWatch({ name: "workers" });
  const pair = useActivePair(workers?.length === 1 ? workers[0].id : workerId);
  const assigneeOptions = [
    { value: "", label: t("tasks:unassigned") },
    ...staffMembers.map(({ id, displayName }) => ({ value: id, label: displayName })),
    ...(pair ? [{ value: pair.supporterId, label: joinDetails(pair.supporterName, t("buddy:title")) }] : []),
  ];
  return (
    <>
      <TextField name="title" label={t("tasks:fields.title")} />
      <DateTimeField name="scheduledAt" label={t("tasks:fields.scheduledAt")} />
      {VIDEO_CATEGORIES.includes(category) && (
        <ChoiceField
          name="guidanceFormat"
          label={t("tasks:fields.format")}
          options={["in_person", "video"].map((value) => ({ value, label: t(`tasks:formats.${value}`) }))}
        />
      )}
      {category === "transport" && (
        <ChoiceField
          name="transportDirection"
          label={t("tasks:fields.direction")}
          options={["arrival", "departure"].map((value) => ({
            value,
            label: t(`tasks:directions.${value}`),
          }))}
        />
      )}
      <TextField
        name="place"
        label={t("tasks:fields.place")}
        icon="location-outline"
        isOptional={category !== "transport"}
      />
      <SelectField name="assigneeId" label={t("tasks:fields.assignee")} options={assigneeOptions} />
      <TextField
        name="notes"
        multiline
        isOptional
        label={t("tasks:fields.notes")}
        hint={t("tasks:translationHint")}
      />
    </>
  );
}
