import { createAutosave } from '@/services/recording/createAutosave';
import { expect, test, vi } from 'vitest';

test('typing never waits for a save, and a flush waits for the last keystroke', async () => {
  const written: string[] = [];
  let release = () => {};
  const slowDisk = new Promise<void>((resolve) => (release = resolve));
  const save = vi.fn(async (text: string) => void written.push(await slowDisk.then(() => text)));
  const autosave = createAutosave(save, () => {});

  autosave.change('A');
  await vi.waitFor(() => expect(save).toHaveBeenCalled());
  ['AB', 'ABC'].forEach(autosave.change);
  const flushed = autosave.flush();
  release();
  expect(await flushed).toBe(true);
  expect(written).toEqual(['A', 'ABC']);
});

test('a failed save is reported, kept, and written by the next flush', async () => {
  const save = vi.fn().mockRejectedValue(new Error('disk is full'));
  const onOutcome = vi.fn();
  const autosave = createAutosave(save, onOutcome);
  autosave.change('ABC');
  expect(await autosave.flush()).toBe(false);
  expect(onOutcome).toHaveBeenLastCalledWith(false);

  save.mockClear().mockResolvedValue(undefined);
  expect(await autosave.flush()).toBe(true);
  expect(save).toHaveBeenCalledExactlyOnceWith('ABC');
  expect(onOutcome).toHaveBeenLastCalledWith(true);
});
