import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import axios from 'axios';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { authorise } from '../../server/src/demo/directory/signInOverHttp';
import { DEMO_BACK_OFFICE_KEY, startDemo, type Demo } from '../../server/src/demo/startDemo';
import { importOptionsSchema } from '../../server/src/reference/import/importOptions';
import { sendFile } from '../../server/src/reference/import/sendFile';
import { hasRealFiles, realFile } from '../../server/tests/reference/readFile';
import { createTestDevice } from '../device/createTestDevice';
import { issueTestNotice } from '../recording/issueTestNotice';

describe.skipIf(!hasRealFiles)("real councils' files, from import to a ranger's phone", () => {
  let dataDir: string;
  let demo: Demo;
  beforeAll(async () => {
    dataDir = await mkdtemp(join(tmpdir(), 'real-files-'));
    demo = await startDemo({ dataDir, port: 0, listSize: 10 });
  });
  afterAll(async () => {
    await demo.close();
    await rm(dataDir, { recursive: true });
  });

  const upload = (kind, name: string, chosen = {}) =>
    sendFile(
      { address: demo.url, key: DEMO_BACK_OFFICE_KEY },
      {
        kind,
        path: realFile(name),
        options: importOptionsSchema.parse({ force: 'true', ...chosen }),
      },
      () => {},
    );

  async function signedInPhone() {
    const directory = { logIn: (config) => authorise(config, 'ranger') };
    const overHttp = axios.getAdapter('http');
    const adapter = (request) => overHttp({ ...request, baseURL: demo.url });
    const device = createTestDevice({ realServer: { adapter, directory } });
    const services = await device.start();
    expect(await services.session.signIn()).toEqual({ outcome: 'signedIn' });
    await services.referenceDownload.refresh();
    return { device, services };
  }

  test("a notice issued offline against New York's code 10 reaches the back office", async () => {
    const { device, services } = await signedInPhone();
    await upload('offences', 'nyc-parking-violation-codes.csv', {
      map: 'penalty=ALL_OTHER_AREAS',
      set: 'category=vehicle',
    });
    await services.referenceDownload.refresh();
    expect(await services.lookups.offences('vehicle', '')).toHaveLength(86);
    expect(await services.lookups.offences('animal', '')).toEqual([]);

    device.sync.goOffline();
    const notice = await issueTestNotice(device, services, { offenceCode: '10' });
    expect(notice).toMatchObject({ offenceCode: '10', penaltyCents: 11500 });
    device.sync.goOnline();
    await services.sync.syncNow();

    await vi.waitFor(() => expect(demo.backOffice.notices()[0]?.evidence).toHaveLength(1), 60_000);
    expect(demo.backOffice.notices()).toMatchObject([{ notice, flags: [] }]);
    expect(JSON.stringify(notice)).toContain('traffic control device does not allow stopping');
  });

  test("Seattle's pets are found by tag in either case, with all that share one", async () => {
    await upload('animals', 'seattle-pet-licenses.csv');
    const { services } = await signedInPhone();
    expect(await services.lookups.animals('S117401')).toMatchObject([{ tag: 's117401' }]);
    expect(await services.lookups.animals('S117283')).toHaveLength(2);
  });
});
