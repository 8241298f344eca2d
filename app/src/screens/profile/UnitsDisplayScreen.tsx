import {
  HEIGHT_UNITS,
  LANGUAGES,
  LAST_WAVE_SECONDS_OPTIONS,
  SPEED_UNITS,
  TEMP_UNITS,
  type HeightUnit,
  type SpeedUnit,
  type TempUnit,
} from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Typography } from '@/components/Typography';
import { useLanguage, useUpdateDevicePreferences } from '@/hooks/useDevicePreferences';
import { useFormat } from '@/hooks/useFormat';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { LANGUAGE_NAMES } from './languageNames';
import { SettingChoice } from './SettingChoice';

export function UnitsDisplayScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const currentLanguage = useLanguage();
  const updatePreferences = useUpdateDevicePreferences();
  const { formatSeconds } = useFormat();
  const getUnitName = (unit: HeightUnit | SpeedUnit | TempUnit): string => t(`units.names.${unit}`);
  return (
    <ScreenLayout title={t('units.title')}>
      <SettingChoice
        title={t('units.height')}
        values={HEIGHT_UNITS}
        getLabel={getUnitName}
        value={settings.heightUnit}
        onChange={(heightUnit) => updateSettings({ heightUnit })}
      />
      <SettingChoice
        title={t('units.speed')}
        values={SPEED_UNITS}
        getLabel={getUnitName}
        value={settings.speedUnit}
        onChange={(speedUnit) => updateSettings({ speedUnit })}
      />
      <SettingChoice
        title={t('units.temperature')}
        values={TEMP_UNITS}
        getLabel={getUnitName}
        value={settings.tempUnit}
        onChange={(tempUnit) => updateSettings({ tempUnit })}
      />
      <SettingChoice
        title={t('units.lastWave')}
        values={LAST_WAVE_SECONDS_OPTIONS}
        getLabel={(seconds) => formatSeconds(seconds).text}
        value={settings.lastWaveSeconds}
        onChange={(lastWaveSeconds) => updateSettings({ lastWaveSeconds })}
      />
      <Typography variant="small" color="textSecondary">
        {t('units.lastWaveHint')}
      </Typography>
      <SettingChoice
        title={t('units.language')}
        values={LANGUAGES}
        getLabel={(language) => LANGUAGE_NAMES[language]}
        value={currentLanguage}
        onChange={(language) => updatePreferences({ language })}
      />
    </ScreenLayout>
  );
}
