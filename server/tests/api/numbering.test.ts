import { LAST_SERIAL } from '@field-notices/domain';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { saveOrganisation } from '../../src/reference/organisations';
import { councilsOnOneDatabase, outcomeOf } from '../support/createCouncil';
import { createTestApi } from '../support/createTestApi';
import { askForBlock } from '../support/requests';

const newCouncil = councilsOnOneDatabase();

test('Field failure 18: one ranger on two phones gets separate blocks of 50', async () => {
  const council = await newCouncil();
  const first = await council.signIn();
  const second = await council.signIn({ user: first.user });
  expect([first.block, second.block]).toMatchObject([
    { prefix: 'KC', start: 1, end: 50, deviceId: first.deviceId },
    { prefix: 'KC', start: 51, end: 100, deviceId: second.deviceId },
  ]);
});

test('a repeated request burns no block, even at once or after the prefix changes', async () => {
  const council = await newCouncil();
  const ranger = await council.signIn();
  const request = askForBlock(ranger.deviceId);
  const replies = await Promise.all([1, 2, 3].map(() => ranger.send(request)));
  await saveOrganisation(council.database, council.orgId, { name: 'Renamed', prefix: 'RN' });
  replies.push(await ranger.send(request));

  for (const reply of replies)
    expect(reply.json().block).toMatchObject({ prefix: 'KC', start: 51 });
  expect((await ranger.send(askForBlock(ranger.deviceId))).json().block).toMatchObject({
    prefix: 'RN',
    start: 101,
  });
});

test("another device's request id never gives away its block", async () => {
  const council = await newCouncil();
  const [first, second] = [await council.signIn(), await council.signIn()];
  expect(outcomeOf(await second.send(askForBlock(second.deviceId, first.block.id)))).toBe(
    '409 conflict',
  );
});

test('the last block stops at seven digits, and numbers never wrap round', async () => {
  const { database, orgId, signIn } = await newCouncil();
  const ranger = await signIn();
  await database.query('update number_counters set last_serial = $2 where org_id = $1', [
    orgId,
    LAST_SERIAL - 9,
  ]);
  const ask = () => ranger.send(askForBlock(ranger.deviceId));
  expect((await ask()).json().block).toMatchObject({ start: LAST_SERIAL - 8, end: LAST_SERIAL });
  expect(outcomeOf(await ask())).toBe('409 numbersExhausted');
});

test('a council that has not imported its organisation is told so', async () => {
  const api = await createTestApi({ database: (await newCouncil()).database });
  onTestFinished(api.close);
  const { call, deviceId } = await api.signIn();
  expect(
    outcomeOf(await call('POST', '/number-blocks', { requestId: randomUUID(), deviceId })),
  ).toBe('409 notSetUp');
});
