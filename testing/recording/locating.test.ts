import { afterEach, expect, test, vi } from 'vitest';
import { readyPhone } from './readyPhone';

const fix = (accuracyMetres: number, latitude = -37.8) => ({
  latitude,
  longitude: 145,
  accuracyMetres,
});

async function searching() {
  const { device, services } = await readyPhone();
  const heard = { onFix: vi.fn(), onAddress: vi.fn(), onEnd: vi.fn() };
  return { gps: device.recording.location, heard, start: () => services.locate(heard) };
}

afterEach(() => {
  vi.useRealTimers();
});

test('only better fixes are taken, and a good one switches the GPS off', async () => {
  const { gps, heard, start } = await searching();
  start();
  [200, 30, 45, 8, 3].forEach((metres) => gps.moveTo(fix(metres)));
  expect(heard.onFix.mock.calls.flat()).toEqual([fix(200), fix(30), fix(8)]);
  await vi.waitFor(() => expect(gps.watchers.size).toBe(0));
});

test('a rough fix names no street, and a slow answer never replaces a better one', async () => {
  const { gps, heard, start } = await searching();
  const answers: ((address: string) => void)[] = [];
  gps.addressAt = () => new Promise((resolve) => answers.push(resolve));
  start();
  gps.moveTo(fix(500));
  gps.moveTo(fix(40));
  await vi.waitFor(() => expect(answers).toHaveLength(1));
  gps.moveTo(fix(5, -37.8003));
  await vi.waitFor(() => expect(answers).toHaveLength(2));
  answers[1]!('2 Right St');
  answers[0]!('9 Wrong St');
  await vi.waitFor(() => expect(heard.onAddress.mock.calls).toEqual([['2 Right St']]));
});

test('a fix that comes after the app slept is not taken for the place of the offence', async () => {
  const { gps, heard, start } = await searching();
  start();
  vi.setSystemTime(Date.now() + 600_000);
  gps.moveTo(fix(5));
  expect(heard.onFix).not.toHaveBeenCalled();
  expect(heard.onEnd).toHaveBeenCalledExactlyOnceWith(false);
});

test('a refusal, or a GPS that fails, ends the search', async () => {
  const { gps, heard, start } = await searching();
  gps.permitted = false;
  start();
  gps.watch = () => Promise.reject(new Error('No provider'));
  start();
  await vi.waitFor(() => expect(heard.onEnd.mock.calls).toEqual([[true], [false]]));
});
