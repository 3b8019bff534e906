import { printAsync, selectPrinterAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { PrintingHardware, PrintOutcome } from '../printing/PrintingHardware';
import { writePdf } from './writePdf';

/** iOS reports a closed dialog as an error, under a code made from the exception's name. */
const whenClosed =
  <Result>(code: string, result: Result) =>
  (error: unknown): Result => {
    if ((error as { code?: string }).code === code) return result;
    throw error;
  };

export const openPrintingHardware = (): PrintingHardware => ({
  // By way of a file, because Android's dialog ignores the page size that comes with HTML.
  print: async (typeset, printer) =>
    printAsync({ uri: await writePdf(typeset), printerUrl: printer?.url }).then(
      (): PrintOutcome => 'sent',
      whenClosed<PrintOutcome>('ERR_PRINT_INCOMPLETE', 'cancelled'),
    ),
  sharePdf: async (typeset) =>
    shareAsync(await writePdf(typeset), { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
  choosePrinter:
    Platform.OS === 'ios'
      ? () => selectPrinterAsync().catch(whenClosed('ERR_PICKER_CANCELED', null))
      : null,
});
