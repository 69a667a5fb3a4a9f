import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { closePairProposal, endBuddyPair } from "../../hooks/useBuddyPairs";
import { describeSupporter } from "../../utils/buddies";
import ListRow from "../ui/ListRow";
import ContactCard from "../users/ContactCard";

import PairStatusTag from "./PairStatusTag";

/** A requested or active pair, with what staff can do about it. */
export default function StaffPairCard({ pair }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isActive = pair.status === "active";
  return (
    <ContactCard
      person={{ id: pair.supporterId, displayName: pair.supporterName, phone: pair.supporterPhone }}
      subtitle={describeSupporter(pair.supporterArea, pair.supporterLanguages)}
      trailing={<PairStatusTag status={pair.status} />}
    >
      {isActive && (
        <ListRow
          isCompact
          icon="chatbubbles"
          title={t("buddy:chat")}
          onPress={() => navigation.navigate("Thread", { userId: pair.supporterId })}
        />
      )}
      <ListRow
        isCompact
        icon="heart-dislike"
        tone="danger"
        title={isActive ? t("buddy:end.action") : t("buddyOffice:pairing.withdraw")}
        trailing={null}
        onPress={() => (isActive ? endBuddyPair(pair) : closePairProposal(pair))}
      />
    </ContactCard>
  );
}
