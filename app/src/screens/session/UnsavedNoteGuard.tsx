import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { NoteDraft } from '@/hooks/sessions/useNoteDraft';

type Props = { noteDraft: NoteDraft; onKeepEditing: () => void };

/** Saves the note before the screen closes, and asks before discarding one that cannot be saved. */
export function UnsavedNoteGuard({ noteDraft, onKeepEditing }: Props): ReactElement | null {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(noteDraft.isUnsaved, async ({ data: { action } }) => {
    if (await noteDraft.saveDraft()) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  if (blockedAction === null) return null;
  return (
    <ConfirmDialog
      isDestructive
      title={t('note.unsavedTitle')}
      message={noteDraft.errorMessage ?? ''}
      confirmLabel={t('note.discard')}
      cancelLabel={t('note.keepEditing')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => {
        setBlockedAction(null);
        onKeepEditing();
      }}
    />
  );
}
