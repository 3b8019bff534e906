import type { Services } from '@/app/createServices';
import { NO_POSITION, type Evidence, type ShotLabel } from '@field-notices/domain';
import type { TestDevice } from '../device/createTestDevice';

/** Takes a photo for a draft or an issued notice, and waits until it is saved. */
export async function addPhoto(
  device: TestDevice,
  { evidence }: Services,
  noticeId: string,
  { label = null, image }: { label?: ShotLabel | null; image?: Uint8Array } = {},
): Promise<Evidence> {
  const shoot = (): Promise<string> => device.evidence.shoot(image);
  const id = await evidence.takePhoto(noticeId, { label, position: NO_POSITION, shoot });
  await evidence.idle();
  const photo = (await evidence.overview(noticeId))?.photos.find((each) => each.id === id);
  if (!photo) throw new Error('The photo was not saved');
  const { uploadState, ...saved } = photo;
  return saved;
}

/** Records a clip, and waits until it is saved. */
export async function addClip({ evidence }: Services, noticeId: string): Promise<void> {
  await Promise.all([evidence.recorder.record(noticeId), evidence.recorder.stop()]);
  await evidence.idle();
}
