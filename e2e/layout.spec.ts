import {
  BUNDLED_SPOTS,
  DATA_CATEGORIES,
  DAY_MS,
  getLocalDayStart,
  MAX_NOTE_LENGTH,
  MAX_RIDE_COUNT,
  MAX_SPOT_NAME_LENGTH,
} from '@alun/core';
import * as messages from '../app/src/i18n/messages';
import { createTestAccount, expect, sharedContext, test } from './support/fixtures';
import { stubForecasts } from './support/forecastSupport';
import { expectValidLayout } from './support/layout';
import { editForecastResponses, getSpotRows, writeServerFavourites } from './support/mapScreens';

const SPOT_NAME = ''.padEnd(MAX_SPOT_NAME_LENGTH, 'Pantai Tanjung Karangbolong Selatan ');
const NOTE = ''.padEnd(MAX_NOTE_LENGTH, 'Overhead and hollow on the push. ');
const SPOT = { spotId: 'uluwatu' };
const SESSION = { sessionId: 'maximum' };

/** Two-digit values, three-letter compass points and a range for each estimate. */
const getWidestHourFields = (index) => ({
  waveHeightM: 4 + (index % 2),
  wavePeriodS: 20,
  swellDirDeg: 248,
  windSpeedKmh: 44,
  windDirDeg: [112, 202, 292][index % 3],
  seaLevelM: 2 + 1.5 * Math.sin(index / 2),
  waveSource: 'climatology',
  windSource: 'climatology',
  waveHeightIntervalM: { low: 3.3, high: 6.2 },
  windSpeedIntervalKmh: { low: 30, high: 58 },
});

async function checkScreen(app, stateName) {
  await expect(
    app.page.getByRole('progressbar').and(app.page.locator(':not([aria-valuenow])')),
  ).toHaveCount(0);
  await expectValidLayout(app, stateName);
}

async function checkRoute(app, name, params = undefined) {
  await app.openScreen(name, params);
  await checkScreen(app, [name, ...Object.values(params ?? {})].join(' '));
}

/** Closes the route afterwards, since each mounted screen makes a resize slower. */
async function visitRoute(app, name, params = undefined) {
  await checkRoute(app, name, params);
  await app.page.evaluate(() => window.alunDev.navigation.goBack());
}

async function signInWithMaximumData(app) {
  const account = await createTestAccount({ plan: 'pro' });
  const email = `ni.luh.putu.widyaningsih.${account.email}`;
  await sharedContext.auth.updateUser(account.userId, { email });
  const spotIds = new Set([SPOT.spotId, ...BUNDLED_SPOTS.map(({ id }) => id)]);
  await writeServerFavourites(account, [...spotIds].slice(0, 50));
  await app.signIn({ ...account, email });
}

test.beforeEach(async ({ page }) => {
  await stubForecasts(page, {
    startTime: getLocalDayStart(Date.now(), 'Asia/Makassar'),
    fetchedAt: Date.now() - DAY_MS,
    dayCount: 16,
    getHourFields: getWidestHourFields,
  });
});

for (const language of ['en', 'id']) {
  const getMessages = (namespace) => messages[namespace][language];

  test(`onboarding and a guest’s screens fit every phone in ${language}`, async ({ app }) => {
    await app.launchApp({ language });
    for (const screen of ['Home', 'Sessions', 'Stats', 'Profile'])
      await checkRoute(app, 'Tabs', { screen });
    for (const name of ['Paywall', 'SignIn', 'Watch', 'About']) await visitRoute(app, name);
    for (const name of ['SpotForecast', 'WaterTemperature']) await visitRoute(app, name, SPOT);
    for (const document of ['privacy', 'terms']) await visitRoute(app, 'Legal', { document });
    await checkRoute(app, 'Onboarding');
    for (const step of ['health', 'watch', 'account']) {
      await app.getButton(getMessages('onboarding').skip).click();
      await checkScreen(app, `Onboarding ${step}`);
    }
  });

  test(`long names and maximum data fit every phone in ${language}`, async ({ app, page }) => {
    const { tabs, note, spot } = getMessages('sessions');
    await editForecastResponses(app, ({ catalogue }) => {
      if (catalogue) catalogue.spots.find(({ id }) => id === SPOT.spotId).name = SPOT_NAME;
    });
    await app.launchApp({ language });
    await signInWithMaximumData(app);
    await checkRoute(app, 'UnitsDisplay');
    for (const unit of ['ft', 'kn', 'f'])
      await page.getByRole('radio', { name: getMessages('profile').units.names[unit] }).click();
    await checkRoute(app, 'Tabs', { screen: 'Map' });
    await page.getByRole('textbox').fill(SPOT_NAME.slice(0, 30));
    await expect(getSpotRows(app)).toHaveText([new RegExp(SPOT_NAME)]);
    await checkScreen(app, 'Map results');
    await getSpotRows(app).click();
    await checkScreen(app, 'Map preview');

    await app.saveSessions([
      {
        id: SESSION.sessionId,
        startedAt: Date.now() - DAY_MS,
        waveCount: MAX_RIDE_COUNT,
        rideDurationS: 39,
        speedKmh: 45,
        strokeCount: 30_000,
        measuredWaterTempC: 28,
      },
    ]);
    for (const screen of ['Home', 'Sessions', 'Stats', 'Profile'])
      await checkRoute(app, 'Tabs', { screen });
    for (const name of ['SpotForecast', 'WaterTemperature']) await visitRoute(app, name, SPOT);
    for (const name of [
      'Favourites',
      'Paywall',
      'Account',
      'ChangeEmail',
      'YourData',
      'DeleteAccount',
    ])
      await visitRoute(app, name);
    for (const category of DATA_CATEGORIES) await visitRoute(app, 'DataCategory', { category });
    await visitRoute(app, 'SignIn', { isReauthentication: true });
    await visitRoute(app, 'WaveReplay', { ...SESSION, rideIndex: MAX_RIDE_COUNT - 1 });

    await app.openScreen('Session', SESSION);
    await page.getByRole('textbox', { name: note.label }).fill(NOTE);
    for (const tab of ['insights', 'waves', 'overview']) {
      await app.openTab(tabs[tab]);
      await checkScreen(app, `Session ${tab}`);
    }
    await expect(page.getByTestId(/^total-/)).toContainText(['500', '39', 'kn', 'mi']);
    await app.getButton(new RegExp(spot.change)).click();
    await checkScreen(app, 'Session spot picker');
  });
}
