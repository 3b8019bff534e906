import { renderTestPage, type Paper } from '@field-notices/domain/printing';
import type { Core } from '../createCore';
import type { Printer, PrintingHardware } from './PrintingHardware';

export interface PrinterChoices {
  paper: Paper;
  /** Null to choose in the system's dialog each time. */
  printer: Printer | null;
}

/** The paper and printer belong to the phone, whoever is signed in. */
export interface PrinterSetUp {
  canChoosePrinter: boolean;
  choices(): Promise<PrinterChoices>;
  choosePaper(paper: Paper): Promise<void>;
  choosePrinter(): Promise<void>;
  forgetPrinter(): Promise<void>;
  printTestPage(): Promise<void>;
}

export function createPrinterSetUp(
  { preferences }: Core,
  hardware: PrintingHardware,
): PrinterSetUp {
  const { device } = preferences;
  const choices = async (): Promise<PrinterChoices> => ({
    paper: (await device.get<Paper>('paper')) ?? '80mm',
    printer: await device.get<Printer>('printer'),
  });
  return {
    canChoosePrinter: hardware.choosePrinter !== null,
    choices,
    choosePaper: (paper) => device.set('paper', paper),
    async choosePrinter() {
      const printer = await hardware.choosePrinter?.();
      if (printer) await device.set('printer', printer);
    },
    forgetPrinter: () => device.set('printer', null),
    async printTestPage() {
      const { paper, printer } = await choices();
      await hardware.print((stretch) => renderTestPage({ paper, stretch }), printer);
    },
  };
}
