import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Services } from '@/app/createServices';
import type { Topic } from '@/services/database/changes';
import { useServices } from './useServices';

/** Reads from the phone's own store, and again whenever one of `topics` is written. */
export function useLocalQuery<Value>(
  topics: Topic[],
  key: QueryKey,
  read: (services: Services) => Value | Promise<Value>,
  options?: Omit<UseQueryOptions<Value>, 'queryKey' | 'queryFn' | 'meta'>,
): UseQueryResult<Value> {
  const services = useServices();
  return useQuery({ ...options, queryKey: key, queryFn: () => read(services), meta: { topics } });
}
