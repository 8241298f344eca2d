import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Typography } from '@/components/Typography';
import { useBackupConsent } from '@/hooks/accountData/useBackupConsent';
import type { DataExport } from '@/hooks/accountData/useDataExport';
import { useNotices } from '@/hooks/useRuntime';
import { ExportControls } from './ExportControls';

type Props = { dataExport: DataExport; onClose: () => void };

export function WithdrawalDialog({ dataExport, onClose }: Props): ReactElement {
  const { t } = useTranslation('accountData');
  const { withdrawConsent } = useBackupConsent();
  const { showMessage } = useNotices();
  const [copiedCount, setCopiedCount] = useState(0);
  return (
    <ConfirmDialog
      title={t('withdrawal.title')}
      message={t('withdrawal.message')}
      confirmLabel={t('withdrawal.confirm')}
      isDestructive
      onConfirm={async () => {
        await withdrawConsent(setCopiedCount);
        showMessage(t('withdrawal.done'));
      }}
      onClose={onClose}
    >
      <ExportControls dataExport={dataExport} label={t('export.first')} variant="secondary" />
      {copiedCount > 0 && (
        <Typography variant="small" color="textSecondary" isTabular>
          {t('withdrawal.progress', { count: copiedCount })}
        </Typography>
      )}
    </ConfirmDialog>
  );
}
