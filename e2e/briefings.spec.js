import { createTask, getRelativeDate } from "./support/api";
import { tapAndChooseFile } from "./support/files";
import { expect, test } from "./support/fixtures";
import { drawSignature } from "./support/steps";

function createOrientation(staff, worker) {
  const scheduledAt = `${getRelativeDate(-1)}T09:00:00+09:00`;
  return createTask(staff, worker, { category: "orientation", templateKey: "life", scheduledAt });
}

async function fillBriefingForm(phone, task, endTime) {
  await phone.openRoute("TaskDetail", { taskId: task.id });
  await phone.tap("Create the record");
  await phone.fillField("End", endTime);
  await phone.tap("All topics were explained");
}

test("the worker's signature on their own phone locks the orientation record", async ({
  openPhone,
  staff,
  worker,
}) => {
  const task = await createOrientation(staff, worker);
  const staffPhone = await openPhone(staff);
  await fillBriefingForm(staffPhone, task, "14:30");
  await expect(
    staffPhone.getText("Total: 5 h 30 min. This is shorter than the usual 8 hours."),
  ).toBeVisible();
  await staffPhone.tap("Save");
  await staffPhone.getByRole("button", "Edit").waitFor();

  const workerPhone = await openPhone(worker);
  await workerPhone.openRoute("TaskDetail", { taskId: task.id });
  await expect(workerPhone.getByRole("button", "Read and sign")).toBeInViewport();
  await workerPhone.tap("Read and sign");
  await drawSignature(workerPhone);
  await workerPhone.tap("Sign");

  await expect(staffPhone.getByRole("img", "Signature").locator("path")).toHaveAttribute(
    "d",
    /^M(\d+ \d+L){3,}\d+ \d+$/,
  );
  await expect(staffPhone.getByRole("button", "Edit")).toHaveCount(0);
});

test("a photo of the signed sheet locks the orientation record", async ({ openPhone, staff, worker }) => {
  const phone = await openPhone(staff);
  await fillBriefingForm(phone, await createOrientation(staff, worker), "17:00");
  await phone.tap("Save");
  await phone.tap("Signed on paper");
  await phone.getByRole("heading", "Signed sheet").waitFor();
  const photo = { name: "sheet.png", mimeType: "image/png", buffer: await phone.page.screenshot() };

  await phone.tap(/^Add/);
  await tapAndChooseFile(phone, "Take a photo", photo);
  await expect(phone.getByRole("button", /sheet\./)).toContainText("Aya Ito");
  await phone.tap("Save and lock the record");

  await expect
    .poll(() => staff.getItems(`/briefings?workerId=${worker.id}`))
    .toMatchObject([{ signatureMethod: "paper", signedOn: getRelativeDate(-1) }]);
});
