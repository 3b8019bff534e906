import type { FastifyInstance } from 'fastify';
import { ApiError } from './ApiError';
import { isLoopback } from './isLoopback';

/** Refuses what came in cleartext from another machine, as a declared proxy reports it. */
export function guardTransport(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    void reply.header('x-content-type-options', 'nosniff');
    if (request.protocol === 'https') {
      void reply.header('strict-transport-security', 'max-age=31536000');
      return done();
    }
    // A load balancer's own health check carries no data, and no forwarding headers.
    const harmless = isLoopback(request.ip) || request.routeOptions.url === '/health';
    done(harmless ? undefined : new ApiError('forbidden', 'This server answers only over https'));
  });
}
