import {
  ApiError,
  getHorizonRange,
  getMapSummaryContract,
  getPastConditionsContract,
  getSpotForecastsContract,
  PLAN_LIMITS,
  sliceForecast,
} from '@alun/core';
import { defineOperation, type Operation } from '../common/operation';
import { readCallerPlan } from '../common/users';
import { readCatalogue } from '../spots/catalogue';
import { readForecasts } from './forecastStore';
import { readMapSummary } from './mapSummaryStore';
import { computePastConditions } from './pastConditions';

export const forecastOperations: Operation[] = [
  defineOperation(getSpotForecastsContract, async (context, { caller, input }) => {
    const [plan, storedForecasts] = await Promise.all([
      readCallerPlan(context, caller),
      readForecasts(context.firestore, input.spotIds),
    ]);
    const now = context.clock.getTime();
    const forecasts = storedForecasts.map(({ timeZone, ...forecast }) =>
      sliceForecast(forecast, getHorizonRange(now, timeZone, PLAN_LIMITS[plan].forecastDayCount)),
    );
    return { forecasts };
  }),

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
