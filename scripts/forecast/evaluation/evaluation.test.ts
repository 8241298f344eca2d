import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { HOUR_MS } from '@alun/core';
import { findTideStation, predictSeaLevels } from '@alun/functions/src/forecast/model/tideModel';
import { evaluateOffshore } from './evaluateOffshore';
import { evaluateTide } from './evaluateTide';
import { evaluateDailyWater } from './evaluateWater';

async function writeSeries(fileName, lines) {
  const directory = await mkdtemp(path.join(tmpdir(), 'alun-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, lines.join('\n'));
  return filePath;
}

it('reports a tide error of ±0.1 m, whatever the gauge zero', async () => {
  const startTime = Date.UTC(2030, 0);
  const levelsM = await predictSeaLevels(findTideStation('tanjung-lesung'), {
    startTime,
    endTime: startTime + 47 * HOUR_MS,
  });
  const rows = levelsM.map(
    (levelM, index) =>
      `${new Date(startTime + index * HOUR_MS).toISOString()},${levelM + 5 + 0.1 * (-1) ** index}`,
  );
  const [score] = await evaluateTide(
    await writeSeries('sea-level-tanjung-lesung-2030.csv', ['timeUtc,seaLevelM', ...rows]),
  );
  expect(score).toMatchObject({ sampleCount: 48, model: '0.100' });
});

it('scores heights against Aceh’s January percentiles of 0.6, 0.8 and 1.05 m', async () => {
  const scores = await evaluateOffshore(
    await writeSeries('offshore.csv', [
      'waveNodeId,windNodeId,timeUtc,waveHeightM,wavePeriodS,swellDirDeg,windSpeedKmh,windDirDeg',
      'aceh,lhoknga,2030-01-16T12:00Z,0.7,10,200,10,90',
      'aceh,lhoknga,2031-01-16T12:00Z,1.3,10,200,10,90',
    ]),
  );
  expect(scores).toContainEqual({
    measure: 'Height MAE (m)',
    sampleCount: 2,
    model: '0.300',
    baseline: '0.500 (constant 1.5)',
  });
  expect(scores).toContainEqual({
    measure: 'Height inside the interval',
    sampleCount: 2,
    model: '50.0%',
  });
});

it('predicts a day from the earlier reading, not from its own value', async () => {
  const scores = await evaluateDailyWater(
    await writeSeries('daily.csv', [
      'lat,lon,date,waterTempC',
      '-8.8,115.1,2030-01-20,29',
      '-8.8,115.1,2030-01-27,27',
    ]),
  );
  const score = scores.find(({ measure }) => measure === '7-day-old reading: MAE (°C)');
  expect(score).toMatchObject({ sampleCount: 1, baseline: '2.000 (the reading itself)' });
  expect(Number(score.model)).toBeCloseTo(2, 1);
});
