import path from 'node:path';
import {
  computeMedian,
  computeSessionTotals,
  detectRides,
  partitionRides,
  type Ride,
} from '@alun/core';
import { detectBaselineRides } from './baselineDetector';
import type { LabelledFile } from './labels';
import { printTable } from '../common/printTable';
import { readSamples } from './readSamples';
import {
  computeDurationS,
  computeWaveMetrics,
  type Interval,
  type LabelledResult,
} from './waveMetrics';

interface FileResult extends LabelledResult {
  name: string;
  isLabelled: boolean;
  waves: Ride[];
  baselineDetections: Interval[];
}

/** Prints each recording's totals and, for those with labels, the agreement with them. */
export async function evaluateWaves(files: readonly LabelledFile[]): Promise<void> {
  const results: FileResult[] = [];
  for (const file of files) results.push(await evaluateFile(file));
  printTable(results.map((result) => [result.name, summarizeResult(result)]));

  const labelled = results.filter((result) => result.isLabelled);
  if (labelled.length === 0) return;
  const groupNames = [...new Set(labelled.map(getGroupName))];
  if (groupNames.length > 1) {
    printTable(
      groupNames.map((name) => [
        name,
        computeWaveMetrics(labelled.filter((result) => getGroupName(result) === name)),
      ]),
    );
  }
  const baseline = labelled.map(({ baselineDetections, labels }) => ({
    detections: baselineDetections,
    labels,
  }));
  printTable([
    ['ride rule alone', computeWaveMetrics(baseline)],
    ['detector', computeWaveMetrics(labelled)],
  ]);
}

async function evaluateFile({ filePath, waves: labels }: LabelledFile): Promise<FileResult> {
  const samples = await readSamples(filePath).catch((error: Error) => {
    throw new Error(`${filePath}: ${error.message}`);
  });
  const waves = partitionRides(detectRides(samples)).waves.map(({ ride }) => ride);
  return {
    name: path.basename(filePath),
    isLabelled: labels !== undefined,
    labels: labels ?? [],
    waves,
    detections: waves.map(({ startS, durationS }) => ({ startS, endS: startS + durationS })),
    baselineDetections: detectBaselineRides(samples),
  };
}

function summarizeResult({ isLabelled, labels, waves, baselineDetections }: FileResult): object {
  const { waveCount, topSpeedKmh, longestRideS } = computeSessionTotals(waves);
  return {
    ruleAloneCount: baselineDetections.length,
    waveCount,
    topSpeedKmh,
    longestRideS,
    medianRideS: computeMedian(waves.map((wave) => wave.durationS)),
    ...(isLabelled && {
      labelCount: labels.length,
      medianLabelS: computeMedian(labels.map(computeDurationS)),
    }),
  };
}

/** A file named `SURFER-NUMBER` belongs to the group `SURFER`. */
function getGroupName({ name }: FileResult): string {
  return name.replace(/-.*/, '');
}
