import escapeHtml from 'escape-html';
import { cleanText } from '../text';
import { countLines, safeMeasure } from './countLines';
import { emWidth, type Weight } from './font/typeface';

/**
 * A part of a page, set to a given width. It returns its height with its HTML, because a phone
 * must be told the length of a roll before it lays anything out. Lengths are CSS pixels.
 */
export type Block = (width: number) => { html: string; height: number };

/** A block, or a reason to leave it out. */
export type Part = Block | false | null | '';

export interface TextStyle {
  size: number;
  /** A whole number, since WebKit drops the fraction. */
  leading: number;
  weight?: Weight;
  align?: 'center' | 'right';
  tag?: 'h1' | 'h2' | 'h3';
}

const present = (parts: Part[]): Block[] => parts.filter((part) => typeof part === 'function');

/** Line breaks are kept. Accents are composed, as the typeface holds only whole letters. */
const printable = (content: string): string =>
  cleanText(content)
    .normalize('NFC')
    .replace(/[^\S\n\u00a0]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n');

/** The only way for words to reach the page, so all of them are escaped. */
export const text =
  (content: string, { size, leading, weight = 'regular', align, tag }: TextStyle): Block =>
  (width) => {
    const words = printable(content);
    const font = `font:${weight === 'bold' ? 700 : 400} ${size}px/${leading}px Notice,sans-serif`;
    const element = tag ?? 'p';
    const style = align ? `${font};text-align:${align}` : font;
    return {
      html: `<${element} style="${style}">${escapeHtml(words)}</${element}>`,
      height: countLines(words, weight, width / size) * leading,
    };
  };

/** Bold text that must stay on one line. It is set smaller where it would not fit. */
export const figure =
  (content: string, largest: number, style: Pick<TextStyle, 'align'> = {}): Block =>
  (width) => {
    const size = Math.min(largest, Math.floor(safeMeasure(width) / emWidth(content, 'bold')));
    return text(content, { ...style, size, leading: Math.ceil(size * 1.15), weight: 'bold' })(
      width,
    );
  };

export const rule =
  (thickness: number): Block =>
  () => ({ html: `<div style="border-top:${thickness}px solid"></div>`, height: thickness });

/** Blocks one above another. */
export const stack =
  (gap: number, ...parts: Part[]): Block =>
  (width) => {
    const set = present(parts).map((block) => block(width));
    return {
      html: set
        .map(({ html }, at) =>
          at > 0 && gap > 0 ? `<div style="padding-top:${gap}px">${html}</div>` : html,
        )
        .join(''),
      height: set.reduce((sum, { height }, at) => sum + height + (at > 0 ? gap : 0), 0),
    };
  };

/** A block with its width, or with none to share what the others leave. */
export type Column = [block: Block, width?: number];

/** Blocks side by side. */
export const row =
  (gap: number, ...columns: Column[]): Block =>
  (width) => {
    const taken = columns.reduce((sum, [, own = 0]) => sum + own, gap * (columns.length - 1));
    const share = Math.floor((width - taken) / columns.filter(([, own]) => !own).length);
    const set = columns.map(([block, own = share]) => ({ ...block(own), own }));
    const cells = set.map(({ html, own }) => `<div style="width:${own}px">${html}</div>`);
    return {
      html: `<div class="row">${cells.join('')}</div>`,
      height: Math.max(...set.map(({ height }) => height)),
    };
  };

export const inset =
  (vertical: number, horizontal: number, block: Block): Block =>
  (width) => {
    const { html, height } = block(width - 2 * horizontal);
    return {
      html: `<div style="padding:${vertical}px ${horizontal}px">${html}</div>`,
      height: height + 2 * vertical,
    };
  };

/** A ruled box, which a page break never divides. */
export const frame =
  (thickness: number, block: Block): Block =>
  (width) => {
    const { html, height } = block(width - 2 * thickness);
    return {
      html: `<div class="whole" style="border:${thickness}px solid">${html}</div>`,
      height: height + 2 * thickness,
    };
  };
