import * as xlsx from '@e965/xlsx';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import {
  importOptionsSchema,
  type ImportKind,
  type ImportOptions,
} from '../../src/reference/import/importOptions';
import { emptyReport } from '../../src/reference/import/importReport';
import { readList } from '../../src/reference/import/readList';
import { readSettings } from '../../src/reference/import/readSettings';

export const fromRoot = (path: string) =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url));

/** Real councils' exports. Their licences are unconfirmed, so they are kept outside the project. */
export const realFile = (name: string) => fromRoot(`../shared/data/${name}`);
export const hasRealFiles = existsSync(realFile(''));

export async function scratchFile(content: string | Buffer) {
  const folder = await mkdtemp(join(tmpdir(), 'import-test-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const path = join(folder, 'list');
  await writeFile(path, content);
  return path;
}

/** Reads as the route and `--dry-run` do. */
export async function read(
  kind: ImportKind,
  content: string | Buffer,
  chosen: Partial<ImportOptions> = {},
) {
  const path = await scratchFile(content);
  const options = { ...importOptionsSchema.parse({}), ...chosen };
  const report = emptyReport();
  const records: Record<string, unknown>[] = [];
  if (kind === 'organisation') records.push(await readSettings(path, options, report));
  else
    for await (const batch of readList(kind, path, options, report)) records.push(...batch.records);
  return { records, ...report };
}

export function workbook(sheets: Record<string, unknown[][]>, props: xlsx.WBProps = {}): Buffer {
  const book = xlsx.utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    xlsx.utils.book_append_sheet(book, xlsx.utils.aoa_to_sheet(rows), name);
  }
  book.Workbook = { ...book.Workbook, ...props };
  return xlsx.write(book, { type: 'buffer', bookSST: true, compression: true });
}
