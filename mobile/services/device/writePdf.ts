import type { Printout } from '@field-notices/domain/printing';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import type { Typeset } from '../printing/PrintingHardware';

const STRETCHES = [1.1, 1.3, 2];

interface Pdf {
  file: File;
  pages: number;
}

async function layOut({ html, widthPt, heightPt, pageMarginPt }: Printout): Promise<Pdf> {
  const { uri, numberOfPages, base64 } = await printToFileAsync({
    html,
    width: widthPt,
    height: heightPt,
    // For iOS. Android reads the margins from the page.
    margins: { top: pageMarginPt, bottom: pageMarginPt, left: 0, right: 0 },
    // Android would otherwise apply the ranger's text size to the paper.
    textZoom: 100,
    base64: Platform.OS === 'android',
  });
  // Android guesses its count from an off-screen view, so the PDF's own pages are counted.
  const counted = base64 ? atob(base64).match(/\/Type\s*\/Page\b/g)?.length : undefined;
  return { file: new File(uri), pages: counted ?? numberOfPages };
}

/**
 * Makes a PDF in the cache and returns its address. If a roll runs on to a second page, as the
 * phone's fonts for other scripts can make it, it is set again on a longer one.
 */
export async function writePdf(typeset: Typeset): Promise<string> {
  const printout = typeset(1);
  let pdf = await layOut(printout);
  for (const stretch of printout.roll ? STRETCHES : []) {
    if (pdf.pages <= 1) break;
    pdf.file.delete();
    pdf = await layOut(typeset(stretch));
  }
  // Print queues and share sheets show the file's name.
  const named = new File(Paths.cache, `${printout.name.replace(/\W/g, '-')}.pdf`);
  await pdf.file.move(named, { overwrite: true });
  return named.uri;
}
