import { useLocalQuery } from '@/context/useLocalQuery';

/** The ranger frees space in another app, which announces nothing. */
const RECHECK_MS = 2000;

export const useStorageLow = (): boolean =>
  useLocalQuery(['evidence'], ['storageLow'], ({ evidence }) => evidence.isStorageLow(), {
    staleTime: 0,
    refetchInterval: ({ state }) => state.data === true && RECHECK_MS,
  }).data ?? false;
