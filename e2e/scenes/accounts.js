import { ADMIN, findCase, findFirstRecord, STAFF, WORKER } from "../support/sceneParams";

const findOrganisation = findFirstRecord("orgId", "/organisations?search=Sakura");

export default [
  { name: "admin-compliance", login: ADMIN },
  {
    name: "admin-compliance-detail",
    login: ADMIN,
    route: "ComplianceDetail",
    getParams: findFirstRecord("workerId", "/compliance"),
  },
  {
    name: "admin-organisation-filter",
    login: ADMIN,
    prepare: ({ phone, t }) => phone.tap(t("adminOffice:organisation")),
  },
  { name: "admin-organisations", login: ADMIN, route: "Organisations" },
  { name: "admin-organisation-detail", login: ADMIN, route: "Organisation", getParams: findOrganisation },
  { name: "admin-organisation-form", login: ADMIN, route: "OrganisationForm", getParams: findOrganisation },
  { name: "admin-approvals", login: ADMIN, route: "Approvals" },
  {
    name: "admin-supporter-review",
    login: ADMIN,
    route: "SupporterReview",
    getParams: findFirstRecord("supporterId", "/supporters?search=Fumiko"),
  },
  {
    name: "admin-supporter-decision",
    login: ADMIN,
    route: "SupporterDecision",
    getParams: findFirstRecord("supporterId", "/supporters?search=Fumiko", { decision: "approve" }),
  },
  { name: "admin-invites", login: ADMIN, route: "Invites" },
  { name: "admin-invite-form", login: ADMIN, route: "InviteForm" },
  { name: "admin-users", login: ADMIN, route: "Users" },
  {
    name: "admin-user-detail",
    login: ADMIN,
    route: "UserDetail",
    getParams: findFirstRecord("userId", "/users?search=Naoko"),
  },
  {
    name: "admin-user-invite",
    login: ADMIN,
    route: "UserInvite",
    getParams: findFirstRecord("userId", "/users?search=Shiraishi"),
  },
  { name: "staff-case-arrival-due", login: STAFF, route: "WorkerCase", getParams: findCase("Nabin") },
  { name: "staff-case-departed", login: STAFF, route: "WorkerCase", getParams: findCase("Phan Van Tung") },
  {
    name: "staff-case-menu",
    login: STAFF,
    route: "WorkerCase",
    getParams: findCase("Sukardi"),
    prepare: ({ phone, t }) => phone.tap(t("common:moreActions")),
  },
  {
    name: "staff-arrival-confirmation",
    login: STAFF,
    route: "ArrivalConfirmation",
    getParams: findCase("Nabin"),
  },
  { name: "staff-assignment", login: STAFF, route: "StaffAssignment", getParams: findCase("Sukardi") },
  { name: "staff-end-support", login: STAFF, route: "EndSupport", getParams: findCase("Sukardi") },
  { name: "supporter-approval-waiting", login: "supporter.waiting@example.com" },
  { name: "supporter-profile-form", login: "supporter.waiting@example.com", route: "SupporterProfileForm" },
  { name: "worker-profile", login: WORKER, route: "Profile" },
  { name: "worker-profile-form", login: WORKER, route: "ProfileForm" },
  { name: "worker-email-change", login: WORKER, route: "EmailChange" },
  { name: "worker-devices", login: "kyaw@example.com", route: "Devices" },
  { name: "worker-account-deletion", login: WORKER, route: "AccountDeletion" },
];
