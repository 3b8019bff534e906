import * as oidc from 'openid-client';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DEMO_ACCOUNTS } from '../../src/demo/directory/accounts';
import { authorise } from '../../src/demo/directory/signInOverHttp';
import { startDirectory } from '../../src/demo/directory/startDirectory';

let directory, client;
beforeAll(async () => {
  directory = await startDirectory();
  client = await oidc.discovery(new URL(directory.issuer), directory.clientId, {}, oidc.None(), {
    execute: [oidc.allowInsecureRequests],
  });
});
afterAll(() => directory.close());

const begin = (account) =>
  authorise(
    {
      authorizationEndpoint: client.serverMetadata().authorization_endpoint,
      clientId: directory.clientId,
      scopes: ['openid', 'profile'],
    },
    account,
  );

async function redeem({ callbackUrl, codeVerifier, nonce }) {
  const tokens = await oidc.authorizationCodeGrant(client, new URL(callbackUrl), {
    pkceCodeVerifier: codeVerifier,
    expectedNonce: nonce,
    expectedState: oidc.skipStateCheck,
  });
  return tokens.claims();
}

test('the ID token has the claims that Entra ID gives', async () => {
  expect(await redeem(await begin('ranger'))).toMatchObject({
    ...DEMO_ACCOUNTS.ranger,
    tid: directory.tenantId,
    aud: directory.clientId,
  });
});

test('a role that is taken away leaves no roles claim', async () => {
  directory.accounts.get('secondRanger').roles = [];
  expect(await redeem(await begin('secondRanger'))).not.toHaveProperty('roles');
});

test('a code works once, and only with its verifier', async () => {
  const request = await begin('supervisor');
  const refused = { error: 'invalid_grant' };
  const codeVerifier = oidc.randomPKCECodeVerifier();
  await expect(redeem({ ...request, codeVerifier })).rejects.toMatchObject(refused);
  await redeem(request);
  await expect(redeem(request)).rejects.toMatchObject(refused);
});

test('Cancel sends the person back with a refusal', async () => {
  const { callbackUrl } = await begin('');
  expect(new URL(callbackUrl).searchParams.get('error')).toBe('access_denied');
});

test('it redirects only to the app', async () => {
  const url = oidc.buildAuthorizationUrl(client, {
    redirect_uri: 'http://localhost.example.test/',
    scope: 'openid',
  });
  const response = await fetch(url, { redirect: 'manual', headers: { accept: 'text/html' } });
  expect(response.status).toBe(400);
  expect(await response.text()).toContain('redirect_uri did not match');
});
