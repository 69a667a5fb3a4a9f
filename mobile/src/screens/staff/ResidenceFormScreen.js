import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ChoiceField from "../../components/form/ChoiceField";
import DateField from "../../components/form/DateField";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import { showToast } from "../../hooks/useFeedback";
import { useSnapshot } from "../../hooks/useRecordForm";
import { useRequestForm } from "../../hooks/useRequestForm";
import { updateResidenceRecord, useResidenceRecord } from "../../hooks/useResidenceRecord";
import { useWorker } from "../../hooks/useWorkers";

const SEXES = ["male", "female"];

function ResidenceForm({ currentRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const record = useSnapshot(currentRecord);
  const { workerId, maskedCardNumber, ...savedValues } = record;
  const worker = useWorker(workerId).data;
  const form = useRequestForm({
    schemaName: "ResidenceRecordUpdate",
    defaultValues: { ...savedValues, cardNumber: "" },
    async onSubmit(values) {
      await updateResidenceRecord(record, values);
      showToast(t("common:saved"));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t("recordsOffice:residence.title")}
      eyebrow={worker?.displayName}
      audience={t("recordsOffice:residence.audience")}
    >
      <TextField
        name="cardName"
        label={t("recordsOffice:residence.cardName")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField name="birthDate" label={t("recordsOffice:residence.birthDate")} />
      <ChoiceField
        name="sex"
        label={t("recordsOffice:residence.sex")}
        options={SEXES.map((value) => ({ value, label: t(`recordsOffice:residence.sexes.${value}`) }))}
      />
      <TextField
        name="cardNumber"
        label={t("recordsOffice:residence.cardNumber")}
        hint={
          maskedCardNumber
            ? t("recordsOffice:residence.replaceHint", { maskedCardNumber })
            : t("recordsOffice:residence.cardNumberHint")
        }
        isOptional
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        importantForAutofill="no"
      />
      <DateField name="cardExpiryDate" label={t("recordsOffice:residence.cardExpiryDate")} isOptional />
    </FormScreen>
  );
}

export default function ResidenceFormScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate
      skeletonShape="form"
      query={useResidenceRecord(route.params.workerId)}
      title={t("recordsOffice:residence.title")}
    >
      {(record) => <ResidenceForm currentRecord={record} />}
    </QueryGate>
  );
}
