import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { PillButton } from '@/components/PillButton';
import { Typography } from '@/components/Typography';
import { useBackupConsent } from '@/hooks/accountData/useBackupConsent';

type Props = { onClose: () => void; onOpenPolicy?: () => void };

export function ConsentDialog({ onClose, onOpenPolicy = onClose }: Props): ReactElement {
  const { t } = useTranslation('accountData');
  const navigation = useNavigation();
  const { grantConsent } = useBackupConsent();
  return (
    <ConfirmDialog
      title={t('consent.title')}
      message={t('consent.message')}
      confirmLabel={t('consent.allow')}
      cancelLabel={t('consent.decline')}
      onConfirm={grantConsent}
      onClose={onClose}
    >
      <Typography color="textSecondary">{t('consent.withdrawalHint')}</Typography>
      <PillButton
        label={t('consent.readPolicy')}
        variant="plain"
        onPress={() => {
          navigation.navigate('Legal', { document: 'privacy' });
          onOpenPolicy();
        }}
      />
    </ConfirmDialog>
  );
}
