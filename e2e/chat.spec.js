import { createWorker } from "./support/api";
import { PHOTO, tapAndChooseFile } from "./support/files";
import { expect, test } from "./support/fixtures";

async function openThread(openPhone, user, peer, options) {
  const phone = await openPhone(user, options);
  await phone.openRoute("Thread", { userId: peer.id });
  await expect(phone.page.getByRole("textbox", { name: /Message|メッセージ/ })).toBeVisible();
  await expect(phone.getText(/Needs connection|接続が必要/)).toBeHidden();
  return phone;
}

async function sendMessage(phone, text) {
  await phone.fillField("Message", text);
  await phone.tap("Send");
}

/** Phone options under which the server's socket frames that contain `text` are dropped. */
const dropServerFrames = (text) => ({
  beforeStart: (page) =>
    page.routeWebSocket(/socket\.io/, (socket) =>
      socket.connectToServer().onMessage((frame) => frame.includes(text) || socket.send(frame)),
    ),
});

test("a message arrives live and is marked read", async ({ openPhone, staff, worker }) => {
  const staffPhone = await openThread(openPhone, staff, worker);
  const workerPhone = await openPhone(worker);
  await workerPhone.tap(/Chat/, "tab");
  await workerPhone.tap("New chat");
  await workerPhone.tap("Aya Ito");

  await sendMessage(workerPhone, "Selamat pagi");

  await expect(staffPhone.getText("Selamat pagi")).toBeVisible();
  await expect(workerPhone.getText(/· Read/)).toBeVisible();
});

test("each side reads a quick phrase in its own language", async ({ openPhone, staff }) => {
  const worker = await createWorker(staff, { language: "ja" });
  const workerPhone = await openThread(openPhone, worker, staff);
  const staffPhone = await openThread(openPhone, staff, worker);

  await staffPhone.tap("Quick phrases");
  await staffPhone.tap("Plans", "radio");
  await staffPhone.tap("I will be 10 minutes late.");

  await expect(workerPhone.getText("10分遅れます。")).toBeVisible();
});

test("a photo reaches the peer", async ({ openPhone, staff, worker }) => {
  const staffPhone = await openThread(openPhone, staff, worker);
  const workerPhone = await openThread(openPhone, worker, staff);

  await workerPhone.tap("Photo");
  await tapAndChooseFile(workerPhone, /Choose/, PHOTO);

  await expect(staffPhone.getByRole("img", "Photo")).toBeVisible();
});

test("a failed message persists across a restart, and its retry creates one message", async ({
  openPhone,
  staff,
  worker,
}) => {
  const phone = await openThread(openPhone, worker, staff);
  await phone.setOffline(true);
  await expect(phone.getText("Needs connection")).toBeVisible();
  await sendMessage(phone, "Are you there?");
  await expect(phone.getText("Not sent")).toBeVisible();
  await phone.setOffline(false);
  await phone.restart();
  await phone.openRoute("Thread", { userId: staff.id });
  await expect(phone.getText("Not sent")).toBeVisible();
  await expect(phone.getText("Needs connection")).toBeHidden();

  await phone.tap("Retry");

  await expect(phone.getText(/^\d\d:\d\d$/)).toBeVisible();
  expect(await staff.get("/threads/unread-counts")).toMatchObject({ messageCount: 1 });
});

test("a missed message is fetched when the next one arrives", async ({ openPhone, staff, worker }) => {
  const workerPhone = await openThread(openPhone, worker, staff, dropServerFrames("Missed"));
  const staffPhone = await openThread(openPhone, staff, worker);
  await sendMessage(staffPhone, "Missed");

  await sendMessage(staffPhone, "Next");

  await expect(workerPhone.getByRole("button", "Next")).toBeVisible();
  expect(await workerPhone.getByRole("button", "Missed").count()).toBe(1);
});

test("tapping a notification opens its announcement, which staff then see as read", async ({
  openPhone,
  staff,
  worker,
}) => {
  const workerPhone = await openPhone(worker);
  const staffPhone = await openPhone(staff);
  await staffPhone.openRoute("Announcements");
  await staffPhone.tap("New announcement");
  await staffPhone.tap("Typhoon", "radio");
  await staffPhone.tap("Send");

  await workerPhone.tap("Notification");

  await expect(workerPhone.getText(/^A typhoon is coming/)).toBeVisible();
  await expect(staffPhone.getText("Read by 1 of 1")).toBeVisible();
});

test("with notifications denied, the badge updates without a banner", async ({
  openPhone,
  staff,
  worker,
}) => {
  const phone = await openPhone(worker, {
    beforeStart: (page) =>
      page.addInitScript(() => Object.assign(window, { OTONARI_NOTIFICATION_PERMISSION: "denied" })),
  });
  await phone.waitUntilLoaded();

  await staff.post("/announcements", { audience: "all", templateKey: "snow" });

  await phone.tap("Notifications: 1 new");
  await expect(phone.getByRole("button", "Open Settings")).toBeVisible();
  expect(await phone.getByRole("button", "Notification").count()).toBe(0);
});

test("a switch in the settings mutes its category", async ({ openPhone, worker }) => {
  const phone = await openPhone(worker);
  await phone.tap("Notifications");
  await phone.tap("Notification settings");

  await phone.tap("Messages", "switch");

  await expect
    .poll(() => worker.get("/notification-settings"))
    .toMatchObject({ mutedCategories: ["messages"] });
  await expect(phone.getByRole("switch", "Messages")).not.toBeChecked();
});
