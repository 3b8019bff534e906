import { emWidth, type Weight } from './font/typeface';

/** Kerning can widen a line a little, and browsers round widths. */
const SAFE_SHARE = 0.99;
/** The parts of a word between the marks after which a browser may break it. */
const PARTS = /[^-–—?]*[-–—?]+|[^-–—?]+/g;

/** How much of a width a line may be trusted to fill. */
export const safeMeasure = (width: number): number => width * SAFE_SHARE;

function paragraphLines(paragraph: string, weight: Weight, measure: number): number {
  let lines = 1;
  let used = 0;
  const makeRoom = (width: number): void => {
    if (used === 0 || used + width <= measure) return;
    lines += 1;
    used = 0;
  };

  for (const word of paragraph.split(' ')) {
    makeRoom(emWidth(word, weight));
    // A word that is wider than the line breaks between its parts, and then wherever it must.
    for (const part of word.match(PARTS) ?? []) {
      makeRoom(emWidth(part, weight));
      for (const character of part) {
        const advance = emWidth(character, weight);
        makeRoom(advance);
        used += advance;
      }
    }
    used += emWidth(' ', weight);
  }
  return lines;
}

/** The lines that a browser needs for a text in a column `ems` wide. It errs on the long side. */
export const countLines = (text: string, weight: Weight, ems: number): number =>
  text
    .split('\n')
    .reduce((lines, paragraph) => lines + paragraphLines(paragraph, weight, safeMeasure(ems)), 0);
