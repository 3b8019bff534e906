import { v5 as derivedUuid } from 'uuid';
import { z } from 'zod';
import { proseText } from '../fields';
import { cleanText } from '../text';
import { stampSchema, type Stamp } from '../time';
import { officerSchema } from '../user';
import type { Notice } from './snapshot';

export const MIN_WITHDRAW_REASON = 10;
export const withdrawReasonSchema = proseText
  .overwrite(cleanText)
  .refine((reason) => [...reason].length >= MIN_WITHDRAW_REASON, {
    error: `Give a reason of at least ${MIN_WITHDRAW_REASON} characters`,
  });

export const SERVICE_METHODS = ['attached', 'handed', 'leftAtPremises'] as const;
export const POSTING_REASONS = ['droveOff', 'unsafe', 'other'] as const;

/** How a notice reached its recipient, or why it must be posted. */
export const serviceSchema = z.discriminatedUnion('method', [
  z.object({ method: z.enum(SERVICE_METHODS) }),
  z.object({ method: z.literal('post'), reason: z.enum(POSTING_REASONS), note: proseText }),
]);
export type Service = z.infer<typeof serviceSchema>;

const event = z.object({
  id: z.uuid(),
  infringementId: z.uuid(),
  userId: z.uuid(),
  officer: officerSchema,
  at: stampSchema,
});
const printed = event.extend({ action: z.literal('printed') });
const served = event.extend({ action: z.literal('served'), service: serviceSchema });
const evidenceAdded = event.extend({ action: z.literal('evidenceAdded'), evidenceId: z.uuid() });

export const withdrawalSchema = event.extend({
  action: z.literal('withdrawn'),
  reason: withdrawReasonSchema,
});
export type Withdrawal = z.infer<typeof withdrawalSchema>;

/** The events that a phone sends by their own ids. */
export const fieldEventSchema = z.discriminatedUnion('action', [printed, served, evidenceAdded]);
export type FieldEvent = z.infer<typeof fieldEventSchema>;

export const auditEventSchema = z.discriminatedUnion('action', [
  event.extend({ action: z.enum(['created', 'issued', 'synced']) }),
  printed,
  served,
  evidenceAdded,
  withdrawalSchema,
]);
export type AuditEvent = z.infer<typeof auditEventSchema>;

/** These happen once to a notice, so phone and server derive the same event and none is sent. */
export const milestoneEvent = (
  notice: Notice,
  action: 'created' | 'issued' | 'synced',
  at: Stamp,
): AuditEvent => ({
  id: derivedUuid(action, notice.id),
  infringementId: notice.id,
  userId: notice.issuedBy,
  officer: notice.officer,
  at,
  action,
});

export const openingEvents = (notice: Notice): AuditEvent[] => [
  milestoneEvent(notice, 'created', notice.createdAt),
  milestoneEvent(notice, 'issued', notice.issuedAt),
];

export const backOfficeIdFor = (noticeId: string): string => derivedUuid('back-office', noticeId);

export interface NoticeState {
  status: 'issued' | 'withdrawn';
  withdrawal: Withdrawal | null;
  printedAt: Stamp | null;
  service: Service | null;
}

/** What follows from a notice's events, given in the order recorded. The first of each kind stands. */
export function stateOf(events: AuditEvent[]): NoticeState {
  const withdrawal = events.find((each) => each.action === 'withdrawn') ?? null;
  return {
    status: withdrawal ? 'withdrawn' : 'issued',
    withdrawal,
    printedAt: events.find((each) => each.action === 'printed')?.at ?? null,
    service: events.find((each) => each.action === 'served')?.service ?? null,
  };
}

export type SyncState = 'local' | 'pending' | 'synced' | 'failed';
