import { serialOf } from '@field-notices/domain';
import axios from 'axios';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { postgresProgram } from '../../../scripts/postgres-cluster.mjs';
import { createTestDevice } from '../../../testing/device/createTestDevice';
import { issueTestNotice } from '../../../testing/recording/issueTestNotice';
import { openDatabase } from '../../src/database/openDatabase';
import { authorise } from '../../src/demo/directory/signInOverHttp';
import { createDeployment } from '../support/createDeployment';
import { createEmptyDatabase, postgresUrl } from '../support/openTestDatabase';

const run = promisify(execFile);

/** The app's real services, on fake hardware. */
async function startPhone(url: string) {
  let account = '';
  const directory = { logIn: (config) => authorise(config, account) };
  const adapter = (config) => axios.getAdapter('http')({ ...config, baseURL: url });
  const device = createTestDevice({ realServer: { adapter, directory } });
  const services = await device.start();

  async function sync() {
    await services.sync.syncNow();
    await vi.waitFor(
      async () => {
        await services.sync.syncNow();
        expect(await services.sync.status()).toMatchObject({ waiting: 0 });
      },
      { timeout: 60_000 },
    );
  }

  return {
    async signIn(as: string) {
      account = as;
      expect(await services.session.signIn()).toEqual({ outcome: 'signedIn' });
      await services.referenceDownload.refresh();
      await sync();
    },
    async issue() {
      const notice = await issueTestNotice(device, services);
      await sync();
      return notice;
    },
  };
}

test.runIf(postgresUrl)(
  'after the documented backup and restore, phones bring later notices back and no number repeats',
  { timeout: 300_000 },
  async () => {
    const { folder, settings, serve, run: runCommand } = await createDeployment();
    const [dump, copy] = [join(folder, 'notices.dump'), join(folder, 'backup')];
    const original = await serve();
    const [own, shared, late] = await Promise.all([1, 2, 3].map(() => startPhone(original.url)));
    await own.signIn('ranger');
    const issued = [await own.issue()];

    await run(postgresProgram('pg_dump'), [
      '--format=custom',
      `--file=${dump}`,
      settings.DATABASE_URL,
    ]);
    await run('cp', ['-a', `${settings.EVIDENCE_DIR}/.`, copy]);

    await shared.signIn('secondRanger');
    issued.push(await own.issue(), await shared.issue());
    await original.stop();

    // Both the database and the evidence folder are lost.
    const { url, drop } = await createEmptyDatabase();
    onTestFinished(drop);
    const moved = {
      DATABASE_URL: url,
      EVIDENCE_DIR: join(folder, 'new'),
      PORT: new URL(original.url).port,
    };
    await run(postgresProgram('pg_restore'), [
      '--no-owner',
      '--single-transaction',
      `--dbname=${url}`,
      dump,
    ]);
    await run('cp', ['-a', `${copy}/.`, moved.EVIDENCE_DIR]);
    await expect(serve(moved)).rejects.toThrow('Run `field-notices restored` first');
    expect(await runCommand(['restored'], moved)).toMatchObject({ code: 0 });
    await serve(moved);

    // A new phone asks first, and would otherwise get the block that the backup lacks.
    await late.signIn('supervisor');
    await own.signIn('ranger');
    await shared.signIn('ranger');
    const afterwards = [await late.issue(), await own.issue(), await shared.issue()];
    issued.push(...afterwards);

    const database = await openDatabase(url);
    onTestFinished(database.close);
    const stored = await database.query('select body from notices');
    expect(new Set(stored.map(({ body }) => body))).toEqual(new Set(issued));
    expect(new Set(issued.map(({ noticeNumber }) => noticeNumber)).size).toBe(6);
    expect(serialOf(afterwards[0].noticeNumber)).toBeGreaterThan(100_000);
    const { code, output } = await runCommand(['verify'], moved);
    expect(output).toContain('Notices checked: 6. Evidence files checked: 6.');
    expect(output).toContain('Damaged or lost: 0. Not yet uploaded: 0.');
    expect(code).toBe(0);
  },
);
