// Shows each notification as a banner. Browser tests set window.OTONARI_NOTIFICATION_PERMISSION.
import { colors, shadows } from "../../src/constants/theme";

const BANNER_ID = "notification-banner";
const BANNER_DURATION_MS = 6000;
// Only the text takes clicks, so the header buttons behind the banner stay usable.
const BANNER_STYLE = `position: fixed; inset: 6px 6px auto; z-index: 10000; padding: 10px 16px 10px 72px;
  border-radius: 18px; background: ${colors.text}; box-shadow: ${shadows.hero}; pointer-events: none`;
const TEXT_STYLE = `max-height: 54px; overflow: hidden; padding: 0; border: 0; background: none;
  color: ${colors.onPrimary}; font: 13px/18px system-ui; text-align: left; white-space: pre-line;
  cursor: pointer; pointer-events: auto`;

const tapListeners = new Set();
let reminderTimers = [];

export const getPermissionStatus = async () => window.OTONARI_NOTIFICATION_PERMISSION ?? "granted";

export async function requestPermission() {
  window.OTONARI_NOTIFICATION_PERMISSION = "granted";
}

export const dismissNotifications = async () => document.getElementById(BANNER_ID)?.remove();

export async function showNotification({ title, body, data }) {
  const banner = Object.assign(document.createElement("aside"), {
    id: BANNER_ID,
    ariaLabel: "Notification banner",
    style: BANNER_STYLE,
  });
  const button = Object.assign(document.createElement("button"), {
    textContent: `${title}\n${body}`,
    ariaLabel: "Notification",
    style: TEXT_STYLE,
  });
  button.addEventListener("click", () => {
    banner.remove();
    tapListeners.forEach((listener) => listener(data));
  });
  banner.append(button);
  await dismissNotifications();
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

export async function replaceReminders(reminders) {
  reminderTimers.forEach(clearTimeout);
  reminderTimers = reminders.map((reminder) =>
    setTimeout(showNotification, reminder.timestamp - Date.now(), reminder),
  );
}

// A browser tab has no app icon.
export async function setBadgeCount() {}

export function subscribeToTaps(listener) {
  tapListeners.add(listener);
  return () => {
    tapListeners.delete(listener);
  };
}
