import { ApiError } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ErrorBanner } from '@/components/ErrorBanner';
import { PillButton, type ButtonVariant } from '@/components/PillButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Typography } from '@/components/Typography';
import type { DataExport } from '@/hooks/accountData/useDataExport';

type Props = { dataExport: DataExport; label: string; variant: ButtonVariant };

export function ExportControls({ dataExport, label, variant }: Props): ReactElement {
  const { t } = useTranslation('accountData');
  const { isRunning, progress, summary, error, startExport, cancelExport } = dataExport;
  if (isRunning) {
    const status =
      progress === null ? t('export.preparing') : t('export.progress', { ...progress });
    return (
      <>
        <ProgressBar
          label={status}
          fraction={progress === null ? 0 : progress.exportedCount / progress.totalCount}
        />
        <Typography variant="small" color="textSecondary" isTabular>
          {status}
        </Typography>
        <PillButton label={t('export.cancel')} variant="secondary" onPress={cancelExport} />
      </>
    );
  }
  return (
    <>
      {summary && (
        <Banner
          tone={summary.scope === 'complete' ? 'success' : 'warning'}
          message={t(`export.${summary.scope}`, { count: summary.sessionCount })}
        />
      )}
      <ErrorBanner error={error} />
      <PillButton
        label={label}
        icon="tray-arrow-down"
        variant={variant}
        onPress={() => startExport('complete')}
      />
      {error instanceof ApiError && (
        <PillButton
          label={t('export.startPhoneOnly')}
          variant="plain"
          onPress={() => startExport('phoneOnly')}
        />
      )}
    </>
  );
}
