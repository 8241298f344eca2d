import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '@/theme';
import { Typography } from './Typography';

type Props = { message?: string };

export function Spinner({ message }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={message ?? t('loading')} color={colors.accent} size="large" />
      {message !== undefined && (
        <Typography color="textSecondary" isCentered>
          {message}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
});
