import { BUNDLED_SPOTS, DAY_MS } from '@alun/core';
import { createTestAccount, expect, test } from './support/fixtures';
import {
  editForecastResponses,
  getSearchField,
  recordForecastRequests,
  writeServerFavourites,
} from './support/mapScreens';
import { corruptRecord, createDailyRecordings } from './support/sessionScreens';

const READINGS = [
  /\d\.\d\sm/,
  /\d+\ss/,
  /Offshore|Cross|Onshore|Glassy/,
  /Rising|Falling|Slack/,
  /\d\d\s°C/,
  /Sample data|Seasonal estimate/,
  /Updated .*\d\d:\d\d/,
];

const getCards = ({ page }) => page.getByTestId('favourite-card');

async function expectReadings(card) {
  for (const reading of READINGS) await expect(card).toContainText(reading);
}

test('acceptance check 1: a fresh install shows the empty message and the add button', async ({
  app,
}) => {
  await app.launchApp();
  await expect(app.getText('Add a spot from the map', { exact: true })).toBeVisible();
  await app.expectAccessible();
  await app.getButton('Add a spot').click();
  await expect(getSearchField(app)).toBeVisible();
});

test('shows each favourite’s readings and the latest session, and opens a forecast', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.addFavourites('uluwatu', 't-land');
  await app.saveSessions(createDailyRecordings(2));
  await expect(getCards(app)).toHaveText([/Uluwatu.*Next 24 hours/, /^T-Land.*Likely \d/]);
  for (const card of await getCards(app).all()) await expectReadings(card);
  await expect(page.getByTestId('session-row')).toHaveText([/2 Jun 2025/]);
  await app.expectAccessible();
  await getCards(app).last().click();
  await expect(page.getByRole('heading', { name: 'T-Land' })).toBeVisible();
});

test('appears from the cache with the network stalled, until the cache expires', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.addFavourites('uluwatu', 'keramas');
  await page.waitForFunction(() => {
    const { records } = window.alunDev.runtime.activeAccount.getState().storage;
    return records.listNames('forecast/').length === 2;
  });

  await app.setBackendFault('stalled');
  await page.clock.setSystemTime(Date.now() + 3 * DAY_MS);
  await app.restartApp();
  await expectReadings(getCards(app).first());
  await expectReadings(getCards(app).last());
  await expect(getCards(app).first()).toContainText(/Updated \d+ \w+, \d\d:\d\d/);

  await app.setDeviceFaults({ isAirplaneMode: true });
  await page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
  await app.restartApp();
  await expect(getCards(app)).toHaveText([/No forecast offline$/, /No forecast offline$/]);
  await expect(app.getText('You’re offline.')).toBeVisible();
});

test('explains an unreachable backend, and recovers on retry', async ({ app }) => {
  await app.launchApp();
  await app.setBackendFault('unreachable');
  await app.addFavourites('uluwatu');
  await expect(app.getText('Couldn’t reach Alun.')).toBeVisible();
  await expect(getCards(app)).toContainText('No forecast offline');
  await app.setBackendFault(null);
  await app.getButton('Try again').click();
  await expectReadings(getCards(app));
});

test('serves 50 favourites with one request, in a virtualized list', async ({ app, page }) => {
  const account = await createTestAccount({ plan: 'pro' });
  const spots = BUNDLED_SPOTS.slice(0, 50);
  const spotIds = spots.map(({ id }) => id);
  await writeServerFavourites(account, spotIds);
  const requests = recordForecastRequests(app);
  await app.launchApp();
  await app.signIn(account);
  await expectReadings(getCards(app).first());
  expect(await getCards(app).count()).toBeLessThan(25);

  const lastCard = getCards(app).filter({ hasText: spots.at(-1).name });
  await expect
    .poll(
      async () => {
        await page
          .getByTestId('home-list')
          .evaluate((list) => (list.scrollTop = list.scrollHeight));
        return lastCard.count();
      },
      { intervals: [100] },
    )
    .toBe(1);
  await expectReadings(lastCard);
  expect(requests).toEqual([{ operation: 'getSpotForecasts', input: { spotIds } }]);
});

test('lists the nearest spots without naming any of them to the server', async ({ app, page }) => {
  const requests = recordForecastRequests(app);
  await app.launchApp();
  await page.getByRole('button', { name: 'See the spots nearest to you' }).click();
  await expect(page.getByTestId('spot-row')).toHaveText([
    /^Airport Rights3\.7\skm.*\d\.\d\sm/,
    /^Balangan/,
    /^Dreamland/,
    /km/,
  ]);
  await app.expectAccessible();
  expect(requests).toEqual([{ operation: 'getMapSummary', input: { catalogueVersion: null } }]);
});

test('explains a deactivated favourite and removes it', async ({ app }) => {
  await editForecastResponses(app, (result) => {
    result.forecasts &&= result.forecasts.filter(({ spotId }) => spotId !== 'keramas');
    if (result.catalogue) result.catalogue.spots.find(({ id }) => id === 'keramas').active = false;
  });
  await app.launchApp();
  await app.addFavourites('keramas', 'uluwatu');
  await expect(app.getText('This spot was taken off the map')).toBeVisible();
  await expect(getCards(app)).toHaveText([/Uluwatu.*Next 24 hours/]);
  await app.getButton('Remove Keramas').click();
  await expect(app.getText('Keramas')).toBeHidden();
});

test('reports an unreadable list of favourites', async ({ app }) => {
  await app.launchApp();
  await app.addFavourites('uluwatu');
  await corruptRecord(app, /guest\/favourites$/);
  await app.restartApp();
  await expect(app.getText('Couldn’t read the favourites')).toBeVisible();
  await app.addFavourites('keramas');
  await expect(app.getText('Couldn’t read the favourites')).toBeHidden();
});
