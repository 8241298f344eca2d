import type { ReactElement } from 'react';
import { GuestDataDialog } from '@/components/signIn/GuestDataDialog';
import { useGuestData } from '@/hooks/signIn/useGuestData';

/** Offers once per sign-in to move the guest's sessions and favourites into the account. */
export function GuestDataPrompt(): ReactElement | null {
  const { isMovable, isOfferPending, closeOffer } = useGuestData();
  return isMovable && isOfferPending ? <GuestDataDialog onClose={closeOffer} /> : null;
}
