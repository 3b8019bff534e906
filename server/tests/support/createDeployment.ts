import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { startDirectory } from '../../src/demo/directory/startDirectory';
import { openDatabase } from '../../src/database/openDatabase';
import { orgIdFor } from '../../src/sign-in/ids';
import { openTestSession, type SignInAs } from './createTestApi';
import { createEmptyDatabase } from './openTestDatabase';
import { setUpCouncil } from './samples';
import { bundleCommand, runCommand, startServe, type Settings } from './startServe';

/** All that `serve` needs, on real PostgreSQL, for one test. Clean-up runs in reverse order. */
export async function createDeployment(clusterUrl?: string) {
  const folder = await mkdtemp(join(tmpdir(), 'deployment-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const directory = await startDirectory(randomUUID());
  onTestFinished(directory.close);
  const { url, drop } = await createEmptyDatabase(clusterUrl);
  onTestFinished(drop);
  const database = await openDatabase(url);
  onTestFinished(database.close);
  const orgId = orgIdFor(directory.tenantId);
  await setUpCouncil(database, orgId);

  const { program, remove } = await bundleCommand();
  onTestFinished(remove);

  const settings = {
    DATABASE_URL: url,
    EVIDENCE_DIR: join(folder, 'evidence'),
    ENTRA_TENANT_ID: directory.tenantId,
    ENTRA_CLIENT_ID: directory.clientId,
    ENTRA_ISSUER: directory.issuer,
    BACK_OFFICE_KEY: randomUUID(),
  };
  return {
    folder,
    directory,
    database,
    orgId,
    settings,
    signIn: (as?: SignInAs) => openTestSession(database, directory.tenantId, as),
    run: (args: string[], changes: Settings = {}) =>
      runCommand(args, { ...settings, ...changes }, program),
    async serve(changes: Settings = {}) {
      const serve = await startServe({ ...settings, ...changes }, program);
      onTestFinished(async () => void (await serve.stop('SIGKILL')));
      return serve;
    },
  };
}
