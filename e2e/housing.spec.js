import { expect, test } from "./support/fixtures";

test("housing below the minimum area saves with a warning and appears on the worker's checklist", async ({
  openPhone,
  staff,
  worker,
}) => {
  const staffPhone = await openPhone(staff);
  await staffPhone.openRoute("WorkerCase", { workerId: worker.id, tab: "housing" });
  await staffPhone.tap("Bank account", "checkbox");
  await staffPhone.tap("Record the home");
  await staffPhone.tap("Company housing", "radio");
  await staffPhone.fillField("Address", "松山市湊町3-4");
  await staffPhone.fillField("People living there", "４");
  await staffPhone.fillField("Living space", "26");
  await staffPhone.tap("Save");
  await expect(staffPhone.getText(/Each person has 6.5 m² of living space/)).toBeVisible();

  const workerPhone = await openPhone(worker);
  await workerPhone.openRoute("Checklist");
  await workerPhone.tap(/Home and contracts/);

  await expect(workerPhone.getText("松山市湊町3-4")).toBeVisible();
  await expect(workerPhone.getText("Done")).toHaveCount(1);
});
