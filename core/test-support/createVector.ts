import { roundTo } from '../src/common';
import type { MotionSample, TrackSample } from '../src/detection';
import { analyzeStreams } from './analyzeStreams';

export interface VectorInput {
  title: string;
  samples: TrackSample[];
  motion?: MotionSample[];
}

function roundNumbers<Value>(value: Value): Value {
  return JSON.parse(
    JSON.stringify(value, (_, item) => (typeof item === 'number' ? roundTo(item, 7) : item)),
  );
}

/** Returns one array per field that has a value in any row. */
function convertToColumns<Row extends object>(rows: Row[]): object {
  const fields = Object.keys(rows[0] ?? {}) as (keyof Row)[];
  return Object.fromEntries(
    fields
      .filter((field) => rows.some((row) => row[field] !== null))
      .map((field) => [field, rows.map((row) => row[field])]),
  );
}

/** Pairs the input, rounded and in columns, with the analyzer's result for it. */
export function createVector(input: VectorInput): object {
  const { title, samples, motion = [] } = roundNumbers(input);
  const { details, ...summary } = analyzeStreams(samples, motion);
  const rides = details.rides.map(({ points, ...ride }) => ({
    ...ride,
    pointCount: points.length,
  }));
  const expected = roundNumbers({ ...details, rides, ...summary });
  return { title, track: convertToColumns(samples), motion: convertToColumns(motion), expected };
}
