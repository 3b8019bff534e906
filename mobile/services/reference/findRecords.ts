import {
  formatDayFirst,
  normalisePlate,
  searchWords,
  TEXT_LIMITS,
  type ReferenceRecord,
} from '@field-notices/domain';
import type { Sql } from '../database/openDatabase';
import { LOOKUP_FIELDS, rotation, type IndexedList, type LookupField } from './lookupFields';
import { NO_MATCH, beginWords, matchScore } from './matchScore';
import { selectRecords, type Keyed } from './referenceRows';

export const MOST_MATCHES = 20;
const MOST_WORDS = 8;
const MOST_NAMESAKES = 2000;

/** Index entries that begin with `prefix` and fit each of the GLOB `patterns`. */
interface Probe {
  prefix: string;
  patterns: string[];
}

const inOrder = (mark: string, search: string[]): Probe[] =>
  search.map((_, start) => ({ prefix: mark + rotation(search, start), patterns: [] }));

// Search words hold only letters and digits, so none is a GLOB wildcard.
function probesFor<List extends IndexedList>(field: LookupField<List>, search: string[]): Probe[] {
  const starts = field.starts(search).map((start) => search[start] ?? '');
  const [first = ''] = starts;
  const probes = inOrder(field.mark, search);
  if (search.length === 1) {
    // Without this, the Liams would crowd out Li.
    const wholeWord = { prefix: field.mark + first, patterns: [`*#${first.length}/*`] };
    return field.isName && first.length > 1 ? [...probes, wholeWord] : probes;
  }
  const withTheRest = (lead: string, pattern: (word: string) => string): Probe => ({
    prefix: field.mark + lead,
    patterns: search.filter((_, position) => position !== search.indexOf(lead)).map(pattern),
  });
  // The longest word narrows the scan most.
  const longest = starts.reduce((best, word) => (word.length > best.length ? word : best));
  probes.push(withTheRest(longest, (word) => `*/${word}*`));
  // The later words may be one word typed apart, as in `mary van der hoek`.
  if (field.isName && search.length > 2 && first.length > 2) {
    probes.push(withTheRest(first, (word) => `*${word}* *`));
  }
  return probes;
}

function candidates<List extends IndexedList>(
  sql: Sql,
  list: List,
  probes: Probe[],
  limit: number,
): Promise<Keyed<List>[]> {
  const scans = probes.map(
    ({ patterns }) => `SELECT * FROM (
      SELECT CAST(substr(entry, instr(entry, ' ') + 1) AS INTEGER) FROM lookup_index
      WHERE entry >= ? AND entry < ? ${' AND +entry GLOB ?'.repeat(patterns.length)} LIMIT ${limit})`,
  );
  const params = probes.flatMap(({ prefix, patterns }) => [
    prefix,
    `${prefix}\u{10ffff}`,
    ...patterns,
  ]);
  return selectRecords(sql, list, `WHERE key IN (${scans.join(' UNION ALL ')})`, ...params);
}

/** What tells one namesake from another, when it is typed after the name. */
function detailWords(record: ReferenceRecord<IndexedList>): string[] {
  const dob = 'dob' in record && record.dob ? formatDayFirst(record.dob) : '';
  const facts = Object.values(record).filter((value) => typeof value === 'string');
  return searchWords([...facts, dob.replace(/\b0/g, '')].join(' '));
}

async function narrowNamesakes<List extends IndexedList>(
  sql: Sql,
  list: List,
  fields: { field: LookupField<List>; search: string[] }[],
): Promise<Keyed<List>[]> {
  const named = fields.filter(({ field, search }) => field.isName && search.length > 2);
  const [first] = named;
  if (!first) return [];
  const probes = named.flatMap(({ field, search }) => inOrder(field.mark, search.slice(0, 2)));
  const namesakes = await candidates(sql, list, probes, MOST_NAMESAKES);
  return namesakes
    .filter((record) => beginWords(first.search, detailWords(record)))
    .slice(0, MOST_MATCHES);
}

/** The best matches for what a ranger has typed so far, best first. */
export async function findRecords<List extends IndexedList>(
  sql: Sql,
  list: List,
  text: string,
): Promise<Keyed<List>[]> {
  const typed = text.slice(0, TEXT_LIMITS.address);
  const fields = LOOKUP_FIELDS[list]
    .map((field: LookupField<List>) => ({ field, search: field.words(typed).slice(0, MOST_WORDS) }))
    .filter(({ field, search }) => search.join('').length >= field.shortestSearch);
  if (fields.length === 0) return [];

  const probes = fields.flatMap(({ field, search }) => probesFor(field, search));
  const asTyped = normalisePlate(typed);
  const matches = (await candidates(sql, list, probes, MOST_MATCHES))
    .map((record) => {
      const scores = fields.map(({ field, search }, place) => {
        const value = field.text(record);
        const score = matchScore(search, field.words(value));
        // What was really typed comes before its look-alikes, and an earlier field before a later.
        return score && score * 100 + (normalisePlate(value).startsWith(asTyped) ? 10 : 0) - place;
      });
      return { record, score: Math.max(...scores) };
    })
    .filter(({ score }) => score !== NO_MATCH)
    .sort((a, b) => b.score - a.score);
  if (matches.length === 0) return narrowNamesakes(sql, list, fields);
  return matches.slice(0, MOST_MATCHES).map(({ record }) => record);
}
