import { takePicture } from '@/component/evidence/camera/takePicture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("waits for a browser's first frame", async () => {
  const takePictureAsync = jest
    .fn()
    .mockRejectedValueOnce({ code: 'ERR_CAMERA_NOT_READY' })
    .mockResolvedValue({ uri: 'data:shot' });
  const picture = takePicture({ takePictureAsync });
  await jest.advanceTimersByTimeAsync(100);
  expect(await picture).toBe('data:shot');
});

test('gives up on a camera that never answers, so that the screen can be left', async () => {
  const picture = takePicture({ takePictureAsync: () => new Promise(() => undefined) });
  const refused = expect(picture).rejects.toThrow('did not answer');
  await jest.advanceTimersByTimeAsync(60_000);
  await refused;
});
