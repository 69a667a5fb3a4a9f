import { useRef, useState } from "react";

import { showErrorToast } from "../store/toast";

export { requestConfirmation, showMenu } from "../store/dialog";
export { showSaveToast, showToast } from "../store/toast";

/**
 * Wraps an event handler that may be async: a second call is ignored while it runs, and a failure is
 * shown in a toast. Returns `[runAction, isRunning]`.
 */
export function useAsyncAction(action) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      const result = action(...args);
      if (result?.then) {
        setIsRunning(true);
        await result;
      }
    } catch (error) {
      showErrorToast(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
