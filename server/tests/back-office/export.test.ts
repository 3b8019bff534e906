import { randomUUID } from 'node:crypto';
import { readFile, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { personRules } from '@field-notices/domain';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { exportNotices } from '../../src/back-office/export/exportNotices';
import { WALK_PAGE } from '../../src/back-office/walkNotices';
import { lastSettledCommit } from '../../src/database/commitOrder';
import { evidencePath } from '../../src/evidence/evidenceFiles';
import { councilsOnOneDatabase } from '../support/createCouncil';
import { putEvent, putEvidence, putNotice, withdraw } from '../support/requests';
import { photoBy, printedBy, stampNow } from '../support/samples';
import { temporaryFolder } from './temporaryFolder';

const newCouncil = councilsOnOneDatabase();

async function exported(council, since?) {
  const folder = await temporaryFolder();
  const summary = await exportNotices(council, folder, { since });
  const read = (name) => readFile(join(folder, name));
  const table = async (name) => parse(await read(`${name}.csv`), { bom: true, columns: true });
  return { ...summary, read, table, cursor: String(await read('cursor.txt')).trim() };
}

const numbersIn = async (batch) => (await batch.table('notices')).map((row) => row.noticeNumber);

test('a notice is exported with its service, withdrawal, flags, events and files', async () => {
  const council = await newCouncil();
  const officer = await council.signIn({ role: 'supervisor' });
  await (await (await newCouncil()).signIn()).issue();
  const notice = await officer.issue({ latitude: -37.5, longitude: 144.25 });
  const photo = photoBy(officer, notice);
  const service = { method: 'post', reason: 'droveOff', note: 'North' };
  await officer.send(putEvent({ ...printedBy(officer, notice), action: 'served', service }));
  await officer.send(putEvidence(photo));
  await officer.send(withdraw(notice));
  await officer.send(putNotice({ ...notice, notes: 'Changed' }));

  const batch = await exported(council);
  expect(batch).toMatchObject({ notices: 1, files: 1, faults: [] });
  expect(await batch.table('notices')).toMatchObject([
    {
      noticeNumber: 'KC0000001',
      status: 'withdrawn',
      penaltyCents: '9900',
      paymentReference: 'KC00000018',
      latitude: '-37.5',
      notes: '',
      addressedTo: 'The Owner',
      'vehicle.rego': 'ABC123',
      'person.fullName': '',
      serviceMethod: 'post',
      postingReason: 'droveOff',
      withdrawReason: 'The plate was misread',
      flags: 'differentBody',
    },
  ]);
  const actions = (await batch.table('events')).map(({ action }) => action);
  expect(actions).toEqual(['created', 'issued', 'synced', 'served', 'withdrawn']);
  const [item] = await batch.table('evidence');
  expect(item).toMatchObject({ sha256: photo.evidence.sha256, addedAfterIssue: 'true' });
  expect(await batch.read(item.file)).toEqual(photo.bytes);
  const [conflict] = await batch.table('conflicts');
  expect(JSON.parse(conflict.body).notes).toBe('Changed');
});

test('no cell can run as a formula, and other text is kept as typed', async () => {
  const council = await newCouncil();
  const officer = await council.signIn();
  const formulas = ['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1', '\r=1'];
  const plain = ['O\'Brien, "Ned"\nNguyễn 🐕', 'a;=1+1'];
  for (const fullName of [...formulas, ...plain]) {
    const subject = { ...personRules.blank, dob: null, fullName };
    await officer.issue({ category: 'person', subject });
  }
  const batch = await exported(council);
  const names = (await batch.table('notices')).map((row) => row['person.fullName']);
  expect(names.sort()).toEqual([...formulas.map((text) => `'${text}`), ...plain].sort());
  expect(String(await batch.read('notices.csv'))).toContain(',"a;=1+1",');
});

test('a cursor gives what has changed since, and everything after a restore', async () => {
  const council = await newCouncil();
  const officer = await council.signIn();
  await officer.issue({ issuedAt: stampNow(-2000) });
  const reprinted = await officer.issue({ issuedAt: stampNow(-1000) });
  // On a shared cluster, another test's open transaction would make the next export repeat these.
  const [{ now }] = await council.database.query(
    'select pg_current_xact_id()::text::bigint as now',
  );
  await expect
    .poll(async () => Number(await lastSettledCommit(council.database)), { timeout: 100_000 })
    .toBeGreaterThanOrEqual(now);
  const { cursor } = await exported(council);
  expect(await numbersIn(await exported(council, cursor))).toEqual([]);

  await officer.send(putEvent(printedBy(officer, reprinted)));
  await officer.issue();
  expect(await numbersIn(await exported(council, cursor))).toEqual(['KC0000002', 'KC0000003']);
  const fromAnotherEpoch = cursor.replace(/^[^_]+/, randomUUID());
  expect(await numbersIn(await exported(council, fromAnotherEpoch))).toHaveLength(3);
});

test('notices issued in one instant are each exported once, across pages', async () => {
  const council = await newCouncil();
  const officer = await council.signIn();
  const issuedAt = stampNow();
  const issued = await Promise.all(
    Array.from({ length: WALK_PAGE + 1 }, () => officer.issue({ issuedAt })),
  );
  const numbers = await numbersIn(await exported(council));
  expect(numbers.sort()).toEqual(issued.map(({ noticeNumber }) => noticeNumber));
});

test('a missing file is reported, and the rest is still exported', async () => {
  const council = await newCouncil();
  const officer = await council.signIn();
  const notice = await officer.issue();
  const [lost, kept] = [photoBy(officer, notice), photoBy(officer, notice)];
  for (const photo of [lost, kept]) await officer.send(putEvidence(photo));
  await rm(evidencePath(council.evidenceDir, lost.evidence));

  const batch = await exported(council);
  expect(batch).toMatchObject({ files: 1, faults: [expect.stringContaining('is missing')] });
  expect(await batch.table('evidence')).toMatchObject([
    { file: '', fault: batch.faults[0] },
    { fault: '' },
  ]);
});

test('an earlier export is never overwritten, and a failed one leaves nothing', async () => {
  const [council, folder] = [await newCouncil(), await temporaryFolder()];
  await expect(exportNotices(council, folder, { since: 'yesterday' })).rejects.toThrow('cursor');
  expect(await readdir(folder)).toEqual([]);
  await exportNotices(council, folder);
  await expect(exportNotices(council, folder)).rejects.toThrow('is not empty');
});
