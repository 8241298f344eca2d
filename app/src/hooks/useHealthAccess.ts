import { useTranslation } from 'react-i18next';
import { usePermission, type PermissionState } from './usePermission';
import { useServices } from './useRuntime';
import { useSettings, useUpdateSettings } from './useSettings';

interface HealthAccess extends PermissionState {
  providerName: string;
  /** True when new sessions are written: `healthSync` is on and the system allows it. */
  isOn: boolean;
  statusText: string | undefined;
  /** Turning it on also requests the permission, or opens the settings after a denial. */
  setIsOn(isOn: boolean): Promise<void>;
}

export function useHealthAccess(): HealthAccess {
  const { t } = useTranslation('profile');
  const permission = usePermission('health');
  const { healthSync } = useSettings();
  const updateSettings = useUpdateSettings();
  const providerName = t(`health.providers.${useServices().health.provider}`);
  const isGranted = permission.status === 'granted';
  const grantedText = healthSync ? t('health.on', { provider: providerName }) : t('health.paused');
  return {
    ...permission,
    providerName,
    isOn: isGranted && healthSync,
    statusText: permission.status && (isGranted ? grantedText : t('health.accessOff')),
    async setIsOn(isOn) {
      await updateSettings({ healthSync: isOn });
      if (isOn && !isGranted)
        await (permission.status === 'denied'
          ? permission.openSettings()
          : permission.requestPermission());
    },
  };
}
