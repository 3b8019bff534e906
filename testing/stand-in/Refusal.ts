import type { ErrorCode } from '@field-notices/domain';

/** One of the API's own error replies. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly userId?: string,
  ) {
    super(message);
  }
}
