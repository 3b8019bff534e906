import type { AuthConfig, Reply, SessionRequest } from '@field-notices/domain';
import * as oidc from 'openid-client';
import { ApiError } from '../api/ApiError';
import { isLoopback } from '../api/isLoopback';

export interface DirectoryOptions {
  issuer: string;
  tenantId: string;
  clientId: string;
  /** The ID token claim that holds the officer number. The default is `employeeId`. */
  officerNumberClaim?: string;
}

export interface Directory {
  describe(): Promise<Omit<AuthConfig, keyof Reply>>;
  /** Redeems the code, and returns the claims of an ID token that passed every check. */
  redeem(request: SessionRequest): Promise<oidc.IDToken>;
}

const SCOPES = ['openid', 'profile'];
const TIMEOUT_SECONDS = 10;

function unreachable(cause: unknown): ApiError {
  const error = new ApiError('unavailable', 'The sign-in service cannot be reached. Try again');
  return Object.assign(error, { cause });
}

/** The directory said no, or its answer failed a check. Anything else is an outage. */
const isRefusal = (error: unknown): boolean =>
  error instanceof oidc.AuthorizationResponseError ||
  (error instanceof oidc.ResponseBodyError && error.status < 500) ||
  (error instanceof oidc.ClientError && !/TIMEOUT|ABORT|RESPONSE_IS_NOT/.test(String(error.code)));

function signInFailed(error: unknown): ApiError {
  const reason =
    error instanceof oidc.ResponseBodyError || error instanceof oidc.AuthorizationResponseError
      ? error.error
      : ((error as Error).cause as Error | undefined)?.message;
  return new ApiError('signInFailed', `Sign-in was not accepted (${reason ?? 'no reason given'})`);
}

/** Discovery waits for the first sign-in, so phones with a session sync while the directory is down. */
export function connectDirectory({ issuer, tenantId, clientId }: DirectoryOptions): Directory {
  const issuerUrl = new URL(issuer);
  const execute = isLoopback(issuerUrl.hostname) ? [oidc.allowInsecureRequests] : [];
  let discovered: Promise<oidc.ServerMetadata> | undefined;

  const metadata = (): Promise<oidc.ServerMetadata> =>
    (discovered ??= oidc
      .discovery(issuerUrl, clientId, undefined, oidc.None(), { timeout: TIMEOUT_SECONDS, execute })
      .then((found) => found.serverMetadata())
      .catch((error: unknown) => {
        discovered = undefined;
        throw unreachable(error);
      }));

  /** A new one fetches the signing keys afresh, so that a rotation takes effect at once. */
  async function newConfiguration(): Promise<oidc.Configuration> {
    const configuration = new oidc.Configuration(
      await metadata(),
      clientId,
      undefined,
      oidc.None(),
    );
    configuration.timeout = TIMEOUT_SECONDS;
    for (const apply of [...execute, oidc.enableNonRepudiationChecks]) apply(configuration);
    return configuration;
  }

  return {
    async describe() {
      const authorizationEndpoint = (await metadata()).authorization_endpoint;
      if (!authorizationEndpoint) throw unreachable(new Error('No authorization endpoint'));
      return { authorizationEndpoint, clientId, scopes: SCOPES };
    },

    async redeem({ callbackUrl, redirectUri, codeVerifier, nonce }) {
      // The library sends this address, less its query, as the redirect URI.
      const callback = new URL(redirectUri);
      callback.search = new URL(callbackUrl).search;

      const tokens = await oidc
        .authorizationCodeGrant(await newConfiguration(), callback, {
          pkceCodeVerifier: codeVerifier,
          expectedNonce: nonce,
          // The app made the state, and has checked it.
          expectedState: oidc.skipStateCheck,
        })
        .catch((error: unknown) => {
          throw isRefusal(error) ? signInFailed(error) : unreachable(error);
        });

      const claims = tokens.claims();
      if (typeof claims?.tid !== 'string' || claims.tid.toLowerCase() !== tenantId.toLowerCase()) {
        throw new ApiError('otherOrganisation', 'This account belongs to another organisation');
      }
      return claims;
    },
  };
}
