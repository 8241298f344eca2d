import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';

type Props = Omit<ComponentProps<typeof Banner>, 'action'>;

/** A banner whose action opens the Paywall. */
export function ProBanner(bannerProps: Props): ReactElement {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  return (
    <Banner
      {...bannerProps}
      action={{ label: t('seePro'), onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
