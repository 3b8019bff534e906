import type { Skia as SkiaApi } from '@shopify/react-native-skia';

export type Skia = typeof SkiaApi;

interface Disposable {
  dispose(): void;
}

/** Skia answers null when it can't read an image or is out of memory. */
export function made<T>(result: T | null): T {
  if (result === null) throw new Error('Skia could not process the image');
  return result;
}

/** Skia's memory is outside the JavaScript heap, so all that `work` owns is freed when it ends. */
export function withSkia<Result>(
  work: (own: <T extends Disposable>(object: T | null) => T) => Result,
): Result {
  const owned: Disposable[] = [];
  try {
    return work((object) => {
      owned.unshift(made(object));
      return made(object);
    });
  } finally {
    for (const object of owned) object.dispose();
  }
}
