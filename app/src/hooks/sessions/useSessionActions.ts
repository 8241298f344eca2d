import type { Spot } from '@alun/core';
import { useMemo } from 'react';
import {
  changeSessionSpot,
  correctRide,
  deleteSession,
  updateReview,
} from '@/storage/sessions/editSession';
import { useAccount } from '../useRuntime';

/** Each action rejects when its change could not be stored. */
export interface SessionActions {
  saveRating(rating: number | null): Promise<void>;
  saveNote(note: string): Promise<void>;
  correctRide(rideIndex: number, isWave: boolean): Promise<void>;
  changeSpot(spot: Spot | null): Promise<void>;
  deleteSession(): Promise<void>;
}

export function useSessionActions(sessionId: string): SessionActions {
  const { storage } = useAccount();
  return useMemo(
    () => ({
      saveRating: (rating) => updateReview(storage, sessionId, { rating }),
      saveNote: (note) => updateReview(storage, sessionId, { note }),
      correctRide: (rideIndex, isWave) => correctRide(storage, sessionId, rideIndex, isWave),
      changeSpot: (spot) => changeSessionSpot(storage, sessionId, spot),
      deleteSession: () => deleteSession(storage, sessionId),
    }),
    [storage, sessionId],
  );
}
