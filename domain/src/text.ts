/** Letters that carry their accent inside, so that decomposing leaves them unchanged. */
const PLAIN_LETTERS: Record<string, string> = {
  đ: 'd',
  ð: 'd',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};

const isAscii = (text: string): boolean => /^[ -~]*$/.test(text);

/** The words of a text as searches compare them: no case, accents or punctuation. */
export function searchWords(text: string): string[] {
  if (isAscii(text)) return text.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[đðøłıßæœþ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\u02bc/g, "'");
  // Chinese and Japanese put no spaces between words, so each character stands as one.
  return plain.replace(/[\u3400-\u9fff]/g, ' $& ').match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];
}

/** A text's words run together, which makes spacing irrelevant. */
export const compactText = (text: string): string => searchWords(text).join('');

/** Upper case without separators: `1ab·2cd` gives `1AB2CD`. */
export const normalisePlate = (text: string): string => compactText(text).toUpperCase();

/** The same for plates that differ only by O and 0, or I and 1. */
export const plateLookAlikeKey = (text: string): string =>
  compactText(text).replace(/o/g, '0').replace(/i/g, '1');

export const normaliseMicrochip = normalisePlate;

/** Trims, and drops what cannot be printed or stored: control characters and half emoji. */
export const cleanText = (text: string): string =>
  text.replace(/[^\P{Cc}\n\t]|\p{Cs}/gu, '').trim();

/** Joins the parts that are not blank. */
export const joinPresent = (parts: (string | null | undefined)[], separator = ' '): string =>
  parts.filter(Boolean).join(separator);

/** The longest text that each kind of field takes, on the form and on the server. */
export const TEXT_LIMITS = { short: 80, name: 200, address: 300, prose: 4000 } as const;
