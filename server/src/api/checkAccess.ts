import type { FastifyRequest } from 'fastify';
import { timingSafeEqual } from 'node:crypto';
import { hashToken, sessionFinder, type Session } from '../sign-in/sessions';
import { ApiError } from './ApiError';
import type { ApiContext } from './ApiRoutes';
import { readEpoch } from './envelope';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. The default is a signed-in user. */
    access?: 'public' | 'session' | 'backOffice';
  }
  interface FastifyRequest {
    /** Set on routes that need a session. */
    session: Session;
    /** Set on every route that is not public. */
    epoch: string;
  }
}

const sameSecret = (given: string, expected: string): boolean =>
  timingSafeEqual(Buffer.from(hashToken(given)), Buffer.from(hashToken(expected)));

/** The `onRequest` hook, which runs before any body is read. */
export function checkAccess(
  { database, orgId }: ApiContext,
  backOfficeKey: string,
): (request: FastifyRequest) => Promise<void> {
  const findSession = sessionFinder(database);
  return async (request) => {
    const { access = 'session' } = request.routeOptions.config;
    if (access === 'public') return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

    if (access === 'backOffice') {
      if (!token || !sameSecret(token, backOfficeKey)) {
        throw new ApiError('unauthenticated', 'The back-office key is missing or wrong');
      }
      request.epoch = (await readEpoch(database)).epoch;
      return;
    }

    const session = token ? await findSession(token) : undefined;
    if (session?.user.orgId !== orgId) throw new ApiError('unauthenticated', 'Sign in to continue');
    request.session = session;
    request.epoch = session.epoch;
  };
}
