import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import {
  acceptAccompanyRequest,
  cancelAccompanyRequest,
  declineAccompanyRequest,
} from "../../hooks/useAccompanyRequests";
import { useCurrentUser } from "../../hooks/useSession";
import { isAwaitingVisitLog } from "../../utils/buddies";
import Button from "../ui/Button";

import ResponseButtons from "./ResponseButtons";

/** What the signed-in user can do with an open accompaniment request. */
export default function RequestActions({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSupporter = useCurrentUser().role === "supporter";

  if (isSupporter && request.status === "pending") {
    return (
      <ResponseButtons
        onAccept={() => acceptAccompanyRequest(request)}
        onDecline={() => declineAccompanyRequest(request)}
      />
    );
  }
  return (
    <>
      {isSupporter && isAwaitingVisitLog(request) && (
        <Button
          icon="create"
          label={t("buddyOffice:visit.log")}
          onPress={() =>
            navigation.navigate("VisitLogForm", { requestId: request.id, workerId: request.workerId })
          }
        />
      )}
      <Button
        variant="dangerTonal"
        label={t("buddy:cancel.action")}
        onPress={() => cancelAccompanyRequest(request)}
      />
    </>
  );
}
