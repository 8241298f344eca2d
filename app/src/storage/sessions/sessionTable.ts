import { packedDetailsSchema, sessionSchema, type PackedDetails, type Session } from '@alun/core';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordStore } from '../recordStore';

const sessionRecordSchema = z.object({
  session: sessionSchema,
  /** True when the account holds the session. Later edits may still be pending. */
  isUploaded: z.boolean(),
  /** The id of the workout that this phone wrote to its health store. */
  healthRecordId: z.string().nullable(),
});
export type SessionRecord = z.infer<typeof sessionRecordSchema>;

/** Records named `<kind>/<sessionId>` that exist only while their session does. */
const ATTACHMENT_KINDS = ['sessionDetails', 'pendingUpload', 'pendingConditions'] as const;
/** `pendingDeletion` becomes `deletedSession` once the server has the tombstone. */
const TOMBSTONE_KINDS = ['pendingDeletion', 'deletedSession'] as const;
/** `pendingWorkout` outlives a pruned session, whose workout is still written. */
export type RelatedKind =
  (typeof ATTACHMENT_KINDS)[number] | (typeof TOMBSTONE_KINDS)[number] | 'pendingWorkout';

export const SUMMARY_PREFIX = 'session/';
const TIMESTAMP_LENGTH = 15;
const ID_OFFSET = SUMMARY_PREFIX.length + TIMESTAMP_LENGTH + 1;

/** The name starts with `startedAt`, so the keys alone give the list order. */
function getSummaryName({ startedAt, id }: Pick<Session, 'startedAt' | 'id'>): string {
  return `${SUMMARY_PREFIX}${String(startedAt).padStart(TIMESTAMP_LENGTH, '0')}-${id}`;
}

export function getRelatedName(kind: RelatedKind, sessionId: string): string {
  return `${kind}/${sessionId}`;
}

/** The inverse of `getSummaryName` and `getRelatedName`. */
function getSessionId(name: string): string | undefined {
  return name.startsWith(SUMMARY_PREFIX) ? name.slice(ID_OFFSET) : name.split('/')[1];
}

/**
 * Record-level access to one account's sessions. A session exists once its summary does, and
 * until its tombstone does, so writing the summary last and the tombstone first is crash-safe.
 */
export class SessionTable {
  /** Increments after each update that wrote or removed a record. */
  readonly revision: StoreApi<number> = createStore(() => 0);
  private readonly records: RecordStore;
  private readonly mutex = new Mutex();
  private readonly summaryNames = new Map<string, string>();
  private sortedIds: string[] | null = null;
  private hasUnpublishedChange = false;

  constructor(records: RecordStore) {
    this.records = records;
    const deletedIds = new Set(TOMBSTONE_KINDS.flatMap((kind) => this.listRelatedIds(kind)));
    for (const name of records.listNames(SUMMARY_PREFIX)) {
      const id = name.slice(ID_OFFSET);
      if (!deletedIds.has(id)) this.summaryNames.set(id, name);
    }
  }

  /** Serializes read-modify-write sequences. Every write below must run inside it. */
  runUpdate<Result>(update: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(update).finally(() => {
      if (!this.hasUnpublishedChange) return;
      this.hasUnpublishedChange = false;
      this.revision.setState((revision) => revision + 1);
    });
  }

  /** Newest first, unreadable sessions included. */
  listIds(): readonly string[] {
    this.sortedIds ??= [...this.summaryNames.values()]
      .sort()
      .reverse()
      .map((name) => name.slice(ID_OFFSET));
    return this.sortedIds;
  }

  /** Counts the summaries that failed validation since launch. */
  countUnreadable(): number {
    return this.records.unreadableNames.getState().filter((name) => name.startsWith(SUMMARY_PREFIX))
      .length;
  }

  hasSession(id: string): boolean {
    return this.summaryNames.has(id);
  }

  isDeleted(id: string): boolean {
    return TOMBSTONE_KINDS.some((kind) => this.hasRelated(kind, id));
  }

  /** Skips missing and unreadable sessions. */
  async readSessions(ids: readonly string[] = this.listIds()): Promise<SessionRecord[]> {
    const names = ids.flatMap((id) => this.summaryNames.get(id) ?? []);
    return (await this.records.readRecords(names, sessionRecordSchema)).filter(
      (record) => record !== undefined,
    );
  }

  async readSession(id: string): Promise<SessionRecord | undefined> {
    return (await this.readSessions([id]))[0];
  }

  /** Reads the newest `count` readable sessions. */
  async readNewestSessions(count: number): Promise<SessionRecord[]> {
    const ids = this.listIds();
    const newest: SessionRecord[] = [];
    for (let offset = 0; offset < ids.length && newest.length < count;) {
      const pageIds = ids.slice(offset, offset + count - newest.length);
      newest.push(...(await this.readSessions(pageIds)));
      offset += pageIds.length;
    }
    return newest;
  }

  async writeSessions(sessionRecords: readonly SessionRecord[]): Promise<void> {
    await this.records.writeRecords(
      sessionRecords.map((record) => [
        getSummaryName(record.session),
        sessionRecordSchema.parse(record),
      ]),
    );
    const replacedNames: string[] = [];
    for (const { session } of sessionRecords) {
      const previousName = this.summaryNames.get(session.id);
      this.hasUnpublishedChange = true;
      if (previousName === getSummaryName(session)) continue;
      if (previousName !== undefined) replacedNames.push(previousName);
      this.summaryNames.set(session.id, getSummaryName(session));
      this.sortedIds = null;
    }
    await this.records.removeRecords(replacedNames);
  }

  /** Removes summaries, then their attachments. It writes no tombstone. */
  async removeSessions(ids: readonly string[]): Promise<void> {
    await this.records.removeRecords(ids.flatMap((id) => this.summaryNames.get(id) ?? []));
    for (const id of ids)
      this.hasUnpublishedChange = this.summaryNames.delete(id) || this.hasUnpublishedChange;
    this.sortedIds = null;
    for (const kind of ATTACHMENT_KINDS) await this.removeRelated(kind, ids);
  }

  /** Writes tombstones, then removes everything that the phone holds of the sessions. */
  async deleteSessions(
    ids: readonly string[],
    tombstoneKind: (typeof TOMBSTONE_KINDS)[number],
  ): Promise<void> {
    await this.writeRelated(
      tombstoneKind,
      ids.filter((id) => !this.hasRelated(tombstoneKind, id)),
    );
    await this.removeSessions(ids);
    await this.removeRelated('pendingWorkout', ids);
    await this.records.removeQuarantinedRecords((name) =>
      ids.some((id) => id === getSessionId(name)),
    );
  }

  readDetails(id: string): Promise<PackedDetails | undefined> {
    return this.records.readRecord(getRelatedName('sessionDetails', id), packedDetailsSchema);
  }

  hasRelated(kind: RelatedKind, id: string): boolean {
    return this.records.hasRecord(getRelatedName(kind, id));
  }

  listRelatedIds(kind: RelatedKind): string[] {
    const prefix = getRelatedName(kind, '');
    return this.records.listNames(prefix).map((name) => name.slice(prefix.length));
  }

  async writeRelated(kind: RelatedKind, ids: readonly string[], value: object = {}): Promise<void> {
    await this.records.writeRecords(ids.map((id) => [getRelatedName(kind, id), value]));
    this.hasUnpublishedChange ||= ids.length > 0;
  }

  async removeRelated(kind: RelatedKind, ids: readonly string[]): Promise<void> {
    const storedIds = ids.filter((id) => this.hasRelated(kind, id));
    await this.records.removeRecords(storedIds.map((id) => getRelatedName(kind, id)));
    this.hasUnpublishedChange ||= storedIds.length > 0;
  }

  /** Removes what an interrupted save or deletion left behind. */
  removeOrphans(): Promise<void> {
    return this.runUpdate(async () => {
      await this.records.removeRecords(
        this.records
          .listNames(SUMMARY_PREFIX)
          .filter((name) => !this.hasSession(name.slice(ID_OFFSET))),
      );
      for (const kind of ATTACHMENT_KINDS) {
        await this.removeRelated(
          kind,
          this.listRelatedIds(kind).filter((id) => !this.hasSession(id)),
        );
      }
    });
  }
}
