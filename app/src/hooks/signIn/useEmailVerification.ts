import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { checkEmailVerified, requestEmailVerification } from '@/api/authAccount';
import { useOnForeground } from '../useOnForeground';
import { useServices } from '../useRuntime';
import { useAuthContext } from './useAuthContext';

interface EmailVerification {
  sendLink: UseMutationResult<void, Error, void>;
  /** Its data is true when the address is verified. */
  checkStatus: UseMutationResult<boolean, Error, void>;
}

/** Also checks silently on mount and on each return from the mail app. */
export function useEmailVerification(): EmailVerification {
  const services = useServices();
  const context = useAuthContext();
  const checkSilently = useCallback(() => {
    checkEmailVerified(services).catch(() => undefined);
  }, [services]);
  useEffect(checkSilently, [checkSilently]);
  useOnForeground(checkSilently);
  return {
    sendLink: useMutation({ mutationFn: () => requestEmailVerification(context) }),
    checkStatus: useMutation({ mutationFn: () => checkEmailVerified(services) }),
  };
}
