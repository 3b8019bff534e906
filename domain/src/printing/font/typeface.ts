import faces from './inclusiveSans';

export type Weight = keyof typeof faces;

const face = (weight: Weight, cssWeight: number): string =>
  `@font-face{font-family:Notice;font-weight:${cssWeight};font-display:swap;` +
  `src:url(data:font/woff2;base64,${faces[weight].woff2}) format("woff2")}`;

/** Inclusive Sans, whose zero is slashed and whose I, l and 1 all differ. See OFL.txt. */
export const FONT_FACES = face('regular', 400) + face('bold', 700);

const advancesOf = (weight: Weight): Map<string, number | undefined> =>
  new Map([...faces[weight].characters].map((each, at) => [each, faces[weight].advances[at]]));
const ADVANCES = { regular: advancesOf('regular'), bold: advancesOf('bold') };

/** Other characters come from the phone's own fonts, where Chinese is one em and an emoji more. */
const otherAdvance = (character: string): number => (character.length > 1 ? 1.3 : 1.05);

/** The width of a text in ems, before kerning. */
export function emWidth(text: string, weight: Weight): number {
  let width = 0;
  for (const character of text) width += ADVANCES[weight].get(character) ?? otherAdvance(character);
  return width;
}
