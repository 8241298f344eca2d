import type { FileService } from '@/services/files/fileService';

function openFileChooser(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

const objectUrls: string[] = [];

/** Picks with a file input and shares as a download. */
export const browserFiles: FileService = {
  async pickFile() {
    const file = await openFileChooser();
    if (file === undefined) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      releaseFile: () => undefined,
    };
  },
  createOutgoingFile(name, mimeType) {
    const chunks: Uint8Array<ArrayBuffer>[] = [];
    return {
      appendBytes: (bytes) => void chunks.push(bytes.slice()),
      async shareFile() {
        const href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
        objectUrls.push(href);
        Object.assign(document.createElement('a'), { href, download: name }).click();
      },
      discardFile: () => void chunks.splice(0),
    };
  },
  clearOutgoingFiles: () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
