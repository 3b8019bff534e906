import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fitWithin } from '../evidence/imaging/picture';

/** High, because the image is encoded once more after its watermark is drawn. */
const QUALITY = 0.97;

/** Turns an image upright and shrinks it, off the JavaScript thread, into a JPEG in the cache. */
export async function shrinkImage(uri: string, maxEdge: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    // Only the rendered size allows for the EXIF orientation.
    const upright = await context.renderAsync();
    held.push(upright);
    const shrunk = await context.resize(fitWithin(upright, maxEdge)).renderAsync();
    held.push(shrunk);
    return (await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })).uri;
  } finally {
    for (const object of held) object.release();
  }
}
