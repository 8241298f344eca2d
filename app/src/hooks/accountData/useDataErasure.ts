import type { ErasureKind } from '@alun/core';
import { useStore } from 'zustand';
import { requestErasure } from '@/storage/sessions/erasure';
import { eraseGuestData } from '@/sync/accountData/eraseGuestData';
import { useAccount, useRuntime } from '../useRuntime';

interface DataErasure {
  /** The erasures that the server has not finished. */
  pendingKinds: ErasureKind[];
  eraseSessionData(kind: ErasureKind): Promise<void>;
  eraseGuestData(): Promise<void>;
  /** Null when the platform lets only the user remove workouts. */
  removeWorkouts: (() => Promise<void>) | null;
}

export function useDataErasure(): DataErasure {
  const { getAccountStorage, services } = useRuntime();
  const { storage } = useAccount();
  const { sessions } = storage;
  const { deleteWorkouts } = services.health;
  return {
    pendingKinds: useStore(storage.sync).pendingErasures.map(({ kind }) => kind),
    eraseSessionData: (kind) => requestErasure(storage, kind),
    eraseGuestData: async () => eraseGuestData(await getAccountStorage(null)),
    removeWorkouts:
      deleteWorkouts &&
      (async () => {
        await deleteWorkouts();
        await sessions.runUpdate(async () => {
          const written = (await sessions.readSessions()).filter((record) => record.healthRecordId);
          await sessions.writeSessions(
            written.map((record) => ({ ...record, healthRecordId: null })),
          );
        });
      }),
  };
}
