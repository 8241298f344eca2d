import { z } from 'zod';
import { recordingSchema, type Recording } from '../sessions';
import { WATCH_PROTOCOL_VERSION, watchUserIdSchema } from './messages';

const FILE_FORMAT = 'alun-watch-session';

/** The fields that every version of the file has. */
const headerSchema = z.object({ format: z.literal(FILE_FORMAT), schemaVersion: z.int().min(1) });

const watchSessionFileSchema = headerSchema.extend({
  /** The context's `userId` when the recording started; null for the guest. */
  userId: watchUserIdSchema.nullable(),
  recording: recordingSchema,
});
export type WatchSessionFile = z.infer<typeof watchSessionFileSchema>;

export class WatchFileError extends Error {
  override readonly name = 'WatchFileError';
  readonly reason:
    | 'watchFileCorrupt'
    | 'watchFileVersionUnsupported'
    | 'watchFileNotReceived'
    | 'watchFileNotStored';

  constructor(reason: WatchFileError['reason'], message: string) {
    super(message);
    this.reason = reason;
  }
}

export function encodeWatchSessionFile(userId: string | null, recording: Recording): string {
  const file: WatchSessionFile = {
    format: FILE_FORMAT,
    schemaVersion: WATCH_PROTOCOL_VERSION,
    userId,
    recording,
  };
  return JSON.stringify(file);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError is dropped because it quotes the text, which holds positions.
    throw new WatchFileError('watchFileCorrupt', `text of length ${text.length} is not valid JSON`);
  }
}

function parseFields<Value>(schema: z.ZodType<Value>, json: unknown): Value {
  const result = schema.safeParse(json);
  if (!result.success) throw new WatchFileError('watchFileCorrupt', z.prettifyError(result.error));
  return result.data;
}

/** Throws WatchFileError when `text` is truncated, invalid or of a newer version. */
export function parseWatchSessionFile(text: string): WatchSessionFile {
  const json = parseJson(text);
  const { schemaVersion } = parseFields(headerSchema, json);
  if (schemaVersion > WATCH_PROTOCOL_VERSION) {
    throw new WatchFileError(
      'watchFileVersionUnsupported',
      `schemaVersion ${schemaVersion} exceeds WATCH_PROTOCOL_VERSION (${WATCH_PROTOCOL_VERSION})`,
    );
  }
  return parseFields(watchSessionFileSchema, json);
}

/** `attemptId` must differ for each transfer: the phone cannot receive a name that it still holds. */
export function createWatchFileName(sessionId: string, attemptId: string): string {
  return `${sessionId}.${attemptId}.json`;
}

/** Identifies the session of a file whose content is unreadable. */
export function getWatchFileSessionId(fileName: string): string {
  return fileName.replace(/\.[^.]+\.json$/, '');
}
