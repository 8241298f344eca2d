import { create, get, isSupported } from 'react-native-passkeys';
import { expect, it, vi } from 'vitest';
import { createNativePasskeyProvider } from './nativePasskeyProvider';

vi.mock('react-native-passkeys', () => ({
  create: vi.fn(),
  get: vi.fn(),
  isSupported: vi.fn(() => true),
}));

const provider = createNativePasskeyProvider();
const options = { challenge: 'Y2hhbGxlbmdl' };
const nativeFields = {
  id: 'aWQ',
  rawId: 'aWQ',
  type: 'public-key',
  authenticatorAttachment: null,
  clientExtensionResults: null,
};
const createError = (code, message) => Object.assign(new Error(message), { code });

it('is unavailable when the system has no passkey support', () => {
  isSupported.mockReturnValueOnce(false);
  expect(createNativePasskeyProvider()).toBeNull();
});

it('passes the creation options on and returns only serializable fields', async () => {
  const response = { clientDataJSON: 'e30', attestationObject: 'o2M' };
  create.mockResolvedValue({
    ...nativeFields,
    response: { ...response, transports: null, getPublicKey: () => null },
  });
  expect(await provider.createPasskey(options)).toStrictEqual({ id: 'aWQ', response });
  expect(create).toHaveBeenCalledWith(options);
});

it('passes the request options on and returns the assertion', async () => {
  const response = {
    clientDataJSON: 'e30',
    authenticatorData: 'YQ',
    signature: 'cw',
    userHandle: 'dQ',
  };
  get.mockResolvedValue({ ...nativeFields, response });
  expect(await provider.requestAssertion(options)).toStrictEqual({ id: 'aWQ', response });
  expect(get).toHaveBeenCalledWith(options);
});

it.each([
  ['iOS', 'ERR_USER_CANCELLED', 'User cancelled the passkey interaction'],
  ['Android', 'Passkey Get', 'UserCancelled'],
])('resolves with null for a cancellation on %s', async (_platform, code, message) => {
  get.mockRejectedValue(createError(code, message));
  expect(await provider.requestAssertion(options)).toBeNull();
});

it.each([
  ['Passkey Get', 'NoCredentials', 'passkeyNotFound'],
  ['Passkey Create', 'DomError: InvalidStateError - excluded credential', 'passkeyExists'],
  ['ERR_BIOMETRIC', 'Biometrics must be enabled', 'passkeyFailed'],
])('maps the error %s "%s" to %s', async (code, message, reason) => {
  get.mockRejectedValue(createError(code, message));
  await expect(provider.requestAssertion(options)).rejects.toMatchObject({ reason });
});
