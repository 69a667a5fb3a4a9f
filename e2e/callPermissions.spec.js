import { createWorker, getRelativeDate } from "./support/api";
import { buildCallOptions, createVideoTask, expectIncomingMedia, joinTaskRoom } from "./support/calls";
import { getLaunchOptions } from "./support/environment";
import { expect, test } from "./support/fixtures";

test.use({ launchOptions: getLaunchOptions({ enforcesPermissions: true }) });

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

test("a denied microphone prompts for Settings", async ({ openPhone, staff, worker }) => {
  const task = await createVideoTask(staff, worker);
  const phone = await openPhone(worker, buildCallOptions({ permissions: ["camera"] }));

  await joinTaskRoom(phone, task);

  await expect(phone.getText("Allow the microphone")).toBeVisible();
  await expect(phone.getByRole("button", "Open Settings")).toBeVisible();
});
