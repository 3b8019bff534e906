import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';

/** Logs the route's pattern and not its URL, whose query may name a person. */
export function logRequest(
  request: FastifyRequest,
  reply: FastifyReply,
  done: HookHandlerDoneFunction,
): void {
  const { method, routeOptions, session } = request;
  if (routeOptions.url !== '/health') {
    const [status, ms] = [reply.statusCode, Math.round(reply.elapsedTime)];
    request.log.info({ method, route: routeOptions.url, status, ms, userId: session?.user.id });
  }
  done();
}

/** Only the innermost error, and few of its fields: wrappers quote a query's values or a token. */
export function causeOf(error: Error): { name: string; code: unknown; stack?: string } {
  if (error.cause instanceof Error) return causeOf(error.cause);
  return { name: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack };
}
