import type { PrintingHardware } from '../printing/PrintingHardware';

const FRAME_ID = 'print-job';

/** expo-print would print the app's own screen, so the page is printed from a hidden frame. */
async function printInFrame(html: string): Promise<void> {
  // Kept until the next job, because some browsers are still reading it when `print` returns.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  frame.contentWindow?.print();
}

export const openPrintingHardware = (): PrintingHardware => ({
  print: async (typeset) => {
    await printInFrame(typeset(1).html);
    return 'sent';
  },
  sharePdf: null,
  choosePrinter: null,
});
