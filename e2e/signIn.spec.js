import { createWorkerRecord, readEmailCode } from "./support/api";
import { expect, test } from "./support/fixtures";
import {
  createInviteCode,
  requestEmailCode,
  signInWithEmail,
  signInWithInvite,
  signOut,
} from "./support/steps";

test("staff sign in with an emailed code and reach the dashboard", async ({ openPhone, staff }) => {
  const phone = await openPhone();

  await signInWithEmail(phone, staff.email);

  await expect(phone.getByRole("heading", "Workers")).toBeVisible();
});

test("an invalid code shows a retry message, and the valid code still signs in", async ({
  openPhone,
  staff,
}) => {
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
  const inviteCode = await createInviteCode(staffPhone);
  const workerPhone = await openPhone();

  await signInWithInvite(workerPhone, inviteCode.toLowerCase());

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
