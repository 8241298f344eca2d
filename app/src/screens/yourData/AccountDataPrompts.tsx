import type { ReactElement } from 'react';
import { useAccountCleanup } from '@/hooks/accountData/useAccountDeletion';
import { useConsentPrompt } from '@/hooks/accountData/useConsentPrompt';
import { useAccount } from '@/hooks/useRuntime';
import { ConsentDialog } from './ConsentDialog';

function ConsentPrompt(): ReactElement | null {
  const { isOpen, closePrompt, postponePrompt } = useConsentPrompt();
  return isOpen ? <ConsentDialog onClose={closePrompt} onOpenPolicy={postponePrompt} /> : null;
}

export function AccountDataPrompts(): ReactElement | null {
  const { userId } = useAccount();
  useAccountCleanup();
  return userId === null ? null : <ConsentPrompt key={userId} />;
}
