import { createWorkerRecord, getRelativeDate } from "./support/api";
import { tapAndChooseFile, tapAndDownload } from "./support/files";
import { expect, test } from "./support/fixtures";
import { chooseRosterFile } from "./support/rosters";
import { INVITE_CODE_PATTERN } from "./support/steps";

async function openImport(openPhone, staff, lines) {
  const phone = await openPhone(staff);
  await phone.tap("Menu");
  await phone.tap("Import roster");
  await chooseRosterFile(phone, lines);
  return phone;
}

async function confirmImport(phone, buttonLabel) {
  await phone.tap(buttonLabel);
  await phone.tap("Import");
  await phone.getText(/workers? imported$/).waitFor();
}

test("an imported worker signs in by scanning their invite sheet", async ({ openPhone, staff }) => {
  const staffPhone = await openImport(openPhone, staff, [
    "名簿",
    "氏名,国籍,言語,入国日",
    "Rina Wati,インドネシア,英語,R6.3.15",
  ]);
  await staffPhone.tap("Check the rows");
  await confirmImport(staffPhone, "Import 1 worker");
  await staffPhone.tap("Create invite sheets");
  await staffPhone.getByRole("radio", "Not invited yet (1)").waitFor();
  await staffPhone.tap("Create invite sheets");
  const inviteCode = await staffPhone.page
    .frameLocator("iframe")
    .getByText(INVITE_CODE_PATTERN)
    .textContent();
  const workerPhone = await openPhone();

  await workerPhone.tap("Invite code", "tab");
  await workerPhone.tap("Scan QR code");
  await workerPhone.fillField("Scanned text", inviteCode);
  await workerPhone.page.keyboard.press("Enter");

  await expect(workerPhone.getByRole("heading", "Rina Wati")).toBeVisible();
});

test("staff map an unknown column, select the date order and confirm a duplicate row", async ({
  openPhone,
  staff,
}) => {
  const row = `Nam,Vietnam,05/06/2024,${getRelativeDate(-10)}`;
  const phone = await openImport(openPhone, staff, ["name,origin,arrival,last meeting", row, row]);

  await phone.tap("origin");
  await phone.tap("Nationality");
  await phone.tap("Check the rows");
  await expect(phone.getText(/^Row 2, column C \(arrival\)/)).toBeVisible();
  await phone.tap("Day/Month/Year", "radio");
  await phone.tap("This is a different person: add them", "checkbox");
  await confirmImport(phone, "Import 2 workers");
  await phone.tap("See the workers");

  await expect(phone.getText("Nam")).toHaveCount(2);
  const expectedWorker = { nationality: "VN", arrivalDate: "2024-06-05", isOverdue: false };
  expect(await staff.getItems("/workers")).toMatchObject([expectedWorker, expectedWorker]);
});

test("an unsupported file type is rejected with the accepted formats", async ({ openPhone, staff }) => {
  const phone = await openImport(openPhone, staff, ["%PDF-1.7"]);

  await expect(phone.getText(/Save the roster as \.xlsx or CSV UTF-8/)).toBeVisible();
});

test("an exported workbook is recognised by the import", async ({ openPhone, staff }) => {
  await createWorkerRecord(staff);
  const phone = await openPhone(staff);
  await phone.tap("Menu");
  await phone.tap("Export to Excel");
  await phone.tap("Export");
  const { name, content } = await tapAndDownload(phone, "Save to this phone");

  await phone.openRoute("RosterImport");
  await tapAndChooseFile(phone, "Choose a file", {
    name,
    mimeType: "application/octet-stream",
    buffer: content,
  });
  await phone.tap("Check the rows");

  await expect(phone.getText(/^Already registered as W-0001/)).toBeVisible();
});
