import type { Spot } from '@alun/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView } from '../MessageView';
import { PillButton } from '../PillButton';
import { ScreenLayout } from '../ScreenLayout';

type Props = { spot: Spot | null };

/** The screen of an inactive spot, or of one that the catalogue lacks. */
export function UnlistedSpot({ spot }: Props): ReactElement {
  const { t } = useTranslation('forecast');
  const navigation = useNavigation();
  return (
    <ScreenLayout title={spot?.name}>
      <MessageView
        icon="map-marker-off-outline"
        title={t('unlisted.title')}
        message={t('unlisted.message')}
      >
        <PillButton
          label={t('unlisted.action')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true })}
        />
      </MessageView>
    </ScreenLayout>
  );
}
