import { signOut } from 'firebase/auth';
import { useRuntime } from '../useRuntime';

/** Works offline and never rejects. The account's data and pending uploads stay on the phone. */
export function useSignOut(): () => Promise<void> {
  const { services, activateAccount, notices } = useRuntime();
  return async () => {
    // Not awaited: at launch, Firebase Auth queues signOut behind a request that can stall.
    signOut(services.firebase.auth).catch(notices.showError);
    await activateAccount(null).catch(notices.showError);
  };
}
