import { completeSignIn } from "../../src/store/account";

export async function signInAs(role, fields) {
  const user = {
    id: `${role}-1`,
    role,
    displayName: "Aya Ito",
    email: "aya@example.com",
    language: "en",
    orgName: "Test Foods",
    approved: true,
    ...fields,
  };
  await completeSignIn({ user, token: `token-of-${user.id}` });
  return user;
}
