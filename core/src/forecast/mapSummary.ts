import { z } from 'zod';
import { idSchema } from '../api';
import { timestampSchema } from '../common';
import { packedHoursSchema } from './packedHours';

/** About four days of every active spot: hourly at first, then every third hour. */
export const mapSummarySchema = z.object({
  fetchedAt: timestampSchema,
  /** The time of each row of `packedHours`. A row applies until the next, the last to `endTime`. */
  sampleTimes: z.array(timestampSchema),
  endTime: timestampSchema,
  spots: z.record(
    idSchema,
    z.object({ packedHours: packedHoursSchema, tideStationId: idSchema.nullable() }),
  ),
  /** Hourly levels from `sampleTimes[0]` to `endTime`, as the tide turns within three hours. */
  seaLevelsByStation: z.record(idSchema, z.array(z.number())),
});
export type MapSummary = z.infer<typeof mapSummarySchema>;
