import {
  DAY_MS,
  dateOf,
  epochOf,
  matterOf,
  metresBetween,
  streetOf,
  subjectIdentities,
  type DraftFields,
  type Notice,
  type Position,
} from '@field-notices/domain';
import type { Core } from '../createCore';
import { identityToken } from '../notices/noticeRows';
import { visibleTo } from '../session/viewer';

export interface EarlierNotice {
  notice: Notice;
  withdrawn: boolean;
}

/** What this ranger's last notices already know, most recent first. */
export interface Habits {
  state: string;
  streets: string[];
  signs: string[];
}

export interface History {
  habits(): Promise<Habits>;
  /** The street of a recent notice close to here. Blank if there is none. */
  streetNear(position: Position): Promise<string>;
  /** The latest notices for a draft's subject, among those that the viewer may see. */
  earlier(fields: DraftFields): Promise<EarlierNotice[]>;
}

const RECENT_NOTICES = 50;
const EARLIER_NOTICES = 50;
const HABITS_OFFERED = 4;
const NEARBY_METRES = 40;
const NEARBY_DAYS = 7;

const latestDistinct = (values: string[]): string[] =>
  [...new Set(values.filter(Boolean))].slice(0, HABITS_OFFERED);

/** A notice that still stands for this offence on this draft's day. */
export const duplicateAmong = (earlier: EarlierNotice[], fields: DraftFields): Notice | undefined =>
  earlier.find(
    ({ notice, withdrawn }) =>
      !withdrawn &&
      notice.offenceCode === fields.offenceCode &&
      dateOf(notice.occurredAt) === dateOf(fields.occurredAt),
  )?.notice;

export function createHistory({ database, viewer, clock }: Core): History {
  async function recent(): Promise<Notice[]> {
    const rows = await database.all<{ snapshot: string }>(
      'SELECT snapshot FROM notices WHERE issued_by = ? ORDER BY issued_ms DESC LIMIT ?',
      viewer.user().id,
      RECENT_NOTICES,
    );
    return rows.map(({ snapshot }) => JSON.parse(snapshot) as Notice);
  }

  return {
    async habits() {
      const notices = await recent();
      const vehicles = notices.flatMap((each) =>
        each.category === 'vehicle' ? [each.subject] : [],
      );
      return {
        state: vehicles.find(({ state }) => state)?.state ?? '',
        streets: latestDistinct(notices.map(({ address }) => streetOf(address))),
        signs: latestDistinct(vehicles.map(({ restriction }) => restriction)),
      };
    },

    async streetNear(position) {
      const since = epochOf(clock.now()) - NEARBY_DAYS * DAY_MS;
      const [nearest] = (await recent())
        .filter(({ address, issuedAt }) => address && epochOf(issuedAt) > since)
        .filter(({ accuracyMetres }) => (accuracyMetres ?? 0) <= NEARBY_METRES)
        .map((notice) => ({ notice, metres: metresBetween(position, notice) }))
        .filter(({ metres }) => metres <= NEARBY_METRES)
        .sort((a, b) => a.metres - b.metres);
      return streetOf(nearest?.notice.address ?? '');
    },

    async earlier(fields) {
      const [visible, viewerParam] = visibleTo(viewer.user());
      // CROSS JOIN makes SQLite start from the few tokens, and not from all of a ranger's notices.
      const rows = await database.all<{ snapshot: string; withdrawn: number }>(
        `SELECT snapshot,
           EXISTS (SELECT 1 FROM events WHERE notice_id = notices.id AND action = 'withdrawn') AS withdrawn
         FROM (SELECT DISTINCT notice_seq FROM notice_tokens WHERE token IN (SELECT value FROM json_each(?)))
         CROSS JOIN notices ON notices.seq = notice_seq
         WHERE ${visible} ORDER BY issued_ms DESC LIMIT ?`,
        JSON.stringify(subjectIdentities(matterOf(fields)).map(identityToken)),
        viewerParam,
        EARLIER_NOTICES,
      );
      return rows.map(({ snapshot, withdrawn }) => ({
        notice: JSON.parse(snapshot) as Notice,
        withdrawn: withdrawn === 1,
      }));
    },
  };
}
