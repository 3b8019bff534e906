import { duplicateAmong } from '@/services/recording/createHistory';
import {
  DAY_MS,
  MINUTE_MS,
  NO_POSITION,
  epochOf,
  typeInto,
  vehicleRules,
} from '@field-notices/domain';
import { expect, test } from 'vitest';
import { addPhoto } from '../evidence/addEvidence';
import { fillTestDraft, issueDraft, issueTestNotice } from './issueTestNotice';
import { readyPhone, testUser } from './readyPhone';

const HERE = { latitude: -37.8, longitude: 145, accuracyMetres: 6 };

async function afterAnOverstay() {
  const phone = await readyPhone();
  const notice = await issueTestNotice(phone.device, phone.services, {
    ...HERE,
    category: 'vehicle',
    offenceCode: 'V2',
    notes: 'Chalk mark intact',
    subject: {
      state: 'SA',
      make: 'Kia',
      colour: 'Red',
      restriction: '1P',
      bay: '7',
      firstSeenAt: '2020-01-01T09:00:00.000+10:00',
    },
  });
  phone.device.clock.advance(MINUTE_MS);
  return { ...phone, notice };
}

test('Next vehicle keeps the street and offence, and nothing of the last car', async () => {
  const { services, notice } = await afterAnOverstay();
  const { id, fields } = await services.startDraft.nextVehicle(notice.id);
  expect(fields).toMatchObject({
    ...NO_POSITION,
    offenceCode: 'V2',
    address: 'High Street',
    notes: '',
  });
  expect(fields.subject).toEqual({ ...vehicleRules.blank, state: 'SA' });
  expect(epochOf(fields.occurredAt)).toBeGreaterThan(epochOf(notice.issuedAt));
  expect(services.startDraft.isFresh(id)).toBe(true);
});

test('Another offence keeps the subject, place and time, with its own copies of the photos', async () => {
  const { device, services, notice } = await afterAnOverstay();
  await addPhoto(device, services, notice.id, { label: 'service' });
  const { id, fields } = await services.startDraft.anotherOffence(notice.id);
  expect(fields.offenceCode).toBe('');
  expect(services.startDraft.isFresh(id)).toBe(false);

  await services.drafts.save(id, { ...fields, offenceCode: 'V1' });
  const { subject, address, occurredAt } = notice;
  expect(await issueDraft(services, id)).toMatchObject({ ...HERE, subject, address, occurredAt });
  const [original] = (await services.evidence.overview(notice.id))!.photos;
  const copies = (await services.evidence.overview(id))!.photos;
  expect(copies).toMatchObject([{ sha256: original!.sha256, capturedAt: original!.capturedAt }]);
  expect(copies[0]!.id).not.toBe(original!.id);
});

test('Another offence for a different name does not carry the last person’s ID', async () => {
  const { device, services } = await readyPhone();
  const subject = { dob: '03/04/1990', address: '1 Low St', idType: 'Passport', idNumber: 'P1' };
  const notice = await issueTestNotice(device, services, { category: 'person', subject });
  const { fields } = await services.startDraft.anotherOffence(notice.id);
  expect(fields.subject).toMatchObject(subject);
  expect(typeInto<object>(fields, 'fullName', 'Jo').subject).toMatchObject({
    dob: '',
    address: '',
    idType: '',
    idNumber: '',
  });
});

test('if the photos cannot be copied, no draft is left half made', async () => {
  const { device, services, notice } = await afterAnOverstay();
  device.disk.files.free = 0;
  await expect(services.startDraft.anotherOffence(notice.id)).rejects.toThrow('storageFull');
  expect(await services.drafts.list()).toEqual([]);
});

test('earlier notices are those of this subject that the viewer may see', async () => {
  const { device, services, notice } = await afterAnOverstay();
  await issueTestNotice(device, services, { subject: { rego: 'ABC1234' } });
  const { fields } = (await services.drafts.get(
    await fillTestDraft(device, services, { subject: { rego: 'abc 123' } }),
  ))!;
  const earlier = async () =>
    (await services.history.earlier(fields)).map((each) => each.notice.id);

  expect(await earlier()).toEqual([notice.id]);
  services.viewer.set(testUser('ranger'));
  expect(await earlier()).toEqual([]);
  services.viewer.set(testUser('supervisor'));
  expect(await earlier()).toEqual([notice.id]);
});

test('a duplicate is the same subject and offence on the same day, unless withdrawn', async () => {
  const { services, notice } = await afterAnOverstay();
  const { fields } = await services.startDraft.anotherOffence(notice.id);
  const duplicate = async (change: object) =>
    duplicateAmong(await services.history.earlier(fields), {
      ...fields,
      offenceCode: 'V2',
      ...change,
    });

  expect(await duplicate({})).toEqual(notice);
  expect(await duplicate({ offenceCode: 'V1' })).toBeUndefined();
  expect(await duplicate({ occurredAt: '2020-01-01T09:00:00.000+10:00' })).toBeUndefined();
  services.viewer.set(testUser('supervisor'));
  await services.notices.withdraw(notice.id, 'The plate was misread');
  expect(await duplicate({})).toBeUndefined();
});

test('only a close and recent notice lends its street', async () => {
  const { device, services } = await afterAnOverstay();
  expect(await services.history.streetNear({ ...HERE, latitude: -37.8002 })).toBe('High Street');
  expect(await services.history.streetNear({ ...HERE, latitude: -37.801 })).toBe('');
  device.clock.advance(8 * DAY_MS);
  expect(await services.history.streetNear(HERE)).toBe('');
});
