import { Unreadable } from './Unreadable';

const CURRENCY = /^(?:AUD ?\$?|AU?\$|\$) ?| ?(?:AUD|\$)$/gi;
const SPELLINGS = [
  /^(?<dollars>\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(?<cents>\d{1,2}|\d\d0{2,}|000))?$/,
  // A decimal comma. Two digits after it cannot be thousands.
  /^(?<dollars>\d+|[1-9]\d{0,2}(?:[. ]\d{3})+),(?<cents>\d{1,2})$/,
];

/** Cents from an amount in dollars, with no floating point on the way. */
export function readDollars(text: string): number | Unreadable {
  const amount = text.replace(CURRENCY, '');
  if (/^\d{1,3}\.\d{3}$/.test(amount)) {
    return new Unreadable('could be thousands or a fraction of a cent. Write it like 1234.50');
  }
  const parts = SPELLINGS.map((spelling) => spelling.exec(amount)?.groups).find(Boolean);
  if (!parts || amount === '') return new Unreadable('is not an amount like 115 or $1,234.50');
  const { dollars = '', cents = '' } = parts;
  return Number(dollars.replace(/\D/g, '') + cents.padEnd(2, '0').slice(0, 2));
}

export function readCents(text: string): number | Unreadable {
  const cents = readDollars(text);
  return typeof cents === 'number' && cents % 100 === 0 && !text.includes('$')
    ? cents / 100
    : new Unreadable('is not a whole number of cents');
}
