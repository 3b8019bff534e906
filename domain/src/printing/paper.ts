export const PAPERS = ['58mm', '80mm', '112mm', 'a4'] as const;
export type Paper = (typeof PAPERS)[number];

interface Stock {
  /** Print dialogs take whole points. */
  widthPt: number;
  /** Null for a roll, which is as long as what it carries. */
  heightPt: number | null;
  /** The width that is printed on, in CSS pixels. */
  measure: number;
  /** Blank paper above and below. */
  marginPt: number;
}

const pixels = (millimetres: number): number => Math.floor((millimetres * 96) / 25.4);

// Rolls keep half a millimetre inside the print head's reach, as paper wanders.
export const STOCK: Record<Paper, Stock> = {
  '58mm': { widthPt: 164, heightPt: null, measure: pixels(47.5), marginPt: 12 },
  '80mm': { widthPt: 227, heightPt: null, measure: pixels(71.5), marginPt: 12 },
  '112mm': { widthPt: 317, heightPt: null, measure: pixels(103.5), marginPt: 12 },
  a4: { widthPt: 595, heightPt: 842, measure: pixels(180), marginPt: 36 },
};
