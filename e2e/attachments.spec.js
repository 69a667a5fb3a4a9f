import { createTask, getRelativeDate } from "./support/api";
import { addFile, PHOTO, tapAndDownload } from "./support/files";
import { expect, test } from "./support/fixtures";

test("a photo added offline persists across a restart, and staff then view and save it", async ({
  openPhone,
  staff,
  worker,
}) => {
  const [workerPhone, staffPhone] = [await openPhone(worker), await openPhone(staff)];
  await staffPhone.openRoute("WorkerCase", { workerId: worker.id, tab: "documents" });
  await workerPhone.setOffline(true);
  await workerPhone.openRoute("Documents");
  await addFile(workerPhone, PHOTO);
  await expect(workerPhone.getByRole("button", /在留カード/)).toContainText("pending sync");

  await workerPhone.restart();
  await workerPhone.setOffline(false);

  await staffPhone.tap(/在留カード/);
  await expect(staffPhone.getByRole("img", PHOTO.name)).toBeVisible();
  expect((await tapAndDownload(staffPhone, "Save")).content.toString("latin1", 1, 4)).toBe("PNG");
});

test("a file whose content does not match its extension is rejected and can be discarded", async ({
  openPhone,
  staff,
  worker,
}) => {
  const task = await createTask(staff, worker);
  const phone = await openPhone(staff);
  await phone.openRoute("TaskDetail", { taskId: task.id });

  await addFile(phone, {
    name: "form.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from("<html></html>"),
  });
  await phone.tap(/form\.pdf.*Not saved/);

  await expect(phone.getText(/This type of file cannot be added/)).toBeVisible();
  await phone.tap("Discard");
  await phone.tap("Discard this change");
  await expect(phone.getText("form.pdf")).toHaveCount(0);
});

test("a duty and its scan saved offline both reach the worker", async ({ openPhone, staff, worker }) => {
  const [staffPhone, workerPhone] = [await openPhone(staff), await openPhone(worker)];
  await workerPhone.openRoute("Duty", { category: "guidance" });
  await staffPhone.openRoute("DutyOverrideForm", {
    workerId: worker.id,
    category: "guidance",
    kind: "completed_earlier",
  });
  await staffPhone.fillField("Date completed", getRelativeDate(-90));
  await staffPhone.setOffline(true);
  await addFile(staffPhone, PHOTO);
  await staffPhone.tap("Save");
  await expect(staffPhone.getText("Offline. 2 changes will be sent later.").first()).toBeVisible();

  await staffPhone.setOffline(false);

  await expect(workerPhone.getText(PHOTO.name)).toBeVisible();
});
