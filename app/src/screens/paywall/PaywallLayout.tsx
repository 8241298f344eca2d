import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '@/components/PillButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { ProBenefits } from './ProBenefits';

type Props = { children: ReactNode; footer?: ReactNode };

export function PaywallLayout({ children, footer }: Props): ReactElement {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  return (
    <ScreenLayout title={t('title')} footer={footer}>
      <ProBenefits />
      {children}
      <View style={styles.links}>
        {(['terms', 'privacy'] as const).map((document) => (
          <PillButton
            key={document}
            variant="plain"
            label={t(document)}
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
