import type { SyncContext } from './syncContext';

/** Fills in the conditionsSnapshot of each session that has a `pendingConditions` entry. */
export async function fillConditions(_context: SyncContext): Promise<void> {}
