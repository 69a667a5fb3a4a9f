import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { requestEventAccompaniment } from "../../hooks/useAccompanyRequests";
import { useBuddyPairs } from "../../hooks/useBuddyPairs";
import { requestConfirmation } from "../../hooks/useFeedback";
import { useCurrentUser } from "../../hooks/useSession";
import { listActivePairs } from "../../utils/buddies";
import { formatFullDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";
import Button from "../ui/Button";

/** Sends the worker's buddy one request, or offers to ask staff if they have no buddy. */
export default function AttendEventButton({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pairsQuery = useBuddyPairs(useCurrentUser().id);

  async function offerHelpRequest() {
    const isConfirmed = await requestConfirmation({
      title: t("buddy:none.title"),
      message: t("events:askStaff.message"),
      confirmLabel: t("events:askStaff.action"),
    });
    const message = joinDetails(event.title, formatFullDate(event.date));
    if (isConfirmed) navigation.navigate("HelpForm", { topic: "other", statementKey: "event", message });
  }

  function attendEvent() {
    if (!pairsQuery.data) throw pairsQuery.error;
    const [pair] = listActivePairs(pairsQuery.data);
    return pair ? requestEventAccompaniment(pair, event) : offerHelpRequest();
  }

  return (
    <Button
      variant="success"
      icon="hand-right"
      label={t("events:attend")}
      disabled={!pairsQuery.data && !pairsQuery.error}
      onPress={attendEvent}
    />
  );
}
