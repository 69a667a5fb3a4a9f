import { findWorkerId } from "../support/api";

const ADMIN = "admin@example.com";
const STAFF = "staff@example.com";
const WORKER = "worker@example.com";

const findFirst = (path, paramName, otherParams) => async (user) => {
  const [record] = await user.getItems(path);
  return { [paramName]: record.id, ...otherParams };
};
const findCase = (displayName) => async (staff) => ({ workerId: await findWorkerId(staff, displayName) });
const findOrganisation = findFirst("/organisations?search=Sakura", "orgId");

export default [
  { name: "admin-compliance", login: ADMIN },
  {
    name: "admin-compliance-detail",
    login: ADMIN,
    route: "ComplianceDetail",
    getParams: findFirst("/compliance", "workerId"),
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
    getParams: findFirst("/supporters?search=Fumiko", "supporterId"),
  },
  {
    name: "admin-supporter-decision",
    login: ADMIN,
    route: "SupporterDecision",
    getParams: findFirst("/supporters?search=Fumiko", "supporterId", { decision: "approve" }),
  },
  { name: "admin-invites", login: ADMIN, route: "Invites" },
  { name: "admin-invite-form", login: ADMIN, route: "InviteForm" },
  { name: "admin-users", login: ADMIN, route: "Users" },
  {
    name: "admin-user-detail",
    login: ADMIN,
    route: "UserDetail",
    getParams: findFirst("/users?search=Naoko", "userId"),
  },
  {
    name: "admin-user-invite",
    login: ADMIN,
    route: "UserInvite",
    getParams: findFirst("/users?search=Shiraishi", "userId"),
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
