import { MAX_PHOTO_EDGE } from '@field-notices/domain';
import { drawWatermark } from './drawWatermark';
import type { Picture } from './picture';
import { made, type Skia } from './withSkia';

export const PHOTO_QUALITY = 85;
export const THUMBNAIL_EDGE = 384;
const THUMBNAIL_QUALITY = 75;

export interface DevelopedPhoto {
  photo: Uint8Array;
  thumbnail: Uint8Array;
}

export interface Darkroom {
  /** Turns a camera's file into the photo that is kept, and its thumbnail. Both bear the watermark. */
  develop(uri: string, watermark: string): Promise<DevelopedPhoto>;
  thumbnailOf(uri: string): Promise<Uint8Array>;
}

export interface DarkroomParts {
  skia: Skia;
  /** A TrueType file. */
  font: Uint8Array;
  /** Opens an image upright, with a long edge of at most `maxEdge`. */
  open(uri: string, maxEdge: number): Promise<Picture>;
}

/** Starts to load its parts at once, without holding up the app. A failed load is tried again. */
export function createDarkroom(load: () => Promise<DarkroomParts>): Darkroom {
  const prepare = async () => {
    const { skia, font, open } = await load();
    const typeface = made(skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(font)));
    return { skia, typeface, open };
  };
  let tools = prepare();
  tools.catch(() => undefined);
  const ready = () => (tools = tools.catch(prepare));

  async function withPicture<Result>(
    uri: string,
    maxEdge: number,
    work: (picture: Picture) => Promise<Result>,
  ): Promise<Result> {
    const picture = await (await ready()).open(uri, maxEdge);
    return work(picture).finally(() => picture.release());
  }
  const thumbnail = (picture: Picture) => picture.toJpeg(THUMBNAIL_EDGE, THUMBNAIL_QUALITY);

  return {
    develop: (uri, watermark) =>
      withPicture(uri, MAX_PHOTO_EDGE, async (picture) => {
        const { skia, typeface } = await ready();
        drawWatermark(skia, typeface, picture, watermark);
        const [photo, small] = await Promise.all([
          picture.toJpeg(MAX_PHOTO_EDGE, PHOTO_QUALITY),
          thumbnail(picture),
        ]);
        return { photo, thumbnail: small };
      }),
    thumbnailOf: (uri) => withPicture(uri, THUMBNAIL_EDGE, thumbnail),
  };
}
