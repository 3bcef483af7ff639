import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { repeatInBackground } from './backgroundCheck';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test('the task is defined before it is registered, and tells the system how each check went', async () => {
  jest.mocked(registerTaskAsync).mockImplementation(async (name) => {
    expect(defineTask).toHaveBeenCalledWith(name, expect.any(Function));
  });
  const check = jest.fn().mockResolvedValueOnce(undefined).mockRejectedValue(new Error('Full'));
  await repeatInBackground(check);

  const [name, run] = jest.mocked(defineTask).mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  expect([await run(), await run()]).toEqual([
    BackgroundTaskResult.Success,
    BackgroundTaskResult.Failed,
  ]);
});
