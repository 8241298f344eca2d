import { emailAddressSchema, phoneNumberSchema, type CodeChannel } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSubmitForm } from '@/hooks/signIn/useSubmitForm';
import { ErrorBanner } from '../ErrorBanner';
import { PillButton } from '../PillButton';
import { Typography } from '../Typography';
import { CredentialField } from './CredentialField';

export type AddressFormProps = {
  channel: CodeChannel;
  description: string;
  initialAddress: string;
  label?: string;
  isReadOnly?: boolean;
  submitLabel: string;
  /** Receives the normalized address. */
  onSubmit: (address: string) => Promise<void>;
};

const SCHEMAS = {
  email: z.object({ address: emailAddressSchema }),
  phone: z.object({ address: phoneNumberSchema }),
};

/** Asks for one email address or phone number. */
export function AddressForm({
  channel,
  description,
  initialAddress,
  label,
  isReadOnly,
  submitLabel,
  onSubmit,
}: AddressFormProps): ReactElement {
  const { t } = useTranslation('signIn');
  const { control, submitForm, isSubmitting, submitError } = useSubmitForm(
    SCHEMAS[channel],
    { address: initialAddress },
    ({ address }) => onSubmit(address),
  );
  return (
    <>
      <Typography color="textSecondary">{description}</Typography>
      <CredentialField
        control={control}
        name="address"
        kind={channel}
        label={label}
        hint={channel === 'phone' && !isReadOnly ? t('fields.phoneHint') : undefined}
        readOnly={isReadOnly}
        autoFocus={initialAddress === ''}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={submitError} />
      <PillButton label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
