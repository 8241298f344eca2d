import type { AccountStorage } from '../accountStorage';

/** Each page is a separate storage call, so a long history never blocks the UI thread at once. */
const PAGE_SIZE = 100;
const MAX_READING_COUNT = 10;

export interface WatchWaterReading {
  sessionId: string;
  time: number;
  measuredTempC: number;
  /** The forecast's value for the same hour. */
  forecastTempC: number | null;
}

/** Returns the spot's latest readings among the newest `sessionCount` sessions, newest first. */
export async function readWaterReadings(
  { sessions }: AccountStorage,
  spotId: string,
  sessionCount: number,
): Promise<WatchWaterReading[]> {
  const ids = sessions.listIds().slice(0, sessionCount);
  const readings: WatchWaterReading[] = [];
  while (ids.length > 0 && readings.length < MAX_READING_COUNT) {
    for (const { session } of await sessions.readSessions(ids.splice(0, PAGE_SIZE))) {
      if (session.spotId !== spotId || session.measuredWaterTempC === null) continue;
      readings.push({
        sessionId: session.id,
        time: session.startedAt,
        measuredTempC: session.measuredWaterTempC,
        forecastTempC: session.conditionsSnapshot?.waterTempC ?? null,
      });
    }
  }
  return readings.slice(0, MAX_READING_COUNT);
}
