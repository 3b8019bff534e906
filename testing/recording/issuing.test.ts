import { numbersLeft } from '@/services/numbering/numberBlocks';
import { DAY_MS, MINUTE_MS } from '@field-notices/domain';
import { describe, expect, test } from 'vitest';
import { keyed, referencePage } from '../data/referencePage';
import { addPhoto } from '../evidence/addEvidence';
import { fillTestDraft, issueDraft, issueTestNotice } from './issueTestNotice';
import { TEST_OFFENCES, readyPhone, testUser, type ReadyPhone } from './readyPhone';

const changeOffence = ({ services }: ReadyPhone, change: object) =>
  services.reference.applyPage(
    referencePage({ offences: keyed([{ ...TEST_OFFENCES[0]!, ...change }]) }),
  );

test('a double tap issues once, and a late autosave changes nothing', async () => {
  const { device, services } = await readyPhone();
  const id = await fillTestDraft(device, services);
  const { proposal, draft } = (await services.review(id))!;
  const [first, second] = await Promise.all([1, 2].map(() => services.issue(id, proposal!)));
  await services.drafts.save(id, { ...draft.fields, notes: 'late' });
  await services.drafts.discard(id);

  expect(second).toEqual(first);
  expect((await services.notices.get(id))?.notice).toEqual(first);
  expect(await services.evidence.overview(id)).toMatchObject({ photos: [{}] });
  expect(await services.drafts.list()).toEqual([]);
  expect(await numbersLeft(services.database)).toBe(49);
});

describe('Issue is refused, and no number used, when Review no longer shows', () => {
  test.each<[string, (phone: ReadyPhone, id: string) => unknown]>([
    ['the penalty', (phone) => changeOffence(phone, { penaltyCents: 1 })],
    ['the offence’s wording', (phone) => changeOffence(phone, { description: 'Reworded' })],
    ['the due date', ({ device }) => device.clock.advance(DAY_MS)],
    ['the photos', ({ device, services }, id) => addPhoto(device, services, id)],
    [
      'the address',
      async ({ services: { drafts } }, id) =>
        drafts.save(id, { ...(await drafts.get(id))!.fields, address: 'Low St' }),
    ],
  ])('%s', async (_what, change) => {
    const phone = await readyPhone();
    const id = await fillTestDraft(phone.device, phone.services);
    const { proposal } = (await phone.services.review(id))!;
    await change(phone, id);
    await expect(phone.services.issue(id, proposal!)).rejects.toThrow('termsChanged');
    expect((await issueDraft(phone.services, id)).noticeNumber).toBe('KC0000001');
  });
});

test('a retired offence cannot be issued', async () => {
  const phone = await readyPhone();
  const id = await fillTestDraft(phone.device, phone.services);
  await changeOffence(phone, { active: false });
  expect((await phone.services.review(id))?.errors).toMatchObject([{ code: 'offenceRetired' }]);
  await expect(issueDraft(phone.services, id)).rejects.toThrow('incomplete');
});

test('a denied camera stops vehicle notices, and only those', async () => {
  const { device, services } = await readyPhone();
  const id = await fillTestDraft(device, services);
  device.evidence.allowed.camera = 'denied';
  await expect(issueDraft(services, id)).rejects.toThrow('incomplete');
  expect((await issueTestNotice(device, services, { category: 'person' })).noticeNumber).toBe(
    'KC0000001',
  );
});

test('Acceptance 7: with no numbers left, Issue is refused and the draft stays', async () => {
  const { device, services } = await readyPhone({ numbers: 1 });
  await issueTestNotice(device, services);
  const id = await fillTestDraft(device, services);
  await expect(issueDraft(services, id)).rejects.toThrow('noNumbers');
  expect(await services.drafts.list()).toMatchObject([{ id }]);
});

test('killed at any step of Issue, a draft is whole or issued, and takes one number', async () => {
  for (let steps = 1, killed = true; killed; steps += 1) {
    const { device, services, restart } = await readyPhone();
    const id = await fillTestDraft(device, services);
    const { proposal } = (await services.review(id))!;
    let left = steps;
    device.disk.beforeStep = () => void (--left === 0 && device.disk.kill());
    killed = await services.issue(id, proposal!).then(
      () => false,
      () => true,
    );
    device.disk.beforeStep = () => undefined;

    const reopened = await restart();
    expect((await reopened.issue(id, proposal!)).noticeNumber).toBe('KC0000001');
    expect(await numbersLeft(reopened.database)).toBe(49);
  }
});

test('Field failure 11: a clock reset to 1970 stops Issue until it is corrected', async () => {
  const { device, services, restart } = await readyPhone();
  await issueTestNotice(device, services);
  const queue = () => device.disk.sqlite.all('SELECT * FROM outbox ORDER BY seq');
  const before = queue();
  const id = await fillTestDraft(device, services);
  const rightTime = device.clock.now();

  device.clock.set('1970-01-01T10:00:00.000+10:00');
  const reopened = await restart();
  await expect(issueDraft(reopened, id)).rejects.toThrow('clockWrong');
  expect(queue()).toEqual(before);

  device.clock.set(rightTime);
  device.clock.advance(MINUTE_MS);
  expect((await issueDraft(reopened, id)).noticeNumber).toBe('KC0000002');
  expect(queue().slice(0, before.length)).toEqual(before);
});

test('Field failure 11: a draft begun while the clock was wrong cannot be issued dated 1970', async () => {
  const { device, services } = await readyPhone();
  const rightTime = device.clock.now();
  device.clock.set('1970-01-01T10:00:00.000+10:00');
  const id = await fillTestDraft(device, services, { category: 'person' });
  device.clock.set(rightTime);
  expect((await services.review(id))?.errors).toMatchObject([{ code: 'occurredImplausible' }]);
  await expect(issueDraft(services, id)).rejects.toThrow('incomplete');
});

test('Field failure 3: nothing of a discarded draft reaches the next one', async () => {
  const { device, services, restart } = await readyPhone();
  const blank = await services.startDraft.blank('vehicle');
  const id = await fillTestDraft(device, services, { subject: { state: 'NT' }, notes: 'Old' });
  await services.drafts.discard(id);

  const reopened = await restart();
  const next = await reopened.startDraft.blank('vehicle');
  expect(next.fields).toEqual({ ...blank.fields, occurredAt: next.fields.occurredAt });
  expect(await reopened.evidence.overview(next.id)).toMatchObject({ photos: [] });
  expect(await reopened.drafts.get(id)).toBeNull();
  expect(await reopened.files.list(`evidence/${id}`)).toEqual([]);
});

test('a draft is seen, changed and issued only by its author', async () => {
  const { device, services, user } = await readyPhone();
  const id = await fillTestDraft(device, services);
  const { proposal, draft } = (await services.review(id))!;

  services.viewer.set(testUser('supervisor'));
  expect(await services.drafts.list()).toEqual([]);
  await services.drafts.save(id, { ...draft.fields, notes: 'Not theirs' });
  await services.drafts.discard(id);
  await expect(services.issue(id, proposal!)).rejects.toThrow('notFound');

  services.viewer.set(user);
  expect(await services.drafts.get(id)).toEqual(draft);
});
