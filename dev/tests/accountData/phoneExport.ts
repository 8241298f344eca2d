import { exportData } from '@/sync/accountData/exportData';
import { readArchive } from './exportReader';

/** A FileService with one outgoing file. `beforeAppend` can fail a write. */
export function createMemoryFiles(beforeAppend = () => {}) {
  const files = {
    chunks: [],
    events: [],
    name: null,
    createOutgoingFile(name) {
      files.name = name;
      return {
        appendBytes(bytes) {
          beforeAppend();
          files.chunks.push(bytes);
        },
        shareFile: async () => void files.events.push('shared'),
        discardFile: () => void files.events.push('discarded'),
      };
    },
  };
  return files;
}

export async function exportPhoneData(phone, { files = createMemoryFiles(), ...options } = {}) {
  await exportData(phone.account, {
    scope: 'complete',
    device: phone.manager.device,
    signal: new AbortController().signal,
    onProgress: () => {},
    files,
    ...options,
  });
  return readArchive(Buffer.concat(files.chunks));
}
