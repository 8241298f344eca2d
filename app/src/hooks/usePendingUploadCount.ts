import { useStore } from 'zustand';
import { useAccount } from './useRuntime';

export function usePendingUploadCount(): number {
  const { sessions } = useAccount().storage;
  return useStore(sessions.revision, () => sessions.listRelatedIds('pendingUpload').length);
}
