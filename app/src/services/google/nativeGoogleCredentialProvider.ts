import { AuthRequest, exchangeCodeAsync, fetchUserInfoAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { z } from 'zod';
import {
  GoogleSignInError,
  type GoogleCredential,
  type GoogleCredentialProvider,
} from './googleCredentialProvider';

/** The authorization code flow with PKCE, which needs no client secret. */
async function requestCredential(clientId: string): Promise<GoogleCredential | null> {
  // app.config.ts registers the reversed client id as a URL scheme.
  const redirectUri = `${clientId.split('.').reverse().join('.')}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    // Without the profile scope, Firebase stores neither the user's name nor their photo.
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    usePKCE: true,
  });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.error?.code !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;
  const { code } = result.params;
  if (code === undefined || request.codeVerifier === undefined)
    throw new Error('the authorization has no code or no codeVerifier');
  const { idToken, accessToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier } },
    discovery,
  );
  if (idToken === undefined) throw new Error('the token response has no id_token');
  const { sub } = await fetchUserInfoAsync({ accessToken }, discovery);
  return { idToken, googleUserId: z.string().parse(sub) };
}

/** Returns null when `clientId`, the platform's OAuth client, is not configured. */
export function createNativeGoogleCredentialProvider(
  clientId: string | undefined,
): GoogleCredentialProvider | null {
  if (clientId === undefined) return null;
  return {
    requestCredential: () =>
      requestCredential(clientId).catch((cause: unknown) => {
        throw new GoogleSignInError('the OAuth flow failed', { cause });
      }),
  };
}
