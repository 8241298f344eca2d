import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '@/theme';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

export type ScreenHeaderProps = {
  title?: string;
  subtitle?: string;
  /** A tab's screen has a large title and no back button. */
  isTab?: boolean;
  /** Replaces the default `navigation.goBack()`. */
  onBack?: () => void;
  actions?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  isTab,
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {!isTab && (
        <IconButton icon="arrow-left" label={t('back')} onPress={onBack ?? navigation.goBack} />
      )}
      <View style={styles.titles}>
        {title !== undefined && (
          <Typography role="heading" variant={isTab ? 'title' : 'heading'} numberOfLines={2}>
            {title}
          </Typography>
        )}
        {subtitle !== undefined && (
          <Typography variant="small" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Typography>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.edge,
    paddingVertical: space.md,
  },
  titles: { flex: 1 },
});
