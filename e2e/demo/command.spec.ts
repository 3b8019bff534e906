import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { signInOverHttp } from '../../server/src/demo/directory/signInOverHttp';
import { fetchAs, putEvidence, putNotice } from '../../server/tests/support/requests';
import { noticeBy, photoBy } from '../../server/tests/support/samples';
import { spawnDemo } from '../../server/tests/support/spawnDemo';
import { runCommand } from '../../server/tests/support/startServe';

test('the demo keeps its data to itself, and across a kill', async () => {
  test.slow();
  const [DATA_DIR, batch] = ['data', 'batch'].map((name) => test.info().outputPath(name));
  let demo = await spawnDemo({ DATA_DIR });
  try {
    const received = async () => (await fetch(`${demo.url}/back-office`)).text();
    const ranger = await signInOverHttp(demo.url, 'ranger');
    const notice = noticeBy(ranger, 'KC0000001');
    const photo = photoBy(ranger, notice);
    await fetchAs(demo.url, ranger.token, putNotice(notice));
    await fetchAs(demo.url, ranger.token, putEvidence(photo));
    await expect.poll(received).toContain(photo.evidence.sha256);

    const PORT = new URL(demo.url).port;
    expect(
      await Promise.all([PORT, '0'].map((PORT) => runCommand(['demo'], { PORT, DATA_DIR }))),
    ).toEqual([
      { code: 1, output: expect.stringContaining(`Port ${PORT} is in use`) },
      { code: 1, output: expect.stringContaining(`Another demo is using ${DATA_DIR}`) },
    ]);

    await demo.stop('SIGKILL');
    demo = await spawnDemo({ DATA_DIR });
    expect(await received()).toContain('KC0000001');
  } finally {
    await demo.stop();
  }
  expect(await runCommand(['export', batch, '--demo', DATA_DIR], {})).toEqual({
    code: 0,
    output: expect.stringContaining('Notices: 1. Evidence files: 1.'),
  });
  expect(await readFile(join(batch, 'notices.csv'), 'utf8')).toContain('"KC0000001"');
});
