import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService } from './fileService';

const OUTGOING_DIRECTORY_NAME = 'outgoing';

export const expoFiles: FileService = {
  async pickFile() {
    // GPX, TCX and FIT have no MIME type that both platforms' pickers recognize.
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
    if (asset === undefined) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      readBytes: () => file.bytes(),
      releaseFile: () => file.delete(),
    };
  },

  createOutgoingFile(name, mimeType) {
    const file = new File(Paths.cache, OUTGOING_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    return {
      appendBytes(bytes) {
        // When storage is full, `file.write` with `append` raises an uncatchable exception on iOS.
        const handle = file.open(FileMode.Append);
        try {
          handle.writeBytes(bytes);
        } finally {
          handle.close();
        }
      },
      // The file stays: on Android the receiving app may read it after the sheet has closed.
      shareFile: () => shareAsync(file.uri, { mimeType }),
      discardFile: () => file.delete(),
    };
  },

  clearOutgoingFiles() {
    const directory = new Directory(Paths.cache, OUTGOING_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
