import { useEffect, useState } from "react";

/** Whether `delayMs` has passed since the component mounted. */
export function useHasElapsed(delayMs) {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);

  return hasElapsed;
}
