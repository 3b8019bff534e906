import compress from '@fastify/compress';
import { REFERENCE_LISTS, referencePageSchema, referenceQuerySchema } from '@field-notices/domain';
import type { FastifyReply } from 'fastify';
import type { ApiRoutes } from '../api/ApiRoutes';
import { envelopeOf } from '../api/envelope';
import { uploadRoute } from './import/uploadRoute';
import { readOrganisation } from './organisations';
import { readChanges } from './readChanges';

export const referenceRoutes: ApiRoutes = async (app, context) => {
  const { database, orgId } = context;
  await app.register(uploadRoute, context);
  // A first download often runs on mobile data. Even the fastest level saves most of it.
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1, chunkSize: 256 * 1024 },
    globalDecompression: false,
  });

  app.get(
    '/reference',
    {
      schema: {
        summary: "A page of changes to the council's lists since a cursor",
        querystring: referenceQuerySchema,
        response: { 200: referencePageSchema },
      },
    },
    async (request, reply) => {
      const [organisation, { rows, ...changes }] = await Promise.all([
        readOrganisation(database, orgId),
        readChanges(database, orgId, request.query),
      ]);
      // The rows are JSON already, and parsing them only to write them again would double the work.
      const lists = REFERENCE_LISTS.map((list) => `"${list}":${rows[list]}`).join(',');
      const rest = JSON.stringify({ ...envelopeOf(request), organisation, ...changes });
      return (reply as FastifyReply)
        .type('application/json; charset=utf-8')
        .send(`{${lists},${rest.slice(1)}`);
    },
  );
};
