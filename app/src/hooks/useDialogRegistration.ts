import { useLayoutEffect } from 'react';

let openDialogCount = 0;

/** Counts the calling dialog as open while it is mounted. */
export function useDialogRegistration(): void {
  useLayoutEffect(() => {
    openDialogCount += 1;
    return () => {
      openDialogCount -= 1;
    };
  }, []);
}

/** A prompt that opens by itself waits while this is true: iOS presents one dialog at a time. */
export function hasOpenDialog(): boolean {
  return openDialogCount > 0;
}
