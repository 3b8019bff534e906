import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Database } from '../database/Database';
import { evidenceRoutes } from '../evidence/evidenceRoutes';
import { noticeListRoutes } from '../notices/noticeListRoutes';
import { noticeRoutes } from '../notices/noticeRoutes';
import { numberBlockRoutes } from '../numbering/numberBlockRoutes';
import { referenceRoutes } from '../reference/referenceRoutes';
import { orgIdFor } from '../sign-in/ids';
import { signInRoutes, type SignInOptions } from '../sign-in/signInRoutes';
import { ApiError } from './ApiError';
import type { ApiContext } from './ApiRoutes';
import { checkAccess } from './checkAccess';
import { describeApi } from './describeApi';
import { readEpoch } from './envelope';
import { guardTransport } from './guardTransport';
import { logRequest } from './logging';
import { replyWithError } from './replyWithError';
import { serveWebBuild } from './serveWebBuild';

export interface ApiOptions extends SignInOptions {
  database: Database;
  evidenceDir: string;
  backOfficeKey: string;
  /** The folder of the browser build, to serve it beside the API. */
  webRoot?: string;
  logger?: FastifyBaseLogger;
  tls?: { cert: Buffer; key: Buffer };
  /** The addresses of proxies whose `X-Forwarded-*` headers are believed. */
  trustedProxies?: string[];
}

/** Above the largest notice that the domain's text limits allow, with every character escaped. */
export const MAX_JSON_BYTES = 512 * 1024;
const SLOWEST_UPLOAD_MS = 30 * 60_000;

/** The API for one organisation, not yet listening. Routes added to the result are not guarded. */
export async function buildApi(options: ApiOptions): Promise<FastifyInstance> {
  const { database, evidenceDir } = options;
  const orgId = orgIdFor(options.directory.tenantId);
  const context: ApiContext = { database, orgId, evidenceDir };

  const app: FastifyInstance = Fastify({
    ...(options.tls && { https: options.tls }),
    loggerInstance: options.logger,
    // Fastify's own lines hold the query string, where a search names a person.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustedProxies ?? false,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: SLOWEST_UPLOAD_MS,
    frameworkErrors: replyWithError,
  });
  guardTransport(app);
  app.addHook('onResponse', logRequest);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new ApiError('notFound', 'No such route');
  });

  await app.register(async (api) => {
    api.setValidatorCompiler(validatorCompiler);
    // Response schemas type the handlers and feed OpenAPI. Parsing each reply again would be slow.
    api.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
    api.decorateRequest('session');
    api.decorateRequest('epoch', '');
    // Phones keep an HTTP cache on disk, which would outlive a supervisor's sign-out.
    api.addHook(
      'onRequest',
      async (_request, reply) => void reply.header('cache-control', 'no-store'),
    );
    api.addHook('onRequest', checkAccess(context, options.backOfficeKey));
    await describeApi(api);

    api.get(
      '/health',
      { config: { access: 'public' }, schema: { summary: '204 while the database answers' } },
      async (_request, reply) => {
        await readEpoch(database);
        return reply.code(204).send();
      },
    );
    await api.register(signInRoutes, { ...options, ...context });
    for (const routes of [
      referenceRoutes,
      numberBlockRoutes,
      noticeRoutes,
      noticeListRoutes,
      evidenceRoutes,
    ]) {
      await api.register(routes, context);
    }
  });

  if (options.webRoot) await serveWebBuild(app, options.webRoot);
  return app;
}
