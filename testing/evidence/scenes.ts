import jpeg from 'jpeg-js';

export type Colour = [red: number, green: number, blue: number];
/** The colour at a pixel. */
export type Scene = (x: number, y: number) => Colour;

export const plain =
  (level: number): Scene =>
  () => [level, level, level];

/** Hard-edged speckle, about as coarse as the strokes of the watermark. */
export const noise: Scene = (x, y) => {
  const hash = Math.imul(Math.imul((x >> 2) + 1, 0x9e3779b1) ^ ((y >> 2) * 0x85ebca6b), 0xc2b2ae35);
  return [hash >>> 24, (hash >>> 16) & 255, (hash >>> 8) & 255];
};

export function jpegOfScene(width: number, height: number, scene: Scene): Uint8Array {
  const data = new Uint8Array(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) data.set(scene(x, y), (y * width + x) * 4);
  }
  return new Uint8Array(jpeg.encode({ width, height, data }, 90).data);
}

/** The same pixels, with an EXIF tag that says how to turn them. */
export function withOrientation(image: Uint8Array, orientation: number): Uint8Array {
  const tiff = `4d4d002a00000008 0001 0112 0003 00000001 000${orientation}0000 00000000`;
  const exif = Buffer.from(`ffe1 0022 457869660000 ${tiff}`.replaceAll(' ', ''), 'hex');
  return new Uint8Array(Buffer.concat([image.subarray(0, 2), exif, image.subarray(2)]));
}

export function pixelsOf(image: Uint8Array): { width: number; height: number; at: Scene } {
  const { width, height, data } = jpeg.decode(image, { useTArray: true });
  const at: Scene = (x, y) => {
    const start = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [...data.subarray(start, start + 3)] as Colour;
  };
  return { width, height, at };
}
