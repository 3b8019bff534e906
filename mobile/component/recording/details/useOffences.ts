import type { Category, Offence } from '@field-notices/domain';
import { useLocalQuery } from '@/context/useLocalQuery';
import type { OffenceMatch } from '@/services/reference/createLookups';
import { AS_YOU_TYPE, lookupOf, type Lookup } from './useLookup';

/** Undefined while it is being read, and null if the council no longer lists it. */
export const useOffence = (code: string): Offence | null | undefined =>
  useLocalQuery(['reference'], ['offence', code], ({ reference }) => reference.offence(code)).data;

export const useOffenceSearch = (category: Category, text: string): Lookup<OffenceMatch> =>
  lookupOf(
    useLocalQuery<OffenceMatch[] | null>(
      ['reference'],
      ['offences', category, text],
      ({ lookups }) => lookups.offences(category, text),
      AS_YOU_TYPE,
    ),
  );
