import { createTestAccount, expect, sharedContext, test } from './support/fixtures';
import {
  completeCodeFlow,
  createEmail,
  createIncorrectCode,
  createPhoneNumber,
  getField,
  getHeading,
  INBOX_URL,
  openLatestLink,
  readActiveUserId,
  readInbox,
  readLatestCode,
  stubNextResponse,
  submitPassword,
} from './support/signIn';

/** Opens SignIn from the Account screen, to which a successful sign-in returns. */
async function openSignIn(app) {
  await app.launchApp();
  await app.openScreen('Account');
  await app.getButton('Sign in').click();
}

async function expectSignedIn(app, address) {
  await expect(app.getText('Signed in as')).toBeVisible();
  await expect(app.getText(address, { exact: true }).first()).toBeVisible();
}

test('signs up with a password, resends the link and verifies the address', async ({ app }) => {
  const email = createEmail();
  await openSignIn(app);
  await app.expectAccessible();
  await app.getButton('Create an account').click();
  await app.expectAccessible();
  await app.getButton('Create account').click();
  await expect(app.page.getByRole('alert')).toHaveText([
    'Enter an email address like name@example.com.',
    'Use at least 8 characters.',
  ]);

  await getField(app, 'Email').fill((await createTestAccount()).email);
  await getField(app, 'Choose a password').fill('long enough');
  await app.getButton('Privacy policy').click();
  await app.getButton('Back').click();
  await app.getButton('Create account').click();
  await expect(app.getText('This email already has an account')).toBeVisible();
  await getField(app, 'Email').fill(` ${email.toUpperCase()} `);
  await app.getButton('Create account').click();
  await expect(app.getText(`We sent a verification link to ${email}`)).toBeVisible();
  await expect(app.getText('Not verified')).toBeVisible();

  await app.getButton('I’ve opened the link').click();
  await expect(app.getText('The link hasn’t been opened yet')).toBeVisible();
  await app.getButton('Send the link again').click();
  await expect(app.getText('We sent a new link')).toBeVisible();
  expect((await readInbox(email)).links).toHaveLength(2);
  await openLatestLink(email);
  await app.getButton('I’ve opened the link').click();
  await expect(app.getText('Verified', { exact: true })).toBeVisible();
});

test('refuses an incorrect password, and resets it through the inbox page', async ({ app }) => {
  const { email } = await createTestAccount();
  const credentials = { email, password: 'a new password' };
  await openSignIn(app);
  await submitPassword(app, credentials);
  await expect(app.getText('That email or password isn’t right.')).toBeVisible();
  expect(await readActiveUserId(app)).toBeNull();

  await app.getButton('Forgot password?').click();
  await app.expectAccessible();
  await app.getButton('Send link').click();
  await expect(app.getText(`If ${email} has an account`)).toBeVisible();
  const inbox = await app.page.context().newPage();
  await inbox.goto(INBOX_URL);
  await inbox
    .getByRole('article')
    .filter({ hasText: email })
    .getByLabel('New password')
    .fill(credentials.password);
  await inbox.keyboard.press('Enter');
  await expect(inbox.getByText('successfully updated')).toBeVisible();
  await inbox.close();

  await submitPassword(app, credentials);
  await expectSignedIn(app, email);
});

test('signs in with a resent email code, and reports the revoked password of an unverified address', async ({
  app,
}) => {
  const email = createEmail();
  await sharedContext.auth.createUser({ email, password: 'never verified' });
  await openSignIn(app);
  await getField(app, 'Email').fill(email);
  await app.getButton('Email me a code').click();
  await app.getButton('Send code').click();
  const codeField = getField(app, '6-digit code');
  await expect(codeField).toBeFocused();
  await codeField.fill(createIncorrectCode(await readLatestCode(email)));
  await expect(app.getText('That code isn’t right')).toBeVisible();
  await app.expectAccessible();

  await app.page.clock.setSystemTime(Date.now() + 30_000);
  await app.getButton('Send a new code').click();
  await expect(codeField).toBeEmpty();
  await codeField.fill(await readLatestCode(email));
  await expect(app.getText('its old password no longer works')).toBeVisible();
  await expectSignedIn(app, email);
});

test('signs in by phone, which is hidden when the server has no SMS sender', async ({ app }) => {
  const phoneNumber = createPhoneNumber();
  await stubNextResponse(app, 'getSignInOptions', {
    json: { result: { isPhoneEnabled: false, isPasskeyEnabled: false } },
  });
  await openSignIn(app);
  await expect(app.getButton('Email me a code')).toBeVisible();
  await expect(app.getButton('Use a passkey')).toBeHidden();
  await expect(app.getButton('Text me a code')).toBeHidden();

  await openSignIn(app);
  await app.getButton('Text me a code').click();
  await getField(app, 'Mobile number').fill(phoneNumber.replace('+62800', '0800-'));
  await completeCodeFlow(app, phoneNumber);
  await expectSignedIn(app, phoneNumber);
});

test('signs in with Google after a failure and a cancellation', async ({ app }) => {
  const email = createEmail();
  async function continueWithGoogle(outcome) {
    await app.page.getByTestId('dev-toggle').click();
    await getField(app, 'Fake Google account').fill(email);
    await app.page
      .getByRole('radiogroup', { name: 'Google sign-in outcome' })
      .getByRole('radio', { name: outcome })
      .click();
    await app.page.getByTestId('dev-toggle').click();
    await app.getButton('Continue with Google').click();
  }
  await openSignIn(app);
  await continueWithGoogle('Fails');
  await expect(app.getText('Google sign-in didn’t finish')).toBeVisible();
  await continueWithGoogle('Cancels');
  await expect(app.page.getByRole('alert')).toBeHidden();
  expect(await readActiveUserId(app)).toBeNull();
  await continueWithGoogle('Signs in');
  await expectSignedIn(app, email);
});

test('explains each fault, and a late sign-in closes no other screen', async ({ app }) => {
  const account = await createTestAccount();
  await openSignIn(app);
  await app.setDeviceFaults({ isAirplaneMode: true });
  await submitPassword(app, account);
  await expect(app.getText('You’re offline')).toBeVisible();
  await app.setDeviceFaults({ isAirplaneMode: false });
  for (const [fault, expectedText] of [
    ['unreachable', 'Couldn’t reach Alun'],
    ['refusing', 'Sign-in isn’t working right now'],
  ]) {
    await app.setBackendFault(fault);
    await app.getButton('Sign in').click();
    await expect(app.getText(expectedText)).toBeVisible();
  }
  expect(await readActiveUserId(app)).toBeNull();

  await app.setBackendFault(null);
  const stalledRoutes = [];
  await app.page.route(/accounts:signInWithPassword/, (route) => void stalledRoutes.push(route));
  await app.getButton('Sign in').click();
  await expect.poll(() => stalledRoutes.length).toBe(1);
  await app.getButton('Back').click();
  await expect(app.getText('You’re signed out')).toBeVisible();
  await stalledRoutes[0].continue();
  await expectSignedIn(app, account.email);
  await app.syncAccount();
  await expect(getHeading(app, 'Account')).toBeVisible();
});

test('offers guest data once per sign-in, and keeps it when the move fails', async ({ app }) => {
  const account = await createTestAccount();
  const dialog = app.page.getByRole('dialog', { name: 'Move these to your account?' });
  await openSignIn(app);
  const spotId = await app.page.evaluate(
    () => window.alunDev.runtime.device.catalogue.getState().spots[0].id,
  );
  await app.addFavourites(spotId);
  await app.saveSessions(
    [1, 2].map((dayCount) => ({
      id: `guest-${dayCount}`,
      startedAt: Date.now() - dayCount * 86_400_000,
    })),
  );
  await submitPassword(app, account);
  await expect(dialog).toContainText(/2 sessions.*1 favourite/);
  await app.expectAccessible();
  await app.getButton('Not now').click();
  await app.syncAccount();

  await app.restartApp();
  await app.openScreen('Account');
  await expect(app.getButton('Move this phone’s data to your account')).toBeVisible();
  await expect(dialog).toBeHidden();
  expect(await app.readSessions()).toHaveLength(0);

  await app.page.evaluate(() => window.alunDev.runtime.services.firebase.auth.signOut());
  await app.getButton('Sign in').click();
  await submitPassword(app, account);
  await expect(dialog).toBeVisible();
  await app.syncAccount();
  await app.setDeviceFaults({ isStorageFull: true });
  await app.getButton('Move to my account').click();
  await expect(dialog).toContainText('Couldn’t save to this phone');
  await app.setDeviceFaults({ isStorageFull: false });
  await app.getButton('Move to my account').click();
  await expect(dialog).toBeHidden();
  await expect(app.getButton('Move this phone’s data to your account')).toBeHidden();
  expect(await app.readSessions()).toHaveLength(2);
});
