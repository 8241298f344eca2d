import { buildTwoWaveTrack } from '../core/test-support/trackFiles';
import { formatTrackCsv } from '../dev/tests/watch/trackCsv';
import { expect, test } from './support/fixtures';
import { getSessionRows, openSessionList } from './support/sessionScreens';

// Wide enough for the 390-point phone and the simulator beside it.
test.use({ viewport: { width: 1100, height: 900 } });

const getFace = (page) => page.getByTestId('watch-face');
const getRangeSwitch = (page) => page.getByRole('switch', { name: 'Phone in range' });
const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function pickTrack(page, text = formatTrackCsv(buildTwoWaveTrack())) {
  const chooser = page.waitForEvent('filechooser');
  await selectOption(page, 'Track CSV…');
  await (
    await chooser
  ).setFiles({ name: 'surf.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  await expect(page.getByText('surf.csv')).toBeVisible();
}

async function endSession(app) {
  await app.getButton('End').click();
  await app.getButton('End and save').click();
}

async function recordSession(app) {
  await selectOption(app.page, '1×');
  await app.getButton('Start').click();
  await app.getButton('Skip to end').click();
  await endSession(app);
}

test('acceptance check 6: a watch session with two rides arrives with its wave count and longest ride', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await pickTrack(page);
  await recordSession(app);
  await expect(getFace(page)).toContainText('Sent to phone');
  await openSessionList(app);
  await expect(getSessionRows(app)).toHaveAccessibleName(/^Uluwatu, .*, 2 waves, Longest 15\ss/);

  await app.getButton('Open on phone').click();
  await app.openTab('Waves');
  await page.getByRole('button', { name: /^Wave 2, .*, 15\ss, 100\sm/ }).click();
  await expect(page.getByRole('heading', { name: 'Wave 2 of 2' })).toBeVisible();
});

test('acceptance check 10: the last-wave card shows for 5 s, then the live screen returns', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.launchApp();
  await pickTrack(page);
  await page.clock.pauseAt(Date.now() + 600_000);
  await app.getButton('Start').click();
  await app.getButton('Skip to wave').click();

  await page.clock.runFor(4900);
  await expect(page.getByTestId('last-wave-card')).toHaveText(
    /Wave 1\s*10\s*s\s*18\s*km\/h\s*50\s*m/,
  );
  await page.clock.runFor(100);
  await expect(page.getByTestId('last-wave-card')).toBeHidden();
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(page.getByTestId('watch-readout')).toHaveText('1');
});

test('a session stays on a disconnected watch across a reload, and arrives on reconnect', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.setDeviceFaults({ isAirplaneMode: true });
  await app.addFavourites('medewi', 'uluwatu', 'keramas');
  await app.getButton('Spot: Uluwatu').click();
  await getFace(page).getByRole('button', { name: 'Keramas' }).click();
  await getRangeSwitch(page).click();
  await selectOption(page, '1×');
  await app.getButton('Start').click();
  await expect(getFace(page)).toContainText('Waiting for GPS');
  await expect(page.getByRole('timer')).not.toHaveText('00:00:00');
  await app.getButton('Skip to end').click();
  await endSession(app);
  await expect(getFace(page)).toContainText('Waiting for phone');

  await app.restartApp();
  await expect(page.getByTestId('watch-queue')).toContainText('Watch only');
  expect(await app.readSessions()).toEqual([]);
  await Promise.all([
    expect(app.getText('New session from your watch: 12 waves.')).toBeVisible(),
    getRangeSwitch(page).click(),
  ]);
  await expect(page.getByTestId('watch-queue')).toContainText('On phone');
  expect(await app.readSessions()).toMatchObject([{ spotId: 'keramas' }]);
});

test('the watch follows the units and the language of the phone', async ({ app, page }) => {
  await app.launchApp({ language: 'id' });
  await app.getButton('Load sample data').click();
  await expect(getFace(page)).toContainText(/Uluwatu\s*\d\d\s*°C/);
  await expect(app.getButton('Mulai')).toBeVisible();
  await app.openScreen('UnitsDisplay');
  await page.getByRole('radio', { name: /°F|Fahrenheit/ }).click();
  await expect(getFace(page)).toContainText(/Uluwatu\s*[78]\d\s*°F/);
});

test('each transfer fault is explained and loses nothing', async ({ app, page }) => {
  await app.launchApp();
  await app.openScreen('Watch');
  await pickTrack(page, 'time_s,lat,lon\n0,south,115');
  await expect(page.getByRole('alert')).toContainText('line 2: lat value "south" is not a number');

  await selectOption(page, 'Truncated');
  await recordSession(app);
  await expect(app.getText('Couldn’t save a session from your watch')).toBeVisible();
  await expect(app.getText('A session arrived damaged')).toBeVisible();
  await app.expectAccessible();
  await app.getButton('Remove damaged copy').click();
  await expect(app.getText('Remove the damaged copy?')).toBeVisible();
  await app.expectAccessible();
  await app.getButton('Remove').click();
  await expect(app.getText('A session arrived damaged')).toBeHidden();

  await getRangeSwitch(page).click();
  await expect(app.getText('Paired', { exact: true })).toBeVisible();
  await selectOption(page, 'Fail');
  await Promise.all([
    expect(app.getText('Couldn’t receive a session')).toBeVisible(),
    getRangeSwitch(page).click(),
  ]);

  await getRangeSwitch(page).click();
  await selectOption(page, 'Newer');
  await getRangeSwitch(page).click();
  await expect(app.getText('A session needs a newer Alun')).toBeVisible();

  await getRangeSwitch(page).click();
  await selectOption(page, 'Intact');
  await app.setDeviceFaults({ isStorageFull: true });
  await getRangeSwitch(page).click();
  await expect(app.getText('No room to save a session')).toBeVisible();
  await expect(getFace(page)).toContainText('Waiting for phone');

  await app.setDeviceFaults({ isStorageFull: false });
  await app.getButton('Try again').click();
  await expect(getFace(page)).toContainText('Sent to phone');
  await expect(app.getText('Needs attention')).toBeHidden();
  expect(await app.readSessions()).toMatchObject([{ waveCount: 12 }]);
});
