import { emWidth, type Weight } from './font/typeface';

/** Kerning can widen a line a little, and browsers round widths. */
const SAFE_SHARE = 0.99;

/** How much of a width a line may be trusted to fill. */
export const safeMeasure = (width: number): number => width * SAFE_SHARE;

function paragraphLines(paragraph: string, weight: Weight, measure: number): number {
  const space = emWidth(' ', weight);
  let lines = 1;
  let used = 0;
  for (const word of paragraph.split(' ')) {
    if (used > 0 && used + emWidth(word, weight) > measure) {
      lines += 1;
      used = 0;
    }
    // A word that is wider than the line breaks wherever it must.
    for (const character of word) {
      const advance = emWidth(character, weight);
      if (used + advance > measure) {
        lines += 1;
        used = 0;
      }
      used += advance;
    }
    used += space;
  }
  return lines;
}

/**
 * The lines that a browser needs for a text in a column `ems` wide. It errs on the long side,
 * because a browser can also break at hyphens and between Chinese characters.
 */
export const countLines = (text: string, weight: Weight, ems: number): number =>
  text
    .split('\n')
    .reduce((lines, paragraph) => lines + paragraphLines(paragraph, weight, safeMeasure(ems)), 0);
