import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { Option } from 'commander';
import type { Archive } from '../back-office/walkNotices';
import { openDatabase } from '../database/openDatabase';
import { DEMO_TENANT_ID } from '../demo/directory/accounts';
import { openDemoFolder } from '../demo/openDemoFolder';
import { readOrganisation } from '../reference/organisations';
import {
  blaming,
  readSettings,
  serveSettingsSchema,
  storageSettingsSchema,
} from '../serve/settings';
import { orgIdFor } from '../sign-in/ids';

export const ARCHIVE_HELP =
  '\nIt reads DATABASE_URL, EVIDENCE_DIR and ENTRA_TENANT_ID, as serve does.';

export const demoOption = (): Option =>
  new Option('--demo <folder>', "read a stopped demo's data folder instead").argParser((path) =>
    resolve(path),
  );

const settingsSchema = storageSettingsSchema.extend({
  ENTRA_TENANT_ID: serveSettingsSchema.shape.ENTRA_TENANT_ID,
});

type OpenArchive = Archive & { close(): Promise<void> };

async function openCouncil(): Promise<OpenArchive> {
  const { DATABASE_URL, EVIDENCE_DIR, ENTRA_TENANT_ID } = readSettings(settingsSchema);
  if (!existsSync(EVIDENCE_DIR)) throw new Error(`EVIDENCE_DIR: ${EVIDENCE_DIR} does not exist`);
  const database = await openDatabase(DATABASE_URL).catch(blaming('DATABASE_URL'));
  const orgId = orgIdFor(ENTRA_TENANT_ID);
  return { database, evidenceDir: EVIDENCE_DIR, orgId, close: () => database.close() };
}

async function openDemo(folder: string): Promise<OpenArchive> {
  if (!existsSync(join(folder, 'database'))) throw new Error(`${folder} holds no demo's data`);
  return { ...(await openDemoFolder(folder)), orgId: orgIdFor(DEMO_TENANT_ID) };
}

/** Opens the records for a command that reads them all, and shows its progress on a terminal. */
export async function withArchive<Result>(
  demoFolder: string | undefined,
  work: (archive: Archive, onProgress: (notices: number) => void) => Promise<Result>,
): Promise<Result> {
  const archive = await (demoFolder ? openDemo(demoFolder) : openCouncil());
  try {
    // A mistyped tenant would otherwise look like a council with no notices and nothing wrong.
    await readOrganisation(archive.database, archive.orgId).catch(blaming('ENTRA_TENANT_ID'));
    return await work(archive, (notices) => {
      if (process.stderr.isTTY) process.stderr.write(`${notices} notices read\r`);
    });
  } finally {
    await archive.close();
  }
}
