import { dateOf, localStamp, parseDayFirst, type CalendarDate } from '@field-notices/domain';
import { Unreadable } from './Unreadable';

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const TIME_OF_DAY = /[ T]\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m)?(?:[+-]\d\d:?\d\d|Z)?$/i;
/** Local midnight, written in UTC, falls on the day before. */
const SHIFTED_TO_UTC = /[ T](?!00:00)[\d:.]+(?:Z|\+00:?00)$/;
const SHORT_YEAR = /^(\d{1,2}[ /.-]\w+[ /.-])(\d\d)$/;
/** What databases and spreadsheets write where no date is known. */
const NO_DATE = ['1753-01-01', '1899-12-30', '1899-12-31', '1900-01-01'];
const OLDEST_AGE = 110;

export const MONTH_FIRST = new Unreadable('has its month first. Dates must be day first');

/** The days that a text could mean: two for a short year. */
function readings(text: string): CalendarDate[] {
  const plain = text.replace(/^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/, '$1-$2-$3');
  const spellings = SHORT_YEAR.test(plain)
    ? ['19', '20'].map((century) => plain.slice(0, -2) + century + plain.slice(-2))
    : [plain];
  return spellings.map(parseDayFirst).filter((day) => day !== null);
}

export function readBirthDate(text: string, today: CalendarDate): CalendarDate | null | Unreadable {
  if (SHIFTED_TO_UTC.test(text)) return new Unreadable('is a time in UTC, so its day is uncertain');
  const day = text.replace(WEEKDAY, '').replace(TIME_OF_DAY, '');
  if (/^[0/ -]+$/.test(day)) return null;
  const [earlier, later] = readings(day);
  if (!earlier) {
    if (readings(day.replace(/^(\d+)(\D)(\d+)/, '$3$2$1')).length > 0) return MONTH_FIRST;
    return new Unreadable(
      /^\d{4,5}(\.\d+)?$/.test(day)
        ? 'is a bare number. Format the column as dates and save it again'
        : 'is not a date like 31/01/1980',
    );
  }
  if (earlier > today) return new Unreadable('is in the future');
  if (!later || later > today) return NO_DATE.includes(earlier) ? null : earlier;
  return parseInt(today) - parseInt(earlier) > OLDEST_AGE
    ? later
    : new Unreadable(`could be in ${parseInt(earlier)} or ${parseInt(later)}. Give the whole year`);
}

export const today = (): CalendarDate => dateOf(localStamp(new Date()));
