import pick from "lodash/pick";
import uniqBy from "lodash/uniqBy";
import { useTranslation } from "react-i18next";

import SittingsField from "../../components/briefings/SittingsField";
import TopicsField from "../../components/briefings/TopicsField";
import FormScreen from "../../components/form/FormScreen";
import SelectField from "../../components/form/SelectField";
import LanguageFields from "../../components/interviews/LanguageFields";
import QueryGate from "../../components/layout/QueryGate";
import { saveBriefing, useTaskBriefing } from "../../hooks/useBriefings";
import { combineQueries } from "../../hooks/useCachedQuery";
import { useRecordForm, useSnapshot } from "../../hooks/useRecordForm";
import { useCurrentUser } from "../../hooks/useSession";
import { useTask } from "../../hooks/useTasks";
import { useStaffMembers } from "../../hooks/useUsers";
import { useWorker } from "../../hooks/useWorkers";
import { findSittingError, sortSittings } from "../../utils/briefings";
import { toJapanDate, toJapanTime } from "../../utils/dates";

function BriefingForm({ task, worker, currentBriefing }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const briefing = useSnapshot(currentBriefing);
  // The stored explainer stays selectable after leaving the organisation.
  const storedExplainers = briefing
    ? [{ id: briefing.explainerId, displayName: briefing.explainerName }]
    : [];
  const explainers = uniqBy([...(useStaffMembers().data ?? []), user, ...storedExplainers], "id");
  const newValues = {
    topics: [],
    sittings: [{ date: toJapanDate(task.scheduledAt), start: toJapanTime(task.scheduledAt), end: null }],
    language: worker.language,
    interpreterName: "",
    explainerId: user.id,
  };
  const form = useRecordForm({
    schemaName: "BriefingCreate",
    defaultValues: briefing ? pick(briefing, Object.keys(newValues)) : newValues,
    validate({ sittings }) {
      const error = findSittingError(sittings);
      return { sittings: error && t(`briefingsOffice:sittingErrors.${error}`) };
    },
    onSave(values, formContext) {
      const explainerName = explainers.find(({ id }) => id === values.explainerId)?.displayName;
      return saveBriefing(
        { task, briefing },
        { ...values, sittings: sortSittings(values.sittings), explainerName },
        formContext,
      );
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(`briefings:titles.${task.category}`)}
      eyebrow={worker.displayName}
      audience={t("common:audience.workerAndStaff")}
    >
      <SittingsField name="sittings" kind={task.category} />
      <TopicsField name="topics" kind={task.category} language={worker.language} />
      <SelectField
        name="explainerId"
        label={t("briefings:explainer")}
        options={explainers.map(({ id, displayName }) => ({ value: id, label: displayName }))}
      />
      <LanguageFields hint={t("interviewsOffice:languageHint")} />
    </FormScreen>
  );
}

/** Route params: `workerId` and `taskId`. */
export default function BriefingFormScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = combineQueries(
    [useTask(params.taskId), useWorker(params.workerId), useTaskBriefing(params)],
    (task, worker, currentBriefing) => ({ task, worker, currentBriefing }),
  );
  return (
    <QueryGate skeletonShape="form" query={query} title={t("briefingsOffice:create")}>
      {(records) => <BriefingForm {...records} />}
    </QueryGate>
  );
}
