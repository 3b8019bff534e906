import { expect, test } from 'vitest';
import { councilsOnOneDatabase, outcomeOf, type Officer } from '../support/createCouncil';
import {
  askForBlock,
  get,
  getEvidence,
  json,
  putEvent,
  putEvidence,
  putNotice,
  withdraw,
  type ApiRequest,
} from '../support/requests';
import { photoBy, printedBy } from '../support/samples';

const newCouncil = councilsOnOneDatabase();

async function setScene() {
  const [council, otherCouncil] = [await newCouncil(), await newCouncil()];
  const author = await council.signIn();
  const notice = await author.issue();
  const photo = photoBy(author, notice);
  await author.send(putEvidence(photo));
  const callers = {
    author,
    anotherRanger: await council.signIn(),
    supervisor: await council.signIn({ role: 'supervisor' }),
    /** A supervisor, through their own council's API on the same database. */
    anotherCouncil: await otherCouncil.signIn({ role: 'supervisor' }),
  };
  return { council, author, notice, photo, callers };
}
type Scene = Awaited<ReturnType<typeof setScene>>;

const [OK, OUT, NO, ABSENT] = ['200', '401 unauthenticated', '403 forbidden', '404 notFound'];
const NOTICE = '/infringements/{id}';
const EVIDENCE = `${NOTICE}/evidence/{evidenceId}`;

/** Route, what is tried, the request, and the answers to the four callers in the order above. */
const TABLE: [string, string, (scene: Scene, me: Officer) => ApiRequest, string[]][] = [
  ['GET /reference', 'their own lists', () => get('/reference'), [OK, OK, OK, OK]],
  [
    'PUT /reference/{kind}',
    'an upload',
    () => json('PUT', '/reference/offences', {}),
    [OUT, OUT, OUT, OUT],
  ],
  [
    'POST /number-blocks',
    'their own device',
    (_, me) => askForBlock(me.deviceId),
    [OK, OK, OK, OK],
  ],
  [
    'POST /number-blocks',
    "the author's device",
    ({ author }) => askForBlock(author.deviceId),
    [OK, OUT, OUT, OUT],
  ],
  [
    `PUT ${NOTICE}`,
    "a notice in the author's name",
    ({ author }) => putNotice(author.write()),
    [OK, NO, NO, '403 otherOrganisation'],
  ],
  [
    `PUT ${NOTICE}`,
    "their own notice under the author's id",
    ({ notice }, me) => putNotice(me.write({ id: notice.id })),
    [OK, NO, NO, '409 conflict'],
  ],
  [
    `PUT ${NOTICE}/events/{eventId}`,
    'their own event',
    ({ notice }, me) => putEvent(printedBy(me, notice)),
    [OK, NO, OK, ABSENT],
  ],
  [
    `PUT ${NOTICE}/events/{eventId}`,
    "an event in the author's name",
    ({ notice, author }) => putEvent(printedBy(author, notice)),
    [OK, NO, NO, ABSENT],
  ],
  [
    `PUT ${EVIDENCE}`,
    'their own photo',
    ({ notice }, me) => putEvidence(photoBy(me, notice)),
    [OK, NO, OK, ABSENT],
  ],
  [
    `PUT ${EVIDENCE}`,
    "a photo in the author's name",
    ({ notice, author }) => putEvidence(photoBy(author, notice)),
    [OK, NO, NO, ABSENT],
  ],
  [
    `GET ${EVIDENCE}`,
    "the author's photo",
    ({ photo }) => getEvidence(photo),
    [OK, NO, OK, ABSENT],
  ],
  [
    `POST ${NOTICE}/withdraw`,
    "the author's notice",
    ({ notice }) => withdraw(notice),
    [NO, NO, OK, ABSENT],
  ],
  ['GET /infringements', 'their own list', () => get('/infringements'), [OK, OK, OK, OK]],
  [
    'GET /infringements/changes',
    'their own feed',
    () => get('/infringements/changes'),
    [OK, OK, OK, OK],
  ],
  [
    'POST /auth/sign-out',
    'their own session',
    () => json('POST', '/auth/sign-out', {}),
    [OK, OK, OK, OK],
  ],
];
const PUBLIC = ['GET /health', 'GET /openapi.json', 'GET /auth/config', 'POST /auth/session'];

test.each(TABLE)('%s: %s', async (route, _what, requestOf, expected) => {
  const scene = await setScene();
  const { council, author, callers } = scene;
  const request = requestOf(scene, author);
  const strangers = [undefined, 'made-up', callers.anotherCouncil.token];
  if (route !== 'PUT /reference/{kind}') strangers.push(council.backOfficeKey);
  for (const token of strangers) {
    const headers = { ...request.headers, ...(token && { authorization: `Bearer ${token}` }) };
    expect(outcomeOf(await council.app.inject({ ...request, headers }))).toBe(OUT);
  }

  const outcomes = [];
  for (const me of Object.values(callers)) {
    const before = (await council.queued()).length;
    outcomes.push(outcomeOf(await me.send(requestOf(scene, me))));
    if (outcomes.at(-1) !== OK) expect(await council.queued()).toHaveLength(before);
  }
  expect(outcomes).toEqual(expected);
});

test('the table covers every route, and none of them deletes', async () => {
  const { paths } = (await (await newCouncil()).callAsNobody('GET', '/openapi.json')).json();
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods as object).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(new Set(routes)).toEqual(new Set([...PUBLIC, ...TABLE.map(([route]) => route)]));
  expect(routes.filter((route) => !/^(GET|PUT|POST) /.test(route))).toEqual([]);
});

test('only the author and a supervisor find the notice in a list or a search', async () => {
  const { callers } = await setScene();
  for (const query of [{}, { search: 'ABC123' }]) {
    const pages = await Promise.all(Object.values(callers).map((me) => me.list(query)));
    expect(pages.map(({ records }) => records.length)).toEqual([1, 0, 1, 0]);
  }
});

test('the database refuses to change, delete or truncate a record', async () => {
  const { database } = (await setScene()).council;
  for (const table of ['notices', 'events', 'evidence', 'conflicts', 'number_blocks']) {
    for (const statement of [
      `update ${table} set id = id`,
      `delete from ${table}`,
      `truncate ${table} cascade`,
    ]) {
      await expect(database.query(statement)).rejects.toThrow('permanent record');
    }
  }
  for (const table of ['users', 'sessions', 'number_counters', 'server_state']) {
    await expect(database.query(`delete from ${table}`)).rejects.toThrow('permanent record');
  }
  const withTriggersOff = database.transaction(async (transaction) => {
    await transaction.query('set local session_replication_role = replica');
    await transaction.query('delete from evidence');
  });
  await expect(withTriggersOff).rejects.toThrow('permanent record');
});
