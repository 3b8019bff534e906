import type { Core } from '../createCore';
import type { Notices } from '../notices/createNotices';
import type { PrintingHardware } from './PrintingHardware';

export type PrintingServices = object;

export async function createPrintingServices(
  _core: Core,
  _hardware: PrintingHardware,
  _notices: Notices,
): Promise<PrintingServices> {
  return {};
}
