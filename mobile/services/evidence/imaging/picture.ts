import type { SkCanvas } from '@shopify/react-native-skia';

export interface Size {
  width: number;
  height: number;
}

export interface Area extends Size {
  x: number;
  y: number;
}

/** An upright image in memory. Whoever opens one releases it. */
export interface Picture extends Size {
  /** Lets Skia draw on one area, whose top left corner is the canvas's origin. */
  draw(area: Area, paint: (canvas: SkCanvas) => void): void;
  toJpeg(maxEdge: number, quality: number): Promise<Uint8Array>;
  release(): void;
}

/** The same shape with a long edge of at most `maxEdge`. Nothing is enlarged. */
export function fitWithin({ width, height }: Size, maxEdge: number): Size {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
