import { epochOf } from '@field-notices/domain';
import { beforeEach, expect, test, vi } from 'vitest';
import { WithdrawalUnconfirmed } from '@/services/printing/createPrinting';
import { TEST_ORGANISATION, referencePage } from '../data/referencePage';
import { createTestDevice } from '../device/createTestDevice';
import { issueTestNotice } from '../recording/issueTestNotice';
import { ACCOUNTS } from '../stand-in/sampleCouncil';

const ATTACHED = { method: 'attached' };
const DROVE_OFF = { method: 'post', reason: 'droveOff', note: '' };

let device, services, id;
beforeEach(async () => {
  device = createTestDevice();
  services = await device.startSignedIn(ACCOUNTS.supervisor);
  ({ id } = await issueTestNotice(device, services));
});

const view = () => services.printing.view(id);
const reminders = async () => (await services.serving.unprinted(3)).count;
const paperTrail = (events) =>
  events.map(({ action }) => action).filter((action) => /printed|served/.test(action));
async function printAndConfirm(service) {
  await services.printing.print(id);
  await services.serving.confirmPrinted(id, service);
}

test('the first print and service stand, and a copy adds only a printed event', async () => {
  await printAndConfirm(ATTACHED);
  const { printedAt } = await view();
  device.clock.advance(60_000);
  await printAndConfirm({ method: 'handed' });
  await services.serving.markToBePosted(id, DROVE_OFF);
  await services.sync.syncNow();

  expect(await view()).toMatchObject({ printedAt, service: ATTACHED, question: null });
  expect(device.printing.jobs.map(({ html }) => html.includes('>COPY<'))).toEqual([false, true]);
  const { events } = device.sync.server.notices.records.get(id);
  expect(paperTrail(events)).toEqual(['printed', 'served', 'printed']);
});

test('a kill with the dialog open keeps the question, and the time of the print', async () => {
  device.printing.dialog = () => new Promise(() => undefined);
  void services.printing.print(id);
  await vi.waitFor(() => expect(device.printing.jobs).toHaveLength(1), 30_000);
  expect((await view()).question).toBeNull();

  device.clock.advance(3_600_000);
  services = await device.start();
  expect(await view()).toMatchObject({ printedAt: null, question: { asksService: true } });
  expect(await reminders()).toBe(1);
  await services.serving.confirmPrinted(id, ATTACHED);
  const sincePrinted = epochOf(device.clock.now()) - epochOf((await view()).printedAt);
  expect(sincePrinted).toBeGreaterThanOrEqual(3_600_000);
  expect(await reminders()).toBe(0);
});

test('double taps print once and record once', async () => {
  await Promise.all([services.printing.print(id), services.printing.print(id)]);
  await services.printing.print(id);
  await Promise.all([1, 2].map(() => services.serving.confirmPrinted(id, ATTACHED)));
  expect(device.printing.jobs).toHaveLength(1);
  expect(paperTrail((await view()).events)).toEqual(['printed', 'served']);
});

test('a print that did not come out is not recorded, so the next is no copy', async () => {
  await services.printing.print(id);
  await services.serving.denyPrinted(id);
  await services.serving.confirmPrinted(id, ATTACHED);
  expect(await view()).toMatchObject({ printedAt: null, service: null, question: null });
  expect((await view()).printout.html).toBe(device.printing.jobs[0].html);
  expect(await reminders()).toBe(1);
});

test('a notice marked to be posted stops reminding, and later prints as the original', async () => {
  await services.serving.markToBePosted(id, DROVE_OFF);
  expect(await reminders()).toBe(0);
  await services.printing.print(id);
  expect(await view()).toMatchObject({ printedAt: null, question: { asksService: false } });
  expect(device.printing.jobs[0].html).not.toContain('>COPY<');
});

test('a withdrawal can be printed only once the server has accepted it', async () => {
  device.sync.goOffline();
  await services.notices.withdraw(id, 'The wrong plate was typed');
  expect((await view()).printout).toBeNull();
  await expect(services.printing.print(id)).rejects.toThrow(WithdrawalUnconfirmed);
  await expect(services.printing.share(id)).rejects.toThrow(WithdrawalUnconfirmed);

  device.sync.goOnline();
  await services.sync.syncNow();
  await printAndConfirm(ATTACHED);
  expect(device.printing.jobs.map(({ html }) => html.includes('>WITHDRAWN<'))).toEqual([true]);
  expect((await view()).service).toBeNull();
});

test('the reminder counts every unprinted notice, and lists the latest', async () => {
  for (const fullName of ['Ana', 'Bo']) {
    await issueTestNotice(device, services, { category: 'person', subject: { fullName } });
  }
  const { count, latest } = await services.serving.unprinted(2);
  expect([count, latest.map(({ summary }) => summary)]).toEqual([3, ['Bo', 'Ana']]);
});

test('a colleague is not reminded of a notice, and cannot print it', async () => {
  services.viewer.set({ ...ACCOUNTS.ranger });
  expect([await reminders(), await view()]).toEqual([0, null]);
  await expect(services.printing.print(id)).rejects.toMatchObject({ code: 'notFound' });
});

test('a reprint keeps the wording that the notice was issued with', async () => {
  const { html } = (await view()).printout;
  const organisation = { ...TEST_ORGANISATION, reviewWording: 'Newer wording' };
  await services.reference.applyPage(referencePage({ organisation }));
  const later = await issueTestNotice(device, services, { category: 'person' });

  expect((await services.printing.view(later.id)).printout.html).toContain('Newer wording');
  expect((await view()).printout.html).toBe(html);
});
