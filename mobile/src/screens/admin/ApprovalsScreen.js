import { useState } from "react";
import { useTranslation } from "react-i18next";

import ComplaintNotice from "../../components/buddies/ComplaintNotice";
import ListBody from "../../components/layout/ListBody";
import Screen from "../../components/layout/Screen";
import ApprovalCard from "../../components/supporters/ApprovalCard";
import FilterBar from "../../components/ui/FilterBar";
import StateMessage from "../../components/ui/StateMessage";
import { useSupporters } from "../../hooks/useSupporters";

const STATUSES = ["pending", "approved", "rejected", "revoked"];

export default function ApprovalsScreen({ navigation }) {
  const { t } = useTranslation();
  const [approvalStatus, setApprovalStatus] = useState("pending");
  const query = useSupporters({ approvalStatus });

  const header = (
    <>
      <ComplaintNotice />
      <FilterBar
        options={STATUSES.map((value) => ({ value, label: t(`supportersOffice:statuses.${value}`) }))}
        value={approvalStatus}
        onChange={setApprovalStatus}
      />
    </>
  );
  const empty =
    approvalStatus === "pending" ? (
      <StateMessage
        icon="checkmark-done"
        tone="success"
        title={t("supportersOffice:approvals.noneWaiting")}
        actionLabel={t("supportersOffice:approvals.invite")}
        onAction={() => navigation.navigate("InviteForm", { role: "supporter" })}
      />
    ) : (
      <StateMessage icon="people" tone="neutral" title={t("supportersOffice:approvals.noneInStatus")} />
    );

  return (
    <Screen title={t("supportersOffice:approvals.title")} eyebrow={t("supportersOffice:approvals.eyebrow")}>
      <ListBody
        query={query}
        header={header}
        empty={empty}
        renderRecord={(supporter) => (
          <ApprovalCard
            supporter={supporter}
            onPress={() => navigation.navigate("SupporterReview", { supporterId: supporter.id })}
          />
        )}
      />
    </Screen>
  );
}
