import { createPackedForecast } from '../../dev/tests/forecastCache/forecastFixtures';

/** Tuesday 10:20 in Bali, which is Monday 19:20 in Los Angeles. */
export const STUB_NOW = Date.parse('2025-07-15T10:20+08:00');

export function isForecastRequest(request) {
  return request.postData()?.includes('"getSpotForecasts"') ?? false;
}

/** Answers forecast requests with known values. `options` are those of createPackedForecast. */
export async function stubForecasts(page, options = {}) {
  await page.route('**/forecast', (route) => {
    if (!isForecastRequest(route.request())) return route.fallback();
    const { spotIds } = route.request().postDataJSON().data.input;
    const forecasts = spotIds.map((spotId) =>
      createPackedForecast({
        spotId,
        startTime: Date.parse('2025-07-15T00:00+08:00'),
        fetchedAt: Date.parse('2025-07-15T09:00+08:00'),
        ...options,
      }),
    );
    return route.fulfill({
      headers: { 'access-control-allow-origin': '*' },
      json: { result: { forecasts } },
    });
  });
}

/** Launches the app at STUB_NOW and opens a spot's screen on a stubbed forecast. */
export async function openStubbedScreen(app, screenName, { spotId = 'uluwatu', ...options } = {}) {
  await app.page.clock.setSystemTime(STUB_NOW);
  await stubForecasts(app.page, options);
  await app.launchApp();
  await app.openScreen(screenName, { spotId });
}

export function selectImperialUnits(page) {
  return page.evaluate(() =>
    window.alunDev.runtime.activeAccount.getState().storage.settings.updateState((record) => ({
      ...record,
      settings: { ...record.settings, heightUnit: 'ft', speedUnit: 'kn', tempUnit: 'f' },
    })),
  );
}

export function getDayTabs(page) {
  return page.getByRole('tablist', { name: 'Forecast days' }).getByRole('tab');
}

export function getHourRows(page) {
  return page.getByRole('radiogroup', { name: 'Hour by hour' }).getByRole('radio');
}
