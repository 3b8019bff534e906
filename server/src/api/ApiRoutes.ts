import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Database } from '../database/Database';

export interface ApiContext {
  database: Database;
  /** The one organisation that this API serves. Others may share its database. */
  orgId: string;
  evidenceDir: string;
}

/** A feature's routes. Each needs a session unless its `config.access` says otherwise. */
export type ApiRoutes<More = unknown> = FastifyPluginAsyncZod<ApiContext & More>;
