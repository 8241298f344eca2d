import { useEffect, useState, type ReactElement } from 'react';
import { SessionLoader } from '@/components/sessions/SessionLoader';
import type { ScreenProps } from '@/navigation/routes';
import { DeleteSessionDialog } from './DeleteSessionDialog';
import { SessionTabs } from './SessionTabs';

export function SessionScreen({ route, navigation }: ScreenProps<'Session'>): ReactElement | null {
  const { sessionId } = route.params;
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);

  // Navigating after SessionTabs has unmounted bypasses its guard for an unsaved note.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (isDeleted) return null;
  return (
    <>
      <SessionLoader
        key={sessionId}
        sessionId={sessionId}
        renderScreen={(session) => (
          <SessionTabs session={session} onDelete={() => setIsConfirmingDeletion(true)} />
        )}
      />
      {isConfirmingDeletion && (
        <DeleteSessionDialog
          sessionId={sessionId}
          onDeleted={() => setIsDeleted(true)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
