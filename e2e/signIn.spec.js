import { createWorkerRecord, readEmailCode } from "./support/api";
import { expect, test } from "./support/fixtures";
import { requestEmailCode, signInWithEmail, signOut } from "./support/steps";

test("staff sign in with an emailed code and reach the dashboard", async ({ openPhone, staff }) => {
  const phone = await openPhone();

  await signInWithEmail(phone, staff.email);

  await expect(phone.getByRole("heading", "Workers")).toBeVisible();
});

test("a wrong code shows a retry message, and the right one still works", async ({ openPhone, staff }) => {
  const phone = await openPhone();
  await requestEmailCode(phone, staff.email);

  await phone.fillField("6-digit code", "0000000");
  await phone.tap("Sign in");
  await expect(phone.getText(/This code is wrong or has expired/)).toBeVisible();

  await phone.fillField("6-digit code", await readEmailCode(staff.email));
  await phone.tap("Sign in");
  await expect(phone.getByRole("heading", "Workers")).toBeVisible();
});

test("a worker without an email signs in with the invite that staff show", async ({ openPhone, staff }) => {
  await createWorkerRecord(staff);
  const staffPhone = await openPhone(staff);
  await staffPhone.tap(/Sukardi/);
  await staffPhone.tap("Invite");
  await staffPhone.tap("Create invite code");
  const inviteCode = await staffPhone.getText(/^\w{4}-\w{4}-\w{4}$/).textContent();
  const workerPhone = await openPhone();

  await workerPhone.tap("Invite code", "tab");
  await workerPhone.fillField("Invite code", inviteCode.toLowerCase());
  await workerPhone.tap("Sign in");

  await expect(workerPhone.getByRole("heading", "Sukardi")).toBeVisible();
});

test("the language chosen before sign-in becomes the account's", async ({ openPhone, staff }) => {
  const phone = await openPhone();
  await requestEmailCode(phone, staff.email);
  await phone.fillField("6-digit code", await readEmailCode(staff.email));

  await phone.tap(/^Language/);
  await phone.tap("日本語");
  await phone.tap("ログイン");

  await expect(phone.getByRole("heading", "支援対象者")).toBeVisible();
  await expect.poll(async () => (await staff.get("/me")).language).toBe("ja");
});

test("a signed-out phone stays signed out after a restart", async ({ openPhone, staff }) => {
  const phone = await openPhone(staff);

  await signOut(phone);
  await phone.restart();

  await expect(phone.getByRole("button", "Send my code")).toBeVisible();
});
