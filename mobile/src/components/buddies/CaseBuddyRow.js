import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useBuddyPairs } from "../../hooks/useBuddyPairs";
import { listActivePairs } from "../../utils/buddies";
import { joinDetails } from "../../utils/text";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";

/** Names a worker's buddy on their case, and opens the pairing. */
export default function CaseBuddyRow({ workerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pairs = useBuddyPairs(workerId).data;
  const [pair] = listActivePairs(pairs);
  return (
    <RowGroup>
      <ListRow
        isCompact
        icon="heart"
        tone="exchange"
        title={joinDetails(t("buddy:title"), pairs && (pair?.supporterName ?? t("buddyOffice:pairing.none")))}
        onPress={() => navigation.navigate("BuddyPairing", { workerId })}
      />
    </RowGroup>
  );
}
