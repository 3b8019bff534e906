import {
  noticeChangesQuerySchema,
  noticeListQuerySchema,
  noticePageSchema,
} from '@field-notices/domain';
import type { ApiRoutes } from '../api/ApiRoutes';
import { envelopeOf } from '../api/envelope';
import { listChanges } from './listChanges';
import { listNotices } from './listNotices';

export const noticeListRoutes: ApiRoutes = async (app, { database }) => {
  app.get(
    '/infringements',
    {
      schema: {
        summary: "List notices, newest first: one's own, or all for a supervisor",
        querystring: noticeListQuerySchema,
        response: { 200: noticePageSchema },
      },
    },
    async ({ session, query }) => ({
      ...envelopeOf(session),
      ...(await listNotices(database, session, query)),
    }),
  );

  app.get(
    '/infringements/changes',
    {
      schema: {
        summary: 'Follow changes to the same notices',
        querystring: noticeChangesQuerySchema,
        response: { 200: noticePageSchema },
      },
    },
    async ({ session, query }) => ({
      ...envelopeOf(session),
      ...(await listChanges(database, session, query)),
    }),
  );
};
