import type { Database } from '../../database/Database';
import { findOrganisation, saveOrganisation } from '../organisations';
import { replaceList } from '../replaceList';
import type { ImportKind, ImportOptions } from './importOptions';
import type { ImportReport } from './importReport';
import { readList } from './readList';
import { readSettings } from './readSettings';

export interface ImportRequest {
  kind: ImportKind;
  path: string;
  options: ImportOptions;
}

/** Loads a file, all or nothing. `report` grows as it goes, for a caller that shows progress. */
export async function importFile(
  database: Database,
  orgId: string,
  { kind, path, options }: ImportRequest,
  report: ImportReport,
): Promise<void> {
  if (kind === 'organisation') {
    const settings = await readSettings(path, options, report);
    // No file can take the SAMPLE mark off the demo's notices.
    const sample = (await findOrganisation(database, orgId))?.sample;
    await saveOrganisation(database, orgId, { ...settings, sample });
  } else {
    const batches = readList(kind, path, options, report);
    report.changes = await replaceList(database, orgId, kind, batches, options);
  }
}
