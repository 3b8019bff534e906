import { compactText, searchWords, type Category, type Offence } from '@field-notices/domain';
import type { Core } from '../createCore';
import { findRecords } from './findRecords';
import type { IndexedList } from './lookupFields';
import { NO_MATCH, matchScore } from './matchScore';
import { selectRecords, type Keyed } from './referenceRows';

export type OffenceMatch = Offence & { recent: boolean };

/** Searches of the phone's own data, best match first. They refuse once a ranger has lost the role. */
export interface Lookups {
  /** By plate, with O and 0, and I and 1, alike. */
  vehicles(text: string): Promise<Keyed<'vehicles'>[]>;
  /** By name, which a birth date or part of the address may follow. */
  persons(text: string): Promise<Keyed<'persons'>[]>;
  /** By tag, microchip or its last digits, owner or address. */
  animals(text: string): Promise<Keyed<'animals'>[]>;
  /** Active offences of a category, by code or any words. With no text, all of them, recent first. */
  offences(category: Category, text: string): Promise<OffenceMatch[]>;
}

interface SearchableOffence {
  offence: Offence;
  code: string;
  words: string[];
}

const RECENT_NOTICES = 100;

function offenceScore({ code, words }: SearchableOffence, search: string[]): number {
  const typed = search.join('');
  if (code === typed) return 3;
  if (code.startsWith(typed)) return 2;
  return matchScore(search, words) === NO_MATCH ? NO_MATCH : 1;
}

export function createLookups({ database, viewer, changes }: Core): Lookups {
  // A council has hundreds of offences at most, so they are searched in memory.
  let searchable: SearchableOffence[] | null = null;
  changes.subscribe((topics) => {
    if (topics.includes('reference')) searchable = null;
  });

  const loadOffences = async (): Promise<SearchableOffence[]> =>
    (await selectRecords(database, 'offences')).map((offence) => ({
      offence,
      code: compactText(offence.code),
      words: searchWords(`${offence.code} ${offence.description} ${offence.legislationRef}`),
    }));

  const lookup =
    <List extends IndexedList>(list: List) =>
    async (text: string): Promise<Keyed<List>[]> => {
      viewer.enabledUser();
      return findRecords(database, list, text);
    };

  return {
    vehicles: lookup('vehicles'),
    persons: lookup('persons'),
    animals: lookup('animals'),

    async offences(category, text) {
      const issued = await database.all<{ code: string }>(
        'SELECT offence_code AS code FROM notices WHERE issued_by = ? ORDER BY issued_ms DESC LIMIT ?',
        viewer.enabledUser().id,
        RECENT_NOTICES,
      );
      const recentCodes = issued.map(({ code }) => code);
      const search = searchWords(text);
      searchable ??= await loadOffences();
      return searchable
        .filter(({ offence }) => offence.active && offence.category === category)
        .map((each) => {
          const lastUsed = recentCodes.indexOf(each.offence.code);
          return {
            offence: each.offence,
            score: offenceScore(each, search),
            age: lastUsed < 0 ? RECENT_NOTICES : lastUsed,
          };
        })
        .filter(({ score }) => score !== NO_MATCH)
        .sort((a, b) => b.score - a.score || a.age - b.age)
        .map(({ offence, age }) => ({ ...offence, recent: age < RECENT_NOTICES }));
    },
  };
}
