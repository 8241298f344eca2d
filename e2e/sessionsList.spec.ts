import { DAY_MS } from '@alun/core';
import { createTestAccount, expect, test } from './support/fixtures';
import {
  corruptRecord,
  createDailyRecordings,
  getSessionRows,
  openSessionList,
} from './support/sessionScreens';

const RETENTION_WARNING = /Your next one removes/;

test('acceptance check 8: the 11th session of a free user leaves 10 listed, without the oldest', async ({
  app,
}) => {
  const recordings = createDailyRecordings(11);
  const rows = getSessionRows(app);
  await app.launchApp();
  await app.openTab('Sessions');
  await expect(app.getText('Start a session on your watch.', { exact: true })).toBeVisible();
  await app.expectAccessible();

  await app.saveSessions(recordings.slice(0, 9));
  await expect(rows).toHaveCount(9);
  await expect(app.getText(RETENTION_WARNING)).toBeHidden();
  await app.saveSessions([recordings[9]]);
  await expect(app.getText(RETENTION_WARNING)).toContainText('Uluwatu (1 Jun 2025)');
  await app.expectAccessible();

  await app.saveSessions([recordings[10]]);
  await expect(rows.first()).toHaveAccessibleName(
    'Uluwatu, Wed 11 Jun 2025 · 06:00, 2 waves, Longest 10 s, On this phone',
  );
  await expect(rows).toHaveCount(10);
  await expect(rows.last()).toContainText('Mon 2 Jun 2025');
  expect((await app.readSessions()).map(({ id }) => id)).not.toContain('day-1');
});

test('reports corrupt records and still shows the others', async ({ app, page }) => {
  await app.launchApp();
  await app.saveSessions(createDailyRecordings(3));
  await corruptRecord(app, /\/session\/.*day-2$/);
  await corruptRecord(app, /\/sessionDetails\/day-3$/);
  await openSessionList(app);
  await expect(app.getText('1 session on this phone can’t be read.')).toBeVisible();
  await expect(getSessionRows(app)).toHaveCount(2);

  await getSessionRows(app).first().click();
  await expect(app.getText('Waves not available', { exact: true })).toBeVisible();
  await expect(page.getByTestId('total-waves')).toHaveText('2');
});

test('pages a Pro history, and hides all but 10 sessions after expiry', async ({ app, page }) => {
  const rows = getSessionRows(app);
  await app.launchApp();
  await app.signIn(await createTestAccount({ plan: 'pro' }));
  await app.setDeviceFaults({ isAirplaneMode: true });
  await app.saveSessions(createDailyRecordings(70, { spotId: null, position: { lat: 0, lon: 0 } }));
  const readKeys = await page.evaluateHandle(() => {
    const store = window.alunDev.runtime.services.keyValueStore;
    const { multiGet } = store;
    const sessionKeys = new Set();
    store.multiGet = (keys) => {
      keys.filter((key) => key.includes('/session/')).forEach((key) => sessionKeys.add(key));
      return multiGet(keys);
    };
    return sessionKeys;
  });
  await openSessionList(app);
  await expect(rows.first()).toContainText('Waiting for signal');
  expect(await readKeys.evaluate((keys) => keys.size)).toBe(20);

  await expect(async () => {
    await page.getByTestId('session-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(rows.last()).toContainText('Sun 1 Jun 2025', { timeout: 200 });
  }).toPass({ intervals: [50] });
  await expect.poll(() => rows.count()).toBeLessThan(50);

  await page.clock.setSystemTime(Date.now() + 31 * DAY_MS);
  await expect(app.getText('60 older sessions are kept, and show with Pro.')).toBeVisible();
  await expect(rows).toHaveCount(10);
  await expect(app.getText(RETENTION_WARNING)).toBeHidden();
});
