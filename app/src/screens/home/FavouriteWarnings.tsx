import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useFavouriteWarnings } from '@/hooks/favourites/useFavouriteWarnings';

export function FavouriteWarnings(): ReactElement {
  const { t } = useTranslation(['favourites', 'common']);
  const { rejectedSpotNames, dismissRejections, isRecordUnreadable } = useFavouriteWarnings();
  return (
    <>
      {rejectedSpotNames.length > 0 && (
        <Banner
          tone="warning"
          message={t('rejected', { names: rejectedSpotNames.join(', ') })}
          action={{ label: t('common:dismiss'), onPress: dismissRejections }}
        />
      )}
      {isRecordUnreadable && <Banner tone="warning" message={t('unreadable')} />}
    </>
  );
}
