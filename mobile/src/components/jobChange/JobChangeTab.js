import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useJobChangeCases } from "../../hooks/useJobChangeCases";
import Button from "../ui/Button";
import QueryContent from "../ui/QueryContent";
import StateMessage from "../ui/StateMessage";

import JobChangeCases from "./JobChangeCases";

export default function JobChangeTab({ worker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openForm = () => navigation.navigate("JobChangeForm", { workerId: worker.id });

  function renderCases(cases) {
    const canOpenCase =
      worker.employmentStatus !== "departed" && cases.every(({ status }) => status !== "open");
    if (cases.length === 0) {
      return (
        <StateMessage
          icon="briefcase"
          tone="job_change"
          message={t("jobChangeOffice:empty")}
          actionLabel={t("jobChangeOffice:open")}
          onAction={canOpenCase ? openForm : undefined}
        />
      );
    }
    return (
      <>
        {canOpenCase && (
          <Button variant="tonal" icon="add" label={t("jobChangeOffice:open")} onPress={openForm} />
        )}
        <JobChangeCases cases={cases} />
      </>
    );
  }

  return <QueryContent query={useJobChangeCases(worker.id)}>{renderCases}</QueryContent>;
}
