import { AuthRequest, exchangeCodeAsync, fetchUserInfoAsync } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { beforeEach, expect, it, vi } from 'vitest';
import { createNativeGoogleCredentialProvider } from './nativeGoogleCredentialProvider';

const promptAsync = vi.hoisted(() => vi.fn());
vi.mock('expo-auth-session', () => ({
  AuthRequest: vi.fn(function () {
    Object.assign(this, { codeVerifier: 'verifier', promptAsync });
  }),
  exchangeCodeAsync: vi.fn(),
  fetchUserInfoAsync: vi.fn(async () => ({ sub: '1234' })),
  Prompt: { SelectAccount: 'select_account' },
}));
vi.mock('expo-auth-session/providers/google', () => ({
  discovery: { tokenEndpoint: 'token-endpoint' },
}));

const clientId = '123-abc.apps.googleusercontent.com';
const redirectUri = 'com.googleusercontent.apps.123-abc:/oauthredirect';
const provider = createNativeGoogleCredentialProvider(clientId);

beforeEach(() => {
  vi.clearAllMocks();
  promptAsync.mockResolvedValue({ type: 'success', params: { code: 'authorization-code' } });
  exchangeCodeAsync.mockResolvedValue({ accessToken: 'access-token', idToken: 'id-token' });
});

it('is unavailable without a client id', () => {
  expect(createNativeGoogleCredentialProvider(undefined)).toBeNull();
});

it('exchanges the code with its PKCE verifier and no client secret', async () => {
  expect(await provider.requestCredential()).toEqual({ idToken: 'id-token', googleUserId: '1234' });
  expect(fetchUserInfoAsync).toHaveBeenCalledWith({ accessToken: 'access-token' }, discovery);
  expect(AuthRequest).toHaveBeenCalledWith({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    prompt: 'select_account',
    usePKCE: true,
  });
  expect(promptAsync).toHaveBeenCalledWith(discovery);
  expect(exchangeCodeAsync).toHaveBeenCalledWith(
    {
      clientId,
      redirectUri,
      code: 'authorization-code',
      extraParams: { code_verifier: 'verifier' },
    },
    discovery,
  );
});

it.each([
  { type: 'cancel' },
  { type: 'dismiss' },
  { type: 'locked' },
  { type: 'error', error: { code: 'access_denied' } },
])('resolves with null for the result %j', async (result) => {
  promptAsync.mockResolvedValue(result);
  expect(await provider.requestCredential()).toBeNull();
});

it('exchanges no code after a state mismatch', async () => {
  promptAsync.mockResolvedValue({
    type: 'error',
    error: { code: 'state_mismatch' },
    params: { code: 'other-code' },
  });
  await expect(provider.requestCredential()).rejects.toMatchObject({ reason: 'googleFailed' });
  expect(exchangeCodeAsync).not.toHaveBeenCalled();
});

it('rejects a token response without an ID token', async () => {
  exchangeCodeAsync.mockResolvedValue({ accessToken: 'access-token' });
  await expect(provider.requestCredential()).rejects.toMatchObject({ reason: 'googleFailed' });
});
