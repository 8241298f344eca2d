import { useEffect } from 'react';
import { usePlan } from '../usePlan';
import { useAccount } from '../useRuntime';

/** Asks the server for a renewal when `planExpiresAt` passes while the app is open. */
export function useRenewalCheck(): void {
  const { entitlementTask } = useAccount();
  const { isRenewalUnverified } = usePlan();
  useEffect(() => {
    if (isRenewalUnverified) void entitlementTask.runNow();
  }, [isRenewalUnverified, entitlementTask]);
}
