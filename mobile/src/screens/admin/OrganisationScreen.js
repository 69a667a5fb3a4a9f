import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ComplianceTotalsPanel from "../../components/compliance/ComplianceTotalsPanel";
import ReportCountsNotice from "../../components/compliance/ReportCountsNotice";
import ListBody from "../../components/layout/ListBody";
import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import FailedChanges from "../../components/outbox/FailedChanges";
import IconButton from "../../components/ui/IconButton";
import Notice from "../../components/ui/Notice";
import SectionHeading from "../../components/ui/SectionHeading";
import StateMessage from "../../components/ui/StateMessage";
import UserRow from "../../components/users/UserRow";
import { useComplianceTotals } from "../../hooks/useCompliance";
import { useOrganisation } from "../../hooks/useOrganisations";
import { useOrganisationStaff } from "../../hooks/useUsers";

function OrganisationDetail({ organisation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const orgId = organisation.id;
  const totals = useComplianceTotals(orgId).data;
  const staffQuery = useOrganisationStaff(orgId);
  const needsLeadChoice = !organisation.supportLeadId && staffQuery.data?.some((member) => member.isActive);
  // The empty state has the only action that an organisation without staff needs.
  const isEmpty = staffQuery.data?.length === 0;
  const openForm = () => navigation.navigate("OrganisationForm", { orgId });
  const openInviteForm = () => navigation.navigate("InviteForm", { role: "staff", orgId });

  const header = (
    <>
      <FailedChanges recordId={orgId} />
      {!isEmpty && !organisation.supportLeadId && (
        <Notice
          tone="warning"
          message={t("adminOffice:organisations.noLeadMessage")}
          actionLabel={t(needsLeadChoice ? "common:choose" : "workersOffice:invite.action")}
          onAction={needsLeadChoice ? openForm : openInviteForm}
        />
      )}
      {!isEmpty && <ComplianceTotalsPanel totals={totals} />}
      <ReportCountsNotice totals={totals} />
      <SectionHeading
        title={t("common:roles.staff")}
        actionLabel={t("adminOffice:organisations.inviteStaff")}
        onAction={isEmpty ? undefined : openInviteForm}
      />
    </>
  );
  const empty = (
    <StateMessage
      icon="person-add"
      message={t("adminOffice:organisations.noStaff")}
      actionLabel={t("adminOffice:organisations.inviteLead")}
      onAction={openInviteForm}
    />
  );
  const renderMember = (member) => (
    <UserRow
      user={member}
      subtitle={t(
        member.id === organisation.supportLeadId ? "adminOffice:supportLead" : "common:roles.staff",
      )}
    />
  );

  return (
    <Screen
      title={organisation.name}
      eyebrow={t("adminOffice:organisation")}
      headerAction={<IconButton icon="create-outline" label={t("common:edit")} onPress={openForm} />}
    >
      <ListBody query={staffQuery} header={header} empty={empty} renderRecord={renderMember} />
    </Screen>
  );
}

export default function OrganisationScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate query={useOrganisation(route.params.orgId)} title={t("adminOffice:organisation")}>
      {(organisation) => <OrganisationDetail organisation={organisation} />}
    </QueryGate>
  );
}
