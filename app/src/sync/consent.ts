import { grantConsentContract, PRIVACY_POLICY_VERSION, withdrawConsentContract } from '@alun/core';
import { TRANSFER_TIMEOUT_MS, type SyncContext } from './syncContext';

/** Queued sessions start uploading once the consent is stored. */
export async function grantConsent({ storage, api }: SyncContext): Promise<void> {
  const consent = await api.callOperation(grantConsentContract, {
    policyVersion: PRIVACY_POLICY_VERSION,
  });
  await storage.profile.updateState((profile) => ({ ...profile, consent }));
}

/** Removes the account's session copies. The next download updates each session's sync state. */
export async function withdrawConsent({ storage, api }: SyncContext): Promise<void> {
  await api.callOperation(withdrawConsentContract, {}, TRANSFER_TIMEOUT_MS);
  await storage.profile.updateState((profile) => ({ ...profile, consent: null }));
}
