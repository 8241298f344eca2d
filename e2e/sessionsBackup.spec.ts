import { createTestAccount, expect, test } from './support/fixtures';
import { createDailyRecordings, openNewestSession } from './support/sessionScreens';

const NOTE = 'Overhead & hollow, "the one" at 7 🏄';

for (const plan of ['free', 'pro']) {
  test(`acceptance check 9: a ${plan} account's rating and note survive a reinstall`, async ({
    app,
    page,
    createApp,
  }) => {
    const account = await createTestAccount({ plan });
    await app.launchApp();
    await app.signIn(account);
    await app.saveSessions(createDailyRecordings(1));
    await openNewestSession(app);
    await page.getByRole('radio', { name: '4 stars' }).click();
    await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
    await expect
      .poll(() => app.readSessions())
      .toMatchObject([{ note: NOTE, syncState: 'uploaded' }]);
    await expect(app.getText('Backed up')).toBeVisible();

    const reinstalledApp = await createApp();
    await reinstalledApp.launchApp();
    await reinstalledApp.signIn(account);
    await reinstalledApp.setDeviceFaults({ isAirplaneMode: true });
    await openNewestSession(reinstalledApp);
    await expect(reinstalledApp.page.getByRole('radio', { name: '4 stars' })).toBeChecked();
    await expect(reinstalledApp.page.getByRole('textbox', { name: 'Note' })).toHaveValue(NOTE);

    await expect(reinstalledApp.getText('Waves not available offline')).toBeVisible();
    await reinstalledApp.setBackendFault('refusing');
    await reinstalledApp.setDeviceFaults({ isAirplaneMode: false });
    await expect(reinstalledApp.getText('Couldn’t load your waves')).toBeVisible();
    await reinstalledApp.setBackendFault('stalled');
    await reinstalledApp.getButton('Try again').click();
    await expect(reinstalledApp.getText('Downloading your waves')).toBeVisible();
    await reinstalledApp.setBackendFault(null);
    await reinstalledApp.openTab('Waves');
    await expect(reinstalledApp.page.getByTestId('ride-row')).toHaveCount(2);
  });
}

test('shows why a backup failed and retries it', async ({ app }) => {
  await app.launchApp();
  await app.signIn(await createTestAccount({ plan: 'pro' }));
  await app.setBackendFault('unreachable');
  await app.saveSessions(createDailyRecordings(1));
  // Each failure doubles the backoff, so no automatic retry precedes the button's.
  for (let attemptIndex = 0; attemptIndex < 8; attemptIndex += 1) await app.syncAccount();
  await openNewestSession(app);
  await expect(app.getText('Backup failed')).toBeVisible();
  await expect(app.getText('Couldn’t reach Alun.')).toBeVisible();
  await app.setBackendFault(null);
  await app.getButton('Retry backup').click();
  await expect(app.getText('Backed up')).toBeVisible();
});

test('points to Your Data when the backup waits for consent', async ({ app, page }) => {
  await page.addLocatorHandler(app.getButton('Not now'), (declineButton) => declineButton.click());
  await app.launchApp();
  await app.signIn(await createTestAccount({ plan: 'pro', hasConsent: false }));
  await app.saveSessions(createDailyRecordings(1, { waveCount: 0 }));
  await openNewestSession(app);
  await expect(app.getText('Backup is off', { exact: true })).toBeVisible();
  await app.getButton('Open Your Data').click();
  await expect(page.getByRole('heading', { name: /^Your ?Data$/ })).toBeVisible();
});
