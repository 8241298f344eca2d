import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { getPorts, readBasePort } from '../../dev/ports';

const ports = getPorts(readBasePort());
const isBackendUrl = (url) => [ports.auth, ports.functions].includes(Number(url.port));

const BACKEND_FAULTS = {
  unreachable: (route) => route.abort('connectionrefused'),
  stalled: () => undefined,
  refusing: (route) =>
    route.fulfill({
      status: 503,
      headers: { 'access-control-allow-origin': '*' },
      json: { error: { status: 'UNAVAILABLE', message: 'UNAVAILABLE' } },
    }),
};

/** Arranges the state of one phone. Tests act and assert through `page`, as a user would. */
export class AppDriver {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async launchApp({ skipsOnboarding = true, language = null } = {}) {
    await this.page.goto('/');
    await this.waitUntilReady();
    if (!skipsOnboarding) return;
    await this.page.evaluate(async (language) => {
      const { runtime, navigation } = window.alunDev;
      await runtime.device.preferences.updateState((current) => ({
        ...current,
        language,
        hasCompletedOnboarding: true,
      }));
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    }, language);
  }

  async restartApp() {
    await this.page.reload();
    await this.waitUntilReady();
  }

  async waitUntilReady() {
    await expect
      .poll(() => this.page.evaluate(() => window.alunDev?.navigation.isReady()), {
        intervals: [50],
        timeout: 90_000,
      })
      .toBe(true);
  }

  /** Screens under the current one stay in the DOM, so this matches visible text only. */
  getText(text, options = {}) {
    return this.page
      .getByText(text, options)
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  openTab(name) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  openScreen(name, params = undefined) {
    return this.page.evaluate(
      ([name, params]) => window.alunDev.navigation.navigate(name, params, { pop: true }),
      [name, params],
    );
  }

  /** Signs in without the sign-in screen and waits for the first sync. */
  async signIn({ email, password }) {
    await this.page.evaluate(
      ([email, password]) => window.alunDev.signIn(email, password),
      [email, password],
    );
    await this.syncAccount();
  }

  syncAccount() {
    return this.page.evaluate(() => window.alunDev.runtime.activeAccount.getState().resumeTasks());
  }

  addFavourites(...spotIds) {
    return this.page.evaluate((spotIds) => window.alunDev.addFavourites(spotIds), spotIds);
  }

  /** Each element of `recordings` is the options of createSyntheticRecording. */
  saveSessions(recordings) {
    return this.page.evaluate((recordings) => window.alunDev.saveSessions(recordings), recordings);
  }

  readSessions() {
    return this.page.evaluate(() => window.alunDev.readSessions());
  }

  /** Sets `isAirplaneMode` or `isStorageFull`. Both outlast a restart. */
  setDeviceFaults(faults) {
    return this.page.evaluate((faults) => window.alunDev.deviceFaults.setState(faults), faults);
  }

  /** Makes Auth and the callables fail while the phone believes it is online; null restores them. */
  async setBackendFault(fault: keyof typeof BACKEND_FAULTS | null) {
    await this.page.unroute(isBackendUrl);
    if (fault !== null) await this.page.route(isBackendUrl, BACKEND_FAULTS[fault]);
  }

  async expectAccessible() {
    // A dialog gets its role only after it has opened.
    await expect(this.page.locator('[aria-modal]:not([role])')).toHaveCount(0);
    const { violations } = await new AxeBuilder({ page: this.page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => ({
        id,
        nodes: nodes.slice(0, 3).map(({ html, failureSummary }) => `${html} ${failureSummary}`),
      }));
    expect(findings, 'serious or critical axe findings').toEqual([]);
  }
}
