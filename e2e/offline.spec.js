import { createStaff, createTask, getRelativeDate } from "./support/api";
import { API_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { openCase, saveWorkerForm, signInWithEmail, signOut } from "./support/steps";

/** Returns a list that collects the path of each outbox request that gets a response. */
function recordOutboxRequests(phone) {
  const paths = [];
  phone.page.on("response", (response) => {
    if (response.request().headers()["idempotency-key"]) paths.push(new URL(response.url()).pathname);
  });
  return paths;
}

async function addWorkerOffline(phone, otherFields) {
  await phone.waitUntilLoaded();
  await phone.setOffline(true);
  await phone.openRoute("WorkerForm");
  await saveWorkerForm(phone, "Hnin Wai", otherFields);
  await expect(phone.getByRole("button", /Hnin Wai/)).toContainText("pending sync");
}

async function revokePhoneSession(phone) {
  const token = await phone.page.evaluate(() => localStorage.getItem("otonari-preview-token"));
  await fetch(`${API_URL}/auth/logout`, { method: "POST", headers: { Authorization: `Bearer ${token}` } });
}

test("acceptance 7: a task marked done offline reaches a second device after reconnecting", async ({
  openPhone,
  staff,
  worker,
}) => {
  await createTask(staff, worker);
  const [phone, secondPhone] = [await openPhone(staff), await openPhone(staff)];
  await openCase(phone, "Sukardi");
  await openCase(secondPhone, "Sukardi");
  const getTaskRow = (device) => device.getByRole("button", /Register your address/);

  await phone.setOffline(true);
  await getTaskRow(phone).click();
  await phone.tap("Mark done");
  await phone.tap("Back");
  await expect(getTaskRow(phone)).toContainText("pending sync");
  await expect(getTaskRow(secondPhone)).toContainText("Planned");

  await phone.setOffline(false);
  await expect(getTaskRow(secondPhone)).toContainText("Done");
});

test("a worker, meeting and report saved offline persist across a restart and arrive once, in order", async ({
  openPhone,
  staff,
}) => {
  const phone = await openPhone(staff);
  const requestPaths = recordOutboxRequests(phone);
  await addWorkerOffline(phone, { "Arrival date": getRelativeDate(-80) });
  await openCase(phone, "Hnin Wai");
  await phone.tap("Record");
  await phone.tap(/Issues found/, "checkbox");
  await phone.tap("Save");
  await phone.tap("Labour Standards Inspection Office");
  await phone.tap("Save report");
  await phone.getText("Offline. 3 changes will be sent later.").waitFor();

  await phone.restart();
  await expect(phone.getText("Offline. 3 changes will be sent later.")).toBeVisible();
  await phone.setOffline(false);

  await expect.poll(() => requestPaths).toEqual(["/workers", "/meetings", "/violation-reports"]);
  expect(await staff.getItems("/meetings")).toMatchObject([{ workerName: "Hnin Wai", status: "closed" }]);
});

test("a response dropped after the commit creates no duplicate", async ({ openPhone, staff }) => {
  const phone = await openPhone(staff);
  await phone.tap("Add your first worker");
  let hasDroppedResponse = false;
  await phone.page.route(`${API_URL}/workers`, async (route) => {
    if (hasDroppedResponse || route.request().method() !== "POST") return route.continue();
    hasDroppedResponse = true;
    await route.fetch();
    return route.abort();
  });
  const requestPaths = recordOutboxRequests(phone);

  await saveWorkerForm(phone, "Hnin Wai");

  await expect.poll(() => requestPaths).toEqual(["/workers"]);
  await expect(phone.getByRole("button", /Hnin Wai/)).not.toContainText(/pending sync|Not saved/);
  expect(await staff.getItems("/workers")).toHaveLength(1);
});

test("a rejected change shows its reason and blocks no unrelated change", async ({ openPhone, staff }) => {
  const phone = await openPhone(staff);
  await addWorkerOffline(phone, { "Email address": staff.email });
  await phone.tap("Add");
  await saveWorkerForm(phone, "Dewi Lestari");

  await phone.setOffline(false);
  await phone.tap(/1 change could not be saved/);

  await expect(phone.getText("Another account already uses this email address.")).toBeVisible();
  await expect.poll(() => staff.getItems("/workers")).toMatchObject([{ displayName: "Dewi Lestari" }]);
});

test("editing a rejected worker also sends the meeting that waited for it", async ({ openPhone, staff }) => {
  const phone = await openPhone(staff);
  await addWorkerOffline(phone, { "Email address": staff.email });
  await openCase(phone, "Hnin Wai");
  await phone.tap("Record");
  await phone.tap("Save");
  await phone.setOffline(false);

  await phone.tap("Edit");
  await phone.fillField("Email address", "");
  await phone.tap("Save");

  await expect.poll(() => staff.getItems("/meetings")).toMatchObject([{ workerName: "Hnin Wai" }]);
});

test("an edit conflict shows both values and saves the chosen one", async ({ openPhone, staff, worker }) => {
  const phone = await openPhone(staff);
  await phone.openRoute("WorkerForm", { workerId: worker.id });
  await phone.fillField("Supervisor", "Yamamoto");
  await staff.patch(`/workers/${worker.id}`, { supervisorName: "Suzuki" });

  await phone.tap("Save");
  await expect(phone.getText("Suzuki")).toBeVisible();
  await expect(phone.getText("Yamamoto")).toBeVisible();
  await phone.tap("Keep mine");

  await expect.poll(() => staff.get(`/workers/${worker.id}`)).toMatchObject({ supervisorName: "Yamamoto" });
});

test("signing out erases everything stored for the user", async ({ openPhone, staff }) => {
  const phone = await openPhone(staff);
  await addWorkerOffline(phone);

  await signOut(phone);

  await expect.poll(() => phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(staff.id);
});

test("after switching accounts the previous user's data is neither shown nor sent", async ({
  openPhone,
  staff,
  worker,
}) => {
  const otherStaff = await createStaff();
  const phone = await openPhone(staff);
  await addWorkerOffline(phone);
  await revokePhoneSession(phone);
  await phone.setOffline(false);

  await signInWithEmail(phone, otherStaff.email);

  await expect(phone.getByRole("button", "Add your first worker")).toBeVisible();
  expect(await otherStaff.getItems("/workers")).toEqual([]);
  expect(await staff.getItems("/workers")).toMatchObject([{ id: worker.id }]);
});

test("outbox entries persist after a session expires and are sent after the next sign-in", async ({
  openPhone,
  staff,
}) => {
  const phone = await openPhone(staff);
  await addWorkerOffline(phone);
  await revokePhoneSession(phone);
  await phone.setOffline(false);

  await signInWithEmail(phone, staff.email);

  await expect.poll(() => staff.getItems("/workers")).toMatchObject([{ displayName: "Hnin Wai" }]);
});
