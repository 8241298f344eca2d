import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { Typography } from '@/components/Typography';
import { useEmailVerification } from '@/hooks/signIn/useEmailVerification';

type Props = { email: string };

export function VerificationPanel({ email }: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const { sendLink, checkStatus } = useEmailVerification();
  return (
    <Panel>
      <Typography color="textSecondary">{t('verification.description')}</Typography>
      {sendLink.isSuccess && (
        <Banner tone="success" message={t('verification.resent', { email })} />
      )}
      {checkStatus.data === false && <Banner tone="warning" message={t('verification.pending')} />}
      <ErrorBanner error={sendLink.error ?? checkStatus.error} />
      <PillButton
        label={t('verification.check')}
        isLoading={checkStatus.isPending}
        onPress={() => {
          sendLink.reset();
          checkStatus.mutate();
        }}
      />
      <PillButton
        label={t('verification.resend')}
        variant="plain"
        isLoading={sendLink.isPending}
        onPress={() => {
          checkStatus.reset();
          sendLink.mutate();
        }}
      />
    </Panel>
  );
}
