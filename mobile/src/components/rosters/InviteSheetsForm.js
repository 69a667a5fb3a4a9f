import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { createInviteSheets } from "../../hooks/useInviteSheets";
import { useRequestForm } from "../../hooks/useRequestForm";
import ChoiceField from "../form/ChoiceField";
import FormScreen from "../form/FormScreen";
import ListRow from "../ui/ListRow";
import Notice from "../ui/Notice";
import RowGroup from "../ui/RowGroup";
import WorkerPickerField from "../workers/WorkerPickerField";

export default function InviteSheetsForm({ counts, onCreated }) {
  const { t } = useTranslation();
  const form = useRequestForm({
    defaultValues: { scope: counts.uninvited > 0 ? "uninvited" : "selected", workers: [] },
    validate: (values) => ({
      workers: values.scope === "selected" && values.workers.length === 0 && t("domain:validation.missing"),
    }),
    async onSubmit(values) {
      const workerIds = values.workers.map((worker) => worker.id);
      onCreated(await createInviteSheets({ scope: values.scope, workerIds }));
    },
  });
  const scope = useWatch({ control: form.control, name: "scope" });
  const totalByScope = { uninvited: counts.uninvited, not_signed_in: counts.notSignedIn, selected: null };
  const scopeOptions = Object.entries(totalByScope)
    .filter(([, total]) => total !== 0)
    .map(([value, total]) => ({ value, label: t(`inviteSheetsOffice:scopes.${value}`, { total }) }));

  return (
    <FormScreen
      form={form}
      title={t("inviteSheetsOffice:title")}
      audience={t("inviteSheetsOffice:audience")}
      submitLabel={t("inviteSheetsOffice:create")}
    >
      <RowGroup>
        <ListRow
          icon="qr-code"
          title={t("inviteSheetsOffice:intro.title")}
          subtitle={t("inviteSheetsOffice:intro.message")}
        />
      </RowGroup>
      <ChoiceField name="scope" label={t("inviteSheetsOffice:recipients")} options={scopeOptions} />
      {scope === "selected" && (
        <WorkerPickerField
          name="workers"
          label={t("workersOffice:title")}
          hint={t("inviteSheetsOffice:selectedHint")}
        />
      )}
      {scope !== "uninvited" && <Notice tone="warning" message={t("inviteSheetsOffice:replacesCodes")} />}
      {totalByScope[scope] > counts.maxSheetCount && (
        <Notice message={t("inviteSheetsOffice:batchLimit", { limit: counts.maxSheetCount })} />
      )}
    </FormScreen>
  );
}
