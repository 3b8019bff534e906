import { randomUUID } from 'node:crypto';
import { TEXT_LIMITS, cleanText } from '@field-notices/domain';
import type { Queries } from '../database/Database';
import type { BackOfficeMessage } from './messages';

export const MAX_BATCH = 200;
export const LEASE_SECONDS = 15;

export interface Delivery {
  sequence: number;
  message: BackOfficeMessage;
  /** How many messages were due, this batch's included, counted up to `MAX_BATCH`. */
  due: number;
}

export interface DeliveryQueue {
  /** Takes or renews this process's turn to push. False if another has it, or nothing waits. */
  lease(): Promise<boolean>;
  release(): Promise<void>;
  /** The oldest messages, and only the first about each notice, so that none can overtake. */
  nextBatch(): Promise<Delivery[]>;
  /** Drops what was accepted. What was refused waits 30 s, doubling up to 30 min. */
  settle(batch: Delivery[], refusals: Map<string, string>): Promise<void>;
  noteOutage(reason: string | null): Promise<void>;
}

export function deliveryQueue(database: Queries, orgId: string): DeliveryQueue {
  const holder = randomUUID();
  return {
    async lease() {
      const held = await database.query(
        `insert into delivery_leases as lease (org_id, holder, expires_at)
         select $1::uuid, $2, now() + make_interval(secs => $3)
         where exists (select from deliveries where org_id = $1)
         on conflict (org_id) do update set holder = $2, expires_at = excluded.expires_at
         where lease.holder = $2 or lease.expires_at <= now()
         returning 1`,
        [orgId, holder, LEASE_SECONDS],
      );
      return held.length > 0;
    },
    async release() {
      await database.query('update delivery_leases set expires_at = now() where holder = $1', [
        holder,
      ]);
    },
    nextBatch: () =>
      database.query<Delivery>(
        `with due as (
           select sequence, notice_id from deliveries
           where org_id = $1 and (retry_at is null or retry_at <= now())
             and notice_id not in (
               select notice_id from deliveries where retry_at > now() and holds_notice)
           order by sequence limit $2)
         select sequence, message, (select count(*) from due) as due from deliveries
         where sequence = any (array(select min(sequence) from due group by notice_id))
         order by sequence`,
        [orgId, MAX_BATCH],
      ),
    async settle(batch, refusals) {
      const accepted = batch.filter(({ message }) => !refusals.has(message.id));
      await database.query('delete from deliveries where sequence = any ($1::bigint[])', [
        accepted.map(({ sequence }) => sequence),
      ]);
      for (const { sequence, message } of batch) {
        const reason = refusals.get(message.id);
        if (reason === undefined) continue;
        await database.query(
          `update deliveries set refusals = refusals + 1, last_error = $2, holds_notice = $3,
             retry_at = now() + make_interval(secs => least(30 * 2 ^ least(refusals, 6), 1800))
           where sequence = $1`,
          [sequence, cleanText(reason.slice(0, TEXT_LIMITS.address)), message.type !== 'evidence'],
        );
      }
    },
    async noteOutage(reason) {
      await database.query(
        `update delivery_leases set last_error = $2
         where org_id = $1 and last_error is distinct from $2`,
        [orgId, reason],
      );
    },
  };
}
