import { MINUTE_MS, SIGN_IN_CODE_TTL_MS, signInCodeSchema } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSubmitForm } from '@/hooks/signIn/useSubmitForm';
import { ErrorBanner } from '../ErrorBanner';
import { PillButton } from '../PillButton';
import { Typography } from '../Typography';
import { CredentialField } from './CredentialField';

type Props = { address: string; onSubmit: (code: string) => Promise<void> };

const SCHEMA = z.object({ code: signInCodeSchema });

/** Submits by itself once the code is complete, whether typed, pasted or autofilled. */
export function CodeForm({ address, onSubmit }: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const { control, submitForm, isSubmitting, submitError } = useSubmitForm(
    SCHEMA,
    { code: '' },
    ({ code }) => onSubmit(code),
  );
  return (
    <>
      <Typography color="textSecondary">
        {t('code.sent', { address, minuteCount: SIGN_IN_CODE_TTL_MS / MINUTE_MS })}
      </Typography>
      <CredentialField
        control={control}
        name="code"
        kind="code"
        autoFocus
        onChangeText={(text) => signInCodeSchema.safeParse(text).success && submitForm()}
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={submitError} />
      <PillButton label={t('confirm')} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
