export interface PickedFile {
  name: string;
  /** Known before reading, so an oversized file is refused without loading it. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Removes the app's temporary copy. Call it whether or not the file was read. */
  releaseFile(): void;
}

/** A file written in chunks, so a large export never has to fit in memory. */
export interface OutgoingFile {
  appendBytes(bytes: Uint8Array): void;
  /** Finishes the file and opens the system's share sheet. */
  shareFile(): Promise<void>;
  discardFile(): void;
}

export interface FileService {
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  createOutgoingFile(name: string, mimeType: string): OutgoingFile;
  /** Removes the temporary copies of shared files. */
  clearOutgoingFiles(): void;
}
