import { createWorkerRecord, getRelativeTime } from "./support/api";
import { expect, test } from "./support/fixtures";
import { openCase } from "./support/steps";

test("acceptance 3: a meeting with issues stays open until its report is saved", async ({
  openPhone,
  staff,
  worker,
}) => {
  const getMeetingStatus = async () => (await staff.getItems(`/meetings?workerId=${worker.id}`))[0]?.status;
  const phone = await openPhone(staff);
  await openCase(phone, "Sukardi");
  await phone.tap("Record");

  await phone.tap(/Issues found/, "checkbox");
  await phone.tap("Save");
  await expect(phone.getByRole("heading", "Violation report")).toBeVisible();
  await expect.poll(getMeetingStatus).toBe("open");

  await phone.tap("Labour Standards Inspection Office");
  await phone.tap("Save report");
  await expect.poll(getMeetingStatus).toBe("closed");
});

test("a case with a pending report links to its meeting", async ({ openPhone, staff, worker }) => {
  const meeting = {
    workerId: worker.id,
    heldAt: getRelativeTime(-1),
    attendees: ["worker"],
    issuesFound: true,
  };
  await staff.post("/meetings", meeting);
  const phone = await openPhone(staff);
  await openCase(phone, "Sukardi");

  await phone.tap("View");

  await expect(phone.getByRole("button", /Open: needs a report/)).toBeVisible();
});

test("voiding the only meeting restores the due date that counts from arrival", async ({
  openPhone,
  staff,
}) => {
  const worker = await createWorkerRecord(staff, { arrivalDate: "2024-01-15" });
  await staff.post("/meetings", { workerId: worker.id, heldAt: getRelativeTime(-1), attendees: ["worker"] });
  const phone = await openPhone(staff);
  await openCase(phone, "Sukardi");
  await phone.tap("Meetings", "tab");
  await phone.tap(/Closed: no issues/);

  await phone.tap("More actions");
  await phone.tap("Void meeting");
  await phone.fillField("Reason", "Recorded for the wrong worker");
  await phone.tap("Void this meeting");
  await phone.getByRole("heading", "Meeting record").waitFor();
  await phone.tap("Back");

  await expect(phone.getText("Meeting by 15 Apr 2024")).toBeVisible();
});
