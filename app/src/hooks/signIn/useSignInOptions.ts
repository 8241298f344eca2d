import { getSignInOptionsContract } from '@alun/core';
import { useQuery } from '@tanstack/react-query';
import type { GoogleCredentialProvider } from '@/services/google/googleCredentialProvider';
import type { PasskeyProvider } from '@/services/passkeys/passkeyProvider';
import { useAccount, useServices } from '../useRuntime';

interface SignInOptions {
  google: GoogleCredentialProvider | null;
  passkeys: PasskeyProvider | null;
  /** False until the server confirms that it has an SMS sender. */
  isPhoneEnabled: boolean;
}

/** The optional sign-in methods that both the phone and the server support. */
export function useSignInOptions(): SignInOptions {
  const { google, passkeys } = useServices();
  const { api } = useAccount();
  const { data } = useQuery({
    queryKey: ['signInOptions'],
    queryFn: () => api.callOperation(getSignInOptionsContract, {}),
    staleTime: Infinity,
  });
  return {
    google,
    passkeys: data?.isPasskeyEnabled === false ? null : passkeys,
    isPhoneEnabled: data?.isPhoneEnabled ?? false,
  };
}
