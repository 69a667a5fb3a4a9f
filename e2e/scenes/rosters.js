import { createStaff, createWorkerRecord, getRelativeDate } from "../support/api";
import { chooseRosterFile } from "../support/rosters";
import { STAFF } from "../support/sceneParams";

const ROSTER_LINES = [
  "特定技能外国人 名簿",
  "社員番号,氏名,国籍,入国日,前回面談日,口座番号",
  `101,Phạm Thu Hà,ベトナム,R6.4.1,${getRelativeDate(-20)},0000000`,
  `102,Sukardi,インドネシア,令和5年10月2日,${getRelativeDate(-100)},0000000`,
  "103,Thiri Aung,ミャンマー,2025/2/30,,0000000",
  `104,Bikash Gurung,ネパール,20241115,${getRelativeDate(-45)},0000000`,
];

async function previewColumns({ phone, t }) {
  await chooseRosterFile(phone, ROSTER_LINES, t("rostersOffice:chooseFile"));
  await phone.getText(t("rostersOffice:matchedColumns")).waitFor();
}

async function previewRows({ phone, t }) {
  await previewColumns({ phone, t });
  await phone.tap(t("rostersOffice:checkRows"));
}

/** Sends the phone's requests for `path` as a new organisation's lead, so the seeded data is unchanged. */
async function redirectToNewOrganisation(phone, path) {
  const staff = await createStaff();
  await createWorkerRecord(staff, { language: "ja" });
  await phone.page.route(`**${path}`, (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: `Bearer ${staff.token}` } }),
  );
}

export default [
  { name: "staff-roster-import", login: STAFF, route: "RosterImport" },
  { name: "staff-roster-columns", login: STAFF, route: "RosterImport", prepare: previewColumns },
  { name: "staff-roster-rows", login: STAFF, route: "RosterImport", prepare: previewRows },
  {
    name: "staff-roster-row-errors",
    login: STAFF,
    route: "RosterImport",
    async prepare({ phone, t }) {
      await previewRows({ phone, t });
      await phone.getText(/2025\/2\/30/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "staff-roster-result",
    login: STAFF,
    route: "RosterImport",
    async prepare({ phone, t }) {
      await redirectToNewOrganisation(phone, "/roster-imports");
      await previewRows({ phone, t });
      await phone.tap(t("rostersOffice:importWorkers", { count: 2 }));
      await phone.tap(t("rostersOffice:confirm.action"));
      await phone.getText(t("rostersOffice:result.message")).waitFor();
    },
  },
  { name: "staff-invite-sheets", login: STAFF, route: "InviteSheets" },
  {
    name: "staff-invite-sheets-preview",
    login: STAFF,
    route: "InviteSheets",
    async prepare({ phone, t }) {
      await redirectToNewOrganisation(phone, "/invite-sheets");
      await phone.tap(t("inviteSheetsOffice:create"));
      await phone.page.frameLocator("iframe").getByText("Sukardi").waitFor();
    },
  },
  { name: "staff-export", login: STAFF, route: "Export" },
  {
    name: "staff-export-annual",
    login: STAFF,
    route: "Export",
    prepare: ({ phone, t }) => phone.tap(t("exportsOffice:kinds.annual"), "tab"),
  },
  { name: "admin-export", login: "admin@example.com", route: "ComplianceExport" },
  {
    name: "auth-invite-scanner",
    async prepare({ phone, t }) {
      await phone.tap(t("auth:methods.invite"), "tab");
      await phone.tap(t("inviteScanner:scan"));
      await phone.getText(t("inviteScanner:hint")).waitFor();
    },
  },
];
