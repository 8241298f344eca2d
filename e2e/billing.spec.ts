import { DAY_MS } from '@alun/core';
import { EXPIRED_LOGIN, PRO_LOGIN } from '../dev/seed/testLogins';
import { createTestAccount, expect, sharedContext, test } from './support/fixtures';
import { getSessionRows } from './support/sessionScreens';
import { stubNextResponse, submitPassword } from './support/signIn';

const SPOT_IDS = ['uluwatu', 'keramas', 'medewi', 'balian'];

const setPurchaseResult = (page, purchaseResult) =>
  page.evaluate(
    (purchaseResult) => window.alunDev.billing.state.setState({ purchaseResult }),
    purchaseResult,
  );
const readUser = async ({ userId }) =>
  (await sharedContext.firestore.doc(`users/${userId}`).get()).data();
const getLockedDayTab = (page) => page.getByRole('tab', { name: /locked/ });

async function openPaywallSignedIn(app) {
  const account = await createTestAccount();
  await app.launchApp();
  await app.signIn(account);
  await app.openScreen('Paywall');
  return account;
}

test('a signed-out user sees prices, signs in, returns to the Paywall and unlocks day 16', async ({
  app,
  page,
}) => {
  const account = await createTestAccount();
  await app.launchApp();
  await app.openScreen('SpotForecast', { spotId: 'uluwatu' });
  await expect(getLockedDayTab(page)).toBeAttached();
  await app.openScreen('Paywall');
  await expect(page.getByRole('radio')).toHaveText([
    /WeeklyRp\s29\.000/,
    /MonthlyRp\s79\.000/,
    /Yearly7-day free trialRp\s549\.000/,
  ]);
  await app.expectAccessible();
  await app.getButton('Sign in to subscribe').click();
  await submitPassword(app, account);
  await app.getButton('Start free trial').click();
  await expect(app.getText(/Free trial until/)).toBeVisible();
  await app.getButton('Done').click();
  await expect(page.getByRole('tab')).toHaveCount(16);
  await expect(getLockedDayTab(page)).toHaveCount(0);
});

test('a cancelled or refused purchase changes nothing, and an unrecorded one is retried', async ({
  app,
  page,
}) => {
  const account = await openPaywallSignedIn(app);
  await app.getButton('Restore purchases').click();
  await expect(app.getText('This store account has no active Alun subscription.')).toBeVisible();
  for (const result of ['cancel', 'refusal']) {
    await setPurchaseResult(page, result);
    await app.getButton('Start free trial').click();
  }
  await expect(page.getByRole('alert')).toContainText('The store declined the payment');
  expect((await readUser(account)).plan).toBe('free');

  await setPurchaseResult(page, 'success');
  await stubNextResponse(app, 'recordPurchase', { status: 503 });
  await app.getButton('Start free trial').click();
  await expect(app.getText('You’re on Pro')).toBeVisible();

  await app.signIn(await createTestAccount());
  await app.getButton('Restore purchases').click();
  await expect(page.getByRole('alert')).toContainText('belongs to another Alun account');
});

test('acceptance check 12: relaunching after a cancelled plan expires restores free limits and keeps all data', async ({
  app,
  page,
}) => {
  const account = await openPaywallSignedIn(app);
  await page.getByRole('radio', { name: /Weekly/ }).click();
  await app.getButton('Subscribe').click();
  await expect(app.getText(/Renews on/)).toBeVisible();
  await app.addFavourites(...SPOT_IDS);
  await app.saveSessions(
    Array.from({ length: 12 }, (_, index) => ({
      id: `s${index}`,
      startedAt: Date.now() - (index + 1) * DAY_MS,
    })),
  );
  await page.evaluate(() => window.alunDev.billing.applyEvent('cancel'));
  await expect(app.getText(/Ends on/)).toBeVisible();
  await app.syncAccount();

  // Offline, so the phone's own copy of planExpiresAt must end the plan.
  await app.setDeviceFaults({ isAirplaneMode: true });
  await page.clock.setSystemTime((await readUser(account)).planExpiresAt + 1);
  await app.restartApp();
  await expect(app.getText('Unlock with Pro')).toHaveCount(1);
  await app.openTab('Sessions');
  await expect(getSessionRows(app)).toHaveCount(10);

  await page.evaluate(() => window.alunDev.billing.applyEvent('expire'));
  await page.clock.setSystemTime(Date.now());
  await app.setDeviceFaults({ isAirplaneMode: false });
  await app.restartApp();
  await app.openTab('Profile');
  await expect(app.getText(/Pro ended on/)).toBeVisible();
  await app.openScreen('SpotForecast', { spotId: 'uluwatu' });
  await expect(getLockedDayTab(page)).toBeAttached();
  expect(await app.readSessions()).toHaveLength(12);
  expect(
    (await sharedContext.firestore.collection(`users/${account.userId}/sessionDetails`).get()).size,
  ).toBe(12);
});

test('the dev logins have their plans and histories', async ({ app }) => {
  await app.launchApp();
  await app.openTab('Profile');
  await app.signIn(PRO_LOGIN);
  await expect(app.getText(/Renews on/)).toBeVisible();
  expect((await app.readSessions()).at(-1).startedAt).toBeLessThan(Date.now() - 700 * DAY_MS);
  await app.signIn(EXPIRED_LOGIN);
  await expect(app.getText(/Pro ended on/)).toBeVisible();
  expect(await app.readSessions()).toHaveLength(10);
});
