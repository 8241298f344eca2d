import { PLAN_LIMITS } from '@alun/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView } from '@/components/MessageView';
import { PillButton } from '@/components/PillButton';

export function LockedDays(): ReactElement {
  const { t } = useTranslation('forecast');
  const navigation = useNavigation();
  return (
    <MessageView
      icon="lock-outline"
      title={t('locked.title', {
        first: PLAN_LIMITS.free.forecastDayCount + 1,
        last: PLAN_LIMITS.pro.forecastDayCount,
      })}
      message={t('locked.message')}
    >
      <PillButton label={t('locked.action')} onPress={() => navigation.navigate('Paywall')} />
    </MessageView>
  );
}
