import { createTask, createWorkerRecord, getRelativeDate } from "./support/api";
import { expect, test } from "./support/fixtures";
import { openCase } from "./support/steps";

async function openTaskForm(phone, templateTitle) {
  await openCase(phone, "Sukardi");
  await phone.tap("New task");
  await phone.tap(templateTitle);
}

async function addWorkerToTask(phone, displayName) {
  await phone.tap(/^For/);
  await phone.tap(displayName, "checkbox");
  await phone.tap("Done (2 selected)");
}

test("acceptance 4: guidance for an employed worker is rejected as pre-entry only", async ({
  openPhone,
  staff,
  worker,
}) => {
  const phone = await openPhone(staff);

  await openTaskForm(phone, /Pre-arrival guidance/);
  await phone.tap("Save");

  await expect(phone.getText(/Guidance is for pre-entry workers only/)).toBeVisible();
  expect(await worker.getItems("/tasks")).toEqual([]);
});

test("one form creates a task for each chosen worker", async ({ openPhone, staff, worker }) => {
  const otherWorker = await createWorkerRecord(staff, { displayName: "Hnin Wai" });
  const phone = await openPhone(staff);
  await openTaskForm(phone, /Open a bank account/);

  await addWorkerToTask(phone, /Hnin Wai/);
  await phone.tap("Save");

  const listWorkerIds = async () => (await staff.getItems("/tasks")).map((task) => task.workerId).sort();
  await expect.poll(listWorkerIds).toEqual([worker.id, otherWorker.id].sort());
});

test("after a partial rejection only the rejected worker stays selected", async ({
  openPhone,
  staff,
  worker,
}) => {
  await createWorkerRecord(staff, { displayName: "Hnin Wai", arrivalDate: getRelativeDate(60) });
  const phone = await openPhone(staff);
  await openTaskForm(phone, /Pre-arrival guidance/);

  await addWorkerToTask(phone, /Hnin Wai/);
  await phone.tap("Save");

  await expect(phone.getText(/Saved for 1, but not for Sukardi/)).toBeVisible();
  await expect(phone.getByRole("button", `For · ${worker.displayName}`)).toBeVisible();
});

test("a template saved in English appears in the worker's language", async ({ openPhone, staff, worker }) => {
  await worker.patch("/me", { language: "ja" });
  const staffPhone = await openPhone(staff);
  await openTaskForm(staffPhone, /Open a bank account/);
  await staffPhone.tap("Save");

  const workerPhone = await openPhone(worker);

  await expect(workerPhone.getText("銀行口座の開設")).toBeVisible();
});

test("the worker confirms attendance from the checklist", async ({ openPhone, staff, worker }) => {
  const task = await createTask(staff, worker);
  const phone = await openPhone(worker);

  await phone.tap("Checklist", "tab");
  await phone.tap(/City hall and tax/);
  await phone.tap("I will attend");

  await expect.poll(async () => (await staff.get(`/tasks/${task.id}`)).status).toBe("confirmed");
});

test("completing a departure asks about the security gate", async ({ openPhone, staff, worker }) => {
  const task = await createTask(staff, worker, {
    category: "transport",
    templateKey: "departure",
    transportDirection: "departure",
    place: "Kansai Airport",
  });
  const phone = await openPhone(staff);
  await phone.openRoute("TaskDetail", { taskId: task.id });

  await phone.tap("Mark done");
  await phone.tap("Yes, mark done");

  await expect(phone.getText("Marked done by")).toBeVisible();
});

test("a duty recorded as completed earlier is done on the worker's checklist", async ({
  openPhone,
  staff,
  worker,
}) => {
  const staffPhone = await openPhone(staff);
  await openCase(staffPhone, "Sukardi");

  await staffPhone.tap(/Pre-arrival guidance/);
  await staffPhone.tap("Completed earlier");
  await staffPhone.fillField("Date completed", "2024-05-01");
  await staffPhone.tap("Save");

  const workerPhone = await openPhone(worker);
  await workerPhone.tap("Checklist", "tab");
  await expect(workerPhone.getByRole("button", /Before you arrive/)).toContainText("Done");
});

test.describe("moving the residence application of a worker with planned guidance", () => {
  const GUIDANCE_DAY_OFFSET = 5;
  const getWarning = (phone) => phone.getText(/too late for this application date/);

  async function openFormWithLateGuidance(openPhone, staff) {
    const worker = await createWorkerRecord(staff, { arrivalDate: getRelativeDate(60) });
    const scheduledAt = `${getRelativeDate(GUIDANCE_DAY_OFFSET)}T10:00:00+09:00`;
    await staff.post("/tasks", { workerId: worker.id, category: "guidance", title: "Guidance", scheduledAt });
    const phone = await openPhone(staff);
    await phone.openRoute("WorkerForm", { workerId: worker.id });
    await phone.fillField("Residence application date", getRelativeDate(GUIDANCE_DAY_OFFSET));
    return phone;
  }

  test("to the day of the guidance shows a warning", async ({ openPhone, staff }) => {
    const phone = await openFormWithLateGuidance(openPhone, staff);

    await expect(getWarning(phone)).toBeVisible();
  });

  test("to the day after the guidance removes the warning", async ({ openPhone, staff }) => {
    const phone = await openFormWithLateGuidance(openPhone, staff);
    await getWarning(phone).waitFor();

    await phone.fillField("Residence application date", getRelativeDate(GUIDANCE_DAY_OFFSET + 1));

    await expect(getWarning(phone)).toBeHidden();
  });
});
