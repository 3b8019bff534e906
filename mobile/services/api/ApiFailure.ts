import { errorReplySchema } from '@field-notices/domain';

/**
 * - `unreachable`: no network, a timeout, or an answer that is not ours, such as a Wi-Fi login page.
 * - `unavailable`: our server asks for a later try.
 * - `unauthenticated`: there is no session that the server accepts.
 * - `refused`: our server will not take this request.
 */
export type FailureKind = 'unreachable' | 'unavailable' | 'unauthenticated' | 'refused';

export class ApiFailure extends Error {
  override readonly name = 'ApiFailure';

  constructor(
    readonly kind: FailureKind,
    message: string,
    /** The server's own error code, when it answered. */
    readonly code: string | null = null,
    /** Whose account the directory turned away, when the server says. */
    readonly userId: string | null = null,
  ) {
    super(message);
  }
}

export const notOurAnswer = (status: number): ApiFailure =>
  new ApiFailure('unreachable', `Something other than the server answered (HTTP ${status})`);

function kindOf(status: number): FailureKind {
  if (status === 401) return 'unauthenticated';
  return status >= 500 || status === 408 || status === 429 ? 'unavailable' : 'refused';
}

/** Only our own error body can refuse a record or end a session. */
export function failureFrom(status: number, body: unknown): ApiFailure {
  const error = errorReplySchema.safeParse(body).data;
  if (!error || status < 400) return notOurAnswer(status);
  return new ApiFailure(kindOf(status), error.message, error.code, error.userId);
}

/** For `.catch`: a failed call becomes a value, and any other error stays an error. */
export function asFailure(error: unknown): ApiFailure {
  if (error instanceof ApiFailure) return error;
  throw error;
}
