import {
  anonymous,
  createTask,
  createUser,
  generateUniqueName,
  getRelativeTime,
  signInAs,
} from "./support/api";
import { PHOTO, tapAndChooseFile } from "./support/files";
import { expect, test as baseTest } from "./support/fixtures";

async function createSupporter(displayName) {
  const supporter = await createUser({ role: "supporter", displayName });
  await supporter.patch(`/supporters/${supporter.id}`, { area: "Saijo", languages: ["ja"] });
  const admin = await signInAs("admin@example.com");
  await admin.post(`/supporters/${supporter.id}/approve`, { note: "Driving licence checked." });
  return supporter;
}

async function proposePairing(phone, supporter) {
  await phone.tap("Choose a supporter");
  await phone.fillField("Search by name or area", supporter.displayName);
  await phone.tap(`Ask · ${supporter.displayName}`);
}

const test = baseTest.extend({
  /** An approved supporter whose name is unique, because all organisations share the supporters. */
  supporter: async ({}, use) => use(await createSupporter(generateUniqueName("Supporter"))),

  /** The active buddy of `worker`. */
  buddy: async ({ staff, worker }, use) => {
    const buddy = await createSupporter("Taro Mori");
    const pair = await staff.post("/buddy-pairs", { workerId: worker.id, supporterId: buddy.id });
    await buddy.patch(`/buddy-pairs/${pair.id}`, { status: "active" });
    await use(buddy);
  },
});

test("acceptance 6: pairing a second supporter is blocked", async ({
  openPhone,
  staff,
  worker,
  buddy,
  supporter,
}) => {
  const phone = await openPhone(staff);
  await phone.tap("Community", "tab");
  await phone.tap("Buddies", "tab");
  await phone.tap(/Sukardi/);

  await proposePairing(phone, supporter);

  await expect(phone.getText(/This worker already has an active buddy/)).toBeVisible();
  expect(await worker.getItems("/buddy-pairs")).toMatchObject([{ supporterId: buddy.id, status: "active" }]);
});

test("acceptance 8: an accepted request notifies the worker and reads accepted", async ({
  openPhone,
  worker,
  buddy,
}) => {
  const workerPhone = await openPhone(worker);
  await workerPhone.tap("Buddy", "tab");
  await workerPhone.tap("Ask to come with me");
  await workerPhone.tap("Go to the dentist", "radio");
  await workerPhone.fillField("Meeting point", "Station");
  await workerPhone.tap("Send");
  const buddyPhone = await openPhone(buddy);

  await buddyPhone.tap("Accept");

  await expect(workerPhone.getByRole("button", "Notification")).toContainText("Your request was accepted");
  await expect(workerPhone.getByRole("button", /Go to the dentist/)).toContainText("Accepted");
  const [push] = await anonymous.get(`/dev/push-notifications?userId=${worker.id}`);
  expect(push.body).toContain("Taro Mori will go with you");
});

test("a supporter accepts a pairing and logs a visit", async ({ openPhone, staff, worker, supporter }) => {
  const staffPhone = await openPhone(staff);
  await staffPhone.openRoute("BuddyPairing", { workerId: worker.id });
  await proposePairing(staffPhone, supporter);
  const supporterPhone = await openPhone(supporter);

  await supporterPhone.tap("Accept");
  await supporterPhone.getText("Nothing is waiting for your answer.").waitFor();
  await supporterPhone.tap("Log a visit");
  await supporterPhone.fillField("How did it go?", "We walked to the market.");
  await supporterPhone.tap("Save");

  await expect(staffPhone.getText("We walked to the market.")).toBeVisible();
});

test("staff reply to and resolve a consultation created offline", async ({ openPhone, staff, worker }) => {
  const workerPhone = await openPhone(worker);
  await workerPhone.tap("Help", "tab");
  await workerPhone.tap("Pay");
  await workerPhone.setOffline(true);
  await workerPhone.tap("My pay was short", "checkbox");
  await workerPhone.tap("Send");
  await expect(workerPhone.getText("pending sync").first()).toBeVisible();
  await workerPhone.setOffline(false);

  const staffPhone = await openPhone(staff);
  await staffPhone.tap(/^Requests\s*1$/, "tab");
  await staffPhone.tap(/My pay was short/);
  await staffPhone.tap("Reply");
  await staffPhone.fillField("Message", "I will check with payroll.");
  await staffPhone.tap("Send");
  await staffPhone.tap("Record result");
  await staffPhone.fillField("Result", "The difference was paid.");
  await staffPhone.tap("Save and close");

  await expect(workerPhone.getText("I will check with payroll.")).toBeVisible();
  await expect(workerPhone.getText("The difference was paid.")).toBeVisible();
});

test("staff can list the photo attached to a consultation", async ({ openPhone, staff, worker }) => {
  const phone = await openPhone(worker);
  await phone.openRoute("HelpForm", { topic: "documents", statementKey: "letter" });

  await phone.tap("Add a photo");
  await tapAndChooseFile(phone, "Choose from photos", PHOTO);
  await phone.getByRole("button", "Remove photo").waitFor();
  await phone.tap("Send");

  await expect.poll(() => staff.getItems("/consultations")).toHaveLength(1);
  const [{ id }] = await staff.getItems("/consultations");
  await expect
    .poll(() => staff.getItems(`/attachments?parentType=consultation&parentId=${id}`))
    .toHaveLength(1);
});

test("a worker asks to attend the event that their buddy proposed", async ({ openPhone, worker, buddy }) => {
  const buddyPhone = await openPhone(buddy);
  await buddyPhone.tap("Propose an event");
  await buddyPhone.fillField("Event name", "Bon dance");
  await buddyPhone.fillField("Place", "Shrine");
  await buddyPhone.tap("Save");
  const workerPhone = await openPhone(worker);
  await workerPhone.openRoute("Events");

  await workerPhone.tap(/Bon dance/);
  await workerPhone.tap("I want to go");

  await expect(buddyPhone.getText("Bon dance")).toBeVisible();
  await expect(workerPhone.getByRole("button", /Bon dance/)).toContainText("Waiting");
  await expect(workerPhone.getByRole("button", "I want to go")).toHaveCount(0);
});

test("without a buddy, a request to attend an event creates a consultation", async ({
  openPhone,
  staff,
  worker,
}) => {
  const event = await staff.post("/events", {
    title: "Bon dance",
    place: "Shrine",
    kind: "festival",
    date: getRelativeTime(3),
  });
  const phone = await openPhone(worker);
  await phone.openRoute("EventDetail", { eventId: event.id });

  await phone.tap("I want to go");
  await phone.tap("Ask support staff");
  await phone.tap("Send");

  await expect
    .poll(() => staff.getItems("/consultations"))
    .toMatchObject([{ statementKeys: ["event"], message: expect.stringContaining("Bon dance") }]);
});

test("ending a pairing erases the assigned task from the supporter's phone", async ({
  openPhone,
  staff,
  worker,
  buddy,
}) => {
  await createTask(staff, worker, { title: "Clinic visit", assigneeId: buddy.id });
  const buddyPhone = await openPhone(buddy);
  const readStorage = () => buddyPhone.page.evaluate(() => JSON.stringify(localStorage));
  await buddyPhone.tap(/Clinic visit/);
  await buddyPhone.tap("Back");
  await expect.poll(readStorage).toContain("assigneeName");
  const workerPhone = await openPhone(worker);

  await workerPhone.tap("Buddy", "tab");
  await workerPhone.tap("More actions");
  await workerPhone.tap("End pairing");
  await workerPhone
    .getByRole("dialog", "End this pairing?")
    .getByRole("button", { name: "End pairing" })
    .click();

  await expect(workerPhone.getText("You have no buddy yet")).toBeVisible();
  await expect.poll(readStorage).not.toContain("assigneeName");
});
