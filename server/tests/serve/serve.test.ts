import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile, readdir } from 'node:fs/promises';
import { request } from 'node:https';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createBackOffice } from '../../src/demo/back-office/createBackOffice';
import { listenOnLoopback } from '../../src/demo/listenOnLoopback';
import { createDeployment } from '../support/createDeployment';
import { postgresUrl } from '../support/openTestDatabase';
import { fetchAs, putEvidence, putNotice } from '../support/requests';
import { noticeBy, photoBy } from '../support/samples';

describe.runIf(postgresUrl)('field-notices serve', () => {
  test('serves https itself, and lets an upload finish when told to stop', async () => {
    const { folder, settings, serve, signIn } = await createDeployment();
    const [cert, key] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
    const selfSigned =
      'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', [...selfSigned.split(' '), '-out', cert, '-keyout', key], {
      stdio: 'ignore',
    });
    const server = await serve({ TLS_CERT_FILE: cert, TLS_KEY_FILE: key });
    const [ranger, ca] = [await signIn(), await readFile(cert)];
    const begin = ({ url, method, headers }) =>
      request(server.url + url, {
        ca,
        method,
        agent: false,
        headers: { ...headers, ...ranger.headers },
      });
    const statusOf = async (call) => (await once(call, 'response'))[0].resume().statusCode;

    const notice = noticeBy(ranger, 'KC0000001');
    expect(await statusOf(begin(putNotice(notice)).end(putNotice(notice).payload))).toBe(200);
    const upload = putEvidence(photoBy(ranger, notice, {}, randomBytes(200_000)));
    const call = begin(upload);
    call.write(upload.payload.subarray(0, 100_000));
    const partials = () => readdir(join(settings.EVIDENCE_DIR, 'incoming'));
    await vi.waitUntil(async () => (await partials()).length > 0, { timeout: 60_000 });

    const stopped = server.stop('SIGTERM');
    expect(await statusOf(call.end(upload.payload.subarray(100_000)))).toBe(200);
    const { code, output } = await stopped;
    expect(code).toBe(0);
    for (const secret of [ranger.token, settings.BACK_OFFICE_KEY])
      expect(output).not.toContain(secret);
  });

  test('pushes from a child process, which is restarted if it dies and ends with its parent', async () => {
    const { folder, serve, signIn } = await createDeployment();
    const receiver = await listenOnLoopback();
    onTestFinished(receiver.close);
    const backOffice = await createBackOffice(receiver.url, join(folder, 'back-office'));
    receiver.server.on('request', backOffice.handle);
    const server = await serve({
      BACK_OFFICE_URL: backOffice.url,
      BACK_OFFICE_SECRET: backOffice.secret,
    });
    process.kill(Number(/"pushPid":(\d+)/.exec(server.logged())![1]), 'SIGKILL');

    const ranger = await signIn();
    const notice = noticeBy(ranger, 'KC0000001');
    const photo = photoBy(ranger, notice);
    await fetchAs(server.url, ranger.token, putNotice(notice));
    await fetchAs(server.url, ranger.token, putEvidence(photo));

    await vi.waitUntil(() => backOffice.messages.length === 2, { timeout: 90_000 });
    expect(await backOffice.file(photo.evidence.sha256)).toEqual(photo.bytes);
    // This resolves only when the child, which shares the output, has gone too.
    expect((await server.stop('SIGKILL')).output).toContain('will be restarted');
  });

  test('names the setting at fault when it cannot start', async () => {
    const { settings, directory, serve } = await createDeployment();
    const faults = [
      [{ PORT: new URL(directory.issuer).port }, /PORT: .*EADDRINUSE/],
      [{ EVIDENCE_DIR: join(process.execPath, 'evidence') }, /EVIDENCE_DIR: ENOTDIR/],
      [{ DATABASE_URL: `${settings.DATABASE_URL}_absent` }, /DATABASE_URL: .*does not exist/],
      [{ PGOPTIONS: '-c synchronous_commit=off' }, /DATABASE_URL: Turn on fsync/],
    ] as const;
    await Promise.all(
      faults.map(([changes, message]) => expect(serve(changes)).rejects.toThrow(message)),
    );
  });
});
