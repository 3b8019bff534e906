import { PHONE_REDIRECT_URI } from '@field-notices/domain';
import { AuthRequest, Prompt } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Directory } from '../sync/SyncHardware';

export const directory: Directory = {
  async logIn({ authorizationEndpoint, clientId, scopes }) {
    const redirectUri =
      Platform.OS === 'web' ? `${window.location.origin}/auth` : PHONE_REDIRECT_URI;
    const nonce = randomUUID();
    // Phones are shared, so the directory must not remember the last person.
    const request = new AuthRequest({
      clientId,
      scopes,
      redirectUri,
      prompt: Prompt.Login,
      extraParams: { nonce },
    });
    const result = await request.promptAsync(
      { authorizationEndpoint },
      { preferEphemeralSession: true },
    );

    if (result.type === 'error' && result.error?.code !== 'access_denied') throw result.error;
    if (result.type !== 'success' || !request.codeVerifier) return null;
    return { callbackUrl: result.url, redirectUri, codeVerifier: request.codeVerifier, nonce };
  },
};
