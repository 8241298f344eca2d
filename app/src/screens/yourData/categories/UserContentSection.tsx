import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { usePhoneCounts } from '@/hooks/accountData/useDataCounts';
import { useFavourites } from '@/hooks/useFavourites';
import { CountPanel } from './CountPanel';
import { SessionErasureRow } from './SessionErasureRow';

export function UserContentSection(): ReactElement {
  const { t } = useTranslation(['accountData', 'profile']);
  const navigation = useNavigation();
  const { data, error, refetch } = usePhoneCounts();
  const favouriteCount = useFavourites().length;
  return (
    <>
      <CountPanel
        query={{ data: data && { ...data, favouriteCount }, error, refetch }}
        names={['ratingCount', 'noteCount', 'correctionCount', 'favouriteCount']}
      />
      <SectionHeading title={t('sections.controls')} />
      <ListGroup>
        <ListRow
          icon="heart-outline"
          title={t('editFavourites')}
          onPress={() => navigation.navigate('Favourites')}
        />
        <ListRow
          icon="ruler"
          title={t('profile:units.title')}
          onPress={() => navigation.navigate('UnitsDisplay')}
        />
        <SessionErasureRow kind="reviews" />
      </ListGroup>
    </>
  );
}
