import { createWorker } from "./support/api";
import {
  buildCallOptions,
  createLesson,
  expectIncomingMedia,
  joinLessonRoom,
  listCapturedTrackStates,
} from "./support/calls";
import { expect, test } from "./support/fixtures";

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

  await test.step("one disconnects without leaving, and rejoins", async () => {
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

test("the join link's stream plays in the room", async ({ openPhone, staff, worker }) => {
  const phone = await openPhone(worker, buildCallOptions());
  await joinLessonRoom(phone, await createLesson(staff));

  await phone.tap("Video");

  const video = phone.page.locator("video[src*='test-stream']");
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
});
