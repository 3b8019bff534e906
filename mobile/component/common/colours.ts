import palette from './palette.json';

/** Tailwind's colour tokens, for what a class cannot style. */
export const colours = palette;
export type Colour = keyof typeof palette;
