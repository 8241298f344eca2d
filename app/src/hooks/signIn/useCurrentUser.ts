import { useQuery, useQueryClient } from '@tanstack/react-query';
import { onIdTokenChanged } from 'firebase/auth';
import { useEffect } from 'react';
import { loadIdentity, type Identity } from '@/api/authIdentity';
import { useAccount, useServices } from '../useRuntime';

export interface CurrentUser extends Identity {
  userId: string;
}

const UNKNOWN_IDENTITY: Identity = {
  email: null,
  phoneNumber: null,
  isEmailVerified: false,
  signInMethods: [],
};

/**
 * Null exactly when signed out; never waits for the network. `email` and `phoneNumber` are both
 * null until the identity has been read from storage.
 */
export function useCurrentUser(): CurrentUser | null {
  const { auth } = useServices().firebase;
  const { userId, queryKey, storage } = useAccount();
  const queryClient = useQueryClient();
  const { data: identity } = useQuery({
    queryKey: [queryKey, 'identity'],
    queryFn: () => loadIdentity(auth, storage),
    enabled: userId !== null,
    staleTime: Infinity,
  });
  useEffect(() => {
    const filter = { queryKey: [queryKey, 'identity'] };
    return onIdTokenChanged(auth, () => {
      // Invalidation alone would let a first read that is still running return the old identity.
      void queryClient.cancelQueries(filter).then(() => queryClient.invalidateQueries(filter));
    });
  }, [auth, queryClient, queryKey]);
  return userId === null ? null : { userId, ...(identity ?? UNKNOWN_IDENTITY) };
}
