import pMap from 'p-map';
import { FILES_AT_ONCE, readEvidence } from '../readEvidence';
import { filesOf, walkNotices, type Archive, type HeldNotice } from '../walkNotices';

export interface Finding {
  kind: 'damaged' | 'notUploaded' | 'flagged' | 'undelivered';
  noticeNumber: string;
  detail: string;
}

export interface Verdict {
  notices: number;
  files: number;
  counts: Record<Finding['kind'], number>;
  /** Absent if no server has ever pushed, as when a council takes only exports. */
  push?: { outage: string | null };
}

const finding = (kind: Finding['kind'], { notice }: HeldNotice, detail: string): Finding => ({
  kind,
  noticeNumber: notice.noticeNumber,
  detail,
});

/** Evidence that the notice or its events name, and that is still on a phone. */
function notUploaded(held: HeldNotice): Finding[] {
  const named = new Set([
    ...held.notice.evidence.map(({ id }) => id),
    ...held.events.flatMap((event) => (event.action === 'evidenceAdded' ? event.evidenceId : [])),
  ]);
  for (const { id } of held.evidence) named.delete(id);
  const { officerNumber } = held.notice.officer;
  return [...named].map((id) =>
    finding('notUploaded', held, `Evidence ${id} has not arrived (issued by ${officerNumber})`),
  );
}

async function damaged(evidenceDir: string, held: HeldNotice): Promise<Finding[]> {
  const found: Finding[] = [];
  for (const item of filesOf(held)) {
    const read = await readEvidence(evidenceDir, item);
    if ('fault' in read) found.push(finding('damaged', held, read.fault));
  }
  return found;
}

interface Waiting {
  noticeNumber: string;
  messages: number;
  since: Date;
  refusal: string | null;
}

async function undelivered({ database, orgId }: Archive): Promise<Finding[]> {
  const waiting = await database.query<Waiting>(
    `select notice_number as "noticeNumber", count(*) as messages, min(queued_at) as since,
       max(last_error) as refusal
     from deliveries join notices on notices.id = notice_id
     where deliveries.org_id = $1 group by notices.id order by min(sequence)`,
    [orgId],
  );
  return waiting.map(({ noticeNumber, messages, since, refusal }) => ({
    kind: 'undelivered',
    noticeNumber,
    detail: `${messages} waiting since ${since.toISOString()}${refusal ? `. Refused: ${refusal}` : ''}`,
  }));
}

/** Rehashes every evidence file, and reports each thing that needs a person as it is found. */
export async function verifyRecords(
  archive: Archive,
  onFinding: (found: Finding) => void,
  onProgress?: (notices: number) => void,
): Promise<Verdict> {
  const counts = { damaged: 0, notUploaded: 0, flagged: 0, undelivered: 0 };
  function report(found: Finding): void {
    counts[found.kind]++;
    onFinding(found);
  }
  const check = async (held: HeldNotice): Promise<Finding[]> => [
    ...(await damaged(archive.evidenceDir, held)),
    ...notUploaded(held),
    ...held.flags.map(({ code, detail }) => finding('flagged', held, `${code}: ${detail}`)),
  ];

  let [notices, files] = [0, 0];
  for await (const page of walkNotices(archive)) {
    (await pMap(page, check, { concurrency: FILES_AT_ONCE })).flat().forEach(report);
    notices += page.length;
    files += page.flatMap(filesOf).length;
    onProgress?.(notices);
  }

  const [push] = await archive.database.query<{ outage: string | null }>(
    'select last_error as outage from delivery_leases where org_id = $1',
    [archive.orgId],
  );
  if (push) (await undelivered(archive)).forEach(report);
  return { notices, files, counts, push };
}
