import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { usePairsByStatus } from "../../hooks/useBuddyPairs";
import { formatDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";
import ListBody from "../layout/ListBody";
import Avatar from "../ui/Avatar";
import Button from "../ui/Button";
import FilterBar from "../ui/FilterBar";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";
import StateMessage from "../ui/StateMessage";

const STATUSES = ["active", "requested", "ended"];

export default function StaffPairList({ header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState("active");

  const listHeader = (
    <>
      {header}
      <Button
        icon="person-add"
        label={t("buddyOffice:pairing.new")}
        onPress={() => navigation.navigate("BuddyCandidates")}
      />
      <FilterBar
        options={STATUSES.map((value) => ({ value, label: t(`buddyOffice:pairStatuses.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  const renderPair = (pair) => (
    <RowGroup>
      <ListRow
        leading={<Avatar name={pair.workerName} userId={pair.workerId} />}
        title={pair.workerName}
        subtitle={joinDetails(
          pair.supporterName,
          formatDate(pair.endedAt ?? pair.startedAt ?? pair.createdAt),
        )}
        onPress={() => navigation.navigate("BuddyPairing", { workerId: pair.workerId })}
      />
    </RowGroup>
  );
  return (
    <ListBody
      query={usePairsByStatus(status)}
      header={listHeader}
      empty={<StateMessage icon="heart" message={t(`buddyOffice:pairing.empty.${status}`)} />}
      renderRecord={renderPair}
    />
  );
}
