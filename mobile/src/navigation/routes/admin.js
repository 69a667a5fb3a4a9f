import { useMissingLeadCount } from "../../hooks/useCompliance";
import { usePendingSupporterCount } from "../../hooks/useSupporters";

const roles = ["admin"];

export default [
  {
    name: "Compliance",
    roles,
    tabOrder: 1,
    icon: "shield-checkmark",
    labelKey: "adminOffice:compliance.title",
    getComponent: () => require("../../screens/admin/ComplianceScreen").default,
  },
  {
    name: "Organisations",
    roles,
    tabOrder: 2,
    icon: "business",
    labelKey: "adminOffice:organisations.title",
    useBadgeCount: useMissingLeadCount,
    getComponent: () => require("../../screens/admin/OrganisationsScreen").default,
  },
  {
    name: "Approvals",
    roles,
    tabOrder: 3,
    icon: "checkmark-done-circle",
    labelKey: "supportersOffice:approvals.title",
    useBadgeCount: usePendingSupporterCount,
    getComponent: () => require("../../screens/admin/ApprovalsScreen").default,
  },
  {
    name: "Invites",
    roles,
    tabOrder: 4,
    icon: "mail",
    labelKey: "adminOffice:invites.title",
    getComponent: () => require("../../screens/admin/InvitesScreen").default,
  },
  {
    name: "Users",
    roles,
    drawerOrder: 100,
    icon: "people",
    labelKey: "adminOffice:users.title",
    getComponent: () => require("../../screens/admin/UsersScreen").default,
  },
  {
    name: "ComplianceDetail",
    roles,
    getComponent: () => require("../../screens/admin/ComplianceDetailScreen").default,
  },
  {
    name: "Organisation",
    roles,
    getComponent: () => require("../../screens/admin/OrganisationScreen").default,
  },
  {
    name: "OrganisationForm",
    roles,
    getComponent: () => require("../../screens/admin/OrganisationFormScreen").default,
  },
  {
    name: "SupporterReview",
    roles,
    getComponent: () => require("../../screens/admin/SupporterReviewScreen").default,
  },
  {
    name: "SupporterDecision",
    roles,
    getComponent: () => require("../../screens/admin/SupporterDecisionScreen").default,
  },
  { name: "InviteForm", roles, getComponent: () => require("../../screens/admin/InviteFormScreen").default },
  { name: "UserDetail", roles, getComponent: () => require("../../screens/admin/UserDetailScreen").default },
  { name: "UserInvite", roles, getComponent: () => require("../../screens/admin/UserInviteScreen").default },
];
