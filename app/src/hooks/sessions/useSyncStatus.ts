import { useStore } from 'zustand';
import type { TaskStatus } from '@/sync/retryingTask';
import { useAccount } from '../useRuntime';

export function useSyncStatus(): TaskStatus & { syncNow: () => Promise<void> } {
  const { syncTask } = useAccount();
  return { ...useStore(syncTask.status), syncNow: syncTask.runNow };
}
