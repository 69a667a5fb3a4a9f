import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { requestConfirmation, showMenu, showSaveToast } from "../../hooks/useFeedback";
import { updateJobChangeCase } from "../../hooks/useJobChangeCases";
import { useWorker } from "../../hooks/useWorkers";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";

export default function JobChangeActions({ jobChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: caseId, workerId } = jobChange;
  const { data: worker } = useWorker(workerId);

  const changeStatus = async (status) => showSaveToast(await updateJobChangeCase(jobChange, { status }));

  async function recordPlacement() {
    await changeStatus("placed");
    if (worker?.employmentStatus === "departed") return;
    const shouldEndSupport = await requestConfirmation({
      title: t("jobChangeOffice:endSupport.title"),
      message: t("jobChangeOffice:endSupport.message"),
      confirmLabel: t("jobChangeOffice:endSupport.action"),
    });
    if (shouldEndSupport) navigation.navigate("EndSupport", { workerId, reason: "placed_elsewhere" });
  }

  const chooseOutcome = () =>
    showMenu({
      title: t("jobChangeOffice:close.title"),
      items: [
        {
          label: t("jobChange:statuses.placed"),
          icon: "checkmark-circle",
          tone: "success",
          onPress: recordPlacement,
        },
        {
          label: t("jobChangeOffice:close.withoutJob"),
          icon: "archive",
          onPress: () => changeStatus("closed"),
        },
      ],
    });

  if (jobChange.status !== "open") {
    return (
      <Button variant="outline" label={t("jobChangeOffice:reopen")} onPress={() => changeStatus("open")} />
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="tonal"
        label={t("common:edit")}
        onPress={() => navigation.navigate("JobChangeForm", { workerId, caseId })}
      />
      <Button variant="outline" label={t("jobChangeOffice:close.action")} onPress={chooseOutcome} />
    </ButtonRow>
  );
}
