import { readLatestCode } from '../../dev/tests/signIn/inboxClient';
import { expect } from './fixtures';

export {
  INBOX_URL,
  openLatestLink,
  readInbox,
  readLatestCode,
} from '../../dev/tests/signIn/inboxClient';
export * from '../../dev/tests/signIn/testInputs';

export const getField = (app, label) => app.page.getByRole('textbox', { name: label, exact: true });

export const getHeading = (app, name) => app.page.getByRole('heading', { name, exact: true });

export const readActiveUserId = (app) =>
  app.page.evaluate(() => window.alunDev.runtime.activeAccount.getState().userId);

export async function submitPassword(app, { email, password }) {
  await getField(app, 'Email').fill(email);
  await getField(app, 'Password').fill(password);
  await app.getButton('Sign in').click();
}

/** Sends a code to the address in the form, and enters it from the inbox. */
export async function completeCodeFlow(app, address) {
  await app.getButton('Send code').click();
  await expect(getField(app, '6-digit code')).toBeVisible();
  await getField(app, '6-digit code').fill(await readLatestCode(address));
}

export async function addVirtualAuthenticator({ page }) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  const { authenticatorId } = await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return {
    listCredentials: async () =>
      (await session.send('WebAuthn.getCredentials', { authenticatorId })).credentials,
  };
}

/** Answers the next request of `operation` in place of the server. */
export async function stubNextResponse({ page }, operation, response) {
  let isUsed = false;
  await page.route('**/asia-southeast2/*', (route) => {
    if (isUsed || route.request().postDataJSON()?.data.operation !== operation)
      return route.fallback();
    isUsed = true;
    return route.fulfill({ headers: { 'access-control-allow-origin': '*' }, ...response });
  });
}

/** Refuses `operation` once, as the server does five minutes after a sign-in. */
export function requireRecentSignIn(app, operation) {
  const error = {
    status: 'FAILED_PRECONDITION',
    message: 'auth_time is too old',
    details: { reason: 'recentSignInRequired' },
  };
  return stubNextResponse(app, operation, { status: 400, json: { error } });
}
