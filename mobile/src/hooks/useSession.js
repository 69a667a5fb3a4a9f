import { useSelector } from "@legendapp/state/react";
import { useEffect, useState } from "react";

import { scales } from "../constants/theme";
import { restoreSession } from "../store/account";
import { session$ } from "../store/session";
import { reportError } from "../utils/errors";

/** The signed-in user, or null. */
export const useCurrentUser = () => useSelector(session$.user);

/** Does not subscribe: every screen remounts when the user changes. */
export const useScale = () => (session$.user.peek()?.role === "supporter" ? scales.large : scales.regular);

/** Restores the stored session at start-up. `status` is "loading", "ready" or "error". */
export function useSessionRestore() {
  const [status, setStatus] = useState("loading");

  useEffect(() => {
    if (status !== "loading") return;
    restoreSession().then(
      () => setStatus("ready"),
      (error) => {
        reportError(error);
        setStatus("error");
      },
    );
  }, [status]);

  return { status, retry: () => setStatus("loading") };
}
