import { Directory, File, Paths } from 'expo-file-system';
// Importing the library activates WCSession, so this module must load at launch.
import {
  getIsPaired,
  getIsWatchAppInstalled,
  getReachability,
  transferUserInfo,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';
import type { WatchLink } from './watchLink';

/** The library copies each received file here. Its own queue is lost when the app exits. */
const RECEIVED_DIRECTORY_NAME = 'FilesReceived';

export function createNativeWatchLink(): WatchLink | null {
  const directory = new Directory(Paths.document, RECEIVED_DIRECTORY_NAME);
  return {
    async getConnection() {
      if (!(await getIsPaired())) return 'notPaired';
      if (!(await getIsWatchAppInstalled())) return 'appNotInstalled';
      return (await getReachability()) ? 'reachable' : 'paired';
    },
    onConnectionChange(listener) {
      const unsubscribers = [
        watchEvents.addListener('paired', listener),
        watchEvents.addListener('installed', listener),
        watchEvents.addListener('reachability', listener),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    onFileReceived: (listener) => watchEvents.addListener('file-received', listener),
    onReceiveError: (listener) => watchEvents.addListener('file-received-error', listener),
    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    readFile: (fileName) => new File(directory, fileName).text(),
    deleteFile: async (fileName) => new File(directory, fileName).delete(),
    sendAcknowledgement: transferUserInfo,
    sendContext: updateApplicationContext,
  };
}
