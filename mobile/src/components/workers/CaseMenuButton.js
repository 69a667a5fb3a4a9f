import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { requestConfirmation, showSaveToast } from "../../hooks/useFeedback";
import { resumeSupport } from "../../hooks/useWorkerLifecycle";
import MenuButton from "../layout/MenuButton";

export default function CaseMenuButton({ worker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDeparted = worker.employmentStatus === "departed";
  const buildItem = (routeName, icon, label, params = { workerId: worker.id }) => ({
    icon,
    label,
    onPress: () => navigation.navigate(routeName, params),
  });

  async function confirmResumption() {
    const title = t("lifecycleOffice:resume.title");
    const isConfirmed = await requestConfirmation({
      title,
      message: t("lifecycleOffice:resume.consequence"),
      confirmLabel: title,
    });
    if (isConfirmed) showSaveToast(await resumeSupport(worker));
  }

  const items = [
    buildItem("Thread", "people", t("chatOffice:openCaseThread"), { caseWorkerId: worker.id }),
    worker.isActive &&
      buildItem("Thread", "lock-closed", t("chatOffice:openDirectThread"), { userId: worker.id }),
    buildItem("BuddyPairing", "heart", t("buddy:title")),
    buildItem("WorkerDetails", "id-card", t("workersOffice:details")),
    buildItem("WorkerForm", "create", t("workersOffice:form.editTitle")),
    worker.isActive && buildItem("WorkerInvite", "qr-code", t("workersOffice:invite.title")),
    worker.employmentStatus === "pre_entry" &&
      buildItem("ArrivalConfirmation", "airplane", t("lifecycleOffice:arrival.title")),
    buildItem("StaffAssignment", "swap-horizontal", t("lifecycleOffice:assignment.title")),
    isDeparted
      ? { icon: "refresh", label: t("lifecycleOffice:resume.title"), onPress: confirmResumption }
      : { ...buildItem("EndSupport", "exit", t("lifecycleOffice:end.title")), tone: "danger" },
  ];
  return <MenuButton title={worker.displayName} items={items} />;
}
