import { MINUTE_MS } from '@alun/core';
import { describe, expect, it } from 'vitest';
import { createTestAccount } from '../support/testAccounts';
import { extractCode } from './inboxClient';
import { createSignInServer, getOutcome, getTokenUserId } from './signInServer';

const NEW_EMAIL = 'new@alun.test';

async function createFixture() {
  const server = createSignInServer();
  const { auth, firestore } = server.context;
  const { caller } = await createTestAccount({ context: server.context, plan: 'pro' });
  const readUser = async () => (await firestore.doc(`users/${caller.userId}`).get()).data();
  const readEmails = async () => [
    (await auth.getUser(caller.userId)).email,
    (await readUser()).email,
  ];
  return { ...server, caller, readUser, readEmails };
}

describe.concurrent('email change', () => {
  it('updates Auth and the user document, and notifies the previous address', async () => {
    const { caller, changeEmail, messages, readUser, readEmails } = await createFixture();
    const user = await readUser();
    expect(getTokenUserId(await changeEmail(caller, NEW_EMAIL))).toBe(caller.userId);
    expect(await readEmails()).toEqual([NEW_EMAIL, NEW_EMAIL]);
    expect(await readUser()).toEqual({ ...user, email: NEW_EMAIL });
    expect(messages).toMatchObject([
      { recipient: NEW_EMAIL },
      { recipient: caller.email, text: expect.stringContaining(NEW_EMAIL) },
    ]);
  });

  it('changes nothing before the code, which serves neither a sign-in nor another account', async () => {
    const { caller, callOperation, createCaller, verifyCode, messages, readEmails } =
      await createFixture();
    const input = { email: NEW_EMAIL, language: 'en' };
    await callOperation('requestEmailChange', input, { caller });
    const code = extractCode(messages[0]);
    const otherOrigin = { caller: await createCaller({ email: 'other@alun.test' }) };

    expect(await getOutcome(verifyCode({ channel: 'email', address: NEW_EMAIL }, code))).toBe(
      'codeIncorrect',
    );
    expect(
      await getOutcome(callOperation('confirmEmailChange', { ...input, code }, otherOrigin)),
    ).toBe('codeIncorrect');
    expect(await readEmails()).toEqual([caller.email, caller.email]);
  });

  it('refuses the address of another account, and a sign-in that is not recent', async () => {
    const { caller, context, changeEmail, createCaller, readEmails } = await createFixture();
    await createCaller({ email: NEW_EMAIL });
    expect(await getOutcome(changeEmail(caller, NEW_EMAIL))).toBe('emailTaken');
    context.clock.now += 6 * MINUTE_MS;
    expect(await getOutcome(changeEmail(caller, 'unused@alun.test'))).toBe('recentSignInRequired');
    expect(await readEmails()).toEqual([caller.email, caller.email]);
  });
});
