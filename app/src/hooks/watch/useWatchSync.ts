import { WatchFileError } from '@alun/core';
import { useEffect } from 'react';
import { useLanguage } from '../useDevicePreferences';
import { useOnForeground } from '../useOnForeground';
import { useAccount, useNotices, useRuntime, useServices } from '../useRuntime';
import { useFileScan } from './useFileScan';
import { useWatchConnection } from './useWatchConnection';
import { useWatchFavourites } from './useWatchFavourites';
import { useWatchSyncInstance } from './useWatchSyncInstance';

function useFileReceiver(): void {
  const link = useServices().watch;
  const { showError } = useNotices();
  const scanFiles = useFileScan();
  useOnForeground(scanFiles);
  useEffect(() => {
    void scanFiles();
    return link?.onFileReceived(scanFiles);
  }, [link, scanFiles]);
  useEffect(
    () =>
      link?.onReceiveError(() =>
        showError(new WatchFileError('watchFileNotReceived', 'failed to copy a received file')),
      ),
    [link, showError],
  );
}

function useContextSender(): void {
  const { device, notices } = useRuntime();
  const { storage } = useAccount();
  const watchSync = useWatchSyncInstance();
  const language = useLanguage();
  const favourites = useWatchFavourites();
  // A newly paired or reinstalled watch has no context, so a change of connection sends it again.
  const connection = useWatchConnection();
  useEffect(() => {
    const sendContext = (): void =>
      void watchSync?.sendContext({ storage, language, favourites }).catch(notices.showError);
    sendContext();
    const stores = [storage.settings, storage.sync, storage.sessions.revision, device.accounts];
    const unsubscribers = stores.map((store) => store.subscribe(sendContext));
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [watchSync, device, notices, storage, language, favourites, connection]);
}

export function useWatchSync(): void {
  useFileReceiver();
  useContextSender();
}
