import { mkdir, mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { FILE_EXTENSIONS, stateOf, type Evidence } from '@field-notices/domain';
import pMap from 'p-map';
import { MAX as LAST_UUID } from 'uuid';
import { readEpoch } from '../../api/envelope';
import { lastSettledCommit } from '../../database/commitOrder';
import { formatCursor, parseCursor } from '../../notices/cursor';
import { FILES_AT_ONCE, readEvidence } from '../readEvidence';
import { filesOf, walkNotices, type Archive, type HeldNotice } from '../walkNotices';
import { createCsvFile } from './createCsvFile';
import { CONFLICTS, EVENTS, EVIDENCE, NOTICES, type EvidenceRow } from './exportTables';

export interface ExportOptions {
  /** An earlier export's cursor. Only notices that have changed since are written. */
  since?: string;
  onProgress?: (notices: number) => void;
}

export interface ExportSummary {
  notices: number;
  files: number;
  /** Why each file that was left out could not be copied. */
  faults: string[];
}

async function copyFile(
  evidenceDir: string,
  folder: string,
  held: HeldNotice,
  item: Evidence,
): Promise<EvidenceRow> {
  const read = await readEvidence(evidenceDir, item);
  if ('fault' in read) return { ...held, item, fault: read.fault };
  const file = `evidence/${held.notice.noticeNumber}-${item.sha256}.${FILE_EXTENSIONS[item.mediaType]}`;
  await writeFile(join(folder, file), read.bytes);
  return { ...held, item, file };
}

async function writeBatch(
  archive: Archive,
  folder: string,
  { since, onProgress }: ExportOptions,
): Promise<ExportSummary> {
  const { epoch } = await readEpoch(archive.database);
  const last = since === undefined ? undefined : parseCursor(since);
  // Taken first, so that what changes during this export is in the next one.
  const rank = await lastSettledCommit(archive.database);
  await writeFile(join(folder, 'cursor.txt'), `${formatCursor({ epoch, rank, id: LAST_UUID })}\n`);
  await mkdir(join(folder, 'evidence'));
  const addNotices = await createCsvFile(join(folder, 'notices.csv'), NOTICES);
  const addEvents = await createCsvFile(join(folder, 'events.csv'), EVENTS);
  const addEvidence = await createCsvFile(join(folder, 'evidence.csv'), EVIDENCE);
  const addConflicts = await createCsvFile(join(folder, 'conflicts.csv'), CONFLICTS);

  const summary: ExportSummary = { notices: 0, files: 0, faults: [] };
  // A cursor from before a restore means nothing now, so everything is written again.
  for await (const page of walkNotices(archive, last?.epoch === epoch ? last.rank : undefined)) {
    const copies = await pMap(
      page.flatMap((held) => filesOf(held).map((item) => [held, item] as const)),
      ([held, item]) => copyFile(archive.evidenceDir, folder, held, item),
      { concurrency: FILES_AT_ONCE },
    );
    await addNotices(page.map((held) => ({ ...held, ...stateOf(held.events) })));
    await addEvents(page.flatMap((held) => held.events.map((event) => ({ ...held, event }))));
    await addEvidence(copies);
    await addConflicts(
      page.flatMap((held) => held.conflicts.map((conflict) => ({ ...held, conflict }))),
    );
    summary.notices += page.length;
    summary.files += copies.filter(({ file }) => file).length;
    summary.faults.push(...copies.flatMap(({ fault }) => fault ?? []));
    onProgress?.(summary.notices);
  }
  return summary;
}

/** Fills a new or empty folder. An export that fails leaves it empty. */
export async function exportNotices(
  archive: Archive,
  folder: string,
  options: ExportOptions = {},
): Promise<ExportSummary> {
  await mkdir(folder, { recursive: true });
  if ((await readdir(folder)).length > 0) {
    throw new Error(`${folder} is not empty. Give each export a new folder.`);
  }
  const partial = await mkdtemp(join(folder, '.partial-'));
  try {
    const summary = await writeBatch(archive, partial, options);
    // The cursor moves last: once it is there, the batch is whole.
    const names = (await readdir(partial)).filter((name) => name !== 'cursor.txt');
    for (const name of [...names, 'cursor.txt'])
      await rename(join(partial, name), join(folder, name));
    return summary;
  } finally {
    await rm(partial, { recursive: true });
  }
}
