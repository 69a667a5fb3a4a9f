import { useEffect } from "react";

import { getAdapters } from "../adapters/registry";
import { watchDownloads } from "../store/downloads";
import { reportError } from "../utils/errors";

// The scan blocks the JavaScript thread, so it follows the first screen.
const SCAN_DELAY_MS = 10_000;

/** Deletes the files that the user may no longer read, and those that have expired. Mounted once per sign-in. */
export function useFileCleanup() {
  useEffect(() => watchDownloads(), []);

  useEffect(() => {
    const timer = setTimeout(
      () => getAdapters().fileStore.deleteExpiredFiles().catch(reportError),
      SCAN_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);
}
