import {
  backOfficeIdFor,
  noticeReceiptSchema,
  personRules,
  stateOf,
  withdrawReceiptSchema,
} from '@field-notices/domain';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { conflicts, notices } from '../../src/notices/tables';
import { replaceList } from '../../src/reference/replaceList';
import { councilsOnOneDatabase, outcomeOf } from '../support/createCouncil';
import { json, putEvent, putEvidence, putNotice, withdraw } from '../support/requests';
import { OFFENCE, noticeBy, photoBy, printedBy, stampNow } from '../support/samples';

const newCouncil = councilsOnOneDatabase();
const MINUTE = 60_000;

describe('storing a notice', () => {
  test('Field failure 1: ten retries, some at once, give one notice and one back-office id', async () => {
    const council = await newCouncil();
    const ranger = await council.signIn();
    const notice = ranger.write();
    const put = async () =>
      noticeReceiptSchema.parse((await ranger.send(putNotice(notice))).json());

    const receipts = await Promise.all(Array.from({ length: 5 }, put));
    while (receipts.length < 10) receipts.push(await put());

    const backOfficeId = backOfficeIdFor(notice.id);
    for (const receipt of receipts) {
      expect(receipt).toMatchObject({
        id: notice.id,
        backOfficeId,
        receivedAt: receipts[0].receivedAt,
      });
    }
    expect(await council.queued()).toEqual([
      { id: notice.id, noticeId: notice.id, type: 'notice', backOfficeId, notice, flags: [] },
    ]);
  });

  test('Field failure 2: printing and withdrawal between two tries cause no conflict', async () => {
    const council = await newCouncil();
    const [ranger, supervisor] = [
      await council.signIn(),
      await council.signIn({ role: 'supervisor' }),
    ];
    const notice = await ranger.issue();
    await ranger.send(putEvent(printedBy(ranger, notice)));
    await supervisor.send(withdraw(notice));

    expect(outcomeOf(await ranger.send(putNotice(notice)))).toBe('200');

    const [record] = (await ranger.list()).records;
    expect(record.events.map(({ action }) => action)).toEqual([
      'created',
      'issued',
      'synced',
      'printed',
      'withdrawn',
    ]);
    expect(await council.flagCodes()).toEqual([[], [], []]);
  });

  test('the order of keys does not make a body different', async () => {
    const council = await newCouncil();
    const ranger = await council.signIn();
    const notice = await ranger.issue();
    const reversed = Object.fromEntries(Object.entries(notice).reverse());
    await ranger.send(json('PUT', `/infringements/${notice.id}`, reversed));
    expect(await council.queued()).toHaveLength(1);
  });

  test('a different body is kept beside the first, once, and never over it', async () => {
    const council = await newCouncil();
    const ranger = await council.signIn();
    const notice = await ranger.issue();
    const altered = { ...notice, address: '99 Other Road' };

    expect(outcomeOf(await ranger.send(putNotice(altered)))).toBe('200');
    expect(outcomeOf(await ranger.send(putNotice(altered)))).toBe('200');

    expect((await ranger.list()).records.map((record) => record.notice)).toEqual([notice]);
    const kept = await council.database.orm.select().from(conflicts);
    expect(kept.filter(({ noticeId }) => noticeId === notice.id)).toMatchObject([
      { body: altered },
    ]);
    expect(await council.queued()).toMatchObject([
      { type: 'notice' },
      { type: 'conflict', notice: altered, flags: [{ code: 'differentBody' }] },
    ]);
  });

  test('text with NUL, half an emoji and SQL is kept exactly', async () => {
    const council = await newCouncil();
    const [ranger, supervisor] = [
      await council.signIn(),
      await council.signIn({ role: 'supervisor' }),
    ];
    const text = `a\u0000b \ud83d "{x}" \\ '); drop table notices; -- 陳`;
    const subject = { ...personRules.blank, fullName: text, dob: null };
    const notice = await ranger.issue({
      category: 'person',
      subject,
      notes: text,
      offenceCode: text,
    });
    const officer = { displayName: text, officerNumber: text };
    const event = { ...printedBy(ranger, notice), officer };
    const photo = photoBy(ranger, notice, { officer });

    const outcomes = [
      await ranger.send(putEvent(event)),
      await ranger.send(putEvidence(photo)),
      await ranger.send(putNotice(notice)),
      await supervisor.send(withdraw(notice, { reason: text })),
    ].map(outcomeOf);

    expect(outcomes).toEqual(['200', '200', '200', '200']);
    const [record] = (await ranger.list({ search: text })).records;
    expect(record).toMatchObject({ notice, evidence: [photo.evidence] });
    expect(record.events).toContainEqual(event);
    expect(await council.queued()).toHaveLength(4);
  });

  test.each(['0000-01-01T00:00:00.000+14:00', '9999-12-31T23:59:59.999-12:00'])(
    'a notice dated %s is stored and listed',
    async (issuedAt) => {
      const ranger = await (await newCouncil()).signIn();
      const notice = await ranger.issue({ issuedAt });
      const page = await ranger.list();
      expect(page.records[0].notice).toEqual(notice);
      expect((await ranger.list({ before: page.cursor })).records).toEqual([]);
    },
  );

  test('a malformed notice is refused with the field at fault', async () => {
    const council = await newCouncil();
    const ranger = await council.signIn();
    const notice = ranger.write();
    const reply = await ranger.send(putNotice({ ...notice, penaltyCents: 1.5 }));
    expect(reply.json()).toMatchObject({
      code: 'invalid',
      message: expect.stringContaining('penaltyCents'),
    });
    const elsewhere = await ranger.send(json('PUT', `/infringements/${randomUUID()}`, notice));
    expect(outcomeOf(elsewhere)).toBe('400 invalid');
    expect(await council.queued()).toEqual([]);
  });
});

describe('doubts are flagged, never refused', () => {
  test.each([
    ['retiredOffence', { offenceCode: 'GONE' }],
    ['differentPenalty', { penaltyCents: 5000 }],
    ['clockSkew', { clockSkewMs: -6 * MINUTE }],
    ['clockSkew', { clockSkewMs: null, issuedAt: stampNow(600 * MINUTE) }],
    ['numberNotAllocated', { deviceId: randomUUID() }],
    ['numberNotAllocated', { noticeNumber: 'KC0001234', paymentReference: 'KC00012344' }],
    ['numberNotAllocated', { noticeNumber: 'ZZ0000001', paymentReference: 'ZZ00000018' }],
    ['wrongPaymentReference', { paymentReference: 'KC00000010' }],
    ['differentOfficer', { officer: { displayName: 'Someone', officerNumber: 'X1' } }],
  ])('%s for %j', async (code, changes) => {
    const council = await newCouncil();
    await (await council.signIn()).issue(changes);
    expect(await council.flagCodes()).toEqual([[code]]);
  });

  test('a notice sent a week late, with four minutes of skew, has no flag', async () => {
    const council = await newCouncil();
    await (
      await council.signIn()
    ).issue({ issuedAt: stampNow(-7 * 1440 * MINUTE), clockSkewMs: 4 * MINUTE });
    expect(await council.flagCodes()).toEqual([[]]);
  });

  test('an offence made inactive since issue is flagged', async () => {
    const council = await newCouncil();
    await replaceList(council.database, council.orgId, 'offences', [{ ...OFFENCE, active: false }]);
    await (await council.signIn()).issue();
    expect(await council.flagCodes()).toEqual([['retiredOffence']]);
  });

  test('of three notices sent at once with one number, all are kept and two are flagged', async () => {
    const council = await newCouncil();
    const ranger = await council.signIn();
    await Promise.all([1, 2, 3].map(() => ranger.send(putNotice(noticeBy(ranger, 'KC0000001')))));
    expect(await council.flagCodes()).toEqual([[], ['numberSeenTwice'], ['numberSeenTwice']]);
  });
});

describe('events', () => {
  test('a retry is stored once, and a different body is kept beside it', async () => {
    const council = await newCouncil();
    const ranger = await council.signIn();
    const event = printedBy(ranger, await ranger.issue());
    for (const body of [event, event, { ...event, at: stampNow(MINUTE) }]) {
      expect((await ranger.send(putEvent(body))).json().id).toBe(event.id);
    }
    expect((await ranger.list()).records[0].events.slice(3)).toEqual([event]);
    expect(await council.flagCodes()).toEqual([[], [], ['differentBody']]);
  });

  test('an event for a notice that the server lacks is not found', async () => {
    const ranger = await (await newCouncil()).signIn();
    expect(outcomeOf(await ranger.send(putEvent(printedBy(ranger, ranger.write()))))).toBe(
      '404 notFound',
    );
  });

  test('the events route cannot withdraw', async () => {
    const supervisor = await (await newCouncil()).signIn({ role: 'supervisor' });
    const event = printedBy(supervisor, await supervisor.issue());
    const reply = await supervisor.send(
      putEvent({ ...event, action: 'withdrawn', reason: 'A long enough reason' }),
    );
    expect(outcomeOf(reply)).toBe('400 invalid');
  });
});

describe('withdrawal', () => {
  test('Acceptance 6: a short reason is refused, and a valid one writes an audit event', async () => {
    const council = await newCouncil();
    const [ranger, supervisor] = [
      await council.signIn(),
      await council.signIn({ role: 'supervisor' }),
    ];
    const notice = await ranger.issue();

    const padded = await supervisor.send(withdraw(notice, { reason: '   abc        ' }));
    expect(outcomeOf(padded)).toBe('400 invalid');
    const { withdrawal } = withdrawReceiptSchema.parse(
      (await supervisor.send(withdraw(notice))).json(),
    );

    expect(withdrawal).toMatchObject({
      userId: supervisor.user.id,
      reason: 'The plate was misread',
    });
    expect(stateOf((await ranger.list()).records[0].events)).toMatchObject({
      status: 'withdrawn',
      withdrawal,
    });
    expect((await council.queued())[1]).toMatchObject({ type: 'event', event: withdrawal });
  });

  test('of several withdrawals at once, one stands and all are told which', async () => {
    const council = await newCouncil();
    const supervisor = await council.signIn({ role: 'supervisor' });
    const notice = await supervisor.issue();
    const replies = await Promise.all(
      [1, 2, 3, 4].map((n) => supervisor.send(withdraw(notice, { reason: `Reason number ${n}` }))),
    );
    expect(new Set(replies.map((reply) => reply.json().withdrawal.id)).size).toBe(1);
    expect(await council.queued()).toHaveLength(2);
  });

  test('a withdrawal made offline keeps its id, time and supervisor', async () => {
    const council = await newCouncil();
    const first = await council.signIn({ role: 'supervisor' });
    const second = await council.signIn({ role: 'supervisor', deviceId: first.deviceId });
    const recorded = { id: randomUUID(), at: stampNow(-MINUTE), userId: first.user.id };
    const reply = await second.send(withdraw(await first.issue(), recorded));
    expect(reply.json().withdrawal).toMatchObject({
      ...recorded,
      officer: { officerNumber: first.user.officerNumber },
    });
  });

  test('a withdrawal cannot be put in the name of a ranger, nor delivered by one', async () => {
    const council = await newCouncil();
    const ranger = await council.signIn();
    const supervisor = await council.signIn({ role: 'supervisor', deviceId: ranger.deviceId });
    const notice = await ranger.issue();
    const replies = [
      await supervisor.send(withdraw(notice, { userId: ranger.user.id })),
      await ranger.send(withdraw(notice, { userId: supervisor.user.id })),
    ];
    expect(replies.map(outcomeOf)).toEqual(['403 forbidden', '403 forbidden']);
  });
});

describe('delivery by a colleague', () => {
  test("on the author's phone, everything arrives under the author, noting who delivered", async () => {
    const council = await newCouncil();
    const author = await council.signIn();
    const notice = author.write();
    await author.call('POST', '/auth/sign-out');
    const colleague = await council.signIn({ deviceId: author.deviceId });

    for (const request of [
      putNotice(notice),
      putEvent(printedBy(author, notice)),
      putEvidence(photoBy(author, notice)),
    ]) {
      expect(outcomeOf(await colleague.send(request))).toBe('200');
    }

    const rows = await council.database.orm.select().from(notices);
    expect(rows.find(({ id }) => id === notice.id)).toMatchObject({
      issuedBy: author.user.id,
      deliveredBy: colleague.user.id,
    });
    expect(await council.flagCodes()).toEqual([[], [], []]);
    expect((await colleague.list()).records).toEqual([]);
  });

  test("sharing a phone gives no right to act on the author's notice in one's own name", async () => {
    const council = await newCouncil();
    const author = await council.signIn();
    const colleague = await council.signIn({ deviceId: author.deviceId });
    const notice = await author.issue();
    const replies = [
      await colleague.send(putEvent(printedBy(colleague, notice))),
      await colleague.send(putNotice(colleague.write({ id: notice.id }))),
    ];
    expect(replies.map(outcomeOf)).toEqual(['403 forbidden', '403 forbidden']);
  });
});
