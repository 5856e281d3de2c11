import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

/** The shortest interval that Android allows. Both systems wait longer as they please. */
const INTERVAL_MINUTES = 15;

/**
 * Call this as the entry point loads. The system may start the app for this
 * task alone, and then renders nothing.
 */
export function repeatInBackground(
  name: string,
  work: () => Promise<void>,
): Promise<void> {
  defineTask(name, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(name, { minimumInterval: INTERVAL_MINUTES });
}
