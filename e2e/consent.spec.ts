import { PRIVACY_POLICY_VERSION } from '@alun/core';
import { downloadExport } from './support/accountData';
import { createTestAccount, expect, sharedContext, test } from './support/fixtures';
import { createDailyRecordings, openNewestSession } from './support/sessionScreens';
import { getField, getHeading } from './support/signIn';

const getPrompt = (app) => getHeading(app, 'Back up your sessions?');
const getUserReference = ({ userId }) => sharedContext.firestore.doc(`users/${userId}`);
const countServerSessions = async (account) =>
  (await getUserReference(account).collection('sessionDetails').get()).size;

test('asks before the first upload, but not while a note is being typed', async ({ app }) => {
  const account = await createTestAccount({ hasConsent: false });
  await app.launchApp();
  await app.signIn(account);
  await app.saveSessions(createDailyRecordings(1));
  await openNewestSession(app);
  await getField(app, 'Note').fill('Clean');
  await expect.poll(() => app.readSessions()).toMatchObject([{ isUploadPending: true }]);
  await app.page.keyboard.type(' and hollow');
  await expect.poll(() => app.readSessions()).toMatchObject([{ note: 'Clean and hollow' }]);
  await expect(getPrompt(app)).toBeHidden();

  await getField(app, 'Note').blur();
  await app.getButton('Read the privacy policy').click();
  await expect(getHeading(app, 'Privacy policy')).toBeVisible();
  await expect(getPrompt(app)).toBeHidden();
  await app.getButton('Back').click();
  await app.setBackendFault('unreachable');
  const allowButton = app.page.getByRole('dialog').getByRole('button', { name: 'Allow backup' });
  await allowButton.click();
  await expect(app.page.getByRole('dialog').getByText('Couldn’t reach Alun.')).toBeVisible();
  await app.expectAccessible();
  expect(await countServerSessions(account)).toBe(0);

  await app.setBackendFault(null);
  await allowButton.click();
  await expect.poll(() => countServerSessions(account)).toBe(1);
  expect((await getUserReference(account).get()).get('consent.policyVersion')).toBe(
    PRIVACY_POLICY_VERSION,
  );
});

test('asks once, after the guest data prompt; Your Data then grants and withdraws', async ({
  app,
  page,
}) => {
  const account = await createTestAccount({ plan: 'pro', hasConsent: false });
  await app.launchApp();
  await app.addFavourites('uluwatu');
  await app.signIn(account);
  await app.saveSessions(createDailyRecordings(2));
  await app.syncAccount();
  await expect(page.getByRole('button', { name: /^Move/ })).toBeVisible();
  await expect(getPrompt(app)).toBeHidden();
  await page.getByRole('button', { name: /^Move/ }).click();
  await expect(getPrompt(app)).toBeVisible();
  await app.getButton('Not now').click();
  await app.syncAccount();

  await app.restartApp();
  await app.openScreen('YourData');
  await app.syncAccount();
  await expect(app.getText(/^2 sessions .*waiting/)).toBeVisible();
  await expect(getPrompt(app)).toBeHidden();
  expect(await countServerSessions(account)).toBe(0);
  await app.getButton('Turn on backup').click();
  await app.getButton('Allow backup').click();
  await expect.poll(() => countServerSessions(account)).toBe(2);

  await app.getButton('Turn off backup').click();
  expect((await downloadExport(app, 'Export my data first')).gpxPaths).toHaveLength(2);
  await app.expectAccessible();
  await app.getButton('Turn off and remove').click();
  await expect(app.getText(/^2 sessions .*waiting/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await countServerSessions(account)).toBe(0);
  expect(await app.readSessions()).toHaveLength(2);
});
