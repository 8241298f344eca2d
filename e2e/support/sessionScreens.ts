import { DAY_MS } from '@alun/core';

/** 06:00 in Bali on 1 June 2025. */
export const FIRST_START_TIME = Date.parse('2025-06-01T06:00+08:00');

/** One recording per day from FIRST_START_TIME, with ids day-1, day-2 and so on. */
export function createDailyRecordings(dayCount, options = {}) {
  return Array.from({ length: dayCount }, (_recording, index) => ({
    id: `day-${index + 1}`,
    startedAt: FIRST_START_TIME + index * DAY_MS,
    ...options,
  }));
}

export function openSessionList(app) {
  return app.openScreen('Tabs', { screen: 'Sessions' });
}

export function getSessionRows(app) {
  return app.page.getByTestId('session-list').getByTestId('session-row');
}

export async function openNewestSession(app) {
  await openSessionList(app);
  await getSessionRows(app).first().click();
}

/** Overwrites the stored record whose key matches `keyPattern` with invalid JSON. */
export function corruptRecord(app, keyPattern) {
  return app.page.evaluate(async (keyPattern) => {
    const store = window.alunDev.runtime.services.keyValueStore;
    const key = (await store.getAllKeys()).find((storedKey) => keyPattern.test(storedKey));
    await store.multiSet([[key, '{"schemaVersion":']]);
  }, keyPattern);
}
