import type { Logger } from 'pino';
import { buildApi } from '../api/buildApi';
import type { Database } from '../database/Database';
import { openDatabase } from '../database/openDatabase';
import { checkDatabase } from './checkDatabase';
import { startPushProcess } from './pushProcess';
import { blaming, type ServeSettings } from './settings';

export interface RunningServer {
  url: string;
  /** Lets requests in progress finish, for as long as a service manager usually waits. */
  stop(): Promise<void>;
}

const GRACE_MS = 20_000;

interface Surroundings {
  log: Logger;
  webRoot: string;
}

async function serveFrom(
  database: Database,
  settings: ServeSettings,
  { log, webRoot }: Surroundings,
): Promise<RunningServer> {
  const { ENTRA_TENANT_ID: tenantId, EVIDENCE_DIR: evidenceDir, WEB_ORIGIN: webOrigin } = settings;
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = settings;
  await checkDatabase(database).catch(blaming('DATABASE_URL'));

  const api = await buildApi({
    database,
    evidenceDir,
    logger: log,
    backOfficeKey: settings.BACK_OFFICE_KEY,
    directory: {
      issuer: settings.ENTRA_ISSUER ?? `https://login.microsoftonline.com/${tenantId}/v2.0`,
      tenantId,
      clientId: settings.ENTRA_CLIENT_ID,
      officerNumberClaim: settings.OFFICER_NUMBER_CLAIM,
    },
    sessionHours: settings.SESSION_HOURS,
    tls: cert && key && { cert, key },
    trustedProxies: settings.TRUSTED_PROXIES,
    ...(webOrigin && { webRoot, redirectUris: [new URL('/auth', webOrigin).href] }),
  }).catch((error: NodeJS.ErrnoException) => {
    if (error.syscall) blaming('EVIDENCE_DIR')(error);
    throw error;
  });
  const url = await api
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch((error: NodeJS.ErrnoException) =>
      blaming(/ADDRINUSE|ACCES/.test(error.code ?? '') ? 'PORT' : 'HOST')(error),
    );

  const push = settings.BACK_OFFICE_URL
    ? startPushProcess(log)
    : log.warn('BACK_OFFICE_URL is not set, so notices are kept and queued but not pushed');

  return {
    url,
    async stop() {
      const deadline = setTimeout(() => api.server.closeAllConnections(), GRACE_MS);
      await Promise.all([api.close(), push?.stop()]);
      clearTimeout(deadline);
      await database.close();
    },
  };
}

/** The API and the back-office push, on PostgreSQL. */
export async function startServer(
  settings: ServeSettings,
  surroundings: Surroundings,
): Promise<RunningServer> {
  const database = await openDatabase(settings.DATABASE_URL).catch(blaming('DATABASE_URL'));
  return serveFrom(database, settings, surroundings).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
}
