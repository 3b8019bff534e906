import {
  MINUTE_MS,
  epochOf,
  toStamp,
  type Notice,
  type Reply,
  type Stamp,
} from '@field-notices/domain';
import type { Queries } from '../database/Database';

export const utcStamp = (date: Date): Stamp => toStamp(date.getTime(), 0);

/** A moment in the zone where a notice was issued, so that its history reads in one local time. */
export function stampBeside({ issuedAt }: Notice, date: Date): Stamp {
  const offsetMs = Date.parse(`${issuedAt.slice(0, -6)}Z`) - epochOf(issuedAt);
  return toStamp(date.getTime(), offsetMs / MINUTE_MS);
}

/** What every JSON success starts with. */
export const envelopeOf = ({ epoch }: { epoch: string }): Reply => ({
  epoch,
  serverTime: utcStamp(new Date()),
});

export async function readEpoch(database: Queries): Promise<{ epoch: string }> {
  const [state] = await database.query<{ epoch: string }>('select epoch from server_state');
  if (!state) throw new Error('The server_state table is empty');
  return state;
}
