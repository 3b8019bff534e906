import { SignJWT, exportJWK, generateKeyPair, type JWTPayload } from 'jose';
import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { listenOnLoopback } from '../../src/demo/listenOnLoopback';

export const newSigningKey = async () => ({
  kid: randomUUID(),
  ...(await generateKeyPair('RS256')),
});

/** A directory at Entra ID's paths that signs any claims, for faults that a real one never makes. */
export async function startScriptedDirectory() {
  const { server, url, close } = await listenOnLoopback();
  const [tenantId, clientId] = [randomUUID(), randomUUID()];
  const issuer = `${url}/${tenantId}/v2.0`;
  const idTokens = new Map<string, string>();
  const state = { key: await newSigningKey(), down: false, lastRedemption: {} };

  async function answer(path: string, body: string) {
    if (path.endsWith('/openid-configuration')) {
      const endpoints = {
        authorization_endpoint: `${url}/authorize`,
        token_endpoint: `${url}/token`,
      };
      return { issuer, jwks_uri: `${url}/keys`, ...endpoints };
    }
    if (path === '/keys')
      return { keys: [{ ...(await exportJWK(state.key.publicKey)), kid: state.key.kid }] };
    const form = Object.fromEntries(new URLSearchParams(body));
    state.lastRedemption = form;
    return { token_type: 'Bearer', access_token: 'unused', id_token: idTokens.get(form.code) };
  }

  server.on('request', async (request, response) => {
    if (state.down) return void response.writeHead(503).end('<h1>Unavailable</h1>');
    const reply = await answer(request.url!, await text(request));
    response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
  });

  /** The body of `POST /auth/session`, whose code buys a ranger's token with these changes. */
  async function approve(changes: JWTPayload = {}, { kid, privateKey } = state.key) {
    const [code, nonce, now] = [randomUUID(), randomUUID(), Math.floor(Date.now() / 1000)];
    const standard = {
      iss: issuer,
      aud: clientId,
      sub: randomUUID(),
      iat: now,
      exp: now + 3600,
      nonce,
    };
    const person = {
      tid: tenantId,
      oid: randomUUID(),
      name: 'Test Ranger',
      employeeId: 'R1',
      roles: ['Ranger'],
    };
    const token = new SignJWT({ ...standard, ...person, ...changes });
    idTokens.set(code, await token.setProtectedHeader({ alg: 'RS256', kid }).sign(privateKey));
    return {
      // Entra ID adds a slash to a redirect URI that has no path.
      callbackUrl: `fieldnotices://auth/callback?code=${code}&state=s&session_state=x`,
      redirectUri: 'fieldnotices://auth/callback',
      codeVerifier: 'v'.repeat(43),
      nonce,
      deviceId: randomUUID() as string,
    };
  }

  return { issuer, tenantId, clientId, state, approve, close };
}
