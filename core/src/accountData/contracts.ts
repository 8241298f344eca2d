import { z } from 'zod';
import { defineContract, idSchema } from '../api';
import { erasureCutoffsSchema, packedDetailsSchema, sessionSchema } from '../sessions';

const ACCOUNT_OPERATION = { callable: 'account', access: 'user' } as const;

const accountRecordSchema = z.object({
  store: z.enum(['firestore', 'auth']),
  path: z.string(),
  value: z.unknown(),
});
export type AccountRecord = z.infer<typeof accountRecordSchema>;

/** Counts what the account holds on either plan, hidden history included. */
export const countAccountDataContract = defineContract({
  ...ACCOUNT_OPERATION,
  operation: 'countAccountData',
  request: z.object({}),
  response: z.object({ sessionCount: z.int(), trackCount: z.int() }),
});

/** Returns every record of the account except its sessions. */
export const exportRecordsContract = defineContract({
  ...ACCOUNT_OPERATION,
  operation: 'exportRecords',
  request: z.object({}),
  response: z.object({ records: z.array(accountRecordSchema) }),
});

const exportCursorSchema = z.object({
  sessionId: idSchema,
  backupGeneration: z.int().min(0),
  /** The size of the previous page, from which the next one is read in one batch. */
  entryCount: z.int().min(1),
});

const exportPageSchema = z.object({
  sessions: z.array(z.object({ session: sessionSchema, details: packedDetailsSchema.nullable() })),
  deletedSessionIds: z.array(idSchema),
  /** Documents that fail validation, as stored. */
  unreadableRecords: z.array(accountRecordSchema),
  erasureCutoffs: erasureCutoffsSchema,
  /** Null on the last page. */
  nextCursor: exportCursorSchema.nullable(),
});
export type ExportPage = z.infer<typeof exportPageSchema>;

/** Fails with the reason `concurrentUpdate` when a consent withdrawal intervenes. */
export const exportSessionsContract = defineContract({
  ...ACCOUNT_OPERATION,
  operation: 'exportSessions',
  request: z.object({ cursor: exportCursorSchema.nullable() }),
  response: exportPageSchema,
});

export const deleteAccountContract = defineContract({
  ...ACCOUNT_OPERATION,
  access: 'recentUser',
  operation: 'deleteAccount',
  request: z.object({}),
  response: z.object({}),
});

/**
 * Reports whether `userId` has a deletion marker, and finishes the caller's own deletion. It starts
 * none. It is public because a deleted user has no ID token.
 */
export const resumeAccountDeletionContract = defineContract({
  ...ACCOUNT_OPERATION,
  access: 'public',
  operation: 'resumeAccountDeletion',
  request: z.object({ userId: z.string().min(1).max(128) }),
  response: z.object({ isDeleted: z.boolean() }),
});
