import { expect, test } from './support/fixtures';
import { createDailyRecordings, openNewestSession } from './support/sessionScreens';

/** Each wave is 20 s at 27 km/h, which is 150 m. */
const RECORDINGS = createDailyRecordings(1, { rideDurationS: 20, speedKmh: 27 });

async function dragSliderToEnd(page) {
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  await page.mouse.move(x + 12, y + height - 20);
  await page.mouse.down();
  await page.mouse.move(x + width, y + height - 20, { steps: 12 });
  await page.mouse.up();
}

test('acceptance check 7: dragging the slider to its end shows the wave’s distance', async ({
  app,
  page,
}) => {
  const readouts = page.getByTestId(/^replay-/);
  await app.launchApp();
  await app.saveSessions(RECORDINGS);
  await openNewestSession(app);
  await app.openTab('Waves');
  await app.getButton('Wave 1, 06:01, 20 s, 150 m, 27.0 km/h').click();
  await expect(readouts).toHaveText(['27.0 km/h', '0 m', '0.0 s']);
  await expect(app.getButton('Previous wave')).toBeDisabled();
  await app.expectAccessible();

  await dragSliderToEnd(page);
  await expect(readouts).toHaveText(['27.0 km/h', '150 m', '20.0 s']);
  await page.getByRole('slider').press('ArrowLeft');
  await page.getByRole('slider').press('ArrowLeft');
  await expect(readouts).toHaveText(['27.0 km/h', '135 m', '18.0 s']);
  await app.getButton('Play').click();
  await expect(readouts).toHaveText(['27.0 km/h', '150 m', '20.0 s']);
  await expect(app.getButton('Play')).toBeVisible();

  await app.getButton('Next wave').click();
  await expect(page.getByRole('heading', { name: 'Wave 2 of 2' })).toBeVisible();
  await expect(readouts).toHaveText(['27.0 km/h', '0 m', '0.0 s']);
  await expect(app.getButton('Next wave')).toBeDisabled();
});

test('dragging and playing move the marker without rendering the map again', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.saveSessions(RECORDINGS);
  const mapSpy = await page.evaluateHandle(() => {
    const spy = { renderCount: 0, props: null };
    window.alunDev.runtime.services.MapView = function MapSpy(props) {
      Object.assign(spy, { renderCount: spy.renderCount + 1, props });
      return null;
    };
    return spy;
  });
  const readMapState = () =>
    mapSpy.evaluate(({ renderCount, props: { marker, tracks } }) => ({
      renderCount,
      markerLat: marker.getState().lat,
      endLat: tracks.features.at(-1).geometry.coordinates.at(-1)[1],
    }));
  await app.openScreen('WaveReplay', { sessionId: 'day-1', rideIndex: 0 });
  await expect(page.getByTestId('speed-profile')).toBeVisible();
  const { renderCount, markerLat: startLat, endLat } = await readMapState();

  await app.getButton('Play').click();
  await expect.poll(async () => (await readMapState()).markerLat).toBeLessThan(startLat);
  await dragSliderToEnd(page);
  await expect.poll(readMapState).toEqual({ renderCount, markerLat: endLat, endLat });
});

test('keeps each wave’s figures after its track is erased', async ({ app, page }) => {
  await app.launchApp();
  await app.saveSessions(RECORDINGS);
  await openNewestSession(app);
  await app.getButton('Replay the longest wave').click();
  await expect(page.getByRole('heading', { name: 'Wave 1 of 2' })).toBeVisible();
  await page.evaluate(() =>
    window.alunDev.runtime.activeAccount.getState().storage.sync.updateState((state) => ({
      ...state,
      pendingErasures: [{ kind: 'tracks', cutoff: Date.now(), isAppliedLocally: false }],
    })),
  );
  await app.syncAccount();
  await expect(app.getText('GPS tracks erased')).toBeVisible();
  await expect(page.getByRole('slider')).toBeHidden();

  await app.getButton('Back').click();
  await expect(app.getText('GPS tracks erased')).toBeVisible();
  await app.openTab('Waves');
  await expect(app.getButton('Wave 1, 06:01, 20 s, 150 m, 27.0 km/h')).toBeVisible();
});
