import { SECOND_MS, type CodeRecipient } from '@alun/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClock } from '@/hooks/useClock';
import { useServices } from '@/hooks/useRuntime';
import { ErrorBanner } from '../ErrorBanner';
import { PillButton } from '../PillButton';
import { AddressForm, type AddressFormProps } from './AddressForm';
import { CodeForm } from './CodeForm';

type Props = Omit<AddressFormProps, 'submitLabel' | 'onSubmit'> & {
  onRequestCode: (recipient: CodeRecipient) => Promise<void>;
  onSubmitCode: (recipient: CodeRecipient, code: string) => Promise<void>;
};

/** Gives a slow message time to arrive, since a new code replaces it. */
const RESEND_DELAY_MS = 30 * SECOND_MS;

/** Asks for an address, sends a one-time code to it, and asks for that code. */
export function CodeFlow({ onRequestCode, onSubmitCode, ...formProps }: Props): ReactElement {
  const { channel, initialAddress, isReadOnly } = formProps;
  const { t } = useTranslation('signIn');
  const { clock } = useServices();
  const [address, setAddress] = useState(initialAddress);
  const [sentAt, setSentAt] = useState<number | null>(null);
  const resendDelayS = useClock((now) =>
    sentAt === null ? 0 : Math.max(0, Math.ceil((sentAt + RESEND_DELAY_MS - now) / SECOND_MS)),
  );

  async function sendCode(newAddress: string): Promise<void> {
    await onRequestCode({ channel, address: newAddress });
    setAddress(newAddress);
    setSentAt(clock.getTime());
  }
  const resend = useMutation({ mutationFn: () => sendCode(address) });

  if (sentAt === null) {
    return (
      <AddressForm
        {...formProps}
        initialAddress={address}
        submitLabel={t('code.send')}
        onSubmit={sendCode}
      />
    );
  }
  return (
    <>
      <CodeForm
        key={sentAt}
        address={address}
        onSubmit={(code) => onSubmitCode({ channel, address }, code)}
      />
      <ErrorBanner error={resend.error} />
      <PillButton
        label={resendDelayS > 0 ? t('code.resendIn', { resendDelayS }) : t('code.resend')}
        variant="secondary"
        isDisabled={resendDelayS > 0}
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
      {!isReadOnly && (
        <PillButton
          label={t(`code.${channel}.change`)}
          variant="plain"
          isDisabled={resend.isPending}
          onPress={() => {
            resend.reset();
            setSentAt(null);
          }}
        />
      )}
    </>
  );
}
