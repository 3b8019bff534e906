import qrcode from 'qrcode-generator';
import type { Block } from './blocks';

/** One dot of a 203 dpi roll printer, in CSS pixels. */
const DOT = 96 / 203;
const FEWEST_DOTS = 4;

export interface QrCode {
  block: Block;
  side: number;
}

/**
 * A code about `preferredSide` wide, or wider if its squares would be too fine to print. Each
 * square is a whole number of printer dots, so that they all come out the same size.
 */
export function qrCode(content: string, preferredSide: number): QrCode {
  const code = qrcode(0, 'M');
  // The library reads one byte from each character.
  code.addData(String.fromCharCode(...new TextEncoder().encode(content)));
  code.make();
  const count = code.getModuleCount();
  const dotsIn = (width: number): number => Math.floor(width / DOT / count);
  const dots = Math.max(FEWEST_DOTS, dotsIn(preferredSide));

  const places = Array.from({ length: count }, (_, at) => at);
  const path = places
    .flatMap((y) => {
      const squares = places.map((x) => (code.isDark(y, x) ? '#' : ' ')).join('');
      return [...squares.matchAll(/#+/g)].map(
        ({ index, 0: { length } }) => `M${index} ${y}h${length}v1h-${length}z`,
      );
    })
    .join('');

  return {
    side: Math.ceil(count * dots * DOT),
    block: (width) => {
      const side = count * Math.min(dots, dotsIn(width)) * DOT;
      const size = `width="${side.toFixed(2)}" height="${side.toFixed(2)}"`;
      return {
        html: `<svg role="img" aria-label="QR code" ${size} viewBox="0 0 ${count} ${count}"><path d="${path}"/></svg>`,
        height: Math.ceil(side),
      };
    },
  };
}
