import { createHash } from 'node:crypto';
import { NO_POSITION, nextShot } from '@field-notices/domain';
import { describe, expect, test, vi } from 'vitest';
import { evidencePath, thumbnailPath } from '@/services/evidence/evidenceRows';
import { createTestDevice } from '../device/createTestDevice';
import { fillTestDraft, issueDraft } from '../recording/issueTestNotice';
import { readyPhone, testUser } from '../recording/readyPhone';
import { addPhoto } from './addEvidence';
import { holdDarkroom, pathsOn, shotOn } from './evidencePhone';
import { nodeDarkroom } from './nodeDarkroom';
import { readWatermark } from './readWatermark';
import { jpegOfScene, plain } from './scenes';

const SHUTTER = '2027-03-01T09:08:46.000+11:00';

test("a photo bears the shutter's time, however much later it is saved", async () => {
  const device = createTestDevice({ darkroom: nodeDarkroom });
  vi.spyOn(device.clock, 'now').mockReturnValue(SHUTTER);
  const services = await device.start();
  const user = { ...testUser(), officerNumber: 'R2057' };
  services.viewer.set(user);
  const { id } = await services.startDraft.blank('vehicle');
  const position = { latitude: -37.8136, longitude: 144.9631, accuracyMetres: 6 };

  await services.evidence.takePhoto(id, {
    label: 'plate',
    position,
    shoot() {
      device.clock.now.mockReturnValue('2027-03-01T11:00:00.000+11:00');
      return device.evidence.shoot(jpegOfScene(900, 1200, plain(180)));
    },
  });
  await services.evidence.idle();

  const [photo] = (await services.evidence.overview(id)).photos;
  const bytes = await services.files.read(evidencePath(photo));
  expect(await readWatermark(bytes)).toBe('01/03/2027 09:08:46 R2057');
  expect(photo).toMatchObject({
    ...position,
    label: 'plate',
    capturedAt: SHUTTER,
    capturedBy: user.id,
    addedAfterIssue: false,
    sizeBytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  });
  // The original is gone.
  expect(pathsOn(device)).toEqual([evidencePath(photo), thumbnailPath(photo)]);
  expect(device.disk.files.cache.size).toBe(0);
});

test('the shutter is free while earlier shots are saved, one at a time and in order', async () => {
  const { device, services } = await readyPhone();
  const id = await fillTestDraft(device, services, { category: 'person' });
  const darkroom = holdDarkroom(device);

  const ids = [];
  for (let count = 0; count < 3; count++)
    ids.push(await services.evidence.takePhoto(id, shotOn(device)));
  await vi.waitFor(() => expect(darkroom.develop).toHaveBeenCalledTimes(1));
  expect((await services.evidence.overview(id)).unsaved).toHaveLength(3);
  await expect(issueDraft(services, id)).rejects.toMatchObject({ code: 'photosSaving' });
  expect(darkroom.develop).toHaveBeenCalledTimes(1);

  darkroom.release();
  await services.evidence.idle();
  expect((await services.evidence.overview(id)).photos.map((photo) => photo.id)).toEqual(ids);
  await expect(issueDraft(services, id)).resolves.toMatchObject({ id });
});

test('a 21st photo is refused before the shutter fires, counting those still being saved', async () => {
  const { device, services } = await readyPhone();
  const id = await fillTestDraft(device, services);
  holdDarkroom(device);
  for (let count = 1; count < 20; count++) await services.evidence.takePhoto(id, shotOn(device));

  const shot = shotOn(device);
  await expect(services.evidence.takePhoto(id, shot)).rejects.toMatchObject({
    code: 'tooManyPhotos',
  });
  expect(shot.shoot).not.toHaveBeenCalled();
});

test('Field failure 4: killed at each step of taking a photo, the app loses nothing', async () => {
  const outcomes = [];
  for (let killAt = 0, killed = true; killed; killAt++) {
    const { device, services, restart } = await readyPhone();
    const id = await fillTestDraft(device, services, { category: 'animal' });
    const draft = await services.drafts.get(id);
    await services.evidence.idle();
    vi.spyOn(device.clock, 'now').mockReturnValue(SHUTTER);

    let steps = 0;
    let noted = false;
    killed = false;
    device.disk.beforeStep = (step) => {
      if (steps++ === killAt) {
        killed = true;
        device.disk.kill();
      } else if (step === 'COMMIT') noted = true;
    };
    await services.evidence.takePhoto(id, shotOn(device)).catch(() => undefined);
    await services.evidence.idle();
    device.disk.beforeStep = () => undefined;

    device.clock.now.mockReturnValue('2027-03-02T15:00:00.000+11:00');
    const again = await restart();
    await again.evidence.idle();
    const { photos, unsaved } = await again.evidence.overview(id);
    expect(await again.drafts.get(id)).toEqual(draft);
    expect(unsaved).toEqual([]);
    // The shot's row is its first write. From then on it is always finished.
    expect(photos.map(({ capturedAt }) => capturedAt)).toEqual(noted ? [SHUTTER] : []);
    expect(pathsOn(device)).toEqual(
      photos.flatMap((each) => [evidencePath(each), thumbnailPath(each)]),
    );
    expect(device.disk.files.cache.size).toBe(0);
    outcomes.push(noted);
  }
  expect(outcomes.filter(Boolean).length).toBeGreaterThan(10);
  expect(outcomes).toContain(false);
});

test("a shot left by a killed run is saved as its own ranger's, whoever signs in next", async () => {
  const { device, services, user, restart } = await readyPhone();
  const id = await fillTestDraft(device, services, { category: 'person' });
  const darkroom = holdDarkroom(device);
  await services.evidence.takePhoto(id, shotOn(device));
  await vi.waitFor(() => expect(darkroom.develop).toHaveBeenCalled());
  darkroom.develop.mockRestore();

  const again = await restart();
  again.viewer.set(testUser());
  await again.evidence.idle();
  expect(await again.evidence.overview(id)).toBeNull();
  again.viewer.set(user);
  expect((await again.evidence.overview(id)).photos).toMatchObject([{ capturedBy: user.id }]);
});

test('a shot that keeps ending the app is set aside, so that the app can start', async () => {
  const { device, services, restart } = await readyPhone();
  const id = await fillTestDraft(device, services, { category: 'person' });
  const develop = vi.spyOn(device.evidence.darkroom, 'develop').mockImplementation(async () => {
    device.disk.kill();
    throw new Error('Out of memory');
  });
  await services.evidence.takePhoto(id, shotOn(device));
  let run = services;
  for (let count = 0; count < 4; count++) {
    await run.evidence.idle();
    run = await restart().catch(() => run);
  }
  await run.evidence.idle();
  expect(develop).toHaveBeenCalledTimes(4);
  expect((await run.evidence.overview(id)).unsaved).toMatchObject([{ failure: 'unreadable' }]);

  develop.mockRestore();
  await run.evidence.retry(id);
  expect((await run.evidence.overview(id)).photos).toHaveLength(1);
});

test('a shot that cannot be saved is reported, holds up no other, and can be discarded', async () => {
  const { device, services } = await readyPhone();
  const id = await fillTestDraft(device, services, { category: 'person' });
  vi.spyOn(device.evidence.darkroom, 'develop').mockRejectedValueOnce(new Error('Not an image'));
  const broken = await services.evidence.takePhoto(id, shotOn(device));
  const good = await addPhoto(device, services, id);
  expect((await services.evidence.overview(id)).unsaved).toMatchObject([
    { id: broken, failure: 'unreadable' },
  ]);
  await expect(issueDraft(services, id)).rejects.toMatchObject({ code: 'photosSaving' });

  await services.evidence.remove(id, broken);
  await services.evidence.idle();
  expect(pathsOn(device)).toEqual([evidencePath(good), thumbnailPath(good)]);
  await expect(issueDraft(services, id)).resolves.toMatchObject({ id });
});

test('an impossible GPS reading costs a photo its position, and nothing more', async () => {
  const { device, services } = await readyPhone();
  const id = await fillTestDraft(device, services, { category: 'person' });
  const position = { latitude: NaN, longitude: 144, accuracyMetres: -1 };
  await services.evidence.takePhoto(id, { ...shotOn(device), position });
  await services.evidence.idle();
  expect((await services.evidence.overview(id)).photos).toMatchObject([NO_POSITION]);
});

describe('Field failure 13: storage fills during capture', () => {
  test('low storage is refused before the shutter fires', async () => {
    const { device, services } = await readyPhone();
    const id = await fillTestDraft(device, services);
    const before = await services.evidence.overview(id);
    device.disk.files.free = 10_000_000;

    const shot = shotOn(device);
    await expect(services.evidence.takePhoto(id, shot)).rejects.toMatchObject({
      code: 'storageFull',
    });
    await expect(services.evidence.recorder.record(id)).rejects.toMatchObject({
      code: 'storageFull',
    });
    expect(shot.shoot).not.toHaveBeenCalled();
    expect(await services.evidence.overview(id)).toEqual(before);
  });

  test('a shot taken as the disk fills is kept, uses no number, and is saved on Retry', async () => {
    const { device, services } = await readyPhone();
    const id = await fillTestDraft(device, services, { category: 'person' });
    const shot = shotOn(device);
    shot.shoot.mockImplementation(() => {
      device.disk.files.free = 0;
      return device.evidence.shoot();
    });
    await services.evidence.takePhoto(id, shot);
    await services.evidence.idle();
    expect(await services.evidence.overview(id)).toMatchObject({
      photos: [],
      unsaved: [{ failure: 'storageFull' }],
    });
    await expect(issueDraft(services, id)).rejects.toMatchObject({ code: 'photosSaving' });

    device.disk.files.free = 2 ** 30;
    await services.evidence.retry(id);
    expect((await services.evidence.overview(id)).photos).toHaveLength(1);
    expect((await issueDraft(services, id)).noticeNumber).toBe('KC0000001');
  });
});

test.each([
  ['vehicle', [], 'plate'],
  ['vehicle', ['plate'], 'position'],
  ['vehicle', ['plate', 'sign'], 'windscreen'],
  ['vehicle', ['sign', 'plate', 'position'], 'windscreen'],
  ['vehicle', ['plate', 'windscreen'], null],
  ['vehicle', ['plate', null], null],
  ['person', ['scene'], 'offence'],
  ['person', ['scene', 'offence'], null],
  ['animal', ['animal', 'tag'], 'location'],
])('for a %s, the shot suggested after %j is %s', (category, taken, suggested) => {
  expect(nextShot(category, taken)).toBe(suggested);
});
