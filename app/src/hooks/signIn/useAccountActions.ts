import { signOutEverywhereContract } from '@alun/core';
import { confirmEmailChange, requestEmailChange } from '@/api/authAccount';
import { requestPasswordReset } from '@/api/signIn';
import { useAuthContext } from './useAuthContext';
import { useRunWithRecentSignIn } from './useRunWithRecentSignIn';
import { useSignOut } from './useSignOut';

interface AccountActions {
  requestEmailChange(email: string): Promise<void>;
  confirmEmailChange(email: string, code: string): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  signOutEverywhere(): Promise<void>;
}

export function useAccountActions(): AccountActions {
  const context = useAuthContext();
  const runWithRecentSignIn = useRunWithRecentSignIn();
  const signOut = useSignOut();
  return {
    requestEmailChange: (email) => runWithRecentSignIn(() => requestEmailChange(context, email)),
    confirmEmailChange: (email, code) => confirmEmailChange(context, email, code),
    requestPasswordReset: (email) => requestPasswordReset(context, email),
    async signOutEverywhere() {
      await context.api.callOperation(signOutEverywhereContract, {});
      await signOut();
    },
  };
}
