import { addDays, differenceInYears, isExists, lightFormat, parseISO } from 'date-fns';
import { z } from 'zod';

/**
 * An instant with the offset of the device that saw it, such as `2027-03-01T09:00:00.000+11:00`.
 * One spelling only, so that the wall-clock time can be read straight from the text.
 */
export const stampSchema = z.iso
  .datetime({ offset: true, precision: 3 })
  .regex(/[+-]\d\d:\d\d$/, 'Give the offset as +HH:MM');
export type Stamp = string;

/** A day with no time or zone, as `YYYY-MM-DD`. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = string;

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function toStamp(epochMs: number, offsetMinutes: number): Stamp {
  const wallClock = new Date(epochMs + offsetMinutes * MINUTE_MS).toISOString().slice(0, -1);
  const size = Math.abs(offsetMinutes);
  const sign = offsetMinutes < 0 ? '-' : '+';
  return `${wallClock}${sign}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

/** The stamp of a date in this device's zone. */
export const localStamp = (date: Date): Stamp =>
  toStamp(date.getTime(), -Math.round(date.getTimezoneOffset()));

export const epochOf = (stamp: Stamp): number => Date.parse(stamp);

/** The day on the wall where the stamp was made. */
export const dateOf = (stamp: Stamp): CalendarDate => stamp.slice(0, 10);

// Noon, because some zones skip midnight when their clocks change.
const noonOf = (date: CalendarDate): Date => parseISO(`${date}T12:00:00`);

export const addCalendarDays = (date: CalendarDate, days: number): CalendarDate =>
  lightFormat(addDays(noonOf(date), days), 'yyyy-MM-dd');

export const ageOn = (dob: CalendarDate, day: CalendarDate): number =>
  differenceInYears(noonOf(day), noonOf(dob));

/** `DD/MM/YYYY`, from a calendar date or a stamp. */
export const formatDayFirst = (date: CalendarDate | Stamp): string =>
  date.slice(0, 10).split('-').reverse().join('/');

/** `29 March 2027`, from a calendar date or a stamp. */
export function formatLongDate(date: CalendarDate | Stamp): string {
  const day = noonOf(date.slice(0, 10));
  return `${day.getDate()} ${MONTHS[day.getMonth()]} ${day.getFullYear()}`;
}

/** `HH:MM` in the stamp's own offset. */
export const formatClockTime = (stamp: Stamp): string => stamp.slice(11, 16);

/** `DD/MM/YYYY HH:MM:SS` in the stamp's own offset. */
export const formatStamp = (stamp: Stamp): string =>
  `${formatDayFirst(stamp)} ${stamp.slice(11, 19)}`;

const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

function monthNumber(text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  return MONTHS.findIndex((name) => name.toLowerCase().startsWith(text.toLowerCase())) + 1;
}

const DAY_FIRST_SPELLINGS = [
  /^(?<day>\d{1,2})[\s/.-]+(?<month>\d{1,2})[\s/.-]+(?<year>\d{4})$/,
  /^(?<day>\d{1,2})(?:st|nd|rd|th)?[\s/.-]*(?<month>[a-z]{3,9})[\s/.,-]*(?<year>\d{4})$/i,
  /^(?<month>[a-z]{3,9})\.?\s+(?<day>\d{1,2})(?:st|nd|rd|th)?,?\s+(?<year>\d{4})$/i,
  /^(?<year>\d{4})[/.-](?<month>\d{1,2})[/.-](?<day>\d{1,2})$/,
  /^(?<day>\d\d)(?<month>\d\d)(?<year>(?:19|20)\d\d)$/,
];

/** Reads a date as Australians write it. Null for a day that doesn't exist or a two-digit year. */
export function parseDayFirst(text: string): CalendarDate | null {
  for (const spelling of DAY_FIRST_SPELLINGS) {
    const parts = spelling.exec(text.trim())?.groups;
    if (!parts) continue;
    const [year, month, day] = [
      Number(parts.year),
      monthNumber(parts.month ?? ''),
      Number(parts.day),
    ];
    if (year < 1000 || !isExists(year, month - 1, day)) return null;
    return `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  }
  return null;
}
