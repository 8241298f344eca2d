import { createNativePasskeyProvider } from '@/services/passkeys/nativePasskeyProvider';

export { fakeGoogle } from './fakeGoogle';
export { SignInPanel } from './SignInPanel';

/** react-native-passkeys uses WebAuthn in a browser, so the production adapter needs no fake. */
export const browserPasskeys = createNativePasskeyProvider();
