import { signOut } from 'firebase/auth';
import { useEffect } from 'react';
import type { AppRuntime } from '@/runtime/appRuntime';
import { AccountDeletion } from '@/sync/accountData/accountDeletion';
import { createRetryingTask } from '@/sync/retryingTask';
import { useRunWithRecentSignIn } from '../signIn/useRunWithRecentSignIn';
import { useIsOnline } from '../useIsOnline';
import { useAccount, useRuntime } from '../useRuntime';

const deletions = new WeakMap<AppRuntime, AccountDeletion>();

function getAccountDeletion(runtime: AppRuntime): AccountDeletion {
  const { keyValueStore, firebase } = runtime.services;
  const deletion =
    deletions.get(runtime) ??
    new AccountDeletion({
      accounts: runtime,
      keyValueStore,
      onActiveAccountErased: () => void signOut(firebase.auth).catch(runtime.notices.showError),
    });
  deletions.set(runtime, deletion);
  return deletion;
}

/** Opens reauthentication first when the server requires it. */
export function useDeleteAccount(): () => Promise<void> {
  const runtime = useRuntime();
  const runWithRecentSignIn = useRunWithRecentSignIn();
  return () => runWithRecentSignIn(() => getAccountDeletion(runtime).deleteActiveAccount());
}

/** At launch and at each change of account, resumes deletions and removes exported files. */
export function useAccountCleanup(): void {
  const runtime = useRuntime();
  const { userId } = useAccount();
  const isOnline = useIsOnline();
  useEffect(() => {
    try {
      runtime.services.files.clearOutgoingFiles();
    } catch (error) {
      runtime.notices.showError(error);
    }
  }, [runtime, userId]);
  useEffect(() => {
    if (!isOnline) return undefined;
    const controller = new AbortController();
    void createRetryingTask({
      signal: controller.signal,
      hasPendingWork: () => false,
      runTask: () => getAccountDeletion(runtime).resumeDeletions(),
    }).runNow();
    return () => controller.abort();
  }, [runtime, userId, isOnline]);
}
