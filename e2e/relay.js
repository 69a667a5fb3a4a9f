// Runs under playwright.relay.config.js, which starts coturn and selects the production RoomGateway.
import {
  buildCallOptions,
  createLesson,
  expectIncomingMedia,
  joinLessonRoom,
  readConnectionStatistics,
} from "./support/calls";
import { expect, test } from "./support/fixtures";

test("a relay-only call carries audio and video through coturn", async ({ openPhone, staff, worker }) => {
  const lesson = await createLesson(staff);
  const options = buildCallOptions({ iceTransportPolicy: "relay" });
  const phones = await Promise.all([staff, worker].map((user) => openPhone(user, options)));

  await Promise.all(phones.map((phone) => joinLessonRoom(phone, lesson)));

  for (const phone of phones) {
    await expectIncomingMedia(phone, { audio: 1, video: 1 });
    expect((await readConnectionStatistics(phone)).at(-1).candidateType).toBe("relay");
  }
});
