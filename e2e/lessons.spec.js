import { createWorker, getRelativeDate } from "./support/api";
import { createLesson } from "./support/calls";
import { expect, test } from "./support/fixtures";

test("acceptance 5: joining a lesson at capacity shows Lesson full", async ({ openPhone, staff, worker }) => {
  const lesson = await createLesson(staff, { capacity: 1 });
  const otherWorker = await createWorker(staff, { displayName: "Hnin Wai" });
  await otherWorker.post(`/lessons/${lesson.id}/join`);
  const phone = await openPhone(worker);
  await phone.openRoute("Lessons");

  await phone.tap("Join");

  await expect(phone.getText("Lesson full")).toBeVisible();
  expect((await staff.get(`/lessons/${lesson.id}`)).workerIds).toEqual([otherWorker.id]);
});

test("a weekly series is scheduled, reserved and cancelled", async ({ openPhone, staff, worker }) => {
  const [staffPhone, workerPhone] = await Promise.all([openPhone(staff), openPhone(worker)]);

  await test.step("staff schedule two weeks", async () => {
    await staffPhone.openRoute("LessonForm");
    await staffPhone.fillField("Date", getRelativeDate(3));
    await staffPhone.fillField("Number of weeks", "2");
    await staffPhone.tap("Save");
    await expect.poll(() => staff.getItems("/lessons")).toHaveLength(2);
  });

  await test.step("the worker reserves, and Join stays inactive", async () => {
    await workerPhone.openRoute("Lessons");
    await workerPhone.getByRole("button", "Reserve").first().click();
    await expect(workerPhone.getByRole("button", "Join")).toBeDisabled();
  });

  await test.step("staff cancel the series", async () => {
    const [lesson] = await staff.getItems("/lessons");
    await staffPhone.openRoute("LessonDetail", { lessonId: lesson.id });
    await staffPhone.tap("More actions");
    await staffPhone.tap("Cancel this and later weeks");
    await staffPhone.getText(/This cannot be undone/).waitFor();
    await staffPhone.tap("Cancel this and later weeks");
    await expect(workerPhone.getText("Cancelled")).toHaveCount(2);
  });
});

test("reopening Lessons shows a lesson created since the last open", async ({ openPhone, staff, worker }) => {
  const phone = await openPhone(worker);
  await phone.openRoute("Lessons");
  await phone.getText(/No lessons are planned/).waitFor();
  await phone.tap("Back");
  await createLesson(staff);

  await phone.openRoute("Lessons");

  await expect(phone.getByRole("button", "Join")).toBeVisible();
});

test("a class that staff list appears under the worker's Lessons", async ({ openPhone, staff, worker }) => {
  const staffPhone = await openPhone(staff);
  await staffPhone.openRoute("StudyResources");

  await staffPhone.tap("Add a class or website");
  await staffPhone.fillField("Name", "Sunday class");
  await staffPhone.tap("Save");
  // Workers get no live update of study resources.
  await expect.poll(() => staff.getItems("/study-resources")).toHaveLength(1);

  const workerPhone = await openPhone(worker);
  await workerPhone.openRoute("Lessons");
  await workerPhone.tap("Study", "tab");
  await expect(workerPhone.getText("Sunday class")).toBeVisible();
});

test("a favourite phrase is available after an offline restart", async ({ openPhone, worker }) => {
  const phone = await openPhone(worker);
  await phone.openRoute("Lessons", { tab: "phrases" });
  await phone.fillField("Search phrases", "ambulance");
  await phone.tap("Favourite · Please call an ambulance.", "checkbox");

  await phone.setOffline(true);
  await phone.restart();
  await phone.openRoute("Lessons", { tab: "phrases" });
  await phone.tap("Favourites", "radio");

  await expect(phone.getText("救急車を呼んでください。")).toBeVisible();
});
