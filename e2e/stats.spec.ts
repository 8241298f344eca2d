import { createTestAccount, expect, test } from './support/fixtures';

const YEAR =
  Number(new Date().toLocaleDateString('en', { timeZone: 'Asia/Makassar', year: 'numeric' })) - 1;

/** Each recording lasts one hour. */
function createRecording(date, waveCount, rideDurationS, speedKmh) {
  return {
    id: date,
    startedAt: Date.parse(`${date}T06:00+08:00`),
    waveCount,
    rideDurationS,
    speedKmh,
  };
}

test('acceptance check 11: the year totals of a Pro user equal the sum of that year’s sessions', async ({
  app,
  page,
}) => {
  const totals = page.getByTestId(/^total-/);
  await app.launchApp();
  await app.signIn(await createTestAccount({ plan: 'pro' }));
  await app.openTab('Stats');
  await expect(app.getText('No sessions in this season')).toBeVisible();
  // 06:00 on 1 January in Bali is still 31 December in UTC.
  await app.saveSessions([
    createRecording(`${YEAR - 1}-12-31`, 9, 30, 45),
    createRecording(`${YEAR}-01-01`, 3, 10, 18),
    createRecording(`${YEAR}-07-10`, 5, 20, 27),
    createRecording(`${YEAR + 1}-01-01`, 7, 40, 45),
  ]);
  await app.syncAccount();
  await app.setDeviceFaults({ isAirplaneMode: true });
  await app.saveSessions([createRecording(`${YEAR}-12-31`, 4, 15, 36)]);

  await page.getByRole('radio', { name: 'Year' }).click();
  await app.getButton('Previous year').click();
  await expect(page.getByRole('heading', { name: String(YEAR), exact: true })).toBeVisible();
  // The distance is 3 × 50 m + 5 × 150 m + 4 × 150 m.
  await expect(totals).toHaveText(['3', '3.0', '12', '20 s', '36.0 km/h', '1,500 m']);
  await expect(
    page.getByRole('img', { name: /^Waves by month: January 3, .* July 5, .* December 4$/ }),
  ).toBeVisible();
  await app.expectAccessible();

  await page.getByRole('radio', { name: 'Season' }).click();
  await expect(page.getByRole('heading', { name: `Wet season ${YEAR}/` })).toBeVisible();
  await expect(page.getByTestId('total-waves')).toHaveText('11');
  await app.getButton('Previous season').click();
  await expect(page.getByRole('heading', { name: `Dry season ${YEAR}` })).toBeVisible();
  await expect(page.getByTestId('total-waves')).toHaveText('5');

  // Downloading the whole history again must not count any session twice.
  await page.evaluate(() =>
    window.alunDev.runtime.activeAccount
      .getState()
      .storage.sync.updateState((state) => ({ ...state, cursor: null, hasFullHistory: false })),
  );
  await expect(app.getText('may not be included yet')).toBeVisible();
  await app.setDeviceFaults({ isAirplaneMode: false });
  await expect(app.getText('may not be included yet')).toBeHidden();
  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(page.getByTestId('total-waves')).toHaveText('12');
});

test('sends a free user to the Paywall, which can be closed', async ({ app, page }) => {
  const getRouteName = () => page.evaluate(() => window.alunDev.navigation.getCurrentRoute().name);
  await app.launchApp();
  for (let visitIndex = 0; visitIndex < 2; visitIndex += 1) {
    await app.openTab('Home');
    await app.openTab('Stats');
    await expect.poll(getRouteName).toBe('Paywall');
    await app.getButton(/^(Back|Close)$/).click();
    await expect(app.getText('Stats come with Pro')).toBeVisible();
  }
  await app.expectAccessible();
  expect(await getRouteName()).toBe('Stats');
});
