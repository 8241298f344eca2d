import { z } from 'zod';
import type { AccountStorage } from '../accountStorage';
import { getRelatedName } from './sessionTable';

export type QueueKind = 'pendingUpload' | 'pendingDeletion';

const queueEntrySchema = z.object({
  failureCount: z.int().default(0),
  failureReason: z.string().nullable().default(null),
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

export function readQueueEntries(
  { records }: AccountStorage,
  kind: QueueKind,
  ids: readonly string[],
): Promise<(QueueEntry | undefined)[]> {
  return records.readRecords(
    ids.map((id) => getRelatedName(kind, id)),
    queueEntrySchema,
  );
}
