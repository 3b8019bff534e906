import { SERVICE_NAME, type ErrorCode, type ErrorReply } from '@field-notices/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../database/isOutage';
import { ApiError } from './ApiError';
import { causeOf } from './logging';

const CODES_BY_STATUS: Record<number, ErrorCode> = {
  403: 'forbidden',
  404: 'notFound',
  413: 'tooLarge',
  415: 'unsupportedType',
  429: 'rateLimited',
};

function refusalFor(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode < 500) return new ApiError(CODES_BY_STATUS[statusCode] ?? 'invalid', message);
  return isOutage(error)
    ? new ApiError('unavailable', 'The server cannot reach its database. Try again shortly')
    : new ApiError('internal', 'The server could not finish this request. Try again shortly');
}

/** Gives every failure, Fastify's own included, the one shape that phones trust. */
export function replyWithError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, details } = refusalFor(error);
  if (statusCode >= 500) request.log.error({ cause: causeOf(error) }, 'request failed');
  const body: ErrorReply = { service: SERVICE_NAME, code, message };
  void reply
    .code(statusCode)
    .type('application/json; charset=utf-8')
    .send({ ...body, ...details });
}
