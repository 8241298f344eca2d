import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '@/components/Typography';
import { space } from '@/theme';
import { LinkRow } from './LinkRow';

const DOCUMENTS = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactElement {
  const { t } = useTranslation(['signIn', 'legal']);
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <Typography variant="small" color="textSecondary" isCentered>
        {t('legalNotice')}
      </Typography>
      <LinkRow
        links={DOCUMENTS.map((document) => ({
          label: t(`legal:${document}.title`),
          onPress: () => navigation.navigate('Legal', { document }),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: 'auto', paddingTop: space.sm } });
