import { ApiError, getErrorReason } from '@alun/core';
import type { QueryClient } from '@tanstack/react-query';
import { onAuthStateChanged, signOut, type Auth, type User } from 'firebase/auth';
import type { Transport } from '@/api/apiClient';
import { assertOnline } from '@/api/assertOnline';
import { createFirebaseTransport } from '@/api/firebaseTransport';
import { tokenReplacementMutex } from '@/api/tokenReplacement';
import type { AppServices } from '@/services/appServices';
import { openAccountManager, type AccountManager } from './accountManager';
import { createNoticeStore, type NoticeStore } from './noticeStore';
import { createQueryClient } from './queryClient';

export interface AppRuntime extends AccountManager {
  services: AppServices;
  queryClient: QueryClient;
  notices: NoticeStore;
}

/** Signs out when the server reports that the sign-in was revoked or the user deleted. */
async function handleRejectedToken(
  auth: Auth,
  user: User | null,
  reason: string | null,
): Promise<void> {
  await tokenReplacementMutex.waitForUnlock();
  // Each sign-in creates a new User object, so a different one holds a newer token.
  if (user === null || user !== auth.currentUser) return;
  if (reason === 'tokenRejected') await signOut(auth);
  // The user still exists while a deletion is in progress; reload() signs out once it is gone.
  else if (reason === 'accountDeleted') await user.reload();
  // The SDK times the expiry on the phone's clock, so setting that back suspends its refresh.
  else if (reason === 'tokenExpired') await user.getIdToken(true);
}

function createTransport({ firebase: { auth, functions }, connectivity }: AppServices): Transport {
  const sendRequest = createFirebaseTransport(functions);
  return async (callable, envelope, timeoutMs) => {
    assertOnline(connectivity);
    const requestUser = auth.authStateReady().then(() => auth.currentUser);
    try {
      return await sendRequest(callable, envelope, timeoutMs);
    } catch (error) {
      requestUser
        .then((user) => handleRejectedToken(auth, user, getErrorReason(error)))
        .catch(() => undefined);
      throw error;
    }
  };
}

async function createRuntime(services: AppServices): Promise<AppRuntime> {
  const { connectivity, firebase } = services;
  const manager = await openAccountManager({ ...services, transport: createTransport(services) });
  const notices = createNoticeStore();

  const queryClient = createQueryClient(manager, connectivity);
  let isInitialAuthState = true;
  onAuthStateChanged(firebase.auth, (user) => {
    const isGuestActive = manager.activeAccount.getState().userId === null;
    // At launch the SDK drops its user on any error response, which hides the account's sessions.
    if (isInitialAuthState && user === null && !isGuestActive)
      notices.showError(new ApiError('unauthenticated', 'tokenRejected', 'Auth restored no user'));
    // A restored user with the guest active means that the app was killed during a sign-out.
    const isSignOutUnfinished = isInitialAuthState && user !== null && isGuestActive;
    isInitialAuthState = false;
    const change = isSignOutUnfinished
      ? signOut(firebase.auth)
      : manager.activateAccount(user?.uid ?? null);
    change.catch(notices.showError);
  });
  void manager.activeAccount.getState().resumeTasks();
  return { ...manager, services, queryClient, notices };
}

const runtimes = new WeakMap<AppServices, Promise<AppRuntime>>();

/** Returns the one runtime of `services`. After a failure, the next call tries again. */
export function getRuntime(services: AppServices): Promise<AppRuntime> {
  const runtime = runtimes.get(services) ?? createRuntime(services);
  runtimes.set(services, runtime);
  runtime.catch(() => runtimes.delete(services));
  return runtime;
}
