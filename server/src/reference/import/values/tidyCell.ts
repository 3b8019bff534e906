import { cleanText } from '@field-notices/domain';
import { stripVTControlCharacters } from 'node:util';
import { Unreadable } from './Unreadable';

/** Most cells are plain ASCII with no padding, and need none of the work below. */
const NEEDS_WORK = /^\W|[^ -~]| {2}| $/;
/** `="007"`, which stops a spreadsheet from dropping zeros, or quotes with padding outside them. */
const QUOTED = /^=?"((?:[^"]|"")*)"$/;

const DAMAGE: [RegExp, string][] = [
  [/^"[^"]*$/, 'is split at a separator. Put no space before its opening quotation mark'],
  [/^#(N\/A|[A-Z/0]+[!?]|#+)$/, "is a spreadsheet's error, not a value"],
  [/\ufffd|[ÂÃ][\u0080-\u00bf]|â€|á[º»]/, 'has garbled letters. Export the file again as UTF-8'],
];

/** A cell's text without padding or invisible characters. Line breaks inside it stay. */
export function tidyCell(text: string): string | Unreadable {
  if (!NEEDS_WORK.test(text)) return text;
  const damage = DAMAGE.find(([pattern]) => pattern.test(text.trim()));
  if (damage) return new Unreadable(damage[1]);
  const visible = cleanText(stripVTControlCharacters(text).replace(/[\u200b\ufeff\u00ad]/g, ''));
  return (QUOTED.exec(visible)?.[1]?.replaceAll('""', '"') ?? visible)
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .trim()
    .normalize('NFC');
}
