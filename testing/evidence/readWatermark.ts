import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { PNG } from 'pngjs';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { pixelsOf, type Colour } from './scenes';

const isBlack = (colour: Colour): boolean => Math.max(...colour) < 70;

/**
 * Reads a saved photo's watermark by OCR. It looks only at the black plate that touches the bottom
 * right corner, so a mark anywhere else reads as nothing. The language data comes from npm.
 */
export async function readWatermark(photo: Uint8Array): Promise<string> {
  const { width, height, at } = pixelsOf(photo);
  let [left, top] = [width - 1, height - 1];
  while (left > 0 && isBlack(at(left - 1, height - 2))) left--;
  while (top > height * 0.9 && isBlack(at(width - 2, top - 1))) top--;
  if (height - top < 10) return '';
  const plate = new PNG({ width: width - left, height: height - top });
  for (let pixel = 0; pixel < plate.width * plate.height; pixel++) {
    const [x, y] = [pixel % plate.width, Math.floor(pixel / plate.width)];
    // Tesseract wants dark on light, and takes the scene at the plate's edge for punctuation.
    const level = x < 4 || y < 4 ? 255 : 255 - at(left + x, top + y)[1];
    plate.data.set([level, level, level, 255], pixel * 4);
  }

  const data = createRequire(import.meta.url).resolve('@tesseract.js-data/eng');
  const langPath = join(dirname(data), '4.0.0_best_int');
  const reader = await createWorker('eng', OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  try {
    await reader.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_LINE });
    return (await reader.recognize(PNG.sync.write(plate))).data.text.trim();
  } finally {
    await reader.terminate();
  }
}
