import { randomUUID } from 'node:crypto';
import { localStamp, organisationSchema, type ReferencePage } from '@field-notices/domain';

export const TEST_ORGANISATION = organisationSchema.parse({
  id: '0b9f6c1e-3d52-4a7b-9c10-5e2f8a4d6b01',
  name: 'Test Council',
  prefix: 'KC',
});

/** The last page of a download, holding only what is given. */
export const referencePage = (given: Partial<ReferencePage>): ReferencePage => ({
  epoch: randomUUID(),
  serverTime: localStamp(new Date()),
  organisation: TEST_ORGANISATION,
  offences: [],
  animals: [],
  vehicles: [],
  persons: [],
  removed: { offences: [], animals: [], vehicles: [], persons: [] },
  remaining: null,
  cursor: 'end',
  hasMore: false,
  ...given,
});

export const keyed = <Row>(rows: Row[], firstKey = 1): (Row & { key: number })[] =>
  rows.map((row, index) => ({ ...row, key: firstKey + index }));
