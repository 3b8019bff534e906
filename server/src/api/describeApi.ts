import swagger from '@fastify/swagger';
import { errorReplySchema } from '@field-notices/domain';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Serves `/openapi.json`, made from the schemas of the routes that are added after this call. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Field Notices API', version: '1' },
      components: {
        securitySchemes: {
          session: { type: 'http', scheme: 'bearer', description: 'From POST /auth/session' },
          backOffice: { type: 'http', scheme: 'bearer', description: 'BACK_OFFICE_KEY' },
        },
      },
    },
    transform({ schema, ...rest }) {
      const access = rest.route.config?.access ?? 'session';
      const security = access === 'public' ? [] : [{ [access]: [] }];
      const response = { ...(schema?.response as object | undefined), default: errorReplySchema };
      return jsonSchemaTransform({ ...rest, schema: { ...schema, security, response } });
    },
  });

  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'This API, as OpenAPI 3.1' } },
    () => app.swagger(),
  );
}
