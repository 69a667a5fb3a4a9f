import { createWorkerRecord, getRelativeDate } from "./support/api";
import { expect, test } from "./support/fixtures";

const CARD_NUMBER = "AB12345678CD";

test("a residence record is masked on screen and never stored on the phone", async ({
  openPhone,
  staff,
  worker,
}) => {
  const phone = await openPhone(staff);
  await phone.openRoute("WorkerCase", { workerId: worker.id, tab: "records" });

  await phone.tap("Add residence record");
  await phone.fillField("Name on the card", "CARD HOLDER");
  await phone.fillField("Card number", CARD_NUMBER);
  await phone.tap("Save");

  await expect(phone.getText("••••••••78CD")).toBeVisible();
  expect(JSON.stringify(await phone.page.context().storageState())).not.toMatch(/CARD HOLDER|78CD/);
});

test("a plan change gets a deadline that is closed from the dashboard", async ({ openPhone, staff }) => {
  const phone = await openPhone(staff);
  await phone.openRoute("PlanChangeForm");
  await phone.tap("Save");
  await expect(phone.getText(/support plan change · Due in 14 days/)).toBeVisible();

  await phone.tap("Deadlines");
  await phone.tap(/^Notify Immigration/);
  await phone.tap("Mark done");

  await expect(phone.getText("Nothing to file")).toBeVisible();
  expect(await staff.getItems("/deadlines")).toMatchObject([{ closedOn: getRelativeDate(0) }]);
});

test("the schedule lists a deadline on its due date", async ({ openPhone, staff }) => {
  await staff.post("/deadlines", { triggerDate: getRelativeDate(-14) });
  const phone = await openPhone(staff);

  await phone.openRoute("Schedule");

  await expect(phone.getByRole("button", /^Notify Immigration.*Due today/)).toBeVisible();
});

test("a readiness gap opens the form that resolves it", async ({ openPhone, staff, worker }) => {
  await staff.patch(`/workers/${worker.id}/residence`, {
    cardName: "SUKARDI",
    birthDate: "1999-04-02",
    cardNumber: CARD_NUMBER,
    cardExpiryDate: getRelativeDate(300),
  });
  const phone = await openPhone(staff);
  await phone.openRoute("Readiness");

  await phone.tap("Residence record incomplete");
  await phone.tap("Male", "radio");
  await phone.tap("Save");

  await expect(phone.getByRole("button", "No address recorded")).toBeVisible();
  await expect(phone.getText("Residence record incomplete")).toBeHidden();
});

test("a ledger is previewed, and its printing appears on the timeline", async ({
  openPhone,
  staff,
  worker,
}) => {
  const phone = await openPhone(staff);
  await phone.openRoute("WorkerCase", { workerId: worker.id, tab: "records" });

  await phone.tap(/^Support ledger/);
  await phone.tap("Last 5 years", "radio");
  await phone.tap("Preview");
  await expect(phone.page.frameLocator("iframe").getByText("Sukardi")).toBeVisible();
  await phone.openRoute("Timeline", { workerId: worker.id });

  await expect(phone.getText("Support ledger opened for printing")).toHaveCount(1);
});

test("the support lead is warned of a caseload of ten employers", async ({ openPhone, staff }) => {
  for (const employerName of "ABCDEFGHIJ") await createWorkerRecord(staff, { employerName });
  const phone = await openPhone(staff);

  await phone.tap("Caseloads");

  await expect(phone.getText("Employers: 10 / 9")).toBeVisible();
});
