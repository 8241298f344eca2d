import {
  ApiError,
  getHorizonRange,
  getMapSummaryContract,
  getPastConditionsContract,
  getSpotForecastContract,
  getSpotForecastsContract,
  PLAN_LIMITS,
  sliceForecast,
  type PackedForecast,
} from '@alun/core';
import type { BaseContext } from '../shared/context';
import { defineOperation, type Caller, type Operation } from '../shared/operation';
import { readCallerPlan } from '../shared/users';
import { readCatalogue } from '../spots/catalogue';
import { readForecasts } from './forecastStore';
import { readMapSummary } from './mapSummaryStore';
import { computePastConditions } from './pastConditions';

/** The only path from `forecasts/` to a client, so every response is cut to the caller's plan. */
async function readCallerForecasts(
  context: BaseContext,
  caller: Caller | null,
  spotIds: readonly string[],
): Promise<PackedForecast[]> {
  const [plan, forecasts] = await Promise.all([
    readCallerPlan(context, caller),
    readForecasts(context.firestore, spotIds),
  ]);
  const now = context.clock.getTime();
  return forecasts.map(({ timeZone, ...forecast }) =>
    sliceForecast(forecast, getHorizonRange(now, timeZone, PLAN_LIMITS[plan].forecastDayCount)),
  );
}

export const forecastOperations: Operation[] = [
  defineOperation(getSpotForecastContract, async (context, { caller, input: { spotId } }) => {
    const [forecast] = await readCallerForecasts(context, caller, [spotId]);
    if (forecast === undefined) {
      throw new ApiError('not-found', 'forecastNotFound', `no forecast for spotId ${spotId}`);
    }
    return forecast;
  }),

  defineOperation(getSpotForecastsContract, async (context, { caller, input }) => ({
    forecasts: await readCallerForecasts(context, caller, input.spotIds),
  })),

  defineOperation(getMapSummaryContract, async ({ firestore }, { input }) => {
    const stored = await readMapSummary(firestore);
    if (stored === null) {
      throw new ApiError('not-found', 'forecastNotFound', 'no forecast refresh has completed');
    }
    const isCurrent = input.catalogueVersion === stored.catalogueVersion;
    return {
      summary: stored.summary,
      catalogue: isCurrent ? null : await readCatalogue(firestore),
    };
  }),

  defineOperation(getPastConditionsContract, async (context, { input }) => ({
    conditions: await computePastConditions(context, input.queries),
  })),
];
