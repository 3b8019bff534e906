import { REFERENCE_LISTS, referencePageSchema } from '@field-notices/domain';
import type { Database } from '../../src/database/Database';
import { saveOrganisation } from '../../src/reference/organisations';
import { createTestApi } from '../support/createTestApi';

/** A council with settings, and a phone that follows its feed. */
export async function createCouncil(database: Database) {
  const api = await createTestApi({ database });
  await saveOrganisation(database, api.orgId, { name: 'Test Council', prefix: 'TC' });
  const ranger = await api.signIn();

  function createPhone() {
    const lists = {
      offences: new Map(),
      animals: new Map(),
      vehicles: new Map(),
      persons: new Map(),
    };
    let since = '';
    async function pullPage(query = '') {
      const response = await ranger.call('GET', `/reference?since=${since}&${query}`);
      const page = referencePageSchema.parse(response.json());
      for (const list of REFERENCE_LISTS) {
        for (const { key, ...record } of page[list]) lists[list].set(key, record);
        for (const key of page.removed[list]) lists[list].delete(key);
      }
      since = page.cursor;
      return page;
    }
    async function pullAll(query = '') {
      while ((await pullPage(query)).hasMore);
    }
    const held = (list: keyof typeof lists) => [...lists[list].values()];
    return { pullPage, pullAll, held };
  }

  return { ...api, ranger, createPhone };
}

export const vehicle = (serial: number, colour = 'Red') => ({
  rego: `CAR${serial}`,
  state: 'VIC',
  make: 'Kia',
  colour,
});

export const vehicles = (count: number) => Array.from({ length: count }, (_, n) => vehicle(n));

export const asSet = (records: unknown[]) => records.map((record) => JSON.stringify(record)).sort();
