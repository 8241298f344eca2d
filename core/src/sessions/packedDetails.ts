import { z } from 'zod';
import { sumValues } from '../common';
import {
  countEncodedRows,
  decodeColumns,
  encodeColumns,
  type ColumnLayout,
} from './columnEncoding';
import {
  DETECTOR_EXCLUSION_REASONS,
  type PaddleStroke,
  type SessionDetails,
  type TrackPoint,
} from './details';
import {
  MAX_RIDE_COUNT,
  MAX_SESSION_DURATION_S,
  MAX_STROKE_COUNT,
  MAX_TRACK_POINT_COUNT,
} from './limits';

const TRACK_LAYOUT: ColumnLayout<keyof TrackPoint> = [
  ['t', 1e3],
  ['lat', 1e7],
  ['lon', 1e7],
  ['speedKmh', 1e2],
];
const STROKE_LAYOUT: ColumnLayout<keyof PaddleStroke> = [
  ['timeS', 1e3],
  ['distanceM', 1e3],
];

function createColumnsSchema(
  layout: ColumnLayout<string>,
  maxRowCount: number,
): z.ZodType<string, string> {
  return z.base64({ abort: true }).refine((encoded) => {
    const rowCount = countEncodedRows(encoded, layout);
    return Number.isInteger(rowCount) && rowCount <= maxRowCount;
  }, `expected a whole number of rows, at most ${maxRowCount}`);
}

const sessionSecondsSchema = z.number().min(0).max(MAX_SESSION_DURATION_S);

const packedRideSchema = z.object({
  startS: sessionSecondsSchema,
  durationS: sessionSecondsSchema,
  distanceM: z.number().min(0),
  topSpeedKmh: z.number().min(0),
  exclusionReason: z.enum(DETECTOR_EXCLUSION_REASONS).nullable(),
  pointCount: z.int().min(0),
});

/** The encoding of SessionDetails shared by the watch file, the phone record and Firestore. */
export const packedDetailsSchema = z
  .object({
    rides: z.array(packedRideSchema).max(MAX_RIDE_COUNT),
    /** The points of all rides, concatenated in ride order. */
    track: createColumnsSchema(TRACK_LAYOUT, MAX_TRACK_POINT_COUNT),
    strokes: createColumnsSchema(STROKE_LAYOUT, MAX_STROKE_COUNT).nullable(),
    paddlingS: sessionSecondsSchema,
  })
  .refine(
    ({ rides, track }) =>
      sumValues(rides.map((ride) => ride.pointCount)) === countEncodedRows(track, TRACK_LAYOUT),
    'the sum of rides[].pointCount differs from the row count of track',
  );
export type PackedDetails = z.infer<typeof packedDetailsSchema>;

export function packDetails({ rides, strokes, paddlingS }: SessionDetails): PackedDetails {
  return {
    rides: rides.map(({ points, ...ride }) => ({ ...ride, pointCount: points.length })),
    track: encodeColumns(
      rides.flatMap((ride) => ride.points),
      TRACK_LAYOUT,
    ),
    strokes: strokes === null ? null : encodeColumns(strokes, STROKE_LAYOUT),
    paddlingS,
  };
}

export function unpackDetails({ rides, track, strokes, paddlingS }: PackedDetails): SessionDetails {
  const points = decodeColumns(track, TRACK_LAYOUT);
  let endIndex = 0;
  return {
    rides: rides.map(({ pointCount, ...ride }) => {
      endIndex += pointCount;
      return { ...ride, points: points.slice(endIndex - pointCount, endIndex) };
    }),
    strokes: strokes === null ? null : decodeColumns(strokes, STROKE_LAYOUT),
    paddlingS,
  };
}

export function countPackedStrokes({ strokes }: PackedDetails): number | null {
  return strokes === null ? null : countEncodedRows(strokes, STROKE_LAYOUT);
}
