import { DAY_MS, HOUR_MS } from '@alun/core';
import { createTestAccount, expect, test } from './support/fixtures';
import {
  openStubbedScreen,
  selectImperialUnits,
  STUB_NOW,
  stubForecasts,
} from './support/forecastSupport';

const MEAN_C = [29, 29, 30, 29, 28, 27, 26, 25, 26, 27, 28, 29];
const waterClimatology = {
  meanC: MEAN_C,
  lowC: MEAN_C.map((meanC) => meanC - 1),
  highC: MEAN_C.map((meanC) => meanC + 1),
  upwellingMonthIndexes: [6, 7, 8],
};

test('shows the estimate, trend, year and wetsuit in °C and °F', async ({ app, page }) => {
  await openStubbedScreen(app, 'WaterTemperature', {
    waterClimatology,
    getHourFields: (index) => ({
      waterTempC: index < 24 ? 26.5 : 25.5,
      waterTempIntervalC: { low: 25, high: 27 },
      windSpeedKmh: 22,
    }),
  });
  const current = page.getByTestId('current-temperature');
  const trend = page.getByTestId('trend-card');
  await expect(current).toContainText(/26\.5\s°CEstimateLikely 25\.0–27\.0\s°CA seasonal estimate/);
  await expect(trend).toContainText('About 1.0 °C cooler by Mon 21 Jul');
  await expect(page.getByTestId('trend-day')).toHaveCount(7);
  // 22 km/h subtracts 1 °C, and 25.5 °C is below the rash guard's 26 °C.
  await expect(page.getByTestId('wetsuit')).toHaveText('Neoprene top');
  await expect(app.getText('The 22 km/h wind calls for more')).toBeVisible();
  await expect(page.getByTestId('warmest-month')).toContainText('30.0 °CMarch');
  await expect(page.getByTestId('coldest-month')).toContainText('25.0 °CAugust');
  await expect(app.getText('It’s upwelling season here (July–September)')).toBeVisible();
  await expect(app.getText('No readings here yet')).toBeVisible();

  await selectImperialUnits(page);
  await expect(current).toContainText(/79\.7\s°F.*Likely 77\.0–80\.6\s°F/);
  await expect(trend).toContainText('About 1.8 °F cooler');
  await expect(page.getByRole('img', { name: /January to December/ })).toContainText('80°');
  await expect(app.getText('°C')).toHaveCount(0);
});

test('distinguishes a measurement, a corrected estimate and a missing value', async ({
  app,
  page,
}) => {
  await openStubbedScreen(app, 'WaterTemperature', {
    waterClimatology: { ...waterClimatology, upwellingMonthIndexes: [] },
    latestWaterReading: { time: STUB_NOW - 2 * HOUR_MS, dataSource: 'measured' },
    getHourFields: (index) => ({ waterTempSource: index < 32 ? 'measured' : 'climatology' }),
  });
  await expect(app.getText('Measured near this spot on 15 Jul, 08:20.')).toBeVisible();
  await expect(app.getText('Little change through Mon 21 Jul')).toBeVisible();
  await expect(app.getText('upwelling')).toHaveCount(0);

  await page.clock.setSystemTime(STUB_NOW + 2 * DAY_MS);
  await expect(app.getText('corrected by a reading taken nearby on 15 Jul, 08:20')).toBeVisible();

  await stubForecasts(page, {
    getHourFields: () => ({ waterTempC: null, waterTempIntervalC: null }),
  });
  await app.getButton('Refresh forecast').click();
  await expect(app.getText('No water temperature here')).toBeVisible();
  await expect(app.getText('°C')).toHaveCount(0);
});

test('shows watch readings beside the estimate, to their owner alone', async ({ app, page }) => {
  await app.launchApp();
  await app.signIn(await createTestAccount({ plan: 'pro' }));
  await app.openScreen('SpotForecast', { spotId: 'uluwatu' });
  await page.getByRole('button', { name: /^Water temperature/ }).click();
  await expect(page.getByTestId('trend-day')).toHaveCount(16);

  // The cache does not cover last month, so the estimate comes from the server.
  await app.saveSessions([
    { id: 'last-month', startedAt: Date.now() - 30 * DAY_MS, measuredWaterTempC: 33.3 },
  ]);
  await expect(
    page.getByRole('button', { name: /^33\.3\s°C.*Estimate 2\d\.\d\s°C/ }),
  ).toBeVisible();
  await expect(app.getText('33.3')).toHaveCount(1);
  await app.expectAccessible();

  await app.signIn(await createTestAccount());
  await app.openScreen('WaterTemperature', { spotId: 'uluwatu' });
  await expect(app.getText('No readings here yet')).toBeVisible();
  await expect(page.getByTestId('trend-day')).toHaveCount(7);
});
