import { tapAndDownload } from "./support/files";
import { expect, test } from "./support/fixtures";

async function openNewCase(openPhone, staff, worker) {
  const phone = await openPhone(staff);
  await phone.openRoute("WorkerCase", { workerId: worker.id, tab: "job_change" });
  await phone.tap("Open a case");
  await phone.tap("Downsizing", "radio");
  await phone.tap("Save");
  await phone.getText("Looking for a job").waitFor();
  return phone;
}

test("acceptance 9: -1 leave days is rejected", async ({ openPhone, staff, worker }) => {
  const phone = await openNewCase(openPhone, staff, worker);

  await phone.tap("Edit");
  await phone.fillField("Leave days granted", "-1");
  await phone.tap("Save");

  await expect(phone.getText("Enter 0 or more.")).toBeVisible();
  expect(await staff.getItems("/job-change-cases")).toMatchObject([{ leaveDaysGranted: 0 }]);
});

test("a letter started from the template reaches the worker with its formatting", async ({
  openPhone,
  staff,
  worker,
}) => {
  const staffPhone = await openNewCase(openPhone, staff, worker);
  await staffPhone.tap(/Reference letter/);
  const editor = staffPhone.page.getByTitle("Edit the letter").contentFrame();
  await editor.getByText("Strengths:").click();
  await editor.getByRole("button", { name: "Bold" }).click();
  await staffPhone.page.keyboard.insertText("誠実です");
  await staffPhone.tap("Save");

  const workerPhone = await openPhone(worker);
  await workerPhone.openRoute("Checklist");
  await workerPhone.tap(/Changing jobs/);
  await workerPhone.tap(/Reference letter/);
  const { content } = await tapAndDownload(workerPhone, "Save as PDF");

  expect(String(content)).toMatch(/recommend Sukardi.*Strengths:<b>誠実です<\/b>/);
});

test("an offer is recorded, and closing the case as placed offers to end support", async ({
  openPhone,
  staff,
  worker,
}) => {
  const phone = await openNewCase(openPhone, staff, worker);
  await phone.tap("Add");
  await phone.fillField("Employer name", "Iyo Bakery");
  await phone.tap("Save");
  await phone.tap(/Iyo Bakery/);
  await phone.tap("Offer", "radio");
  await phone.tap("Save");

  await phone.tap("Close case");
  await phone.tap("Found a new job");

  await expect(phone.getText("End support for this worker?")).toBeVisible();
  await expect
    .poll(() => staff.getItems("/job-change-cases"))
    .toMatchObject([{ status: "placed", candidates: [{ employer: "Iyo Bakery", status: "offer" }] }]);
});
