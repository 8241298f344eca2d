import { readAllDocuments } from '../dev/tests/accountData/inventoryWalker';
import { readPhoneEntries } from './support/accountData';
import { createTestAccount, expect, sharedContext, test } from './support/fixtures';
import { createDailyRecordings } from './support/sessionScreens';
import { getField, requireRecentSignIn } from './support/signIn';

async function openDeletionScreen(app) {
  const account = await createTestAccount({ plan: 'pro' });
  await app.launchApp();
  await app.signIn(account);
  await app.saveSessions(createDailyRecordings(2));
  await app.syncAccount();
  await app.openScreen('YourData');
  await app.getButton('Delete account').click();
  return account;
}

async function confirmDeletion(app) {
  await app.getButton('Delete my account').click();
  await app.expectAccessible();
  await app.getButton('Delete for good').click();
}

async function expectErased(app, { userId }) {
  await expect.poll(async () => JSON.stringify(await readPhoneEntries(app))).not.toContain(userId);
  await expect
    .poll(() =>
      app.page.evaluate(() => window.alunDev.runtime.services.firebase.auth.currentUser === null),
    )
    .toBe(true);
  expect(await readAllDocuments(sharedContext.firestore.doc(`users/${userId}`))).toEqual([]);
  await expect(sharedContext.auth.getUser(userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
}

test('deletes the account after a fresh sign-in, and a second phone erases its copy', async ({
  app,
  createApp,
}) => {
  const account = await openDeletionScreen(app);
  const secondApp = await createApp();
  await secondApp.launchApp();
  await secondApp.signIn(account);
  expect(await secondApp.readSessions()).toHaveLength(2);
  await expect(app.getText('doesn’t cancel a subscription')).toBeVisible();
  await app.expectAccessible();

  await app.setDeviceFaults({ isAirplaneMode: true });
  await confirmDeletion(app);
  await expect(app.getText('You’re offline.')).toBeVisible();
  expect(await app.readSessions()).toHaveLength(2);
  await app.setDeviceFaults({ isAirplaneMode: false });

  await requireRecentSignIn(app, 'deleteAccount');
  await confirmDeletion(app);
  await getField(app, 'Password').fill(account.password);
  await app.getButton('Confirm').click();
  await expect(app.getText('Your account is deleted')).toBeVisible();
  await expectErased(app, account);
  await app.getButton('Back to Home').click();
  await expect(app.getText('Add a spot from the map')).toBeVisible();

  await secondApp.syncAccount();
  await expectErased(secondApp, account);
});

test('finishes a deletion at launch when the app was killed before the response', async ({
  app,
  page,
}) => {
  const account = await openDeletionScreen(app);
  let isHandled = false;
  await page.route(
    '**/asia-southeast2/account',
    async (route) => {
      await route.fetch();
      isHandled = true;
    },
    { times: 1 },
  );
  await confirmDeletion(app);
  await expect.poll(() => isHandled).toBe(true);
  expect(await app.readSessions()).toHaveLength(2);
  await app.restartApp();
  await expectErased(app, account);
});
