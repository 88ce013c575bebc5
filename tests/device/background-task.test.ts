import { MINUTE } from '@townbell/contract/time';
import { scheduleInBackground } from '@townbell/mobile/device/background-task';
import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  addExpirationListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const { Available, Restricted } = BackgroundTask.BackgroundTaskStatus;
const { Success } = BackgroundTask.BackgroundTaskResult;

beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => jest.useRealTimers());

/** Schedules work that lasts until its deadline. Gives the function that the system would call. */
async function schedule(status = Available) {
  BackgroundTask.getStatusAsync.mockResolvedValue(status);
  scheduleInBackground((deadline) => deadline);
  await jest.advanceTimersByTimeAsync(0);
  return defineTask.mock.calls[0][1];
}

test('the task is registered under the name that it was defined with', async () => {
  await schedule();

  const [name] = defineTask.mock.calls[0];
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
});

test('it is not registered where tasks cannot run, as in Expo Go', async () => {
  await schedule(Restricted);

  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});

test("a run ends before Android's ten minutes are up", async () => {
  const run = (await schedule())();

  jest.advanceTimersByTime(9 * MINUTE);

  expect(await run).toBe(Success);
});

test('a run ends when iOS takes its time back', async () => {
  const run = (await schedule())();

  BackgroundTask.addExpirationListener.mock.calls[0][0]();

  expect(await run).toBe(Success);
});
