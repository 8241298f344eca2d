import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildFitFile, buildGpxFile, buildTwoWaveTrack } from '@alun/core/test-support/trackFiles';
import { expect, it, onTestFinished } from 'vitest';

function createExpectedResult(file: string, offsetS: number) {
  return {
    file,
    waveCount: 2,
    topSpeedKmh: 24,
    longestRideS: 15,
    distanceM: expect.closeTo(150, 1),
    waves: [
      {
        startS: offsetS + 60,
        endS: offsetS + 70,
        distanceM: expect.closeTo(50, 1),
        topSpeedKmh: 18,
      },
      {
        startS: offsetS + 185,
        endS: offsetS + 200,
        distanceM: expect.closeTo(100, 1),
        topSpeedKmh: 24,
      },
    ],
  };
}

it('prints one line per file in order, and exits with 1 after an unreadable file', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'alun-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const samples = buildTwoWaveTrack();
  const rows = samples.map(({ timeS, lat, lon }) => `${timeS + 1000},${lat},${lon},,`);
  const files = {
    'surf.csv': ['time_s,lat,lon,speed_mps,accuracy_m', ...rows].join('\n'),
    'partial.gpx': buildGpxFile(samples, Date.UTC(2026, 6)).subarray(0, 5000),
    'surf.fit': buildFitFile(samples, Date.UTC(2026, 6)),
  };
  for (const [name, content] of Object.entries(files))
    writeFileSync(path.join(directory, name), content);

  const { status, stdout } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/detectWaves.ts', ...Object.keys(files), 'absent.csv'],
    {
      encoding: 'utf8',
      env: { ...process.env, INIT_CWD: directory },
    },
  );
  expect(
    stdout
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    createExpectedResult('surf.csv', 1000),
    { file: 'partial.gpx', error: expect.stringContaining('truncated') },
    createExpectedResult('surf.fit', 0),
    { file: 'absent.csv', error: expect.stringContaining('no such file') },
  ]);
  expect(status).toBe(1);
});
