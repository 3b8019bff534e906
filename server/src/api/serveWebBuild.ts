import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the browser build. `/auth` is its page again, for the directory to send people back to. */
export async function serveWebBuild(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, { root, preCompressed: true });
  app.get('/auth', (_request, reply) => reply.sendFile('index.html'));
}
