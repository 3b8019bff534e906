import { personRules, stateOf, vehicleRules, type NoticePage } from '@field-notices/domain';
import { describe, expect, test, vi } from 'vitest';
import { THIS_COMMIT } from '../../src/database/commitOrder';
import { councilsOnOneDatabase, outcomeOf, type Officer } from '../support/createCouncil';
import { postgresUrl } from '../support/openTestDatabase';
import { get, putEvent, putEvidence, withdraw } from '../support/requests';
import { photoBy, printedBy, stampNow } from '../support/samples';

const newCouncil = councilsOnOneDatabase();
const idsOf = ({ records }: Pick<NoticePage, 'records'>) => records.map(({ notice }) => notice.id);

describe('the list', () => {
  test('pages newest first, skipping and repeating nothing that shares a time', async () => {
    const ranger = await (await newCouncil()).signIn();
    const [earlier, later] = [stampNow(-60_000), stampNow()];
    const issued = [];
    for (const issuedAt of [later, earlier, later, later, earlier])
      issued.push(await ranger.issue({ issuedAt }));

    const seen = [];
    for (let page = { cursor: '', hasMore: true } as NoticePage; page.hasMore;) {
      page = await ranger.list({ limit: '2', before: page.cursor });
      seen.push(...page.records.map(({ notice }) => notice));
    }

    expect(seen.map(({ issuedAt }) => issuedAt)).toEqual([later, later, later, earlier, earlier]);
    expect(new Set(seen)).toEqual(new Set(issued));
  });

  test('searches by number, plate and name, and filters by status', async () => {
    const supervisor = await (await newCouncil()).signIn({ role: 'supervisor' });
    const car = await supervisor.issue({ subject: { ...vehicleRules.blank, rego: 'XO1234' } });
    const subject = { ...personRules.blank, fullName: "Zoë O'Brien-Nguyễn", dob: null };
    const person = await supervisor.issue({ category: 'person', subject });
    await supervisor.send(withdraw(car));

    const cases = [
      [{ search: 'kc0000002' }, [person.id]],
      [{ search: 'x0 12' }, [car.id]],
      [{ search: 'nguyen zoe' }, [person.id]],
      [{ search: 'obrien' }, [person.id]],
      [{ search: "zoe' | !x:* \\" }, []],
      [{ search: 'ﷺ'.repeat(200) }, []],
      [{ status: 'withdrawn' }, [car.id]],
      [{ status: 'issued', search: 'KC' }, [person.id]],
    ] as const;
    for (const [query, ids] of cases) expect(idsOf(await supervisor.list(query))).toEqual(ids);
  });

  test("gives the time of syncing in the notice's own zone", async () => {
    const ranger = await (await newCouncil()).signIn();
    await ranger.issue({ issuedAt: '2020-01-01T09:00:00.000-03:30' });
    const { records, serverTime } = await ranger.list();
    const { at } = records[0].events[2];
    expect(at).toMatch(/-03:30$/);
    expect(Math.abs(Date.parse(at) - Date.parse(serverTime))).toBeLessThan(10 * 60_000);
  });

  test.each([
    get('/infringements', { limit: '201' }),
    get('/infringements', { before: 'nonsense\u0000' }),
    get('/infringements/changes', { since: 'nonsense' }),
  ])('refuses $url', async (request) => {
    const ranger = await (await newCouncil()).signIn();
    expect(outcomeOf(await ranger.send(request))).toBe('400 invalid');
  });
});

describe('the feed of changes', () => {
  /** Any open transaction on the cluster holds the feed back, so `next` waits for what it expects. */
  async function follow(officer: Officer) {
    const read = (query: Record<string, string>) =>
      officer.list({ limit: '1', ...query }, '/infringements/changes');
    let { cursor } = await read({});
    async function poll() {
      const records = [];
      for (let hasMore = true; hasMore;) {
        const page = await read({ since: cursor });
        records.push(...page.records);
        ({ cursor, hasMore } = page);
      }
      return records;
    }
    async function next(count: number) {
      const records: NoticePage['records'] = [];
      await vi.waitUntil(async () => records.push(...(await poll())) >= count, { timeout: 60_000 });
      return records;
    }
    return { poll, next };
  }

  test('a ranger learns of each change to their own notices, and of nobody else’s', async () => {
    const council = await newCouncil();
    const [ranger, supervisor] = [
      await council.signIn(),
      await council.signIn({ role: 'supervisor' }),
    ];
    const [own, everyone] = [await follow(ranger), await follow(supervisor)];
    const outsider = await follow(await (await newCouncil()).signIn({ role: 'supervisor' }));
    const [other, notice] = [await supervisor.issue(), await ranger.issue()];
    expect(idsOf({ records: await everyone.next(2) })).toEqual([other.id, notice.id]);
    expect(idsOf({ records: await own.next(1) })).toEqual([notice.id]);

    await supervisor.send(putEvidence(photoBy(supervisor, notice)));
    expect((await own.next(1))[0].evidence).toHaveLength(1);
    await supervisor.send(putEvent(printedBy(supervisor, notice)));
    expect(stateOf((await own.next(1))[0].events).printedAt).not.toBeNull();
    await supervisor.send(withdraw(notice));
    expect(stateOf((await own.next(1))[0].events).status).toBe('withdrawn');

    expect([await own.poll(), await outsider.poll()]).toEqual([[], []]);
  });

  test.runIf(postgresUrl)('a change that commits after a later one is not skipped', async () => {
    const council = await newCouncil();
    const ranger = await council.signIn();
    const feed = await follow(ranger);
    const slow = await ranger.issue();
    await feed.next(1);

    const quick = await council.database.transaction(async (transaction) => {
      await transaction.query(
        `update notice_changes set changed_in = ${THIS_COMMIT} where notice_id = $1`,
        [slow.id],
      );
      const notice = await ranger.issue();
      expect(await feed.poll()).toEqual([]);
      return notice;
    });

    expect(idsOf({ records: await feed.next(2) })).toEqual([slow.id, quick.id]);
  });
});
