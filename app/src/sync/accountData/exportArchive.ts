import {
  DATA_CATEGORIES,
  DETAILS_FIELDS,
  findDataRecord,
  formatSessionGpx,
  getWallClockDate,
  PRIVACY_POLICY_VERSION,
  selectCategoryFields,
  SESSION_FIELDS,
  unpackDetails,
  type DataCategory,
  type DataStore,
  type FieldRule,
  type Session,
} from '@alun/core';
import type { SessionCopy } from './resolveSession';
import type { ZipWriter } from './zipWriter';

const EXPORT_SCHEMA_VERSION = 1;

/** `phoneOnly` lacks whatever the account holds and the phone does not. */
export type ExportScope = 'complete' | 'phoneOnly';

export interface ExportSummary {
  scope: ExportScope;
  sessionCount: number;
  /** Sessions whose waves, tracks and strokes were in none of the sources read. */
  sessionIdsWithoutDetails: string[];
  unreadableRecordCount: number;
}

/** Writes each timestamp in ISO 8601. A timestamp of 0 means "never" and becomes null. */
function formatJson(value: unknown, indent: number = 2): string {
  return JSON.stringify(
    value,
    (name, field: unknown) => {
      if (typeof field !== 'number' || !(name.endsWith('At') || name === 'time')) return field;
      return field === 0 ? null : new Date(field).toJSON();
    },
    indent,
  );
}

/** The export format. Measurements are written at once; only summaries wait for the end. */
export class ExportArchive {
  private readonly writer: ZipWriter;
  private readonly sessions: Session[] = [];
  private readonly records: { store: DataStore; path: string; value: unknown; rule: FieldRule }[] =
    [];
  private readonly sessionIdsWithoutDetails: string[] = [];
  private unreadableRecordCount = 0;

  constructor(writer: ZipWriter) {
    this.writer = writer;
  }

  addSession({ session, details }: SessionCopy): void {
    const { id, startedAt, timeZone } = session;
    const localTime = getWallClockDate(startedAt, timeZone).toISOString().slice(0, 16);
    const fileName = `${localTime.replace('T', '_').replace(':', '')}_${id}`;
    const { rides = [], strokes = null } = details === null ? {} : unpackDetails(details);
    this.sessions.push(session);
    this.writer.addEntry(`location/${fileName}.gpx`, formatSessionGpx(session, rides));
    if (details === null) {
      this.sessionIdsWithoutDetails.push(id);
      return;
    }
    const measurements = selectCategoryFields(DETAILS_FIELDS, { ...details, strokes }, 'health');
    this.writer.addEntry(`health/${fileName}.json`, formatJson(measurements, 0));
  }

  /** A record that this version's inventory does not list is exported as an unreadable one. */
  addRecord(store: DataStore, path: string, value: unknown): void {
    const rule = findDataRecord(store, path)?.fields;
    if (rule === undefined) this.addUnreadableRecord(store, path, JSON.stringify(value));
    else this.records.push({ store, path, value, rule });
  }

  addUnreadableRecord(store: DataStore, path: string, text: string): void {
    this.unreadableRecordCount += 1;
    const fileName = `${this.unreadableRecordCount}_${store}_${path.replace(/[^\w-]/g, '_')}`;
    this.writer.addEntry(`unreadable/${fileName}.txt`, text);
  }

  finishArchive(scope: ExportScope, exportedAt: number): ExportSummary {
    this.sessions.sort((left, right) => left.startedAt - right.startedAt);
    for (const category of DATA_CATEGORIES)
      this.writer.addEntry(`${category}.json`, formatJson(this.selectCategory(category)));
    const { sessionIdsWithoutDetails, unreadableRecordCount } = this;
    const summary = {
      scope,
      sessionCount: this.sessions.length,
      sessionIdsWithoutDetails,
      unreadableRecordCount,
    };
    const header = {
      format: 'alun-export',
      schemaVersion: EXPORT_SCHEMA_VERSION,
      exportedAt,
      policyVersion: PRIVACY_POLICY_VERSION,
    };
    this.writer.addEntry('manifest.json', formatJson({ ...header, ...summary }));
    this.writer.finishArchive();
    return summary;
  }

  private selectCategory(category: DataCategory): { sessions: object[]; records: object[] } {
    return {
      sessions: this.sessions.flatMap((session) => {
        const fields = selectCategoryFields(SESSION_FIELDS, session, category);
        return fields ? { id: session.id, ...fields } : [];
      }),
      records: this.records.flatMap(({ store, path, value, rule }) => {
        const fields = selectCategoryFields(rule, value, category);
        return fields ? { store, path, fields } : [];
      }),
    };
  }
}
