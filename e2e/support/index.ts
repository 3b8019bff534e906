import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { webRoot } from '../../server/src/cli/webRoot';
import { startDemo, type Demo } from '../../server/src/demo/startDemo';
import { watchForFaults } from './watchForFaults';

export { expect };
export * from '../../server/src/demo/council/knownRecords';
export { SAMPLE_OFFENCES } from '../../server/src/demo/council/offences';
export { SAMPLE_ORGANISATION } from '../../server/src/demo/council/organisation';
export { DEMO_ACCOUNTS, type DemoAccount } from '../../server/src/demo/directory/accounts';
export * from './backOffice';
export * from './phone';

interface Fixtures {
  /** A demo of this test's own, so its first notice is KC0000001. */
  demo: Demo;
  /** Page errors and outside requests. Any that are left here fail the test. */
  faults: string[];
  /** Opens another phone, with its own storage, on the same demo. */
  newPhone: () => Promise<Page>;
}

const temporaryFolder = () => mkdtemp(join(tmpdir(), 'field-notices-e2e-'));

export const test = base.extend<Fixtures, { loadedFolder: string }>({
  // Copying a loaded database is much quicker than making one.
  loadedFolder: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, use) => {
      const dataDir = await temporaryFolder();
      await (await startDemo({ dataDir, listSize: 200 })).close();
      await use(dataDir);
      await rm(dataDir, { recursive: true });
    },
    { scope: 'worker' },
  ],

  async demo({ loadedFolder }, use) {
    const dataDir = await temporaryFolder();
    await cp(loadedFolder, dataDir, { recursive: true });
    const demo = await startDemo({ dataDir, webRoot });
    await use(demo);
    await demo.close();
    await rm(dataDir, { recursive: true });
  },

  baseURL: ({ demo }, use) => use(demo.url),

  faults: [
    async ({ context }, use) => {
      const faults: string[] = [];
      watchForFaults(context, faults);
      await use(faults);
      expect(faults, 'page errors and requests that leave loopback').toEqual([]);
    },
    { auto: true },
  ],

  async newPhone({ browser, faults }, use) {
    const phones: Page[] = [];
    await use(async () => {
      const context = await browser.newContext();
      watchForFaults(context, faults);
      const phone = await context.newPage();
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.context().close()));
  },
});
