import { createStore, type StoreApi } from 'zustand/vanilla';

type Notice = { kind: 'message'; text: string } | { kind: 'error'; error: unknown };

/** The transient notice shown over the current screen. */
export interface NoticeStore {
  current: StoreApi<Notice | null>;
  showMessage(text: string): void;
  showError(error: unknown): void;
  dismissNotice(): void;
}

export function createNoticeStore(): NoticeStore {
  const current = createStore<Notice | null>(() => null);
  return {
    current,
    showMessage: (text) => current.setState({ kind: 'message', text }, true),
    showError: (error) => current.setState({ kind: 'error', error }, true),
    dismissNotice: () => current.setState(null, true),
  };
}
