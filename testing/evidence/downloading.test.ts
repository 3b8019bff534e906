import { expect, test, vi } from 'vitest';
import { createEvidenceServices } from '@/services/evidence/createEvidenceServices';
import { DamagedDownload } from '@/services/evidence/createEvidenceViewer';
import { evidenceOf, evidencePath, insertEvidence } from '@/services/evidence/evidenceRows';
import { insertNotice } from '@/services/notices/noticeRows';
import { issueTestNotice } from '../recording/issueTestNotice';
import { readyPhone, testUser } from '../recording/readyPhone';
import { pathsOn } from './evidencePhone';

/** A supervisor's phone that holds the record of a ranger's notice, and not yet its photo. */
async function supervisorPhone() {
  const ranger = await readyPhone();
  const notice = await issueTestNotice(ranger.device, ranger.services);
  const [photo] = await evidenceOf(ranger.services.database, notice.id);
  const bytes = await ranger.services.files.read(evidencePath(photo));

  const { device, services } = await readyPhone();
  services.viewer.set(testUser('supervisor'));
  await services.database.write([], async (sql) => {
    await insertNotice(sql, notice, 'server');
    await insertEvidence(sql, photo);
  });
  const download = vi.fn(async () => bytes);
  const api = { downloadEvidence: download };
  const { evidence } = await createEvidenceServices(services, device.evidence, { api });
  async function dropCopy() {
    await services.database.write(['notices'], async (sql) => {
      await sql.run('DELETE FROM notices');
      await sql.run('DELETE FROM evidence');
    });
    await evidence.idle();
  }
  return { device, services, evidence, photo, bytes, download, dropCopy };
}

test('a photo is downloaded once, kept for offline, and dropped with its notice', async () => {
  const { device, evidence, photo, bytes, download, dropCopy } = await supervisorPhone();
  await Promise.all([evidence.open(photo, 'thumbnail'), evidence.open(photo, 'full')]);
  const { uri } = await evidence.open(photo, 'full');
  expect(await device.disk.files.load(uri)).toEqual(bytes);
  expect(download).toHaveBeenCalledTimes(1);
  expect(pathsOn(device)).toHaveLength(2);

  await dropCopy();
  expect(pathsOn(device)).toEqual([]);
});

test('bytes that do not match the record are not kept, and the next try can succeed', async () => {
  const { device, evidence, photo, bytes, download } = await supervisorPhone();
  download.mockResolvedValueOnce(bytes.slice(0, -1));
  await expect(evidence.open(photo, 'full')).rejects.toBeInstanceOf(DamagedDownload);
  expect(pathsOn(device)).toEqual([]);
  await evidence.open(photo, 'full');
  expect(pathsOn(device)).toEqual([evidencePath(photo)]);
});

test('a download that arrives after its notice was dropped leaves no file', async () => {
  const { device, evidence, photo, bytes, download, dropCopy } = await supervisorPhone();
  download.mockImplementationOnce(() => dropCopy().then(() => bytes));
  await expect(evidence.open(photo, 'full')).rejects.toMatchObject({ code: 'notFound' });
  expect(pathsOn(device)).toEqual([]);
});

test("a ranger who uses the phone next cannot open a colleague's photo", async () => {
  const { services, evidence, photo } = await supervisorPhone();
  await evidence.open(photo, 'full');
  services.viewer.set(testUser());
  await expect(evidence.open(photo, 'full')).rejects.toMatchObject({ code: 'notFound' });
});
