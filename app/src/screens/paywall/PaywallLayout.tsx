import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '@/components/PillButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Typography } from '@/components/Typography';
import { ProBenefits } from './ProBenefits';

type Props = {
  /** The offers or the plan's status, which precede the small print so that a short phone shows them. */
  children: ReactNode;
  terms?: ReactNode;
  footer?: ReactNode;
};

export function PaywallLayout({ children, terms, footer }: Props): ReactElement {
  const { t } = useTranslation(['billing', 'legal']);
  const navigation = useNavigation();
  return (
    <ScreenLayout title={t('title')} footer={footer}>
      <ProBenefits />
      {children}
      <Typography variant="small" color="textSecondary">
        {t('forecastBasis')}
      </Typography>
      {terms}
      <View style={styles.links}>
        {(['terms', 'privacy'] as const).map((document) => (
          <PillButton
            key={document}
            variant="plain"
            label={t(`legal:${document}.title`)}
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
