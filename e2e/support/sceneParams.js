// The logins and `getParams` builders that scenes share.
import { findWorkerId } from "./api";

export const ADMIN = "admin@example.com";
export const STAFF = "staff@example.com";
export const SUPPORTER = "supporter@example.com";
export const WORKER = "worker@example.com";

export const findCase = (displayName, otherParams) => async (staff) => ({
  workerId: await findWorkerId(staff, displayName),
  ...otherParams,
});

/** Sets `paramName` to the id of the first record that `path` lists. */
export const findFirstRecord = (paramName, path, otherParams) => async (user) => {
  const [record] = await user.getItems(path);
  return { [paramName]: record.id, ...otherParams };
};
