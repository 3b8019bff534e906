import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { deliveryQueue } from '../../src/back-office/deliveryQueue';
import { verifyRecords } from '../../src/back-office/verify/verifyRecords';
import { evidencePath } from '../../src/evidence/evidenceFiles';
import { councilsOnOneDatabase } from '../support/createCouncil';
import { putEvent, putEvidence } from '../support/requests';
import { photoBy, printedBy } from '../support/samples';

const newCouncil = councilsOnOneDatabase();

async function verified(council) {
  const findings = [];
  const verdict = await verifyRecords(council, ({ kind, noticeNumber, detail }) =>
    findings.push(`${kind} ${noticeNumber} ${detail}`),
  );
  return { ...verdict, findings };
}

test('it finds a file with one bit changed, and one that is gone', async () => {
  const council = await newCouncil();
  const officer = await council.signIn();
  const notice = await officer.issue();
  const photos = [0, 1, 2].map(() => photoBy(officer, notice));
  for (const photo of photos) await officer.send(putEvidence(photo));
  expect(await verified(council)).toMatchObject({ notices: 1, files: 3, findings: [] });

  const [changed, gone] = photos.map(({ evidence }) => evidencePath(council.evidenceDir, evidence));
  photos[0].bytes[100] ^= 1;
  await writeFile(changed, photos[0].bytes);
  await rm(gone);
  expect((await verified(council)).findings).toEqual([
    `damaged KC0000001 ${changed} does not match its hash`,
    `damaged KC0000001 ${gone} is missing`,
  ]);
});

test('it lists evidence that is still on a phone, and flags', async () => {
  const council = await newCouncil();
  const officer = await council.signIn();
  const { evidence } = photoBy(officer, { id: randomUUID() });
  const notice = await officer.issue({ evidence: [evidence], penaltyCents: 500 });
  const evidenceId = randomUUID();
  await officer.send(
    putEvent({ ...printedBy(officer, notice), action: 'evidenceAdded', evidenceId }),
  );
  expect((await verified(council)).findings).toEqual([
    expect.stringContaining(`notUploaded KC0000001 Evidence ${evidence.id}`),
    expect.stringContaining(`notUploaded KC0000001 Evidence ${evidenceId}`),
    'flagged KC0000001 differentPenalty: Issued at $5.00, and the list now says $99.00',
  ]);
});

test('it lists what the back office has yet to accept, and why', async () => {
  const council = await newCouncil();
  const officer = await council.signIn();
  const notice = await officer.issue();
  await officer.send(putEvent(printedBy(officer, notice)));
  const queue = deliveryQueue(council.database, council.orgId);
  await queue.lease();
  await queue.settle(await queue.nextBatch(), new Map([[notice.id, 'Unknown ward']]));
  await queue.noteOutage('The back office answered 503');
  expect(await verified(council)).toMatchObject({
    push: { outage: 'The back office answered 503' },
    findings: [expect.stringMatching(/^undelivered KC0000001 2 waiting .* Refused: Unknown ward$/)],
  });
});
