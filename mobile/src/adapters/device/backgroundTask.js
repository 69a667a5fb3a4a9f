import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { reportError } from "../../utils/errors";

const TASK_NAME = "poll-inbox";
// The shortest interval that Android allows. Both systems may wait much longer.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must run while the bundle loads, because a background launch mounts no component. */
export function defineBackgroundTask(runTask) {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
}

export const startBackgroundTask = () =>
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });

export const stopBackgroundTask = () => unregisterTaskAsync(TASK_NAME);
