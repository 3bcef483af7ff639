import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'hourwell.check';
/** The shortest that either system accepts. Both treat it as a lower bound. */
const EVERY_MINUTES = 15;

/** Call it as the bundle loads: the system may start the app for this task alone, with no screen. */
export function repeatInBackground(check: () => Promise<void>): Promise<void> {
  defineTask(TASK, () =>
    check().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
}
