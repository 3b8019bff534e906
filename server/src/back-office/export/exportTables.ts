import {
  animalSubjectSchema,
  bpayReferenceOf,
  personSubjectSchema,
  rulesFor,
  stateOf,
  vehicleSubjectSchema,
  type AuditEvent,
  type Evidence,
  type Service,
} from '@field-notices/domain';
import type { Conflict, HeldNotice } from '../walkNotices';

export type Cell = string | number | boolean | null | undefined;

/** A CSV file's columns, each with how a row fills it. */
export type Table<Row> = Record<string, (row: Row) => Cell>;

export type NoticeRow = HeldNotice & ReturnType<typeof stateOf>;
export type EventRow = HeldNotice & { event: AuditEvent };
export type EvidenceRow = HeldNotice & { item: Evidence; file?: string; fault?: string };
export type ConflictRow = HeldNotice & { conflict: Conflict };

type CellKeys<Source> = { [Key in keyof Source]: Source[Key] extends Cell ? Key : never };

/** Columns that are an object's own fields, under the same names. */
const fields = <Row, Source>(
  sourceOf: (row: Row) => Source,
  names: CellKeys<Source>[keyof Source][],
): Table<Row> =>
  Object.fromEntries(names.map((name) => [name, (row) => sourceOf(row)[name] as Cell]));

const SUBJECT_SCHEMAS = {
  vehicle: vehicleSubjectSchema,
  person: personSubjectSchema,
  animal: animalSubjectSchema,
};

const subjectColumns: Table<NoticeRow> = Object.fromEntries(
  Object.entries(SUBJECT_SCHEMAS).flatMap(([category, schema]) =>
    Object.keys(schema.shape).map((name) => [
      `${category}.${name}`,
      ({ notice }: NoticeRow) =>
        notice.category === category ? (notice.subject as Record<string, Cell>)[name] : null,
    ]),
  ),
);

const serviceColumns = <Row>(serviceOf: (row: Row) => Service | null): Table<Row> => {
  const posting = (row: Row): Extract<Service, { method: 'post' }> | undefined => {
    const service = serviceOf(row);
    return service?.method === 'post' ? service : undefined;
  };
  return {
    serviceMethod: (row) => serviceOf(row)?.method,
    postingReason: (row) => posting(row)?.reason,
    postingNote: (row) => posting(row)?.note,
  };
};

const NOTICE_KEYS: Table<HeldNotice> = {
  noticeNumber: ({ notice }) => notice.noticeNumber,
  noticeId: ({ notice }) => notice.id,
};

const noticeOf = ({ notice }: NoticeRow): NoticeRow['notice'] => notice;

export const NOTICES: Table<NoticeRow> = {
  ...NOTICE_KEYS,
  backOfficeId: ({ backOfficeId }) => backOfficeId,
  status: ({ status }) => status,
  ...fields(noticeOf, ['category', 'offenceCode']),
  offenceDescription: ({ notice }) => notice.offence.description,
  legislationRef: ({ notice }) => notice.offence.legislationRef,
  ...fields(noticeOf, ['penaltyCents', 'dueDate', 'paymentReference']),
  bpayReference: ({ notice }) => bpayReferenceOf(notice.paymentReference),
  ...fields(noticeOf, ['occurredAt', 'issuedAt', 'address', 'latitude', 'longitude', 'notes']),
  officerNumber: ({ notice }) => notice.officer.officerNumber,
  officerName: ({ notice }) => notice.officer.displayName,
  addressedTo: ({ notice }) => rulesFor(notice.category).addressee(notice.subject).name,
  ...subjectColumns,
  printedAt: ({ printedAt }) => printedAt,
  ...serviceColumns(({ service }: NoticeRow) => service),
  withdrawnAt: ({ withdrawal }) => withdrawal?.at,
  withdrawnBy: ({ withdrawal }) => withdrawal?.officer.officerNumber,
  withdrawReason: ({ withdrawal }) => withdrawal?.reason,
  evidenceCount: ({ evidence }) => evidence.length,
  flags: ({ flags }) => [...new Set(flags.map(({ code }) => code))].join(' '),
  flagDetails: ({ flags }) => flags.map(({ detail }) => detail).join('. '),
};

export const EVENTS: Table<EventRow> = {
  ...NOTICE_KEYS,
  ...fields(({ event }: EventRow) => event, ['id', 'action', 'at']),
  officerNumber: ({ event }) => event.officer.officerNumber,
  ...serviceColumns(({ event }: EventRow) => (event.action === 'served' ? event.service : null)),
  withdrawReason: ({ event }) => (event.action === 'withdrawn' ? event.reason : null),
  evidenceId: ({ event }) => (event.action === 'evidenceAdded' ? event.evidenceId : null),
};

const itemOf = ({ item }: EvidenceRow): Evidence => item;

export const EVIDENCE: Table<EvidenceRow> = {
  ...NOTICE_KEYS,
  ...fields(itemOf, ['id', 'kind', 'label', 'mediaType', 'sha256', 'sizeBytes', 'durationSec']),
  ...fields(itemOf, ['capturedAt', 'addedAfterIssue', 'latitude', 'longitude']),
  officerNumber: ({ item }) => item.officer.officerNumber,
  file: ({ file }) => file,
  fault: ({ fault }) => fault,
};

export const CONFLICTS: Table<ConflictRow> = {
  ...NOTICE_KEYS,
  kind: ({ conflict }) => conflict.kind,
  body: ({ conflict }) => JSON.stringify(conflict.body),
};
