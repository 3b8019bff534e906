import type { AuditEvent, Evidence, Notice } from '@field-notices/domain';

/** A doubt that the server has about something it stored anyway. */
export interface Flag {
  code: string;
  detail: string;
}

/** What the back office is told. `id` is the same on every try, so a repeat can be dropped. */
export type BackOfficeMessage = { id: string; noticeId: string; flags: Flag[] } & (
  | { type: 'notice'; backOfficeId: string; notice: Notice }
  /** A different body that arrived under a known notice's id. The first one stands. */
  | { type: 'conflict'; notice: Notice }
  | { type: 'event'; event: AuditEvent }
  | { type: 'evidence'; evidence: Evidence }
);
