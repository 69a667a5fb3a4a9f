import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import DeadlineDetails from "../../components/deadlines/DeadlineDetails";
import DateField from "../../components/form/DateField";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import Button from "../../components/ui/Button";
import DetailRow from "../../components/ui/DetailRow";
import RowGroup from "../../components/ui/RowGroup";
import { updateDeadline, useDeadline } from "../../hooks/useDeadlines";
import { showSaveToast } from "../../hooks/useFeedback";
import { useRecordForm, useSnapshot } from "../../hooks/useRecordForm";
import { getJapanToday } from "../../utils/dates";
import { getFutureDateError } from "../../utils/formRules";

function OpenDeadlineForm({ deadline }) {
  const { t } = useTranslation();
  const snapshot = useSnapshot(deadline);
  const form = useRecordForm({
    schemaName: "DeadlineUpdate",
    defaultValues: { closedOn: getJapanToday(), note: snapshot.note },
    getRequiredFields: () => ["closedOn"],
    validate: ({ closedOn }) => ({ closedOn: getFutureDateError(closedOn) }),
    onSave: (values, formContext) => updateDeadline(snapshot, values, formContext),
  });
  return (
    <FormScreen
      form={form}
      title={t("deadlinesOffice:deadline")}
      submitLabel={t("deadlinesOffice:close")}
      audience={t("common:audience.staff")}
    >
      <DeadlineDetails deadline={deadline} />
      <DateField name="closedOn" label={t("deadlinesOffice:fields.closedOn")} />
      <TextField
        name="note"
        multiline
        isOptional
        label={t("deadlinesOffice:fields.note")}
        hint={t("deadlinesOffice:noteHint")}
      />
    </FormScreen>
  );
}

function ClosedDeadlineView({ deadline }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function reopenDeadline() {
    showSaveToast(await updateDeadline(deadline, { closedOn: null }));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={t("deadlinesOffice:deadline")}
      footer={
        <Button
          variant="tonal"
          icon="arrow-undo"
          label={t("deadlinesOffice:reopen")}
          onPress={reopenDeadline}
        />
      }
    >
      <ScrollBody isRefreshable>
        <DeadlineDetails deadline={deadline} />
        <RowGroup>
          <DetailRow label={t("deadlinesOffice:fields.closedBy")} value={deadline.closedByName} />
          <DetailRow label={t("deadlinesOffice:fields.note")} value={deadline.note} />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

function DeadlineContent({ deadline }) {
  // A save changes `closedOn` before the server responds, and the form must stay mounted to show a rejection.
  const wasClosed = useSnapshot(Boolean(deadline.closedOn));
  return wasClosed ? <ClosedDeadlineView deadline={deadline} /> : <OpenDeadlineForm deadline={deadline} />;
}

export default function DeadlineScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate
      skeletonShape="form"
      query={useDeadline(route.params.deadlineId)}
      title={t("deadlinesOffice:deadline")}
    >
      {(deadline) => <DeadlineContent key={deadline.id} deadline={deadline} />}
    </QueryGate>
  );
}
