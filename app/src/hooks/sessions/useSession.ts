import type { UseQueryResult } from '@tanstack/react-query';
import { readSession, type LocalSession } from '@/storage/sessions/readSessions';
import { useSessionQuery } from '../useSessionQuery';

/** The data is null when the session is deleted, pruned or unreadable. */
export function useSession(sessionId: string): UseQueryResult<LocalSession | null> {
  return useSessionQuery(['summary', sessionId], ({ storage }) => readSession(storage, sessionId), {
    // A cached copy would show the old note for a moment when the session is opened again.
    gcTime: 0,
  });
}
