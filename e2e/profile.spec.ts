import { createTestAccount, expect, test } from './support/fixtures';

const readPermissions = (page) =>
  page.evaluate(() =>
    [window.alunDev.location, window.alunDev.health].map((store) => store.getState().permission),
  );
const readWorkoutIds = (page) =>
  page.evaluate(() => window.alunDev.health.getState().workouts.map(({ sessionId }) => sessionId));

test('onboarding skips every step without a permission request, and is shown once', async ({
  app,
  page,
}) => {
  await app.launchApp({ skipsOnboarding: false });
  await app.expectAccessible();
  await app.getButton('Skip').click();
  await app.getButton('Skip').click();
  await expect(app.getText('Apple Watch with an iPhone')).toBeVisible();
  await app.expectAccessible();
  await app.getButton('Skip').click();
  await app.getButton('Continue without an account').click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  expect(await readPermissions(page)).toEqual(['undetermined', 'undetermined']);
  await app.restartApp();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('onboarding requests both permissions and leads through sign-in to Home', async ({
  app,
  page,
}) => {
  await app.launchApp({ skipsOnboarding: false });
  for (const label of ['Allow location', 'Allow health access', 'Continue', 'Sign in', 'Back'])
    await app.getButton(label).click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  expect(await readPermissions(page)).toEqual(['granted', 'granted']);
});

test('denied health access skips the workout and shows in Profile until it is turned on', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await page.evaluate(() => window.alunDev.health.setState({ permission: 'denied' }));
  await app.saveSessions([{ id: 'denied', startedAt: Date.now() - 2e7 }]);
  await app.syncAccount();
  await app.openTab('Profile');
  await expect(app.getText('Health access off')).toBeVisible();
  await app.expectAccessible();
  // A press on the row's text toggles the switch too.
  await app.getText('Health access off').click({ force: true });
  await expect(page.getByRole('switch', { name: 'Health' })).toBeChecked();
  await expect(app.getText('Saving workouts to Apple Health')).toBeVisible();
  await app.saveSessions([{ id: 'granted', startedAt: Date.now() - 1e7 }]);
  await expect.poll(() => readWorkoutIds(page)).toEqual(['granted']);
});

test('units and language outlast a restart, and a failed save is shown', async ({ app, page }) => {
  await app.launchApp();
  await app.openTab('Profile');
  await app.getButton(/Units & Display/).click();
  await app.expectAccessible();
  await app.setDeviceFaults({ isStorageFull: true });
  await page.getByRole('radio', { name: 'Feet' }).click();
  await expect(page.getByRole('alert')).toContainText('Couldn’t save to this phone');
  await expect(page.getByRole('radio', { name: 'Metres' })).toBeChecked();
  await app.setDeviceFaults({ isStorageFull: false });
  for (const name of ['Feet', 'Knots', '°F', 'Bahasa Indonesia'])
    await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('heading', { name: 'Satuan & Tampilan' })).toBeVisible();
  await app.restartApp();
  await app.openTab('Profil');
  await expect(app.getText('ft · kn · °F · Bahasa Indonesia')).toBeVisible();
  await app.getButton('Tentang dan kredit').click();
  await expect(app.getText(/TICON-4/)).toBeVisible();
  await app.expectAccessible();
});

test('signing out with an upload pending shows the next account nothing, and the upload finishes later', async ({
  app,
  page,
}) => {
  const [first, second] = await Promise.all([
    createTestAccount({ plan: 'pro' }),
    createTestAccount({ plan: 'pro' }),
  ]);
  await app.launchApp();
  await app.signIn(first);
  await app.setBackendFault('unreachable');
  await app.saveSessions([{ id: 'pending', startedAt: Date.now() - 1e7 }]);
  await app.openTab('Profile');
  await expect(app.getText('1 session waiting for backup')).toBeVisible();
  await expect(app.getText(/Couldn’t sync/)).toBeVisible();
  await app.getButton('Sign out').click();
  await app.expectAccessible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(app.getText('Free plan')).toBeVisible();
  await app.setBackendFault(null);
  await app.signIn(second);
  expect(await app.readSessions()).toEqual([]);
  await app.signIn(first);
  expect(await app.readSessions()).toMatchObject([{ id: 'pending', syncState: 'uploaded' }]);
});
