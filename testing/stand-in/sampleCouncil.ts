import { REFERENCE_LISTS, type Role } from '@field-notices/domain';
import { DEMO_ACCOUNTS, type DemoAccount } from '../../server/src/demo/directory/accounts';
import { SAMPLE_ORGANISATION } from '../../server/src/demo/council/organisation';
import { sampleLists } from '../../server/src/demo/council/sampleLists';
import { TEST_ORGANISATION } from '../data/referencePage';
import { StandInApi } from './StandInApi';
import type { Account } from './StandInSessions';

const LIST_SIZE = 20;

function accountOf(name: DemoAccount, role: Role | null): Account {
  const { oid, name: displayName, employeeId: officerNumber } = DEMO_ACCOUNTS[name];
  return {
    id: oid,
    directoryId: oid,
    displayName,
    officerNumber,
    role,
    orgId: TEST_ORGANISATION.id,
  };
}

/** The demo's fictional people. */
export const ACCOUNTS: Record<DemoAccount, Account> = {
  ranger: accountOf('ranger', 'ranger'),
  secondRanger: accountOf('secondRanger', 'ranger'),
  supervisor: accountOf('supervisor', 'supervisor'),
  noRole: accountOf('noRole', null),
};

/** A stand-in API that holds the demo's council: all its offences, and a few of its other records. */
export function sampleCouncil(nowMs?: () => number): StandInApi {
  const server = new StandInApi({ ...SAMPLE_ORGANISATION, id: TEST_ORGANISATION.id }, nowMs);
  const lists = sampleLists(LIST_SIZE);
  for (const list of REFERENCE_LISTS) server.reference.add(list, lists[list]);
  return server;
}
