import { authConfigSchema, sessionReplySchema } from '@field-notices/domain';
import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import type { ApiOptions } from '../../src/api/buildApi';
import { authorise, signInOverHttp } from '../../src/demo/directory/signInOverHttp';
import { startDirectory } from '../../src/demo/directory/startDirectory';
import { userIdFor } from '../../src/sign-in/ids';
import { sessions } from '../../src/sign-in/tables';
import { councilsOnOneDatabase, outcomeOf } from '../support/createCouncil';
import { newSigningKey, startScriptedDirectory } from '../support/startScriptedDirectory';

const newCouncil = councilsOnOneDatabase();

async function withScriptedDirectory(
  options: Partial<ApiOptions> = {},
  officerNumberClaim?: string,
) {
  const directory = await startScriptedDirectory();
  onTestFinished(directory.close);
  const council = await newCouncil({ ...options, directory: { ...directory, officerNumberClaim } });
  const post = (body: object) => council.callAsNobody('POST', '/auth/session', body);
  const signIn = async (claims?: Record<string, unknown>) => post(await directory.approve(claims));
  const listWith = (token: string) =>
    council.app.inject({ url: '/infringements', headers: { authorization: `Bearer ${token}` } });
  return { council, directory, post, signIn, listWith };
}

describe('with a real OpenID provider', () => {
  async function withProvider() {
    const directory = await startDirectory(randomUUID());
    onTestFinished(directory.close);
    const council = await newCouncil({ directory });
    const config = authConfigSchema.parse(
      (await council.callAsNobody('GET', '/auth/config')).json(),
    );
    const approve = async (account: string) => ({
      ...(await authorise(config, account)),
      deviceId: randomUUID(),
    });
    const post = (body: object) => council.callAsNobody('POST', '/auth/session', body);
    return { council, approve, post };
  }

  test('app roles become ranger and supervisor, and the tenant the organisation', async () => {
    const { council } = await withProvider();
    const address = await council.listen();
    const ranger = await signInOverHttp(address, 'ranger');
    const supervisor = await signInOverHttp(address, 'supervisor');
    expect(ranger.user).toMatchObject({
      role: 'ranger',
      officerNumber: 'R1042',
      orgId: council.orgId,
    });
    expect(supervisor.user.role).toBe('supervisor');
    expect((Date.parse(ranger.expiresAt) - Date.parse(ranger.serverTime)) / 3_600_000).toBeCloseTo(
      12,
      1,
    );
  });

  test('Acceptance 11: an account with no role is told that it is not enabled', async () => {
    const { approve, post } = await withProvider();
    const reply = await post(await approve('noRole'));
    expect(reply.statusCode).toBe(403);
    expect(reply.json().message).toBe('Your account is not enabled for infringements');
  });

  test('a replayed code, a wrong verifier and a refused sign-in each fail', async () => {
    const { approve, post } = await withProvider();
    const used = await approve('ranger');
    expect(outcomeOf(await post(used))).toBe('200');
    const bodies = [
      used,
      { ...(await approve('ranger')), codeVerifier: 'x'.repeat(43) },
      await approve('a stranger'),
    ];
    for (const body of bodies) expect(outcomeOf(await post(body))).toBe('400 signInFailed');
  });
});

describe('checking the ID token', () => {
  test.each([
    ['a wrong issuer', { iss: 'https://directory.invalid/v2.0' }, '400 signInFailed'],
    ['a wrong audience', { aud: randomUUID() }, '400 signInFailed'],
    ['a wrong nonce', { nonce: randomUUID() }, '400 signInFailed'],
    ['no nonce', { nonce: undefined }, '400 signInFailed'],
    ['an expired token', { iat: 1_700_000_000, exp: 1_700_003_600 }, '400 signInFailed'],
    ['no object id', { oid: undefined }, '400 signInFailed'],
    ['a wrong tenant', { tid: randomUUID() }, '403 otherOrganisation'],
    ['no tenant', { tid: undefined }, '403 otherOrganisation'],
    ['no role', { roles: undefined }, '403 notEnabled'],
    ['some other role', { roles: ['Librarian'] }, '403 notEnabled'],
    ['no officer number', { employeeId: ' ' }, '403 noOfficerNumber'],
    ['NUL and half an emoji in a long name', { name: `a\u0000\ud83d${'😀'.repeat(200)}` }, '200'],
  ])('%s', async (_fault, claims, outcome) => {
    const { signIn } = await withScriptedDirectory();
    expect(outcomeOf(await signIn(claims))).toBe(outcome);
  });

  test('a token signed by another key under the right key id is refused', async () => {
    const { directory, post } = await withScriptedDirectory();
    const other = { ...(await newSigningKey()), kid: directory.state.key.kid };
    expect(outcomeOf(await post(await directory.approve({}, other)))).toBe('400 signInFailed');
  });

  test('when keys rotate, the new one works at once and the old one stops', async () => {
    const { directory, post, signIn } = await withScriptedDirectory();
    expect(outcomeOf(await signIn())).toBe('200');
    const old = directory.state.key;
    directory.state.key = await newSigningKey();
    expect(outcomeOf(await signIn())).toBe('200');
    expect(outcomeOf(await post(await directory.approve({}, old)))).toBe('400 signInFailed');
  });

  test('the code is redeemed with no secret, and with the redirect URI as registered', async () => {
    const { directory, signIn } = await withScriptedDirectory();
    await signIn();
    expect(directory.state.lastRedemption).toEqual({
      grant_type: 'authorization_code',
      client_id: directory.clientId,
      code: expect.any(String),
      code_verifier: 'v'.repeat(43),
      redirect_uri: 'fieldnotices://auth/callback',
    });
  });

  test('the claim for the officer number is a setting, and both roles make a supervisor', async () => {
    const { signIn } = await withScriptedDirectory({}, 'badge');
    const reply = await signIn({ badge: 77, roles: ['Ranger', 'Supervisor'] });
    expect(reply.json().user).toMatchObject({ officerNumber: '77', role: 'supervisor' });
    expect((await signIn()).json().message).toContain('"badge"');
  });
});

describe('sessions', () => {
  test('a token is stored only as a hash, and stops working when it expires', async () => {
    const { council, signIn, listWith } = await withScriptedDirectory();
    const { token, user } = sessionReplySchema.parse((await signIn()).json());
    expect(JSON.stringify(await council.database.orm.select().from(sessions))).not.toContain(token);
    expect(outcomeOf(await listWith(token))).toBe('200');
    await council.database.query('update sessions set expires_at = now() where user_id = $1', [
      user.id,
    ]);
    expect(outcomeOf(await listWith(token))).toBe('401 unauthenticated');
  });

  test('losing the role ends the sessions on other devices, and the refusal says whose', async () => {
    const { directory, signIn, listWith } = await withScriptedDirectory();
    const oid = randomUUID();
    const [own, colleagues] = [(await signIn({ oid })).json(), (await signIn()).json()];
    expect((await signIn({ oid, roles: [] })).json().userId).toBe(
      userIdFor(directory.tenantId, oid),
    );
    expect(outcomeOf(await listWith(own.token))).toBe('401 unauthenticated');
    expect(outcomeOf(await listWith(colleagues.token))).toBe('200');
  });

  test('an installation belongs to one organisation', async () => {
    const { directory, post } = await withScriptedDirectory();
    const { deviceId } = await (await newCouncil()).signIn();
    expect(outcomeOf(await post({ ...(await directory.approve()), deviceId }))).toBe(
      '403 otherOrganisation',
    );
  });

  test('a browser may sign in only through a listed address', async () => {
    const { directory, post } = await withScriptedDirectory({
      redirectUris: ['https://notices.example/auth'],
    });
    const through = async (redirectUri: string) =>
      outcomeOf(await post({ ...(await directory.approve()), redirectUri }));
    expect(await through('https://notices.example/auth')).toBe('200');
    expect(await through('https://elsewhere.example/auth')).toBe('400 signInFailed');
  });

  test('an outage of the directory asks for a later try, and leaves sessions working', async () => {
    const { council, directory, signIn, listWith } = await withScriptedDirectory();
    directory.state.down = true;
    expect(outcomeOf(await council.callAsNobody('GET', '/auth/config'))).toBe('503 unavailable');
    directory.state.down = false;
    const { token } = (await signIn()).json();
    directory.state.down = true;
    expect(outcomeOf(await signIn())).toBe('503 unavailable');
    expect(outcomeOf(await listWith(token))).toBe('200');
  });

  test('too many sign-ins from one address are refused, while its phones keep syncing', async () => {
    const { signIn, listWith } = await withScriptedDirectory({ signInsPerMinute: 1 });
    const { token } = (await signIn()).json();
    const refused = await signIn();
    expect(outcomeOf(refused)).toBe('429 rateLimited');
    expect(refused.headers['retry-after']).toBeDefined();
    expect(outcomeOf(await listWith(token))).toBe('200');
  });

  test('a depot of 200 can sign in from one address in the same minute', async () => {
    const { signIn } = await withScriptedDirectory();
    const outcomes = new Set();
    for (let count = 0; count < 200; count++) outcomes.add(outcomeOf(await signIn()));
    expect([...outcomes]).toEqual(['200']);
  });
});
