import {
  anonymous,
  createAdmin,
  createUser,
  createWorkerRecord,
  generateUniqueName,
  getRelativeDate,
  getRelativeTime,
} from "./support/api";
import { expect, test } from "./support/fixtures";
import { createInviteCode } from "./support/steps";

test("acceptance 2: a worker whose last meeting was 93 days ago is overdue in the Admin Console", async ({
  openPhone,
  staff,
}) => {
  const admin = await createAdmin();
  const { name: orgName } = await admin.patch(`/organisations/${staff.orgId}`, {
    name: generateUniqueName("Iyo"),
  });
  const worker = await createWorkerRecord(staff, { arrivalDate: getRelativeDate(-200) });
  await staff.post("/meetings", { workerId: worker.id, heldAt: getRelativeTime(-93), attendees: ["worker"] });
  const phone = await openPhone(admin);

  await phone.tap("Organisation");
  await phone.fillField("Search by name", orgName);
  await phone.tap(orgName);

  await expect(phone.getByRole("radio", "Overdue")).toBeChecked();
  await expect(phone.getByRole("button", /Sukardi/)).toContainText("93 days");
  await expect(phone.getByRole("button", /Aya Ito/)).toContainText(staff.email);
  await phone.tap("Remind");
  await expect(phone.getText("Reminder sent to the support lead and the officer in charge")).toBeVisible();
});

test("an admin sets up an organisation whose first staff member becomes its support lead", async ({
  openPhone,
}) => {
  const orgName = generateUniqueName("Uwajima Pearls");
  const phone = await openPhone(await createAdmin());
  await phone.tap(/Organisations/, "tab");
  await phone.tap("Add");
  await phone.fillField("Organisation name", orgName);
  await phone.tap("Save");

  await phone.tap("Invite the support lead");
  await expect(phone.getText(/a supervisor gets no staff account/)).toBeVisible();
  await phone.fillField("Name", "Ken Doi");
  const code = await createInviteCode(phone);
  await phone.tap("Done");

  await expect(phone.getByRole("button", /^Ken Doi/)).toContainText("Support lead");
  expect((await anonymous.post("/auth/invite", { code })).user.orgName).toBe(orgName);
});

test("a new supporter waits until an admin approves them", async ({ openPhone }) => {
  const supporter = await createUser({ role: "supporter", displayName: generateUniqueName("Abe") });
  const supporterPhone = await openPhone(supporter);
  await supporterPhone.tap("Fill in area and languages");
  await supporterPhone.fillField("Area", "Toon");
  await supporterPhone.tap("Japanese", "checkbox");
  await supporterPhone.tap("Save");
  await expect(supporterPhone.getText("Waiting for approval")).toBeVisible();

  const adminPhone = await openPhone(await createAdmin());
  await adminPhone.tap(/Approvals/, "tab");
  await adminPhone.tap(new RegExp(supporter.displayName));
  await adminPhone.tap("Approve");
  await adminPhone.fillField("How identity was checked", "Driving licence, in person");
  await adminPhone.tap("Approve");

  await expect(supporterPhone.getByRole("tab", /Buddies/)).toBeVisible();
});
