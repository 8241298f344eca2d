import type { AuthContext } from '@/api/signIn';
import { useLanguage } from '../useDevicePreferences';
import { useAccount, useServices } from '../useRuntime';

export function useAuthContext(): AuthContext {
  const { connectivity, firebase } = useServices();
  return { connectivity, firebase, api: useAccount().api, language: useLanguage() };
}
