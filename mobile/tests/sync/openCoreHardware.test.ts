import { openDatabaseAsync } from 'expo-sqlite';
import { openCoreHardware } from '@/services/device/openCoreHardware';
import { openFileStore } from '@/services/device/openFileStore';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => ({})) }));
jest.mock('@/services/device/openFileStore', () => ({ openFileStore: jest.fn() }));

test('a failed start opens the database again only if it never opened', async () => {
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('No database'));
  await expect(openCoreHardware()).rejects.toThrow('No database');

  jest.mocked(openFileStore).mockRejectedValueOnce(new Error('No folder'));
  await expect(openCoreHardware()).rejects.toThrow('No folder');
  expect(openDatabaseAsync).toHaveBeenCalledTimes(2);

  const { sql } = await openCoreHardware();
  expect(openDatabaseAsync).toHaveBeenCalledTimes(2);
  expect(sql).toBe(await jest.mocked(openDatabaseAsync).mock.results[1]?.value);
});
