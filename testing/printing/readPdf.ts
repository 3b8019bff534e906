import { PDFiumLibrary } from '@hyzyla/pdfium';
import jsQR from 'jsqr';

const DOTS_PER_MM = 203 / 25.4;
const dotsIn = (points: number): number => Math.round((points * 203) / 72);

/** A page as a 203 dpi printer with no grey would put it on paper. */
export interface PrintedPage {
  text: string;
  widthMm: number;
  heightMm: number;
  /** The blank paper on each side of the ink, in millimetres. */
  blank: { left: number; right: number; top: number; bottom: number };
  qrCode: string | null;
}

function inspect(grey: Uint8Array, width: number, height: number): Omit<PrintedPage, 'text'> {
  const dots = new Uint8ClampedArray(width * height * 4).fill(255);
  const ink = { left: width, right: 0, top: height, bottom: 0 };
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const at = y * width + x;
      if ((grey[at] ?? 255) >= 128) continue;
      dots.fill(0, at * 4, at * 4 + 3);
      ink.left = Math.min(ink.left, x);
      ink.right = Math.max(ink.right, x + 1);
      ink.top = Math.min(ink.top, y);
      ink.bottom = y + 1;
    }
  }
  return {
    widthMm: width / DOTS_PER_MM,
    heightMm: height / DOTS_PER_MM,
    blank: {
      left: ink.left / DOTS_PER_MM,
      right: (width - ink.right) / DOTS_PER_MM,
      top: ink.top / DOTS_PER_MM,
      bottom: (height - ink.bottom) / DOTS_PER_MM,
    },
    qrCode: jsQR(dots, width, height, { inversionAttempts: 'dontInvert' })?.data ?? null,
  };
}

export async function readPdf(pdf: Uint8Array): Promise<PrintedPage[]> {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);
  const pages: PrintedPage[] = [];
  for (const page of document.pages()) {
    // PDFium marks a hyphen at the end of a line in its own way.
    const text = page.getText().replaceAll('\ufffe', '-').replaceAll('\u0002', '-');
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const [width, height] = [dotsIn(originalWidth), dotsIn(originalHeight)];
    const { data } = await page.render({ width, height, colorSpace: 'Gray' });
    pages.push({ text, ...inspect(data, width, height) });
  }
  document.destroy();
  library.destroy();
  return pages;
}
