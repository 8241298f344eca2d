import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { PillButton } from '@/components/PillButton';
import { BACKUP_APPEARANCE } from '@/components/sessions/backupAppearance';
import { Typography } from '@/components/Typography';
import { useBackupState, type BackupState } from '@/hooks/sessions/useBackupState';
import { useSyncStatus } from '@/hooks/sessions/useSyncStatus';
import { translateErrorReason } from '@/i18n';
import type { LocalSession } from '@/storage/sessions/readSessions';
import { colors, space } from '@/theme';

type Props = { session: LocalSession };

export function BackupRow({ session }: Props): ReactElement {
  const { t, i18n } = useTranslation('sessions');
  const navigation = useNavigation();
  const state = useBackupState(session);
  const { isRunning, syncNow } = useSyncStatus();
  const { icon, color } = BACKUP_APPEARANCE[state];
  const actions: Partial<Record<BackupState, ComponentProps<typeof PillButton>>> = {
    failed: { label: t('backup.failed.action'), onPress: syncNow, isLoading: isRunning },
    consentRequired: {
      label: t('backup.consentRequired.action'),
      onPress: () => navigation.navigate('YourData'),
    },
    signedOut: {
      label: t('backup.signedOut.action'),
      onPress: () => navigation.navigate('SignIn'),
    },
  };
  const action = actions[state];
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <Glyph name={icon} color={colors[color]} />
        <View style={styles.texts}>
          <Typography variant="bodyStrong">{t(`backup.${state}.label`)}</Typography>
          <Typography variant="small" color="textSecondary">
            {state === 'failed' && `${translateErrorReason(i18n, session.failureReason)} `}
            {t(`backup.${state}.message`)}
          </Typography>
        </View>
      </View>
      {action && <PillButton variant="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
});
