import { BUNDLED_SPOTS } from '@alun/core';
import { createTestAccount, expect, test } from './support/fixtures';
import { getFavouriteToggle, openSpotPreview, writeServerFavourites } from './support/mapScreens';

const THREE_SPOT_IDS = ['uluwatu', 'keramas', 'medewi'];

function expectNames({ page }, testId, names) {
  return expect(page.getByTestId(testId)).toHaveText(names.map((name) => new RegExp(name)));
}

test('acceptance check 2: a fourth favourite opens the Paywall and saves nothing', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.addFavourites('uluwatu', 'keramas');
  await openSpotPreview(app, 'Medewi');
  await getFavouriteToggle(app).click();
  await expect(getFavouriteToggle(app)).toBeChecked();

  await openSpotPreview(app, 'Bingin');
  await getFavouriteToggle(app).click();
  await expect(page.getByRole('heading', { name: 'Alun Pro' })).toBeVisible();
  await app.getButton('Back').click();
  await expect(getFavouriteToggle(app)).not.toBeChecked();
  await app.restartApp();
  await expectNames(app, 'favourite-card', ['Uluwatu', 'Keramas', 'Medewi']);
});

test('shows "Limit reached" to a Pro user with 50 favourites', async ({ app, page }) => {
  const account = await createTestAccount({ plan: 'pro' });
  const [extraSpotId, ...spotIds] = BUNDLED_SPOTS.slice(0, 51).map(({ id }) => id);
  await writeServerFavourites(account, spotIds);
  await app.launchApp();
  await app.signIn(account);
  await app.openScreen('SpotForecast', { spotId: extraSpotId });
  await getFavouriteToggle(app).click();
  const dialog = page.getByRole('dialog', { name: 'Limit reached' });
  await expect(dialog).toContainText('up to 50 favourites');
  await app.expectAccessible();
  await dialog.getByRole('button', { name: 'Edit favourites' }).click();
  await expect(app.getText('50 of 50')).toBeVisible();
  await expect(dialog).toBeHidden();
});

test('keeps favourites beyond the free limit locked, and syncs a reorder and a removal', async ({
  app,
  page,
  createApp,
}) => {
  const account = await createTestAccount();
  await writeServerFavourites(account, [...THREE_SPOT_IDS, 'bingin', 'balian']);
  await app.launchApp();
  await app.signIn(account);
  await expectNames(app, 'favourite-card', ['Uluwatu', 'Keramas', 'Medewi']);
  await expectNames(app, 'locked-card', ['Bingin', 'Balian']);
  await page.getByTestId('locked-card').last().scrollIntoViewIfNeeded();
  await app.expectAccessible();
  await page.getByTestId('locked-card').first().click();
  await expect(page.getByRole('heading', { name: 'Alun Pro' })).toBeVisible();
  await app.getButton('Back').click();

  await app.getButton('Edit favourites').click();
  await expect(app.getText('3 of 5 active')).toBeVisible();
  await app.expectAccessible();
  await app.getButton('Move Balian to the top').click();
  await expectNames(app, 'favourite-row', ['Balian', 'Uluwatu', 'Keramas', 'Medewi', 'Bingin']);
  await app.getButton('Move Uluwatu down').click();
  await expectNames(app, 'favourite-row', ['Balian', 'Keramas', 'Uluwatu', 'Medewi', 'Bingin']);
  await app.getButton('Move Bingin up').click();
  await app.getButton('Remove Keramas').click();
  await app.expectAccessible();
  await app.getButton('Remove').click();
  await expectNames(app, 'favourite-row', ['Balian', 'Uluwatu', 'Bingin', 'Medewi']);
  await app.syncAccount();

  const otherApp = await createApp();
  await otherApp.launchApp();
  await otherApp.signIn(account);
  await expectNames(otherApp, 'favourite-card', ['Balian', 'Uluwatu', 'Bingin']);
  await expectNames(otherApp, 'locked-card', ['Medewi']);
});

test('reports an addition that the server rejected, until it is dismissed', async ({ app }) => {
  const account = await createTestAccount();
  await app.launchApp();
  await app.signIn(account);
  await app.setDeviceFaults({ isAirplaneMode: true });
  await app.addFavourites('bingin');
  await writeServerFavourites(account, THREE_SPOT_IDS);
  await app.setDeviceFaults({ isAirplaneMode: false });
  await expect(app.getText('Couldn’t add Bingin')).toBeVisible();
  await app.getButton('Dismiss').click();
  await expect(app.getText('Couldn’t add Bingin')).toBeHidden();
  await app.restartApp();
  await expectNames(app, 'favourite-card', ['Uluwatu', 'Keramas', 'Medewi']);
  await expect(app.getText('Couldn’t add Bingin')).toBeHidden();
});

test('changes nothing and says so when storage is full', async ({ app }) => {
  await app.launchApp();
  await app.addFavourites('uluwatu');
  await app.setDeviceFaults({ isStorageFull: true });
  await app.openScreen('SpotForecast', { spotId: 'uluwatu' });
  await getFavouriteToggle(app).click();
  await expect(app.getButton('Dismiss').locator('..')).toContainText(
    'Couldn’t save to this phone.',
  );
  await expect(getFavouriteToggle(app)).toBeChecked();
  await app.setDeviceFaults({ isStorageFull: false });
  await getFavouriteToggle(app).click();
  await expect(getFavouriteToggle(app)).not.toBeChecked();
});
