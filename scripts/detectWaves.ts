import { computeSessionTotals, detectRides, partitionRides, roundTo } from '@alun/core';
import { readSamples } from './detection/readSamples';
import { resolveArgumentPath, runCommand } from './common/runCommand';

async function summarizeFile(file: string): Promise<object> {
  const rides = detectRides(await readSamples(resolveArgumentPath(file)));
  const { waveCount, topSpeedKmh, longestRideS, distanceM } = computeSessionTotals(rides);
  const waves = partitionRides(rides).waves.map(({ ride }) => ({
    startS: ride.startS,
    endS: roundTo(ride.startS + ride.durationS, 3),
    distanceM: roundTo(ride.distanceM, 3),
    topSpeedKmh: ride.topSpeedKmh,
  }));
  return { file, waveCount, topSpeedKmh, longestRideS, distanceM: roundTo(distanceM, 3), waves };
}

runCommand(async () => {
  const files = process.argv.slice(2);
  if (files.length === 0) throw new Error('Usage: npm run -s detect-waves -- FILE...');
  for (const file of files) {
    const result = await summarizeFile(file).catch((error: Error) => {
      process.exitCode = 1;
      return { file, error: error.message };
    });
    console.log(JSON.stringify(result));
  }
});
