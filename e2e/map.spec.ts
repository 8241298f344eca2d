import { DAY_MS } from '@alun/core';
import { expect, test } from './support/fixtures';
import {
  editForecastResponses,
  getFavouriteToggle,
  getSearchField,
  getSpotRows,
  openSpotPreview,
  recordForecastRequests,
} from './support/mapScreens';
import { createDailyRecordings } from './support/sessionScreens';

const RATING = /Flat|Poor|Fair|Good|Epic/;

const getPin = (app, name) => app.page.getByTestId('spot-pin').and(app.page.getByLabel(`${name},`));
const readColor = (locator) =>
  locator.evaluate((element) => getComputedStyle(element.firstElementChild).backgroundColor);

async function expectLegendColor(app, pin) {
  const rating = (await pin.getAttribute('aria-label')).split(', ')[1];
  const legendItem = app.page
    .getByTestId('rating-legend')
    .locator('> *')
    .filter({ hasText: rating });
  expect(await readColor(pin)).toBe(await readColor(legendItem));
}

test('zooms into a cluster, previews a tapped pin and opens its forecast', async ({
  app,
  page,
}) => {
  const requests = recordForecastRequests(app);
  await app.launchApp();
  await app.openTab('Map');
  await expect(getSpotRows(app).first()).toContainText(RATING);
  await expect(app.getText('© OpenStreetMap contributors')).toBeInViewport();
  expect(await getSpotRows(app).count()).toBeLessThan(50);
  await app.expectAccessible();
  await page.getByRole('button', { name: /^Bali \+: zoom in/ }).click();
  await expect(page.getByRole('button', { name: /^Lakey: zoom in to 5 spots/ })).toBeInViewport();

  const preview = await openSpotPreview(app, 'Padang Padang');
  await app.getButton('Close').click();
  await expect(getPin(app, 'Uluwatu')).toBeInViewport();
  await expectLegendColor(app, getPin(app, 'Uluwatu'));
  await getPin(app, 'Uluwatu').click();
  await expect(app.getButton('See forecast')).toBeInViewport({ ratio: 1 });
  await expect(preview).toContainText(/^Uluwatu.*Updated .*\d\d:\d\d.*Water\d\d\s°C/);
  await expect(getFavouriteToggle(app)).not.toBeChecked();
  await app.expectAccessible();
  expect(requests).toEqual([{ operation: 'getMapSummary', input: { catalogueVersion: null } }]);

  await app.getButton('See forecast').click();
  await expect(page.getByTestId('swell-card')).toBeVisible();
  await app.getButton('Back').click();
  await expect(app.getButton('See forecast')).toBeInViewport({ ratio: 1 });
  await expect(getPin(app, 'Uluwatu')).toBeInViewport();
});

test('searches by alias, name and region with no network, and shows grey pins', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await page.context().setOffline(true);
  await app.openTab('Map');
  await expect(app.getText('You’re offline.')).toBeInViewport();

  await getSearchField(app).fill('hts');
  await expect(getSpotRows(app).first()).toContainText("Lance's Right");
  await getSearchField(app).fill('g land');
  await expect(getSpotRows(app).first()).toContainText('G-Land');
  await getSearchField(app).fill('mentawai');
  await expect(app.getText('26 spots found')).toBeVisible();
  await expect(getSpotRows(app).nth(6)).toBeInViewport();
  await expect(getSpotRows(app).filter({ hasNotText: 'Mentawais' })).toHaveCount(0);
  await getSearchField(app).fill('<b>(.*');
  await expect(getSpotRows(app).first()).toContainText(/^B/);
  await getSearchField(app).fill('teahupoo');
  await expect(app.getText('No spot by that name')).toBeInViewport();
  await app.expectAccessible();
  await app.getButton('Clear search').click();
  await expect(app.getText('Spots in this area')).toBeVisible();

  const preview = await openSpotPreview(app, 'Uluwatu');
  await expect(preview).toContainText('No forecast offline');
  await app.getButton('Close').click();
  await expect(getPin(app, 'Uluwatu')).toHaveAccessibleName('Uluwatu, No data');
  await expectLegendColor(app, getPin(app, 'Uluwatu'));

  await page.context().setOffline(false);
  await expect(getPin(app, 'Uluwatu')).toHaveAccessibleName(RATING);
  await expect(app.getText('You’re offline.')).toBeHidden();
});

test('rates pins from a stale cache, but not from an expired one', async ({ app, page }) => {
  await app.launchApp();
  await app.setBackendFault('refusing');
  await app.openTab('Map');
  await expect(app.getText('Couldn’t reach Alun.')).toBeVisible();
  await app.setBackendFault(null);
  await app.getButton('Try again').click();
  await page.waitForFunction(() => window.alunDev.runtime.device.records.hasRecord('mapSummary'));

  await app.setBackendFault('stalled');
  await page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
  await app.restartApp();
  const preview = await openSpotPreview(app, 'Uluwatu');
  await expect(getPin(app, 'Uluwatu')).toHaveAccessibleName(RATING);
  await expect(preview).toContainText(/Updated \d+ \w+, \d\d:\d\d/);

  await page.clock.setSystemTime(Date.now() + 6 * DAY_MS);
  await expect(getPin(app, 'Uluwatu')).toHaveAccessibleName('Uluwatu, No data');
  await expect(preview).not.toContainText('°C');
});

test('applies the operator’s catalogue', async ({ app }) => {
  await editForecastResponses(app, ({ catalogue }) => {
    catalogue.spots.find(({ id }) => id === 'keramas').active = false;
    catalogue.spots.push({ ...catalogue.spots[0], id: 'new-spot', name: 'Keramas Outside' });
  });
  await app.launchApp();
  await app.openTab('Map');
  await getSearchField(app).fill('keramas');
  await expect(getSpotRows(app)).toHaveText([/^Keramas Outside.*No data/]);
});

test('explains a refused location, and lists the nearest spots once it is allowed', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await page.evaluate(() => window.alunDev.location.setState({ permission: 'denied' }));
  await app.openTab('Map');
  await app.getButton('Show spots near me').click();
  await expect(app.getText('Location is off')).toBeVisible();
  await app.expectAccessible();
  await app.getButton('Open settings').click();
  await app.getButton('Show spots near me').click();
  await expect(app.getText('Nearest to you')).toBeVisible();
  await expect(getSpotRows(app).first()).toContainText(/^Airport Rights3\.7\skm/);
  await expect(page.getByRole('button', { name: /^Bukit: zoom in/ }).first()).toBeAttached();
});

test('keeps search and previews working without WebGL', async ({ app, page }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await app.launchApp();
  await expect(await openSpotPreview(app, 'Uluwatu')).toContainText('°C');
  await expect(app.getText('This browser can’t draw the map')).toBeInViewport();
});

test('releases the WebGL context when a map unmounts', async ({ app, page }) => {
  await app.launchApp();
  await app.saveSessions(createDailyRecordings(1));
  await app.openScreen('Session', { sessionId: 'day-1' });
  const context = await page
    .locator('canvas')
    .evaluateHandle((canvas) => canvas.getContext('webgl2'));
  const isContextLost = () => context.evaluate((webGl) => webGl.isContextLost());
  expect(await isContextLost()).toBe(false);
  await app.getButton('Back').click();
  await expect.poll(isContextLost).toBe(true);
});
