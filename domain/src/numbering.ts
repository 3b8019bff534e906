import { z } from 'zod';

export const BLOCK_SIZE = 50;
export const LAST_SERIAL = 9_999_999;
/** A block is requested at this many numbers left, and Home warns below it. */
export const LOW_NUMBERS = 10;

export const prefixSchema = z.string().regex(/^[A-Z]{2}$/, 'Two capital letters');
export const noticeNumberSchema = z.string().regex(/^[A-Z]{2}\d{7}$/);

export const numberBlockSchema = z.object({
  id: z.uuid(),
  deviceId: z.uuid(),
  prefix: prefixSchema,
  start: z.int().min(1).max(LAST_SERIAL),
  end: z.int().min(1).max(LAST_SERIAL),
});
export type NumberBlock = z.infer<typeof numberBlockSchema>;

export const formatNoticeNumber = (prefix: string, serial: number): string =>
  prefix + String(serial).padStart(7, '0');

export const serialOf = (noticeNumber: string): number => Number(noticeNumber.slice(2));

/** The Luhn check digit, which BPAY calls MOD10V01. */
export function checkDigit(digits: string): number {
  const sum = [...digits].reverse().reduce((total, digit, place) => {
    const weighted = Number(digit) * (place % 2 === 0 ? 2 : 1);
    return total + (weighted > 9 ? weighted - 9 : weighted);
  }, 0);
  return (10 - (sum % 10)) % 10;
}

export const paymentReferenceFor = (noticeNumber: string): string =>
  noticeNumber + String(checkDigit(noticeNumber.slice(2)));

/** BPAY takes digits only. */
export const bpayReferenceOf = (paymentReference: string): string => paymentReference.slice(2);
