import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseMotionCsv, StrokeCounter, sumValues } from '@alun/core';
import type { LabelledFile } from './labels';
import { printTable } from '../common/printTable';

interface LapResult {
  strokeCount: number;
  cycleCount: number;
}

/** Prints the stroke counter's error against the labelled arm cycles of each lap. */
export async function evaluateStrokes(files: readonly LabelledFile[]): Promise<void> {
  const groups: [string, LapResult[]][] = [];
  for (const file of files)
    groups.push([path.basename(file.filePath), await countLapStrokes(file)]);
  groups.push(['all laps', groups.flatMap(([, laps]) => laps)]);
  printTable(groups.map(([name, laps]) => [name, summarizeLaps(laps)]));
}

async function countLapStrokes({ filePath, laps = [] }: LabelledFile): Promise<LapResult[]> {
  const counter = new StrokeCounter();
  const strokes = parseMotionCsv(await readFile(filePath, 'utf8')).filter((sample) =>
    counter.addSample(sample),
  );
  return laps.map(({ startS, endS, cycleCount }) => ({
    strokeCount: strokes.filter(({ timeS }) => timeS >= startS && timeS <= endS).length,
    cycleCount,
  }));
}

function summarizeLaps(laps: readonly LapResult[]): object {
  const errors = laps.map(({ strokeCount, cycleCount }) => Math.abs(strokeCount / cycleCount - 1));
  return {
    lapCount: laps.length,
    cycleCount: sumValues(laps.map((lap) => lap.cycleCount)),
    strokeCount: sumValues(laps.map((lap) => lap.strokeCount)),
    meanErrorPercent: (100 * sumValues(errors)) / laps.length,
  };
}
