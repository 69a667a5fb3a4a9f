import { randomUUID } from "node:crypto";

import { createUser, generateEmail, getRelativeDate, readEmailCode } from "./support/api";
import { expect, test } from "./support/fixtures";
import { drawSignature, openCase } from "./support/steps";

const FILL_REMAINING = "Mark the rest “No problem”";

async function tapButtons(phone, ...names) {
  for (const name of names) await phone.tap(name);
}

async function signInWithNewInvite(phone, issuerPhone) {
  await issuerPhone.tap("Create invite code");
  await phone.tap("Invite code", "tab");
  await phone
    .getByRole("textbox", "Invite code")
    .fill(await issuerPhone.getText(/^\w{4}-\w{4}-\w{4}$/).textContent());
  await phone.tap("Sign in");
}

const tapNotification = (phone, text) =>
  phone.getByRole("button", "Notification").filter({ hasText: text }).click();

test("a new organisation supports one worker from contract to departure", async ({ openPhone }) => {
  const admin = await createUser({ role: "admin", displayName: "Mio Ueda" });
  const [adminPhone, staffPhone, workerPhone] = await Promise.all([
    openPhone(admin),
    openPhone(),
    openPhone(),
  ]);
  const workerEmail = generateEmail();

  await test.step("the admin creates the organisation and invites its support lead", async () => {
    await adminPhone.tap(/Organisations/, "tab");
    await adminPhone.tap("Add");
    await adminPhone.fillField("Organisation name", `Uwajima Pearls ${randomUUID().slice(0, 8)}`);
    await tapButtons(adminPhone, "Save", "Invite the support lead");
    await adminPhone.fillField("Name", "Ken Doi");
    await adminPhone.tap("English", "radio");
    await signInWithNewInvite(staffPhone, adminPhone);
    await adminPhone.page.close();
  });

  await test.step("the worker signs in by invite and confirms the email that staff entered", async () => {
    await staffPhone.tap("Add your first worker");
    await staffPhone.fillField("Name", "Sukardi");
    await staffPhone.getField("Nationality").selectOption("Indonesia");
    await staffPhone.getField("Language").selectOption("English");
    await staffPhone.fillField("Arrival date", getRelativeDate(60));
    await staffPhone.fillField("Email address", workerEmail);
    await staffPhone.fillField("Supervisor", "Takeshi Mori");
    await staffPhone.tap("Save");
    await openCase(staffPhone, "Sukardi");
    await staffPhone.tap("Invite");
    await signInWithNewInvite(workerPhone, staffPhone);
    await staffPhone.tap("Back");
    await tapButtons(workerPhone, "Add email", "Send my code");
    await workerPhone.getField("6-digit code").waitFor();
    await workerPhone.fillField("6-digit code", await readEmailCode(workerEmail));
    await workerPhone.tap("Save");
    await workerPhone.getByRole("heading", "Coming up").waitFor();
    await expect(workerPhone.getByRole("button", "Add email")).toHaveCount(0);
  });

  await test.step("guidance is confirmed, recorded and signed", async () => {
    await tapButtons(staffPhone, /Pre-arrival guidance/, "Pre-arrival guidance", "Save");
    await tapNotification(workerPhone, "Pre-arrival guidance");
    await workerPhone.tap("I will attend");
    await tapButtons(staffPhone, /Pre-arrival guidance.*Confirmed/, "Create the record");
    await staffPhone.fillField("Date", getRelativeDate(-100));
    await staffPhone.fillField("End", "13:00");
    await tapButtons(staffPhone, "All topics were explained", "Save");
    await tapNotification(workerPhone, "A record needs your signature");
    await workerPhone.tap("Read and sign");
    await workerPhone.tap(/paid no deposit/, "checkbox");
    await drawSignature(workerPhone);
    await workerPhone.tap("Sign");
    await expect(staffPhone.getByRole("img", "Signature")).toBeVisible();
    await workerPhone.getByRole("heading", "Task").waitFor();
    await workerPhone.tap("Back");
    await tapButtons(staffPhone, "Mark done", "Back");
  });

  await test.step("the pickup defaults to the arrival date, and the arrival is confirmed", async () => {
    await tapButtons(staffPhone, /Airport transport/, "Airport pickup");
    await expect(staffPhone.getField("Date")).toHaveValue(getRelativeDate(60));
    await staffPhone.fillField("Place", "Kansai Airport");
    await staffPhone.tap("Save");
    await tapNotification(workerPhone, "Airport pickup");
    await expect(workerPhone.getText("Kansai Airport")).toBeVisible();
    await workerPhone.tap("Back");
    await tapButtons(staffPhone, /Airport pickup/, "Mark done", "Back");
    await staffPhone.getByRole("tab", "Tasks").waitFor();
    await tapButtons(staffPhone, "More actions", "Confirm arrival");
    // An arrival 82 days ago puts the first meeting inside its 14-day warning period.
    await staffPhone.fillField("Arrival date", getRelativeDate(-82));
    await staffPhone.tap("Confirm arrival");
    await expect(staffPhone.getText(/^Employed since/)).toBeVisible();
    await staffPhone.tap("Back");
  });

  await test.step("a flagged self-check leads to a meeting and a breach report", async () => {
    await workerPhone.tap(/Before your meeting/);
    await workerPhone.page
      .getByTestId("question-working_hours")
      .getByRole("radio", { name: "No", exact: true })
      .click();
    await workerPhone.tap("Send answers");
    await tapNotification(staffPhone, "self-check");
    await expect(staffPhone.getByRole("heading", "Worker’s self-check")).toBeVisible();
    await tapButtons(staffPhone, "Record", /Worker interview/, FILL_REMAINING);
    const question = staffPhone.page.getByTestId("question-working_hours");
    await question.getByRole("radio", { name: "Problem", exact: true }).click();
    await question.getByRole("textbox").fill("Two hours of unpaid overtime a day");
    await staffPhone.tap(/Supervisor/, "tab");
    await tapButtons(staffPhone, FILL_REMAINING, "Save", "Labour Standards Inspection Office");
    await staffPhone.tap(/Breach of standards/, "checkbox");
    await staffPhone.fillField("Date of the breach", getRelativeDate(-5));
    await staffPhone.tap("Save report");
    await staffPhone.getByRole("heading", "Meeting record").waitFor();
    await expect(staffPhone.getText("Closed: report to file").last()).toBeVisible();
    await expect(staffPhone.getText("A report is needed")).toHaveCount(0);
    await staffPhone.tap("Back");
  });

  await test.step("the worker follows the job change from Home", async () => {
    await staffPhone.tap("Job Change", "tab");
    await staffPhone.tap("Open a case");
    await staffPhone.tap("Downsizing", "radio");
    await staffPhone.tap("Save");
    await workerPhone.tap(/Changing jobs/);
    await expect(workerPhone.getText("Register at Hello Work")).toBeVisible();
    await tapButtons(staffPhone, "Close case", "Closed without a new job");
    await workerPhone.tap("Back");
    await workerPhone.tap("Checklist", "tab");
    await expect(workerPhone.getByRole("button", /Changing jobs/)).toContainText("Done");
  });

  await test.step("ending support offers the send-off and opens its deadline", async () => {
    await tapButtons(staffPhone, "More actions", "End support");
    await staffPhone.tap("Went home", "radio");
    await staffPhone.tap("Arrange");
    await staffPhone.fillField("Place", "Kansai Airport");
    await tapButtons(staffPhone, "Save", "View", "Mark done", "Yes, mark done", "Back", "End support");
    await staffPhone.getText("Support ended").last().waitFor();
    await workerPhone.tap("Home", "tab");
    await expect(workerPhone.getText("Your support has ended")).toBeVisible();
    await tapButtons(staffPhone, "Back", "Deadlines");
    await expect(staffPhone.getByRole("button", /Notify Immigration of a breach/)).toBeVisible();
    await expect(staffPhone.getByRole("button", /that the contract ended/)).toBeVisible();
  });
});
