import { z } from 'zod';
import { PLAN_LIMITS } from '../account/plan';
import { defineContract, idSchema } from '../api';
import { timestampSchema } from '../common';
import { spotCatalogueSchema } from '../spots';
import { forecastHourSchema } from './forecastHour';
import { mapSummarySchema } from './mapSummary';
import { packedForecastSchema } from './spotForecast';

/** Home's favourites, plus its nearest spots. */
export const MAX_FORECAST_BATCH_SIZE = PLAN_LIMITS.pro.favouriteCount + 10;
export const MAX_PAST_CONDITIONS_BATCH_SIZE = 50;

/**
 * Returns the caller's horizon from 00:00 today at each spot. An unknown or inactive spot is
 * omitted.
 */
export const getSpotForecastsContract = defineContract({
  callable: 'forecast',
  operation: 'getSpotForecasts',
  access: 'public',
  request: z.object({ spotIds: z.array(idSchema).min(1).max(MAX_FORECAST_BATCH_SIZE) }),
  response: z.object({ forecasts: z.array(packedForecastSchema) }),
});

/** Fails with `not-found` and the reason `forecastNotFound` before the first refresh. */
export const getMapSummaryContract = defineContract({
  callable: 'forecast',
  operation: 'getMapSummary',
  access: 'public',
  /** `catalogueVersion` is null while the phone has only the bundled catalogue. */
  request: z.object({ catalogueVersion: idSchema.nullable() }),
  /** `catalogue` is null when `catalogueVersion` is current. */
  response: z.object({ summary: mapSummarySchema, catalogue: spotCatalogueSchema.nullable() }),
});

/**
 * `conditions[i]` is the hour that contains `queries[i].time`. It is null when that hour has not
 * started or the spot is unknown. Inactive spots are served.
 */
export const getPastConditionsContract = defineContract({
  callable: 'forecast',
  operation: 'getPastConditions',
  access: 'public',
  request: z.object({
    queries: z
      .array(z.object({ spotId: idSchema, time: timestampSchema }))
      .min(1)
      .max(MAX_PAST_CONDITIONS_BATCH_SIZE),
  }),
  response: z.object({ conditions: z.array(forecastHourSchema.nullable()) }),
});
