import type { PrintingHardware } from '../printing/PrintingHardware';

export async function openPrintingHardware(): Promise<PrintingHardware> {
  return {} as PrintingHardware;
}
