import { Command, Option } from 'commander';
import { existsSync } from 'node:fs';
import { pino } from 'pino';
import { PUSH_OPTION, pushUntil } from '../serve/pushProcess';
import { readSettings, serveSettingsSchema } from '../serve/settings';
import { startServer } from '../serve/startServer';
import { webRoot } from './webRoot';

const SETTINGS_HELP = `
Settings come from the environment:
  DATABASE_URL                          PostgreSQL 15 or later (required)
  EVIDENCE_DIR                          the folder for photos and audio (required)
  ENTRA_TENANT_ID, ENTRA_CLIENT_ID      from the app registration (required)
  BACK_OFFICE_KEY                       lets the back office upload its lists (required)
  BACK_OFFICE_URL, BACK_OFFICE_SECRET   where notices are pushed, and what signs them
  HOST, PORT                            127.0.0.1 and 8080 by default
  TLS_CERT_FILE, TLS_KEY_FILE           to serve https itself
  TRUSTED_PROXIES                       or the addresses of the proxies that do
  WEB_ORIGIN                            this server's address, to serve the browser build too
  ENTRA_ISSUER, OFFICER_NUMBER_CLAIM, SESSION_HOURS, LOG_LEVEL`;

const stopSignal = (): Promise<string> =>
  new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));

export const serveCommand = new Command('serve')
  .description("run a council's server, on PostgreSQL")
  .addHelpText('after', SETTINGS_HELP)
  .addOption(new Option(PUSH_OPTION).hideHelp())
  .action(async ({ pushOnly }: { pushOnly?: true }) => {
    const settings = readSettings(serveSettingsSchema);
    if (settings.WEB_ORIGIN && !existsSync(webRoot)) {
      throw new Error('WEB_ORIGIN: The browser build is missing. Run `npm run build:web`');
    }
    const log = pino({ level: settings.LOG_LEVEL });
    if (pushOnly) return pushUntil(stopSignal(), settings, log);

    const server = await startServer(settings, { log, webRoot });
    const stopped = stopSignal();
    log.info({ url: server.url }, 'ready');
    log.info({ signal: await stopped }, 'stopping');
    await server.stop();
  });
