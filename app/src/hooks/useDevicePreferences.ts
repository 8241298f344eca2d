import type { Language } from '@alun/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getDeviceLanguage } from '@/i18n/deviceLocale';
import type { DevicePreferences } from '@/storage/deviceStorage';
import { useRuntime } from './useRuntime';

export function useDevicePreferences(): DevicePreferences {
  return useStore(useRuntime().device.preferences);
}

export function useUpdateDevicePreferences(): (
  changes: Partial<DevicePreferences>,
) => Promise<void> {
  const { device, notices } = useRuntime();
  return (changes) =>
    device.preferences
      .updateState((current) => ({ ...current, ...changes }))
      .catch(notices.showError);
}

export function useLanguage(): Language {
  const { language } = useDevicePreferences();
  return useMemo(() => language ?? getDeviceLanguage(), [language]);
}
