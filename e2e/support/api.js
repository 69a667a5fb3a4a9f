// Arranges and inspects server state through the real API.
import { randomUUID } from "node:crypto";

import { API_URL } from "./environment";

const DAY_MS = 24 * 60 * 60 * 1000;

function createApiClient(token) {
  async function sendRequest(method, path, body) {
    const response = await fetch(`${API_URL}${path}`, {
      method,
      headers: { "Content-Type": "application/json", ...(token && { Authorization: `Bearer ${token}` }) },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  return {
    get: (path) => sendRequest("GET", path),
    getItems: async (path) => (await sendRequest("GET", path)).items,
    post: (path, body) => sendRequest("POST", path, body),
    patch: (path, body) => sendRequest("PATCH", path, body),
    delete: (path) => sendRequest("DELETE", path),
  };
}

export const anonymous = createApiClient();

export const generateEmail = () => `${randomUUID()}@example.com`;

/** For records in lists that parallel tests share: organisations and supporters. */
export const generateUniqueName = (prefix) => `${prefix} ${randomUUID().slice(0, 8)}`;

export const getRelativeTime = (dayOffset) => new Date(Date.now() + dayOffset * DAY_MS).toISOString();

/** The Japan date `dayOffset` days from today. The sv-SE locale formats as YYYY-MM-DD. */
export const getRelativeDate = (dayOffset) =>
  new Date(getRelativeTime(dayOffset)).toLocaleDateString("sv-SE", { timeZone: "Asia/Tokyo" });

/** Returns the user's fields together with an API client that acts as them. */
export async function signInAs(email) {
  const { token, user } = await anonymous.post("/dev/sessions", { email });
  return { ...user, token, ...createApiClient(token) };
}

export async function createUser(fields) {
  const admin = await signInAs("admin@example.com");
  const email = generateEmail();
  await admin.post("/invites", { email, language: "en", ...fields });
  return signInAs(email);
}

export const createAdmin = () => createUser({ role: "admin", displayName: "Mio Ueda" });

/** Creates an organisation and returns its support lead. */
export async function createStaff(fields) {
  const admin = await signInAs("admin@example.com");
  const organisation = await admin.post("/organisations", { name: "Test Foods" });
  return createUser({ role: "staff", displayName: "Aya Ito", orgId: organisation.id, ...fields });
}

export function createWorkerRecord(staff, fields) {
  const defaults = {
    displayName: "Sukardi",
    nationality: "ID",
    language: "en",
    arrivalDate: getRelativeDate(-30),
  };
  return staff.post("/workers", { ...defaults, ...fields });
}

export async function createWorker(staff, fields) {
  const { email } = await createWorkerRecord(staff, { email: generateEmail(), ...fields });
  return signInAs(email);
}

export function createTask(staff, worker, fields) {
  const defaults = { category: "procedures", templateKey: "address", scheduledAt: getRelativeTime(1) };
  return staff.post("/tasks", { workerId: worker.id, ...defaults, ...fields });
}

export async function readEmailCode(email) {
  const [latestEmail] = await anonymous.get(`/dev/emails?to=${encodeURIComponent(email)}`);
  return latestEmail.body.match(/\d{6}/)[0];
}

/** Finds one of the dev data set's workers. */
export async function findWorkerId(staff, displayName) {
  const [worker] = await staff.getItems(`/workers?search=${encodeURIComponent(displayName)}`);
  return worker.id;
}
