// Steps through the interface that several spec files share.
import { readEmailCode } from "./api";

export async function requestEmailCode(phone, email) {
  await phone.fillField("Email address", email);
  await phone.tap("Send my code");
  await phone.getField("6-digit code").waitFor();
}

export async function signInWithEmail(phone, email) {
  await requestEmailCode(phone, email);
  await phone.fillField("6-digit code", await readEmailCode(email));
  await phone.tap("Sign in");
}

export async function signOut(phone) {
  await phone.tap("Menu");
  await phone.tap("Sign out");
  await phone.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await phone.getByRole("button", "Send my code").waitFor();
}

/** Fills and saves the open worker form. `otherFields` maps labels to values. */
export async function saveWorkerForm(phone, displayName, otherFields = {}) {
  await phone.fillField("Name", displayName);
  await phone.getField("Nationality").selectOption("Vietnam");
  for (const [label, value] of Object.entries(otherFields)) await phone.fillField(label, value);
  await phone.tap("Save");
}

export async function openCase(phone, displayName) {
  await phone.tap(new RegExp(displayName));
  await phone.getByRole("tab", "Meetings").waitFor();
  await phone.waitUntilLoaded();
}

export async function drawSignature({ page }) {
  const pad = page.getByTestId("signature-pad");
  await pad.hover({ position: { x: 40, y: 40 } });
  await page.mouse.down();
  await pad.hover({ position: { x: 120, y: 100 } });
  await pad.hover({ position: { x: 200, y: 40 } });
  await page.mouse.up();
}
