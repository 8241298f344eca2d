import type { Position } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { useRequestPosition } from '@/hooks/map/useRequestPosition';
import { usePermission } from '@/hooks/usePermission';
import { useNotices } from '@/hooks/useRuntime';
import { colors } from '@/theme';

type Props = { onLocate: (position: Position) => void };

export function LocateButton({ onLocate }: Props): ReactElement {
  const { t } = useTranslation('map');
  const { showMessage } = useNotices();
  const { openSettings } = usePermission('location');
  const { mutate, reset, isPending, data } = useRequestPosition();
  const requestPosition = (): void =>
    mutate(undefined, {
      onSuccess: (position) => position && onLocate(position),
      onError: () => showMessage(t('locate.failed')),
    });
  return (
    <>
      <IconButton
        icon="crosshairs-gps"
        label={t('locate.label')}
        backgroundColor={colors.raised}
        isDisabled={isPending}
        onPress={requestPosition}
      />
      {data === null && (
        <ConfirmDialog
          title={t('locate.deniedTitle')}
          message={t('locate.deniedMessage')}
          confirmLabel={t('locate.openSettings')}
          onConfirm={openSettings}
          onClose={reset}
        />
      )}
    </>
  );
}
