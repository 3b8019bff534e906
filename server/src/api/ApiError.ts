import { ERROR_STATUS, type ErrorCode } from '@field-notices/domain';

/** A refusal whose message is safe to show to the caller. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    /** More fields for the reply's body. */
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
    this.statusCode = ERROR_STATUS[code];
  }
}
