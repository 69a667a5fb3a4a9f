import {
  createAdmin,
  generateEmail,
  generateUniqueName,
  getRelativeDate,
  readEmailCode,
} from "./support/api";
import { expect, test } from "./support/fixtures";
import {
  answerQuestion,
  createInviteCode,
  drawSignature,
  FILL_REMAINING,
  openCase,
  signInWithInvite,
} from "./support/steps";

// The year is backdated. A meeting 82 days ago puts today inside the next one's 14-day warning period.
const GUIDANCE_DAY_OFFSET = -380;
const ARRIVAL_DAY_OFFSET = -340;
const PAST_MEETING_DAY_OFFSETS = [-254, -168, -82];

async function tapButtons(phone, ...names) {
  for (const name of names) await phone.tap(name);
}

const tapNotification = (phone, text) =>
  phone.getByRole("button", "Notification").filter({ hasText: text }).click();

test("a new organisation supports one worker from contract to departure", async ({ openPhone }) => {
  test.slow();
  const admin = await createAdmin();
  const [adminPhone, staffPhone, workerPhone] = await Promise.all([
    openPhone(admin),
    openPhone(),
    openPhone(),
  ]);
  const workerEmail = generateEmail();

  await test.step("the admin creates the organisation and invites its support lead", async () => {
    await adminPhone.tap(/Organisations/, "tab");
    await adminPhone.tap("Add");
    await adminPhone.fillField("Organisation name", generateUniqueName("Uwajima Pearls"));
    await tapButtons(adminPhone, "Save", "Invite the support lead");
    await adminPhone.fillField("Name", "Ken Doi");
    await adminPhone.tap("English", "radio");
    await signInWithInvite(staffPhone, await createInviteCode(adminPhone));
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
    await signInWithInvite(workerPhone, await createInviteCode(staffPhone));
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
    await staffPhone.fillField("Date", getRelativeDate(GUIDANCE_DAY_OFFSET));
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
    await staffPhone.fillField("Arrival date", getRelativeDate(ARRIVAL_DAY_OFFSET));
    await staffPhone.tap("Confirm arrival");
    await expect(staffPhone.getText(/^Employed since/)).toBeVisible();
  });

  await test.step("three quarterly meetings without issues clear the overdue flag", async () => {
    await expect(staffPhone.getText(/days overdue$/).first()).toBeVisible();
    for (const dayOffset of PAST_MEETING_DAY_OFFSETS) {
      await staffPhone.tap("Record");
      await staffPhone.fillField("Date", getRelativeDate(dayOffset));
      await tapButtons(staffPhone, /Worker interview/, FILL_REMAINING);
      await staffPhone.getByRole("tab", /Worker 18/).waitFor();
      await tapButtons(staffPhone, FILL_REMAINING, "Save");
      await staffPhone.getByRole("heading", "Meeting record").waitFor();
      await staffPhone.tap("Back");
    }
    await staffPhone.tap("Back");
    await expect(staffPhone.getByRole("button", /Sukardi/)).toContainText(/Due in \d+ days/);
  });

  await test.step("a flagged self-check leads to the fourth meeting and a breach report", async () => {
    await workerPhone.tap(/Before your meeting/);
    await answerQuestion(workerPhone, "working_hours", "No", "I work late every day.");
    await workerPhone.tap("Send answers");
    await tapNotification(staffPhone, "self-check");
    await expect(staffPhone.getByRole("heading", "Worker’s self-check")).toBeVisible();
    await tapButtons(staffPhone, "Record", /Worker interview/, FILL_REMAINING);
    await answerQuestion(staffPhone, "working_hours", "Problem", "Two hours of unpaid overtime a day");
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

  await test.step("the worker reads all four meetings", async () => {
    await workerPhone.tap(/Next meeting/);
    await expect(workerPhone.getByRole("button", "My answers")).toHaveCount(4);
    await workerPhone.tap("Back");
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

  await test.step("ending support offers the departure task and opens its deadline", async () => {
    await tapButtons(staffPhone, "More actions", "End support");
    await staffPhone.tap("Went home", "radio");
    await staffPhone.tap("Arrange");
    await staffPhone.fillField("Place", "Kansai Airport");
    await tapButtons(staffPhone, "Save", "View", "Mark done", "Yes, mark done", "Back", "End support");
    await staffPhone.getText("Support ended").last().waitFor();
    await workerPhone.tap("Home", "tab");
    await expect(workerPhone.getText("Your support has ended")).toBeVisible();
    await workerPhone.tap("Buddy", "tab");
    await workerPhone.getByRole("heading", "Buddy").waitFor();
    await expect(workerPhone.getText("Your support has ended").last()).toBeVisible();
    await expect(workerPhone.getByRole("button", "Ask for a buddy")).toHaveCount(0);
    await tapButtons(staffPhone, "Back", "Deadlines");
    await expect(staffPhone.getByRole("button", /Notify Immigration of a breach/)).toBeVisible();
    await expect(staffPhone.getByRole("button", /that the contract ended/)).toBeVisible();
  });
});
