import { createTestAccount, expect, sharedContext, test } from './support/fixtures';
import {
  addVirtualAuthenticator,
  completeCodeFlow,
  createEmail,
  getField,
  getHeading,
  readActiveUserId,
  readInbox,
  readLatestCode,
  requireRecentSignIn,
  stubNextResponse,
  waitUntilNextSecond,
} from './support/signIn';

async function openAccount(app, account) {
  await app.launchApp();
  await app.signIn(account);
  await app.openScreen('Account');
  await expect(app.getText(account.email)).toBeVisible();
}

async function signOutEverywhere(app) {
  await app.getButton('Sign out everywhere').click();
  await app.getButton('Sign out').click();
  await expect(app.getText('You’re signed out')).toBeVisible();
}

test('registers a passkey, signs in with it, and refuses it after removal', async ({ app }) => {
  const account = await createTestAccount();
  await openAccount(app, account);
  const authenticator = await addVirtualAuthenticator(app);
  await requireRecentSignIn(app, 'startPasskeyRegistration');
  await app.getButton('Add a passkey').click();
  await getField(app, 'Password').fill(account.password);
  await app.getButton('Confirm').click();
  await expect(app.getText('Not used yet')).toBeVisible();
  await app.getButton('Add a passkey').click();
  await expect(app.getText('This phone already has a passkey')).toBeVisible();
  expect(await authenticator.listCredentials()).toMatchObject([
    { isResidentCredential: true, rpId: 'localhost' },
  ]);
  await app.expectAccessible();

  await signOutEverywhere(app);
  await app.getButton('Sign in').click();
  await app.getButton('Use a passkey').click();
  await expect(app.getText('Last used')).toBeVisible();
  expect(await readActiveUserId(app)).toBe(account.userId);

  await app.getButton(/^Remove the passkey/).click();
  await app.expectAccessible();
  await app.getButton('Remove').click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await signOutEverywhere(app);
  await app.getButton('Sign in').click();
  await app.getButton('Use a passkey').click();
  await expect(app.getText('That passkey no longer belongs to an Alun account')).toBeVisible();
});

test('changes the email address after reauthenticating the same user by code', async ({ app }) => {
  const account = await createTestAccount();
  const newEmail = createEmail();
  await openAccount(app, account);
  await app.getButton('Change email').click();
  await getField(app, 'New email').fill(newEmail);
  await app.expectAccessible();
  await requireRecentSignIn(app, 'requestEmailChange');
  await app.getButton('Send code').click();

  await expect(getHeading(app, 'Confirm it’s you')).toBeVisible();
  await expect(app.getButton(/Create an account|Continue with Google|Text me a code/)).toHaveCount(
    0,
  );
  await app.expectAccessible();
  await app.getButton('Email me a code').click();
  await expect(getField(app, 'Email')).not.toBeEditable();
  await completeCodeFlow(app, account.email);

  await expect(app.getText(`We sent a code to ${newEmail}`)).toBeVisible();
  await getField(app, '6-digit code').fill(await readLatestCode(newEmail));
  await expect(getHeading(app, 'Account')).toBeVisible();
  await expect(app.getText(newEmail, { exact: true })).toBeVisible();
  await app.syncAccount();
  expect(await readActiveUserId(app)).toBe(account.userId);
  expect((await sharedContext.firestore.doc(`users/${account.userId}`).get()).get('email')).toBe(
    newEmail,
  );

  await app.getButton(/^Password/).click();
  await app.getButton('Send link').click();
  await expect
    .poll(async () => (await readInbox(newEmail)).links)
    .toMatchObject([{ requestType: 'PASSWORD_RESET' }]);
});

test('signs out everywhere, and stays signed in when that request fails', async ({
  app,
  createApp,
}) => {
  const account = await createTestAccount();
  const otherApp = await createApp();
  await Promise.all([openAccount(app, account), openAccount(otherApp, account)]);
  await app.setBackendFault('unreachable');
  await app.getButton(/^Password/).click();
  await app.getButton('Send link').click();
  await expect(app.page.getByRole('dialog')).toContainText('Couldn’t reach Alun');
  await app.expectAccessible();
  await app.getButton('Cancel').click();
  await app.getButton('Sign out everywhere').click();
  await app.getButton('Sign out').click();
  await expect(app.page.getByRole('dialog')).toContainText('Couldn’t reach Alun');
  await app.expectAccessible();
  await app.getButton('Cancel').click();
  expect(await readActiveUserId(app)).toBe(account.userId);

  await app.setBackendFault(null);
  await waitUntilNextSecond();
  await signOutEverywhere(app);
  await otherApp.syncAccount();
  await expect(otherApp.getText('You’re signed out')).toBeVisible();
});

test('shows the account and signs out while Firebase Auth is stalled at launch', async ({
  app,
}) => {
  const account = await createTestAccount();
  const readAuthUserId = () =>
    app.page.evaluate(() => window.alunDev.runtime.services.firebase.auth.currentUser?.uid);
  await openAccount(app, account);
  await app.setBackendFault('stalled');
  await app.setDeviceFaults({ isAirplaneMode: true });
  await app.restartApp();
  await app.openScreen('Account');
  await expect(app.getText(account.email)).toBeVisible();
  await expect(app.getText('You’re offline')).toBeVisible();
  expect(await readAuthUserId()).toBeUndefined();

  await app.getButton('Back').click();
  await app.openTab('Profile');
  await app.getButton('Sign out').click();
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
  expect(await readActiveUserId(app)).toBeNull();

  await app.page.goto('about:blank');
  await app.setBackendFault(null);
  await app.launchApp();
  await app.page.evaluate(() => window.alunDev.runtime.services.firebase.auth.authStateReady());
  await expect.poll(readAuthUserId).toBeUndefined();
  expect(await readActiveUserId(app)).toBeNull();
});

test('reports a sign-out by a failing Firebase Auth at launch, and keeps the sessions', async ({
  app,
}) => {
  const account = await createTestAccount();
  await openAccount(app, account);
  await app.saveSessions([{ id: 'local', startedAt: Date.now() - 1e7 }]);
  await app.setBackendFault('refusing');
  await app.page.reload();
  await expect(app.getText('You’ve been signed out')).toBeVisible();
  await app.setBackendFault(null);
  await app.signIn(account);
  expect(await app.readSessions()).toMatchObject([{ id: 'local' }]);
});

test('shows the account when its identity record is corrupt and storage is full', async ({
  app,
}) => {
  const account = await createTestAccount();
  await openAccount(app, account);
  await app.page.evaluate(() =>
    window.alunDev.runtime.activeAccount
      .getState()
      .storage.records.writeRecord('identity', 'corrupt'),
  );
  await app.setDeviceFaults({ isStorageFull: true });
  await app.restartApp();
  await app.openScreen('Account');
  await expect(app.getText(account.email)).toBeVisible();
});

test('stays signed in when an email change revokes the token of a pending request', async ({
  app,
  page,
}) => {
  const account = await createTestAccount();
  const newEmail = createEmail();
  await openAccount(app, account);
  await app.getButton('Change email').click();
  await getField(app, 'New email').fill(newEmail);
  const error = {
    status: 'UNAUTHENTICATED',
    message: 'revoked',
    details: { reason: 'tokenRejected' },
  };
  // The rejection arrives after the server has changed the address and before the phone has its new token.
  await page.route('**/asia-southeast2/signIn', async (route) => {
    if (route.request().postDataJSON()?.data.operation !== 'confirmEmailChange')
      return route.fallback();
    const response = await route.fetch();
    await stubNextResponse(app, 'downloadChanges', { status: 401, json: { error } });
    await app.syncAccount();
    await route.fulfill({ response });
  });
  await completeCodeFlow(app, newEmail);
  await expect(getHeading(app, 'Account')).toBeVisible();
  await app.syncAccount();
  await expect(app.getText(newEmail, { exact: true })).toBeVisible();
  expect(await readActiveUserId(app)).toBe(account.userId);
});
