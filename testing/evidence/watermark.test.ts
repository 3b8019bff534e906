import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fitWithin } from '@/services/evidence/imaging/picture';
import { canvasKit, nodeDarkroom } from './nodeDarkroom';
import { readWatermark } from './readWatermark';
import { jpegOfScene, noise, pixelsOf, plain, withOrientation } from './scenes';

const MARK = '01/03/2027 09:08:46 R1057';
let original;
const darkroom = nodeDarkroom(async () => original);
const develop = (image, mark = MARK) => {
  original = image;
  return darkroom.develop('shot', mark);
};

describe.each([
  ['landscape', 2048, 1536],
  ['portrait', 1536, 2048],
])('a %s photo', (_, width, height) => {
  test.each([
    ['white', plain(255)],
    ['black', plain(0)],
    ['busy', noise],
  ])('has a watermark that OCR reads exactly on a %s scene', async (_, scene) => {
    const { photo } = await develop(jpegOfScene(width, height, scene));
    expect(await readWatermark(photo)).toBe(MARK);
  });
});

test('OCR finds nothing in a photo that was not watermarked', async () => {
  expect(await readWatermark(jpegOfScene(640, 480, plain(200)))).toBe('');
});

test('a small photo is not enlarged, and its watermark still reads', async () => {
  const { photo } = await develop(jpegOfScene(640, 480, plain(200)));
  expect(pixelsOf(photo)).toMatchObject({ width: 640, height: 480 });
  expect(await readWatermark(photo)).toBe(MARK);
});

test('a long officer number is shrunk to fit, not cut off', async () => {
  const mark = `${MARK}-NORTHERN-BEACHES-PARKING-AND-ANIMALS-2345`;
  const { photo } = await develop(jpegOfScene(1536, 2048, plain(200)), mark);
  expect(await readWatermark(photo)).toBe(mark);
});

test('the thumbnail is small, and is made from the watermarked photo', async () => {
  const { thumbnail } = await develop(jpegOfScene(1200, 1600, plain(255)));
  const { width, height, at } = pixelsOf(thumbnail);
  expect([width, height]).toEqual([288, 384]);
  expect(at(width - 2, height - 2)[0]).toBeLessThan(60);
});

test('a file that is not an image is refused', async () => {
  await expect(develop(new Uint8Array([1, 2, 3]))).rejects.toThrow('could not process');
});

test('any size is fitted inside the limit without being enlarged', () => {
  const edge = fc.integer({ min: 1, max: 20_000 });
  const property = fc.property(edge, edge, (width, height) => {
    const size = fitWithin({ width, height }, 2048);
    expect(Math.max(size.width, size.height)).toBe(Math.min(2048, Math.max(width, height)));
    expect(Math.min(size.width, size.height)).toBeGreaterThan(0);
    expect(size.width <= width && size.height <= height).toBe(true);
  });
  fc.assert(property, { seed: 4 });
});

// Where a sensor stores the upright scene's pixel, for each EXIF orientation of an 800 × 600 scene.
const [W, H] = [800, 600];
const UPRIGHT_PIXEL = {
  1: (x, y) => [x, y],
  2: (x, y) => [W - 1 - x, y],
  3: (x, y) => [W - 1 - x, H - 1 - y],
  4: (x, y) => [x, H - 1 - y],
  5: (x, y) => [y, x],
  6: (x, y) => [W - 1 - y, x],
  7: (x, y) => [W - 1 - y, H - 1 - x],
  8: (x, y) => [y, H - 1 - x],
};
const redLeftGreenRightBlueBelow = (x, y) =>
  y > H / 2 ? [0, 0, 255] : x < W / 2 ? [255, 0, 0] : [0, 255, 0];

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'Field failure 8: EXIF orientation %i is saved upright, with the watermark bottom right',
  async (orientation) => {
    const [width, height] = orientation > 4 ? [H, W] : [W, H];
    const stored = jpegOfScene(width, height, (x, y) =>
      redLeftGreenRightBlueBelow(...UPRIGHT_PIXEL[orientation](x, y)),
    );
    const { photo } = await develop(withOrientation(stored, orientation));

    const saved = pixelsOf(photo);
    const strongest = (x, y) => saved.at(x, y).findIndex((level) => level > 200);
    expect([saved.width, saved.height]).toEqual([W, H]);
    expect([strongest(50, 50), strongest(750, 50), strongest(50, 550)]).toEqual([0, 1, 2]);
    expect(Buffer.from(photo).includes('Exif')).toBe(false);
    expect(await readWatermark(photo)).toBe(MARK);
  },
);

test("Field failure 9: twenty 12-megapixel photos leave Skia's memory where the second did", async () => {
  const shot = jpegOfScene(4000, 3000, (x, y) => [x & 255, y & 255, 128]);
  const memory = [];
  let last;
  for (let count = 0; count < 20; count++) {
    last = await develop(shot);
    memory.push((await canvasKit).HEAPU8.length);
  }
  expect(memory[19]).toBe(memory[1]);
  expect(pixelsOf(last.photo)).toMatchObject({ width: 2048, height: 1536 });
});
