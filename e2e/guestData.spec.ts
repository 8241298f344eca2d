import { createTestAccount, expect, test } from './support/fixtures';

test('offers to move a guest session that arrives after sign-in', async ({ app }) => {
  await app.launchApp();
  await app.signIn(await createTestAccount());
  await app.saveSessions([{ id: 'template', startedAt: Date.now() - 86_400_000 }]);
  await app.openScreen('Account');
  await expect(app.getButton('Sign out everywhere')).toBeVisible();
  await app.page.evaluate(async () => {
    const { activeAccount, getAccountStorage } = window.alunDev.runtime;
    const record = await activeAccount.getState().storage.sessions.readSession('template');
    const { sessions } = await getAccountStorage(null);
    await sessions.runUpdate(() =>
      sessions.writeSessions([{ ...record, session: { ...record.session, id: 'late' } }]),
    );
  });
  await expect(app.page.getByRole('dialog', { name: 'Move these to your account?' })).toBeVisible();
  await app.getButton('Not now').click();
  await app.getButton('Move this phone’s data to your account').click();
  await app.getButton('Move to my account').click();
  await expect.poll(() => app.readSessions()).toHaveLength(2);
});
