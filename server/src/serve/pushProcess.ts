import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { Logger } from 'pino';
import { startBackOfficePush, type BackOfficePush } from '../back-office/startBackOfficePush';
import { openDatabase } from '../database/openDatabase';
import { orgIdFor } from '../sign-in/ids';
import type { ServeSettings } from './settings';

export const PUSH_OPTION = '--push-only';
const RESTART_MS = 2000;

/**
 * Pushing a photo reads, checks, signs and sends it, which costs more than receiving it did. So the
 * push runs in a child process, and a backlog never slows the phones.
 */
export function startPushProcess(log: Logger): BackOfficePush {
  let child: ChildProcess | undefined;
  let restart: NodeJS.Timeout | number | undefined;

  function onEnded(code: number | null): void {
    log.error({ code }, 'The back-office push ended, and will be restarted');
    child = undefined;
    restart = setTimeout(start, RESTART_MS);
  }

  function start(): void {
    child = fork(process.argv[1] ?? '', ['serve', PUSH_OPTION]).on('exit', onEnded);
    log.info({ pushPid: child.pid }, 'pushing');
  }

  start();
  return {
    async stop() {
      clearTimeout(restart);
      if (!child) return;
      child.off('exit', onEnded).kill();
      await once(child, 'exit');
    },
  };
}

/** The child's side. It ends when `stopped` does, or when its parent is gone. */
export async function pushUntil(
  stopped: Promise<unknown>,
  settings: ServeSettings,
  log: Logger,
): Promise<void> {
  const { BACK_OFFICE_URL: url, BACK_OFFICE_SECRET: secret, EVIDENCE_DIR: evidenceDir } = settings;
  if (!url || !secret || !process.connected) return;
  const orphaned = once(process, 'disconnect');
  const database = await openDatabase(settings.DATABASE_URL);
  const orgId = orgIdFor(settings.ENTRA_TENANT_ID);
  const push = startBackOfficePush({ url, secret, database, evidenceDir, orgId, log });
  await Promise.race([stopped, orphaned]);
  await push.stop();
  await database.close();
  if (process.connected) process.disconnect();
}
