import { describe, expect, it } from 'vitest';
import { runNpmScript } from './runNpmScript';

describe.concurrent('forecast commands', () => {
  it('print-forecast prints a leap year of ForecastHour rows', async () => {
    const { stdout } = await runNpmScript('print-forecast', [
      'uluwatu',
      '2028-01-01T08:00+08:00',
      '8784',
    ]);
    const rows = JSON.parse(stdout);
    expect(rows).toHaveLength(8784);
    expect(Object.keys(rows[0])).toEqual([
      'spotId',
      'time',
      'waveHeightM',
      'wavePeriodS',
      'swellDirDeg',
      'windSpeedKmh',
      'windDirDeg',
      'seaLevelM',
      'waterTempC',
      'fetchedAt',
    ]);
    expect([rows[0].time, rows.at(-1).time]).toEqual([
      '2028-01-01T00:00:00.000Z',
      '2028-12-31T23:00:00.000Z',
    ]);
    expect(stdout).not.toContain('null');
  });

  it.each([
    ['print-forecast', ['unknown', '2027-01-01', '1'], 'SPOT_ID "unknown"'],
    ['print-forecast', ['uluwatu', '2027-01-01', '8785'], 'HOUR_COUNT "8785"'],
    ['import-conditions', ['conditions.csv'], 'ALUN_PROJECT_ID'],
    ['evaluate:forecast', ['.'], 'fixtures has no file named sea-level-*.csv'],
  ])('%s %j fails with a message on stderr only', async (script, args, expectedMessage) => {
    expect(await runNpmScript(script, args)).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});
