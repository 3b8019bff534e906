import { toStamp, type Reply, type Stamp } from '@field-notices/domain';
import type { Queries } from '../database/Database';

export const utcStamp = (date: Date): Stamp => toStamp(date.getTime(), 0);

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
