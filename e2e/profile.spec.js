import { anonymous, generateEmail, getRelativeTime, readEmailCode } from "./support/api";
import { PHOTO, tapAndChooseFile, tapAndDownload } from "./support/files";
import { expect, test } from "./support/fixtures";
import { openCase, signInWithEmail } from "./support/steps";

async function openProfile(phone) {
  await phone.tap("Menu");
  await phone.tap("Profile");
}

test("acceptance 11: a worker who deletes their account cannot sign in, and their meetings say Deleted user", async ({
  openPhone,
  staff,
  worker,
}) => {
  const meeting = {
    workerId: worker.id,
    heldAt: getRelativeTime(-2),
    attendees: ["worker"],
    summary: "In good health",
  };
  await staff.post("/meetings", meeting);
  await anonymous.post("/auth/email-code", { email: worker.email });
  const workerPhone = await openPhone(worker);

  await openProfile(workerPhone);
  await workerPhone.tap("Delete account");
  await workerPhone.getText("What stays").waitFor();
  await workerPhone.tap("Delete account");
  await workerPhone.tap("Delete forever");
  await workerPhone.getText("Your account has been deleted").waitFor();

  await signInWithEmail(workerPhone, worker.email);
  await expect(workerPhone.getText(/This code is wrong or has expired/)).toBeVisible();
  const staffPhone = await openPhone(staff);
  await openCase(staffPhone, "Deleted user");
  await staffPhone.tap("Meetings", "tab");
  await staffPhone.tap(/In good health/);
  await expect(staffPhone.getText(/Deleted user/).last()).toBeVisible();
  await expect(staffPhone.page.getByText("Sukardi")).toHaveCount(0);
});

test("a changed email is confirmed by a code and appears in the downloaded data", async ({
  openPhone,
  worker,
}) => {
  const email = generateEmail();
  const phone = await openPhone(worker);
  await openProfile(phone);

  await phone.tap(/^Email address/);
  await phone.tap("Edit");
  await phone.getByRole("textbox", "Email address").fill(email);
  await phone.tap("Send my code");
  await phone.getField("6-digit code").waitFor();
  await phone.fillField("6-digit code", await readEmailCode(email));
  await phone.tap("Save");
  await expect(phone.getText(email)).toBeVisible();
  const { content } = await tapAndDownload(phone, "Download my data");

  expect(JSON.parse(content).account.email).toBe(email);
});

test("staff see the photo that a worker chooses", async ({ openPhone, staff, worker }) => {
  const workerPhone = await openPhone(worker);
  await openProfile(workerPhone);

  await workerPhone.tap("Photo");
  await tapAndChooseFile(workerPhone, "Choose from photos", PHOTO);
  await expect.poll(() => worker.getItems(`/profile-photos?userIds=${worker.id}`)).toHaveLength(1);

  const staffPhone = await openPhone(staff);
  await expect(staffPhone.getByRole("button", /Sukardi/).locator("img")).toBeVisible();
});
