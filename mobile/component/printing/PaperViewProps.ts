import type { Printout } from '@field-notices/domain/printing';

export interface PaperViewProps {
  printout: Printout;
  label: string;
  /** Screen pixels to each of the page's. */
  scale: number;
}
