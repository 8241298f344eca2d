import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHealthAccess } from '@/hooks/useHealthAccess';
import { SwitchRow } from './SwitchRow';

export function HealthSwitchRow(): ReactElement {
  const { t } = useTranslation('profile');
  const { isOn, setIsOn, statusText } = useHealthAccess();
  return (
    <SwitchRow
      icon="heart-pulse"
      title={t('health.title')}
      subtitle={statusText}
      isOn={isOn}
      onChange={setIsOn}
    />
  );
}
