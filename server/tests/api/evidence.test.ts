import { MAX_EVIDENCE_BYTES, evidenceReceiptSchema } from '@field-notices/domain';
import { randomBytes, randomUUID } from 'node:crypto';
import { readFile, readdir, utimes, writeFile } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { evidencePath } from '../../src/evidence/evidenceFiles';
import { openEvidenceFolder } from '../../src/evidence/openEvidenceFolder';
import { councilsOnOneDatabase, outcomeOf } from '../support/createCouncil';
import { fetchAs, getEvidence, json, putEvidence } from '../support/requests';
import { photoBy } from '../support/samples';

const newCouncil = councilsOnOneDatabase();
const PATIENTLY = { timeout: 60_000 };

async function issued() {
  const council = await newCouncil();
  const ranger = await council.signIn();
  const partials = () => readdir(join(council.evidenceDir, 'incoming'));
  return { council, ranger, notice: await ranger.issue(), partials };
}

test('a photo comes back byte for byte, and a retry stores nothing more', async () => {
  const { council, ranger } = await issued();
  const id = randomUUID();
  const photo = photoBy(ranger, { id }, { addedAfterIssue: false }, randomBytes(500_000));
  await ranger.issue({ id, evidence: [photo.evidence] });
  const upload = async () =>
    evidenceReceiptSchema.parse((await ranger.send(putEvidence(photo))).json());

  const receipts = [...(await Promise.all([upload(), upload()])), await upload()];

  const { remoteId } = receipts[0];
  for (const receipt of receipts)
    expect(receipt).toMatchObject({ remoteId, sha256: photo.evidence.sha256 });
  const download = await ranger.send(getEvidence(photo));
  expect(download.rawPayload.equals(photo.bytes)).toBe(true);
  expect(download.headers).toMatchObject({ 'content-type': 'image/jpeg' });
  expect((await council.queued()).slice(2)).toMatchObject([
    { evidence: photo.evidence, flags: [] },
  ]);
});

test('a form built by a browser is accepted', async () => {
  const { council, ranger, notice } = await issued();
  const clip = photoBy(ranger, notice, { kind: 'audio', mediaType: 'audio/mp4', durationSec: 4 });
  const body = new FormData();
  body.set('metadata', JSON.stringify(clip.evidence));
  body.set('file', new Blob([clip.bytes], { type: 'audio/mp4' }), 'clip.m4a');
  const url = (await council.listen()) + putEvidence(clip).url;
  expect((await fetch(url, { method: 'PUT', headers: ranger.headers, body })).status).toBe(200);
});

test('Field failure 6: bytes that are short, long or altered are refused and not kept', async () => {
  const { council, ranger, notice, partials } = await issued();
  const photo = photoBy(ranger, notice);
  const whole = putEvidence(photo);
  const requests = [
    putEvidence({ ...photo, bytes: photo.bytes.subarray(1) }),
    putEvidence({ ...photo, bytes: Buffer.concat([photo.bytes, photo.bytes]) }),
    putEvidence({ ...photo, bytes: randomBytes(photo.bytes.length) }),
    { ...whole, payload: whole.payload.subarray(0, -500) },
  ];
  for (const request of requests)
    expect(outcomeOf(await ranger.send(request))).toBe('400 hashMismatch');
  expect(await council.queued()).toHaveLength(1);
  expect(await partials()).toEqual([]);
  expect(outcomeOf(await ranger.send(getEvidence(photo)))).toBe('404 notFound');
});

test('a connection that drops mid-upload leaves nothing behind, and the retry succeeds', async () => {
  const { council, ranger, notice, partials } = await issued();
  const { url, headers, payload } = putEvidence(photoBy(ranger, notice, {}, randomBytes(400_000)));
  const call = httpRequest((await council.listen()) + url, {
    method: 'PUT',
    headers: { ...headers, ...ranger.headers },
  });
  call.on('error', () => undefined).write(payload.subarray(0, 200_000));
  await vi.waitFor(async () => expect(await partials()).toHaveLength(1), PATIENTLY);

  call.destroy();

  await vi.waitFor(async () => expect(await partials()).toEqual([]), PATIENTLY);
  expect(outcomeOf(await ranger.send({ method: 'PUT', url, headers, payload }))).toBe('200');
});

test('a large upload that is refused still gets its reason over a real connection', async () => {
  const { council, ranger, notice } = await issued();
  const address = await council.listen();
  const large = randomBytes(8_000_000);
  const tooLarge = Buffer.alloc(MAX_EVIDENCE_BYTES + 100_000);
  const replies = [
    await fetchAs(address, ranger.token, putEvidence(photoBy(ranger, ranger.write(), {}, large))),
    await fetchAs(address, 'expired', putEvidence(photoBy(ranger, notice, {}, large))),
    await fetchAs(address, ranger.token, putEvidence(photoBy(ranger, notice, {}, tooLarge))),
  ];
  const codes = await Promise.all(replies.map(async (reply) => (await reply.json()).code));
  expect(codes).toEqual(['notFound', 'unauthenticated', 'tooLarge']);
});

test('a file of exactly the size limit is accepted', async () => {
  const { ranger, notice } = await issued();
  const largest = photoBy(ranger, notice, {}, Buffer.alloc(MAX_EVIDENCE_BYTES));
  expect(outcomeOf(await ranger.send(putEvidence(largest)))).toBe('200');
});

test('a wrong type, a wrong size and a malformed form each get their own refusal', async () => {
  const { ranger, notice } = await issued();
  const good = putEvidence(photoBy(ranger, notice));
  const rewritten = (from: string, to: string) => ({
    ...good,
    payload: Buffer.from(good.payload.toString('latin1').replace(from, to), 'latin1'),
  });
  const cases = [
    ['415 unsupportedType', rewritten('image/jpeg', 'text/html')],
    ['415 unsupportedType', rewritten('image/jpeg', 'audio/mp4')],
    ['415 unsupportedType', json('PUT', good.url, {})],
    ['413 tooLarge', putEvidence(photoBy(ranger, notice, { sizeBytes: MAX_EVIDENCE_BYTES + 1 }))],
    ['400 invalid', rewritten('{"id"', '{id')],
    ['400 invalid', rewritten('"metadata"', '"other"')],
    ['400 invalid', { ...good, payload: 'not a form' }],
    ['400 invalid', { ...good, headers: { 'content-type': 'multipart/form-data' } }],
    ['400 invalid', { ...good, url: `/infringements/${notice.id}/evidence/${randomUUID()}` }],
  ] as const;
  for (const [outcome, request] of cases)
    expect(outcomeOf(await ranger.send(request))).toBe(outcome);
});

test('photos past the 20th are kept and flagged, and past the 100th refused', async () => {
  const { council, ranger, notice } = await issued();
  const upload = () => ranger.send(putEvidence(photoBy(ranger, notice)));
  await Promise.all(Array.from({ length: 22 }, upload));
  expect((await council.flagCodes()).flat()).toEqual(['tooMuchEvidence', 'tooMuchEvidence']);

  for (let count = 22; count < 100; count++) expect(outcomeOf(await upload())).toBe('200');
  expect(outcomeOf(await upload())).toBe('413 tooLarge');
});

test('a different file under a known id is kept beside the first', async () => {
  const { council, ranger, notice } = await issued();
  const first = photoBy(ranger, notice);
  const second = photoBy(ranger, notice, { id: first.evidence.id });
  await ranger.send(putEvidence(first));
  expect((await ranger.send(putEvidence(second))).json().sha256).toBe(second.evidence.sha256);

  expect((await ranger.send(getEvidence(first))).rawPayload).toEqual(first.bytes);
  expect(await readFile(evidencePath(council.evidenceDir, second.evidence))).toEqual(second.bytes);
  expect(await council.flagCodes()).toEqual([[], [], ['differentBody']]);
});

test('a file that claims to be from before issue, but is not in the notice, is flagged', async () => {
  const { council, ranger, notice } = await issued();
  await ranger.send(putEvidence(photoBy(ranger, notice, { addedAfterIssue: false })));
  expect(await council.flagCodes()).toEqual([[], ['evidenceNotAsIssued']]);
});

test('sending a photo again mends a damaged file', async () => {
  const { council, ranger, notice } = await issued();
  const photo = photoBy(ranger, notice);
  await ranger.send(putEvidence(photo));
  await writeFile(evidencePath(council.evidenceDir, photo.evidence), 'damaged');
  await ranger.send(putEvidence(photo));
  expect((await ranger.send(getEvidence(photo))).rawPayload).toEqual(photo.bytes);
});

test('starting up clears partial uploads from days ago, and leaves those in progress', async () => {
  const { council, partials } = await issued();
  const partial = (name: string) => join(council.evidenceDir, 'incoming', name);
  await Promise.all(['old', 'new'].map((name) => writeFile(partial(name), '')));
  await utimes(partial('old'), 0, 0);
  await openEvidenceFolder(council.evidenceDir);
  expect(await partials()).toEqual(['new']);
});
