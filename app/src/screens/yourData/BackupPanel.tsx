import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { SectionHeading } from '@/components/SectionHeading';
import { StatusTag } from '@/components/StatusTag';
import { Typography } from '@/components/Typography';
import { useBackupConsent } from '@/hooks/accountData/useBackupConsent';
import type { DataExport } from '@/hooks/accountData/useDataExport';
import { useFormat } from '@/hooks/useFormat';
import { usePendingUploadCount } from '@/hooks/usePendingUploadCount';
import { usePlan } from '@/hooks/usePlan';
import { getDeviceTimeZone } from '@/i18n/deviceLocale';
import { colors } from '@/theme';
import { ConsentDialog } from './ConsentDialog';
import { WithdrawalDialog } from './WithdrawalDialog';

type Props = { dataExport: DataExport };

export function BackupPanel({ dataExport }: Props): ReactElement {
  const { t } = useTranslation(['accountData', 'profile']);
  const { formatDate } = useFormat();
  const { consent, isKnown } = useBackupConsent();
  const { plan } = usePlan();
  const pendingCount = usePendingUploadCount();
  const [openDialog, setOpenDialog] = useState<'consent' | 'withdrawal' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const statusTag =
    consent === null ? (
      <StatusTag label={t('backup.off')} color={colors.warning} />
    ) : (
      <StatusTag label={t('backup.on')} color={colors.success} />
    );
  const knownState = consent === null ? 'noConsent' : plan;
  return (
    <>
      <SectionHeading title={t('backup.title')} accessory={isKnown && statusTag} />
      <Panel>
        <Typography color="textSecondary">
          {t(`backup.states.${isKnown ? knownState : 'unknown'}`)}
        </Typography>
        {consent !== null && (
          <Typography variant="small" color="textMuted">
            {t('backup.granted', {
              date: formatDate(consent.grantedAt, getDeviceTimeZone(consent.grantedAt), 'date'),
              version: consent.policyVersion,
            })}
          </Typography>
        )}
        {pendingCount > 0 && (
          <Typography variant="smallStrong">
            {t('profile:account.pending', { count: pendingCount })}
          </Typography>
        )}
        {isKnown && (
          <PillButton
            label={t(consent === null ? 'backup.turnOn' : 'backup.turnOff')}
            variant="secondary"
            onPress={() => setOpenDialog(consent === null ? 'consent' : 'withdrawal')}
          />
        )}
      </Panel>
      {openDialog === 'consent' && <ConsentDialog onClose={closeDialog} />}
      {openDialog === 'withdrawal' && (
        <WithdrawalDialog dataExport={dataExport} onClose={closeDialog} />
      )}
    </>
  );
}
