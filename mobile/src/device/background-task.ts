import { MINUTE } from '@townbell/contract/time';
import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundWork } from './device';
import { logError } from './log';

const TASK_NAME = 'send-and-check';
/** The least that Android allows. The system may wait much longer. */
const MINUTES_BETWEEN_RUNS = 15;
/** Android ends a run at about ten minutes, and schedules the next only if this one has ended. */
const LONGEST_RUN = 8 * MINUTE;

async function run(work: BackgroundWork): Promise<BackgroundTask.BackgroundTaskResult> {
  let expire = (): void => undefined;
  const deadline = new Promise<void>((resolve) => (expire = resolve));
  const timer = setTimeout(expire, LONGEST_RUN);
  // iOS may take its time back sooner.
  const subscription = BackgroundTask.addExpirationListener(expire);
  try {
    await work(deadline);
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch (error) {
    logError(error);
    return BackgroundTask.BackgroundTaskResult.Failed;
  } finally {
    clearTimeout(timer);
    subscription.remove();
  }
}

/** Expo Go and the iOS simulator run no background tasks, and say so here. */
async function register(): Promise<void> {
  const status = await BackgroundTask.getStatusAsync();
  if (status === BackgroundTask.BackgroundTaskStatus.Available)
    await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINUTES_BETWEEN_RUNS });
}

export function scheduleInBackground(work: BackgroundWork): void {
  defineTask(TASK_NAME, () => run(work));
  register().catch(logError);
}
