import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ChoiceField from "../../components/form/ChoiceField";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import IconButton from "../../components/ui/IconButton";
import { CANDIDATE_STATUS_TAGS } from "../../constants/jobChange";
import { requestConfirmation, showSaveToast } from "../../hooks/useFeedback";
import { updateJobChangeCase, useJobChangeCase } from "../../hooks/useJobChangeCases";
import { useRecordForm, useSnapshot } from "../../hooks/useRecordForm";

function JobCandidateForm({ currentCase, employer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const jobChange = useSnapshot(currentCase);
  const candidate = jobChange.candidates.find((item) => item.employer === employer);
  const otherCandidates = jobChange.candidates.filter((item) => item !== candidate);

  const form = useRecordForm({
    schemaName: "JobCandidate",
    defaultValues: candidate ?? { employer: "", status: "contacted" },
    validate: (values) => ({
      employer:
        otherCandidates.some((item) => item.employer === values.employer) &&
        t("jobChangeOffice:candidate.duplicate"),
    }),
    onSave(values, formContext) {
      const candidates = candidate
        ? jobChange.candidates.map((item) => (item === candidate ? values : item))
        : [...otherCandidates, values];
      return updateJobChangeCase(jobChange, { candidates }, formContext);
    },
  });

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: employer,
      message: t("jobChangeOffice:candidate.removeMessage"),
      confirmLabel: t("jobChangeOffice:candidate.remove"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    showSaveToast(await updateJobChangeCase(jobChange, { candidates: otherCandidates }));
    await form.discardDraft();
    if (navigation.isFocused()) navigation.goBack();
  }

  const statusOptions = Object.entries(CANDIDATE_STATUS_TAGS).map(([value, { icon }]) => ({
    value,
    icon,
    label: t(`jobChange:candidates.statuses.${value}`),
  }));
  return (
    <FormScreen
      form={form}
      title={t("jobChangeOffice:candidate.title")}
      eyebrow={jobChange.workerName}
      headerAction={
        candidate && (
          <IconButton
            icon="trash-outline"
            label={t("jobChangeOffice:candidate.remove")}
            onPress={confirmRemoval}
          />
        )
      }
      audience={t("common:audience.workerAndStaff")}
    >
      <TextField name="employer" label={t("jobChangeOffice:candidate.employer")} autoCapitalize="words" />
      <ChoiceField name="status" label={t("jobChangeOffice:candidate.status")} options={statusOptions} />
    </FormScreen>
  );
}

/** Route params: `caseId`, and the `employer` to edit. */
export default function JobCandidateFormScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate
      skeletonShape="form"
      query={useJobChangeCase(route.params.caseId)}
      title={t("jobChangeOffice:candidate.title")}
    >
      {(jobChange) => <JobCandidateForm currentCase={jobChange} employer={route.params.employer} />}
    </QueryGate>
  );
}
