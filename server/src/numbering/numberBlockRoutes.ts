import { blockReplySchema, blockRequestSchema } from '@field-notices/domain';
import { ApiError } from '../api/ApiError';
import type { ApiRoutes } from '../api/ApiRoutes';
import { envelopeOf } from '../api/envelope';
import { readOrganisation } from '../reference/organisations';
import { allocateBlock } from './allocateBlock';

export const numberBlockRoutes: ApiRoutes = async (app, { database }) => {
  app.post(
    '/number-blocks',
    {
      schema: {
        summary: 'Get a block of 50 notice numbers for this device',
        body: blockRequestSchema,
        response: { 200: blockReplySchema },
      },
    },
    async ({ session, body: { requestId, deviceId } }) => {
      if (deviceId.toLowerCase() !== session.deviceId) {
        throw new ApiError('unauthenticated', 'Sign in on this device to get numbers for it');
      }
      const { prefix } = await readOrganisation(database, session.user.orgId);
      const block = await allocateBlock(database, session, { requestId, prefix });
      return { ...envelopeOf(session), block };
    },
  );
};
