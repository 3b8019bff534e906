import type { PrintingHardware } from '@/services/printing/PrintingHardware';

export type FakePrintingOptions = object;

export function fakePrintingHardware(_options: FakePrintingOptions): PrintingHardware {
  return {} as PrintingHardware;
}
