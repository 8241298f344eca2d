import type { Settings } from '@alun/core';
import { useStore } from 'zustand';
import { updateSettings } from '@/storage/settings';
import { useAccount, useNotices } from './useRuntime';

export function useSettings(): Settings {
  return useStore(useAccount().storage.settings, ({ settings }) => settings);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const { storage } = useAccount();
  const { showError } = useNotices();
  return (changes) => updateSettings(storage, changes).catch(showError);
}
