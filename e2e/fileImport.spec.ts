import { DAY_MS } from '@alun/core';
import { buildTrack } from '../core/test-support/syntheticTrack';
import {
  buildFitFile,
  buildGpxFile,
  buildTcxFile,
  buildTwoWaveTrack,
} from '../core/test-support/trackFiles';
import { createTestAccount, expect, sharedContext, test } from './support/fixtures';
import {
  createDailyRecordings,
  FIRST_START_TIME,
  getSessionRows,
  openSessionList,
} from './support/sessionScreens';

const SURF_FILE = buildGpxFile(buildTwoWaveTrack(), FIRST_START_TIME);

async function importFile(app, bytes, buttonName = 'Import a surf') {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getButton(buttonName).click();
  const file = {
    name: 'activity',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  };
  await (await fileChooser).setFiles(file);
}

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await openSessionList(app);
});

test('imports a recording once, and again after its deletion', async ({ app, page }) => {
  await importFile(app, SURF_FILE, 'Import a file');
  await expect(page.getByRole('heading', { name: 'Uluwatu' })).toBeVisible();
  await expect(page.getByTestId('total-waves')).toHaveText('2');
  await expect(app.getText('27.0 °C')).toBeVisible();

  await app.getButton('Back').click();
  await importFile(app, SURF_FILE);
  await expect(page.getByRole('dialog')).toContainText('Already imported');
  await app.getButton('Close').click();
  const sessions = await app.readSessions();
  expect(sessions).toMatchObject([{ source: 'import', healthRecordId: null }]);

  await app.openScreen('Session', { sessionId: sessions[0].id });
  await app.getButton('Delete session').click();
  await app.getButton('Delete').click();
  await importFile(app, SURF_FILE);
  await expect(page.getByTestId('total-waves')).toHaveText('2');
});

test('stores nothing when an import fails or is cancelled, and names the cause', async ({
  app,
  page,
}) => {
  const dialog = page.getByRole('dialog');
  await importFile(app, SURF_FILE.subarray(0, 2000));
  await expect(dialog).toContainText('This file is incomplete');
  await app.expectAccessible();
  await importFile(
    app,
    Buffer.from(SURF_FILE)
      .toString()
      .replace(/<time>.*?<\/time>/g, ''),
    'Choose a file',
  );
  await expect(dialog).toContainText('This track has no times');
  await app.setDeviceFaults({ isStorageFull: true });
  await importFile(app, SURF_FILE, 'Choose a file');
  await expect(dialog).toContainText('Free up some storage');

  await page.evaluate(() => {
    window.alunDev.runtime.services.files.pickFile = async () => ({
      name: 'year.gpx',
      byteCount: 30_000_000,
      readBytes: () => Promise.reject(new Error('an oversized file must not be read')),
      releaseFile: () => undefined,
    });
  });
  await app.getButton('Choose a file').click();
  await expect(dialog).toContainText('larger than 25 MB');

  const slowFile = await page.evaluateHandle(() => {
    const [read, release] = [Promise.withResolvers(), Promise.withResolvers()];
    window.alunDev.runtime.services.files.pickFile = async () => ({
      name: 'dawn.gpx',
      byteCount: 1000,
      readBytes: () => read.promise,
      releaseFile: release.resolve,
    });
    return { read, release };
  });
  await app.getButton('Choose a file').click();
  await expect(page.getByRole('progressbar', { name: 'Counting your waves' })).toBeVisible();
  await app.getButton('Cancel').click();
  await slowFile.evaluate(({ read, release }, bytes) => {
    read.resolve(bytes);
    return release.promise;
  }, SURF_FILE);
  await expect(dialog).toBeHidden();
  expect(await app.readSessions()).toEqual([]);
});

test('asks before an import that has no waves or removes a session', async ({ app, page }) => {
  const dialog = page.getByRole('dialog');
  const readIds = async () => (await app.readSessions()).map(({ id }) => id);
  const swimFile = buildFitFile(buildTrack([[300, 3]]), FIRST_START_TIME + 20 * DAY_MS);
  await app.saveSessions(createDailyRecordings(10));
  const initialIds = await readIds();

  await importFile(app, buildTcxFile(buildTwoWaveTrack(), FIRST_START_TIME - DAY_MS));
  await expect(dialog).toContainText('this surf is older than all of them');
  await app.getButton('Close').click();
  await importFile(app, swimFile);
  await expect(dialog).toContainText('We found no waves in this file.');
  await expect(dialog).toContainText('removes Uluwatu (1 Jun 2025)');
  await app.getButton('Cancel').click();
  expect(await readIds()).toEqual(initialIds);

  await importFile(app, swimFile);
  await app.getButton('Import anyway').click();
  await expect(app.getText('No waves counted')).toBeVisible();
  expect((await readIds()).slice(1)).toEqual(initialIds.slice(0, 9));
});

test('a restart during an import and another during its upload leave exactly one session', async ({
  app,
  page,
}) => {
  const account = await createTestAccount({ plan: 'pro' });
  await app.signIn(account);
  await page.evaluate(() => {
    const { keyValueStore } = window.alunDev.runtime.services;
    const multiSet = keyValueStore.multiSet.bind(keyValueStore);
    // The tracks are stored, and the write of the session's summary never starts.
    keyValueStore.multiSet = async (entries) => {
      await multiSet(entries);
      if (!entries.some(([key]) => key.includes('sessionDetails'))) return;
      document.body.dataset.isWriteStalled = 'true';
      await new Promise(() => undefined);
    };
  });
  await importFile(app, SURF_FILE);
  await expect(page.locator('[data-is-write-stalled]')).toBeAttached();
  await app.restartApp();
  await openSessionList(app);
  await expect(app.getText('Start a session on your watch.')).toBeVisible();

  // The server stores the session, and the phone never receives the response.
  await page.route('**/asia-southeast2/*', (route) =>
    route.request().postDataJSON()?.data.operation === 'uploadSession'
      ? route.fetch()
      : route.fallback(),
  );
  const serverSessions = sharedContext.firestore.collection(`users/${account.userId}/sessions`);
  await importFile(app, SURF_FILE);
  await expect.poll(async () => (await serverSessions.get()).size).toBe(1);
  await expect(app.getText('Backing up')).toBeVisible();
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.launchApp();
  await openSessionList(app);
  await expect(getSessionRows(app)).toHaveText([/Backed up/]);
  expect((await serverSessions.get()).size).toBe(1);
});
