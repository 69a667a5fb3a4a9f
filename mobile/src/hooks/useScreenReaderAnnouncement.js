import { useEffect } from "react";

import { getAdapters } from "../adapters/registry";

/** Announces `message` when it appears or changes. A falsy `message` announces nothing. */
export function useScreenReaderAnnouncement(message) {
  useEffect(() => {
    if (message) getAdapters().screenReader.announceMessage(message);
  }, [message]);
}
