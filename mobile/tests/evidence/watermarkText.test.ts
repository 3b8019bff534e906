import { evidenceOf, evidencePath } from '@/services/evidence/evidenceRows';
import { addPhoto } from '../../../testing/evidence/addEvidence';
import { readyPhone } from '../../../testing/recording/readyPhone';

// The test darkroom appends the text that it is given. testing/evidence reads real Skia's pixels.
test("Acceptance 3: a saved photo is marked with the shutter's time and the officer number", async () => {
  const { device, services } = await readyPhone();
  const { id } = await services.startDraft.blank('vehicle');
  jest.spyOn(device.clock, 'now').mockReturnValue('2099-03-01T09:05:07.000+11:00');
  await addPhoto(device, services, id);

  const [photo] = await evidenceOf(services.database, id);
  const saved = Buffer.from(await services.files.read(evidencePath(photo))).toString('latin1');
  expect(saved).toMatch(
    new RegExp(`01/03/2099 09:05:07\\s+${services.viewer.user().officerNumber}$`),
  );
});
