import type { Position } from '../fields';

const NUMBER = String.raw`\d+[a-z]?(?:\s*[-–/&]\s*\d+[a-z]?)*`;
const BESIDE = String.raw`(?:outside|opposite|opp|o/s|near|beside|adjacent to|(?:in )?front of|rear of)\.?\s+`;
const PREMISES = String.raw`(?:(?:unit|flat|apt|shop|lot|house|number|no)\.?\s*|#)`;
const LEADING_NUMBERS = new RegExp(
  String.raw`^(?:(?:${BESIDE})?${PREMISES}?${NUMBER}[,\s]+)+`,
  'i',
);
const LATER_NUMBER = new RegExp(
  String.raw`(?:[,\s]+${BESIDE}${PREMISES}?|[,\s]+${PREMISES})${NUMBER}\b|(?<=,)\s*${NUMBER}(?=\s+[a-z])`,
  'gi',
);

/** An address without its house number, which is all that holds for the next car along. */
export const streetOf = (address: string): string =>
  address.trim().replace(LEADING_NUMBERS, '').replace(LATER_NUMBER, '');

const METRES_PER_DEGREE = 111_195;

/** Flat-earth distance, which is exact enough across a suburb. Infinite if either is unknown. */
export function metresBetween(one: Position, other: Position): number {
  if (one.latitude === null || one.longitude === null) return Infinity;
  if (other.latitude === null || other.longitude === null) return Infinity;
  const east = (one.longitude - other.longitude) * Math.cos((one.latitude * Math.PI) / 180);
  return Math.hypot(one.latitude - other.latitude, east) * METRES_PER_DEGREE;
}
