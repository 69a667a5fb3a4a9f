import { useState } from "react";
import { useTranslation } from "react-i18next";

import ComplaintCard from "../../components/buddies/ComplaintCard";
import ListBody from "../../components/layout/ListBody";
import Screen from "../../components/layout/Screen";
import SegmentedControl from "../../components/ui/SegmentedControl";
import StateMessage from "../../components/ui/StateMessage";
import { useBuddyComplaints } from "../../hooks/useBuddyComplaints";

export default function BuddyComplaintsScreen({ navigation }) {
  const { t } = useTranslation();
  const [isReviewed, setIsReviewed] = useState(false);
  const options = [
    { value: false, label: t("helpOffice:complaints.unreviewed") },
    { value: true, label: t("helpOffice:complaints.reviewed") },
  ];
  return (
    <Screen title={t("helpOffice:complaints.title")}>
      <ListBody
        query={useBuddyComplaints(isReviewed)}
        header={<SegmentedControl options={options} value={isReviewed} onChange={setIsReviewed} />}
        empty={
          isReviewed ? (
            <StateMessage icon="flag" tone="neutral" message={t("helpOffice:complaints.noneReviewed")} />
          ) : (
            <StateMessage
              icon="checkmark-done"
              tone="success"
              title={t("helpOffice:complaints.noneWaiting")}
            />
          )
        }
        renderRecord={(complaint) => (
          <ComplaintCard
            complaint={complaint}
            onPress={() => navigation.navigate("BuddyComplaint", { complaintId: complaint.id })}
          />
        )}
      />
    </Screen>
  );
}
