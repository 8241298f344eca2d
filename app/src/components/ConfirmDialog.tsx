import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';
import { ErrorBanner } from './ErrorBanner';
import { PillButton } from './PillButton';
import { Typography } from './Typography';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
};

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({ mutationFn: async () => onConfirm() });
  return (
    <Dialog
      title={title}
      onClose={() => isPending || onClose()}
      footer={
        <>
          <PillButton
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isPending}
            onPress={() => mutate(undefined, { onSuccess: () => onClose() })}
          />
          <PillButton
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            isDisabled={isPending}
            onPress={onClose}
          />
        </>
      }
    >
      <Typography color="textSecondary">{message}</Typography>
      {children}
      <ErrorBanner error={error} />
    </Dialog>
  );
}
