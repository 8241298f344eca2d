export type FileImportErrorReason =
  | 'unsupportedFormat'
  | 'compressed'
  | 'truncated'
  | 'corrupt'
  | 'noTimes'
  | 'noPositions'
  | 'tooLarge'
  | 'tooLong'
  | 'tooManyWaves';

/** A refused file. Screens choose their text by `reason`; `message` is for developers. */
export class FileImportError extends Error {
  override readonly name = 'FileImportError';
  readonly reason: FileImportErrorReason;

  constructor(reason: FileImportErrorReason, message: string) {
    super(message);
    this.reason = reason;
  }
}
