// Steps through the interface that several spec files share.
import { readEmailCode } from "./api";

export const INVITE_CODE_PATTERN = /^\w{4}-\w{4}-\w{4}$/;
export const FILL_REMAINING = "Mark the rest “No problem”";

export const getQuestion = (phone, item) => phone.page.getByTestId(`question-${item}`);

export async function answerQuestion(phone, item, answer, details) {
  await getQuestion(phone, item).getByRole("radio", { name: answer, exact: true }).click();
  await getQuestion(phone, item).getByRole("textbox").fill(details);
}

/** Returns the code that the open invite screen issues. */
export async function createInviteCode(phone) {
  await phone.tap("Create invite code");
  return phone.getText(INVITE_CODE_PATTERN).textContent();
}

export async function signInWithInvite(phone, inviteCode) {
  await phone.tap("Invite code", "tab");
  await phone.getByRole("textbox", "Invite code").fill(inviteCode);
  await phone.tap("Sign in");
}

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
