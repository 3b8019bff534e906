import { z } from 'zod';
import { stampSchema } from '../time';

export const SERVICE_NAME = 'field-notices';

/** Every JSON success carries these, which also tells it from a Wi-Fi login page. */
export const replySchema = z.object({
  /** Changes when the server's data is restored from a backup. */
  epoch: z.uuid(),
  serverTime: stampSchema,
});
export type Reply = z.infer<typeof replySchema>;

export const errorReplySchema = z.object({
  service: z.literal(SERVICE_NAME),
  /** One of `ERROR_STATUS`'s keys. A phone accepts codes that it doesn't know. */
  code: z.string(),
  message: z.string(),
  /** With `notEnabled`: whose account it is, so that a phone can tell its ranger from a stranger. */
  userId: z.uuid().optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

export const ERROR_STATUS = {
  invalid: 400,
  signInFailed: 400,
  hashMismatch: 400,
  unauthenticated: 401,
  notEnabled: 403,
  noOfficerNumber: 403,
  otherOrganisation: 403,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
  notSetUp: 409,
  numbersExhausted: 409,
  tooLarge: 413,
  unsupportedType: 415,
  rateLimited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;
