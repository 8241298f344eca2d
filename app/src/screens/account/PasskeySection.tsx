import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ErrorBanner } from '@/components/ErrorBanner';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PillButton } from '@/components/PillButton';
import { SectionHeading } from '@/components/SectionHeading';
import { Spinner } from '@/components/Spinner';
import { Typography } from '@/components/Typography';
import { usePasskeys } from '@/hooks/signIn/usePasskeys';
import { useSignInOptions } from '@/hooks/signIn/useSignInOptions';
import { useFormat } from '@/hooks/useFormat';
import { getDeviceTimeZone } from '@/i18n/deviceLocale';

export function PasskeySection(): ReactElement | null {
  const { t } = useTranslation('signIn');
  const format = useFormat();
  const provider = useSignInOptions().passkeys;
  const { query, addPasskey, removePasskey } = usePasskeys();
  const addition = useMutation({ mutationFn: addPasskey });
  const [selectedPasskeyId, setSelectedPasskeyId] = useState<string | null>(null);
  const passkeys = query.data ?? [];
  const formatDate = (time: number): string =>
    format.formatDate(time, getDeviceTimeZone(time), 'date');

  // Passkeys from another device stay removable on a phone that cannot create them.
  if (provider === null && passkeys.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('passkeys.title')} />
      <Typography variant="small" color="textSecondary">
        {t('passkeys.description')}
      </Typography>
      {query.isPending && (
        <ListGroup>
          <Spinner />
        </ListGroup>
      )}
      <ErrorBanner error={query.error} onRetry={query.refetch} />
      {passkeys.length > 0 && (
        <ListGroup>
          {passkeys.map(({ id, createdAt, lastUsedAt }) => (
            <ListRow
              key={id}
              icon="account-key-outline"
              title={t('passkeys.added', { date: formatDate(createdAt) })}
              subtitle={
                lastUsedAt === null
                  ? t('passkeys.neverUsed')
                  : t('passkeys.lastUsed', { date: formatDate(lastUsedAt) })
              }
              accessory={
                <IconButton
                  icon="trash-can-outline"
                  label={t('passkeys.removeLabel', { date: formatDate(createdAt) })}
                  onPress={() => setSelectedPasskeyId(id)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      {provider !== null && query.isSuccess && (
        <>
          <ErrorBanner error={addition.error} />
          <PillButton
            label={t('passkeys.add')}
            icon="plus"
            variant="secondary"
            isLoading={addition.isPending}
            onPress={() => addition.mutate(provider)}
          />
        </>
      )}
      {selectedPasskeyId !== null && (
        <ConfirmDialog
          title={t('passkeys.removeTitle')}
          message={t('passkeys.removeMessage')}
          confirmLabel={t('passkeys.remove')}
          isDestructive
          onConfirm={() => removePasskey(selectedPasskeyId).then(addition.reset)}
          onClose={() => setSelectedPasskeyId(null)}
        />
      )}
    </>
  );
}
