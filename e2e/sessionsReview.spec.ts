import { expect, test } from './support/fixtures';
import {
  createDailyRecordings,
  FIRST_START_TIME,
  getSessionRows,
  openNewestSession,
} from './support/sessionScreens';

test('reviews, corrects and deletes a session', async ({ app, page }) => {
  await app.launchApp();
  await app.saveSessions(createDailyRecordings(1, { waveCount: 3, measuredWaterTempC: 28.4 }));
  await openNewestSession(app);
  await expect(page.getByRole('region', { name: 'Map of this session’s waves' })).toBeVisible();
  // Each wave is 10 s at 18 km/h, which is 50 m.
  await expect(page.getByTestId(/^total-/)).toHaveText(['3', '10 s', '18.0 km/h', '150 m']);
  await expect(app.getText('Seasonal estimate')).toBeVisible();
  await expect(app.getText('Measured by your watch')).toBeVisible();
  await expect(app.getText('28.4 °C')).toBeVisible();
  await app.expectAccessible();

  await app.openTab('Waves');
  await page.getByRole('button', { name: 'Not a wave: Wave 3' }).click();
  await page.getByRole('button', { name: 'Not a wave: Wave 2' }).click();
  await expect(page.getByTestId('ride-row')).toHaveCount(1);
  await page.getByRole('button', { name: 'Not counted 2', expanded: false }).click();
  await expect(app.getText('Removed by you')).toHaveCount(2);
  await app.expectAccessible();
  await page.getByRole('button', { name: 'Count as a wave' }).first().click();

  await app.openTab('Insights');
  await expect(page.getByTestId(/^stroke-/)).toHaveText(['100', '1.50 m']);
  await expect(page.getByTestId(/^activity-/)).toContainText(['20 s', '15 min', '45 min']);
  await app.expectAccessible();
  await app.openTab('Overview');
  await expect(page.getByTestId(/^total-/)).toHaveText(['2', '10 s', '18.0 km/h', '100 m']);

  await page.getByRole('button', { name: 'Change spot' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('bingin');
  await app.expectAccessible();
  await page.getByRole('button', { name: 'Bingin' }).click();
  await expect(page.getByRole('heading', { name: 'Bingin' })).toBeVisible();

  await app.getButton('Delete session').click();
  await app.getButton('Cancel').click();
  expect(await app.readSessions()).toMatchObject([{ spotName: 'Bingin', waveCount: 2 }]);
  // A note that cannot be saved must not hold the screen open after the deletion.
  await page.getByRole('textbox', { name: 'Note' }).fill('x'.repeat(1001));
  await app.getButton('Delete session').click();
  await expect(page.getByRole('dialog')).toContainText('This can’t be undone.');
  await app.expectAccessible();
  await app.getButton('Delete').click();
  await expect(app.getText('Start a session on your watch.')).toBeVisible();
  expect(await app.readSessions()).toEqual([]);
});

test('keeps the note on back, tab change, backgrounding and a failed save', async ({
  app,
  page,
}) => {
  const noteField = page.getByRole('textbox', { name: 'Note' });
  const readNote = async () => (await app.readSessions())[0].note;
  // Before the launch, since the fake clearTimeout cannot cancel a native autosave timer.
  await page.clock.install();
  await app.launchApp();
  await app.saveSessions(createDailyRecordings(1));
  await openNewestSession(app);

  await noteField.fill('🏄'.repeat(1001));
  await app.openTab('Waves');
  await app.getButton('Back').click();
  await expect(page.getByRole('dialog')).toContainText('Remove 1 character to save it.');
  await app.expectAccessible();
  await app.getButton('Keep editing').click();
  await expect(noteField).toHaveValue('🏄'.repeat(1001));
  await noteField.fill('🏄'.repeat(1000));
  await app.getButton('Back').click();
  await getSessionRows(app).click();
  await expect(noteField).toHaveValue('🏄'.repeat(1000));

  await noteField.fill('x'.repeat(1001));
  await app.getButton('Back').click();
  await app.getButton('Discard changes').click();
  await getSessionRows(app).click();
  await expect(noteField).toHaveValue('🏄'.repeat(1000));

  await app.setDeviceFaults({ isStorageFull: true });
  await noteField.fill('Glassy & <clean>');
  await app.getButton('Back').click();
  await expect(page.getByRole('dialog')).toContainText('Free up some storage');
  await app.getButton('Keep editing').click();
  await app.setDeviceFaults({ isStorageFull: false });
  await expect(noteField).toHaveValue('Glassy & <clean>');

  // With timers paused, only the backgrounding can trigger the save.
  await page.clock.pauseAt(Date.now() + 600_000);
  await noteField.fill('Glassy & <clean> until nine');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(readNote).toBe('Glassy & <clean> until nine');
});

test('shows sessions with 0, 1 and 300 waves', async ({ app, page }) => {
  await app.launchApp();
  await app.saveSessions(
    [0, 1, 300].map((waveCount) => ({
      id: `waves-${waveCount}`,
      startedAt: FIRST_START_TIME,
      waveCount,
      strokeCount: null,
    })),
  );
  const bars = page.getByRole('img', { name: 'Top speed per wave' }).locator('rect');

  await app.openScreen('Session', { sessionId: 'waves-0' });
  await expect(app.getText('No waves counted')).toBeVisible();
  await expect(page.getByTestId(/^total-/)).toHaveText(['0', '–', '–', '0 m']);
  await app.openTab('Insights');
  await expect(app.getText('There are no waves to compare')).toBeVisible();
  await expect(app.getText('This recording has no wrist motion')).toBeVisible();
  await expect(page.getByTestId(/^stroke-/)).toHaveCount(0);

  for (const waveCount of [1, 300]) {
    await app.getButton('Back').click();
    await app.openScreen('Session', { sessionId: `waves-${waveCount}` });
    await app.openTab('Insights');
    await expect(bars).toHaveCount(waveCount);
    await expect(page.getByRole('button', { name: /^Wave 1 .*(Longest|Fastest)$/ })).toHaveCount(2);
  }
  await app.openTab('Waves');
  await expect(page.getByTestId('ride-row').nth(10)).toBeAttached();
  expect(await page.getByTestId('ride-row').count()).toBeLessThan(50);
});
