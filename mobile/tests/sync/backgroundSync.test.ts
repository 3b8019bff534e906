import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { openServices } from '@/app/openServices';
import { signedInPhone } from './support';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1 },
}));
jest.mock('@/app/openServices', () => ({ openServices: jest.fn() }));

test('the background task sends the outbox when the app starts with no screen', async () => {
  const phone = await signedInPhone();
  const notice = await phone.issue('vehicle');
  jest.mocked(openServices).mockImplementation(() => phone.device.start());

  require('@/app/backgroundSync');
  const [name, task] = jest.mocked(defineTask).mock.calls[0]!;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  await task({} as never);
  expect(phone.server.notices.records.get(notice.id)!.evidence).toHaveLength(1);
});
