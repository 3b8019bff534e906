import escapeHtml from 'escape-html';
import type { Block } from './blocks';
import { FONT_FACES } from './font/typeface';
import { STOCK, type Paper } from './paper';

/** A self-contained page, with the paper that it needs. */
export interface Printout {
  /** Names the print job and the PDF. */
  name: string;
  html: string;
  roll: boolean;
  widthPt: number;
  heightPt: number;
  /** Blank paper above and below each page, for printers that ignore the page's own margins. */
  pageMarginPt: number;
  /** The whole of it on a screen, in CSS pixels, with no page breaks. */
  screen: { width: number; height: number };
}

export interface Setting {
  paper: Paper;
  /** Lengthens a roll, for a phone whose own fonts need more room than was allowed. */
  stretch?: number;
}

const PIXELS_PER_POINT = 96 / 72;
const POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

const STYLES = `
*{margin:0;box-sizing:border-box}
html{color:#000;background:#fff;color-scheme:only light;-webkit-text-size-adjust:none;text-size-adjust:none}
p,h1,h2,h3{white-space:pre-line;overflow-wrap:break-word;text-rendering:geometricPrecision}
h2,h3{break-after:avoid}
svg{display:block;margin:0 auto;shape-rendering:crispEdges}
.row{display:flex;justify-content:space-between}
.row>div{flex:none}
.whole{break-inside:avoid}`;

export function printout(name: string, content: Block, { paper, stretch = 1 }: Setting): Printout {
  const { widthPt, heightPt: sheetPt, measure, marginPt } = STOCK[paper];
  const { html: body, height } = content(measure);
  const neededPt = Math.ceil(height / PIXELS_PER_POINT) + 2 * marginPt;
  // A page wider than it is long would be turned sideways.
  const heightPt = sheetPt ?? Math.max(Math.ceil(neededPt * stretch), widthPt + 1);
  const width = Math.floor(widthPt * PIXELS_PER_POINT);

  // A roll has no foot margin in print, so a line more than expected takes up that room instead.
  const pageMarginPt = sheetPt ? marginPt : 0;
  // iOS prints a pixel larger than other systems do, but shrinks a body this wide back to scale.
  const geometry = `
@page{size:${widthPt}pt ${heightPt}pt;margin:${pageMarginPt}pt 0}
body{width:${width}px;padding-top:${marginPt}pt}
@media print{body{padding-top:${marginPt - pageMarginPt}pt}}
main{width:${measure}px;margin:0 auto}`;

  return {
    name,
    html:
      `<!DOCTYPE html><html lang="en-AU"><head><meta charset="utf-8">` +
      `<meta http-equiv="Content-Security-Policy" content="${POLICY}">` +
      `<meta name="viewport" content="width=${width}">` +
      `<meta name="format-detection" content="telephone=no,address=no,email=no,date=no">` +
      `<title>${escapeHtml(name)}</title><style>${FONT_FACES}${STYLES}${geometry}</style></head>` +
      `<body><main>${body}</main></body></html>`,
    roll: sheetPt === null,
    widthPt,
    heightPt,
    pageMarginPt,
    screen: { width, height: Math.ceil(Math.max(heightPt, neededPt) * PIXELS_PER_POINT) },
  };
}
