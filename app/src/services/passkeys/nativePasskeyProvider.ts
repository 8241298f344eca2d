import type { PasskeyProvider } from './passkeyProvider';

export function createNativePasskeyProvider(): PasskeyProvider | null {
  return null;
}
