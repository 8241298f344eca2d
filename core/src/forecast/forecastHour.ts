import { z } from 'zod';
import { idSchema } from '../api';
import { timestampSchema } from '../common';

/** A null quantity has no data source at the spot. */
export const forecastHourSchema = z.object({
  spotId: idSchema,
  time: timestampSchema,
  waveHeightM: z.number().nullable(),
  wavePeriodS: z.number().nullable(),
  swellDirDeg: z.int().nullable(),
  windSpeedKmh: z.number().nullable(),
  windDirDeg: z.int().nullable(),
  seaLevelM: z.number().nullable(),
  waterTempC: z.number().nullable(),
  fetchedAt: timestampSchema,
});
export type ForecastHour = z.infer<typeof forecastHourSchema>;
