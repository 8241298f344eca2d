import { expect, it } from 'vitest';
import { createIsolatedContext } from '../support/testAccounts';
import { refreshForecasts } from '@alun/functions/src/forecast/refreshForecasts';
import { createInProcessApi, readHour } from './forecastTestSupport';
import { runNpmScript } from './runNpmScript';

it('seeds a project, and an imported swell appears at the right spots and hours', async () => {
  const context = createIsolatedContext(Date.parse('2025-07-14T00:00Z'));
  const { projectId } = context.auth.app.options;
  expect(await runNpmScript('seed-spots', [], { ALUN_PROJECT_ID: projectId })).toMatchObject({
    exitCode: 0,
    stdout: 'Spots created: 146\nForecasts refreshed: 146\n',
  });
  expect(
    await runNpmScript('import-conditions', ['conditions.csv', '--project', projectId]),
  ).toMatchObject({ exitCode: 0, stdout: 'Rows imported: 5\nForecasts refreshed: 146\n' });
  // The commands refresh at the real time, and the fixture's rows are from July 2025.
  await refreshForecasts(context);
  const readAt = (spotId, time) => readHour(createInProcessApi(context), spotId, Date.parse(time));

  expect(await readAt('nyang-nyang', '2025-07-14T06:00Z')).toMatchObject({
    waveHeightM: 3.1,
    wavePeriodS: 16,
    swellDirDeg: 218,
    waveSource: 'forecast',
    waveHeightIntervalM: null,
    windSpeedKmh: 22,
    windDirDeg: 135,
    windSource: 'forecast',
    waterTempC: expect.closeTo(25.4, 1),
    waterTempSource: 'measured',
  });
  const sheltered = await readAt('sanur-reef', '2025-07-14T06:00Z');
  expect(sheltered.waveSource).toBe('forecast');
  expect(sheltered.waveHeightM).toBeLessThan(2.5);
  const unaffected = {
    waveSource: 'climatology',
    windSource: 'climatology',
    waterTempSource: 'climatology',
  };
  expect(await readAt('nyang-nyang', '2025-07-13T22:00Z')).toMatchObject(unaffected);
  expect(await readAt('nyang-nyang', '2025-07-16T00:00Z')).toMatchObject(unaffected);
  expect(await readAt('macaronis', '2025-07-14T06:00Z')).toMatchObject(unaffected);
});
