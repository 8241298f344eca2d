import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { useCurrentUser } from '@/hooks/signIn/useCurrentUser';
import { usePendingUploadCount } from '@/hooks/usePendingUploadCount';
import { colors, createTint, gradients, radii, sizes, space } from '@/theme';

export function AccountCard(): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const pendingCount = usePendingUploadCount();
  const status =
    pendingCount > 0 ? t('account.pending', { count: pendingCount }) : t('account.signedIn');
  return (
    <Touchable onPress={() => navigation.navigate(user === null ? 'SignIn' : 'Account')}>
      <LinearGradient colors={gradients.hero} style={styles.card}>
        <View style={styles.avatar}>
          <Glyph name="account-outline" size={sizes.iconLarge} color={colors.accent} />
        </View>
        <View style={styles.texts}>
          <Typography variant="heading" numberOfLines={1}>
            {user === null
              ? t('guest.title')
              : (user.email ?? user.phoneNumber ?? t('account.title'))}
          </Typography>
          <Typography variant="small" color="textSecondary">
            {user === null ? t('guest.text') : status}
          </Typography>
        </View>
        <Glyph name="chevron-right" />
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.edge,
    borderRadius: radii.hero,
  },
  avatar: {
    padding: space.sm,
    backgroundColor: createTint(colors.accent),
    borderRadius: radii.pill,
  },
  texts: { flex: 1 },
});
