import type { ReferenceRecord } from '@field-notices/domain';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '@/context/useLocalQuery';

export interface Lookup<Row> {
  rows: Row[];
  foundNothing: boolean;
  error: Error | null;
}

/** The last results stay up while the next search runs, and a failed search never stops typing. */
export const AS_YOU_TYPE = { placeholderData: keepPreviousData, throwOnError: false };

export const lookupOf = <Row>({ data, error }: UseQueryResult<Row[] | null>): Lookup<Row> => ({
  rows: data ?? [],
  foundNothing: data?.length === 0,
  error,
});

export function useLookup<List extends 'vehicles' | 'persons' | 'animals'>(
  list: List,
  typed: string,
): Lookup<ReferenceRecord<List>> {
  const text = typed.trim();
  const query = useLocalQuery(
    ['reference'],
    ['lookup', list, text],
    async ({ lookups }) => (text ? ((await lookups[list](text)) as ReferenceRecord<List>[]) : null),
    AS_YOU_TYPE,
  );
  return text ? lookupOf(query) : { rows: [], foundNothing: false, error: null };
}
