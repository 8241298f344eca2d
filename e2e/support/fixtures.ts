import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './appDriver';

/** Chromium logs every refused or failed request, which offline and refusal tests cause. */
const NETWORK_ERROR = /^Failed to load resource/;

/** Every test fails on a console error or an uncaught exception in any of its phones. */
export const test = baseTest.extend<{
  app: AppDriver;
  createApp: (options?: object) => Promise<AppDriver>;
  attachApp;
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from this pattern
  attachApp: async ({}, provide) => {
    const errors = [];
    await provide((page) => {
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_ERROR.test(message.text()))
          errors.push(message.text());
      });
      return new AppDriver(page);
    });
    expect(errors, 'console errors').toEqual([]);
  },
  app: async ({ page, attachApp }, provide) => provide(attachApp(page)),
  /** Another phone, or a reinstall: a browser context with empty storage. */
  createApp: async ({ browser, attachApp }, provide) => {
    const contexts = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      return attachApp(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
export { createTestAccount, sharedContext } from '../../dev/tests/support/testAccounts';
