import { createWorkerRecord, getRelativeDate } from "./support/api";
import { expect, test } from "./support/fixtures";
import { saveWorkerForm } from "./support/steps";

test("acceptance 1: a first worker has no meeting yet and is due three months after arrival", async ({
  openPhone,
  staff,
}) => {
  const phone = await openPhone(staff);

  await phone.tap("Add your first worker");
  await saveWorkerForm(phone, "Nguyễn Văn An", { "Arrival date": "2023-11-30" });

  const workerCard = phone.getByRole("button", /Nguyễn Văn An/);
  await expect(workerCard).toContainText("No meeting yet");
  await expect(workerCard).toContainText("due 29 Feb 2024");
});

test("a rejected value is explained beside its field, and the form keeps the input", async ({
  openPhone,
  staff,
}) => {
  const phone = await openPhone(staff);
  await phone.tap("Add your first worker");

  await saveWorkerForm(phone, "Nguyễn Văn An", { "Email address": staff.email });

  await expect(phone.getText("Another account already uses this email address.")).toBeVisible();
  await expect(phone.getField("Email address")).toBeFocused();
  await expect(phone.getField("Name")).toHaveValue("Nguyễn Văn An");
});

test("a form draft persists across a restart", async ({ openPhone, staff }) => {
  const phone = await openPhone(staff);
  await phone.tap("Add your first worker");
  await phone.fillField("Name", "Nguyễn Văn An");

  await phone.restart();
  await phone.tap("Add your first worker");

  await expect(phone.getField("Name")).toHaveValue("Nguyễn Văn An");
});

test("a saved form starts empty the next time", async ({ openPhone, staff }) => {
  const phone = await openPhone(staff);
  await phone.tap("Add your first worker");
  await saveWorkerForm(phone, "Nguyễn Văn An");

  await phone.tap("Add");

  await expect(phone.getField("Name")).toHaveValue("");
});

test("search finds a name typed without diacritics", async ({ openPhone, staff }) => {
  await createWorkerRecord(staff, { displayName: "Đặng Thu Hà" });
  await createWorkerRecord(staff, { displayName: "Sukardi" });
  const phone = await openPhone(staff);
  await phone.waitUntilLoaded();

  await phone.fillField("Search by name", "dang thu");

  await expect(phone.getText("Sukardi")).toBeHidden();
  await expect(phone.getText("Đặng Thu Hà")).toBeVisible();
});

for (const timezoneId of ["Asia/Kathmandu", "America/Sao_Paulo"]) {
  test(`the due date and day count follow Japan's calendar on a phone in ${timezoneId}`, async ({
    openPhone,
    staff,
  }) => {
    await createWorkerRecord(staff, { arrivalDate: "2023-12-01" });
    const overdueDayCount = (Date.parse(getRelativeDate(0)) - Date.parse("2024-03-01")) / 86_400_000;

    const phone = await openPhone(staff, { timezoneId });

    await expect(phone.getText("Was due 1 Mar 2024")).toBeVisible();
    await expect(phone.getText(`${overdueDayCount} days overdue`)).toBeVisible();
  });
}
