import { fitWithin, type Picture, type Size } from '../evidence/imaging/picture';
import { made, withSkia, type Skia } from '../evidence/imaging/withSkia';

export function canvasWithin(
  image: CanvasImageSource & Size,
  maxEdge: number,
): OffscreenCanvasRenderingContext2D {
  const { width, height } = fitWithin(image, maxEdge);
  const context = made(new OffscreenCanvas(width, height).getContext('2d', { alpha: false }));
  context.imageSmoothingQuality = 'medium';
  context.drawImage(image, 0, 0, width, height);
  return context;
}

export async function jpegOf(canvas: OffscreenCanvas, quality: number): Promise<Uint8Array> {
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  return new Uint8Array(await jpeg.arrayBuffer());
}

/**
 * A picture held in a browser's canvas. The browser's own codecs work off the main thread, where
 * expo-image-manipulator's web build resamples in JavaScript and freezes the preview.
 */
export async function canvasPicture(skia: Skia, uri: string, maxEdge: number): Promise<Picture> {
  const original = await createImageBitmap(await (await fetch(uri)).blob());
  const context = canvasWithin(original, maxEdge);
  original.close();
  const { canvas } = context;

  return {
    width: canvas.width,
    height: canvas.height,
    draw: ({ x, y, width, height }, paint) =>
      withSkia((own) => {
        const surface = own(skia.Surface.Make(width, height));
        paint(surface.getCanvas());
        const pixels = made(own(surface.makeImageSnapshot()).readPixels());
        context.putImageData(new ImageData(new Uint8ClampedArray(pixels), width), x, y);
      }),
    toJpeg(edge, quality) {
      const fits = Math.max(canvas.width, canvas.height) <= edge;
      return jpegOf(fits ? canvas : canvasWithin(canvas, edge).canvas, quality);
    },
    release() {
      // The only way to free a canvas's pixels without waiting for the collector.
      canvas.width = 0;
    },
  };
}
