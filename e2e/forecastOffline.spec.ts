import { BUNDLED_SPOTS, DAY_MS, HOUR_MS } from '@alun/core';
import { createTestAccount, expect, test } from './support/fixtures';
import {
  getDayTabs,
  getHourRows,
  isForecastRequest,
  openStubbedScreen,
  STUB_NOW,
  stubForecasts,
} from './support/forecastSupport';

function waitUntilCached(page, expectedCount) {
  const countRecords = () =>
    page.evaluate(
      () =>
        window.alunDev.runtime.activeAccount.getState().storage.records.listNames('forecast/')
          .length,
    );
  return expect.poll(countRecords).toBe(expectedCount);
}

async function restartOnForecast(app) {
  await app.restartApp();
  await app.openScreen('SpotForecast', { spotId: 'uluwatu' });
}

test('acceptance check 5: airplane mode shows the cached rows and the last-updated time', async ({
  app,
  page,
}) => {
  await app.launchApp();
  // The favourite is prefetched: its screen is first opened offline.
  await app.addFavourites('uluwatu');
  await waitUntilCached(page, 1);
  await app.setDeviceFaults({ isAirplaneMode: true });
  await restartOnForecast(app);
  await expect(getHourRows(page)).toHaveCount(24);
  await expect(app.getText(/^Updated .*\d\d:\d\d$/)).toBeVisible();
  await expect(app.getText('You’re offline')).toBeVisible();

  await test.step('an uncached spot has no forecast until the phone reconnects', async () => {
    await app.openScreen('SpotForecast', { spotId: 'medewi' });
    await expect(app.getText('No forecast offline')).toBeVisible();
    await app.expectAccessible();
    await app.setDeviceFaults({ isAirplaneMode: false });
    await expect(getHourRows(page)).toHaveCount(24);
  });
});

test('the cache serves a stalled and an unreachable backend until it expires', async ({
  app,
  page,
}) => {
  // The height in metres equals the day number.
  await openStubbedScreen(app, 'SpotForecast', {
    getHourFields: (index) => ({ waveHeightM: 1 + Math.floor(index / 24) }),
  });
  await waitUntilCached(page, 1);

  await app.setBackendFault('stalled');
  await page.clock.setSystemTime(STUB_NOW + 4 * HOUR_MS);
  const stalledRequest = page.waitForRequest(isForecastRequest);
  await restartOnForecast(app);
  await stalledRequest;
  await expect(getHourRows(page).nth(14)).toContainText('14:00Now1.0 m');
  await expect(app.getText('Updated 09:00')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await app.setBackendFault('unreachable');
  await page.clock.setSystemTime(STUB_NOW + 3 * DAY_MS);
  await restartOnForecast(app);
  await expect(getDayTabs(page)).toHaveText([
    /^Today4\.0/,
    /^Sat 19/,
    /^Sun 20/,
    /^Mon 21/,
    /^Fri 25Pro/,
  ]);
  await expect(getHourRows(page).nth(10)).toContainText('10:00Now4.0 m');
  await expect(app.getText('Updated 15 Jul, 09:00')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Couldn’t reach Alun');

  await page.clock.setSystemTime(STUB_NOW + 7 * DAY_MS);
  await expect(app.getText('No forecast offline')).toBeVisible();
  await expect(getHourRows(page)).toHaveCount(0);
});

test('refresh replaces a fresh cache, even with full storage, and a refusal keeps it', async ({
  app,
  page,
}) => {
  await openStubbedScreen(app, 'SpotForecast');
  await waitUntilCached(page, 1);
  await stubForecasts(page, { fetchedAt: STUB_NOW });
  await app.setDeviceFaults({ isStorageFull: true });
  await app.getButton('Refresh forecast').click();
  await expect(app.getText('Updated 10:20')).toBeVisible();
  await expect(app.getText('Couldn’t save to this phone')).toBeVisible();

  await app.setDeviceFaults({ isStorageFull: false });
  await app.getButton('Refresh forecast').click();
  await expect(app.getText('You have the latest forecast.')).toBeVisible();
  await expect(app.getText('Couldn’t save to this phone')).toHaveCount(0);

  await app.setBackendFault('refusing');
  await app.getButton('Refresh forecast').click();
  await expect(app.getText('Couldn’t reach Alun')).toBeVisible();
  await expect(getHourRows(page)).toHaveCount(24);
});

test('one request loads 50 favourites at launch and replaces a corrupt record', async ({
  app,
  page,
}) => {
  const spotIds = BUNDLED_SPOTS.slice(0, 50).map(({ id }) => id);
  await app.launchApp();
  await app.signIn(await createTestAccount({ plan: 'pro' }));
  // Nothing is downloaded before the second launch.
  await app.setDeviceFaults({ isAirplaneMode: true });
  await app.addFavourites(...spotIds);
  await app.setBackendFault('stalled');
  const stalledRequest = page.waitForRequest(isForecastRequest);
  await app.setDeviceFaults({ isAirplaneMode: false });
  await stalledRequest;
  await page.evaluate(() =>
    window.alunDev.runtime.activeAccount
      .getState()
      .storage.records.writeRecord('forecast/medewi', 'corrupt'),
  );
  await page.goto('about:blank');
  await app.setBackendFault(null);

  const requestedSpotIds = [];
  page.on('request', (request) => {
    if (isForecastRequest(request))
      requestedSpotIds.push(request.postDataJSON().data.input.spotIds);
  });
  await app.launchApp();
  await waitUntilCached(page, 50);
  await app.openScreen('SpotForecast', { spotId: 'medewi' });
  await expect(getHourRows(page)).toHaveCount(24);
  expect(requestedSpotIds).toEqual([spotIds]);
});
