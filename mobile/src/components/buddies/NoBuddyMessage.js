import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useCurrentUser } from "../../hooks/useSession";
import { useWorker } from "../../hooks/useWorkers";
import StateMessage from "../ui/StateMessage";

export default function NoBuddyMessage({ pairs }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const worker = useWorker(useCurrentUser().id).data;
  if (worker?.supportEndedOn) return <StateMessage icon="flag" message={t("home:supportEnded")} />;
  if (pairs.some((pair) => pair.status === "requested"))
    return <StateMessage icon="hourglass" message={t("buddy:none.waiting")} />;
  return (
    <StateMessage
      icon="heart"
      title={t("buddy:none.title")}
      message={t("buddy:none.message")}
      actionLabel={t("buddy:none.action")}
      onAction={() => navigation.navigate("HelpForm", { topic: "other", statementKey: "buddy" })}
    />
  );
}
