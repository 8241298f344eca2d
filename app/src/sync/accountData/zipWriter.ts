import { strToU8, Zip, ZipDeflate } from 'fflate';

/** Higher levels take much longer and barely shrink GPX and JSON further. */
const COMPRESSION_LEVEL = 3;

/** Writes a ZIP archive entry by entry, holding only the current entry in memory. */
export class ZipWriter {
  private readonly chunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.chunks.push(chunk);
  });
  private readonly appendBytes: (bytes: Uint8Array) => void;

  constructor(appendBytes: (bytes: Uint8Array) => void) {
    this.appendBytes = appendBytes;
  }

  addEntry(path: string, text: string): void {
    const entry = new ZipDeflate(path, { level: COMPRESSION_LEVEL });
    this.zip.add(entry);
    entry.push(strToU8(text), true);
    this.flushChunks();
  }

  finishArchive(): void {
    this.zip.end();
    this.flushChunks();
  }

  /** Runs outside fflate's callback, which would catch an error from `appendBytes`. */
  private flushChunks(): void {
    for (const chunk of this.chunks.splice(0)) this.appendBytes(chunk);
  }
}
