import type { Printout } from '@field-notices/domain/printing';

export interface Printer {
  name: string;
  url: string;
}

/** Sets a printout, with its roll lengthened by `stretch`. */
export type Typeset = (stretch: number) => Printout;

/** `sent` is all that a system can say: only the ranger knows whether paper came out. */
export type PrintOutcome = 'sent' | 'cancelled';

export interface PrintingHardware {
  /** Opens the system's print dialog, or goes straight to `printer`. */
  print(typeset: Typeset, printer: Printer | null): Promise<PrintOutcome>;
  /** Null in a browser, whose print dialog saves a PDF instead. */
  sharePdf: ((typeset: Typeset) => Promise<void>) | null;
  /** Null where the system has no printer picker. Resolves to null if it is closed. */
  choosePrinter: (() => Promise<Printer | null>) | null;
}
