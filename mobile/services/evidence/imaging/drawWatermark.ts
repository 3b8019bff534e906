import type { SkFont, SkTypeface } from '@shopify/react-native-skia';
import type { Picture } from './picture';
import { withSkia, type Skia } from './withSkia';

/** Type size as a share of the long edge: 51 px on a full-size photo. */
const TYPE_SCALE = 1 / 40;
const SMALLEST_TYPE = 16;
// In ems.
const SIDE_PADDING = 0.6;
const PLATE_HEIGHT = 1.7;
const BASELINE = 1.2;

// `measureText` is missing in browsers.
const widthOf = (font: SkFont, text: string): number =>
  font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);

/** White text on a solid black plate in the bottom right corner, so that no scene can hide it. */
export function drawWatermark(
  skia: Skia,
  typeface: SkTypeface,
  picture: Picture,
  text: string,
): void {
  withSkia((own) => {
    const wanted = Math.max(SMALLEST_TYPE, Math.max(picture.width, picture.height) * TYPE_SCALE);
    const font = own(skia.Font(typeface, wanted));
    // So that widths scale with the size. Leave `setSubpixel` alone: it throws on phones.
    font.setLinearMetrics(true);
    const ems = widthOf(font, text) / wanted + 2 * SIDE_PADDING;
    // A long officer number shrinks the line instead of running off the photo.
    const size = Math.min(wanted, picture.width / ems);
    font.setSize(size);

    const width = Math.round(ems * size);
    const height = Math.round(PLATE_HEIGHT * size);
    const area = { x: picture.width - width, y: picture.height - height, width, height };
    const paint = own(skia.Paint());
    picture.draw(area, (canvas) => {
      paint.setColor(skia.Color('black'));
      canvas.drawRect({ x: 0, y: 0, width, height }, paint);
      paint.setColor(skia.Color('white'));
      canvas.drawText(text, SIDE_PADDING * size, BASELINE * size, paint, font);
    });
  });
}
