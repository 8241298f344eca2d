import { useEffect, useState } from 'react';
import { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { navigationRef } from '@/navigation/navigationRef';
import { useIsGuestDataPromptOpen } from '../signIn/useGuestData';
import { useClock } from '../useClock';
import { hasOpenDialog } from '../useDialogRegistration';
import { useIsOnline } from '../useIsOnline';
import { usePendingUploadCount } from '../usePendingUploadCount';
import { useAccount } from '../useRuntime';
import { useBackupConsent } from './useBackupConsent';

const ANSWER_RECORD_NAME = 'consentPrompt';
const UNINTERRUPTED_ROUTES = [
  'Onboarding',
  'SignIn',
  'ChangeEmail',
  'Paywall',
  'Legal',
  'DeleteAccount',
];

interface ConsentPrompt {
  isOpen: boolean;
  /** Records the answer, so the prompt never opens again for this account on this phone. */
  closePrompt(): void;
  /** Hides the prompt until the user can be interrupted again. */
  postponePrompt(): void;
}

function canInterruptUser(): boolean {
  // react-native-web has only the older name.
  const { State } = TextInput;
  const focusedInput: unknown = (State.currentlyFocusedInput ?? State.currentlyFocusedField).call(
    State,
  );
  const routeName = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;
  return (
    routeName !== undefined &&
    !UNINTERRUPTED_ROUTES.includes(routeName) &&
    !focusedInput &&
    !hasOpenDialog()
  );
}

/** Mount it once per account. */
export function useConsentPrompt(): ConsentPrompt {
  const { records, clock, sync } = useAccount().storage;
  const { consent, isKnown } = useBackupConsent();
  const wasWithdrawn = useStore(sync, ({ cursor }) => (cursor?.backupGeneration ?? 0) > 0);
  const hasPendingUpload = usePendingUploadCount() > 0;
  const isGuestDataPromptOpen = useIsGuestDataPromptOpen();
  const isOnline = useIsOnline();
  const [isAnswered, setIsAnswered] = useState(() => records.hasRecord(ANSWER_RECORD_NAME));
  const [isOpen, setIsOpen] = useState(false);
  // A decision made in Your Data, or on another phone, is an answer too.
  if (!isAnswered && (consent !== null || wasWithdrawn)) setIsAnswered(true);
  useEffect(() => {
    if (!isAnswered || records.hasRecord(ANSWER_RECORD_NAME)) return;
    // After a failed write, the prompt is only repeated at the next launch.
    records.writeRecord(ANSWER_RECORD_NAME, { answeredAt: clock.getTime() }).catch(() => undefined);
  }, [isAnswered, records, clock]);

  const isDue = isKnown && !isAnswered && hasPendingUpload && !isGuestDataPromptOpen;
  const canOpen = useClock(() => isDue && isOnline && canInterruptUser());
  if (isOpen ? !isDue : canOpen) setIsOpen(!isOpen);
  return {
    isOpen,
    closePrompt: () => setIsAnswered(true),
    postponePrompt: () => setIsOpen(false),
  };
}
