import type { Printout } from '@field-notices/domain/printing';
import type { Printer, PrintingHardware, PrintOutcome } from '@/services/printing/PrintingHardware';

export interface FakePrintingOptions {
  /** Stands in for the fake printer, so that a test can run the app's own wrapper. */
  printer?: PrintingHardware;
}

export interface FakePrinting extends PrintingHardware {
  jobs: (Printout & { printer: Printer | null })[];
  shared: Printout[];
  /** What the print dialog does. Replace it to cancel, fail or stay open. */
  dialog: () => Promise<PrintOutcome>;
}

export const FAKE_PRINTER: Printer = { name: 'Belt printer', url: 'ipp://printer.invalid/belt' };

export function fakePrintingHardware({ printer: given }: FakePrintingOptions): FakePrinting {
  const fake: FakePrinting = {
    jobs: [],
    shared: [],
    dialog: async () => 'sent',
    print(typeset, printer) {
      fake.jobs.push({ ...typeset(1), printer });
      return fake.dialog();
    },
    sharePdf: async (typeset) => void fake.shared.push(typeset(1)),
    choosePrinter: async () => FAKE_PRINTER,
    ...given,
  };
  return fake;
}
