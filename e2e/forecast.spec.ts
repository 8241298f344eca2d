import { DAY_MS } from '@alun/core';
import { createTestAccount, expect, sharedContext, test } from './support/fixtures';
import {
  getDayTabs,
  getHourRows,
  openStubbedScreen,
  selectImperialUnits,
} from './support/forecastSupport';

/** Rises 0.3 m per hour from 0.2 m at 03:00 to 2.0 m at 09:00, and repeats every 12 hours. */
function getTriangularTide(index) {
  return { seaLevelM: 0.2 + 0.3 * Math.abs(((index + 3) % 12) - 6) };
}

test('acceptance check 3: day 8 is locked for a free user, and Pro has rows up to day 16', async ({
  app,
  page,
}) => {
  const account = await createTestAccount();
  await app.launchApp();
  await app.signIn(account);
  await app.openScreen('SpotForecast', { spotId: 'uluwatu' });
  await expect(getDayTabs(page)).toHaveCount(8);
  await expect(getHourRows(page)).toHaveCount(24);
  await app.expectAccessible();

  await getDayTabs(page).nth(7).click();
  await expect(app.getText('Days 8–16 are part of Pro')).toBeVisible();
  await expect(getHourRows(page)).toHaveCount(0);
  await app.expectAccessible();
  await app.getButton('See Pro plans').click();
  await expect
    .poll(() => page.evaluate(() => window.alunDev.navigation.getCurrentRoute().name))
    .toBe('Paywall');
  await app.getButton('Back').click();

  // The 7-day cache is still within its 3 hours when the plan changes.
  const planExpiresAt = Date.now() + DAY_MS;
  await sharedContext.firestore
    .doc(`users/${account.userId}`)
    .update({ plan: 'pro', planExpiresAt });
  await app.syncAccount();
  await expect(getDayTabs(page)).toHaveCount(16);
  await getDayTabs(page).nth(15).click();
  await expect(getDayTabs(page).nth(15)).toHaveAttribute('aria-selected', 'true');
  await expect(getHourRows(page)).toHaveCount(24);
  await expect(getHourRows(page).last()).toHaveAccessibleName(/^23:00, .* Waves ~?\d\.\d/);

  await test.step('the cached days beyond 7 are locked again when the plan expires offline', async () => {
    await app.setDeviceFaults({ isAirplaneMode: true });
    await page.clock.setSystemTime(planExpiresAt);
    await expect(getDayTabs(page)).toHaveCount(8);
    await expect(app.getText('Days 8–16 are part of Pro')).toBeVisible();
  });
});

test('acceptance check 4: wind from 20° at 15 km/h is offshore at a spot facing 200°', async ({
  app,
  page,
}) => {
  await openStubbedScreen(app, 'SpotForecast', {
    spotId: 'sunset-cimaja',
    startTime: Date.parse('2025-07-15T00:00+07:00'),
    getHourFields: (index) => ({ windSpeedKmh: 15, windDirDeg: index < 12 ? 20 : 200 }),
  });
  const windCard = page.getByTestId('wind-card');
  await expect(windCard).toContainText(/15\skm\/h.*Offshore.*From NNE 20°/);
  await expect(windCard.getByRole('img', { name: /The beach faces SSW/ })).toBeVisible();
  await expect(app.getText('Spot time (WIB)')).toBeVisible();
  await expect(getHourRows(page).nth(9)).toContainText(/09:00Now.*Offshore/);

  await getHourRows(page).nth(14).click();
  await expect(windCard).toContainText('Onshore');
  await expect(app.getText('Tide at 14:00')).toBeVisible();
  await app.getButton('Back to now').click();
  await expect(windCard).toContainText('Offshore');
});

test('dragging the tide curve interpolates, and re-renders only the rows that it crosses', async ({
  app,
  page,
}) => {
  await openStubbedScreen(app, 'SpotForecast', { getHourFields: getTriangularTide });
  const slider = page.getByRole('slider', { name: 'Tide curve' });
  await getHourRows(page).nth(5).click();
  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuetext', /^05:30, 0\.95\sm$/);

  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  const moveToHour = (hour) =>
    page.mouse.move(x + 6 + ((width - 12) * hour) / 24, y + height / 2, { steps: 20 });
  await moveToHour(5.5);
  // React replaces an element's props object whenever the component that returns it renders.
  const listRenderedElements = await page.evaluateHandle(() => {
    const getProps = (element) =>
      element[Object.keys(element).find((key) => key.startsWith('__reactProps$'))];
    const elements = [
      ...document.querySelectorAll('[role="radio"], [data-testid="tide-curve"], [role="tab"]'),
    ];
    const initialProps = elements.map(getProps);
    return () =>
      elements
        .filter((element, index) => getProps(element) !== initialProps[index])
        .map((element) => element.dataset.testid ?? element.textContent.slice(0, 5));
  });
  await page.mouse.down();
  await moveToHour(7.5);
  await page.mouse.up();

  await expect(slider).toHaveAttribute('aria-valuetext', /^07:[23]/);
  const [, minutes, levelM] = (await slider.getAttribute('aria-valuetext')).match(
    /:(\d+), ([\d.]+)/,
  );
  expect(Math.abs(levelM - (1.4 + (0.3 * minutes) / 60))).toBeLessThan(0.006);
  await expect(getHourRows(page).nth(7)).toBeChecked();
  await expect(page.getByRole('heading', { name: 'Tue 15 Jul · 07:00' })).toBeAttached();
  await expect(page.getByTestId('tide-curve')).toBeVisible();
  expect(await listRenderedElements.evaluate((listElements) => listElements())).toEqual([
    '05:00',
    '06:00',
    '07:00',
  ]);
});

for (const timezoneId of ['Asia/Makassar', 'America/Los_Angeles']) {
  test.describe(`with the phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('Uluwatu shows tabs, tide times and daylight in Bali time', async ({ app, page }) => {
      await openStubbedScreen(app, 'SpotForecast', { getHourFields: getTriangularTide });
      await expect(getDayTabs(page)).toContainText([
        'Today',
        'Wed 16',
        'Thu 17',
        'Fri 18',
        'Sat 19',
        'Sun 20',
        'Mon 21',
        'Tue 22',
      ]);
      await expect(page.getByTestId('tide-extrema').locator('> *')).toHaveText([
        'Low03:000.2 m',
        'High09:002.0 m',
        'Low15:000.2 m',
        'High21:002.0 m',
      ]);
      await expect(page.getByTestId('daylight-card')).toContainText(
        /07:00–18:00.*Sunrise 06:3\d.*Sunset 18:1\d/,
      );
      await expect(app.getText('Updated 09:00')).toBeVisible();
      await expect(getHourRows(page).nth(10)).toContainText('10:00Now');
    });
  });
}

test('shows units, the basis with its likely range, dashes and the About sheet', async ({
  app,
  page,
}) => {
  const missingWaves = { waveHeightM: null, wavePeriodS: null, swellDirDeg: null };
  const estimatedWaves = { waveSource: 'climatology', waveHeightIntervalM: { low: 1, high: 2 } };
  await openStubbedScreen(app, 'SpotForecast', {
    getHourFields: (index) => (index === 0 ? missingWaves : estimatedWaves),
  });
  const swellCard = page.getByTestId('swell-card');
  await expect(swellCard).toContainText('Seasonal estimate · Likely 1.0–2.0 m');
  await expect(getHourRows(page).first()).toHaveAccessibleName(
    /^00:00, No data\. Waves –, –, from –\./,
  );

  await selectImperialUnits(page);
  await expect(swellCard).toContainText('Likely 3.3–6.6 ft');
  await expect(page.getByTestId('tide-level')).toHaveText('3.28 ft');
  await expect(getHourRows(page).nth(10)).toHaveAccessibleName(
    '10:00, Good. Waves ~4.9 ft, 14 s, from SW. Wind 8 kn from SE, Offshore. Tide 3.3 ft. Water 81 °F',
  );

  await app.getButton('About this forecast').click();
  await expect(page.getByRole('dialog')).toContainText('Under 3 kn it’s glassy');
  await expect(page.getByRole('dialog')).toContainText('lowest astronomical tide');
  await app.expectAccessible();
});
