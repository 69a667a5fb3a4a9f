import pick from "lodash/pick";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import ChoiceField from "../../components/form/ChoiceField";
import DateField from "../../components/form/DateField";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import BreachFields from "../../components/meetings/BreachFields";
import Notice from "../../components/ui/Notice";
import { combineQueries } from "../../hooks/useCachedQuery";
import { useMeeting } from "../../hooks/useMeetings";
import { useRecordForm, useSnapshot } from "../../hooks/useRecordForm";
import { saveViolationReport, useViolationReport } from "../../hooks/useViolationReports";
import {
  clearHiddenBreachFields,
  EMPTY_BREACH_VALUES,
  listRequiredBreachFields,
} from "../../utils/breachForm";
import { getJapanToday } from "../../utils/dates";
import { summarizeIssues } from "../../utils/interviews";
import { getMeetingState } from "../../utils/meetings";

function ViolationReportForm({ meeting, currentReport }) {
  const { t } = useTranslation();
  const report = useSnapshot(currentReport);
  const form = useRecordForm({
    schemaName: "ViolationReportCreate",
    defaultValues: {
      authority: report?.authority ?? "",
      summary: report?.summary ?? summarizeIssues(meeting),
      state: report ? getMeetingState({ issuesFound: true, report }) : "draft",
      filedAt: report?.filedAt ?? getJapanToday(),
      noReportReason: report?.noReportReason ?? "",
      ...EMPTY_BREACH_VALUES,
      ...pick(report, Object.keys(EMPTY_BREACH_VALUES)),
    },
    getRequiredFields: (values) => [
      ...listRequiredBreachFields(values),
      ...(values.state === "no_report_needed" ? ["noReportReason"] : []),
    ],
    onSave({ state, filedAt, noReportReason, ...values }, formContext) {
      const stateValues = {
        status: state === "filed" ? "filed" : "draft",
        filedAt: state === "filed" ? filedAt : null,
        noReportReason: state === "no_report_needed" ? noReportReason : "",
      };
      return saveViolationReport(
        { meeting, report },
        { ...clearHiddenBreachFields(values), ...stateValues },
        formContext,
      );
    },
  });
  const state = useWatch({ control: form.control, name: "state" });
  const stateOptions = ["draft", "filed", "no_report_needed"].map((value) => ({
    value,
    label: t(`meetings:report.states.${value}`),
  }));

  return (
    <FormScreen
      form={form}
      title={t("meetings:report.title")}
      eyebrow={meeting.workerName}
      audience={t("meetings:report.audience")}
      submitLabel={t("meetings:report.save")}
    >
      {!report && <Notice tone="warning" message={t("meetings:staysOpen")} />}
      <TextField
        name="authority"
        label={t("meetings:report.authority")}
        hint={t("meetings:report.authorityHint")}
        suggestions={[t("meetings:report.labourOffice"), t("meetings:report.immigrationBureau")]}
      />
      <TextField name="summary" multiline label={t("meetings:fields.summary")} />
      {report?.status !== "filed" && (
        <ChoiceField
          name="state"
          label={t("meetings:report.status")}
          options={stateOptions}
          hint={state === "draft" && t("meetings:report.draftHint")}
        />
      )}
      {state === "filed" && <DateField name="filedAt" label={t("meetings:report.filedAt")} />}
      {state === "no_report_needed" && (
        <TextField name="noReportReason" multiline label={t("meetings:report.noReportReason")} />
      )}
      <BreachFields />
    </FormScreen>
  );
}

/** Route params: `meetingId`, and `reportId` to edit its report. */
export default function ViolationReportScreen({ route }) {
  const { t } = useTranslation();
  const { meetingId, reportId } = route.params;
  const query = combineQueries([useMeeting(meetingId), useViolationReport(reportId)], (meeting, report) => ({
    meeting,
    report,
  }));
  return (
    <QueryGate skeletonShape="form" query={query} title={t("meetings:report.title")}>
      {({ meeting, report }) => <ViolationReportForm meeting={meeting} currentReport={report} />}
    </QueryGate>
  );
}
