import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { BREACH_ACTIONS, listActionFields } from "../../utils/breachForm";
import CheckboxField from "../form/CheckboxField";
import ChoiceField from "../form/ChoiceField";
import DateField from "../form/DateField";
import TextField from "../form/TextField";
import Card from "../ui/Card";

const ACTION_STATUSES = ["done", "not_done", "unnecessary"];

export default function BreachFields() {
  const { t } = useTranslation();
  const values = useWatch();
  const statusOptions = ACTION_STATUSES.map((value) => ({
    value,
    label: t(`domain:breachActionStatuses.${value}`),
  }));

  function renderActionField(name) {
    if (name.endsWith("Reason")) return <TextField key={name} name={name} label={t("common:reason")} />;
    const FieldComponent = name.endsWith("Date") ? DateField : TextField;
    return <FieldComponent key={name} name={name} label={t(`interviewsOffice:breach.fields.${name}`)} />;
  }

  return (
    <>
      <CheckboxField
        name="isBreach"
        label={t("interviewsOffice:breach.title")}
        description={t("interviewsOffice:breach.hint")}
      />
      {values.isBreach && <DateField name="breachDate" label={t("interviewsOffice:breach.date")} />}
      {values.isBreach &&
        BREACH_ACTIONS.map((action) => (
          <Card key={action} testID={`breach-${action}`}>
            <ChoiceField
              name={`${action}Status`}
              label={t(`interviewsOffice:breach.actions.${action}`)}
              options={statusOptions}
            />
            {listActionFields(values, action).map(renderActionField)}
          </Card>
        ))}
    </>
  );
}
