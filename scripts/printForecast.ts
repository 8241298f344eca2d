import { getHourStart, HOUR_MS } from '@alun/core';
import { createForecastModel } from '@alun/functions/src/forecast/model/forecastModel';
import { listBundledModelSpots } from '@alun/functions/src/spots/modelSpot';
import { parseIsoTime } from './forecast/isoTime';
import { runCommand } from './common/runCommand';

const USAGE = 'Usage: npm run -s print-forecast -- SPOT_ID START_ISO HOUR_COUNT';
const MAX_HOUR_COUNT = 366 * 24;

runCommand(async () => {
  const [spotId, startText, hourCountText, ...extraArguments] = process.argv.slice(2);
  if (!spotId || !startText || !hourCountText || extraArguments.length > 0) throw new Error(USAGE);
  const spot = listBundledModelSpots().find(({ id }) => id === spotId);
  if (spot === undefined) {
    throw new Error(`SPOT_ID "${spotId}" is not in core/src/spots/data/spots.json`);
  }
  const start = parseIsoTime(startText);
  if (start === null) {
    throw new Error(`START_ISO "${startText}" is not an ISO 8601 time such as 2027-07-01T00:00Z`);
  }
  const hourCount = Number(hourCountText);
  if (!Number.isInteger(hourCount) || hourCount < 1 || hourCount > MAX_HOUR_COUNT) {
    throw new Error(`HOUR_COUNT "${hourCountText}" is not an integer from 1 to ${MAX_HOUR_COUNT}`);
  }

  const startTime = getHourStart(start);
  const range = { startTime, endTime: startTime + hourCount * HOUR_MS };
  const { hours } = await createForecastModel(range, [], Date.now()).forecastSpot(spot);
  const rows = hours.map((hour) => ({
    spotId: hour.spotId,
    time: new Date(hour.time).toISOString(),
    waveHeightM: hour.waveHeightM,
    wavePeriodS: hour.wavePeriodS,
    swellDirDeg: hour.swellDirDeg,
    windSpeedKmh: hour.windSpeedKmh,
    windDirDeg: hour.windDirDeg,
    seaLevelM: hour.seaLevelM,
    waterTempC: hour.waterTempC,
    fetchedAt: new Date(hour.fetchedAt).toISOString(),
  }));
  console.log(`[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]`);
});
