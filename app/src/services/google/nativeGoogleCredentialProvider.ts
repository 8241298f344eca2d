import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { GoogleSignInError, type GoogleCredentialProvider } from './googleCredentialProvider';

/** The authorization code flow with PKCE, which needs no client secret. */
async function requestIdToken(clientId: string): Promise<string | null> {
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
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier } },
    discovery,
  );
  if (idToken === undefined) throw new Error('the token response has no id_token');
  return idToken;
}

/** Returns null when `clientId`, the platform's OAuth client, is not configured. */
export function createNativeGoogleCredentialProvider(
  clientId: string | undefined,
): GoogleCredentialProvider | null {
  if (clientId === undefined) return null;
  return {
    requestIdToken: () =>
      requestIdToken(clientId).catch((cause: unknown) => {
        throw new GoogleSignInError('the OAuth flow failed', { cause });
      }),
  };
}
