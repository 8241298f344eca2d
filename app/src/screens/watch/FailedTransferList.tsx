import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { SectionHeading } from '@/components/SectionHeading';
import { Typography } from '@/components/Typography';
import { useFailedTransfers } from '@/hooks/watch/useFailedTransfers';

export function FailedTransferList(): ReactElement {
  const { t } = useTranslation(['watch', 'common']);
  const { transfers, isRetrying, retryTransfers, discardTransfer } = useFailedTransfers();
  const [selectedSessionId, setSelectedSessionId] = useState<string | null>(null);
  const isRetryable = transfers.some(
    ({ reason }) => reason === 'storageWriteFailed' || reason === 'unknown',
  );
  return (
    <>
      {transfers.length > 0 && (
        <>
          <SectionHeading title={t('failures.heading')} />
          {transfers.map(({ sessionId, reason }) => (
            <Panel key={sessionId}>
              <Typography variant="bodyStrong" color="warning">
                {t(`failures.${reason}.title`)}
              </Typography>
              <Typography variant="small" color="textSecondary">
                {t(`failures.${reason}.text`)}
              </Typography>
              {reason === 'watchFileCorrupt' && (
                <PillButton
                  label={t('failures.discard')}
                  variant="secondary"
                  onPress={() => setSelectedSessionId(sessionId)}
                />
              )}
            </Panel>
          ))}
          {isRetryable && (
            <PillButton label={t('common:retry')} isLoading={isRetrying} onPress={retryTransfers} />
          )}
        </>
      )}
      {selectedSessionId !== null && (
        <ConfirmDialog
          title={t('failures.discardTitle')}
          message={t('failures.discardMessage')}
          confirmLabel={t('failures.discardConfirm')}
          isDestructive
          onConfirm={() => discardTransfer(selectedSessionId)}
          onClose={() => setSelectedSessionId(null)}
        />
      )}
    </>
  );
}
