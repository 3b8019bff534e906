import type { TextStyle } from './blocks';
import type { Paper } from './paper';

/** The sizes that a paper is set in. Nothing is under 7.5 points, which 203 dpi still forms well. */
export interface TypeScale {
  small: TextStyle;
  body: TextStyle;
  /** Names, and the offence. */
  lead: TextStyle;
  title: TextStyle;
  amount: number;
  /** The due date and payment reference. */
  figure: number;
  /** The unit of white space. */
  space: number;
  labelWidth: number;
  qrSide: number;
}

const regular = (size: number, leading: number): TextStyle => ({ size, leading });
const bold = (size: number, leading: number): TextStyle => ({ size, leading, weight: 'bold' });

export const TYPE_SCALES: Record<Paper, TypeScale> = {
  '58mm': {
    small: regular(10, 13),
    body: regular(11, 14),
    lead: bold(12, 15),
    title: bold(17, 20),
    amount: 36,
    figure: 20,
    space: 8,
    labelWidth: 64,
    qrSide: 96,
  },
  '80mm': {
    small: regular(10.5, 14),
    body: regular(12, 15),
    lead: bold(13, 17),
    title: bold(25, 28),
    amount: 36,
    figure: 19,
    space: 12,
    labelWidth: 72,
    qrSide: 90,
  },
  '112mm': {
    small: regular(11, 14),
    body: regular(12, 16),
    lead: bold(14, 18),
    title: bold(30, 33),
    amount: 42,
    figure: 22,
    space: 12,
    labelWidth: 76,
    qrSide: 110,
  },
  a4: {
    small: regular(11, 14),
    body: regular(12.5, 17),
    lead: bold(15, 20),
    title: bold(36, 42),
    amount: 54,
    figure: 22,
    space: 16,
    labelWidth: 84,
    qrSide: 96,
  },
};
