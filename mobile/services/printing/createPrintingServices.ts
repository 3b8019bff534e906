import type { Core } from '../createCore';
import type { Notices } from '../notices/createNotices';
import { createPrinterSetUp, type PrinterSetUp } from './createPrinterSetUp';
import { createPrinting, type Printing } from './createPrinting';
import { createServing, type Serving } from './createServing';
import type { PrintingHardware } from './PrintingHardware';

export interface PrintingServices {
  printerSetUp: PrinterSetUp;
  printing: Printing;
  serving: Serving;
}

export function createPrintingServices(
  core: Core,
  hardware: PrintingHardware,
  notices: Notices,
): PrintingServices {
  const printerSetUp = createPrinterSetUp(core, hardware);
  return {
    printerSetUp,
    printing: createPrinting(core, hardware, notices, printerSetUp),
    serving: createServing(core),
  };
}
