import { eraseSessionDataContract } from '@alun/core';
import type { SyncContext } from './syncContext';

export async function uploadErasures({ storage, api }: SyncContext): Promise<void> {
  for (const erasure of storage.sync.getState().pendingErasures) {
    const { kind, cutoff, isAppliedLocally } = erasure;
    if (!isAppliedLocally) continue;
    let isComplete = false;
    while (!isComplete)
      ({ isComplete } = await api.callOperation(eraseSessionDataContract, { kind, cutoff }));
    await storage.sync.updateState((state) => ({
      ...state,
      pendingErasures: state.pendingErasures.filter((other) => other !== erasure),
    }));
  }
}
