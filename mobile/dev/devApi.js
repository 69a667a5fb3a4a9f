import { apiClient } from "../src/api/client";
import { completeSignIn } from "../src/store/account";

export const fetchDevLogins = () => apiClient.get("/dev/logins");

export const fetchSentEmails = () => apiClient.get("/dev/emails");

export async function signInAs(email) {
  await completeSignIn(await apiClient.post("/dev/sessions", { email }));
}
