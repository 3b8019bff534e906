import { ApiFailure } from '../api/ApiFailure';

/**
 * For work that nobody is waiting on, and that will be tried again. A failed call is everyday, and
 * anything else is logged by name alone, because a message may quote a record.
 */
export const quietly = (work: () => Promise<unknown>) => async (): Promise<void> => {
  try {
    await work();
  } catch (error) {
    if (error instanceof ApiFailure) return;
    console.warn(`Sync was interrupted by ${error instanceof Error ? error.name : 'an error'}`);
  }
};
