import { countNoteCharacters, MAX_NOTE_LENGTH, type Session } from '@alun/core';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useErrorMessage } from '../useErrorMessage';
import { useSessionActions } from './useSessionActions';

const AUTOSAVE_DELAY_MS = 1000;

export interface NoteDraft {
  text: string;
  characterCount: number;
  isUnsaved: boolean;
  /** Why the text is not saved: it is too long, or the last write failed. */
  errorMessage: string | undefined;
  canRetry: boolean;
  changeText(text: string): void;
  /** Resolves to false when the text is too long or the write fails. The text is kept. */
  saveDraft(): Promise<boolean>;
}

/** The note being edited. It is saved after a pause in typing and when the app is backgrounded. */
export function useNoteDraft({ id, note }: Session): NoteDraft {
  const { t } = useTranslation('sessions');
  const getErrorMessage = useErrorMessage();
  const { saveNote } = useSessionActions(id);
  const [draft, setDraft] = useState<{ text: string; isSaved: boolean } | null>(null);
  const [error, setError] = useState<unknown>(null);
  // Once the stored note equals the draft, the field follows it again, and so follows a sync.
  if (draft?.isSaved && draft.text === (note ?? '')) setDraft(null);

  const text = draft?.text ?? note ?? '';
  const characterCount = countNoteCharacters(text);
  const excessCount = characterCount - MAX_NOTE_LENGTH;
  const isUnsaved = draft !== null && !draft.isSaved;

  const saveDraft = useCallback(async (): Promise<boolean> => {
    if (!isUnsaved) return true;
    if (excessCount > 0) return false;
    try {
      await saveNote(draft.text);
    } catch (saveError) {
      setError(saveError);
      return false;
    }
    setError(null);
    setDraft((current) => (current === draft ? { ...draft, isSaved: true } : current));
    return true;
  }, [draft, isUnsaved, excessCount, saveNote]);

  useEffect(() => {
    if (!isUnsaved) return undefined;
    const timer = setTimeout(saveDraft, AUTOSAVE_DELAY_MS);
    const subscription = AppState.addEventListener('change', saveDraft);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [isUnsaved, saveDraft]);

  const lengthMessage = excessCount > 0 ? t('note.tooLong', { count: excessCount }) : undefined;
  const canRetry = lengthMessage === undefined && error !== null;
  return {
    text,
    characterCount,
    isUnsaved,
    errorMessage: canRetry ? getErrorMessage(error) : lengthMessage,
    canRetry,
    changeText: (changedText) => setDraft({ text: changedText, isSaved: false }),
    saveDraft,
  };
}
