import { reportError } from "../utils/errors";

import { invalidateResources } from "./queryClient";

/** For a write that bypasses the outbox: resolves to the response of `request`, and refetches `resources`. */
export async function refetchAfterWrite(request, ...resources) {
  const response = await request;
  invalidateResources(...resources).catch(reportError);
  return response;
}
