import { createWorker, getRelativeDate } from "./support/api";
import {
  buildCallOptions,
  createLesson,
  createVideoTask,
  expectIncomingMedia,
  joinLessonRoom,
  joinTaskRoom,
  listCapturedTrackStates,
} from "./support/calls";
import { expect, test } from "./support/fixtures";

test("acceptance 10: with the camera denied, guidance opens audio-only with a Settings hint", async ({
  openPhone,
  staff,
}) => {
  const worker = await createWorker(staff, { arrivalDate: getRelativeDate(60) });
  const task = await createVideoTask(staff, worker, { category: "guidance", templateKey: "pre_arrival" });
  const staffPhone = await openPhone(staff, buildCallOptions());
  await joinTaskRoom(staffPhone, task);
  const workerPhone = await openPhone(worker, buildCallOptions({ permissions: ["microphone"] }));

  await joinTaskRoom(workerPhone, task);

  await expect(workerPhone.getText("Audio only. To be seen, allow the camera in Settings.")).toBeVisible();
  await expect(workerPhone.getByRole("button", "Open Settings")).toBeVisible();
  await expectIncomingMedia(staffPhone, { audio: 1, video: 0 });
  await expectIncomingMedia(workerPhone, { audio: 1, video: 1 });
});

test("three participants exchange audio and video until they leave", async ({ openPhone, staff, worker }) => {
  test.slow();
  const lesson = await createLesson(staff);
  const users = [staff, worker, await createWorker(staff, { displayName: "Hnin Wai" })];
  const phones = await Promise.all(users.map((user) => openPhone(user, buildCallOptions())));
  const [teacherPhone, workerPhone] = phones;
  const expectFullMesh = () =>
    Promise.all(phones.map((phone) => expectIncomingMedia(phone, { audio: 2, video: 2 })));

  await test.step("all join at once", async () => {
    await Promise.all(phones.map((phone) => joinLessonRoom(phone, lesson)));
    await expectFullMesh();
  });

  await test.step("one drops without leaving, and rejoins", async () => {
    await workerPhone.page.reload();
    await workerPhone.waitUntilLoaded();
    await joinLessonRoom(workerPhone, lesson);
    await expectFullMesh();
  });

  await test.step("muting shows on the other phones", async () => {
    await workerPhone.tap("Mute");
    await expect(teacherPhone.getByRole("img", "Sukardi · Muted")).toBeVisible();
  });

  await test.step("leaving releases the camera and the microphone", async () => {
    await workerPhone.tap("Leave");
    await expect.poll(() => listCapturedTrackStates(workerPhone)).toEqual(["audio ended", "video ended"]);
    await expect(teacherPhone.getText("2 people")).toBeVisible();
  });
});

test("a denied microphone prompts for Settings", async ({ openPhone, staff, worker }) => {
  const task = await createVideoTask(staff, worker);
  const phone = await openPhone(worker, buildCallOptions({ permissions: ["camera"] }));

  await joinTaskRoom(phone, task);

  await expect(phone.getText("Allow the microphone")).toBeVisible();
  await expect(phone.getByRole("button", "Open Settings")).toBeVisible();
});

test("the join link's stream plays in the room", async ({ openPhone, staff, worker }) => {
  const phone = await openPhone(worker, buildCallOptions());
  await joinLessonRoom(phone, await createLesson(staff));

  await phone.tap("Video");

  const video = phone.page.locator("video[src*='test-stream']");
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
});
