import { ApiError } from './ApiError';

/** Refuses a body that is about something other than what its path names. */
export function requireSameIds(...pairs: [inPath: string, inBody: string][]): void {
  if (pairs.some(([inPath, inBody]) => inPath !== inBody)) {
    throw new ApiError('invalid', 'The ids in the body differ from those in the path');
  }
}
