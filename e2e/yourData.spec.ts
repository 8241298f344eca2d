import { MARKUP_NOTE } from '../dev/tests/accountData/exportReader';
import { findInventoryGaps, parsePhoneEntries } from '../dev/tests/accountData/inventoryWalker';
import { downloadExport, openCategory, readPhoneEntries } from './support/accountData';
import { createTestAccount, expect, test } from './support/fixtures';
import { corruptRecord, createDailyRecordings, openNewestSession } from './support/sessionScreens';
import { getField, getHeading } from './support/signIn';

/** A text field normalizes line breaks. */
const NOTE = MARKUP_NOTE.replace('\r', '');

test('shows, exports and erases a guest’s data offline', async ({ app, page }) => {
  await app.launchApp();
  await app.setDeviceFaults({ isAirplaneMode: true });
  await app.saveSessions(createDailyRecordings(3));
  await app.addFavourites('keramas');
  await corruptRecord(app, /sessionDetails\/day-1$/);
  await openNewestSession(app);
  await getField(app, 'Note').fill(NOTE);
  await expect.poll(async () => (await app.readSessions())[0].note).toBe(NOTE);
  await app.openScreen('Tabs', { screen: 'Profile' });
  await app.getButton('Your Data').click();
  await expect(app.getButton('Health 3 sessions 6 waves')).toBeVisible();
  await expect(app.getButton('User content 1 note 1 favourite')).toBeVisible();

  const archive = await downloadExport(app);
  expect(archive.manifest).toMatchObject({
    scope: 'complete',
    sessionCount: 3,
    unreadableRecordCount: 1,
  });
  expect(archive.readGpx('day-3').description).toBe(NOTE);
  await expect(app.getText('Export created with 3 sessions.')).toBeVisible();
  await app.expectAccessible();

  await openCategory(app, 'Location');
  await expect(page.getByTestId('data-pointCount')).toHaveText('44');
  await app.expectAccessible();
  await app.getButton('Erase GPS tracks').click();
  await app.setDeviceFaults({ isStorageFull: true });
  await app.getButton('Erase tracks').click();
  await expect(app.getText('Free up some storage')).toBeVisible();
  await app.setDeviceFaults({ isStorageFull: false });
  await app.getButton('Erase tracks').click();
  await expect(page.getByTestId('data-pointCount')).toHaveText('0');
  await app.getButton('Back').click();

  await openCategory(app, 'User content');
  await app.getButton('Clear notes and ratings').click();
  await app.getButton('Clear all').click();
  await expect(page.getByTestId('data-noteCount')).toHaveText('0');
  await app.expectAccessible();
  await app.getButton('Back').click();
  await expect(app.getButton('Health 3 sessions 6 waves')).toBeVisible();

  await app.getButton('Delete my data from this phone').click();
  await app.getButton('Delete data').click();
  await expect(app.getButton('Health 0 sessions 0 waves')).toBeVisible();
  await expect(app.getButton('User content 0 notes 0 favourites')).toBeVisible();
});

test('shows an account’s values, and stores nothing on the phone that the inventory misses', async ({
  app,
  page,
}) => {
  const account = await createTestAccount();
  await app.launchApp();
  await app.saveSessions(createDailyRecordings(2));
  await app.addFavourites('uluwatu');
  await app.signIn(account);
  await page.getByRole('button', { name: /^Move/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.evaluate(() =>
    window.alunDev.runtime.activeAccount.getState().purchases.purchasePlan('yearly'),
  );
  await app.openScreen('YourData');

  const expectedLocators = {
    Health: page.getByTestId('account-sessionCount').filter({ hasText: '2' }),
    Purchases: app.getText('Free trial', { exact: true }),
    'Contact info': app.getText(account.email),
    Identifiers: app.getText(account.userId),
  };
  for (const [title, locator] of Object.entries(expectedLocators)) {
    await openCategory(app, title);
    await expect(getHeading(app, title)).toBeVisible();
    await expect(locator).toBeVisible();
    await app.expectAccessible();
    await app.getButton('Back').click();
  }

  await openCategory(app, 'Location');
  await expect(page.getByTestId('account-trackCount')).toHaveText('2');
  await app.setDeviceFaults({ isAirplaneMode: true });
  await app.getButton('Erase GPS tracks').click();
  await app.getButton('Erase tracks').click();
  await expect(app.getText('Done on this phone.')).toBeVisible();
  await expect(app.getText('You’re offline.')).toBeVisible();
  await app.setDeviceFaults({ isAirplaneMode: false });
  await expect(page.getByTestId('account-trackCount')).toHaveText('0');

  const records = parsePhoneEntries(await readPhoneEntries(app));
  expect(records.map(({ path }) => path)).toEqual(
    expect.arrayContaining(['identity', 'consentPrompt', 'moveOfferAnswered']),
  );
  expect(findInventoryGaps(records)).toEqual([]);
});

test('cancels a stalled export, and offers a phone-only one when the server fails', async ({
  app,
}) => {
  await app.launchApp();
  await app.signIn(await createTestAccount());
  await app.saveSessions(createDailyRecordings(1));
  await app.openScreen('YourData');
  await app.setBackendFault('stalled');
  await app.getButton('Export my data').click();
  await expect(app.page.getByRole('progressbar', { name: 'Gathering your data' })).toBeAttached();
  await app.getButton('Cancel export').click();

  for (const fault of ['unreachable', 'refusing']) {
    await app.setBackendFault(fault);
    await app.getButton('Export my data').click();
    await expect(app.getText('Couldn’t reach Alun.')).toBeVisible();
  }
  const archive = await downloadExport(app, 'Export only what’s on this phone');
  expect(archive.manifest).toMatchObject({ scope: 'phoneOnly', sessionCount: 1 });
  await expect(app.getText('Your account may hold more')).toBeVisible();
});

for (const [language, privacyTitle, itemTitle, termsTitle] of [
  ['en', 'Privacy policy', 'GPS tracks', 'Terms of use'],
  ['id', 'Kebijakan privasi', 'Jejak GPS', 'Ketentuan penggunaan'],
]) {
  test(`shows the privacy policy and terms in ${language} with the operator’s details`, async ({
    app,
    page,
  }) => {
    await app.launchApp({ language });
    const operator = await page.evaluate(() => window.alunDev.runtime.services.operator);
    for (const [document, title] of [
      ['terms', termsTitle],
      ['privacy', privacyTitle],
    ]) {
      await app.openScreen('Legal', { document });
      await expect(getHeading(app, title)).toBeVisible();
      await expect(app.getText(operator.name).first()).toBeVisible();
      await expect(app.getText(operator.contactEmail).first()).toBeVisible();
      await expect(app.getText('{{')).toHaveCount(0);
    }
    await expect(app.getText(itemTitle, { exact: true })).toBeVisible();
    await app.expectAccessible();
  });
}
