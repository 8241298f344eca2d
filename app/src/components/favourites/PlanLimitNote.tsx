import { PLAN_LIMITS } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';

/** Goes above the first locked favourite. */
export function PlanLimitNote(): ReactElement {
  const { t } = useTranslation('favourites');
  return (
    <Banner
      icon="lock-outline"
      message={t('planLimit', { limit: PLAN_LIMITS.free.favouriteCount })}
    />
  );
}
