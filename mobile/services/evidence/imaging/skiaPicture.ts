import type {
  FilterMode,
  ImageFormat,
  MipmapMode,
  SkImage,
  SkSurface,
} from '@shopify/react-native-skia';
import { fitWithin, type Picture } from './picture';
import { made, withSkia, type Skia } from './withSkia';

// Skia's own enums would pull in its native module.
const JPEG: ImageFormat.JPEG = 3;
const LINEAR: FilterMode.Linear = 1;
const NEAREST_MIPMAP: MipmapMode.Nearest = 1;

function surfaceWithin(skia: Skia, image: SkImage, maxEdge: number): SkSurface {
  const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
  const size = fitWithin(whole, maxEdge);
  const surface = made(skia.Surface.Make(size.width, size.height));
  const target = { x: 0, y: 0, ...size };
  surface.getCanvas().drawImageRectOptions(image, whole, target, LINEAR, NEAREST_MIPMAP, null);
  return surface;
}

/** A picture held in a Skia surface, as on phones. */
export function skiaPicture(skia: Skia, encoded: Uint8Array, maxEdge: number): Picture {
  const surface = withSkia((own) => {
    const image = own(skia.Image.MakeImageFromEncoded(own(skia.Data.fromBytes(encoded))));
    return surfaceWithin(skia, image, maxEdge);
  });
  const [width, height] = [surface.width(), surface.height()];

  return {
    width,
    height,
    draw(area, paint) {
      const canvas = surface.getCanvas();
      canvas.save();
      canvas.translate(area.x, area.y);
      paint(canvas);
      canvas.restore();
    },
    toJpeg: async (edge, quality) =>
      withSkia((own) => {
        const whole = own(surface.makeImageSnapshot());
        const fits = Math.max(width, height) <= edge;
        const image = fits ? whole : own(own(surfaceWithin(skia, whole, edge)).makeImageSnapshot());
        return made(image.encodeToBytes(JPEG, quality));
      }),
    release: () => surface.dispose(),
  };
}
