import type { ErasureKind } from '@alun/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { useNotices } from '@/hooks/useRuntime';

type Props = {
  target: ErasureKind | 'workouts' | 'guestData';
  /** True while the account and the other devices still hold the data. */
  isPending?: boolean;
  onErase: () => Promise<void>;
};

export function ErasureRow({ target, isPending, onErase }: Props): ReactElement {
  const { t } = useTranslation('accountData');
  const { showMessage } = useNotices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="trash-can-outline"
        title={t(`erasure.${target}.action`)}
        subtitle={isPending ? t('erasure.pending') : undefined}
        isDestructive
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t(`erasure.${target}.title`)}
          message={t(`erasure.${target}.message`)}
          confirmLabel={t(`erasure.${target}.confirm`)}
          isDestructive
          onConfirm={async () => {
            await onErase();
            showMessage(t(`erasure.${target}.done`));
          }}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
